import { View } from "react-native";

import { openRunOf, stepsOf, tickedCount } from "@/lib/rules/routines";
import { useData, useT } from "@/lib/store";
import { corner, gap, themed } from "@/theme";

import { Text } from "../Text";

export function useRun(routineId: string) {
  const steps = useData((data) => stepsOf(data.routineSteps, routineId));
  const run = useData((data) => openRunOf(data.routineRuns, routineId));
  return { steps, run, ticked: tickedCount(steps, run) };
}

export function RunProgress({ ticked, total }: { ticked: number; total: number }) {
  const t = useT();
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text kind="label" ink="accent">
        {t("routines.progress", { ticked, total })}
      </Text>
      <View style={styles.track}>
        <View style={[styles.filled, { width: `${(100 * ticked) / (total || 1)}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  line: { flexDirection: "row", alignItems: "center", gap: gap.m, paddingVertical: gap.xs },
  track: { flex: 1, height: 6, borderRadius: corner.pill, backgroundColor: palette.line },
  filled: { height: 6, borderRadius: corner.pill, backgroundColor: palette.accent },
}));
