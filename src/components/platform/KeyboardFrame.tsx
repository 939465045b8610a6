import type { ViewProps } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

/** Ends where the keyboard begins. The tab bar and the ad stay beneath the keyboard. */
export const KeyboardFrame = (props: ViewProps) => (
  <KeyboardAvoidingView behavior="padding" {...props} />
);
