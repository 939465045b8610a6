import { isoOf } from "./calendar";
import { accept, refuse, type Context, type Data, type Outcome } from "./data";
import type { RoutineForm } from "./forms";
import type { Routine, RoutineRun, RoutineStep } from "./records";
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

/** The open run that was ticked last, if any has a tick left. */
export function runLeftOff(table: Table<RoutineRun>) {
  const tickedAt = (run: RoutineRun) => Date.parse(run.tickedAt ?? run.startedAt);
  return openRuns
    .rows(table)
    .filter((run) => run.checkedStepIds.length)
    .sort((a, b) => tickedAt(a) - tickedAt(b))
    .at(-1);
}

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

export function deleteRoutine(data: Data, id: string): Outcome<Routine> {
  const routine = rowById(data.routines, id);
  if (!routine) return refuse("nothingToDo");
  const ownIds = (table: Table<{ id: string; routineId: string }>) =>
    allRows(table).flatMap((row) => (row.routineId === id ? row.id : []));
  const remove = {
    routines: [id],
    routineSteps: ownIds(data.routineSteps),
    routineRuns: ownIds(data.routineRuns),
  };
  return { change: { remove }, result: routine };
}

const openOrNewRun = (data: Data, routineId: string, context: Context): RoutineRun =>
  openRunOf(data.routineRuns, routineId) ?? {
    id: context.newId(),
    routineId,
    startedAt: isoOf(context.now),
    checkedStepIds: [],
    finishedAt: null,
  };

/** The first tick begins a run. Only Finish or Start fresh ends one. */
export function tickStep(data: Data, stepId: string, ticked: boolean, context: Context): Outcome {
  const step = rowById(data.routineSteps, stepId);
  if (!step) return refuse("nothingToDo");
  const run = openOrNewRun(data, step.routineId, context);
  if (run.checkedStepIds.includes(stepId) === ticked) return refuse("nothingToDo");
  const checkedStepIds = stepsOf(data.routineSteps, step.routineId)
    .map(({ id }) => id)
    .filter((id) => (id === stepId ? ticked : run.checkedStepIds.includes(id)));
  // Later than any other tick, even one made while the clock ran ahead.
  const lastTick = Date.parse(runLeftOff(data.routineRuns)?.tickedAt ?? "") || 0;
  const tickedAt = isoOf(Math.max(context.now, lastTick + 1));
  return accept({ put: { routineRuns: [{ ...run, checkedStepIds, tickedAt }] } });
}

export function finishRun(data: Data, routineId: string, context: Context): Outcome<Routine> {
  const routine = rowById(data.routines, routineId);
  if (!routine) return refuse("nothingToDo");
  const run = { ...openOrNewRun(data, routineId, context), finishedAt: isoOf(context.now) };
  return { change: { put: { routineRuns: [run] } }, result: routine };
}

export function startFresh(data: Data, routineId: string): Outcome<Routine> {
  const [routine, run] = [
    rowById(data.routines, routineId),
    openRunOf(data.routineRuns, routineId),
  ];
  if (!routine || !run) return refuse("nothingToDo");
  return { change: { remove: { routineRuns: [run.id] } }, result: routine };
}
