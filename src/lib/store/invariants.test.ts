import * as fc from "fast-check";

import { HOUR, shiftDay } from "@/lib/rules/calendar";
import { pickOn, pickOnHome, wordsToChange } from "@/lib/rules/one-thing";
import { SPARK_LISTS, topSparks, type SparkList } from "@/lib/rules/spark-lists";
import { whereabouts } from "@/lib/rules/sparks";
import { readBackup, writeBackup } from "@/lib/storage/backup";
import type { Platform } from "@/testing/fake-disk";
import { dropTimers, Phone, settle, withFakeClock } from "@/testing/phone";
import { keeperOf, numbered, routineOf, SAMPLE_NOW } from "@/testing/sample";
import { rowsOf } from "@/testing/world";

import type { SaveResult } from "./ledger";

withFakeClock();

const ACTIONS = [
  "capture capture capture captureLong captureList edit route routeAll routeToNew letGo done",
  "later later keep returnEarly makeKeeper shown pick pick carryOver notNow advance clear",
  "bringBack deleteForGood undo undo tick deleteRoutine restart failWrite jump jump",
].flatMap((names) => names.split(" "));

const HOURS = [-72, -5, 1, 20, 72, 2160, 9600];

/** Each thought carries a mark such as `#7`, which no edit removes. */
const marksIn = (texts: string[]) => (texts.join(" ").match(/#\d+/g) ?? []).sort();

async function play(platform: Platform, steps: [string, number][]) {
  jest.setSystemTime(SAMPLE_NOW);
  const phone = new Phone(platform).holding(routineOf("Morning", numbered("step", 18)));
  let app = await phone.open();
  const entered: string[] = [];
  const deleted = new Set<string>();
  const rows = () => rowsOf(app.ledger.data());
  const thought = () => entered[entered.push(`#${entered.length}`) - 1]!;
  // As in the field, new words go after any that a failed save or an Undo returned.
  const enter = (text: string) => app.capture.submit(`${app.capture.text()}\n${text}`);

  const list = (name: SparkList) => topSparks(app.ledger.data().sparks, name);
  const today = () => app.ledger.context().today;

  /** Only the user's say drops words. */
  async function bySay(words: string, change: Promise<SaveResult>) {
    if ((await change).saved) deleted.add(marksIn([words])[0]!);
  }

  /** An open, at any time, may bring sparks to the inbox and does nothing else. */
  async function openAgain(open: () => Promise<unknown>) {
    phone.disk.reset();
    await app.drafts.retry();
    const { sparks, oneThings, ...others } = rows();
    const waiting = list("inbox");
    await open();
    const picks = oneThings.map(({ title, status }) => expect.objectContaining({ title, status }));
    expect(rows()).toEqual({ ...others, oneThings: picks, sparks: expect.anything() });
    expect(list("inbox")).toEqual(expect.arrayContaining(waiting));
    expect(sparks).toEqual(expect.arrayContaining([...list("aside"), ...list("sorted")]));
    expect(list("aside").filter(({ backOn }) => backOn && backOn < today())).toEqual([]);
  }

  for (const [action, n] of steps) {
    const oneOf = <T>(items: readonly T[]) => items[n % items.length];
    const inbox = list("inbox");
    const [spark, sorted] = [oneOf(inbox), oneOf(list("sorted"))];
    const routineId = oneOf(rows().routines)?.id ?? "";
    const pick = pickOn(app.ledger.data().oneThings, today());
    const sparkIds = spark ? [spark.id] : [];
    const perform: Record<string, () => unknown> = {
      capture: () => enter(thought()),
      captureLong: () => enter(`${thought()} ${"🌱 ".repeat(60)}`),
      captureList: () => enter(`- ${thought()}\n- ${thought()}`),
      async edit() {
        if (!spark) return;
        app.drafts.keep(`spark/${spark.id}`, `${spark.text} !`);
        await app.sparks.saveEdit(spark.id);
      },
      done: () => app.sparks.release(sparkIds, "done"),
      later: () =>
        app.sparks.setAside(sparkIds, {
          day: shiftDay(today(), n % 9),
          time: n % 2 ? "23:00" : undefined,
        }),
      keep: () => app.sparks.setAside(sparkIds, {}),
      returnEarly: () => app.sparks.returnEarly(oneOf(list("aside"))?.id ?? ""),
      makeKeeper: () => spark && app.keepers.save(`keeper-${n}`, keeperOf(`keeper ${n}`), spark.id),
      shown: () => spark && app.sparks.shown(spark.id),
      route: () => app.sparks.route({ sparkIds, to: { routineId } }),
      routeAll: () => app.sparks.route({ sparkIds: inbox.map(({ id }) => id), to: { routineId } }),
      routeToNew: () => app.sparks.route({ sparkIds, to: { newName: "New" }, stepText: "short" }),
      letGo: () => app.sparks.release(sparkIds, "letGo"),
      async pick() {
        if (spark && n % 3) return app.oneThing.pick({ type: "spark", id: spark.id });
        // Change opens with the user's own words, and a pick that fails leaves them in its field.
        const reworded = wordsToChange(app.ledger.data(), today());
        const text = reworded ? `${reworded}.` : thought();
        if (!(await app.oneThing.pick({ type: "text", text })).saved && !reworded)
          deleted.add(text);
      },
      carryOver: () => app.oneThing.carryOver(),
      notNow: () => app.oneThing.notNow(),
      advance: () => pick && app.oneThing[pick.status === "picked" ? "start" : "finish"](pick.id),
      clear: () => pick && bySay(pick.title, app.oneThing.clear(pick.id)),
      bringBack: () => sorted && app.sparks.bringBack(sorted.id),
      deleteForGood: () => sorted && bySay(sorted.text, app.sparks.deleteForGood(sorted.id)),
      undo() {
        const { title, detail = "", undo } = app.toasts.state.getState() ?? {};
        if (title === "Picked for today") deleted.add(marksIn([detail])[0]!);
        return undo?.();
      },
      tick: () => app.routines.tick(oneOf(rows().routineSteps)?.id ?? "", n % 4 > 0),
      deleteRoutine: () => app.routines.remove(routineId),
      restart: () =>
        openAgain(async () => {
          dropTimers();
          app = await phone.open();
        }),
      failWrite: () => phone.disk.reset((write) => (write === 1 + (n % 7) ? "fail" : undefined)),
      jump: () =>
        openAgain(async () => {
          app.leaveFront();
          await settle();
          jest.setSystemTime(Date.now() + oneOf(HOURS)! * HOUR);
          await app.enterFront();
          await jest.advanceTimersByTimeAsync(60_000);
        }),
    };
    await perform[action]!();
    await settle();

    const data = app.ledger.data();
    const listed = SPARK_LISTS.flatMap(list);
    expect(listed.map(({ id }) => id).sort()).toEqual(
      rows()
        .sparks.map(({ id }) => id)
        .sort(),
    );
    // A spark that a pick holds counts only through the card on Home.
    const onHome = pickOnHome(data.oneThings, today());
    const inReach = listed.filter(
      (one) => whereabouts(data, one).kind !== "unfinishedPick" || one.routedTo === onHome?.id,
    );
    const ownWords = onHome?.sourceType === "text" && onHome.status !== "done" ? onHome.title : "";
    const found = marksIn([...inReach.map(({ text }) => text), ownWords, app.capture.text()]);
    if (action === "undo" || action === "clear") for (const mark of found) deleted.delete(mark);
    expect(found).toEqual(entered.filter((mark) => !deleted.has(mark)).sort());
    // The import schemas hold every limit: of names, steps, step counts, runs and picks a day.
    expect(() => readBackup(new TextEncoder().encode(writeBackup(data, Date.now())))).not.toThrow();
  }
}

test("no word is lost or doubled, no limit is broken, and time only ever brings a spark back", async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(999)), {
    maxLength: 70,
    size: "max",
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom<Platform>("android", "ios", "web"), steps, play),
    { seed: 5, numRuns: 150 },
  );
});
