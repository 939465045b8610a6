import { View } from "react-native";

import { useT } from "@/lib/store";
import { corner, gap, themed } from "@/theme";

export function RoundProgress({ position, size }: { position: number; size: number }) {
  const t = useT();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t("routines.progress", { ticked: position + 1, total: size })}
      style={styles.dots}
    >
      {Array.from({ length: size }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index <= position && styles.reached,
            index === position && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  dots: { flexDirection: "row", gap: 6, paddingHorizontal: gap.m },
  dot: { width: 8, height: 8, borderRadius: corner.pill, backgroundColor: palette.strongLine },
  reached: { backgroundColor: palette.accent },
  current: { width: 20 },
}));
