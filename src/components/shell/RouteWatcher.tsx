import { router, useSegments, type Href } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";

import { app, usePhase } from "@/lib/store";

/** Opens what a tapped notification names, and tells crash reports which screen is showing. */
export function RouteWatcher() {
  const link = useStore(app.tappedLink);
  const isReady = usePhase() === "ready";
  const screen = useSegments().join("/");

  useEffect(() => app.device.crashes.setScreen(screen), [screen]);

  useEffect(() => {
    if (!link || !isReady) return;
    app.tappedLink.setState(null);
    // The notice that asks to open the app has done its job, and must not close an editor.
    if (link !== "/") router.navigate(link as Href);
  }, [link, isReady]);

  return null;
}
