import * as v from "valibot";

import { isDay, isTime } from "../calendar";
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

/** `YYYY-MM-DDTHH:mm` on the local clock. */
const wall = v.pipe(
  v.string(),
  v.check(
    (text) => isDay(text.slice(0, 10)) && text[10] === "T" && isTime(text.slice(11)),
    flaw("notADate"),
  ),
);

/** A dose that a move has put off the schedule, and the date whose dose it is. */
const standInSchema = v.object({ date: day, time: clockTime, insteadOf: day });

/** One of a med's times, which keeps its id when it is moved. */
const slotSchema = v.object({
  id,
  time: clockTime,
  /** The end of the day on which it was added to start tomorrow. It has no dose on that day. */
  after: v.optional(wall),
  standIns: v.optional(v.array(standInSchema)),
});

export const medSchema = v.pipe(
  v.object({
    id,
    ...medFields,
    slots: v.optional(v.pipe(v.array(slotSchema), v.maxLength(LIMITS.medTimes))),
    /** Only in version 1, until it is migrated. */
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
  snoozedUntil: v.optional(instant),
  slotId: v.optional(id),
  /** When the clock was first seen to be well before this mark. */
  doubtedAt: v.optional(instant),
  /** When the mark counts again, if that is later than `actedAt`. */
  doubtedUntil: v.optional(instant),
  /** Version 1 left this log behind when its dose moved. */
  replaced: v.optional(v.boolean()),
});

export type StandIn = v.InferOutput<typeof standInSchema>;
export type Slot = v.InferOutput<typeof slotSchema>;
export type Med = v.InferOutput<typeof medSchema> & {
  /** When it was last rescheduled or imported, and where it starts while the clock is before that. */
  activeSince: { at: number; wall: string; rewoundTo?: string };
};
export type DoseLog = v.InferOutput<typeof doseLogSchema> & { date: string; time: string };
