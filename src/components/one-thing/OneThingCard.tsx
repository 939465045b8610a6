import { View } from "react-native";

import { pickOnHome } from "@/lib/rules/one-thing";
import type { OneThing } from "@/lib/rules/records";
import { rowById } from "@/lib/rules/table";
import { actions, useData, useDay, useT } from "@/lib/store";
import { corner, gap, themed } from "@/theme";

import { Button } from "../Button";
import { Icon } from "../Icon";
import { openRun } from "../routines/RoutineCard";
import { useSurfaces } from "../surfaces";
import { Text } from "../Text";
import { CarryOver, openPicker, PickPrompt } from "./NoPick";

const STAGE_ICONS = {
  picked: "flag-outline",
  started: "sunny",
  done: "checkmark-circle",
} as const;

export function OneThingCard() {
  const styles = useStyles();
  const surfaces = useSurfaces();
  const { today } = useDay();
  const pick = useData((data) => pickOnHome(data.oneThings, today));
  const isToday = pick?.date === today;
  return (
    <View
      testID="one-thing"
      style={[surfaces.card, styles.card, isToday && pick.status !== "picked" && styles.warm]}
    >
      {isToday ? <TodaysPick pick={pick} /> : pick ? <CarryOver offer={pick} /> : <PickPrompt />}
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

  async function advance() {
    if (status === "started") await actions.oneThing.finish(id);
    else if ((await actions.oneThing.start(id)).saved && routine) openRun(routine.id);
  }

  return (
    <>
      <View role="status" style={styles.stage}>
        <Icon name={STAGE_ICONS[status]} size={20} />
        <Text kind={status === "picked" ? "label" : "section"} ink="accent">
          {t(`oneThing.stage.${status}`)}
        </Text>
      </View>
      <Text kind="lead" level={2}>
        {title}
      </Text>
      {routine && status === "started" && (
        <Button
          small
          icon="list-outline"
          label={t("oneThing.openSteps")}
          onPress={() => openRun(routine.id)}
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
        <View style={[surfaces.buttons, styles.lesser, status === "done" && styles.link]}>
          <Button small look="quiet" label={t("oneThing.change")} onPress={openPicker} />
          <Button
            small
            look="quiet"
            label={t("oneThing.clear")}
            onPress={() => actions.oneThing.clear(id)}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = themed((palette) => ({
  card: { gap: gap.m, padding: 20, borderRadius: corner.l },
  warm: { backgroundColor: palette.tint, borderColor: palette.accent },
  stage: { flexDirection: "row", alignItems: "center", gap: gap.s },
  actions: { marginTop: gap.xs },
  lesser: { maxWidth: "100%", gap: 0 },
  main: { flexGrow: 1 },
  link: { alignSelf: "flex-start", marginLeft: -gap.s },
}));
