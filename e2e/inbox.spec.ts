import { madeUpHistory, SIZES } from "@/testing/history";
import { numbered, routineOf, SAMPLE_NOW, sparksOf } from "@/testing/sample";

import { button, field, shown, text } from "./drive";
import { drag, expect, exported, openWith, test } from "./fixtures";

const MORNING = routineOf("Morning", ["wake", "wash"]);

test("Add to routine makes the spark the last step, in two taps", async ({ page }) => {
  await openWith(page, { ...sparksOf("stretch"), ...MORNING }, "/sparks");
  await button(page, "Add to routine").click();
  await button(page, "Morning").click();
  await expect(text(page, "Added to Morning")).toBeVisible();
  const { routineSteps, sparks } = await exported(page);
  expect(routineSteps.map((step) => step.text)).toEqual(["wake", "wash", "stretch"]);
  expect(sparks).toMatchObject([{ status: "routed", routedTo: "morning" }]);
});

test("Let go takes one tap, and Undo puts the spark back", async ({ page }) => {
  await openWith(page, sparksOf("stretch"), "/sparks");
  await button(page, "Let go").click();
  await expect(text(page, "Nothing waiting.")).toBeVisible();
  await button(page, "Undo").click();
  await expect(shown(page, "spark-row")).toContainText(["stretch"]);
  expect((await exported(page)).sparks).toEqual(sparksOf("stretch").sparks);
});

test("a double tap lets one spark go, not the one that slid under the finger", async ({ page }) => {
  await openWith(page, sparksOf("a", "b", "c"), "/sparks");
  await button(page, "Let go").first().dblclick({ delay: 40 });
  await expect(page.getByTestId("toast")).toHaveText("Let gocUndo");
  await expect(shown(page, "spark-row")).toHaveCount(2);
});

test("a swipe lets go or opens the chooser, and a short one does nothing", async ({ page }) => {
  await openWith(page, sparksOf("a", "b"), "/sparks");
  const row = shown(page, "spark-row").first();
  await drag(page, row, { x: -40 });
  await drag(page, row, { x: -150 });
  await expect(page.getByTestId("toast")).toHaveText("Let gobUndo");
  await drag(page, row, { x: 150 });
  await expect(page.getByRole("dialog", { name: "Add to routine" })).toBeVisible();
});

test("the inbox keeps its place through the chooser, and cancelling changes nothing", async ({
  page,
}) => {
  await openWith(page, { ...sparksOf(...numbered("spark", 20)), ...MORNING }, "/sparks");
  const open = (name: string) =>
    page.getByRole("button", { name: `Add to routine: ${name}`, exact: true }).click();
  await open("spark 11");
  const above = text(page, "spark 12");
  const place = await above.boundingBox();
  await button(page, "Cancel").click();
  await open("spark 11");
  await button(page, "Morning").click();
  await expect(text(page, "Added to Morning")).toBeVisible();
  expect(await above.boundingBox()).toEqual(place);
});

test("an edit that does not fit survives Back and a restart, and leaving saves one that does", async ({
  page,
}) => {
  await openWith(page, sparksOf("by milk"), "/sparks");
  await text(page, "by milk").click();
  await page.keyboard.type("!");
  const input = page.getByRole("textbox", { name: "Edit spark" });
  await expect(input).toHaveValue("by milk!");
  await input.fill("m".repeat(201));
  await input.press("Enter");
  await expect(page.getByRole("alert")).toHaveText(
    "That's 201 characters. Trim it to 200 and it will fit.",
  );
  await button(page, "Back").click();
  await page.goto("/sparks");
  await expect(shown(page, "spark-row")).toContainText("by milkUnsaved: mmm");
  await text(page, "by milk").click();
  await expect(input).toHaveValue("m".repeat(201));
  await input.fill("buy milk");
  await button(page, "Back").click();
  await expect(field(page)).toBeVisible();
  expect((await exported(page)).sparks[0]?.text).toBe("buy milk");
});

