import { createStore } from "zustand/vanilla";

import type { Feedback } from "../device/feedback";
import { t } from "./language";

export type Toast = {
  title: string;
  /** Often the user's own words. */
  detail?: string;
  isError?: boolean;
  undo?: () => Promise<unknown>;
  ms?: number;
};

const TOAST_MS = 8000;
const SCREEN_READER_FACTOR = 4;

/** One toast at a time. */
export function createToasts(feedback: Feedback) {
  const state = createStore<Toast | null>(() => null);
  let timer: ReturnType<typeof setTimeout> | undefined;

  const hold = () => clearTimeout(timer);

  function hide() {
    hold();
    state.setState(null, true);
  }

  async function hideLater() {
    const toast = state.getState();
    const factor = (await feedback.isScreenReaderOn()) ? SCREEN_READER_FACTOR : 1;
    if (!toast || toast !== state.getState()) return;
    hold();
    timer = setTimeout(hide, (toast.ms ?? TOAST_MS) * factor);
  }

  function show(toast: Toast) {
    hold();
    state.setState(toast, true);
    const parts = [toast.title, toast.detail, toast.undo && t("toast.undoAvailable")];
    feedback.announce(parts.filter(Boolean).join(". "));
    void hideLater();
  }

  return { state, show, hide, hold, hideLater };
}

export type Toasts = ReturnType<typeof createToasts>;
