import { router } from "expo-router";
import { View } from "react-native";

import type { OneThing } from "@/lib/rules/records";
import { actions, useT } from "@/lib/store";
import { corner, gap, themed } from "@/theme";

import { Button } from "../Button";
import { Icon } from "../Icon";
import { useSurfaces } from "../surfaces";
import { Tap } from "../Tap";
import { Text } from "../Text";

export const openPicker = () => router.navigate("/pick");

export function PickPrompt() {
  const t = useT();
  const styles = useStyles();
  const surfaces = useSurfaces();
  return (
    <Tap onPress={openPicker} style={styles.prompt}>
      <View style={[surfaces.fill, styles.words]}>
        <Text kind="lead">{t("oneThing.pick")}</Text>
        <Text ink="quiet">{t("oneThing.pickHint")}</Text>
      </View>
      <View style={styles.disc}>
        <Icon name="flag-outline" size={28} ink="onAccent" />
      </View>
    </Tap>
  );
}

/** One question with three answers: this one, another, or none for now. */
export function CarryOver({ offer }: { offer: OneThing }) {
  const t = useT();
  const styles = useStyles();
  const surfaces = useSurfaces();
  return (
    <>
      <View style={[surfaces.buttons, styles.ask]}>
        <Icon name="flag-outline" size={20} />
        <Text kind="label" ink="accent" level={2} style={styles.grows}>
          {t("oneThing.carryOverAsk")}
        </Text>
        <Button small look="quiet" label={t("oneThing.notNow")} onPress={actions.oneThing.notNow} />
      </View>
      <Text kind="lead">{offer.title}</Text>
      <View style={[surfaces.buttons, styles.answers]}>
        <Button
          look="solid"
          label={t("oneThing.carryOver")}
          about={offer.title}
          onPress={actions.oneThing.carryOver}
          style={styles.grows}
        />
        <Button look="soft" label={t("oneThing.pick")} onPress={openPicker} style={styles.grows} />
      </View>
    </>
  );
}

const useStyles = themed((palette) => ({
  // The whole card is the target, its padding included.
  prompt: {
    flexDirection: "row",
    alignItems: "center",
    gap: gap.m,
    minHeight: 132,
    margin: -20,
    padding: 20,
    borderRadius: corner.l,
  },
  words: { gap: gap.xs },
  disc: { padding: gap.l, borderRadius: corner.pill, backgroundColor: palette.accent },
  ask: { marginVertical: -14, marginRight: -gap.s, rowGap: 0 },
  answers: { marginTop: gap.xs },
  grows: { flexGrow: 1 },
}));
