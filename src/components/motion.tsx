import { useEffect, useState, type ReactNode } from "react";
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  type StyleProp,
  type ViewStyle,
} from "react-native";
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

/** Its content rises gently into place when it mounts. */
export function Rise({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const reduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(reduced ? 0 : gap.m));
  useEffect(() => {
    if (reduced) return translateY.setValue(0);
    Animated.timing(translateY, {
      toValue: 0,
      duration: MOTION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    }).start();
  }, [translateY, reduced]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}
