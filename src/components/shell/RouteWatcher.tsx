import { router, useSegments, type Href } from "expo-router";
import { useEffect } from "react";

import { actions, useCapture, usePhase, useTappedLink } from "@/lib/store";

import { closeSheet } from "../close-sheet";
import { raiseKeyboardWithWindow } from "../platform/raise-keyboard";

const HOME = "(tabs)/(home)";
const IN_TABS = /^\/(sparks|(routines|meds|keepers|settings)\/?(\?|$))/;

/**
 * The tabs and the inbox lie beneath every other screen, and the router would open second copies. So
 * the screens above close first, a stack at a time, with their drafts kept.
 */
const onceUncovered = (screen: string, go: () => void) =>
  closeSheet(() => {
    if (/^\(tabs\)\/[^/]+$/.test(screen)) go();
    else if (router.canDismiss()) router.dismissAll();
    else router.dismissTo("/");
  });

/** Opens what a notification or a link asks for, and tells crash reports which screen is showing. */
export function RouteWatcher() {
  const link = useTappedLink();
  const wantsCapture = useCapture("wantsFocus");
  const isReady = usePhase() === "ready";
  const screen = useSegments().join("/");

  useEffect(() => actions.shell.setScreen(screen), [screen]);

  useEffect(() => {
    if (wantsCapture && screen !== HOME) onceUncovered(screen, () => router.navigate("/"));
  }, [wantsCapture, screen]);

  useEffect(() => {
    if (wantsCapture) raiseKeyboardWithWindow();
  }, [wantsCapture]);

  useEffect(() => {
    if (!link || !isReady) return;
    function go() {
      actions.shell.tookLink();
      router.navigate(link as Href, { withAnchor: true });
    }
    if (IN_TABS.test(link)) onceUncovered(screen, go);
    else closeSheet(go);
  }, [link, isReady, screen]);

  return null;
}
