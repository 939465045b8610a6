import { valibotResolver } from "@hookform/resolvers/valibot";
import { useController, useForm, useFormState } from "react-hook-form";

import {
  DeleteRow,
  Editor,
  EditorScroll,
  EditorSection,
  useEditor,
} from "@/components/forms/Editor";
import type { EditorProps } from "@/components/forms/EditorRoute";
import { FormField } from "@/components/forms/FormField";
import { Toggle } from "@/components/forms/Toggle";
import { DaysFields, TimesFields, USUAL_TIMES } from "@/components/meds/ScheduleFields";
import { medForm, type MedForm } from "@/lib/rules/forms";
import { LIMITS } from "@/lib/rules/limits";
import type { Med } from "@/lib/rules/records";
import { actions, useT } from "@/lib/store";

const NEW_MED: MedForm = {
  name: "",
  note: "",
  scheduleType: "daily",
  times: [USUAL_TIMES[0]],
  weekdays: [],
  active: true,
};

export function MedEditorScreen({ id, record }: EditorProps<Med>) {
  const t = useT();
  const { name, note, scheduleType, times, weekdays, active } = record ?? NEW_MED;
  const { control, handleSubmit } = useForm({
    defaultValues: { name, note, scheduleType, times, weekdays, active },
    resolver: valibotResolver(medForm),
    // Otherwise the weekday check waits until every other field is right.
    criteriaMode: "all",
  });
  const { isDirty } = useFormState({ control });
  const { field: isActive } = useController({ control, name: "active" });
  const editing = useEditor("/meds", isDirty);

  return (
    <Editor
      editing={editing}
      title={t(record ? "meds.edit" : "meds.new")}
      onSave={handleSubmit((form) => editing.finish(actions.meds.save(id, form)))}
    >
      <EditorScroll>
        <EditorSection>
          <FormField
            control={control}
            name="name"
            autoFocus={!record}
            label={t("common.name")}
            limit={LIMITS.medName}
          />
          <FormField
            control={control}
            name="note"
            multiline
            label={t("meds.note")}
            placeholder={t("meds.noteHint")}
            limit={LIMITS.medNote}
          />
        </EditorSection>
        <DaysFields control={control} />
        <TimesFields control={control} />
        <Toggle
          label={t("meds.active")}
          under={t(isActive.value ? "meds.activeOn" : "meds.activeOff")}
          isOn={isActive.value}
          onChange={isActive.onChange}
        />
        {record && (
          <DeleteRow
            editing={editing}
            label={t("meds.delete")}
            name={record.name}
            body={t("meds.deleteBody")}
            remove={() => actions.meds.remove(id)}
          />
        )}
      </EditorScroll>
    </Editor>
  );
}
