import { useController } from "react-hook-form";

import { DeleteRow, Editor, EditorScroll, EditorSection } from "@/components/forms/Editor";
import type { EditorProps } from "@/components/forms/EditorRoute";
import { FormField } from "@/components/forms/FormField";
import { Toggle } from "@/components/forms/Toggle";
import { useEditor } from "@/components/forms/use-editor";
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

export function MedEditorScreen(props: EditorProps<Med>) {
  const { id, record } = props;
  const t = useT();
  const { name, note, scheduleType, times, weekdays, active } = record ?? NEW_MED;
  const { form, saveWith, deleteWith } = useEditor(
    props,
    { name, note, scheduleType, times, weekdays, active },
    medForm,
  );
  const { control } = form;
  const { field: isActive } = useController({ control, name: "active" });

  return (
    <Editor
      {...props}
      title={t(record ? "meds.edit" : "meds.new")}
      onSave={saveWith((values) => actions.meds.save(id, values))}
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
            label={t("meds.delete")}
            name={record.name}
            body={t("meds.deleteBody")}
            onDelete={deleteWith(actions.meds.remove)}
          />
        )}
      </EditorScroll>
    </Editor>
  );
}
