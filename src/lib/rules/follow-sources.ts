import { combine, type Change, type Context, type Data, type Rule } from "./data";
import { dueDate } from "./keepers";
import { finished, pickOnHome } from "./one-thing";
import type { OneThing, Spark } from "./records";
import { rowById, rowFilter } from "./table";

/** What a change does to a pick's routine or keeper. */
function newsOfSource(
  data: Data,
  { put }: Change,
  { sourceType, sourceId }: OneThing,
  context: Context,
) {
  if (sourceType === "routine") {
    return {
      title: put?.routines?.find(({ id }) => id === sourceId)?.name,
      isFinished: put?.routineRuns?.some((run) => run.routineId === sourceId && run.finishedAt),
    };
  }
  const keeper = sourceType === "keeper" && put?.keepers?.find(({ id }) => id === sourceId);
  if (!keeper) return {};
  const isDoneAgain =
    (keeper.lastDoneAt ?? "") > (rowById(data.keepers, sourceId)?.lastDoneAt ?? "");
  return {
    title: keeper.title,
    isFinished: isDoneAgain && dueDate(keeper, context.zone) > context.today,
  };
}

function pickFollows(data: Data, change: Change, context: Context): Change {
  const pick = pickOnHome(data.oneThings, context.today);
  if (!pick) return {};
  const { title = pick.title, isFinished } = newsOfSource(data, change, pick, context);
  if (isFinished && pick.status !== "done") return finished(data, { ...pick, title }, context);
  return title === pick.title ? {} : { put: { oneThings: [{ ...pick, title }] } };
}

const routed = rowFilter<Spark>((spark) => spark.status === "routed");

/** Sparks that went to something deleted keep its last name. */
function sparksFollow(
  data: Data,
  { remove: { routines = [], keepers = [] } = {} }: Change,
): Change {
  const lastNames = [
    ...routines.map((id) => [id, rowById(data.routines, id)?.name]),
    ...keepers.map((id) => [id, rowById(data.keepers, id)?.title]),
  ];
  const sparks = lastNames.flatMap(([id, routedName]) =>
    routed
      .rows(data.sparks)
      .filter((spark) => spark.routedTo === id && spark.routedName !== routedName)
      .map((spark) => ({ ...spark, routedName })),
  );
  return { put: { sparks } };
}

/**
 * Adds to a rule's change what follows from it for picks and sparks that point at a routine or a
 * keeper. Every rule runs through this, so it holds wherever the change was made, under its Undo.
 */
export const followSources =
  <T>(rule: Rule<T>): Rule<T> =>
  (data, context) => {
    const outcome = rule(data, context);
    if ("refused" in outcome) return outcome;
    const { change, result } = outcome;
    return {
      change: combine(pickFollows(data, change, context), sparksFollow(data, change), change),
      result,
    };
  };
