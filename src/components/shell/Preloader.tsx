import { router, usePathname, type Href } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { CommonActions } from "expo-router/react-navigation";
import { useEffect } from "react";

import { usePhase } from "@/lib/store";

/** Where a tap on each screen most often leads. */
const LIKELY_NEXT: Record<string, Href[]> = {
  "/": ["/sparks", "/pick"],
  "/routines": ["/routines/edit"],
  "/meds": ["/meds/edit"],
  "/keepers": ["/keepers/edit"],
};

/** The screen that was asked for is painted by then. */
const AFTER_MS = 100;

function soon(work: () => void) {
  const timer = setTimeout(work, AFTER_MS);
  return () => clearTimeout(timer);
}

/** Has every tab and the likely next screens mounted before the tap, which then only shows them. */
export function Preloader({ navigation: tabs }: Pick<BottomTabBarProps, "navigation">) {
  const path = usePathname();
  const isReady = usePhase() === "ready";

  useEffect(() => {
    if (!isReady) return;
    return soon(() => {
      // With two preloaded in one stack, opening either could reorder its native screens.
      const stack = tabs.getParent();
      const state = stack?.getState();
      if (state && "preloadedRoutes" in state && (state.preloadedRoutes as unknown[]).length)
        stack?.dispatch(CommonActions.reset({ ...state, preloadedRoutes: [] } as typeof state));
      for (const href of LIKELY_NEXT[path] ?? []) router.prefetch(href);
    });
  }, [tabs, path, isReady]);

  useEffect(() => {
    if (!isReady) return;
    return soon(() => {
      for (const { name } of tabs.getState().routes.slice(1)) tabs.preload(name);
    });
  }, [tabs, isReady]);

  return null;
}
