import type { Data } from "../../rules/data";
import { finished, pickOnHome } from "../../rules/one-thing";
import type { OneThing } from "../../rules/records";
import { allRows, rowById } from "../../rules/table";
import { instantOf } from "../../rules/zone";
import type { Migration } from ".";

function isSourceFinished(
  data: Data,
  { sourceType, sourceId, date, startedAt }: OneThing,
  zone: string,
) {
  if (sourceType === "keeper") return (rowById(data.keepers, sourceId)?.lastDoneAt ?? "") >= date;
  const since = startedAt ? Date.parse(startedAt) : instantOf(date, "00:00", zone);
  return allRows(data.routineRuns).some(
    ({ routineId, finishedAt }) => routineId === sourceId && Date.parse(finishedAt ?? "") >= since,
  );
}

/** In version 1 a pick stayed unfinished when its keeper was done or its routine finished. */
export const finishPicksOfFinishedSources: Migration = {
  to: 2,
  records(data, context) {
    const pick = pickOnHome(data.oneThings, context.today);
    const isBehind = pick && pick.status !== "done" && isSourceFinished(data, pick, context.zone);
    return isBehind ? finished(data, pick, context) : {};
  },
};
