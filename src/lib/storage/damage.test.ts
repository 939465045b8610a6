import type { App } from "@/lib/store/app";
import { backupActions } from "@/lib/store/backup-actions";
import { t } from "@/lib/store/language";
import { FakeDisk, type Platform } from "@/testing/fake-disk";
import { dropTimers, inboxOf, Phone, settle, withFakeClock } from "@/testing/phone";
import { medFormOf, numbered, SAMPLE, sparksOf } from "@/testing/sample";
import { rowsOf } from "@/testing/world";

import { DAY } from "../rules/calendar";
import { DRAFT_KEY, RESERVE_KEY, ROOT_COPY_KEY, ROOT_KEY } from "./disk";
import storageV1 from "./fixtures/storage-v1.json";

withFakeClock();

const HARM: Record<string, (text: string) => string | undefined> = {
  cut: (text) => text.slice(0, text.length / 2),
  "changed at the same length": (text) =>
    text.replace(/\d(?=\D*$)/, (digit) => `${(Number(digit) + 1) % 10}`),
  removed: () => undefined,
};

/** Every kind of record, sparks over three pages, a draft, and a spark and a keeper deleted. */
async function livedInValues() {
  const phone = new Phone().holding({ ...SAMPLE, ...sparksOf(...numbered("spark", 140)) });
  const app = await phone.open();
  app.capture.type("half a thought");
  await app.sparks.release(["spark-70"], "letGo");
  await app.sparks.deleteForGood("spark-70");
  await app.keepers.remove("book-the-dentist");
  await settle();
  dropTimers();
  return phone.disk.values;
}

function phoneWith(
  values: Iterable<[string, string]>,
  harmed: Record<string, string | undefined> = {},
  platform: Platform = "android",
) {
  const phone = new Phone(platform);
  const entries = Object.entries({ ...Object.fromEntries(values), ...harmed });
  phone.disk = new FakeDisk(
    platform,
    entries.filter((entry): entry is [string, string] => entry[1] !== undefined),
  );
  return phone;
}

const recordsOf = (app: App) =>
  Object.values(rowsOf(app.ledger.data()))
    .flat()
    .map((row) => JSON.stringify(row))
    .sort();
const keyHolding = (values: Map<string, string>, words: string) =>
  [...values].find(([, text]) => text.includes(words))![0];

test.each(Object.keys(HARM))(
  "whichever value is %s, every other record opens, the user is told once, and the text is kept",
  async (harm) => {
    const values = await livedInValues();
    const all = recordsOf(await phoneWith(values).start());
    for (const [key, text] of values) {
      // These two hold nothing of their own, and are simply made again.
      if (key === RESERVE_KEY || (key === ROOT_COPY_KEY && harm === "removed")) continue;
      const damaged = HARM[harm]!(text);
      const phone = phoneWith(values, { [key]: damaged });
      const app = await phone.start();
      expect([key, recordsOf(app)]).toEqual([key, all.filter((row) => !text.includes(row))]);
      await app.enterFront();
      expect([key, app.damage.state.getState()?.length]).toEqual([
        key,
        Number(key === DRAFT_KEY || all.some((row) => text.includes(row))),
      ]);
      app.capture.submit("afterwards");
      await settle();
      dropTimers();
      const later = await phone.open();
      expect([key, later.damage.state.getState(), recordsOf(later)]).toEqual([
        key,
        null,
        recordsOf(app),
      ]);
      if (damaged) expect([...phone.disk.values.values()]).toContain(damaged);
      dropTimers();
    }
  },
);

test("version 1 data opens without its root or any shelf, and notices a broken time", async () => {
  const values = new Map(Object.entries(storageV1));
  const all = recordsOf(await phoneWith(values).start());
  for (const [key, text] of values) {
    if (key === ROOT_KEY || text.startsWith("[["))
      expect(recordsOf(await phoneWith(values, { [key]: undefined }).start())).toEqual(all);
  }
  const key = keyHolding(values, '"21:00"]');
  const app = await phoneWith(values, { [key]: values.get(key)!.replace("21:00", "2x:00") }).open();
  expect(app.damage.state.getState()).toEqual(["meds"]);
});

test("a deleted spark does not come back from a page that a kill left behind", async () => {
  const values = await livedInValues();
  const phone = phoneWith(values);
  const app = await phone.open();
  await app.sparks.release(["spark-3"], "letGo");
  await app.sparks.deleteForGood("spark-3");
  await settle();
  const unswept = new Map([...values, ...phone.disk.values]);
  const shelf = `daily-do:page:${JSON.parse(unswept.get(ROOT_KEY)!).tables.sparks[0][0]}`;
  for (const harmed of [{ [shelf]: "" }, { [ROOT_KEY]: "", [ROOT_COPY_KEY]: "" }])
    expect(recordsOf(await phoneWith(unswept, harmed).start())).toEqual(recordsOf(app));
});

test("with old sparks damaged, reminders go on in the background, and the user is told at the next open", async () => {
  const values = await livedInValues();
  const phone = phoneWith(values, { [keyHolding(values, '"spark 1"')]: "[" });
  await (await phone.start()).reminders.sync();
  expect(phone.local.scheduled.has("dose/vitamin-d/2027-01-20/21:00")).toBe(true);
  expect((await phone.open()).damage.state.getState()).toEqual(["sparks"]);
});

