import { isoOf } from "./calendar";
import { accept, refuse, type Context, type Data, type Outcome } from "./data";
import type { RoutineForm } from "./forms";
import type { RoutineRun, RoutineStep } from "./records";
import { allRows, groupedBy, memoize, rowById, rowFilter, type Table } from "./table";
import { oneLine } from "./text";

const NO_STEPS: readonly RoutineStep[] = [];

const stepsByRoutine = memoize((table: Table<RoutineStep>) =>
  groupedBy(
    [...allRows(table)].sort((a, b) => a.order - b.order),
    (step) => step.routineId,
  ),
);

export const stepsOf = (table: Table<RoutineStep>, routineId: string): readonly RoutineStep[] =>
  stepsByRoutine(table).get(routineId) ?? NO_STEPS;

const openRuns = rowFilter<RoutineRun>((run) => run.finishedAt === null);

export const openRunOf = (table: Table<RoutineRun>, routineId: string) =>
  openRuns.rows(table).find((run) => run.routineId === routineId);

export const tickedCount = (steps: readonly RoutineStep[], run: RoutineRun | undefined) =>
  steps.filter((step) => run?.checkedStepIds.includes(step.id)).length;

/** Steps keep their ids, so ticks survive renaming and reordering. */
export function saveRoutine(data: Data, id: string, form: RoutineForm, { now }: Context): Outcome {
  const createdAt = rowById(data.routines, id)?.createdAt ?? isoOf(now);
  const isKept = (stepId: string) => form.steps.some((step) => step.id === stepId);
  const run = openRunOf(data.routineRuns, id);
  return accept({
    put: {
      routines: [{ id, name: oneLine(form.name), createdAt, updatedAt: isoOf(now) }],
      routineSteps: form.steps.map((step, order) => ({
        id: step.id,
        routineId: id,
        text: oneLine(step.text),
        order,
      })),
      routineRuns: run ? [{ ...run, checkedStepIds: run.checkedStepIds.filter(isKept) }] : [],
    },
    remove: {
      routineSteps: stepsOf(data.routineSteps, id)
        .map((step) => step.id)
        .filter((stepId) => !isKept(stepId)),
    },
  });
}

export function deleteRoutine(data: Data, id: string): Outcome {
  if (!rowById(data.routines, id)) return refuse("nothingToDo");
  const ownIds = (table: Table<{ id: string; routineId: string }>) =>
    allRows(table).flatMap((row) => (row.routineId === id ? row.id : []));
  return accept({
    remove: {
      routines: [id],
      routineSteps: ownIds(data.routineSteps),
      routineRuns: ownIds(data.routineRuns),
    },
  });
}

/** The first tick begins a run. Only Finish or Start fresh ends one. */
export function tickStep(data: Data, stepId: string, ticked: boolean, context: Context): Outcome {
  const step = rowById(data.routineSteps, stepId);
  if (!step) return refuse("nothingToDo");
  const run = openRunOf(data.routineRuns, step.routineId) ?? {
    id: context.newId(),
    routineId: step.routineId,
    startedAt: isoOf(context.now),
    checkedStepIds: [],
    finishedAt: null,
  };
  if (run.checkedStepIds.includes(stepId) === ticked) return refuse("nothingToDo");
  const checkedStepIds = stepsOf(data.routineSteps, step.routineId)
    .map(({ id }) => id)
    .filter((id) => (id === stepId ? ticked : run.checkedStepIds.includes(id)));
  return accept({ put: { routineRuns: [{ ...run, checkedStepIds }] } });
}

export function finishRun(data: Data, routineId: string, { now }: Context): Outcome {
  const run = openRunOf(data.routineRuns, routineId);
  if (!run) return refuse("nothingToDo");
  return accept({ put: { routineRuns: [{ ...run, finishedAt: isoOf(now) }] } });
}

export function startFresh(data: Data, routineId: string): Outcome {
  const run = openRunOf(data.routineRuns, routineId);
  return run ? accept({ remove: { routineRuns: [run.id] } }) : refuse("nothingToDo");
}
