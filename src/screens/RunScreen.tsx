import { router } from "expo-router";
import { ScrollView, View } from "react-native";

import { Button } from "@/components/Button";
import { Gone } from "@/components/Empty";
import { useLeave } from "@/components/leave";
import { Page } from "@/components/Page";
import { RunProgress, useRun } from "@/components/routines/RunProgress";
import { useSurfaces } from "@/components/surfaces";
import { TickRow } from "@/components/TickRow";
import { BackBar } from "@/components/titles";
import type { RoutineStep } from "@/lib/rules/records";
import { rowById } from "@/lib/rules/table";
import { actions, useData, useT } from "@/lib/store";
import { corner, gap, themed } from "@/theme";

type StepProps = { step: RoutineStep; isTicked: boolean; isNext: boolean };

function Step({ step, isTicked, isNext }: StepProps) {
  const styles = useStyles();
  const surfaces = useSurfaces();
  return (
    <TickRow
      fades
      testID="step-row"
      text={step.text}
      ticked={isTicked}
      onPress={() => actions.routines.tick(step.id, !isTicked)}
      style={[isTicked ? styles.ticked : surfaces.card, styles.step, isNext && styles.next]}
    />
  );
}

export function RunScreen({ id }: { id: string }) {
  const t = useT();
  const styles = useStyles();
  const surfaces = useSurfaces();
  const routine = useData((data) => rowById(data.routines, id));
  const { steps, run, ticked } = useRun(id);
  const leave = useLeave("/routines");
  if (!routine) return <Gone backTo="/routines" />;

  const isTicked = (stepId: string) => run?.checkedStepIds.includes(stepId) ?? false;
  const next = steps.find((step) => !isTicked(step.id));

  async function finish() {
    if ((await actions.routines.finish(id)).saved) leave();
  }

  const edit = (
    <Button
      label={t("common.edit")}
      onPress={() => router.navigate({ pathname: "/routines/edit", params: { id } })}
    />
  );

  const dock = (
    <View style={[surfaces.buttons, styles.dock]}>
      <Button
        look={next ? "soft" : "solid"}
        label={t("routines.finish")}
        onPress={finish}
        style={styles.finish}
      />
      <Button
        label={t("routines.startFresh")}
        disabled={!ticked}
        onPress={() => actions.routines.startFresh(id)}
      />
    </View>
  );

  return (
    <Page bar={<BackBar title={routine.name} backTo="/routines" action={edit} />} dock={dock}>
      <ScrollView contentContainerStyle={surfaces.scrolled}>
        <RunProgress ticked={ticked} total={steps.length} />
        {steps.map((step) => (
          <Step key={step.id} step={step} isTicked={isTicked(step.id)} isNext={step === next} />
        ))}
      </ScrollView>
    </Page>
  );
}

const useStyles = themed((palette) => ({
  step: { minHeight: 60 },
  next: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  ticked: { borderWidth: 1, borderColor: palette.line, borderRadius: corner.m },
  dock: { padding: gap.l, paddingTop: gap.s },
  finish: { flexGrow: 1 },
}));
