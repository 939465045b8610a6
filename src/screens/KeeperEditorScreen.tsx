import { useController, type Control } from "react-hook-form";
import { Keyboard, StyleSheet } from "react-native";

import { Chips } from "@/components/forms/Chips";
import { DeleteRow, Editor, EditorScroll, EditorSection } from "@/components/forms/Editor";
import type { EditorProps } from "@/components/forms/EditorRoute";
import { FormField } from "@/components/forms/FormField";
import { useEditor } from "@/components/forms/use-editor";
import { WhenField } from "@/components/forms/WhenField";
import { useWordReaders } from "@/components/platform/word-readers";
import { keeperForm, type KeeperFields, type KeeperForm } from "@/lib/rules/forms";
import { LIMITS } from "@/lib/rules/limits";
import type { Keeper } from "@/lib/rules/records";
import { rowById } from "@/lib/rules/table";
import { actions, useData, useDay, useT } from "@/lib/store";

const UNITS = ["day", "week", "month", "year"] as const;

type OptionalProps = {
  control: Control<KeeperFields, unknown, KeeperForm>;
  name: "lastDoneAt" | "reminderTime";
};

function OptionalWhen({ control, name }: OptionalProps) {
  const t = useT();
  const { today } = useDay();
  const { field, fieldState } = useController({ control, name });
  const kind =
    name === "lastDoneAt"
      ? ({ mode: "date", suggested: today, latest: today } as const)
      : ({ mode: "time", suggested: "09:00" } as const);
  return (
    <EditorSection>
      <WhenField
        {...kind}
        optional
        label={t(`keepers.${name}`)}
        hint={t(`keepers.${name}Hint`)}
        value={field.value}
        onChange={field.onChange}
        flaw={fieldState.error?.message}
      />
    </EditorSection>
  );
}

export function KeeperEditorScreen(props: EditorProps<Keeper>) {
  const { id, record, sparkId } = props;
  const t = useT();
  const { today } = useDay();
  const spark = useData((data) => rowById(data.sparks, sparkId));
  const readers = useWordReaders();
  const every = spark && readers?.namedInterval(spark.text);
  const saved: KeeperFields = {
    title: record?.title ?? spark?.text ?? "",
    intervalCount: String(record?.intervalCount ?? every?.count ?? 1),
    intervalUnit: record?.intervalUnit ?? every?.unit ?? "week",
    lastDoneAt: record?.lastDoneAt ?? null,
    reminderTime: record?.reminderTime ?? null,
  };
  const { form, saveWith, deleteWith } = useEditor(props, saved, keeperForm(today));
  const { control } = form;
  const { field: unit } = useController({ control, name: "intervalUnit" });

  return (
    <Editor
      {...props}
      title={t(record ? "keepers.edit" : "keepers.new")}
      onSave={saveWith((values) => actions.keepers.save(id, values, spark?.id))}
    >
      <EditorScroll>
        <EditorSection>
          <FormField
            control={control}
            name="title"
            multiline
            autoFocus={!saved.title}
            onEnter={Keyboard.dismiss}
            label={t("keepers.title")}
            limit={LIMITS.keeperTitle}
          />
        </EditorSection>
        <EditorSection>
          <FormField
            control={control}
            name="intervalCount"
            inputMode="numeric"
            selectTextOnFocus
            label={t("keepers.intervalCount")}
            limit={LIMITS.keeperInterval}
            style={styles.count}
          />
          <Chips
            label={t("keepers.intervalUnit")}
            options={UNITS.map((value) => ({ value, text: t(`keepers.unit.${value}`) }))}
            chosen={unit.value}
            onChoose={unit.onChange}
          />
        </EditorSection>
        <OptionalWhen control={control} name="lastDoneAt" />
        <OptionalWhen control={control} name="reminderTime" />
        {record && (
          <DeleteRow
            label={t("keepers.delete")}
            name={record.title}
            body={t("keepers.deleteBody")}
            onDelete={deleteWith(actions.keepers.remove)}
          />
        )}
      </EditorScroll>
    </Editor>
  );
}

const styles = StyleSheet.create({ count: { width: 96 } });
