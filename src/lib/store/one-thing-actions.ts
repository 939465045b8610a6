import * as picks from "../rules/one-thing";
import { t } from "./language";
import type { Ledger } from "./ledger";
import type { StepBack } from "./spark-actions";

const endedToast =
  (how: "cleared" | "declined") =>
  ({ title, isInInbox }: { title: string; isInInbox: boolean }) => ({
    title: t(isInInbox ? "oneThing.inInbox" : `oneThing.${how}`),
    detail: title,
  });

export const oneThingActions = ({ act }: Ledger) => ({
  pick: (source: picks.Source, stepBack?: StepBack) =>
    act((data, context) => picks.pickOneThing(data, source, context), {
      undo: { toast: (title) => ({ title: t("oneThing.picked"), detail: title }), stepBack },
    }),
  carryOver: () => act(picks.carryOver),
  notNow: () => act(picks.declineCarryOver, { undo: { toast: endedToast("declined") } }),
  start: (id: string) =>
    act((data, context) => picks.startOneThing(data, id, context), { haptic: "warm" }),
  finish: (id: string) =>
    act((data, context) => picks.finishOneThing(data, id, context), {
      haptic: "warm",
      undo: { toast: (title) => ({ title: t("oneThing.finished"), detail: title }) },
    }),
  clear: (id: string) =>
    act((data, context) => picks.clearOneThing(data, id, context), {
      undo: { toast: endedToast("cleared") },
    }),
});
