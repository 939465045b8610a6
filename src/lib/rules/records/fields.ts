import * as v from "valibot";

import { isDay, isInstant, isTime, usualSpelling } from "../calendar";
import { lengthOf } from "../text";

/** Schema messages are these codes, so that forms and import word them in the user's language. */
export type Flaw =
  | "blank"
  | "tooLong"
  | "notADate"
  | "notATime"
  | "inFuture"
  | "dayPassed"
  | "timePassed"
  | "intervalCount"
  | "noStep"
  | "stepCount"
  | "timeCount"
  | "noWeekday";

export const flaw = (code: Flaw): string => code;

export const upTo = (limit: number) =>
  v.pipe(
    v.string(),
    v.check((text) => lengthOf(text.trim()) <= limit && text.length <= 4 * limit, flaw("tooLong")),
  );

export const filledText = (limit: number) =>
  v.pipe(
    upTo(limit),
    v.check((text) => text.trim() !== "", flaw("blank")),
  );

export const id = v.pipe(v.string(), v.minLength(1), v.maxLength(200));
export const instant = v.pipe(
  v.string(),
  v.transform(usualSpelling),
  v.check(isInstant, flaw("notADate")),
);
export const day = v.pipe(v.string(), v.check(isDay, flaw("notADate")));
export const clockTime = v.pipe(v.string(), v.check(isTime, flaw("notATime")));

export const wholeNumber = (min: number, max: number, message?: string) =>
  v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
