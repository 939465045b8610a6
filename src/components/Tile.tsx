import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { corner, gap, themed } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Tap, type TapProps } from "./Tap";
import { Text } from "./Text";

const LEAST_WIDTH = 68;

/** An icon over its label. Tiles share their row evenly, so each is always in the same place. */
export function Tile({ icon, label, ...rest }: TapProps & { icon: IconName; label: string }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Tap
      aria-label={label}
      {...rest}
      style={[styles.tile, { flexBasis: LEAST_WIDTH * fontScale }]}
      heldStyle={styles.held}
    >
      <Icon name={icon} />
      <Text kind="label" style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

export function TileRow({ label, children }: { label?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  row: { flexDirection: "row", flexWrap: "wrap" },
  tile: {
    flexGrow: 1,
    minWidth: "auto",
    maxWidth: "100%",
    alignItems: "center",
    gap: gap.xs,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: corner.m,
  },
  held: { backgroundColor: palette.tint },
  label: { textAlign: "center" },
}));
