import * as v from "valibot";

import { LIMITS } from "../limits";
import { clockTime, day, filledText, flaw, id, instant, wholeNumber } from "./fields";

export const keeperSchema = v.object({
  id,
  title: filledText(LIMITS.keeperTitle),
  intervalCount: wholeNumber(1, LIMITS.keeperInterval, flaw("intervalCount")),
  intervalUnit: v.picklist(["day", "week", "month", "year"]),
  lastDoneAt: v.nullable(day),
  reminderTime: v.nullable(clockTime),
  createdAt: instant,
  /** Earlier last-done dates that were entered in the editor, and so have no log. */
  enteredDays: v.optional(v.pipe(v.array(day), v.maxLength(1000))),
});

export const keeperLogSchema = v.object({ id, keeperId: id, doneAt: day });

export type Keeper = v.InferOutput<typeof keeperSchema>;
export type KeeperLog = v.InferOutput<typeof keeperLogSchema>;
