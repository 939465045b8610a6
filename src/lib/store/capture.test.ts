import { DRAFT_KEY, ROOT_KEY } from "@/lib/storage/disk";
import type { Platform } from "@/testing/fake-disk";
import { inboxOf, Phone, settle, withFakeClock } from "@/testing/phone";
import { numbered, sparksOf } from "@/testing/sample";

import { createApp, type App } from "./app";

withFakeClock();

const fieldOf = (app: App) => app.capture.text();
const wait = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));

test("50 sparks entered with no pause on a slow disk are 50 sparks, in order", async () => {
  const phone = new Phone("ios");
  const app = await phone.open();
  phone.disk.delay = () => wait(20);
  for (const text of numbered("spark", 50)) app.capture.submit(text);
  await jest.advanceTimersByTimeAsync(30_000);
  phone.disk.delay = () => undefined;
  expect(inboxOf(await phone.start())).toEqual(numbered("spark", 50).reverse());
  expect(phone.haptics).toHaveLength(50);
  expect(phone.announcements.at(-1)).toBe("Saved: spark 50. 50 sparks waiting");
});

test("a capture made before a slow first read joins the stored sparks and the stored draft", async () => {
  const phone = new Phone().holding(sparksOf("a", "b", "c"));
  phone.disk.values.set(DRAFT_KEY, JSON.stringify({ text: "old draft", submitted: [] }));
  phone.disk.delay = (call) => (call === "read" ? wait(500) : undefined);
  const app = createApp(phone.device());
  app.capture.submit("d");
  app.capture.type("typed");
  await jest.advanceTimersByTimeAsync(5000);
  phone.disk.delay = () => undefined;
  const restarted = await phone.start();
  expect([inboxOf(restarted), fieldOf(restarted)]).toEqual([
    ["d", "c", "b", "a"],
    "old draft\ntyped",
  ]);
});

test("failed saves return their words, in order, above what was typed since", async () => {
  const phone = new Phone();
  const app = await phone.open();
  phone.disk.reset((_, key) => (key === ROOT_KEY ? "fail" : undefined));
  app.capture.submit("one");
  app.capture.submit("two");
  app.capture.type("thr");
  await settle();
  expect([fieldOf(app), inboxOf(app)]).toEqual(["one\ntwo\nthr", []]);
  expect(app.toasts.state.getState()?.title).toBe("Couldn't save, try again");
  expect(phone.crashes.reports.map(({ code }) => code)).toEqual(["save"]);
});

describe.each<Platform>(["android", "ios", "web"])(
  "on %s, wherever the app dies or a write fails",
  (platform) => {
    async function expectOnce(
      words: string,
      act: (app: App) => unknown,
      first: (app: App) => unknown,
    ) {
      for (const fault of ["kill", "fail"] as const) {
        for (let nth = 1, writes = 1; nth <= writes; nth++) {
          const phone = new Phone(platform);
          const app = await phone.open();
          first(app);
          await settle();
          phone.disk.reset((write) => (write === nth ? fault : undefined));
          act(app);
          await settle();
          writes = phone.disk.writes + Number(phone.disk.isKilled);
          phone.disk.reset();
          const restarted = await phone.start();
          expect([...inboxOf(restarted), fieldOf(restarted)].join("\n").trim()).toBe(words);
        }
      }
    }

    test("entered words are a spark or in the draft, exactly once", () =>
      expectOnce(
        "milk",
        (app) => app.capture.submit("milk"),
        (app) => app.capture.type("milk"),
      ));

    test("so are the words of a list that is being undone", () =>
      expectOnce(
        "milk\neggs",
        (app) => app.toasts.state.getState()!.undo!(),
        (app) => app.capture.submit("milk\neggs"),
      ));
  },
);

test("Undo after a pasted list puts the text back as it was pasted", async () => {
  const app = await new Phone().open();
  app.capture.submit("- milk\n- eggs");
  await settle();
  expect(app.toasts.state.getState()?.title).toBe("2 sparks saved");
  app.capture.type("jam");
  await app.toasts.state.getState()!.undo!();
  expect([inboxOf(app), fieldOf(app)]).toEqual([[], "- milk\n- eggs\njam"]);
});

test("a huge paste stays in the field and cannot make the app unreadable", async () => {
  const phone = new Phone("android");
  const app = await phone.open();
  expect(app.capture.submit("字".repeat(3_000_000))).toBe(false);
  await settle();
  expect(fieldOf(app)).toHaveLength(3_000_000);
  expect(fieldOf(await phone.start())).toHaveLength(200_000);
});

test("a damaged draft comes back as text", async () => {
  const phone = new Phone();
  phone.disk.values.set(DRAFT_KEY, '{"text":"renew libr');
  expect(fieldOf(await phone.start())).toContain("renew libr");
});

test("a version 1 draft opens with its text, and its unfinished submission is saved", async () => {
  const phone = new Phone();
  const submitted = [{ text: "milk", sparks: [{ id: "milk", text: "milk" }] }];
  phone.disk.values.set(DRAFT_KEY, JSON.stringify({ text: "renew libr", submitted }));
  await phone.start();
  const app = await phone.start();
  expect([inboxOf(app), fieldOf(app)]).toEqual([["milk"], "renew libr"]);
});
