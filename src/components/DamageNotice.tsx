import type { TFunction } from "i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import type { Damage } from "@/lib/rules/records";
import { actions, useDamage, useT } from "@/lib/store";
import { gap } from "@/theme";

import { Button } from "./Button";
import { useSurfaces } from "./surfaces";
import { Text } from "./Text";

export const lostWords = (t: TFunction, lost: Damage) =>
  t("damage.lost", { kinds: lost.map((kind) => t(`damage.kind.${kind}`)).join(", ") });

export function DamageNotice() {
  const t = useT();
  const surfaces = useSurfaces();
  const lost = useDamage();
  if (!lost) return null;
  const advice = (["meds", "doseLogs"] as const)
    .filter((kind) => lost.includes(kind))
    .map((kind) => t(`damage.${kind}`));
  return (
    <ScrollView
      style={[surfaces.card, surfaces.warm, styles.notice]}
      contentContainerStyle={styles.content}
    >
      <Text role="alert" kind="strong" ink="warmInk">
        {lost.length ? lostWords(t, lost) : t("damage.mended")}
      </Text>
      {lost.length > 0 && <Text ink="warmInk">{[...advice, t("damage.kept")].join(" ")}</Text>}
      <View style={[surfaces.buttons, styles.buttons]}>
        <Button label={t("damage.ok")} onPress={actions.dismissDamage} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 0, flexShrink: 0, maxHeight: "40%", margin: gap.l, marginBottom: 0 },
  content: { gap: gap.xs, paddingTop: gap.l, paddingHorizontal: gap.l },
  buttons: { justifyContent: "flex-end", marginRight: -gap.m },
});
