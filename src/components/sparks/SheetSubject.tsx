import { StyleSheet } from "react-native";

import type { Spark } from "@/lib/rules/records";
import { useT } from "@/lib/store";
import { gap } from "@/theme";

import { Text } from "../Text";

/** Names the sparks that a sheet is about. */
export function SheetSubject({ sparks }: { sparks: Spark[] }) {
  const t = useT();
  return (
    <Text ink="quiet" numberOfLines={3} style={styles.subject}>
      {sparks.length === 1 ? sparks[0]!.text : t("capture.count", { count: sparks.length })}
    </Text>
  );
}

const styles = StyleSheet.create({
  subject: { flexShrink: 0, paddingHorizontal: gap.l, marginBottom: gap.m },
});
