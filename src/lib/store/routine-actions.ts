import type { RoutineForm } from "../rules/forms";
import { deleteRoutine, finishRun, saveRoutine, startFresh, tickStep } from "../rules/routines";
import { t } from "./language";
import type { Ledger } from "./ledger";

export const routineActions = ({ act }: Ledger) => ({
  save: (id: string, form: RoutineForm) =>
    act((data, context) => saveRoutine(data, id, form, context)),
  remove: (id: string) => act((data) => deleteRoutine(data, id)),
  tick: (stepId: string, ticked: boolean) =>
    act((data, context) => tickStep(data, stepId, ticked, context)),
  finish: (id: string) =>
    act((data, context) => finishRun(data, id, context), {
      undoable: () => ({ title: t("routines.finished") }),
    }),
  startFresh: (id: string) =>
    act((data) => startFresh(data, id), {
      undoable: () => ({ title: t("routines.startedFresh") }),
    }),
});
