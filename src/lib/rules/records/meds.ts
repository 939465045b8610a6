import * as v from "valibot";

import { LIMITS } from "../limits";
import { clockTime, day, filledText, flaw, id, instant, upTo, wholeNumber } from "./fields";

const distinctSorted = <T>(values: T[]) => [...new Set(values)].sort();

export const medFields = {
  name: filledText(LIMITS.medName),
  note: upTo(LIMITS.medNote),
  scheduleType: v.picklist(["daily", "weekdays"]),
  times: v.pipe(
    v.array(clockTime),
    v.transform(distinctSorted<string>),
    v.minLength(1, flaw("timeCount")),
    v.maxLength(LIMITS.medTimes, flaw("timeCount")),
  ),
  weekdays: v.pipe(v.array(wholeNumber(0, 6)), v.transform(distinctSorted<number>)),
  active: v.boolean(),
};

export const hasDoseDays = (med: { scheduleType: string; weekdays: number[] }) =>
  med.scheduleType === "daily" || med.weekdays.length > 0;

export const medSchema = v.pipe(
  v.object({
    id,
    ...medFields,
    /** The dose times of the day the schedule last changed, which mix the old and the new. */
    editedDay: v.optional(
      v.object({ date: day, times: v.pipe(v.array(clockTime), v.maxLength(24 * 60)) }),
    ),
  }),
  v.forward(
    v.check((med) => hasDoseDays(med), flaw("noWeekday")),
    ["weekdays"],
  ),
);

export const doseLogSchema = v.object({
  id,
  medId: id,
  scheduledFor: instant,
  status: v.picklist(["pending", "taken", "skipped", "snoozed"]),
  actedAt: v.nullable(instant),
  notificationId: v.nullable(v.string()),
  /** The local date and time name the dose in every time zone. */
  date: v.optional(day),
  time: v.optional(clockTime),
  medName: v.optional(upTo(LIMITS.medName)),
  snoozeCount: v.optional(wholeNumber(0, LIMITS.snoozes)),
});

/** No dose falls before `activeSince`: when the med was last rescheduled, switched on or imported. */
export type Med = v.InferOutput<typeof medSchema> & { activeSince: { at: number; wall: string } };
export type DoseLog = v.InferOutput<typeof doseLogSchema> & { date: string; time: string };
