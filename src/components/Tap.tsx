import { useRef, type ReactNode, type Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

import { TARGET } from "@/theme";

import { useSpaceKey } from "./platform/keys";
import { shielded } from "./TapShield";

export type TapProps = Omit<PressableProps, "onPress" | "style" | "children"> & {
  onPress?: () => void;
  /** In place of `onPress`, for a change that must happen once however often it is tapped. */
  onAct?: () => Promise<unknown>;
  style?: StyleProp<ViewStyle>;
  heldStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
};

export function Tap({
  onPress,
  onAct,
  role = "button",
  style,
  heldStyle = styles.held,
  ...rest
}: TapProps) {
  const isActing = useRef(false);

  function press() {
    if (!onAct) return onPress?.();
    if (isActing.current) return;
    isActing.current = true;
    void shielded(onAct).finally(() => (isActing.current = false));
  }

  const spaceKey = useSpaceKey(press);

  return (
    <Pressable
      {...rest}
      role={role}
      onPress={press}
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
