import type { TextInputKeyPressEvent } from "react-native";

import { newSinceEnter, type LastEnter } from "@/lib/rules/keyboard-echo";
import { actions } from "@/lib/store";

/** Passes a phone keyboard's reports to the capture field, less any echo of the last Enter. */
export function createCaptureKeys() {
  let last: LastEnter | undefined;
  /** The keyboard's last report, and what the field then showed. */
  let [reported, shown] = ["", ""];

  function whatIsNew(text: string, isEnter: boolean) {
    // Words that a failed save or an Undo has put back are no echo.
    if (shown !== actions.capture.text()) last = undefined;
    return newSinceEnter({ text, at: Date.now(), isEnter }, last);
  }

  function onChangeText(text: string) {
    [reported, shown] = [text, whatIsNew(text, false)];
    // The field has emptied once a report comes through whole, with none of the old words.
    if (last && shown === text && !text.slice(0, -1).startsWith(last.text)) last = undefined;
    actions.capture.type(shown);
  }

  return {
    onChangeText,

    /** iOS reports a key before its change, and Android may report it after. */
    onKeyPress({ nativeEvent: { key } }: TextInputKeyPressEvent) {
      if (!last || key === "Enter") return;
      last.keys += key;
      if (reported === last.text + last.keys) onChangeText(reported);
    },

    submit(text: string, as?: "split" | "one") {
      const words = whatIsNew(text, true);
      const unannounced = words !== actions.capture.text();
      if (!actions.capture.submit(words, as)) return false;
      [last, shown] = [{ text, at: Date.now(), unannounced, keys: "" }, ""];
      return true;
    },
  };
}
