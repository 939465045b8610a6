import { DAY, HOUR } from "@/lib/rules/calendar";
import { isWelcomedBack } from "@/lib/rules/days-away";
import { Phone, settle, withFakeClock } from "@/testing/phone";
import { medFormOf, medOf, SAMPLE, SAMPLE_NOW } from "@/testing/sample";

import type { App } from "./app";
import { t } from "./language";

withFakeClock();

const isWelcomed = (app: App) =>
  isWelcomedBack(app.ledger.data().settings, app.clock.minute.getState());

test("a first run has no welcome, and neither has an app left open for days", async () => {
  const app = await new Phone().open();
  expect(isWelcomed(app)).toBe(false);
  await jest.advanceTimersByTimeAsync(3 * DAY + HOUR);
  expect([app.clock.minute.getState().today, isWelcomed(app)]).toEqual(["2027-01-09", false]);
});

test("reminder work in the background is not an open", async () => {
  const phone = new Phone().holding({ meds: [medOf("Iron", ["12:00"])] });
  (await phone.open()).leaveFront();
  await settle();
  for (let day = 1; day <= 4; day++) {
    jest.setSystemTime(SAMPLE_NOW + day * DAY);
    await phone.start();
    await phone.local.fireDue(Date.now());
  }
  expect(isWelcomed(await phone.open())).toBe(true);
  expect(isWelcomed(await phone.open())).toBe(true);
});

test("the language follows the device until one is chosen, and scheduled reminders follow it", async () => {
  const phone = new Phone().holding(SAMPLE);
  phone.region = { ...phone.region, languageTags: ["de-DE", "es-MX"], uses24Hours: false };
  const app = await phone.open();
  const body = () => phone.local.scheduled.get("dose/iron/2027-01-06/13:00")?.body;
  expect([t("capture.count", { count: 1 }), t("capture.count", { count: 2 })]).toEqual([
    "1 chispa",
    "2 chispas",
  ]);
  expect(body()).toMatch(/^Tu dosis \(1:00\sp/);
  phone.region = { ...phone.region, uses24Hours: true };
  await app.chooseLanguage("zh");
  await settle();
  expect([body(), app.locale.formats.getState().longDay("2027-01-06")]).toEqual([
    "13:00 的药",
    "1月6日星期三",
  ]);
});

test("with permission denied nothing is scheduled, and granting it schedules all on the next resume", async () => {
  const phone = new Phone().holding(SAMPLE);
  phone.local.access.permission = "denied";
  const app = await phone.open();
  expect([phone.local.scheduled.size, app.ledger.data().settings.notificationsGranted]).toEqual([
    0,
    false,
  ]);
  phone.local.access.permission = "granted";
  await app.enterFront();
  expect([phone.local.scheduled.size, app.ledger.data().settings.notificationsGranted]).toEqual([
    400,
    true,
  ]);
});

test("permission is asked when the first reminder is saved, and not before", async () => {
  const phone = new Phone();
  phone.local.access.permission = "undetermined";
  const app = await phone.open();
  await app.meds.save("off", medFormOf("Off", ["12:00"], { active: false }));
  expect(phone.local.access.permission).toBe("undetermined");
  await app.meds.save("iron", medFormOf("Iron", ["12:00"]));
  await settle();
  expect(phone.local.scheduled.has("dose/iron/2027-01-06/12:00")).toBe(true);
});

test("a time zone that Intl does not know gives way to the device's present offset", async () => {
  const offset = jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-330);
  const phone = new Phone().holding(SAMPLE);
  phone.region = { ...phone.region, zone: "Asia/Nowhere" };
  await phone.open();
  expect(phone.local.scheduled.get("dose/vitamin-d/2027-01-06/21:00")?.fireAt).toBe(
    Date.parse("2027-01-06T21:00+05:30"),
  );
  offset.mockRestore();
});

test("a rule that throws is a failed save, and the next change works", async () => {
  const phone = new Phone().holding(SAMPLE);
  const app = await phone.open();
  expect(await app.ledger.act(() => JSON.parse("{"))).toEqual({ saved: false, why: "saveFailed" });
  expect([app.toasts.state.getState()?.title, phone.crashes.reports.length]).toEqual([
    "Couldn't save, try again",
    1,
  ]);
  expect(await app.sparks.release(["spark-0"], "done")).toMatchObject({ saved: true });
});
