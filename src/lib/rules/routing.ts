import { isoOf } from "./calendar";
import { accept, combine, refuse, type Context, type Data, type Outcome } from "./data";
import type { KeeperForm } from "./forms";
import { saveKeeper } from "./keepers";
import { LIMITS } from "./limits";
import type { Routine, RoutineStep } from "./records";
import { stepsOf } from "./routines";
import { fold } from "./search";
import { inWrittenOrder } from "./spark-lists";
import { sorted, unsortedSparks } from "./sparks";
import { rowById } from "./table";
import { isWithin, oneLine, splitToFit, textFlaw } from "./text";

export type Destination = { routineId: string } | { newName: string };

export type Routing = {
  sparkIds: readonly string[];
  to: Destination;
  /** Shorter words for the step of a single spark; the spark keeps its own. */
  stepText?: string;
};

export type Routed = { routine: Routine; added: string[]; tooLong: number; noRoom: number };

export const fitsAStep = (text: string) => isWithin(LIMITS.step, text);
export const suggestedStep = (text: string) => splitToFit(oneLine(text), fitsAStep)[0] ?? "";
export const hasStep = (steps: readonly RoutineStep[], text: string) =>
  steps.some((step) => fold(step.text) === fold(suggestedStep(text)));

const routedTo = (routedKind: "routine" | "keeper", id: string, routedName: string) =>
  ({ status: "routed", routedTo: id, routedKind, routedName }) as const;

/** Turns sparks into steps at the end of a routine, in the order written. Those that do not fit stay. */
export function routeSparks(data: Data, routing: Routing, context: Context): Outcome<Routed> {
  const { to, stepText } = routing;
  const updatedAt = isoOf(context.now);
  const flaw = "newName" in to && textFlaw(to.newName, LIMITS.routineName);
  if (flaw) return refuse(flaw);
  const target =
    "newName" in to
      ? { id: context.newId(), name: oneLine(to.newName), createdAt: updatedAt }
      : rowById(data.routines, to.routineId);
  const waiting = inWrittenOrder(data.sparks, unsortedSparks(data, routing.sparkIds));
  if (!target || waiting.length === 0) return refuse("nothingToDo");

  const routine = { ...target, updatedAt };
  const steps = stepsOf(data.routineSteps, routine.id);
  if (steps.length >= LIMITS.steps) return refuse("routineFull");
  const fitting = waiting.filter((spark) => !textFlaw(stepText ?? spark.text, LIMITS.step));
  if (fitting.length === 0) return refuse("stepTooLong");

  const moving = fitting.slice(0, LIMITS.steps - steps.length);
  const routineSteps = moving.map((spark, index) => ({
    id: context.newId(),
    routineId: routine.id,
    text: oneLine(stepText ?? spark.text),
    order: (steps.at(-1)?.order ?? -1) + 1 + index,
  }));
  const sparks = sorted(data, moving, routedTo("routine", routine.id, routine.name), context);
  return {
    change: { put: { routines: [routine], routineSteps, sparks } },
    result: {
      routine,
      added: routineSteps.map((step) => step.text),
      tooLong: waiting.length - fitting.length,
      noRoom: fitting.length - moving.length,
    },
  };
}

/** Saves a new keeper, and routes to it the spark that it was made from. */
export function keeperFromSpark(
  data: Data,
  sparkId: string,
  id: string,
  form: KeeperForm,
  context: Context,
): Outcome {
  const way = routedTo("keeper", id, oneLine(form.title));
  const sparks = sorted(data, unsortedSparks(data, [sparkId]), way, context);
  return accept(combine(saveKeeper(data, id, form, context).change, { put: { sparks } }));
}
