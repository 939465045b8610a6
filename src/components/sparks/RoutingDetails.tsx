import { useState } from "react";
import { ScrollView } from "react-native";

import { LIMITS } from "@/lib/rules/limits";
import type { Routine, Spark } from "@/lib/rules/records";
import { suggestedStep, type Destination } from "@/lib/rules/routing";
import { textFlaw } from "@/lib/rules/text";
import { useT } from "@/lib/store";

import { Button } from "../Button";
import { Field } from "../forms/Field";
import { useSurfaces } from "../surfaces";
import { Text } from "../Text";

type Props = {
  /** Without one, it asks for a new routine's name. */
  routine?: Routine;
  /** With one, it asks for words that fit a step. */
  longSpark?: Spark;
  onRoute(to: Destination, stepText?: string): Promise<void>;
};

export function RoutingDetails({ routine, longSpark, onRoute }: Props) {
  const t = useT();
  const surfaces = useSurfaces();
  const [name, setName] = useState("");
  const [step, setStep] = useState(longSpark && suggestedStep(longSpark.text));
  const [hasTried, setTried] = useState(false);
  const nameFlaw = routine ? undefined : textFlaw(name, LIMITS.routineName);
  const stepFlaw = step === undefined ? undefined : textFlaw(step, LIMITS.step);

  async function save() {
    setTried(true);
    if (!nameFlaw && !stepFlaw)
      await onRoute(routine ? { routineId: routine.id } : { newName: name }, step);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={surfaces.padded}>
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
      <Button look="solid" label={t("common.save")} onPress={save} />
    </ScrollView>
  );
}
