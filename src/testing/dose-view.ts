import { daysAround, shiftDay } from "@/lib/rules/calendar";
import type { Data, Moment } from "@/lib/rules/data";
import { comingDoses, dosesDueNow, dosesOn, LOOKBACK_DAYS, type Dose } from "@/lib/rules/doses";
import { allRows, rowsSince } from "@/lib/rules/table";

import type { Shown, View } from "./dose-judge";

const shown = ({ medId, date, time, slotId, log }: Dose): Shown => ({
  medId,
  date,
  time,
  row: slotId,
  status: log?.status,
});

/** What Home and Meds would show, and what is stored, for the judge to look at. */
export function viewOf(data: Data, moment: Moment): View {
  const meds = allRows(data.meds);
  const week = daysAround(moment.today, -LOOKBACK_DAYS, 0);
  return {
    due: dosesDueNow(data, moment).map(shown),
    listed: meds.flatMap((med) => dosesOn(data.doseLogs, med, week, moment)).map(shown),
    get coming() {
      return meds.flatMap((med) => comingDoses(data.doseLogs, med, moment, 2)).map(shown);
    },
    logs: rowsSince(data.doseLogs, shiftDay(moment.today, -LOOKBACK_DAYS)),
  };
}
