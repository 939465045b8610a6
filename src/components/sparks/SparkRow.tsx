import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "@/lib/rules/limits";
import type { Spark } from "@/lib/rules/records";
import { textFlaw } from "@/lib/rules/text";
import { actions, useRewording, useT } from "@/lib/store";
import { corner, gap } from "@/theme";

import { Button } from "../Button";
import { Field } from "../forms/Field";
import { SwipeRow } from "../platform/SwipeRow";
import { useSurfaces } from "../surfaces";
import { Tap } from "../Tap";
import { Text } from "../Text";
import type { RowFocus } from "./row-focus";

type Props = { spark: Spark; focus: RowFocus; onRoute(sparks: Spark[]): void };

export const SparkRow = memo(function SparkRow({ spark, focus, onRoute }: Props) {
  const t = useT();
  const surfaces = useSurfaces();
  const { id, text } = spark;
  const rewording = useRewording(id);
  if (rewording !== null) return <Rewording text={rewording} onEnd={() => focus.on(id)} />;

  const route = {
    label: t("sparks.addToRoutine"),
    icon: "list-outline",
    run: () => onRoute([spark]),
  } as const;
  const letGo = () => focus.after([id], actions.sparks.letGo([id]));
  const pick = () => focus.after([id], actions.oneThing.pick({ type: "spark", id }));

  return (
    <SwipeRow
      toRight={route}
      toLeft={{ label: t("sparks.letGo"), icon: "leaf-outline", run: letGo }}
    >
      <View testID="spark-row" style={surfaces.card}>
        <Tap
          ref={focus.refFor(id)}
          aria-label={t("sparks.edit", { text })}
          onPress={() => actions.rewording.begin(spark)}
          style={styles.text}
        >
          <Text>{text}</Text>
        </Tap>
        <View style={styles.actions}>
          <Button small icon={route.icon} label={route.label} about={text} onPress={route.run} />
          <Button
            small
            icon="flag-outline"
            label={t("sparks.makeOneThing")}
            about={text}
            onPress={pick}
          />
          <Button
            small
            look="quiet"
            icon="leaf-outline"
            label={t("sparks.letGo")}
            about={text}
            onPress={letGo}
          />
        </View>
      </View>
    </SwipeRow>
  );
});

function Rewording({ text, onEnd }: { text: string; onEnd(): void }) {
  const t = useT();
  const surfaces = useSurfaces();
  const { type, save, cancel } = actions.rewording;
  const finish = async () => (await save()) && onEnd();
  return (
    <View testID="spark-row" style={[surfaces.card, surfaces.padded]}>
      <Field
        autoFocus
        multiline
        label={t("sparks.editLabel")}
        value={text}
        onChangeText={type}
        onEnter={(latest) => {
          type(latest);
          void finish();
        }}
        flaw={textFlaw(text, LIMITS.spark)}
        limit={LIMITS.spark}
      />
      <View style={surfaces.buttons}>
        <Button look="solid" label={t("common.save")} onPress={finish} />
        <Button
          look="quiet"
          label={t("common.cancel")}
          onPress={async () => (await cancel()) && onEnd()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    paddingHorizontal: gap.l,
    paddingTop: 20,
    paddingBottom: gap.xs,
    borderRadius: corner.m,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: gap.s,
  },
});
