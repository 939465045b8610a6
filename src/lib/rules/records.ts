import * as v from "valibot";

import { isDay, isInstant, isTime } from "./calendar";
import { LIMITS } from "./limits";
import { lengthOf } from "./text";

/** Schema messages are these codes, so that forms and import word them in the user's language. */
export type Flaw =
  | "blank"
  | "tooLong"
  | "notADate"
  | "notATime"
  | "inFuture"
  | "intervalCount"
  | "stepCount"
  | "timeCount"
  | "noWeekday";

export const flaw = (code: Flaw): string => code;

const upTo = (limit: number) =>
  v.pipe(
    v.string(),
    v.check((text) => lengthOf(text.trim()) <= limit && text.length <= 4 * limit, flaw("tooLong")),
  );

const filledText = (limit: number) =>
  v.pipe(
    upTo(limit),
    v.check((text) => text.trim() !== "", flaw("blank")),
  );

const id = v.pipe(v.string(), v.minLength(1), v.maxLength(200));
const instant = v.pipe(v.string(), v.check(isInstant, flaw("notADate")));
export const day = v.pipe(v.string(), v.check(isDay, flaw("notADate")));
const clockTime = v.pipe(v.string(), v.check(isTime, flaw("notATime")));

const wholeNumber = (min: number, max: number, message?: string) =>
  v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));

const distinctSorted = <T>(values: T[]) => [...new Set(values)].sort();

export const oneThingSchema = v.object({
  id,
  date: day,
  sourceType: v.picklist(["routine", "keeper", "spark", "text"]),
  sourceId: v.nullable(id),
  title: filledText(LIMITS.oneThing),
  status: v.picklist(["picked", "started", "done"]),
  startedAt: v.nullable(instant),
  doneAt: v.nullable(instant),
  /** An unfinished pick that is no longer offered under "Carry over?". */
  closed: v.optional(v.boolean()),
});

export const sparkSchema = v.object({
  id,
  text: filledText(LIMITS.spark),
  createdAt: instant,
  status: v.picklist(["inbox", "routed", "released"]),
  routedTo: v.nullable(id),
  /** These two still say where a spark went once the routine or pick is gone. */
  routedKind: v.optional(v.picklist(["routine", "oneThing"])),
  routedName: v.optional(upTo(LIMITS.routineName)),
});

export const routineSchema = v.object({
  id,
  name: filledText(LIMITS.routineName),
  createdAt: instant,
  updatedAt: instant,
});

export const routineStepSchema = v.object({
  id,
  routineId: id,
  text: filledText(LIMITS.step),
  order: v.pipe(v.number(), v.integer()),
});

export const routineRunSchema = v.object({
  id,
  routineId: id,
  startedAt: instant,
  checkedStepIds: v.pipe(v.array(id), v.maxLength(2 * LIMITS.steps)),
  finishedAt: v.nullable(instant),
});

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

export const keeperSchema = v.object({
  id,
  title: filledText(LIMITS.keeperTitle),
  intervalCount: wholeNumber(1, LIMITS.keeperInterval, flaw("intervalCount")),
  intervalUnit: v.picklist(["day", "week", "month", "year"]),
  lastDoneAt: v.nullable(day),
  reminderTime: v.nullable(clockTime),
  createdAt: instant,
});

export const keeperLogSchema = v.object({ id, keeperId: id, doneAt: day });

export const settingsSchema = v.object({
  lastOpenedAt: instant,
  /** A language tag, or "system" to follow the device. */
  locale: v.pipe(v.string(), v.maxLength(64)),
  notificationsGranted: v.boolean(),
  schemaVersion: v.pipe(v.number(), v.integer()),
  /** The day on which the welcome-back line shows. */
  welcomeOn: v.optional(v.nullable(day), null),
});

export type OneThing = v.InferOutput<typeof oneThingSchema>;
export type Spark = v.InferOutput<typeof sparkSchema>;
export type Routine = v.InferOutput<typeof routineSchema>;
export type RoutineStep = v.InferOutput<typeof routineStepSchema>;
export type RoutineRun = v.InferOutput<typeof routineRunSchema>;
/** No dose falls before `activeSince`: when the med was last rescheduled, switched on or imported. */
export type Med = v.InferOutput<typeof medSchema> & { activeSince: { at: number; wall: string } };
export type DoseLog = v.InferOutput<typeof doseLogSchema> & { date: string; time: string };
export type Keeper = v.InferOutput<typeof keeperSchema>;
export type KeeperLog = v.InferOutput<typeof keeperLogSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;
