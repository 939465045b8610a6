import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { sparkLists } from "@/lib/rules/sparks";
import { useData, usePhase, useT } from "@/lib/store";
import { corner, gap } from "@/theme";

import { Icon } from "../Icon";
import { useSurfaces } from "../surfaces";
import { Tap } from "../Tap";
import { Text } from "../Text";
import { CaptureField } from "./CaptureField";

function SparkCount() {
  const t = useT();
  const count = useData((data) => sparkLists.inbox.count(data.sparks));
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
          {isReady ? t("capture.count", { count }) : t("sparks.title")}
        </Text>
        <Icon name="chevron-forward" size={16} />
      </Tap>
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
  status: { alignItems: "flex-start" },
  count: {
    flexDirection: "row",
    alignItems: "center",
    gap: gap.s,
    maxWidth: "100%",
    paddingHorizontal: gap.s,
    borderRadius: corner.pill,
  },
});
