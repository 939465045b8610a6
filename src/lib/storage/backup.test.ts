import { readFileSync } from "node:fs";

import * as fc from "fast-check";

import { backupActions } from "@/lib/store/backup-actions";
import { madeUpHistory, SIZES } from "@/testing/history";
import { Phone, settle, withFakeClock } from "@/testing/phone";
import { backupOf, numbered, routineOf, SAMPLE, SAMPLE_NOW } from "@/testing/sample";
import { rowsOf } from "@/testing/world";

import { readBackup, type Backup } from "./backup";

withFakeClock();

const V1 = readFileSync(`${__dirname}/fixtures/backup-v1.json`, "utf8");
const bytes = (text: string) => new TextEncoder().encode(text);

async function importFile(phone: Phone, contents: string | Uint8Array) {
  const app = await phone.open();
  const actions = backupActions(app);
  phone.offerFile(contents);
  const backup = await actions.chooseBackup();
  if (backup) await actions.importBackup(backup);
  await settle();
  return app;
}

async function expectRoundTrip(backup: Backup) {
  const phone = new Phone().holding(backup);
  const app = await phone.open();
  const before = rowsOf(app.ledger.data());
  await backupActions(app).exportBackup();
  const file = phone.savedFiles[0]!.text;
  await backupActions(app).deleteEverything();
  expect(Object.values(rowsOf(app.ledger.data())).flat()).toEqual([]);
  await importFile(phone, file);
  expect(JSON.stringify(rowsOf((await phone.start()).ledger.data()))).toBe(JSON.stringify(before));
}

test("export, delete all and import give back every record", async () => {
  const words = fc
    .string({ unit: "binary", minLength: 1, maxLength: 40 })
    .filter((text) => text.trim() !== "");
  const size = fc.record({
    sparks: fc.nat(150),
    routines: fc.nat(4),
    meds: fc.integer({ min: 1, max: 3 }),
    keepers: fc.nat(5),
    doseLogs: fc.nat(90),
    days: fc.nat(80),
  });
  const property = fc.asyncProperty(size, fc.nat(), words, (counts, seed, text) => {
    const backup = madeUpHistory(counts, SAMPLE_NOW, { seed });
    for (const record of [backup.sparks[0], backup.routineSteps[0]]) if (record) record.text = text;
    backup.meds[0]!.name = text;
    return expectRoundTrip(backup);
  });
  await fc.assert(property, { seed: 4, numRuns: 30 });
});

test("they do so for ten years of data too", () =>
  expectRoundTrip(madeUpHistory(SIZES.tenYears, SAMPLE_NOW)));

test("the version 1 backup opens whole, without the old device's notification ids", async () => {
  const file = JSON.parse(V1);
  const app = await importFile(new Phone(), V1);
  const { schemaVersion: _, exportedAt: __, settings, ...tables } = file;
  const doseLogs = file.doseLogs.map((log: object) => ({ ...log, notificationId: null }));
  const meds = file.meds.map(({ editedDay, ...med }: Backup["meds"][number]) =>
    editedDay ? { ...med, slots: [{ after: `${editedDay.date}T23:59` }] } : med,
  );
  expect(rowsOf(app.ledger.data())).toMatchObject({ ...tables, meds, doseLogs });
  expect(app.ledger.data().settings.locale).toBe(settings.locale);
});

test("a file with only the spec's fields names its doses by the local clock", async () => {
  const app = await importFile(new Phone(), JSON.stringify(SAMPLE));
  expect(rowsOf(app.ledger.data()).doseLogs[0]).toMatchObject({
    date: "2027-01-05",
    time: "09:00",
    medName: "Vitamin D",
  });
});

test("references that deleting leaves dangling are fine", () => {
  const dangling = { ...SAMPLE, routines: [], routineSteps: [], meds: [], keepers: [] };
  expect(readBackup(bytes(JSON.stringify(dangling))).doseLogs).toHaveLength(2);
});

const eachObject = (change: (entries: [string, unknown][]) => [string, unknown][]) =>
  JSON.stringify(JSON.parse(V1), (_, value) =>
    value?.constructor?.name === "Object"
      ? Object.fromEntries(change(Object.entries(value)))
      : value,
  );

test.each([
  ["a byte-order mark", `\uFEFF${V1}`],
  ["Windows line ends", V1.replaceAll("\n", "\r\n")],
  ["tabs", JSON.stringify(JSON.parse(V1), null, "\t")],
  ["another key order", eachObject((entries) => entries.reverse())],
  ["unknown fields", eachObject((entries) => [...entries, ["colour", "green"]])],
])("a backup with %s reads like a clean one", (_, text) => {
  expect(text).not.toBe(V1);
  expect(readBackup(bytes(text))).toEqual(readBackup(bytes(V1)));
});

const [spark, pick, run] = [SAMPLE.sparks[0]!, SAMPLE.oneThings[0]!, SAMPLE.routineRuns[0]!];
const fileOf = (parts: object) => JSON.stringify({ ...backupOf(), ...parts });

