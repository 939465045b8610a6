import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "@/lib/rules/limits";
import { sparkFlaw, wholeText } from "@/lib/rules/spark-words";
import { actions, useT } from "@/lib/store";
import { sparkPlace } from "@/lib/store/spark-actions";
import { gap, lettering } from "@/theme";

import { Button, RoundButton } from "../Button";
import { Chip } from "../Chip";
import { useDraftText } from "../forms/draft-text";
import { Field, Labelled } from "../forms/Field";
import { UnsavedNote } from "../forms/UnsavedNote";
import { useSurfaces } from "../surfaces";
import { LaterChips } from "./LaterChips";
import { LinkChips } from "./LinkChips";
import type { RowProps } from "./row-controls";

type Props = Pick<RowProps, "spark" | "rows">;

export const makeKeeper = (spark: string) =>
  router.navigate({ pathname: "/keepers/edit", params: { spark } });

export function SparkEditor({ spark, rows }: Props) {
  const t = useT();
  const surfaces = useSurfaces();
  const { id } = spark;
  const saved = wholeText(spark);
  const [text, setText] = useDraftText(sparkPlace(id), saved);

  function closeWith(words: string) {
    setText(words);
    void rows.onceEdited([id], () => rows.close(id));
  }

  return (
    <View style={styles.editor}>
      <View style={[surfaces.fill, styles.column]}>
        <Field
          ref={rows.refFor(id)}
          multiline
          hidesLabel
          label={t("sparks.editLabel")}
          value={text}
          onChangeText={setText}
          onEnter={closeWith}
          flaw={sparkFlaw(text)}
          limit={LIMITS.spark}
          style={styles.field}
        />
        <UnsavedNote place={sparkPlace(id)} />
        {text !== saved && (
          <View style={surfaces.buttons}>
            <Button look="solid" label={t("common.save")} onPress={() => closeWith(text)} />
            <Button look="quiet" label={t("common.cancel")} onPress={() => closeWith(saved)} />
          </View>
        )}
      </View>
      <RoundButton
        look="quiet"
        icon="chevron-up"
        label={t("common.close")}
        onPress={() => rows.close(id)}
      />
    </View>
  );
}

export function MoreWaysOut({ spark, rows }: Props) {
  const t = useT();
  const surfaces = useSurfaces();
  const { id } = spark;
  const [text] = useDraftText(sparkPlace(id), wholeText(spark));
  const isUnsorted = spark.status === "inbox";
  return (
    <View style={[styles.column, styles.more]}>
      <View style={surfaces.chips}>
        <LinkChips spark={spark} />
        {isUnsorted && (
          <Chip
            icon="calendar-outline"
            label={t("sparks.makeKeeper")}
            onPress={() => rows.onceEdited([id], () => makeKeeper(id))}
          />
        )}
        <Chip
          icon="copy-outline"
          label={t("sparks.copy")}
          onPress={() => actions.links.copy(text)}
        />
      </View>
      {isUnsorted && (
        <Labelled label={t("later.title")}>
          <LaterChips
            spark={spark}
            onChoose={(later) => rows.sort([id], () => actions.sparks.setAside([id], later))}
            onPickDay={() => rows.ask("day", [id])}
          />
        </Labelled>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {
    flexDirection: "row",
    alignItems: "flex-start",
    marginLeft: -gap.xs,
    paddingTop: 6,
    paddingBottom: gap.s,
  },
  column: { gap: gap.s },
  field: lettering.spark,
  more: { marginTop: -gap.s, paddingBottom: gap.m, paddingRight: gap.l },
});
