import * as v from "valibot";

import { LIMITS } from "./limits";
import {
  clockTime,
  day,
  flaw,
  hasDoseDays,
  keeperSchema,
  medFields,
  routineSchema,
  routineStepSchema,
} from "./records";

const stepRow = v.object({ id: v.string(), text: v.string(), isNew: v.boolean() });
type StepRowValue = v.InferOutput<typeof stepRow>;

/** Enter on the last step opens another row, so an unused one at the end is no mistake. */
function withoutUnusedRow(rows: StepRowValue[]) {
  const last = rows.at(-1);
  return rows.length > 1 && last?.isNew && last.text === "" ? rows.slice(0, -1) : rows;
}

export const routineForm = v.object({
  name: routineSchema.entries.name,
  steps: v.pipe(
    v.array(stepRow),
    v.transform(withoutUnusedRow),
    v.array(v.object({ ...stepRow.entries, text: routineStepSchema.entries.text })),
    v.minLength(1, flaw("noStep")),
    v.maxLength(LIMITS.steps, flaw("stepCount")),
  ),
});

export const medForm = v.pipe(
  v.object({
    ...medFields,
    /** Each row has its slot's id, so saving knows which time became which. */
    times: v.pipe(
      v.array(v.object({ id: v.string(), time: clockTime })),
      v.minLength(1, flaw("timeCount")),
      v.maxLength(LIMITS.medTimes, flaw("timeCount")),
    ),
  }),
  v.forward(
    v.partialCheck([["scheduleType"], ["weekdays"]], (med) => hasDoseDays(med), flaw("noWeekday")),
    ["weekdays"],
  ),
);

export const keeperForm = (today: string) =>
  v.object({
    ...v.pick(keeperSchema, ["title", "intervalUnit", "reminderTime"]).entries,
    intervalCount: v.pipe(
      v.string(),
      v.trim(),
      v.digits(flaw("intervalCount")),
      v.transform(Number),
      keeperSchema.entries.intervalCount,
    ),
    lastDoneAt: v.nullable(v.pipe(day, v.maxValue(today, flaw("inFuture")))),
  });

export type RoutineForm = v.InferOutput<typeof routineForm>;
export type MedForm = v.InferOutput<typeof medForm>;
export type KeeperForm = v.InferOutput<ReturnType<typeof keeperForm>>;
export type KeeperFields = v.InferInput<ReturnType<typeof keeperForm>>;
