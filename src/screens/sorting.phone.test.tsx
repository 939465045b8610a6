import { fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { DAY } from "@/lib/rules/calendar";
import { app } from "@/lib/store/running";
import { inboxOf, withFakeClock } from "@/testing/phone";
import { numbered, routineOf, SAMPLE, sparksOf } from "@/testing/sample";
import {
  moveApp,
  openApp,
  pass,
  phoneWith,
  press,
  pressEnter,
  stored,
  type,
} from "@/testing/screens";

withFakeClock();

const stepTexts = () => stored().routineSteps.map(({ text }) => text);

test("a spark reaches a routine in two taps, and is still there after a restart", async () => {
  const phone = phoneWith({ ...sparksOf("stretch"), ...routineOf("Morning", ["wake", "wash"]) });
  await openApp(phone, "/sparks");
  await press("Add to routine");
  await press("Morning");
  expect(screen.getByText("Nothing waiting.")).toBeOnTheScreen();
  await openApp(phone, "/routines/morning");
  expect(screen.getAllByRole("checkbox").at(-1)).toHaveTextContent("stretch");
});

test("a long spark asks for a shorter step, and one for a full routine stays with the reason", async () => {
  const long = "water the 🌱 ".repeat(12) + "today!";
  await openApp(
    phoneWith({ ...sparksOf("second", long), ...routineOf("Morning", numbered("step", 19)) }),
    "/sparks",
  );
  await press("Add to routine");
  await press("Morning");
  expect(screen.getByLabelText("Step")).toHaveDisplayValue(`${"water the 🌱 ".repeat(6)}water`);
  await press("Save");
  await press("Add to routine");
  await press("Morning");
  expect(screen.getByText("1 stays in the inbox: a routine holds 20 steps.")).toBeOnTheScreen();
  expect([inboxOf(app), stored().sparks[1]?.text, stepTexts().length]).toEqual([
    ["second"],
    long,
    20,
  ]);
  await press("Edit: Morning");
  expect(screen).toHavePathname("/routines/edit");
});

test("Let go takes one tap and moves the screen reader to the next row; Undo brings it back", async () => {
  const moveFocus = jest.spyOn(AccessibilityInfo, "sendAccessibilityEvent").mockImplementation();
  await openApp(phoneWith(sparksOf("a", "b", "c")), "/sparks");
  await press("Let go: b");
  await pass(400);
  expect(moveFocus.mock.calls.at(-1)).toMatchObject([
    { props: { accessibilityLabel: "Open: a" } },
    "focus",
  ]);
  await press("Undo");
  expect(inboxOf(app)).toEqual(["c", "b", "a"]);
});

test("swiping is a shortcut for Let go and Add to routine", async () => {
  await openApp(phoneWith(sparksOf("a", "b")), "/sparks");
  fireEvent(screen.getAllByTestId("spark-row")[0]!, "swipeableWillOpen", "left");
  await pass(400);
  fireEvent(screen.getAllByTestId("spark-row")[0]!, "swipeableWillOpen", "right");
  await press("New routine");
  await press("Save");
  expect(screen.getByText("This is still empty. A word or two will do.")).toBeOnTheScreen();
  await type("Name", "Evening");
  await press("Save");
  expect([stored().sparks.map(({ status }) => status), stepTexts()]).toEqual([
    ["routed", "released"],
    ["a"],
  ]);
});

test("tapping the text edits it in place", async () => {
  await openApp(phoneWith(sparksOf("by milk")), "/sparks");
  await press("Open: by milk");
  pressEnter("Edit spark", "buy milk");
  await pass();
  expect(screen.getByLabelText("Open: buy milk")).toBeOnTheScreen();
});

test("the routine editor adds, drags, swipes and saves steps, and keeps the form when saving fails", async () => {
  const phone = phoneWith(routineOf("Morning", ["a", "b", "c"]));
  await openApp(phone, "/routines/edit?id=morning");
  fireEvent(screen.getAllByTestId("step-row")[0]!, "reorder", { from: 0, to: 2 });
  fireEvent(screen.getAllByTestId("step-row")[0]!, "swipeableWillOpen", "left");
  await press("Add step");
  await type("Step 3", "x".repeat(81));
  await press("Save");
  expect(
    screen.getByText("That's 81 characters. Trim it to 80 and it will fit."),
  ).toBeOnTheScreen();
  await type("Step 3", "d");
  phone.disk.reset(() => "fail");
  await press("Save");
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  phone.disk.reset();
  await press("Save");
  await pass(400);
  fireEvent.press(screen.getByTestId("routine-card"));
  expect(
    screen.getAllByRole("checkbox").map((row) => row.findByType("Text" as never).props.children),
  ).toEqual(["c", "a", "d"]);
});

test("a list pasted into a step becomes steps, in its place", async () => {
  await openApp(phoneWith(routineOf("Morning", ["a", "b"])), "/routines/edit?id=morning");
  await type("Step 1", "1. Sort\n2. Wash\n3. Dry");
  await press("Save");
  const steps = [...stored().routineSteps].sort((a, b) => a.order - b.order);
  expect(steps.map(({ text }) => text)).toEqual(["Sort", "Wash", "Dry", "b"]);
});

test("Start on a routine pick is warm and opens its run; Done leaves the run alone", async () => {
  const phone = phoneWith({ ...SAMPLE, oneThings: [] });
  await openApp(phone);
  await press("Pick one thing");
  await press("Morning");
  await press("Start");
  expect(screen).toHavePathname("/routines/morning");
  await press("Back");
  await press("Done");
  expect(phone.haptics).toEqual(["light", "warm", "warm"]);
  expect(stored()).toMatchObject({
    oneThings: [{ status: "done" }],
    routineRuns: [{ finishedAt: null }],
  });
});

test("resuming after 300 days shows the welcome and the offer, and nothing was reset", async () => {
  await openApp(phoneWith(SAMPLE));
  await moveApp("background");
  jest.setSystemTime(Date.now() + 300 * DAY);
  await moveApp("active");
  expect(screen.getByText("Welcome back. Pick one thing.")).toBeOnTheScreen();
  expect(screen.getAllByTestId("due-dose")).toHaveLength(1);
  await press("Carry over");
  expect(screen.queryByText("Welcome back. Pick one thing.")).toBeNull();
  expect(stored().routineRuns).toEqual(SAMPLE.routineRuns);
});
