import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Gone } from "@/components/Empty";
import { Icon } from "@/components/Icon";
import { useLeave } from "@/components/leave";
import { useDoseWords } from "@/components/meds/dose-words";
import { Page } from "@/components/Page";
import { useSurfaces } from "@/components/surfaces";
import { Text } from "@/components/Text";
import { BackBar } from "@/components/titles";
import { hasSnoozesLeft, isAwaited } from "@/lib/rules/dose-marks";
import { doseNamedBy, findDose, isMarked, lastTaken, type DoseLink } from "@/lib/rules/doses";
import { actions, useFormats, useMoment, useT, useTables } from "@/lib/store";
import type { SaveResult } from "@/lib/store/ledger";
import { gap } from "@/theme";

export function DoseScreen({ link }: { link: DoseLink }) {
  const t = useT();
  const surfaces = useSurfaces();
  const formats = useFormats();
  const words = useDoseWords();
  const moment = useMoment();
  const leave = useLeave("/meds");
  const data = useTables("meds", "doseLogs");
  // Settled once, so the screen never turns into another day's dose while it is open.
  const [name] = useState(() => doseNamedBy(link, moment));
  const dose = name && findDose(data, name, moment);
  if (!dose) return <Gone backTo="/meds" />;

  const { med, log } = dose;
  const offersSnooze = isAwaited(data, dose, moment);
  const other = log?.status === "taken" ? "skipped" : "taken";

  async function thenLeave(change: Promise<SaveResult>) {
    if ((await change).saved) leave();
  }

  const buttons = isMarked(log) ? (
    <>
      <Button
        look="soft"
        label={t(`dose.changeTo.${other}`)}
        onPress={() => actions.meds.correct(dose, other)}
      />
      <Button label={t("dose.unmark")} onPress={() => actions.meds.correct(dose, "pending")} />
    </>
  ) : (
    dose.date <= moment.today && (
      <>
        <Button
          look="solid"
          icon="checkmark"
          label={t("dose.taken")}
          onPress={() => thenLeave(actions.meds.mark(dose, "taken"))}
          style={styles.main}
        />
        <View style={surfaces.buttons}>
          <Button
            look="soft"
            label={t("dose.skip")}
            onPress={() => thenLeave(actions.meds.mark(dose, "skipped"))}
            style={styles.half}
          />
          {offersSnooze && hasSnoozesLeft(dose) && (
            <Button
              look="soft"
              label={t("dose.snooze")}
              onPress={() => thenLeave(actions.meds.snooze(dose))}
              style={styles.half}
            />
          )}
        </View>
        {offersSnooze && !hasSnoozesLeft(dose) && (
          <Text kind="note" ink="quiet">
            {t("dose.noMoreSnoozes")}
          </Text>
        )}
      </>
    )
  );

  return (
    <Page
      flat
      // "Marked as taken" about another dose must never stand above this one.
      toasts="errorsOnly"
      bar={<BackBar closes title={t("dose.title")} backTo="/meds" />}
      dock={<View style={surfaces.padded}>{buttons}</View>}
    >
      <ScrollView tabIndex={0} contentContainerStyle={surfaces.scrolled}>
        <View
          style={[
            surfaces.card,
            surfaces.padded,
            !isMarked(log) && dose.at <= moment.now && surfaces.warm,
          ]}
        >
          <View>
            <Text kind="title" level={2}>
              {med.name}
            </Text>
            {med.note !== "" && <Text ink="quiet">{med.note}</Text>}
          </View>
          <View>
            <Text kind="lead">{formats.time(dose.time)}</Text>
            <Text>{formats.longDay(dose.date)}</Text>
          </View>
          <Text role="status" kind="strong" ink="accent">
            {words.state(dose)}
          </Text>
        </View>
        <View style={surfaces.row}>
          <Icon name="time-outline" ink="quiet" />
          <Text ink="quiet">{words.lastTaken(lastTaken(data.doseLogs, med.id, moment))}</Text>
        </View>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  main: { minHeight: gap.xl + gap.xxl },
  half: { flexGrow: 1 },
});
