import { fireEvent, screen } from "expo-router/testing-library";

import { app } from "@/lib/store/running";
import { inboxOf, withFakeClock } from "@/testing/phone";
import { numbered, SAMPLE, sparksOf } from "@/testing/sample";
import { button, openApp, pass, phoneWith, stored } from "@/testing/screens";

withFakeClock();

/** Touches are timed from when the phone started. */
let uptime = 0;

async function tap(target: ReturnType<typeof button>, y: number, afterMs = 1000) {
  uptime += afterMs;
  fireEvent.press(target, { nativeEvent: { pageX: 200, pageY: y, timestamp: uptime } });
  await pass();
}

test.each([
  ["/meds/edit?id=vitamin-d", "Delete med", "Delete$"],
  ["/routines/edit?id=morning", "Delete routine", "Delete$"],
  ["/settings", "Delete all data", "Delete everything"],
])(
  "on %s a double tap on %s leaves the confirmation waiting, and a later tap there counts",
  async (path, label, confirm) => {
    await openApp(phoneWith(SAMPLE), path);
    const before = stored();
    await tap(button(label), 780);
    await tap(button(confirm), 788, 140);
    expect(stored()).toEqual(before);
    await tap(button(confirm), 788, 170);
    expect(stored()).not.toEqual(before);
  },
);

test("the second half does nothing on a new screen, a toast, or the control that has just acted", async () => {
  await openApp(phoneWith({ ...SAMPLE, routineRuns: [] }), "/routines");
  await tap(button("Morning"), 130);
  await tap(screen.getAllByTestId("step-row")[0]!, 130, 100);
  expect(stored().routineRuns).toEqual([]);
  await tap(screen.getAllByTestId("step-row")[1]!, 200);
  await tap(screen.getAllByTestId("step-row")[1]!, 200, 100);
  await tap(button("Finish"), 700);
  await tap(button("Undo"), 700, 100);
  expect(stored().routineRuns).toMatchObject([
    { checkedStepIds: ["morning-1"], finishedAt: expect.any(String) },
  ]);
});

test("nor does it close the sheet that the first half opened", async () => {
  await openApp(phoneWith(SAMPLE), "/sparks");
  await tap(button("Add to routine"), 200);
  fireEvent(screen.getByTestId("sheet-scrim"), "responderRelease", {
    nativeEvent: { pageX: 200, pageY: 200, timestamp: uptime + 100 },
  });
  await pass();
  expect(button("Morning")).toBeOnTheScreen();
});

test("ten quick taps on ten rows let ten go", async () => {
  await openApp(phoneWith(sparksOf(...numbered("spark", 10))), "/sparks");
  for (let row = 0; row < 10; row++)
    await tap(button("Let go"), 150 + 88 * (row % 5), row ? 250 : 1000);
  expect([inboxOf(app), screen.queryAllByText("10 let go").length]).toEqual([[], 1]);
});
