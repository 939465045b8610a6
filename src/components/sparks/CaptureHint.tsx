import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { readCapture } from "@/lib/rules/capture";
import { LIMITS } from "@/lib/rules/limits";
import { useT } from "@/lib/store";
import { gap } from "@/theme";

import { Button } from "../Button";
import { AlertLine } from "../forms/Field";
import { Text } from "../Text";

type Props = { text: string; sentBlank: boolean; onSend(as: "split" | "one"): void };

const Hint = ({ action, children }: { action?: ReactNode; children: ReactNode }) => (
  <View style={styles.hint}>
    <View style={styles.words}>{children}</View>
    {action}
  </View>
);

/** The line above the capture field, which says before Enter whatever is not one plain spark. */
export function CaptureHint({ text, sentBlank, onSend }: Props) {
  const t = useT();
  const reading = readCapture(text);

  if (reading.kind === "blank") {
    return (
      sentBlank && (
        <Hint>
          <AlertLine ink="quiet" message={t("capture.blank")} />
        </Hint>
      )
    );
  }
  if (reading.kind === "overLimit") {
    return (
      <Hint>
        <AlertLine message={t(`capture.${reading.limit}`, { limit: LIMITS[reading.limit] })} />
      </Hint>
    );
  }

  const count = reading.sparks.length;
  const isTooLong = reading.kind === "tooLong";
  const counter = reading.longest >= LIMITS.sparkCounterFrom && (
    <Text kind="label" ink={isTooLong ? "danger" : "quiet"}>
      {t("capture.counter", { length: reading.longest, limit: LIMITS.spark })}
    </Text>
  );
  if (!isTooLong && count === 1) return counter && <Hint>{counter}</Hint>;

  const action = isTooLong ? (
    <Button look="soft" label={t("capture.split", { count })} onPress={() => onSend("split")} />
  ) : (
    reading.asOne && <Button small label={t("capture.keepAsOne")} onPress={() => onSend("one")} />
  );
  return (
    <Hint action={action}>
      {counter}
      <AlertLine
        ink="quiet"
        message={isTooLong ? t("capture.tooLong") : t("capture.makes", { count })}
      />
    </Hint>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: gap.s,
    paddingBottom: gap.s,
    paddingLeft: gap.s,
  },
  words: { flexGrow: 1, flexBasis: 150 },
});
