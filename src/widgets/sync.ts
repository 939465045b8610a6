import { AppState } from "react-native";
import type { WidgetTaskHandlerProps } from "react-native-android-widget";

import { DOUBLE_TAP_MS } from "@/lib/rules/limits";
import * as store from "@/lib/store/headless";

import { STEPS, widgetContent } from "./content";
import { drawWidgets } from "./draw";

/** Keeps the widget in line with the store, and answers the launcher's events. */
export function createWidgetSync() {
  /** The content that the widget is taken to have. Until a draw, that is an earlier process's work. */
  let showing: string | undefined;
  let hasDrawn = false;
  let doubleTapOver: Promise<void> | undefined;
  let waiting: Promise<void> | undefined;
  let saveFailed = false;

  async function draw() {
    await doubleTapOver;
    waiting = undefined;
    const content = widgetContent(store.todaysPick(), store.t, { saveFailed });
    saveFailed = false;
    showing = JSON.stringify(content);
    hasDrawn = false;
    await drawWidgets(content);
    hasDrawn = true;
  }

  /** Calls made while a draw waits share it. */
  const redraw = () => (waiting ??= draw());

  store.watchTodaysPick(() => {
    const pick = store.todaysPick();
    if (pick === undefined) return;
    const before = showing;
    showing = JSON.stringify(widgetContent(pick, store.t));
    if (before && before !== showing) redraw().catch(store.reportFault);
  });

  // Starting draws nothing, so a widget that was left stale is put right on the way out.
  AppState.addEventListener("change", (state) => {
    if (state === "background" && showing && !hasDrawn) redraw().catch(store.reportFault);
  });

  async function handle({ widgetAction, clickAction, clickActionData }: WidgetTaskHandlerProps) {
    if (widgetAction === "WIDGET_DELETED") return;
    const step = STEPS.find((one) => one === clickAction);
    // Taps come late and carry no time, so the next button is kept away until a double tap is over.
    if (step) doubleTapOver = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    await store.refresh();
    if (step && store.todaysPick()) {
      const outcome = await store.actions.oneThing[step](String(clickActionData?.pickId));
      saveFailed = !outcome.saved && outcome.why === "saveFailed";
    }
    await redraw().catch(store.reportFault);
    // Loading starts a sync, and Android may freeze the process as soon as this returns.
    await store.syncReminders();
  }

  return { handle, redraw };
}
