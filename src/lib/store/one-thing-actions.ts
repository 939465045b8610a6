import * as picks from "../rules/one-thing";
import { t } from "./language";
import type { Ledger } from "./ledger";

export const oneThingActions = ({ act }: Ledger) => ({
  pick: (source: picks.Source) =>
    act((data, context) => picks.pickOneThing(data, source, context), {
      undoable: (title) => ({ title: t("oneThing.picked"), detail: title }),
    }),
  carryOver: () => act(picks.carryOver),
  notNow: () => act(picks.declineCarryOver),
  start: (id: string) =>
    act((data, context) => picks.startOneThing(data, id, context), { haptic: "warm" }),
  finish: (id: string) =>
    act((data, context) => picks.finishOneThing(data, id, context), {
      undoable: () => ({ title: t("oneThing.finished") }),
    }),
  clear: (id: string) =>
    act((data) => picks.clearOneThing(data, id), {
      undoable: () => ({ title: t("oneThing.cleared") }),
    }),
});
