import { act, screen } from "expo-router/testing-library";
import { PixelRatio } from "react-native";

import { backupActions } from "@/lib/store/backup-actions";
import { t } from "@/lib/store/language";
import { app } from "@/lib/store/running";
import { withFakeClock } from "@/testing/phone";
import { SAMPLE } from "@/testing/sample";
import { pass, press, pressEnter, stored, type } from "@/testing/screens";
import { SystemPhone } from "@/testing/system-phone";
import { at } from "@/testing/world";
import { PALETTES } from "@/theme";

withFakeClock();

const PILL = "Capture a spark";
const TITLE = "Open the tax letter";
const PROMPT = ["Today's one thing", "Pick one thing", PILL];

const fontScale = jest.spyOn(PixelRatio, "getFontScale");
const statuses = () => stored().oneThings.map(({ status }) => status);

let phone: SystemPhone;

beforeEach(async () => {
  fontScale.mockReturnValue(1);
  phone = new SystemPhone().holding(SAMPLE);
  await phone.addWidget();
  phone.endProcess();
});

test("it shows today's pick and the pill in both schemes, and no med, count or ad", () => {
  expect(phone.launcher.words).toEqual(["Today's one thing", TITLE, "Start", PILL]);
  expect(phone.launcher.drawn).toMatchObject({
    light: { props: { backgroundColor: PALETTES.light.panel } },
    dark: { props: { backgroundColor: PALETTES.dark.panel } },
  });
});

test.each([
  [60, 1, 1],
  [150, 1, 4],
  [150, 2, 1],
  [200, 2, 4],
])("%i dp high with text at %i times its size, it has %i texts", async (height, scale, texts) => {
  phone.launcher.info.height = height;
  fontScale.mockReturnValue(scale);
  await phone.widgetEvent("WIDGET_RESIZED");
  expect([phone.launcher.words.length, phone.launcher.words.at(-1)]).toEqual([texts, PILL]);
});

test("Start and Done are saved with no screen, and Home has them", async () => {
  await phone.tapWidget("Start");
  phone.endProcess();
  await phone.tapWidget("Done");
  expect(phone.launcher.words).toEqual([t("oneThing.stage.done"), TITLE, PILL]);
  phone.endProcess();
  await phone.tapWidget(TITLE);
  expect(screen.getByText(t("oneThing.stage.done"))).toBeOnTheScreen();
});

test("Done on a keeper's pick marks the keeper, and Undo is there if the app is opened at once", async () => {
  await phone.launch();
  await act(() => app.oneThing.pick({ type: "keeper", id: "trim-nails" }));
  await phone.leave();
  await phone.tapWidget("Start");
  await phone.tapWidget("Done");
  expect(stored().keepers[0]?.lastDoneAt).toBe("2027-01-06");
  await phone.launch();
  await press("Undo");
  expect(stored().keepers).toEqual(SAMPLE.keepers);
  expect(phone.launcher.words).toContain("Done");
});

test("the second half of a double tap still finds Start, however late it is delivered", async () => {
  const first = phone.runWidgetTask("WIDGET_CLICK", phone.launcher.target("Start"));
  await pass(299);
  expect(statuses()).toEqual(["started"]);
  const second = phone.launcher.target("Done") ?? phone.launcher.target("Start");
  await pass(1);
  await first;
  expect(phone.launcher.words).toContain("Done");
  await pass(5000);
  await phone.widgetEvent("WIDGET_CLICK", second);
  expect(statuses()).toEqual(["started"]);
});

