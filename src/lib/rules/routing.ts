import { isoOf } from "./calendar";
import { refuse, type Context, type Data, type Outcome } from "./data";
import { LIMITS } from "./limits";
import type { Routine } from "./records";
import { stepsOf } from "./routines";
import { sparksInInbox } from "./sparks";
import { rowById } from "./table";
import { oneLine, splitToFit, textFlaw } from "./text";

export type Destination = { routineId: string } | { newName: string };

export type Routing = {
  /** In the order that their steps take. */
  sparkIds: readonly string[];
  to: Destination;
  /** Shorter words for the step of a single spark; the spark keeps its own. */
  stepText?: string;
};

export type Routed = { routine: Routine; added: string[]; tooLong: number; noRoom: number };

export const fitsAStep = (text: string) => !textFlaw(text, LIMITS.step);
export const suggestedStep = (text: string) => splitToFit(oneLine(text), LIMITS.step)[0] ?? "";

/** Turns sparks into steps at the end of a routine. Those that do not fit stay in the inbox. */
export function routeSparks(data: Data, routing: Routing, context: Context): Outcome<Routed> {
  const { to, stepText } = routing;
  const updatedAt = isoOf(context.now);
  const flaw = "newName" in to && textFlaw(to.newName, LIMITS.routineName);
  if (flaw) return refuse(flaw);
  const target =
    "newName" in to
      ? { id: context.newId(), name: oneLine(to.newName), createdAt: updatedAt }
      : rowById(data.routines, to.routineId);
  const waiting = sparksInInbox(data, routing.sparkIds);
  if (!target || waiting.length === 0) return refuse("nothingToDo");

  const routine = { ...target, updatedAt };
  const steps = stepsOf(data.routineSteps, routine.id);
  if (steps.length >= LIMITS.steps) return refuse("routineFull");
  const fitting = waiting.filter((spark) => fitsAStep(stepText ?? spark.text));
  if (fitting.length === 0) return refuse("stepTooLong");

  const moving = fitting.slice(0, LIMITS.steps - steps.length);
  const routineSteps = moving.map((spark, index) => ({
    id: context.newId(),
    routineId: routine.id,
    text: oneLine(stepText ?? spark.text),
    order: (steps.at(-1)?.order ?? -1) + 1 + index,
  }));
  const sparks = moving.map((spark) => ({
    ...spark,
    status: "routed" as const,
    routedTo: routine.id,
    routedKind: "routine" as const,
    routedName: routine.name,
  }));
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
