import type { ReactNode, Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

import { TARGET } from "@/theme";

import { counts } from "./double-tap";
import { useSpaceKey } from "./platform/keys";

export type TapProps = Omit<PressableProps, "onPress" | "style" | "children"> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  heldStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
};

/** The one pressable: a large target that shows it is held, and is safe to double-tap. */
export function Tap({
  onPress,
  role = "button",
  style,
  heldStyle = styles.held,
  ...rest
}: TapProps) {
  const spaceKey = useSpaceKey(onPress);
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={(event) => counts(event) && onPress()}
      {...(role !== "button" && spaceKey)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && heldStyle,
        rest.disabled && styles.off,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  held: { opacity: 0.6 },
  off: { opacity: 0.35 },
});
