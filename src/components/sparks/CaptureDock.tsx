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
  const isReady = usePhase() === "ready";
  return (
    <Tap
      testID="spark-count"
      accessibilityHint={t("capture.countHint")}
      onPress={() => router.navigate("/sparks")}
      style={styles.count}
    >
      <Icon name="file-tray-outline" />
      <Text kind="label" ink="accent" style={styles.centred}>
        {isReady ? t("capture.count", { count }) : t("lists.inbox.title")}
      </Text>
    </Tap>
  );
}

function JustSaved() {
  const words = useCapture("justSaved");
  return (
    <View role="status">
      {words !== "" && (
        <View testID="just-saved" style={styles.saved}>
          <Icon name="checkmark" size={16} ink="quiet" />
          <Text kind="note" ink="quiet" numberOfLines={1}>
            {words}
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
      <JustSaved />
      <CaptureField beside={<SparkCount />} />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingLeft: gap.s, paddingRight: gap.l, paddingVertical: gap.s },
  saved: {
    flexDirection: "row",
    alignItems: "center",
    gap: gap.xs,
    paddingLeft: gap.s,
    paddingBottom: gap.s,
  },
  count: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 70,
    maxWidth: "100%",
    minHeight: 50,
    borderRadius: corner.m,
  },
  centred: { textAlign: "center" },
});