test.each<[string, string | Uint8Array, string]>([
  ["empty", " \n", "The file is empty."],
  ["cut short", V1.slice(0, 500), "not valid JSON"],
  [
    "in another encoding",
    Buffer.from(fileOf({ sparks: [{ ...spark, text: "café" }] }), "latin1"),
    "UTF-8",
  ],
  ["another app's", '{"todos":[]}', "not a Daily Do Reminder backup"],
  ["a bare list", "[]", "not a Daily Do Reminder backup"],
  ["too new", '{"schemaVersion":99}', "newer version"],
  ["missing a table", fileOf({ meds: undefined }), "missing: meds"],
  [
    "missing a field",
    fileOf({ sparks: [{ ...spark, text: undefined }] }),
    "missing: sparks[0].text",
  ],
  [
    "wrong in a field",
    fileOf({ sparks: [{ ...spark, status: "done" }] }),
    "wrong value: sparks[0].status",
  ],
  [
    "over a text limit",
    fileOf({ sparks: [{ ...spark, text: "a".repeat(201) }] }),
    "wrong value: sparks[0].text",
  ],
  [
    "dated 30 February",
    fileOf({ oneThings: [{ ...pick, date: "2027-02-30" }] }),
    "impossible or wrongly written: oneThings[0].date",
  ],
  ["using an id twice", fileOf({ sparks: [spark, spark] }), "Duplicate id: sparks[1].id"],
  [
    "picking twice on a day",
    fileOf({ oneThings: [pick, { ...pick, id: "b" }] }),
    "twice: oneThings[1].date",
  ],
  [
    "running a routine twice",
    fileOf({ routineRuns: [run, { ...run, id: "b" }] }),
    "twice: routineRuns[1].routineId",
  ],
  [
    "over the step limit",
    fileOf(routineOf("Long", numbered("step", 21))),
    "more than 20 steps: routines[0]",
  ],
])(
  "a file that is %s is refused with its cause, and nothing changes",
  async (_, contents, cause) => {
    const phone = new Phone().holding(SAMPLE);
    const before = rowsOf((await phone.open()).ledger.data());
    const app = await importFile(phone, contents);
    expect(app.toasts.state.getState()).toMatchObject({
      isError: true,
      detail: expect.stringContaining(cause),
    });
    expect(rowsOf((await phone.start()).ledger.data())).toEqual(before);
    expect(phone.crashes.reports.map(({ code }) => code)).toEqual(["import"]);
  },
);

test("a file over 50 MB is refused without being read", async () => {
  const phone = new Phone();
  const app = await phone.open();
  const read = jest.fn();
  phone.fileToChoose = { size: 50 * 1024 * 1024 + 1, read };
  expect(await backupActions(app).chooseBackup()).toBeNull();
  expect(read).not.toHaveBeenCalled();
  expect(app.toasts.state.getState()?.detail).toBe("The file is over 50 MB.");
});

test("deleting all data leaves no word on the disk, and no notification, undo or cached export", async () => {
  const phone = new Phone().holding(SAMPLE);
  const app = await phone.open();
  app.capture.type("half a thought");
  await backupActions(app).exportBackup();
  await app.sparks.release(["spark-0"], "letGo");
  const { undo } = app.toasts.state.getState()!;
  expect(phone.local.shown.size * phone.local.scheduled.size).toBeGreaterThan(0);
  await backupActions(app).deleteEverything();
  await undo!();
  await settle();
  expect([...phone.disk.values.values()].join()).not.toMatch(
    /thought|fern|Vitamin|Morning|nails|pottery/,
  );
  expect([phone.local.shown.size, phone.local.scheduled.size, phone.savedFiles]).toEqual([
    0,
    0,
    [],
  ]);
});

test.each([
  "2027-01-02 09:00:00Z",
  "2027-01-02T10:00:00+0100",
  "2027-01-02T04:00-05",
  "20270102T090000z",
  "2027-01-02 14:30:00,000000 +05:30",
])("an instant written %s is imported", (createdAt) => {
  const { sparks } = readBackup(bytes(fileOf({ sparks: [{ ...spark, createdAt }] })));
  expect(Date.parse(sparks[0]!.createdAt)).toBe(Date.UTC(2027, 0, 2, 9));
  expect(() =>
    readBackup(bytes(fileOf({ sparks: [{ ...spark, createdAt: "2027-01-02 09:00:00" }] }))),
  ).toThrow("impossibleDate");
});

test("the half-typed spark travels in the backup, once, and the export is noted", async () => {
  const phone = new Phone();
  const app = await phone.open();
  app.capture.type("renew libr");
  await backupActions(app).exportBackup();
  expect(app.ledger.data().settings.lastExportAt).toBe(new Date().toISOString());
  const file = phone.savedFiles[0]!.text;
  for (const one of [new Phone(), phone])
    expect((await importFile(one, file)).capture.text()).toBe("renew libr");
});

test("Delete all data keeps the language, and says that all is deleted only when it is", async () => {
  for (let nth = 1, writes = 1; nth <= writes + 1; nth++) {
    const phone = new Phone().holding({
      ...SAMPLE,
      settings: { ...SAMPLE.settings, locale: "en" },
    });
    const app = await phone.open();
    app.capture.type("half a thought");
    await settle();
    phone.disk.reset((write) => (write >= nth ? "fail" : undefined));
    await backupActions(app).deleteEverything();
    writes = phone.disk.writes;
    const isGone = !/thought|fern/.test([...phone.disk.values.values()].join());
    if (app.toasts.state.getState()?.title === "All data deleted") expect(isGone).toBe(true);
    else expect(nth).toBeLessThanOrEqual(writes);
    expect(app.ledger.data().settings.locale).toBe("en");
  }
});
