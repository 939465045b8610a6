import { daysAround, shiftDay } from "@/lib/rules/calendar";
import type { Data, Moment } from "@/lib/rules/data";
import { dosesDueNow, dosesOn, LOOKBACK_DAYS } from "@/lib/rules/doses";
import { allRows, rowsSince } from "@/lib/rules/table";

import type { View } from "./dose-judge";

/** What Home and Meds would show, and what is stored, for the judge to look at. */
export const viewOf = (data: Data, moment: Moment): View => ({
  due: dosesDueNow(data, moment),
  listed: allRows(data.meds)
    .flatMap((med) =>
      dosesOn(data.doseLogs, med, daysAround(moment.today, -LOOKBACK_DAYS, 0), moment),
    )
    .map((dose) => ({ ...dose, status: dose.log?.status })),
  logs: rowsSince(data.doseLogs, shiftDay(moment.today, -LOOKBACK_DAYS)),
});
