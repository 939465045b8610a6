import * as fc from "fast-check";

import { HOUR } from "@/lib/rules/calendar";
import { pickOn } from "@/lib/rules/one-thing";
import { findSparks, whereabouts } from "@/lib/rules/sparks";
import { readBackup, writeBackup } from "@/lib/storage/backup";
import type { Platform } from "@/testing/fake-disk";
import { dropTimers, Phone, settle, withFakeClock } from "@/testing/phone";
import { numbered, routineOf, SAMPLE_NOW } from "@/testing/sample";
import { rowsOf } from "@/testing/world";

withFakeClock();

const ACTIONS = [
  ...[
    "capture",
    "capture",
    "capture",
    "captureLong",
    "captureList",
    "edit",
    "route",
    "routeAll",
    "routeToNew",
  ],
  ...[
    "letGo",
    "pick",
    "carryOver",
    "notNow",
    "advance",
    "clear",
    "bringBack",
    "deleteForGood",
    "undo",
    "undo",
  ],
  ...["tick", "deleteRoutine", "restart", "failWrite", "jump"],
] as const;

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
  const enter = (text: string) =>
    app.capture.submit(`${app.capture.draft.getState().text}\n${text}`);

  async function restart() {
    phone.disk.reset();
    await app.capture.keepIfUnwritten();
    dropTimers();
    const before = rows();
    app = await phone.open();
    expect(rows()).toEqual(before);
  }

  for (const [action, n] of steps) {
    const oneOf = <T>(items: readonly T[]) => items[n % items.length];
    const inbox = findSparks(app.ledger.data().sparks, "inbox");
    const [spark, sorted] = [oneOf(inbox), oneOf(findSparks(app.ledger.data().sparks, "sorted"))];
    const routineId = oneOf(rows().routines)?.id ?? "";
    const pick = pickOn(app.ledger.data().oneThings, app.ledger.context().today);
    const sparkIds = spark ? [spark.id] : [];
    const perform: Record<string, () => unknown> = {
      capture: () => enter(thought()),
      captureLong: () => enter(`${thought()} ${"🌱 ".repeat(60)}`),
      captureList: () => enter(`- ${thought()}\n- ${thought()}`),
      async edit() {
        if (!spark) return;
        await app.rewording.begin(spark);
        app.rewording.type(`${spark.text} !`);
        if (!(await app.rewording.save())) await app.rewording.cancel();
      },
      route: () => app.sparks.route({ sparkIds, to: { routineId } }),
      routeAll: () => app.sparks.route({ sparkIds: inbox.map(({ id }) => id), to: { routineId } }),
      routeToNew: () => app.sparks.route({ sparkIds, to: { newName: "New" }, stepText: "short" }),
      letGo: () => app.sparks.letGo(sparkIds),
      pick: () =>
        app.oneThing.pick(
          spark && n % 3 ? { type: "spark", id: spark.id } : { type: "text", text: "text" },
        ),
      carryOver: () => app.oneThing.carryOver(),
      notNow: () => app.oneThing.notNow(),
      advance: () => pick && app.oneThing[pick.status === "picked" ? "start" : "finish"](pick.id),
      clear: () => pick && app.oneThing.clear(pick.id),
      bringBack: () => sorted && app.sparks.bringBack(sorted.id),
      deleteForGood: async () =>
        sorted &&
        (await app.sparks.deleteForGood(sorted.id)).saved &&
        deleted.add(marksIn([sorted.text])[0]!),
      undo: () => app.toasts.state.getState()?.undo?.(),
      tick: () => app.routines.tick(oneOf(rows().routineSteps)?.id ?? "", n % 4 > 0),
      deleteRoutine: () => app.routines.remove(routineId),
      restart,
      failWrite: () => phone.disk.reset((write) => (write === 1 + (n % 7) ? "fail" : undefined)),
      async jump() {
        const before = rows();
        app.leaveFront();
        await settle();
        jest.setSystemTime(Date.now() + oneOf(HOURS)! * HOUR);
        await app.enterFront();
        await jest.advanceTimersByTimeAsync(60_000);
        expect(rows()).toEqual(before);
      },
    };
    await perform[action]!();
    await settle();

    const data = app.ledger.data();
    const listed = [...findSparks(data.sparks, "inbox"), ...findSparks(data.sparks, "sorted")];
    const found = marksIn([...listed.map(({ text }) => text), app.capture.draft.getState().text]);
    if (action === "undo") for (const mark of found) deleted.delete(mark);
    expect(found).toEqual(entered.filter((mark) => !deleted.has(mark)).sort());
    // The import schemas hold every limit: of names, steps, step counts, runs and picks a day.
    expect(() => readBackup(new TextEncoder().encode(writeBackup(data, Date.now())))).not.toThrow();
  }

  // No spark stays held by a pick that the user can no longer reach.
  await restart();
  jest.setSystemTime(SAMPLE_NOW + 1_000_000 * HOUR);
  await app.oneThing.pick({ type: "text", text: "last" });
  expect(
    rows().sparks.filter((one) => whereabouts(app.ledger.data(), one).kind === "unfinishedPick"),
  ).toEqual([]);
}

test("no word is lost or doubled, no limit is broken, and time alone changes nothing", async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(999)), {
    maxLength: 70,
    size: "max",
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom<Platform>("android", "ios", "web"), steps, play),
    { seed: 5, numRuns: 150 },
  );
});
