import { screen } from "expo-router/testing-library";

import { app } from "@/lib/store/running";
import { withFakeClock } from "@/testing/phone";
import { numbered, SAMPLE, sparksOf } from "@/testing/sample";
import { openApp, pass, phoneWith, press, stored, type } from "@/testing/screens";

withFakeClock();

const HIDDEN_TOO = { includeHiddenElements: true };
const idle = () => pass(500);

async function capture(text: string) {
  void app.capture.submit(text);
  await pass();
}

test("the inbox is mounted out of reach, and opens on what was captured since", async () => {
  await openApp(phoneWith(sparksOf(...numbered("spark", 10))));
  await idle();
  expect(screen).toHavePathname("/");
  expect(screen.queryAllByTestId("spark-row", HIDDEN_TOO)).not.toEqual([]);
  expect(screen.queryAllByTestId("spark-row")).toEqual([]);

  await capture("the eleventh");
  await press("11 sparks");
  expect(screen.getAllByTestId("spark-row")[0]).toHaveTextContent(/^the eleventh/);
  expect(screen.getByLabelText("Search sparks")).toBeOnTheScreen();
});

test("the picker opens on today's pick as it is by then", async () => {
  await openApp(phoneWith(SAMPLE));
  await idle();
  const field = () => screen.getByLabelText("Write your own", HIDDEN_TOO);
  expect(field()).toHaveDisplayValue("Open the tax letter");
  await press("Clear");
  await press("Pick one thing");
  expect(field()).toHaveDisplayValue("");
  await press("Laundry");
  expect(screen).toHavePathname("/");
  expect(stored().oneThings).toMatchObject([{ title: "Laundry" }]);
});

test("a preloaded editor takes the keyboard only once it opens, and guards its words", async () => {
  await openApp(phoneWith(), "/keepers");
  await idle();
  expect(screen.getByLabelText("Title", HIDDEN_TOO)).toHaveProp("autoFocus", false);
  await press("New keeper");
  expect(screen.getByLabelText("Title")).toHaveProp("autoFocus", true);
  await type("Title", "Descale");
  await idle();
  await press("Close");
  await press("Keep editing");
  await press("Save");

  await idle();
  await press("New keeper");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
  await type("Title", "Defrost");
  await press("Save");
  expect(stored().keepers).toMatchObject([{ title: "Descale" }, { title: "Defrost" }]);
});

test("a record opens in its own editor, not in the blank one that was preloaded", async () => {
  await openApp(phoneWith(SAMPLE), "/meds");
  await idle();
  await press("Iron");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Iron");
  await type("Name", "Zinc");
  await press("Save");
  expect(stored().meds).toMatchObject([{ name: "Vitamin D" }, { name: "Zinc" }]);
});

test("an editor is dropped once the screen that leads to it is left", async () => {
  await openApp(phoneWith(SAMPLE), "/routines");
  await idle();
  expect(screen.queryByLabelText("Step 1", HIDDEN_TOO)).not.toBeNull();
  await press("Morning");
  await idle();
  expect(screen).toHavePathname("/routines/morning");
  expect(screen.queryByLabelText("Step 1", HIDDEN_TOO)).toBeNull();
});
