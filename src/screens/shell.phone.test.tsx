import { act, fireEvent, screen } from "expo-router/testing-library";

import * as oneThing from "@/lib/rules/one-thing";
import { OS } from "@/testing/notifee-phone";
import { Phone, withFakeClock } from "@/testing/phone";
import { SAMPLE } from "@/testing/sample";
import { openApp, pass, phoneWith, press, stored, type } from "@/testing/screens";

withFakeClock();

const hasAd = () => screen.queryByTestId("ad-slot", { includeHiddenElements: true }) !== null;

test("a fresh install shows each tab's empty state, with the ad on three of them", async () => {
  await openApp(phoneWith());
  for (const [name, words, isAdShown] of [
    ["Routines", "Group a few steps into one flow.", true],
    ["Meds", "Add a reminder.", false],
    ["Keepers", "Things you do once in a while go here.", true],
    ["Settings", /not a medical or diagnostic tool/, false],
    ["Home", "Pick one thing", true],
  ] as const) {
    fireEvent.press(screen.getByRole("tab", { name }));
    expect([screen.getAllByText(words).length, hasAd()]).toEqual([1, isAdShown]);
  }
  await press("Pick one thing");
  expect(hasAd()).toBe(false);
});

test.each([
  ["refused", () => Promise.reject(new Error("no fill"))],
  [
    "slow",
    () => new Promise<{ height: number }>((resolve) => setTimeout(resolve, 3000, { height: 50 })),
  ],
])("an ad that is %s leaves no slot and no error", async (_, request) => {
  await openApp(new Phone(OS, { ads: { request } }));
  await pass(5000);
  expect([hasAd(), screen.queryByTestId("toast")]).toEqual([false, null]);
});

test("going offline removes the ad, but not while a finger is on the screen", async () => {
  const phone = phoneWith();
  await openApp(phone);
  fireEvent(screen.getByTestId("spark-count"), "touchStart");
  act(() => phone.setOnline(false));
  await pass(5000);
  expect(hasAd()).toBe(true);
  fireEvent(screen.getByTestId("spark-count"), "touchEnd");
  await pass(1000);
  expect(hasAd()).toBe(false);
});

test("leaving an editor with typed words asks first", async () => {
  await openApp(phoneWith(), "/keepers");
  await press("New keeper");
  await type("Title", "Descale the kettle");
  await press("Close");
  await press("Keep editing");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Descale the kettle");
  await press("Close");
  await press("Discard");
  expect(screen).toHavePathname("/keepers");
});

test("a failed read shows recovery, and Try again opens everything", async () => {
  const phone = phoneWith(SAMPLE);
  phone.disk.failReads = true;
  await openApp(phone);
  await press("Try again");
  expect(screen.getByText("It still can't be opened.")).toBeOnTheScreen();
  phone.disk.failReads = false;
  await press("Try again");
  expect(screen.getByTestId("spark-count")).toHaveTextContent(/5 sparks/);
});

test("unreadable data can be replaced by a backup, after a question that says what it holds", async () => {
  const phone = phoneWith();
  phone.disk.failReads = true;
  await openApp(phone);
  phone.disk.failReads = false;
  phone.offerFile(JSON.stringify(SAMPLE));
  await press("Import backup");
  expect(screen.getByText(/7 sparks · 2 routines · 2 meds/)).toBeOnTheScreen();
  await press("Replace my data");
  await openApp(phone);
  expect(stored().sparks).toEqual(SAMPLE.sparks);
});

test("a screen that throws gives a calm page and a report, and Try again brings it back", async () => {
  const phone = phoneWith(SAMPLE);
  const quiet = jest.spyOn(console, "error").mockImplementation();
  const broken = jest.spyOn(oneThing, "pickOn").mockImplementation(() => JSON.parse("{"));
  await openApp(phone);
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  expect(phone.crashes.reports).toMatchObject([{ code: "render", screen: "(tabs)/(home)" }]);
  broken.mockRestore();
  await press("Try again");
  expect(screen.getByText("Open the tax letter")).toBeOnTheScreen();
  quiet.mockRestore();
});
