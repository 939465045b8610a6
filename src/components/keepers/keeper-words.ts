import { daysBetween, roughSpan } from "@/lib/rules/calendar";
import type { DatedKeeper } from "@/lib/rules/keepers";
import { useDay, useFormats, useT } from "@/lib/store";

/** An overdue keeper is never told how late it is. */
export function useKeeperWords({ keeper, due, stage }: DatedKeeper) {
  const t = useT();
  const formats = useFormats();
  const { today } = useDay();

  function span(from: string, to: string) {
    const { unit, count } = roughSpan(daysBetween(from, to));
    return t(`span.${unit}`, { count });
  }

  function lastDone(day: string | null) {
    if (day === null) return undefined;
    return day >= today ? t("keepers.doneToday") : t("keepers.doneAgo", { span: span(day, today) });
  }

  function dueIn() {
    if (stage === "ready") return t("keepers.ready");
    return due === today ? t("keepers.dueToday") : t("keepers.dueIn", { span: span(today, due) });
  }

  return {
    lastDone: lastDone(keeper.lastDoneAt),
    dueIn: dueIn(),
    dueDate: formats.date(due),
    every: t(`keepers.every.${keeper.intervalUnit}`, { count: keeper.intervalCount }),
  };
}