describe.each(["Start", "Done"])("a stale %s", (label) => {
  beforeEach(async () => {
    await phone.widgetEvent("WIDGET_UPDATE");
    if (label === "Done") await phone.tapWidget("Start");
  });

  test.each([true, false])("leaves yesterday's pick alone (process ended: %s)", async (isEnded) => {
    const before = stored().oneThings;
    if (isEnded) phone.endProcess();
    jest.setSystemTime(at("2027-01-07 00:01"));
    await phone.tapWidget(label);
    expect([stored().oneThings, phone.launcher.words]).toEqual([before, PROMPT]);
  });

  test("leaves alone the pick that took its place", async () => {
    const click = phone.launcher.target(label);
    await app.oneThing.pick({ type: "text", text: "Ring Ada" });
    if (label === "Done") await app.oneThing.start(stored().oneThings[0]!.id);
    const before = stored().oneThings;
    await phone.widgetEvent("WIDGET_CLICK", click);
    expect([stored().oneThings, phone.launcher.words[1]]).toEqual([before, "Ring Ada"]);
  });
});

test("it follows a change in the app, the language, and midnight", async () => {
  await phone.launch();
  await press("Start");
  expect(phone.launcher.words).toContain("Done");
  await act(() => app.chooseLanguage("es"));
  await pass();
  expect(phone.launcher.words).toContain("Anota una chispa");
  jest.setSystemTime(at("2027-01-06 23:59"));
  await pass(60_000);
  expect(phone.launcher.words).toContain("Elige una cosa");
});

test("days of updates turn the day and are no open, so the user is still welcomed back", async () => {
  await phone.launch();
  await phone.leave();
  for (const day of ["07", "08", "09", "10"]) {
    phone.endProcess();
    jest.setSystemTime(at(`2027-01-${day} 00:20`));
    await phone.widgetEvent("WIDGET_UPDATE");
    expect(phone.launcher.words).toEqual(PROMPT);
  }
  await phone.launch();
  expect(screen.getByText("Welcome back. Pick one thing.")).toBeOnTheScreen();
});

test("a tap on its button is no open either", async () => {
  await phone.launch();
  await phone.leave();
  const { lastOpenedAt } = app.ledger.data().settings;
  await pass(3_600_000);
  await phone.tapWidget("Start");
  expect([statuses(), app.ledger.data().settings.lastOpenedAt]).toEqual([
    ["started"],
    lastOpenedAt,
  ]);
});

test("starting and capturing never call the launcher, and leaving puts a stale widget right once", async () => {
  const asked = phone.launcher.native.getWidgetInfo.mockClear();
  jest.setSystemTime(at("2027-01-07 00:01"));
  await phone.launch();
  await type(PILL, "stamps");
  pressEnter(PILL, "stamps");
  await pass(120_000);
  expect(asked).not.toHaveBeenCalled();
  await phone.leave();
  await phone.launch();
  await phone.leave();
  expect([asked.mock.calls.length, phone.launcher.words]).toEqual([1, PROMPT]);
});

test("a failed save says so on the widget, and the next tap works", async () => {
  phone.disk.reset(() => "fail");
  await phone.tapWidget("Start");
  expect(phone.launcher.words).toEqual(["Couldn't save, try again", TITLE, "Start", PILL]);
  phone.disk.reset();
  await phone.tapWidget("Start");
  expect(phone.launcher.words).toEqual([t("oneThing.stage.started"), TITLE, "Done", PILL]);
});

test("a tap while the data cannot be read leaves the pill, and is not carried out later", async () => {
  phone.disk.failReads = true;
  await phone.tapWidget("Start");
  expect(phone.launcher.words).toEqual([PILL]);
  phone.disk.failReads = false;
  await phone.widgetEvent("WIDGET_UPDATE");
  expect([statuses(), phone.launcher.words[1]]).toEqual([["picked"], TITLE]);
});

test("Delete all data says that all is gone only once the widget is clear", async () => {
  await phone.launch();
  const { getWidgetInfo } = phone.launcher.native;
  await getWidgetInfo.withImplementation(
    () => Promise.reject(new Error("no launcher")),
    async () => await act(backupActions().deleteEverything),
  );
  expect(app.toasts.state.getState()?.title).toBe(t("backup.deletedInPart"));
  await act(backupActions().deleteEverything);
  expect(app.toasts.state.getState()?.title).toBe(t("backup.deleted"));
  expect(phone.launcher.words).toEqual(PROMPT);
});
