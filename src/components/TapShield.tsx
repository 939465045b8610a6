import { StyleSheet, View } from "react-native";
import { create } from "zustand";

/** The second tap of a double tap comes within this time. */
const DOUBLE_TAP_MS = 300;

const useShields = create(() => 0);

/** Runs an action that moves things on screen, and keeps taps off whatever slides under the finger. */
export async function shielded(action: () => Promise<unknown>) {
  useShields.setState((count) => count + 1);
  try {
    await action();
  } finally {
    setTimeout(() => useShields.setState((count) => count - 1), DOUBLE_TAP_MS);
  }
}

export function TapShield() {
  const isUp = useShields((count) => count > 0);
  return isUp ? (
    <View
      testID="tap-shield"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
    />
  ) : null;
}
