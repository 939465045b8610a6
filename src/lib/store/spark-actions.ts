import { accept } from "../rules/data";
import { returnEarly, setAside, type Later } from "../rules/later";
import { LIMITS } from "../rules/limits";
import type { Spark } from "../rules/records";
import { routeSparks, type Routed, type Routing } from "../rules/routing";
import { bringBack, deleteSpark, markShown, releaseSparks, rewordSpark } from "../rules/sparks";
import { stacked } from "../rules/text";
import type { DraftStore } from "./drafts";
import { t } from "./language";
import type { Ledger } from "./ledger";
import type { Locale } from "./locale";
import type { ReminderSync } from "./reminder-sync";
import type { Toasts } from "./toasts";
import type { UndoOptions } from "./undo";

/** Given by Sort a few: the sort is one step of a round, and this is called if it is undone. */
export type StepBack = () => void;

export const sparkPlace = (id: string) => `spark/${id}`;

/** One spark is named by its words, and several by their number. */
const undoOf = (kind: string, title: (count: number) => string): UndoOptions<Spark[]> => ({
  gather: { kind, count: (sparks) => sparks.length },
  toast: ([spark], count) => ({
    title: title(count),
    detail: count === 1 ? spark?.text : undefined,
  }),
});

/** Chinese has no singular, so the words for one spark have a key of their own. */
const said = (way: "letGo" | "done" | "kept" | "deleted") => (count: number) =>
  count === 1 ? t(`sortedOne.${way}`) : t(`sortedMany.${way}`, { count });

const whyTheyStayed = ({ noRoom = 0, tooLong = 0 }) =>
  [
    noRoom > 0 && t("sparks.stayedNoRoom", { count: noRoom, limit: LIMITS.steps }),
    tooLong > 0 && t("sparks.stayedTooLong", { count: tooLong, limit: LIMITS.step }),
  ]
    .filter(Boolean)
    .join(" ");

const routedToast = ({ routine: { name }, added, ...stayed }: Routed, count: number) => ({
  title: stacked(
    count === 1 ? t("sortedOne.added", { name }) : t("sortedMany.added", { count, name }),
    whyTheyStayed(stayed),
  ),
  detail: count === 1 ? added[0] : undefined,
});

type Deps = {
  ledger: Ledger;
  drafts: DraftStore;
  toasts: Toasts;
  locale: Locale;
  reminders: ReminderSync;
};

export const sparkActions = ({
  ledger: { act, commit },
  drafts,
  toasts,
  locale,
  reminders,
}: Deps) => ({
  release: (ids: readonly string[], as: "letGo" | "done", stepBack?: StepBack) =>
    act((data, context) => releaseSparks(data, ids, as, context), {
      undo: { ...undoOf(as, said(as)), stepBack },
    }),

  setAside(ids: readonly string[], { day, time }: Later, stepBack?: StepBack) {
    const until = (count: number) =>
      count === 1
        ? t("sortedOne.later", { when: locale.when(day!, time) })
        : t("sortedMany.later", { count });
    const saving = act((data, context) => setAside(data, ids, { day, time }, context), {
      undo: { ...(day ? undoOf("later", until) : undoOf("kept", said("kept"))), stepBack },
    });
    return reminders.askOnceSaved(saving, time !== undefined);
  },

  async route(routing: Routing, stepBack?: StepBack) {
    const outcome = await act((data, context) => routeSparks(data, routing, context), {
      undo: {
        gather: { kind: JSON.stringify(routing.to), count: ({ added }) => added.length },
        toast: routedToast,
        stepBack,
      },
    });
    if (!outcome.saved && (outcome.why === "routineFull" || outcome.why === "stepTooLong")) {
      const count = routing.sparkIds.length;
      const title = whyTheyStayed(
        outcome.why === "routineFull" ? { noRoom: count } : { tooLong: count },
      );
      toasts.show({ title, isError: true });
    }
    return outcome;
  },

  shown: (id: string) => commit((data) => markShown(data, id)),

  /** Changes no record, but is a step that Undo can take back. */
  skip: ({ text }: Spark, stepBack: StepBack) =>
    act(() => accept({}), {
      undo: { toast: () => ({ title: t("sortedOne.skipped"), detail: text }), stepBack },
    }),

  /** Saves what was typed over a spark. False if it cannot be saved, and so is still a draft. */
  async saveEdit(id: string) {
    const typed = () => drafts.state.getState().fields[sparkPlace(id)] as string | undefined;
    const words = typed();
    if (words === undefined) return true;
    const outcome = await act((data) => rewordSpark(data, id, words), {
      undo: { toast: ([spark]) => ({ title: t("sparks.edited"), detail: spark?.text }) },
    });
    if (!outcome.saved && outcome.why !== "nothingToDo") return false;
    if (typed() === words) drafts.discard(sparkPlace(id));
    return true;
  },

  returnEarly: (id: string) =>
    act((data, context) => returnEarly(data, id, context), {
      undo: { toast: ([spark]) => ({ title: t("sorted.broughtBack"), detail: spark?.text }) },
    }),

  bringBack: (id: string) =>
    act((data) => bringBack(data, id), {
      undo: {
        toast: ({ spark, from: { kind, name, isDeleted } }) => ({
          title:
            (kind === "routine" || kind === "keeper") && !isDeleted
              ? t(`sorted.broughtBackFrom.${kind}`, { name })
              : t("sorted.broughtBack"),
          detail: spark.text,
        }),
      },
    }),

  async deleteForGood(id: string) {
    const outcome = await act((data) => deleteSpark(data, id), {
      undo: undoOf("deleted", said("deleted")),
    });
    if (outcome.saved) drafts.discard(sparkPlace(id));
    return outcome;
  },
});
