import { act, fireEvent, screen } from "expo-router/testing-library";

import { DAY } from "@/lib/rules/calendar";
import { app } from "@/lib/store/running";
import { inboxOf, withFakeClock } from "@/testing/phone";
import { numbered, routineOf, SAMPLE, SAMPLE_NOW, sparksOf } from "@/testing/sample";
import { moveApp, openApp, pass, phoneWith, press, stored, type } from "@/testing/screens";

withFakeClock();

const card = () => screen.getByTestId("sort-card");

test.each<[string, string[], object]>([
  ["Done", ["Done"], { status: "released", done: true }],
  ["Let go", ["Let go"], { status: "released" }],
  ["Tomorrow", ["Open", "Tomorrow"], { status: "inbox", backOn: "2027-01-07" }],
  ["Next week", ["Open", "Next week"], { status: "inbox", backOn: "2027-01-13" }],
  ["the day it names", ["Open", "Friday, 15:00"], { backOn: "2027-01-08", remindAt: "15:00" }],
  ["Just keep it", ["Open", "Just keep it"], { status: "inbox", asideAt: expect.any(String) }],
  ["Pick a day", ["Open", "Pick a day", "Save"], { backOn: "2027-01-07" }],
  ["Make a keeper", ["Open", "Make a keeper", "Save"], { status: "routed", routedKind: "keeper" }],
])("%s takes the taps %j, and has Undo", async (_, taps, after) => {
  await openApp(phoneWith(sparksOf("vet friday 3pm")), "/sparks");
  const before = stored();
  for (const label of taps) await press(label);
  expect(screen.getByText("Nothing waiting.")).toBeOnTheScreen();
  expect(stored().sparks).toMatchObject([{ text: "vet friday 3pm", ...after }]);
  await press("Undo");
  expect(stored()).toEqual(before);
});

test.each(["worm the cat every 3 months", "desparasitar cada tres meses", "每三个月给猫驱虫"])(
  "a keeper made from %j has its interval, and cancelling changes nothing",
  async (text) => {
    await openApp(phoneWith(sparksOf(text)), "/sparks");
    for (const label of ["Open", "Make a keeper", "Close"]) await press(label);
    expect([inboxOf(app), stored().keepers]).toEqual([[text], []]);
    for (const label of ["Open", "Make a keeper", "Save"]) await press(label);
    expect(stored().keepers).toMatchObject([
      { title: text, intervalCount: 3, intervalUnit: "month" },
    ]);
  },
);

test("an opened spark's links open whole, no other scheme does, and Copy takes all its words", async () => {
  const link = `https://example.org/${"x".repeat(250)}`;
  const words = `read ${link} or ring (415) 555-0132 not javascript:alert(1)`;
  const phone = phoneWith();
  await openApp(phone);
  await type("Capture a spark", words);
  for (const label of ["Save spark", "1 spark", "Open", "Copy"]) await press(label);
  for (const one of screen.getAllByRole("link")) fireEvent.press(one);
  expect([phone.openedUrls, phone.copied]).toEqual([[link, "tel:4155550132"], [words]]);
});

test("the chooser names its spark, and says which routine already has it", async () => {
  await openApp(phoneWith({ ...sparksOf("Wake"), ...routineOf("Morning", ["wake"]) }), "/sparks");
  await press("Add to routine");
  expect(screen.getAllByText("Wake")).toHaveLength(2);
  expect(screen.getByText("1 step · Already has this step")).toBeOnTheScreen();
});

