import { router } from "expo-router";

import { HOUR } from "@/lib/rules/calendar";
import { alertsAt, isSnoozing, type Dose, type DoseName } from "@/lib/rules/doses";
import type { DoseLog } from "@/lib/rules/records";
import { dayAt, timeAt } from "@/lib/rules/zone";
import { useFormats, useMoment, useT, useWhenWords } from "@/lib/store";

export const openDose = ({ medId, date, time }: DoseName) =>
  router.navigate({ pathname: "/dose", params: { medId, date, time } });

export function useDoseWords() {
  const t = useT();
  const formats = useFormats();
  const { now, zone } = useMoment();

  const whenWords = useWhenWords();
  const when = ({ date, time }: { date: string; time: string }) => whenWords(date, time);

  /** A dose is named by its own time. When it was marked is added if that could change the picture. */
  function lastTaken(log: DoseLog | undefined) {
    if (!log) return t("dose.neverTaken");
    const markedAt = Date.parse(log.actedAt ?? log.scheduledFor);
    if (Math.abs(markedAt - Date.parse(log.scheduledFor)) <= HOUR)
      return t("dose.lastTaken", { when: when(log) });
    return t("dose.lastTakenLate", {
      when: when(log),
      marked: whenWords(dayAt(markedAt, zone), timeAt(markedAt, zone)),
    });
  }

  function state(dose: Dose) {
    const status = dose.log?.status;
    if (status === "taken" || status === "skipped") return t(`dose.state.${status}`);
    if (isSnoozing(dose, now))
      return t("dose.state.snoozed", { time: formats.time(timeAt(alertsAt(dose), zone)) });
    return t(dose.at > now ? "dose.state.coming" : "dose.state.pending");
  }

  return { when, lastTaken, state };
}
