import { fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { app } from "@/lib/store/running";
import { inboxOf, withFakeClock } from "@/testing/phone";
import { numbered } from "@/testing/sample";
import { moveApp, openApp, pass, phoneWith, press, pressEnter, type } from "@/testing/screens";

withFakeClock();

const FIELD = "Capture a spark";
const field = () => screen.getByLabelText(FIELD);
const count = () => screen.getByTestId("spark-count");

function enter(text: string) {
  fireEvent.changeText(field(), text);
  pressEnter(FIELD, text);
}

async function openWithSlowWrites() {
  const phone = phoneWith();
  await openApp(phone);
  phone.disk.delay = (call) =>
    call === "write" ? new Promise((resolve) => setTimeout(resolve, 500)) : undefined;
}

test("50 sparks with no pause are 50 sparks, in order, and Enter keeps the keyboard", async () => {
  await openApp(phoneWith());
  for (const text of numbered("spark", 50)) enter(text);
  await pass();
  expect(inboxOf(app)).toEqual(numbered("spark", 50).reverse());
  expect(count()).toHaveTextContent(/50 sparks/);
  expect(field()).toHaveProp("submitBehavior", "submit");
});

test("a predictive keyboard that submits before its change event makes one spark", async () => {
  await openApp(phoneWith());
  pressEnter(FIELD, "stamps");
  await type(FIELD, "stamps");
  expect(inboxOf(app)).toEqual(["stamps"]);
  expect(field()).toHaveDisplayValue("");
});

test("a late autocorrection leaves one spark, and the field and draft empty", async () => {
  const phone = phoneWith();
  await openApp(phone);
  enter("buy bred");
  await type(FIELD, "buy bread");
  await openApp(phone);
  expect(inboxOf(app)).toEqual(["buy bred"]);
  expect(field()).toHaveDisplayValue("");
});

function pressKey(key: string, fieldThenHolds: string) {
  const reports = [
    () => fireEvent(field(), "keyPress", { nativeEvent: { key } }),
    () => fireEvent.changeText(field(), fieldThenHolds),
  ];
  for (const report of Platform.OS === "ios" ? reports : reports.reverse()) report();
}

test("keys that land before the native field has emptied start the next spark", async () => {
  await openApp(phoneWith());
  enter("milk");
  pressKey("e", "milke");
  pressKey("g", "milkeg");
  await pass();
  expect(inboxOf(app)).toEqual(["milk"]);
  expect(field()).toHaveDisplayValue("eg");
});

test("a spark that begins with the last one is whole, typed key by key or arriving at once", async () => {
  await openApp(phoneWith());
  enter("spark 1");
  [..."spark 10"].forEach((key, at) => pressKey(key, "spark 10".slice(0, at + 1)));
  pressEnter(FIELD, "spark 10");
  enter("spark 100");
  await pass();
  expect(inboxOf(app)).toEqual(["spark 100", "spark 10", "spark 1"]);
});

test("before Enter the field says how many sparks its lines make, and can keep them as one", async () => {
  await openApp(phoneWith());
  await type(FIELD, "12 High Street\nLeeds");
  expect(screen.getByText("This makes 2 sparks")).toBeOnTheScreen();
  await press("Keep as one");
  expect(inboxOf(app)).toEqual(["12 High Street Leeds"]);
});

test("three Enters on slow writes make one spark, and the same words typed again make two", async () => {
  await openWithSlowWrites();
  enter("water fern");
  pressEnter(FIELD, "water fern");
  pressEnter(FIELD, "");
  enter("water fern");
  await pass(20_000);
  expect(inboxOf(app)).toEqual(["water fern", "water fern"]);
});

test("on slow writes with a frozen clock, order holds and what is being typed stays", async () => {
  await openWithSlowWrites();
  const frozen = Date.now();
  app.device.now = () => frozen;
  enter("one");
  enter("two");
  await type(FIELD, "thr");
  await pass(20_000);
  expect(inboxOf(app)).toEqual(["two", "one"]);
  expect(field()).toHaveDisplayValue("thr");
});

test("a draft survives a tab change, the background and a kill", async () => {
  const phone = phoneWith();
  await openApp(phone);
  await type(FIELD, "renew libr");
  fireEvent.press(screen.getByRole("tab", { name: "Meds" }));
  await moveApp("background");
  await openApp(phone);
  expect(field()).toHaveDisplayValue("renew libr");
  expect(count()).toHaveTextContent(/0 sparks/);
});

test("blank, long and failed input each get a message, and the text is still there", async () => {
  const phone = phoneWith();
  await openApp(phone);
  await press("Save spark");
  expect(screen.getByText("Type a thought first.")).toBeOnTheScreen();
  await type(FIELD, "a".repeat(179));
  expect(screen.queryByText(/\/ 200/)).toBeNull();
  await type(FIELD, "a".repeat(180));
  expect(screen.getByText("180 / 200")).toBeOnTheScreen();

  const long = numbered("word", 40).join(" ");
  enter(long);
  expect(field()).toHaveDisplayValue(long);
  phone.disk.reset(() => "fail");
  await press("Save as 2 sparks");
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue(long);
  phone.disk.reset();
  await press("Save as 2 sparks");
  expect(inboxOf(app).join(" ")).toBe(long);
});
