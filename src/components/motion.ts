import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing, Platform } from "react-native";
import { create } from "zustand";

import { gap, MOTION_MS } from "@/theme";

/** Nothing moves until the system has said that it may. */
export const useReducedMotion = create(() => true);

export function watchReducedMotion() {
  const set = (reduced: boolean) => useReducedMotion.setState(reduced);
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", set);
  return () => subscription?.remove();
}

/** `rising` is the style of a view that rises gently into place when it mounts. */
export function useRise() {
  const reduced = useReducedMotion();
  const [rise] = useState(() => {
    const offset = new Animated.Value(reduced ? 0 : gap.m);
    const settle = () =>
      Animated.timing(offset, {
        toValue: 0,
        duration: reduced ? 0 : MOTION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== "web",
      }).start();
    return { offset, settle, rising: { transform: [{ translateY: offset }] } };
  });
  useEffect(() => rise.settle(), [rise]);
  return rise;
}
