import type { KeyboardEvent } from "react";

/** Safari ends a composition before the Enter that confirms it, and gives that key this code. */
const COMPOSING = 229;

/** react-native-web ignores `submitBehavior`, and would take focus from the field. */
export const onEnterKey = (submit: (text: string) => void) => ({
  onKeyPress(event: KeyboardEvent<HTMLInputElement>) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    if (key !== "Enter" || shiftKey || isComposing || keyCode === COMPOSING) return;
    event.preventDefault();
    submit(event.currentTarget.value);
  },
});

/** react-native-web gives Space only to buttons. */
export const useSpaceKey = (press: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== " ") return;
    event.preventDefault();
    press();
  },
});
