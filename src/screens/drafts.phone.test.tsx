import { act, fireEvent, screen } from "expo-router/testing-library";

import { DRAFT_KEY } from "@/lib/storage/disk";
import { app } from "@/lib/store/running";
import { inboxOf, withFakeClock } from "@/testing/phone";
import { SAMPLE } from "@/testing/sample";
import { openApp, openLink, pass, phoneWith, press, stored, type } from "@/testing/screens";

withFakeClock();

const UNSAVED = "Unsaved, just as you left it";
const WORDS = "half a thought ".repeat(14);

const FIELDS: [path: string, presses: string[], label: string][] = [
  ["/sparks", ["Open: Water the fern"], "Edit spark"],
  ["/sparks", ["Add to routine", "New routine"], "Name"],
  ["/", ["Change"], "Write your own"],
  ["/routines", ["New routine"], "Step 1"],
  ["/routines", ["Morning", "Edit"], "Name"],
  ["/meds", ["New med"], "Note (optional)"],
  ["/keepers", ["New keeper"], "Title"],
];

describe.each(FIELDS)("words typed on %s after %j, in %s,", (path, presses, label) => {
  async function goThere() {
    for (const name of presses) await press(name);
  }

  function expectKept() {
    expect(screen.getByLabelText(label)).toHaveDisplayValue(WORDS);
    expect(screen.getByText(UNSAVED)).toBeOnTheScreen();
  }

  test("survive a capture link and then a kill, shown as unsaved", async () => {
    const phone = phoneWith(SAMPLE);
    await openApp(phone, path);
    const before = stored();
    await goThere();
    await type(label, WORDS);
    expect(screen.queryByText(UNSAVED)).toBeNull();

    await openLink("dailydo://?capture=milk");
    expect(screen).toHavePathname("/");
    expect(
      screen.getByLabelText("Capture a spark", { includeHiddenElements: true }),
    ).toHaveDisplayValue("milk");
    await openLink(`dailydo:/${path}`);
    await goThere();
    expectKept();

    await openApp(phone, path);
    await goThere();
    expectKept();
    expect(stored()).toEqual(before);
  });
});

test("Discard drops a draft for good, and so does Save", async () => {
  const phone = phoneWith();
  await openApp(phone, "/keepers");
  for (const ending of [["Close", "Discard"], ["Save"]]) {
    await press("New keeper");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
    await type("Title", "Descale");
    for (const name of ending) await press(name);
    await openApp(phone, "/keepers");
  }
  expect(phone.disk.values.get(DRAFT_KEY)).not.toContain("Descale");
});

test("a draft that outlived its own save does not open as a new record", async () => {
  const phone = phoneWith();
  await openApp(phone, "/meds/edit");
  await type("Name", "Iron");
  phone.disk.reset((_, key) => (key === DRAFT_KEY ? "kill" : undefined));
  await press("Save");
  phone.disk.reset();
  await openApp(phone, "/meds/edit");
  expect(stored().meds).toHaveLength(1);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
});

test("saving an old draft keeps the step that was routed to the routine meanwhile", async () => {
  const phone = phoneWith(SAMPLE);
  await openApp(phone, "/routines/edit?id=laundry");
  await press("Remove: Step 1");
  await type("Step 1", "Start it");
  await openApp(phone, "/sparks");
  await press("Add to routine: Water the fern");
  await press("Laundry");
  await openApp(phone, "/routines/edit?id=laundry");
  await press("Save");
  const steps = stored().routineSteps.filter(({ routineId }) => routineId === "laundry");
  expect(steps.map(({ text }) => text)).toEqual(["Start it", "Hang them up", "Water the fern"]);
});

test("saving a keeper keeps the Done given from its notification while the editor was open", async () => {
  const phone = phoneWith(SAMPLE);
  await openApp(phone, "/keepers/edit?id=trim-nails");
  await type("Title", "Nails");
  act(() => void phone.local.tap("/keepers/trim-nails"));
  await act(() => app.keepers.done("trim-nails"));
  await press("Back");
  await press("Save");
  expect(stored().keepers[0]).toMatchObject({ title: "Nails", lastDoneAt: "2027-01-06" });
});

test("a spark's edit is saved, with Undo, by leaving it; one that is too long holds up its ways out", async () => {
  await openApp(phoneWith(SAMPLE), "/sparks");
  await press("Open: Water the fern");
  await type("Edit spark", WORDS);
  await press("Tomorrow");
  await press("Let go: Water the fern");
  expect(inboxOf(app)).toContain("Water the fern");
  await type("Edit spark", "Water the ivy");
  fireEvent.press(screen.getByRole("tab", { name: "Meds" }));
  await pass();
  expect(inboxOf(app)).toContain("Water the ivy");
  await press("Undo");
  expect(inboxOf(app)).toContain("Water the fern");
});
