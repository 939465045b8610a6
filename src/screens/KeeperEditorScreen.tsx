import { valibotResolver } from "@hookform/resolvers/valibot";
import { useController, useForm, useFormState, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { RoundButton } from "@/components/Button";
import { Chips } from "@/components/forms/Chips";
import {
  DeleteRow,
  Editor,
  EditorScroll,
  EditorSection,
  useEditor,
} from "@/components/forms/Editor";
import type { EditorProps } from "@/components/forms/EditorRoute";
import { FlawLine } from "@/components/forms/Field";
import { FormField } from "@/components/forms/FormField";
import { WhenInput } from "@/components/platform/WhenInput";
import { useSurfaces } from "@/components/surfaces";
import { Text } from "@/components/Text";
import { keeperForm, type KeeperFields, type KeeperForm } from "@/lib/rules/forms";
import { LIMITS } from "@/lib/rules/limits";
import type { Keeper } from "@/lib/rules/records";
import { actions, useDay, useT } from "@/lib/store";

const UNITS = ["day", "week", "month", "year"] as const;

const NEW_KEEPER: KeeperForm = {
  title: "",
  intervalCount: 1,
  intervalUnit: "week",
  lastDoneAt: null,
  reminderTime: null,
};

type OptionalProps = {
  control: Control<KeeperFields, unknown, KeeperForm>;
  name: "lastDoneAt" | "reminderTime";
};

function OptionalWhen({ control, name }: OptionalProps) {
  const t = useT();
  const surfaces = useSurfaces();
  const { today } = useDay();
  const { field, fieldState } = useController({ control, name });
  const label = t(`keepers.${name}`);
  const kind =
    name === "lastDoneAt"
      ? ({ mode: "date", suggested: today, latest: today } as const)
      : ({ mode: "time", suggested: "09:00" } as const);
  return (
    <EditorSection title={label}>
      <View style={surfaces.buttons}>
        <WhenInput {...kind} label={label} value={field.value} onChange={field.onChange} />
        {field.value && (
          <RoundButton
            look="quiet"
            icon="close"
            label={t("common.remove")}
            about={label}
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
      <FlawLine flaw={fieldState.error?.message} />
      <Text kind="note" ink="quiet">
        {t(`keepers.${name}Hint`)}
      </Text>
    </EditorSection>
  );
}

export function KeeperEditorScreen({ id, record }: EditorProps<Keeper>) {
  const t = useT();
  const { today } = useDay();
  const { title, intervalCount, intervalUnit, lastDoneAt, reminderTime } = record ?? NEW_KEEPER;
  const { control, handleSubmit } = useForm({
    defaultValues: {
      title,
      intervalCount: String(intervalCount),
      intervalUnit,
      lastDoneAt,
      reminderTime,
    },
    resolver: valibotResolver(keeperForm(today)),
  });
  const { isDirty } = useFormState({ control });
  const { field: unit } = useController({ control, name: "intervalUnit" });
  const editing = useEditor("/keepers", isDirty);

  return (
    <Editor
      editing={editing}
      title={t(record ? "keepers.edit" : "keepers.new")}
      onSave={handleSubmit((form) => editing.finish(actions.keepers.save(id, form)))}
    >
      <EditorScroll>
        <EditorSection>
          <FormField
            control={control}
            name="title"
            autoFocus={!record}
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
            editing={editing}
            label={t("keepers.delete")}
            name={record.title}
            body={t("keepers.deleteBody")}
            remove={() => actions.keepers.remove(id)}
          />
        )}
      </EditorScroll>
    </Editor>
  );
}

const styles = StyleSheet.create({ count: { width: 96 } });
