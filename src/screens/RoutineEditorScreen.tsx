import { useState } from "react";
import { useFieldArray, useFormState } from "react-hook-form";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { DeleteRow, Editor, EditorSection } from "@/components/forms/Editor";
import type { EditorProps } from "@/components/forms/EditorRoute";
import { FlawLine } from "@/components/forms/Field";
import { FormField } from "@/components/forms/FormField";
import { useEditor } from "@/components/forms/use-editor";
import { DragList } from "@/components/platform/DragList";
import { StepField } from "@/components/routines/StepField";
import { useSurfaces } from "@/components/surfaces";
import { Text } from "@/components/Text";
import { routineForm, type RoutineForm } from "@/lib/rules/forms";
import { LIMITS } from "@/lib/rules/limits";
import type { Routine } from "@/lib/rules/records";
import { stepsOf } from "@/lib/rules/routines";
import { actions, useData, useT } from "@/lib/store";

const newStep = (text: string) => ({ id: actions.newId(), text, isNew: true });

export function RoutineEditorScreen(props: EditorProps<Routine>) {
  const { id, record } = props;
  const t = useT();
  const surfaces = useSurfaces();
  const steps = useData((data) => stepsOf(data.routineSteps, id));
  const saved: RoutineForm = record
    ? {
        name: record.name,
        steps: steps.map((step) => ({ id: step.id, text: step.text, isNew: false })),
      }
    : { name: "", steps: [{ id: `${id}-1`, text: "", isNew: true }] };
  const { form, saveWith, deleteWith } = useEditor(props, saved, routineForm);
  const { control, setFocus } = form;
  const { errors } = useFormState({ control });
  const { fields, insert, move, remove } = useFieldArray({
    control,
    name: "steps",
    keyName: "key",
  });
  const [addedId, setAddedId] = useState<string>();
  const [currentId, setCurrentId] = useState<string>();
  const isFull = fields.length >= LIMITS.steps;

  function addSteps(index: number, texts: string[]) {
    const added = texts.map(newStep);
    setAddedId(added.at(-1)?.id);
    insert(index, added, { shouldFocus: false });
  }

  const addStep = () => !isFull && addSteps(fields.length, [""]);

  const goToStep = (index: number) =>
    index < fields.length ? setFocus(`steps.${index}.text`) : addStep();

  return (
    <Editor
      {...props}
      title={t(record ? "routines.edit" : "routines.new")}
      onSave={saveWith((values) => actions.routines.save(id, values))}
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
            isCurrent={step.id === currentId && fields.length > 1}
            onFocus={() => setCurrentId(step.id)}
            onMove={move}
            onRemove={remove}
            onMoreSteps={(texts) => addSteps(index + 1, texts)}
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
              <FlawLine
                flaw={
                  fields.length > LIMITS.steps
                    ? "stepCount"
                    : (errors.steps?.root ?? errors.steps)?.message
                }
                limit={LIMITS.steps}
              />
              {isFull ? (
                fields.length === LIMITS.steps && (
                  <Text kind="note" ink="quiet">
                    {t("routines.full", { limit: LIMITS.steps })}
                  </Text>
                )
              ) : (
                <View style={surfaces.buttons}>
                  <Button look="soft" icon="add" label={t("routines.addStep")} onPress={addStep} />
                </View>
              )}
            </EditorSection>
            {record && (
              <DeleteRow
                label={t("routines.delete")}
                name={record.name}
                body={t("routines.deleteBody")}
                onDelete={deleteWith(actions.routines.remove)}
              />
            )}
          </>
        }
      />
    </Editor>
  );
}
