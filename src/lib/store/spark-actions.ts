import { LIMITS } from "../rules/limits";
import { routeSparks, type Routed, type Routing } from "../rules/routing";
import { bringBack, deleteSpark, releaseSparks } from "../rules/sparks";
import { t } from "./language";
import type { Ledger } from "./ledger";
import type { Toasts } from "./toasts";

const whyTheyStayed = ({ noRoom = 0, tooLong = 0 }) =>
  [
    noRoom > 0 && t("sparks.stayedNoRoom", { count: noRoom, limit: LIMITS.steps }),
    tooLong > 0 && t("sparks.stayedTooLong", { count: tooLong, limit: LIMITS.step }),
  ]
    .filter(Boolean)
    .join(" ");

const routedToast = ({ routine, added, ...stayed }: Routed) => ({
  title: t("sparks.added", { count: added.length, name: routine.name }),
  detail: whyTheyStayed(stayed) || (added.length === 1 ? added[0] : undefined),
});

export const sparkActions = ({ act }: Ledger, toasts: Toasts) => ({
  letGo: (ids: readonly string[]) =>
    act((data) => releaseSparks(data, ids), {
      tally: (sparks) => sparks.length,
      undoable: ([spark], count) => ({
        title: t("sparks.letGoDone", { count }),
        detail: count === 1 ? spark?.text : undefined,
      }),
    }),

  async route(routing: Routing) {
    const result = await act((data, context) => routeSparks(data, routing, context), {
      undoable: routedToast,
    });
    if (!result.saved && (result.why === "routineFull" || result.why === "stepTooLong")) {
      const count = routing.sparkIds.length;
      const title = whyTheyStayed(
        result.why === "routineFull" ? { noRoom: count } : { tooLong: count },
      );
      toasts.show({ title, isError: true });
    }
    return result;
  },

  bringBack: (id: string) =>
    act((data) => bringBack(data, id), {
      undoable: ({ text }) => ({ title: t("sorted.broughtBack"), detail: text }),
    }),

  deleteForGood: (id: string) =>
    act((data) => deleteSpark(data, id), {
      undoable: ({ text }) => ({ title: t("sorted.deleted"), detail: text }),
    }),
});
