import { router, useSegments, type Href } from "expo-router";
import { useEffect } from "react";

import { actions, usePhase, useTappedLink } from "@/lib/store";

/** Opens what a tapped notification names, and tells crash reports which screen is showing. */
export function RouteWatcher() {
  const link = useTappedLink();
  const isReady = usePhase() === "ready";
  const screen = useSegments().join("/");

  useEffect(() => actions.shell.setScreen(screen), [screen]);

  useEffect(() => {
    if (!link || !isReady) return;
    actions.shell.tookLink();
    // The notice that asks to open the app has done its job, and must not close an editor.
    if (link !== "/") router.navigate(link as Href);
  }, [link, isReady]);

  return null;
}
