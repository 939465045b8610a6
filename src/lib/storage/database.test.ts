import type { App } from "@/lib/store/app";
import { backupActions } from "@/lib/store/backup-actions";
import type { FakeDisk, Fault, Platform } from "@/testing/fake-disk";
import { madeUpHistory, SIZES } from "@/testing/history";
import { dropTimers, Phone, settle, withFakeClock } from "@/testing/phone";
import {
  backupOf,
  keeperOf,
  medFormOf,
  medOf,
  numbered,
  SAMPLE,
  SAMPLE_NOW,
  sparksOf,
} from "@/testing/sample";
import { rowsOf } from "@/testing/world";

import { captureSparks } from "../rules/capture";
import { returnDueSparks } from "../rules/later";

withFakeClock();

const PLATFORMS: Platform[] = ["android", "ios", "web"];
const DOSE = { medId: "vitamin-d", date: "2027-01-06", time: "09:00" };
const CROWDED = { ...SAMPLE, sparks: sparksOf(...numbered("spark", 70)).sparks };

const snapshot = (app: App) => ({
  ...rowsOf(app.ledger.data()),
  locale: app.ledger.data().settings.locale,
});
const undo = (app: App) => app.toasts.state.getState()!.undo!();

function nextDay(app: App) {
  jest.setSystemTime(SAMPLE_NOW + 20 * 3600_000);
  return app.enterFront();
}

type Kind = { first?: (app: App) => unknown; change: (app: App) => unknown };

const CHANGES: Record<string, Kind> = {
  capture: {
    change: (app) =>
      app.ledger.act((data, context) => captureSparks(data, [{ id: "new", text: "new" }], context)),
  },
  reword: {
    first: (app) => app.drafts.keep("spark/spark-3", "other"),
    change: (app) => app.sparks.saveEdit("spark-3"),
  },
  "let go across pages": { change: (app) => app.sparks.release(["spark-0", "spark-69"], "letGo") },
  done: { change: (app) => app.sparks.release(["spark-1"], "done") },
  later: {
    change: (app) => app.sparks.setAside(["spark-1"], { day: "2027-01-07", time: "15:00" }),
  },
  "come back": {
    first: (app) => app.sparks.setAside(["spark-1", "spark-69"], { day: "2027-01-07" }),
    change: (app) =>
      app.ledger.commit((data, context) =>
        returnDueSparks(data, { ...context, today: "2027-01-07" }),
      ),
  },
  "come back early": {
    first: (app) => app.sparks.setAside(["spark-1"], {}),
    change: (app) => app.sparks.returnEarly("spark-1"),
  },
  "make a keeper": { change: (app) => app.keepers.save("new", keeperOf("new"), "spark-1") },
  "add to a routine": {
    change: (app) => app.sparks.route({ sparkIds: ["spark-1"], to: { routineId: "morning" } }),
  },
  "add to a new routine": {
    change: (app) => app.sparks.route({ sparkIds: ["spark-1"], to: { newName: "New" } }),
  },
  undo: {
    first: (app) => app.sparks.route({ sparkIds: ["spark-1"], to: { newName: "New" } }),
    change: undo,
  },
  "bring back": {
    first: (app) => app.sparks.release(["spark-1"], "letGo"),
    change: (app) => app.sparks.bringBack("spark-1"),
  },
  "delete for good": {
    first: (app) => app.sparks.release(["spark-1"], "letGo"),
    change: (app) => app.sparks.deleteForGood("spark-1"),
  },
  pick: { change: (app) => app.oneThing.pick({ type: "spark", id: "spark-1" }) },
  start: { change: (app) => app.oneThing.start("pick") },
  "finish a pick": {
    first: (app) => app.oneThing.start("pick"),
    change: (app) => app.oneThing.finish("pick"),
  },
  clear: { change: (app) => app.oneThing.clear("pick") },
  "carry over": { first: nextDay, change: (app) => app.oneThing.carryOver() },
  "not now": { first: nextDay, change: (app) => app.oneThing.notNow() },
  "save a routine": {
    change: (app) =>
      app.routines.save("morning", { name: "Dawn", steps: [{ id: "s", text: "s", isNew: true }] }),
  },
  "delete a routine": { change: (app) => app.routines.remove("morning") },
  tick: { change: (app) => app.routines.tick("laundry-0", true) },
  "finish a run": { change: (app) => app.routines.finish("morning") },
  "start fresh": { change: (app) => app.routines.startFresh("morning") },
  "save a med": { change: (app) => app.meds.save("iron", medFormOf("Iron", ["15:00"])) },
  "delete a med": { change: (app) => app.meds.remove("iron") },
  "mark a dose": { change: (app) => app.meds.mark(DOSE, "taken") },
  "correct a dose": {
    first: (app) => app.meds.mark(DOSE, "taken"),
    change: (app) => app.meds.correct(DOSE, "skipped"),
  },
  snooze: { change: (app) => app.meds.snooze(DOSE) },
  "save a keeper": { change: (app) => app.keepers.save("new", keeperOf("new")) },
  "keeper done": { change: (app) => app.keepers.done("trim-nails") },
  "delete a keeper": { change: (app) => app.keepers.remove("trim-nails") },
  language: { change: (app) => app.chooseLanguage("es") },
  import: {
    change: (app) =>
      backupActions(app).importBackup(
        backupOf({
          meds: numbered("Med", 10).map((name) => medOf(name, ["12:00"])),
          ...sparksOf("a"),
        }),
      ),
  },
  "delete all": { change: (app) => backupActions(app).deleteEverything() },
};

