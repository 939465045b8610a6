import { inboxOf, Phone, settle, withFakeClock } from "@/testing/phone";
import { keeperOf, routineOf, SAMPLE, sparksOf } from "@/testing/sample";
import { rowsOf } from "@/testing/world";

import type { App } from "./app";

withFakeClock();

const toastOf = (app: App) => app.toasts.state.getState();
const threeSparks = () =>
  new Phone().holding({ ...sparksOf("a", "b", "c"), ...routineOf("Morning", ["wake"]) });

test("quick Let gos gather, and one Undo restores each with its id, time and place", async () => {
  const phone = threeSparks();
  const app = await phone.open();
  const before = rowsOf(app.ledger.data());
  await app.sparks.release(["spark-0"], "letGo");
  jest.advanceTimersByTime(900);
  await app.sparks.release(["spark-2"], "letGo");
  expect(toastOf(app)?.title).toBe("2 let go");
  await toastOf(app)!.undo!();
  expect(rowsOf((await phone.start()).ledger.data())).toEqual(before);
});

test("Undo lasts 8 seconds, longer under a screen reader, and a later Let go starts afresh", async () => {
  const phone = threeSparks();
  const app = await phone.open();
  await app.sparks.release(["spark-0"], "letGo");
  await jest.advanceTimersByTimeAsync(7900);
  expect(toastOf(app)?.undo).toBeDefined();
  await jest.advanceTimersByTimeAsync(200);
  expect(toastOf(app)).toBeNull();
  phone.screenReaderOn = true;
  await app.sparks.release(["spark-1"], "letGo");
  await jest.advanceTimersByTimeAsync(30_000);
  await toastOf(app)!.undo!();
  expect(inboxOf(app)).toEqual(["c", "b"]);
});

test("the user's next change ends Undo, and the app's own bookkeeping does not", async () => {
  const app = await threeSparks().open();
  await app.sparks.release(["spark-0"], "letGo");
  const { undo } = toastOf(app)!;
  await app.enterFront();
  expect(toastOf(app)?.undo).toBe(undo);
  await app.routines.tick("morning-0", true);
  await undo!();
  expect([toastOf(app), inboxOf(app)]).toEqual([null, ["c", "b"]]);
});

test("only sorts of one kind, within 3 seconds of each other, gather", async () => {
  const app = await threeSparks().open();
  await app.sparks.release(["spark-0"], "letGo");
  await app.sparks.release(["spark-1"], "done");
  expect(toastOf(app)).toMatchObject({ title: "Done", detail: "b" });
  jest.advanceTimersByTime(3100);
  await app.sparks.release(["spark-2"], "done");
  await toastOf(app)!.undo!();
  expect([inboxOf(app), toastOf(app)]).toEqual([["c"], null]);
});

test("an Undo that fails to save can be tried again", async () => {
  const phone = threeSparks();
  const app = await phone.open();
  await app.sparks.release(["spark-0"], "letGo");
  await settle();
  phone.disk.reset(() => "fail");
  await toastOf(app)!.undo!();
  expect(toastOf(app)?.title).toBe("Couldn't save, try again");
  phone.disk.reset();
  await toastOf(app)!.undo!();
  expect(inboxOf(app)).toEqual(["c", "b", "a"]);
});

test.each<[string, (app: App) => Promise<unknown>]>([
  [
    "adding to a routine",
    (app) => app.sparks.route({ sparkIds: ["spark-0"], to: { routineId: "morning" } }),
  ],
  [
    "adding to a new routine",
    (app) => app.sparks.route({ sparkIds: ["spark-0", "spark-1"], to: { newName: "New" } }),
  ],
  ["Make one thing", (app) => app.oneThing.pick({ type: "spark", id: "spark-0" })],
  ["Done", (app) => app.sparks.release(["spark-0"], "done")],
  ["Later", (app) => app.sparks.setAside(["spark-0"], { day: "2027-01-08", time: "15:00" })],
  ["Make a keeper", (app) => app.keepers.save("new", keeperOf("new"), "spark-0")],
  ["an edit", (app) => (app.drafts.keep("spark/spark-0", "other"), app.sparks.saveEdit("spark-0"))],
  ["deleting a routine", (app) => app.routines.remove("morning")],
  ["deleting a med", (app) => app.meds.remove("iron")],
  ["deleting a keeper", (app) => app.keepers.remove("trim-nails")],
  ["Clear", (app) => app.oneThing.clear("pick")],
  ["Bring back", (app) => app.sparks.bringBack("spark-10")],
  ["Delete for good", (app) => app.sparks.deleteForGood("spark-10")],
  ["Start fresh", (app) => app.routines.startFresh("morning")],
  ["a keeper's Done", (app) => app.keepers.done("trim-nails")],
  [
    "Taken",
    (app) => app.meds.mark({ medId: "vitamin-d", date: "2027-01-06", time: "21:00" }, "taken"),
  ],
])("%s gives a light haptic, and Undo leaves exactly what was there", async (_, change) => {
  const phone = new Phone().holding(SAMPLE);
  const app = await phone.open();
  const before = rowsOf(app.ledger.data());
  await change(app);
  expect(phone.haptics).toEqual(["light"]);
  expect(rowsOf(app.ledger.data())).not.toEqual(before);
  await toastOf(app)!.undo!();
  expect(rowsOf((await phone.start()).ledger.data())).toEqual(before);
});

test.each(["{{count}} {name} $t(tabs.home)", "<b>&amp;</b> $& $1", "مرحبا 👨‍👩‍👧‍👦 שלום"])(
  "a toast shows %j exactly as typed",
  async (text) => {
    const app = await new Phone().holding(sparksOf(text)).open();
    await app.sparks.route({ sparkIds: ["spark-0"], to: { newName: text } });
    expect(toastOf(app)).toMatchObject({ title: `Added to ${text}`, detail: text });
  },
);
