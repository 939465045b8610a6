import * as v from "valibot";

import { LIMITS } from "../limits";
import { filledText, id, instant } from "./fields";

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
  tickedAt: v.optional(instant),
});

export type Routine = v.InferOutput<typeof routineSchema>;
export type RoutineStep = v.InferOutput<typeof routineStepSchema>;
export type RoutineRun = v.InferOutput<typeof routineRunSchema>;
