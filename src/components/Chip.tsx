import { View } from "react-native";

import { corner, gap, themed } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Tap, type TapProps } from "./Tap";
import { Text } from "./Text";

type Props = TapProps & { icon: IconName; label: string; isSuggested?: boolean };

/** A small pill that does one thing. Its target is taller than it looks. */
export function Chip({ icon, label, isSuggested, style, ...rest }: Props) {
  const styles = useStyles();
  const ink = isSuggested ? "onAccent" : "accent";
  return (
    <Tap aria-label={label} {...rest} style={[styles.target, style]}>
      <View style={[styles.pill, isSuggested && styles.suggested]}>
        <Icon name={icon} size={16} ink={ink} />
        <Text kind="label" ink={ink} numberOfLines={2}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  target: {
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: gap.xs,
    borderRadius: corner.l,
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 40,
    paddingHorizontal: 14,
    borderRadius: corner.l,
    backgroundColor: palette.tint,
  },
  suggested: { backgroundColor: palette.accent },
}));
