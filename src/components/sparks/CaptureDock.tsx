import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { countSparks } from "@/lib/rules/spark-lists";
import { useCapture, useData, usePhase, useT } from "@/lib/store";
import { corner, gap } from "@/theme";

import { Icon } from "../Icon";
import { useSurfaces } from "../surfaces";
import { Tap } from "../Tap";
import { Text } from "../Text";
import { CaptureField } from "./CaptureField";

function SparkCount() {
  const t = useT();
  const count = useData((data) => countSparks(data.sparks, "inbox"));
  const justSaved = useCapture("justSaved");
  const isReady = usePhase() === "ready";
  return (
    <View role="status" style={styles.status}>
      <Tap
        testID="spark-count"
        accessibilityHint={t("capture.countHint")}
        onPress={() => router.navigate("/sparks")}
        style={styles.count}
      >
        <Icon name="sparkles-outline" size={18} />
        <Text kind="strong" ink="accent">
          {isReady ? t("capture.count", { count }) : t("lists.inbox.title")}
        </Text>
        <Icon name="chevron-forward" size={16} />
      </Tap>
      {justSaved !== "" && (
        <View style={styles.saved}>
          <Icon name="checkmark" size={16} ink="quiet" />
          <Text kind="note" ink="quiet" numberOfLines={1}>
            {justSaved}
          </Text>
        </View>
      )}
    </View>
  );
}

export function CaptureDock() {
  const surfaces = useSurfaces();
  return (
    <View style={[surfaces.ruled, styles.dock]}>
      <SparkCount />
      <CaptureField />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: gap.l, paddingBottom: gap.s },
  status: { flexDirection: "row", alignItems: "center" },
  saved: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: gap.xs,
    paddingHorizontal: gap.s,
  },
  count: {
    flexDirection: "row",
    alignItems: "center",
    gap: gap.s,
    maxWidth: "100%",
    paddingHorizontal: gap.s,
    borderRadius: corner.pill,
  },
});
