import { isoOf } from "./calendar";
import { markKeeperDone } from "./completions";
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
import { LIMITS } from "./limits";
import { heldBy, heldSpark, isOwnWords, wordsDone, wordsInInbox } from "./pick-words";
import type { OneThing, Spark } from "./records";
import { sorted, unsortedSparks } from "./sparks";
import { lastRow, latestBefore, rowById, rowFilter, rowsSince, type Table } from "./table";
import { oneLine, textFlaw } from "./text";

export type Source =
  { type: "routine" | "keeper" | "spark"; id: string } | { type: "text"; text: string };

const isOpen = (pick: OneThing | undefined): pick is OneThing =>
  !!pick && pick.status !== "done" && !pick.closed;
const openSparkPicks = rowFilter<OneThing>((pick) => pick.sourceType === "spark" && isOpen(pick));

const recordOn = (picks: Table<OneThing>, day: string) =>
  rowsSince(picks, day).find((pick) => pick.date === day);

/** A date can come round twice, through travel or a wrong clock, with its pick ended meanwhile. */
export function pickOn(picks: Table<OneThing>, day: string) {
  const pick = recordOn(picks, day);
  return pick?.closed ? undefined : pick;
}

/**
 * The latest earlier pick, if it is unfinished. Older ones never queue behind it. The last pick
 * made counts as earlier though the clock has since gone back past its date.
 */
export function carryOverOffer(picks: Table<OneThing>, today: string) {
  if (pickOn(picks, today)) return undefined;
  const last = lastRow(picks);
  return [last && last.date > today ? last : undefined, latestBefore(picks, today)].find(isOpen);
}

/** The one pick that Home has on it: today's, or else the one it offers to carry over. */
export const pickOnHome = (picks: Table<OneThing>, today: string) =>
  pickOn(picks, today) ?? carryOverOffer(picks, today);

/** The user's own unfinished words for today, which Change opens with. */
export function wordsToChange(data: Data, today: string) {
  const pick = pickOn(data.oneThings, today);
  return isOpen(pick) && isOwnWords(data, pick) ? pick.title : "";
}

/** Ends a pick. Its words go to the inbox, or if it was finished to Sorted earlier. */
function end(data: Data, pick: OneThing, context: Context, { keepWords = true } = {}): Change {
  const words = pick.status === "done" ? wordsDone : keepWords ? wordsInInbox : () => [];
  const sparks = words(data, pick, context);
  return pick.date === context.today
    ? { remove: { oneThings: [pick.id] }, put: { sparks } }
    : { put: { oneThings: [{ ...pick, closed: true }], sparks } };
}

type Choice = Pick<OneThing, "sourceType" | "sourceId" | "title" | "status" | "startedAt">;

function setToday(data: Data, choice: Choice, sparks: Spark[], context: Context): Change {
  const { sourceType, sourceId, title, status, startedAt } = choice;
  const [id, date] = [context.newId(), context.today];
  const replaced = recordOn(data.oneThings, date);
  return combine(endWelcome(context), {
    remove: { oneThings: replaced && [replaced.id] },
    put: {
      oneThings: [{ id, date, sourceType, sourceId, title, status, startedAt, doneAt: null }],
      sparks: sorted(data, sparks, heldBy(id), context),
    },
  });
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
      return unsortedSparks(data, [source.id])[0]?.text;
  }
}

export function pickOneThing(data: Data, source: Source, context: Context): Outcome<string> {
  const title = titleOf(data, source);
  if (title === undefined) return refuse("nothingToDo");
  const flaw = textFlaw(title, LIMITS.oneThing);
  if (flaw) return refuse(flaw);
  const sourceId = source.type === "text" ? null : source.id;
  const old = pickOnHome(data.oneThings, context.today);
  const isSame = isOpen(old) && old.sourceId === sourceId && old.title === title;
  const isReworded = source.type === "text" && wordsToChange(data, context.today) !== "";
  const choice: Choice = isSame
    ? old
    : { sourceType: source.type, sourceId, title, status: "picked", startedAt: null };
  const change = combine(
    old ? end(data, old, context, { keepWords: !isSame && !isReworded }) : {},
    setToday(
      data,
      choice,
      source.type === "spark" ? unsortedSparks(data, [source.id]) : [],
      context,
    ),
  );
  return { change, result: title };
}

export function carryOver(data: Data, context: Context): Outcome {
  const offer = carryOverOffer(data.oneThings, context.today);
  if (!offer) return refuse("nothingToDo");
  return accept(
    combine(
      end(data, offer, context, { keepWords: false }),
      setToday(data, offer, heldSpark(data, offer), context),
    ),
  );
}

/** The result is the pick's title, and whether its words are now in the inbox. */
function ended(data: Data, pick: OneThing, context: Context, keepWords: boolean) {
  const change = end(data, pick, context, { keepWords });
  const isInInbox = change.put?.sparks?.[0]?.status === "inbox";
  return { change, result: { title: pick.title, isInInbox } };
}

export function declineCarryOver(data: Data, context: Context) {
  const offer = carryOverOffer(data.oneThings, context.today);
  return offer ? ended(data, offer, context, true) : refuse("nothingToDo");
}

export function clearOneThing(data: Data, id: string, context: Context) {
  const pick = rowById(data.oneThings, id);
  return pick ? ended(data, pick, context, !isOwnWords(data, pick)) : refuse("nothingToDo");
}

/**
 * A changed clock can leave an unfinished pick off Home. Its words go to the inbox, and the pick
 * stays, since the clock may be the one that is wrong now.
 */
export function returnStrandedWords(data: Data, context: Context): Outcome {
  const onHome = pickOnHome(data.oneThings, context.today);
  const changes = [...new Set([lastRow(data.oneThings), ...openSparkPicks.rows(data.oneThings)])]
    .filter(isOpen)
    .filter((pick) => pick !== onHome)
    .flatMap((pick) =>
      wordsInInbox(data, pick, context).map((spark): Change => ({
        put: { sparks: [spark], oneThings: [{ ...pick, sourceType: "spark", sourceId: spark.id }] },
      })),
    );
  return changes.length ? accept(combine(...changes)) : refuse("nothingToDo");
}

/** A button can outlast its pick or its day, as on a widget that has yet to be redrawn. */
function ifTodays(data: Data, id: string, today: string) {
  const pick = pickOn(data.oneThings, today);
  return pick?.id === id ? pick : undefined;
}

export function startOneThing(data: Data, id: string, { now, today }: Context): Outcome {
  const pick = ifTodays(data, id, today);
  if (pick?.status !== "picked") return refuse("nothingToDo");
  return accept({ put: { oneThings: [{ ...pick, status: "started", startedAt: isoOf(now) }] } });
}

export function finished(data: Data, pick: OneThing, context: Context): Change {
  const doneAt = isoOf(context.now);
  const startedAt = pick.startedAt ?? doneAt;
  return {
    put: {
      oneThings: [{ ...pick, status: "done", startedAt, doneAt, filed: true }],
      sparks: wordsDone(data, pick, context),
    },
  };
}

export function finishOneThing(data: Data, id: string, context: Context): Outcome<string> {
  const pick = ifTodays(data, id, context.today);
  if (pick?.status !== "started") return refuse("nothingToDo");
  const keeper = pick.sourceType === "keeper" && markKeeperDone(data, pick.sourceId ?? "", context);
  const change = combine(
    finished(data, pick, context),
    keeper && "change" in keeper ? keeper.change : {},
  );
  return { change, result: pick.title };
}
