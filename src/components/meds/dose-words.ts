import { router } from "expo-router";

import { daysBetween } from "@/lib/rules/calendar";
import { alertsAt, isSnoozing, type Dose, type DoseName } from "@/lib/rules/doses";
import { dayAt, timeAt } from "@/lib/rules/zone";
import { useFormats, useMoment, useT } from "@/lib/store";

export const openDose = ({ medId, date, time }: DoseName) =>
  router.navigate({ pathname: "/dose", params: { medId, date, time } });

const NEAR_DAYS: Record<number, "yesterday" | "today" | "tomorrow"> = {
  [-1]: "yesterday",
  0: "today",
  1: "tomorrow",
};

export function useDoseWords() {
  const t = useT();
  const formats = useFormats();
  const { now, today, zone } = useMoment();

  function when({ date, time }: { date: string; time: string }) {
    const near = NEAR_DAYS[daysBetween(today, date)];
    const day = date.slice(0, 4) === today.slice(0, 4) ? formats.shortDay : formats.date;
    return t(`when.${near ?? "other"}`, { day: day(date), time: formats.time(time) });
  }

  const whenAt = (instant: number) =>
    when({ date: dayAt(instant, zone), time: timeAt(instant, zone) });

  function state(dose: Dose) {
    const status = dose.log?.status;
    if (status === "taken" || status === "skipped") return t(`dose.state.${status}`);
    if (isSnoozing(dose, now))
      return t("dose.state.snoozed", { time: formats.time(timeAt(alertsAt(dose), zone)) });
    return t(dose.at > now ? "dose.state.coming" : "dose.state.pending");
  }

  return { when, whenAt, state };
}
