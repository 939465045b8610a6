import { router, usePathname, type Href } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { CommonActions } from "expo-router/react-navigation";
import { useDeferredValue, useEffect } from "react";

import { usePhase } from "@/lib/store";

import { afterPaint } from "../after-paint";

/** Where a tap on each screen most often leads. */
const LIKELY_NEXT: Record<string, Href[]> = {
  "/": ["/sparks", "/pick"],
  "/routines": ["/routines/edit"],
  "/meds": ["/meds/edit"],
  "/keepers": ["/keepers/edit"],
};

/** Has every tab and the likely next screens mounted before the tap, which then only shows them. */
export function Preloader({ navigation: tabs }: Pick<BottomTabBarProps, "navigation">) {
  const path = usePathname();
  const isReady = useDeferredValue(usePhase() === "ready", false);

  useEffect(() => {
    if (!isReady) return;
    return afterPaint(() => {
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
    return afterPaint(() => {
      for (const { name } of tabs.getState().routes.slice(1)) tabs.preload(name);
    });
  }, [tabs, isReady]);

  return null;
}
