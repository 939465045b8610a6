import { impactAsync, ImpactFeedbackStyle, notificationAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";

export type Feedback = {
  haptic(kind: "light" | "warm"): void;
  announce(words: string): void;
  isScreenReaderOn(): Promise<boolean>;
};

export const systemFeedback: Feedback = {
  haptic(kind) {
    const felt = kind === "warm" ? notificationAsync() : impactAsync(ImpactFeedbackStyle.Light);
    felt.catch(() => undefined);
  },
  announce: (words) => AccessibilityInfo.announceForAccessibility(words),
  isScreenReaderOn: () => AccessibilityInfo.isScreenReaderEnabled(),
};
