import { StyleSheet, View } from "react-native";

import { readCapture } from "@/lib/rules/capture";
import { LIMITS } from "@/lib/rules/limits";
import { actions, useT } from "@/lib/store";
import { gap } from "@/theme";

import { Button } from "../Button";
import { AlertLine } from "../forms/Field";
import { Text } from "../Text";

type Props = { text: string; sentBlank: boolean; onSplit(): void };

/** The line above the capture field: a counter near the limit, and the ways on once past it. */
export function CaptureHint({ text, sentBlank, onSplit }: Props) {
  const t = useT();
  const reading = readCapture(text);

  function content() {
    if (reading.kind === "overLimit") {
      return (
        <AlertLine message={t(`capture.${reading.limit}`, { limit: LIMITS[reading.limit] })} />
      );
    }
    if (reading.kind === "blank")
      return sentBlank && <AlertLine ink="quiet" message={t("capture.blank")} />;
    const counter = t("capture.counter", { length: reading.longest, limit: LIMITS.spark });
    if (reading.kind === "fits") {
      return (
        reading.longest >= LIMITS.sparkCounterFrom && (
          <Text kind="label" ink="quiet">
            {counter}
          </Text>
        )
      );
    }
    return (
      <>
        <View style={styles.words}>
          <Text kind="label" ink="danger">
            {counter}
          </Text>
          <AlertLine ink="quiet" message={t("capture.tooLong")} />
        </View>
        <Button
          look="soft"
          label={t("capture.split", { count: reading.sparks.length })}
          onPress={() => {
            actions.capture.submit(text, { split: true });
            onSplit();
          }}
        />
      </>
    );
  }

  const shown = content();
  return shown ? <View style={styles.hint}>{shown}</View> : null;
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: gap.s,
    paddingBottom: gap.s,
    paddingLeft: gap.s,
  },
  words: { flexGrow: 1, flexBasis: 150 },
});