test("with the meds damaged, their alarms stay until one is saved, and a notification says to open the app", async () => {
  const phone = new Phone().holding(SAMPLE);
  (await phone.open()).leaveFront();
  await settle();
  const key = keyHolding(phone.disk.values, "scheduleType");
  phone.disk.values.set(key, phone.disk.values.get(key)!.replace("21:00", "2x:00"));
  jest.setSystemTime(Date.now() + DAY);
  await phone.start();
  await phone.local.fireDue(Date.now());
  const isTelling = () =>
    [...phone.local.shown.values()].some(({ title }) => title.startsWith("Open the app"));
  const rings = () => phone.local.scheduled.has("dose/vitamin-d/2027-01-20/21:00");
  expect([isTelling(), rings(), phone.local.shown.has("dose/vitamin-d/2027-01-07/09:00")]).toEqual([
    true,
    true,
    true,
  ]);
  const app = await phone.open();
  expect([isTelling(), rings()]).toEqual([false, true]);
  await app.meds.save("new", medFormOf("Vitamin D", ["21:00"]));
  await settle();
  expect([rings(), phone.local.scheduled.has("dose/new/2027-01-20/21:00")]).toEqual([false, true]);
});

test("raw data imports with all that was whole, and Delete all data removes the damaged text", async () => {
  const values = await livedInValues();
  const key = keyHolding(values, '"spark 1"');
  const phone = phoneWith(values, { [key]: HARM.cut!(values.get(key)!) });
  const app = await phone.open();
  await backupActions(app).saveRawData();
  const other = new Phone();
  const actions = backupActions(await other.open());
  other.offerFile(phone.savedFiles[0]!.text);
  await actions.importBackup((await actions.chooseBackup())!);
  await settle();
  const imported = await other.start();
  expect(phone.savedFiles[0]!.text).toContain('spark 1\\"');
  expect([inboxOf(imported), imported.capture.text()]).toEqual([inboxOf(app), "half a thought"]);
  await backupActions(app).deleteEverything();
  expect([...phone.disk.values.values()].join()).not.toContain("spark ");
});

test("a raw file says what is damaged in it, before it is imported", async () => {
  const values = await livedInValues();
  const key = keyHolding(values, '"spark 1"');
  const phone = new Phone();
  phone.offerFile(JSON.stringify({ ...Object.fromEntries(values), [key]: "[" }));
  expect(await backupActions(await phone.open()).chooseBackup()).toMatchObject({
    lost: ["sparks"],
  });
});

describe("a read that fails", () => {
  test("once is tried again, and is no damage", async () => {
    const phone = phoneWith(await livedInValues());
    let reads = 0;
    phone.disk.delay = () => void (phone.disk.failReads = ++reads % 3 === 1);
    const app = await phone.open();
    expect([inboxOf(app).length, app.capture.text(), app.damage.state.getState()]).toEqual([
      139,
      "half a thought",
      null,
    ]);
  });

  test("every time writes no record, and the user can start over", async () => {
    const phone = new Phone().holding(SAMPLE);
    phone.disk.failReads = true;
    const app = await phone.start();
    void app.enterFront();
    await settle();
    expect([app.ledger.state.getState().phase, phone.disk.writes]).toEqual(["unreadable", 0]);
    await backupActions(app).deleteEverything();
    phone.disk.failReads = false;
    expect([
      recordsOf(await phone.start()),
      [...phone.disk.values.values()].join().includes("fern"),
    ]).toEqual([[], false]);
  });

  test("on the draft blocks nothing, and loses neither the old words nor the new", async () => {
    const values = await livedInValues();
    const phone = phoneWith(values, { [DRAFT_KEY]: "x".repeat(3_000_000) });
    const app = await phone.open();
    app.capture.type("renew libr");
    await settle();
    expect([inboxOf(app).length, (await phone.start()).capture.text()]).toEqual([
      139,
      "renew libr",
    ]);
    phone.disk.values.set(DRAFT_KEY, values.get(DRAFT_KEY)!);
    expect((await phone.start()).capture.text()).toBe("half a thought\nrenew libr");
  });
});

test("data from a newer version is left untouched, in the chosen language, and can be saved raw", async () => {
  const phone = new Phone().holding(SAMPLE);
  phone.disk.values.set(ROOT_KEY, '{"schemaVersion":99,"settings":{"locale":"es"}}');
  const app = await phone.start();
  await backupActions(app).saveRawData();
  expect([app.ledger.state.getState().phase, phone.disk.writes, t("tabs.home")]).toEqual([
    "newer",
    0,
    "Inicio",
  ]);
  expect(JSON.parse(phone.savedFiles[0]!.text)).toEqual(Object.fromEntries(phone.disk.values));
});

test.each<Platform>(["android", "ios", "web"])(
  "on %s a full disk is named, the words are kept, and deleting makes room again",
  async (platform) => {
    const phone = phoneWith(await livedInValues(), {}, platform);
    const app = await phone.open();
    phone.disk.fill();
    app.capture.submit("one more");
    await settle();
    expect(app.toasts.state.getState()).toMatchObject({
      title: "Couldn't save, try again",
      detail: expect.stringContaining("Storage is full"),
    });
    const later = await phone.open();
    expect(later.capture.text()).toBe("one more");
    await backupActions(later).exportBackup();
    for (const change of [
      () => later.meds.mark({ medId: "vitamin-d", date: "2027-01-06", time: "21:00" }, "taken"),
      () => later.sparks.release(["spark-1"], "letGo"),
      () => later.sparks.deleteForGood("spark-1"),
      () => later.routines.remove("morning"),
      () => later.routines.remove("laundry"),
    ])
      expect(await change()).toMatchObject({ saved: true });
    later.capture.submit("one more");
    await settle();
    expect([inboxOf(later)[0], phone.savedFiles.length]).toEqual(["one more", 1]);
    later.capture.type("x".repeat(150_000));
    await settle();
    expect(later.toasts.state.getState()?.title).toMatch(/won't be kept/);
  },
);