test("search and Select come with the eleventh spark, and what does not fit a routine stays", async ({
  page,
}) => {
  await openWith(page, sparksOf(...numbered("spark", 10)), "/sparks");
  await expect(text(page, "spark 10")).toBeVisible();
  await expect(page.getByRole("searchbox").or(button(page, "Select"))).toHaveCount(0);
  await openWith(
    page,
    {
      ...sparksOf(...numbered("Café", 3), ...numbered("spark", 8)),
      ...routineOf("Morning", numbered("step", 18)),
    },
    "/sparks",
  );
  await page.getByRole("searchbox").fill("cafe");
  await expect(shown(page, "spark-row")).toHaveCount(3);
  await button(page, "Select").click();
  await button(page, "Select all").click();
  await button(page, "Add to routine").click();
  await button(page, "Morning").click();
  await expect(page.getByTestId("toast")).toContainText("2 added to Morning 1 stays in the inbox");
  await button(page, "Undo").click();
  await button(page, "Clear search").click();
  await button(page, "Select").click();
  await button(page, "Select all").click();
  await page.getByRole("checkbox", { name: "spark 8" }).click();
  await button(page, "Let go").click();
  await expect(text(page, "10 let go")).toBeVisible();
  await expect(shown(page, "spark-row")).toContainText(["spark 8"]);
});

test("Sorted earlier says where each went, brings back and deletes", async ({ page }) => {
  await openWith(page, { ...sparksOf("routed", "released", "picked"), ...MORNING }, "/sparks");
  await button(page, "Make one thing: picked").click();
  await button(page, "Let go: released").click();
  await button(page, "Add to routine").click();
  await button(page, "Morning").click();
  await page.goto("/routines/edit?id=morning");
  await button(page, "Delete routine").click();
  await button(page.getByRole("dialog"), "Delete").click();
  await expect(page).toHaveURL("/routines");
  await page.goto("/sparks/sorted");
  const rows = shown(page, "spark-row");
  await expect(rows).toContainText(["Added to Morning, since deleted", "Let go", "Your one thing"]);
  await expect(button(rows.last(), "Bring back")).toHaveCount(0);
  await button(page, "Bring back: routed").click();
  await button(page, "Delete for good: released").click();
  await expect(rows).toHaveCount(1);
  expect((await exported(page)).sparks.map((spark) => `${spark.text} ${spark.status}`)).toEqual([
    "routed inbox",
    "picked routed",
  ]);
});

test("the whole flow works by keyboard alone, and focus moves to the next row", async ({
  page,
}) => {
  await openWith(page, MORNING);
  async function tabTo(name: RegExp, key = "Tab") {
    const target = page
      .getByRole("button", { name })
      .or(page.getByRole("textbox", { name }))
      .or(page.getByRole("checkbox", { name }))
      .or(page.getByRole("tab", { name }));
    await target.first().waitFor();
    for (
      let presses = 0;
      presses < 25 && !(await target.and(page.locator(":focus")).count());
      presses++
    )
      await page.keyboard.press(key);
    await expect(page.locator(":focus")).toBeVisible();
    await expect(target.and(page.locator(":focus"))).toHaveCount(1);
  }
  async function activate(name: RegExp, key?: string) {
    await tabTo(name, key);
    await page.keyboard.press("Space");
  }
  await tabTo(/Capture a spark/);
  await page.keyboard.type("a\nb\nc\n");
  await activate(/3 sparks/, "Shift+Tab");
  await activate(/Let go: c/);
  await expect(button(page, "Open: b")).toBeFocused();
  await activate(/Add to routine: b/);
  await page.getByRole("dialog").waitFor();
  await page.keyboard.press("Escape");
  await expect(button(page, "Add to routine: b")).toBeFocused();
  await page.keyboard.press("Enter");
  await activate(/^Morning/);
  await expect(button(page, "Open: a")).toBeFocused();
  await activate(/Make one thing/);
  await expect(page.locator(":focus")).toHaveText("Nothing waiting.");
  await activate(/Undo/);
  await activate(/Routines/);
  await activate(/^Morning/, "Shift+Tab");
  await activate(/^b$/);
  await expect(text(page, "1 of 3")).toBeVisible();
});

test("10,000 sparks are searched and scrolled with a few screenfuls of elements", async ({
  page,
}) => {
  const { sparks } = madeUpHistory(SIZES.large, SAMPLE_NOW, { sortedShare: 0 });
  sparks[0]!.text = "the very first thought";
  await openWith(page, { sparks }, "/sparks");
  await shown(page, "spark-row").first().hover();
  await page.clock.runFor(3000);
  expect(await shown(page, "spark-row").count()).toBeLessThan(30);
  for (let turn = 0; turn < 15; turn++) await page.mouse.wheel(0, 1500);
  await expect(shown(page, "spark-row").first()).toBeAttached();
  expect(await page.locator("*").count()).toBeLessThan(1500);
  await page.getByRole("searchbox").fill("very first");
  await expect(text(page, "the very first thought")).toBeInViewport();
});