describe("Sort a few", () => {
  const EIGHTY = { ...sparksOf(...numbered("spark", 80)), ...routineOf("Morning", ["wake"]) };

  test("takes a tap a spark, ends on a calm line with no count, and Undo steps all the way back", async () => {
    await openApp(phoneWith(EIGHTY), "/sparks");
    await press("Sort a few");
    for (const label of ["Done", "Done", "Skip", "Just keep it", "Add to routine", "Morning"])
      await press(label);
    expect(screen.getByText("That's enough for now.")).toBeOnTheScreen();
    expect([inboxOf(app).length, screen.queryByText(/7[45]|76 /)]).toEqual([76, null]);
    for (const number of [76, 77, 78, 79, 80]) {
      await press("Undo");
      expect(card()).toHaveTextContent(`spark ${number}`);
    }
    expect([inboxOf(app).length, stored().routineSteps.length]).toEqual([80, 1]);
  });

  test("moves on after a keeper, a swipe and a pick that replaces another", async () => {
    await openApp(phoneWith(EIGHTY), "/sparks/sort");
    for (const label of ["Make a keeper", "Save", "Make one thing", "Make one thing"])
      await press(label);
    fireEvent(card(), "swipeableWillOpen", "left");
    await pass();
    expect(card()).toHaveTextContent("spark 76");
    expect(inboxOf(app).slice(0, 2)).toEqual(["spark 79", "spark 76"]);
  });

  test("starts each round with sparks that none has shown, after a restart too", async () => {
    const phone = phoneWith(EIGHTY);
    await openApp(phone, "/sparks/sort");
    for (let turn = 0; turn < 5; turn++) await press("Skip");
    await press("Five more");
    expect(card()).toHaveTextContent("spark 75");
    await openApp(phone, "/sparks/sort");
    expect(card()).toHaveTextContent("spark 74");
  });
});

describe("Home", () => {
  test("explains itself until there is a spark, then shows the saved words for a moment", async () => {
    await openApp(phoneWith());
    expect(screen.getByText(/Nothing here resets/)).toBeOnTheScreen();
    await type("Capture a spark", "buy 2 stamps");
    await press("Save spark");
    expect(screen.queryByText(/Nothing here resets/)).toBeNull();
    expect(screen.getByText("buy 2 stamps")).toBeOnTheScreen();
    expect(screen.getByTestId("spark-count")).toHaveTextContent(/^\D*1\D*$/);
    await pass(6000);
    expect(screen.queryByText("buy 2 stamps")).toBeNull();
  });

  test("shows neither the run nor the keeper that is today's pick a second time", async () => {
    await openApp(phoneWith(SAMPLE));
    const counts = () => ["left-off", "keeper-row"].map((id) => screen.queryAllByTestId(id).length);
    expect(counts()).toEqual([1, 1]);
    for (const [name, expected] of [
      ["Morning", [0, 1]],
      ["Trim nails", [1, 0]],
    ] as const) {
      await press("Change");
      await press(name);
      expect(counts()).toEqual(expected);
    }
  });

  test.each([3, 400])(
    "after %i days the run looks the same, and no screen says how late anything is",
    async (days) => {
      await openApp(phoneWith(SAMPLE));
      await act(() => app.sparks.setAside(["spark-0"], { day: "2027-01-07" }));
      await moveApp("background");
      jest.setSystemTime(SAMPLE_NOW + days * DAY);
      await moveApp("active");
      expect(screen.getByTestId("left-off")).toHaveTextContent(/^MorningNext: Shower2 of 4\W*$/);
      for (const label of [
        "5 sparks",
        "Set aside",
        "Back",
        "Sorted earlier",
        "Back",
        "Sort a few",
      ]) {
        expect(
          screen.queryAllByText(
            /overdue|\blate\b|missed|waited|^(?!last done).*\d+ (day|week|month|year)/i,
          ),
        ).toEqual([]);
        await press(label);
      }
      expect(card()).toHaveTextContent("Look up the evening pottery class");
    },
  );
});

test("the picker opens on the user's own words, shows a few sparks, and filters every kind", async () => {
  await openApp(phoneWith({ ...SAMPLE, ...sparksOf("Mörning walk", ...numbered("spark", 30)) }));
  await press("Change");
  expect(screen.getByLabelText("Write your own")).toHaveDisplayValue("Open the tax letter");
  expect(screen.getAllByText(/^spark /)).toHaveLength(4);
  await type("Write your own", "morn");
  expect(
    screen.getAllByText(/^M.rning|Laundry|nails|^spark /).map((one) => one.props.children),
  ).toEqual(["Morning", "Mörning walk"]);
});

test.each(["/", "/sparks/sorted", "/meds", "/meds/edit"])(
  "from %s a spark's reminder opens it, at the top of the inbox",
  async (path) => {
    const phone = phoneWith(sparksOf(...numbered("spark", 200)));
    await openApp(phone, path);
    for (let taps = 0; taps < 2; taps++) {
      act(() => void phone.local.tap("/sparks?open=spark-0"));
      await pass();
      expect(screen.getByLabelText("Edit spark")).toHaveDisplayValue("spark 1");
      await press("Close");
    }
    await press("Back");
    expect(screen).toHavePathname("/");
  },
);
