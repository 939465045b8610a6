import { valibotResolver } from "@hookform/resolvers/valibot";
import { useState } from "react";
import { useFieldArray, useForm, useFormState } from "react-hook-form";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { DeleteRow, Editor, EditorSection, useEditor } from "@/components/forms/Editor";
import type { EditorProps } from "@/components/forms/EditorRoute";
import { FlawLine } from "@/components/forms/Field";
import { FormField } from "@/components/forms/FormField";
import { DragList } from "@/components/platform/DragList";
import { StepField } from "@/components/routines/StepField";
import { useSurfaces } from "@/components/surfaces";
import { Text } from "@/components/Text";
import { routineForm, type RoutineForm } from "@/lib/rules/forms";
import { LIMITS } from "@/lib/rules/limits";
import type { Routine, RoutineStep } from "@/lib/rules/records";
import { stepsOf } from "@/lib/rules/routines";
import { actions, useData, useT } from "@/lib/store";

const newStep = () => ({ id: actions.newId(), text: "", isNew: true });

function valuesOf(routine: Routine | undefined, steps: readonly RoutineStep[]): RoutineForm {
  if (!routine) return { name: "", steps: [newStep()] };
  return { name: routine.name, steps: steps.map(({ id, text }) => ({ id, text, isNew: false })) };
}

export function RoutineEditorScreen({ id, record }: EditorProps<Routine>) {
  const t = useT();
  const surfaces = useSurfaces();
  const steps = useData((data) => stepsOf(data.routineSteps, id));
  const [defaultValues] = useState(() => valuesOf(record, steps));
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues,
    resolver: valibotResolver(routineForm),
  });
  const { isDirty, errors } = useFormState({ control });
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: "steps",
    keyName: "key",
  });
  const [addedId, setAddedId] = useState<string>();
  const editing = useEditor("/routines", isDirty);
  const isFull = fields.length >= LIMITS.steps;

  function addStep() {
    if (isFull) return;
    const step = newStep();
    setAddedId(step.id);
    append(step, { shouldFocus: false });
  }

  const goToStep = (index: number) =>
    index < fields.length ? setFocus(`steps.${index}.text`) : addStep();

  return (
    <Editor
      editing={editing}
      title={t(record ? "routines.edit" : "routines.new")}
      onSave={handleSubmit((form) => editing.finish(actions.routines.save(id, form)))}
    >
      <DragList
        rows={fields}
        keyOf={(step) => step.id}
        onMove={move}
        renderRow={(step, index) => (
          <StepField
            control={control}
            index={index}
            isLast={index === fields.length - 1}
            autoFocus={step.id === addedId}
            onMove={move}
            onRemove={remove}
            onEnter={() => goToStep(index + 1)}
          />
        )}
        header={
          <EditorSection>
            <FormField
              control={control}
              name="name"
              autoFocus={!record}
              label={t("common.name")}
              limit={LIMITS.routineName}
              enterKeyHint="next"
              onEnter={() => goToStep(0)}
            />
            <Text kind="section" level={2}>
              {t("routines.stepsTitle")}
            </Text>
          </EditorSection>
        }
        footer={
          <>
            <EditorSection>
              <FlawLine flaw={(errors.steps?.root ?? errors.steps)?.message} limit={LIMITS.steps} />
              {isFull ? (
                <Text kind="note" ink="quiet">
                  {t("routines.full", { limit: LIMITS.steps })}
                </Text>
              ) : (
                <View style={surfaces.buttons}>
                  <Button look="soft" icon="add" label={t("routines.addStep")} onPress={addStep} />
                </View>
              )}
            </EditorSection>
            {record && (
              <DeleteRow
                editing={editing}
                label={t("routines.delete")}
                name={record.name}
                body={t("routines.deleteBody")}
                remove={() => actions.routines.remove(id)}
              />
            )}
          </>
        }
      />
    </Editor>
  );
}
