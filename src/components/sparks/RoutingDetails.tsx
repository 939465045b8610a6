import { useState } from "react";
import { ScrollView } from "react-native";

import { LIMITS } from "@/lib/rules/limits";
import type { Routine, Spark } from "@/lib/rules/records";
import { suggestedStep, type Destination } from "@/lib/rules/routing";
import { textFlaw } from "@/lib/rules/text";
import { actions, useT } from "@/lib/store";

import { Button } from "../Button";
import { useDraftText } from "../forms/draft-text";
import { Field } from "../forms/Field";
import { UnsavedNote } from "../forms/UnsavedNote";
import { useSurfaces } from "../surfaces";
import { Text } from "../Text";

export const NAME_PLACE = "chooser/name";

/** Says whether the change was saved. */
export type OnRoute = (to: Destination, stepText?: string) => Promise<boolean>;

type Props = {
  /** Without one, it asks for a new routine's name. */
  routine?: Routine;
  /** With one, it asks for words that fit a step. */
  longSpark?: Spark;
  onRoute: OnRoute;
};

export function RoutingDetails({ routine, longSpark, onRoute }: Props) {
  const t = useT();
  const surfaces = useSurfaces();
  const [name, setName] = useDraftText(NAME_PLACE);
  const stepPlace = `chooser/step/${longSpark?.id}`;
  const [step, setStep] = useDraftText(stepPlace, longSpark && suggestedStep(longSpark.text));
  const [hasTried, setTried] = useState(false);
  const nameFlaw = routine ? undefined : textFlaw(name, LIMITS.routineName);
  const stepFlaw = longSpark && textFlaw(step, LIMITS.step);

  async function save() {
    setTried(true);
    if (nameFlaw || stepFlaw) return;
    if (
      !(await onRoute(routine ? { routineId: routine.id } : { newName: name }, longSpark && step))
    )
      return;
    actions.drafts.discard(stepPlace);
    if (!routine) actions.drafts.discard(NAME_PLACE);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={surfaces.inSheet}>
      {!routine && (
        <Field
          autoFocus
          label={t("common.name")}
          value={name}
          onChangeText={setName}
          onEnter={save}
          flaw={hasTried || name ? nameFlaw : undefined}
          limit={LIMITS.routineName}
        />
      )}
      {longSpark && (
        <>
          <Text style={[surfaces.card, surfaces.padded]}>{longSpark.text}</Text>
          <Text kind="note" ink="quiet">
            {t("chooser.shorten", { limit: LIMITS.step })}
          </Text>
          <Field
            multiline
            autoFocus={!!routine}
            label={t("chooser.step")}
            value={step}
            onChangeText={setStep}
            onEnter={save}
            flaw={stepFlaw}
            limit={LIMITS.step}
          />
        </>
      )}
      <UnsavedNote place={routine ? stepPlace : NAME_PLACE} />
      <Button look="solid" label={t("common.save")} onPress={save} />
    </ScrollView>
  );
}
