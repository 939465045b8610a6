import { useIsFocused } from "expo-router";
import { useContext, useDeferredValue, type ReactNode } from "react";

import { LocaleContext, usePhase } from "@/lib/store";

/**
 * Only Home shows before the data has loaded, so that capture never waits. A screen that is out of
 * view is first drawn, and changes language, in the background, where any tap or key comes first.
 */
export function WhenLoaded({ children }: { children: ReactNode }) {
  const current = useContext(LocaleContext);
  const latest = usePhase() === "ready" ? current : null;
  const deferred = useDeferredValue(latest, null);
  const locale = useIsFocused() ? latest : deferred;
  return locale && <LocaleContext value={locale}>{children}</LocaleContext>;
}
