import { isoOf, wallClock } from "@/lib/rules/calendar";

export type WhenProps = {
  mode: "time" | "date";
  label: string;
  /** `HH:mm` or `YYYY-MM-DD`. */
  value: string | null;
  /** Where the picker starts when there is no value. */
  suggested: string;
  earliest?: string;
  latest?: string;
  onChange(value: string | null): void;
};

/** The system picker works in UTC, so a stale or changed time zone cannot shift the value. */
export function pickerProps({ mode, value, suggested, earliest, latest, onChange }: WhenProps) {
  const shown = value ?? suggested;
  return {
    mode,
    timeZoneName: "UTC",
    value: new Date(mode === "date" ? wallClock(shown, "12:00") : wallClock("2000-01-01", shown)),
    minimumDate: earliest ? new Date(wallClock(earliest)) : undefined,
    maximumDate: latest ? new Date(wallClock(latest, "23:59")) : undefined,
    onValueChange(_: unknown, date: Date) {
      const iso = isoOf(date.getTime());
      onChange(mode === "date" ? iso.slice(0, 10) : iso.slice(11, 16));
    },
  };
}
