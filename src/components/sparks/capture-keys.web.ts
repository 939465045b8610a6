import { actions } from "@/lib/store";

/** A browser's field empties within the Enter itself, so every report is new. */
export const createCaptureKeys = () => ({
  onChangeText: actions.capture.type,
  submit: actions.capture.submit,
});
