import type { Feedback } from "./feedback";

// A browser reads out the status regions around the toast and saved words. It never says whether a
// screen reader is on, so there a toast stays for as long as its Undo has focus.
export const systemFeedback: Feedback = {
  haptic() {},
  announce() {},
  isScreenReaderOn: async () => false,
};
