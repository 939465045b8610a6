import { isoOf } from "./calendar";
import {
  accept,
  combine,
  refuse,
  type Change,
  type Context,
  type Data,
  type Outcome,
} from "./data";
import { endWelcome } from "./days-away";
import { markKeeperDone } from "./keepers";
import { LIMITS } from "./limits";
import type { OneThing } from "./records";
import { backInInbox, sparksInInbox } from "./sparks";
import { latestBefore, rowById, rowFilter, rowsSince, type Table } from "./table";
import { oneLine, textFlaw } from "./text";

export type Source =
  { type: "routine" | "keeper" | "spark"; id: string } | { type: "text"; text: string };

const isOpen = (pick: OneThing) => pick.status !== "done" && !pick.closed;
const openSparkPicks = rowFilter<OneThing>((pick) => pick.sourceType === "spark" && isOpen(pick));

export const pickOn = (picks: Table<OneThing>, day: string) =>
  rowsSince(picks, day).find((pick) => pick.date === day);

/** The latest earlier pick, if it is unfinished. Older ones never queue behind it. */
export function carryOverOffer(picks: Table<OneThing>, today: string) {
  const latest = pickOn(picks, today) ? undefined : latestBefore(picks, today);
  return latest && isOpen(latest) ? latest : undefined;
}

function sparkHeldBy(data: Data, pick: OneThing) {
  const spark = rowById(data.sparks, pick.sourceId);
  return pick.status !== "done" && spark?.routedTo === pick.id ? [spark] : [];
}

function closeEarlierPicks(data: Data, today: string): Change {
  const offer = carryOverOffer(data.oneThings, today);
  // Travel or a corrected clock can leave a spark with a pick that is never offered.
  const holding = openSparkPicks.rows(data.oneThings).filter((pick) => pick.date < today);
  const picks = [...new Set(offer ? [offer, ...holding] : holding)];
  return {
    put: {
      oneThings: picks.map((pick) => ({ ...pick, closed: true })),
      sparks: picks.flatMap((pick) => sparkHeldBy(data, pick)).map(backInInbox),
    },
  };
}

const dropPick = (data: Data, pick: OneThing): Change => ({
  remove: { oneThings: [pick.id] },
  put: { sparks: sparkHeldBy(data, pick).map(backInInbox) },
});

type Choice = Pick<OneThing, "sourceType" | "sourceId" | "title" | "status" | "startedAt">;

function setToday(data: Data, choice: Choice, takesSpark: boolean, context: Context): Change {
  const { sourceType, sourceId, title, status, startedAt } = choice;
  const id = context.newId();
  const current = pickOn(data.oneThings, context.today);
  const spark = takesSpark ? rowById(data.sparks, sourceId) : undefined;
  return combine(
    closeEarlierPicks(data, context.today),
    current ? dropPick(data, current) : {},
    endWelcome(context),
    {
      put: {
        oneThings: [
          { id, date: context.today, sourceType, sourceId, title, status, startedAt, doneAt: null },
        ],
        sparks: spark ? [{ ...spark, status: "routed", routedTo: id, routedKind: "oneThing" }] : [],
      },
    },
  );
}

function titleOf(data: Data, source: Source) {
  switch (source.type) {
    case "text":
      return oneLine(source.text);
    case "routine":
      return rowById(data.routines, source.id)?.name;
    case "keeper":
      return rowById(data.keepers, source.id)?.title;
    case "spark":
      return sparksInInbox(data, [source.id])[0]?.text;
  }
}

export function pickOneThing(data: Data, source: Source, context: Context): Outcome<string> {
  const title = titleOf(data, source);
  if (title === undefined) return refuse("nothingToDo");
  const flaw = textFlaw(title, LIMITS.oneThing);
  if (flaw) return refuse(flaw);
  const sourceId = source.type === "text" ? null : source.id;
  const choice: Choice = {
    sourceType: source.type,
    sourceId,
    title,
    status: "picked",
    startedAt: null,
  };
  return { change: setToday(data, choice, source.type === "spark", context), result: title };
}

export function carryOver(data: Data, context: Context): Outcome {
  const offer = carryOverOffer(data.oneThings, context.today);
  if (!offer) return refuse("nothingToDo");
  return accept(setToday(data, offer, sparkHeldBy(data, offer).length > 0, context));
}

export function declineCarryOver(data: Data, { today }: Context): Outcome {
  if (!carryOverOffer(data.oneThings, today)) return refuse("nothingToDo");
  return accept(closeEarlierPicks(data, today));
}

export function startOneThing(data: Data, id: string, { now }: Context): Outcome {
  const pick = rowById(data.oneThings, id);
  if (pick?.status !== "picked") return refuse("nothingToDo");
  return accept({ put: { oneThings: [{ ...pick, status: "started", startedAt: isoOf(now) }] } });
}

export function finishOneThing(data: Data, id: string, context: Context): Outcome {
  const pick = rowById(data.oneThings, id);
  if (pick?.status !== "started") return refuse("nothingToDo");
  const keeper = pick.sourceType === "keeper" && markKeeperDone(data, pick.sourceId ?? "", context);
  return accept(
    combine(
      { put: { oneThings: [{ ...pick, status: "done", doneAt: isoOf(context.now) }] } },
      keeper && "change" in keeper ? keeper.change : {},
    ),
  );
}

export function clearOneThing(data: Data, id: string): Outcome {
  const pick = rowById(data.oneThings, id);
  return pick ? accept(dropPick(data, pick)) : refuse("nothingToDo");
}
