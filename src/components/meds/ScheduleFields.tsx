import { useController, type Control } from "react-hook-form";
import { View } from "react-native";

import type { MedForm } from "@/lib/rules/forms";
import { LIMITS } from "@/lib/rules/limits";
import { actions, useFormats, useT } from "@/lib/store";

import { Button, RoundButton } from "../Button";
import { Chips } from "../forms/Chips";
import { EditorSection } from "../forms/Editor";
import { FlawLine } from "../forms/Field";
import { WhenInput } from "../platform/WhenInput";
import { useSurfaces } from "../surfaces";
import { NextDoseLine } from "./NextDoseLine";

export const USUAL_TIMES = ["09:00", "21:00", "13:00", "18:00", "07:00", "15:00"] as const;
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

type Props = { control: Control<MedForm> };

export function DaysFields({ control }: Props) {
  const t = useT();
  const formats = useFormats();
  const { field: type } = useController({ control, name: "scheduleType" });
  const { field: days, fieldState } = useController({ control, name: "weekdays" });
  const toggle = (day: number) =>
    days.onChange(
      days.value.includes(day) ? days.value.filter((one) => one !== day) : [...days.value, day],
    );
  return (
    <EditorSection title={t("meds.days")}>
      <Chips
        label={t("meds.days")}
        options={[
          { value: "daily", text: t("meds.daily") },
          { value: "weekdays", text: t("meds.weekdays") },
        ]}
        chosen={type.value}
        onChoose={type.onChange}
      />
      {type.value === "weekdays" && (
        <>
          <Chips
            label={t("meds.weekdays")}
            options={MONDAY_FIRST.map((value) => ({
              value,
              text: formats.weekday(value, "short"),
              spoken: formats.weekday(value, "long"),
            }))}
            chosen={days.value}
            onChoose={toggle}
          />
          <FlawLine flaw={fieldState.error?.message} />
        </>
      )}
    </EditorSection>
  );
}

export function TimesFields({ id: medId, control }: Props & { id: string }) {
  const t = useT();
  const surfaces = useSurfaces();
  const { field, fieldState } = useController({ control, name: "times" });
  const times = field.value;
  const flaws = fieldState.error as ({ time?: { message?: string } } | undefined)[] | undefined;
  const unused = USUAL_TIMES.find((time) => times.every((row) => row.time !== time));
  return (
    <EditorSection title={t("meds.times")}>
      {times.map(({ id, time }, index) => {
        const label = t("meds.time", { number: index + 1 });
        return (
          <View key={id} style={surfaces.buttons}>
            <WhenInput
              mode="time"
              label={label}
              value={time}
              suggested={USUAL_TIMES[0]}
              onChange={(value) =>
                field.onChange(
                  times.map((row) => (row.id === id ? { id, time: value ?? "" } : row)),
                )
              }
            />
            {times.length > 1 && (
              <RoundButton
                look="quiet"
                icon="close"
                label={t("common.remove")}
                about={label}
                onPress={() => field.onChange(times.filter((row) => row.id !== id))}
              />
            )}
            <FlawLine flaw={flaws?.[index]?.time?.message} />
          </View>
        );
      })}
      {times.length < LIMITS.medTimes && (
        <View style={surfaces.buttons}>
          <Button
            look="soft"
            icon="add"
            label={t("meds.addTime")}
            onPress={() => field.onChange([...times, { id: actions.newId(), time: unused }])}
          />
        </View>
      )}
      <NextDoseLine id={medId} control={control} />
    </EditorSection>
  );
}
