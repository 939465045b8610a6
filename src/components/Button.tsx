import { View } from "react-native";

import { corner, gap, TARGET, themed, type Palette } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Tap, type TapProps } from "./Tap";
import { Text } from "./Text";

const INKS = {
  solid: "onAccent",
  soft: "accent",
  plain: "accent",
  quiet: "quiet",
  danger: "danger",
  destroy: "danger",
} as const satisfies Record<string, keyof Palette>;

type Props = TapProps & {
  label: string;
  /** What it acts on, for screen readers where many buttons share a label. */
  about?: string;
  icon?: IconName;
  look?: keyof typeof INKS;
  small?: boolean;
  /** A main action under the thumb, which takes the room that its row has. */
  large?: boolean;
};

const nameOf = (label: string, about?: string) => (about ? `${label}: ${about}` : label);

export function Button({
  label,
  about,
  icon,
  look = "plain",
  small,
  large,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  return (
    <Tap
      {...rest}
      aria-label={nameOf(label, about)}
      style={[styles.button, styles[look], small && styles.small, large && styles.large, style]}
      heldStyle={look === "solid" ? styles.solidHeld : undefined}
    >
      {icon && <Icon name={icon} size={small ? 16 : 20} ink={INKS[look]} />}
      <Text kind={small ? "label" : "strong"} ink={INKS[look]} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

type RoundProps = Omit<Props, "look" | "small" | "large"> & {
  icon: IconName;
  look?: "solid" | "quiet" | "ink";
};

export function RoundButton({ label, about, icon, look = "ink", style, ...rest }: RoundProps) {
  const styles = useStyles();
  return (
    <Tap {...rest} aria-label={nameOf(label, about)} style={[styles.round, style]}>
      <View style={[styles.disc, look === "solid" && styles.solidDisc]}>
        <Icon
          name={icon}
          size={look === "quiet" ? 20 : 24}
          ink={look === "solid" ? "onAccent" : look}
        />
      </View>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: gap.s,
    maxWidth: "100%",
    borderRadius: corner.pill,
    paddingHorizontal: gap.l,
    paddingVertical: gap.xs,
  },
  small: { gap: gap.xs, paddingHorizontal: gap.s },
  large: { flexGrow: 1, minWidth: "33%", minHeight: 56, paddingHorizontal: gap.m },
  label: { textAlign: "center" },
  solid: { backgroundColor: palette.accent, paddingHorizontal: gap.xl },
  solidHeld: { backgroundColor: palette.accentHeld },
  soft: { backgroundColor: palette.tint, borderWidth: 1, borderColor: palette.strongLine },
  destroy: { backgroundColor: palette.dangerTint, paddingHorizontal: gap.xl },
  plain: {},
  quiet: {},
  danger: {},
  round: {
    width: TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
  },
  disc: {
    width: 42,
    height: 42,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
  },
  solidDisc: { backgroundColor: palette.accent },
}));
