import type { RoutineForm } from "../rules/forms";
import type { Routine } from "../rules/records";
import { deleteRoutine, finishRun, saveRoutine, startFresh, tickStep } from "../rules/routines";
import { t } from "./language";
import type { Ledger } from "./ledger";

const withUndo = (what: "deleted" | "finished" | "startedFresh") => ({
  undo: { toast: ({ name }: Routine) => ({ title: t(`routines.${what}`), detail: name }) },
});

export const routineActions = ({ act }: Ledger) => ({
  save: (id: string, form: RoutineForm) =>
    act((data, context) => saveRoutine(data, id, form, context)),
  remove: (id: string) => act((data) => deleteRoutine(data, id), withUndo("deleted")),
  tick: (stepId: string, ticked: boolean) =>
    act((data, context) => tickStep(data, stepId, ticked, context)),
  finish: (id: string) =>
    act((data, context) => finishRun(data, id, context), withUndo("finished")),
  startFresh: (id: string) => act((data) => startFresh(data, id), withUndo("startedFresh")),
});
