import { router } from "expo-router";

import { alertsAt, isSnoozing, type Dose, type DoseName } from "@/lib/rules/doses";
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