async function attempt(
  platform: Platform,
  { first, change }: Kind,
  fault?: FakeDisk["fault"],
  isFresh = false,
) {
  jest.setSystemTime(SAMPLE_NOW);
  const phone = isFresh ? new Phone(platform) : new Phone(platform).holding(CROWDED);
  const app = await phone.start();
  await first?.(app);
  await settle();
  const before = snapshot(app);
  phone.disk.reset(fault);
  void change(app);
  await settle();
  const { writes, isKilled } = phone.disk;
  const shown = snapshot(app);
  // On iOS this write would flush a failed one.
  phone.disk.reset();
  app.capture.type("typed afterwards");
  await settle();
  dropTimers();
  const restarted = await phone.start();
  expect(restarted.ledger.state.getState().phase).toBe("ready");
  return { phone, restarted, before, shown, writes, isKilled, found: snapshot(restarted) };
}

async function checkEveryWrite(platform: Platform, kind: Kind, isFresh = false) {
  const { before, found: after, writes } = await attempt(platform, kind, undefined, isFresh);
  expect(after).not.toEqual(before);
  const faults: ((nth: number, write: number) => Fault | undefined)[] = [
    (nth, write) => (write === nth ? "fail" : undefined),
    (nth, write) => (write >= nth ? "fail" : undefined),
    (nth, write) => (write === nth ? "kill" : undefined),
    (nth, write) => (write === nth ? "fail" : write === nth + 1 ? "kill" : undefined),
  ];
  for (let nth = 1; nth <= writes; nth++) {
    for (const fault of faults) {
      const { found, shown, isKilled } = await attempt(
        platform,
        kind,
        (write) => fault(nth, write),
        isFresh,
      );
      expect([before, after]).toContainEqual(found);
      if (!isKilled) expect(found).toEqual(shown);
    }
  }
}

describe.each(PLATFORMS)("on %s, whichever write fails or is the last", (platform) => {
  test.each(Object.keys(CHANGES))("%s is wholly before or wholly after", (name) =>
    checkEveryWrite(platform, CHANGES[name]!),
  );

  test.each(["capture", "import"])("so is %s as the very first change", (name) =>
    checkEveryWrite(platform, CHANGES[name]!, true),
  );

  test("reminders match whichever data an import leaves", async () => {
    const { writes } = await attempt(platform, CHANGES.import!);
    for (let nth = 1; nth <= writes; nth++) {
      const { phone, restarted, found } = await attempt(platform, CHANGES.import!, (write) =>
        write === nth ? "fail" : undefined,
      );
      await restarted.enterFront();
      const reminded = [...phone.local.scheduled.values()]
        .filter(({ doseAction }) => doseAction)
        .map(({ title }) => title);
      expect(new Set(reminded)).toEqual(new Set(found.meds.map(({ name }) => name)));
    }
  });
});

test("an import too big for the browser changes nothing and leaves room for the next capture", async () => {
  const phone = new Phone("web").holding(SAMPLE);
  const app = await phone.open();
  const [before, keys] = [snapshot(app), phone.disk.values.size];
  await backupActions(app).importBackup(madeUpHistory(SIZES.tenYears, SAMPLE_NOW));
  expect([snapshot(app), phone.disk.values.size]).toEqual([before, keys]);
  expect(await app.sparks.release(["spark-0"], "letGo")).toMatchObject({ saved: true });
});

test("after ten years no everyday action writes over 64 KB, no value nears 2 MB, and nothing piles up", async () => {
  const phone = new Phone().holding(madeUpHistory(SIZES.tenYears, SAMPLE_NOW));
  const app = await phone.open();
  const { sparks, routines, routineSteps, keepers, meds } = rowsOf(app.ledger.data());
  const waiting = sparks.filter(({ status }) => status === "inbox").map(({ id }) => id);
  const keys = phone.disk.values.size;
  for (const action of [
    () => app.capture.submit("one more"),
    () => app.sparks.release([waiting[0]!], "letGo"),
    () => undo(app),
    () =>
      app.sparks.route({
        sparkIds: [waiting[9000]!],
        to: { routineId: routines[0]!.id },
        stepText: "step",
      }),
    () => app.oneThing.pick({ type: "spark", id: waiting[1]! }),
    () => app.routines.tick(routineSteps[0]!.id, true),
    () => app.keepers.done(keepers[0]!.id),
    () => app.meds.mark({ medId: meds[0]!.id, date: "2027-01-06", time: "20:00" }, "taken"),
  ]) {
    phone.disk.reset();
    await action();
    await settle();
    expect(phone.disk.bytesWritten).toBeGreaterThan(0);
    expect(phone.disk.bytesWritten).toBeLessThan(64 * 1024);
  }
  expect(Math.max(...[...phone.disk.values.values()].map(({ length }) => length))).toBeLessThan(
    256 * 1024,
  );
  expect(phone.disk.values.size - keys).toBeLessThan(5);
});
