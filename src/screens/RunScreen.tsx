import { router } from "expo-router";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Gone } from "@/components/Empty";
import { useLeave } from "@/components/leave";
import { Page } from "@/components/Page";
import { RunProgress, useRun } from "@/components/routines/RunProgress";
import { useSurfaces } from "@/components/surfaces";
import { TickRow } from "@/components/TickRow";
import { BackBar } from "@/components/titles";
import { rowById } from "@/lib/rules/table";
import { actions, useData, useT } from "@/lib/store";
import { gap } from "@/theme";

export function RunScreen({ id }: { id: string }) {
  const t = useT();
  const surfaces = useSurfaces();
  const routine = useData((data) => rowById(data.routines, id));
  const { steps, run, ticked } = useRun(id);
  const leave = useLeave("/routines");
  if (!routine) return <Gone backTo="/routines" />;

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
      <Button look="solid" label={t("routines.finish")} onPress={finish} style={styles.finish} />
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
        {steps.map((step) => {
          const isTicked = run?.checkedStepIds.includes(step.id) ?? false;
          return (
            <TickRow
              key={step.id}
              fades
              testID="step-row"
              text={step.text}
              ticked={isTicked}
              onPress={() => actions.routines.tick(step.id, !isTicked)}
              style={[surfaces.card, styles.step]}
            />
          );
        })}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  step: { minHeight: 60 },
  dock: { padding: gap.l, paddingTop: gap.s },
  finish: { flexGrow: 1 },
});
