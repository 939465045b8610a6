import type { ReactNode } from "react";
import { View } from "react-native";

import { corner, gap, themed } from "@/theme";

import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";

export type Swipe = { label: string; icon: IconName; run: () => void };

/** `toRight` and `toLeft` name the way the finger moves. */
export type SwipeRowProps = { toRight?: Swipe; toLeft: Swipe; children: ReactNode };

/** How far a row must travel for its action to run. */
export const SWIPE_DISTANCE = 96;

/** What a swipe uncovers. The row has a button for it too, so screen readers skip this. */
export function SwipeHint({ swipe, side }: { swipe: Swipe; side: "left" | "right" }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.hint, styles[side]]}>
      <Icon name={swipe.icon} />
      <Text kind="label" ink="accent">
        {swipe.label}
      </Text>
    </View>
  );
}

const useStyles = themed((palette) => ({
  hint: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: gap.l,
    borderRadius: corner.m,
    backgroundColor: palette.tint,
  },
  left: { alignItems: "flex-start" },
  right: { alignItems: "flex-end" },
}));
