import { router } from "expo-router";
import { View } from "react-native";

import { carryOverOffer, pickOn } from "@/lib/rules/one-thing";
import type { OneThing } from "@/lib/rules/records";
import { rowById } from "@/lib/rules/table";
import { actions, useData, useDay, useT } from "@/lib/store";
import { corner, gap, themed } from "@/theme";

import { Button } from "../Button";
import { Icon } from "../Icon";
import { useSurfaces } from "../surfaces";
import { Tap } from "../Tap";
import { Text } from "../Text";

const STAGE_ICONS = {
  picked: "flag-outline",
  started: "sunny",
  done: "checkmark-circle",
} as const;

const openPicker = () => router.navigate("/pick");

export function OneThingCard() {
  const { today } = useDay();
  const picks = useData((data) => data.oneThings);
  const pick = pickOn(picks, today);
  return pick ? <TodaysPick pick={pick} /> : <NoPick offer={carryOverOffer(picks, today)} />;
}

function NoPick({ offer }: { offer: OneThing | undefined }) {
  const t = useT();
  const styles = useStyles();
  const surfaces = useSurfaces();
  return (
    <View testID="one-thing" style={[surfaces.card, styles.card]}>
      <Tap onPress={openPicker} style={[styles.part, styles.prompt, !offer && styles.tall]}>
        <View style={[surfaces.fill, styles.words]}>
          <Text kind="lead">{t("oneThing.pick")}</Text>
          <Text ink="quiet">{t("oneThing.pickHint")}</Text>
        </View>
        <View style={styles.disc}>
          <Icon name="flag-outline" size={28} ink="onAccent" />
        </View>
      </Tap>
      {offer && (
        <View style={[styles.part, surfaces.ruled]}>
          <View style={styles.words}>
            <Text kind="label" ink="quiet" level={2}>
              {t("oneThing.carryOverAsk")}
            </Text>
            <Text kind="strong">{offer.title}</Text>
          </View>
          <View style={surfaces.buttons}>
            <Button
              look="soft"
              label={t("oneThing.carryOver")}
              about={offer.title}
              onPress={actions.oneThing.carryOver}
            />
            <Button look="quiet" label={t("oneThing.notNow")} onPress={actions.oneThing.notNow} />
          </View>
        </View>
      )}
    </View>
  );
}

function TodaysPick({ pick }: { pick: OneThing }) {
  const t = useT();
  const styles = useStyles();
  const surfaces = useSurfaces();
  const { id, title, status } = pick;
  const routine = useData((data) =>
    pick.sourceType === "routine" ? rowById(data.routines, pick.sourceId) : undefined,
  );
  const openRun = () =>
    routine && router.navigate({ pathname: "/routines/[id]", params: { id: routine.id } });

  async function advance() {
    if (status === "started") await actions.oneThing.finish(id);
    else if ((await actions.oneThing.start(id)).saved) openRun();
  }

  return (
    <View
      testID="one-thing"
      style={[surfaces.card, styles.card, styles.part, status === "started" && styles.started]}
    >
      <View role="status" style={styles.stage}>
        <Icon name={STAGE_ICONS[status]} size={20} />
        <Text kind={status === "started" ? "section" : "label"} ink="accent">
          {t(`oneThing.stage.${status}`)}
        </Text>
      </View>
      <Text kind="lead" level={2} ink={status === "done" ? "quiet" : "ink"}>
        {title}
      </Text>
      {routine && status === "started" && (
        <Button
          small
          icon="list-outline"
          label={t("oneThing.openSteps")}
          onPress={openRun}
          style={styles.link}
        />
      )}
      <View style={[surfaces.buttons, styles.actions]}>
        {status !== "done" && (
          <Button
            look="solid"
            label={t(status === "picked" ? "oneThing.start" : "common.done")}
            onPress={advance}
            style={styles.main}
          />
        )}
        <Button
          small
          look="quiet"
          label={t("oneThing.change")}
          onPress={openPicker}
          style={status === "done" && styles.link}
        />
        <Button
          small
          look="quiet"
          label={t("oneThing.clear")}
          onPress={() => actions.oneThing.clear(id)}
        />
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  card: { borderRadius: corner.l },
  started: { backgroundColor: palette.tint, borderColor: palette.accent },
  part: { gap: gap.m, padding: 20 },
  prompt: { flexDirection: "row", alignItems: "center", borderRadius: corner.l },
  tall: { minHeight: 156 },
  words: { gap: gap.xs },
  disc: { padding: gap.l, borderRadius: corner.pill, backgroundColor: palette.accent },
  stage: { flexDirection: "row", alignItems: "center", gap: gap.s },
  actions: { marginTop: gap.xs },
  main: { flexGrow: 1 },
  link: { alignSelf: "flex-start", marginLeft: -gap.s },
}));
