import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { gap } from "@/theme";

import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";

export type Swipe = { label: string; icon: IconName; onPress: () => void };

/** `toRight` and `toLeft` name the way the finger moves. */
export type SwipeRowProps = {
  toRight?: Swipe;
  toLeft: Swipe;
  isLocked?: boolean;
  children: ReactNode;
};

/** How far a row must travel for its action to run. */
export const SWIPE_DISTANCE = 96;

/** What a swipe uncovers. The row has a button for it too, so screen readers skip this. */
export function SwipeHint({ swipe, side }: { swipe: Swipe; side: "left" | "right" }) {
  return (
    <View aria-hidden style={[styles.hint, styles[side]]}>
      <Icon name={swipe.icon} />
      <Text kind="label" ink="accent">
        {swipe.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: gap.l,
  },
  left: { alignItems: "flex-start" },
  right: { alignItems: "flex-end" },
});
