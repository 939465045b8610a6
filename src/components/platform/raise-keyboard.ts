import { AppState, Platform } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

/**
 * Android shows no keyboard for a window that has yet to get focus, and `focus()` does nothing to a
 * field that kept its own while the app was behind. So this asks again once the window has it.
 */
export function raiseKeyboardWithWindow() {
  if (Platform.OS !== "android") return;
  const stop = (): void => listeners.forEach((listener) => listener.remove());
  const listeners = [
    AppState.addEventListener("blur", stop),
    AppState.addEventListener("focus", () => {
      stop();
      KeyboardController.setFocusTo("current");
    }),
  ];
}
