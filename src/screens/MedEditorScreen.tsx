import { useState } from "react";
import { useController } from "react-hook-form";

import { DeleteRow, Editor, EditorScroll, EditorSection } from "@/components/forms/Editor";
import type { EditorProps } from "@/components/forms/EditorRoute";
import { FormField } from "@/components/forms/FormField";
import { Toggle } from "@/components/forms/Toggle";
import { useEditor } from "@/components/forms/use-editor";
import { AddedTimeSheet } from "@/components/meds/AddedTimeSheet";
import { DaysFields, TimesFields, USUAL_TIMES } from "@/components/meds/ScheduleFields";
import { slotsOf } from "@/lib/rules/doses";
import { medForm, type MedForm } from "@/lib/rules/forms";
import { LIMITS } from "@/lib/rules/limits";
import { addsTimeBesideMark, type AddedFrom } from "@/lib/rules/meds";
import type { Med } from "@/lib/rules/records";
import { actions, useMoment, useT, useTables } from "@/lib/store";

const NEW_MED: Omit<MedForm, "times"> = {
  name: "",
  note: "",
  scheduleType: "daily",
  weekdays: [],
  active: true,
};

export function MedEditorScreen(props: EditorProps<Med>) {
  const { id, record } = props;
  const t = useT();
  const data = useTables("meds", "doseLogs");
  const moment = useMoment();
  const [isAsking, setAsking] = useState(false);
  const { name, note, scheduleType, weekdays, active } = record ?? NEW_MED;
  const times = record
    ? slotsOf(record).map((slot) => ({ id: slot.id, time: slot.time }))
    : [{ id, time: USUAL_TIMES[0] }];
  const { form, saveWith, deleteWith } = useEditor(
    props,
    { name, note, scheduleType, times, weekdays, active },
    medForm,
  );
  const { control } = form;
  const { field: isActive } = useController({ control, name: "active" });
  const saveFrom = (from: AddedFrom) => saveWith((values) => actions.meds.save(id, values, from))();
  const save = form.handleSubmit((values) =>
    addsTimeBesideMark(data, id, values, moment) ? setAsking(true) : saveFrom("today"),
  );

  return (
    <Editor {...props} title={t(record ? "meds.edit" : "meds.new")} onSave={save}>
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
        <TimesFields id={id} control={control} />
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
      {isAsking && <AddedTimeSheet onChoose={saveFrom} onClosed={() => setAsking(false)} />}
    </Editor>
  );
}
