import { DAY } from "@/lib/rules/calendar";
import { numbered, SAMPLE_NOW, sparksOf } from "@/testing/sample";

import { button, capture, shown, text } from "./drive";
import { comeBackAt, drag, expect, openWith, storedRows, test } from "./fixtures";

test("a round is sorted by keyboard and by swipe, and Undo steps back", async ({ page }) => {
  await openWith(page, sparksOf(...numbered("spark", 6)), "/sparks");
  await button(page, "Sort a few").press("Enter");
  const card = shown(page, "sort-card");
  await expect(card).toHaveText("spark 6");
  await button(page, "Done").press("Space");
  await expect(card).toHaveText("spark 5");
  await page.keyboard.press("Space");
  await expect(card).toHaveText("spark 4");
  await page.keyboard.press("Shift+Tab");
  await expect(button(page, "Skip")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(card).toHaveText("spark 3");
  await drag(page, card, { x: -130 });
  await expect(card).toHaveText("spark 2");
  await button(page, "Undo").press("Enter");
  await expect(card).toHaveText("spark 3");
  await button(page, "Tomorrow").press("Enter");
  await expect(card).toHaveText("spark 2");
  await button(page, "Just keep it").press("Enter");
  await expect(page.locator(":focus")).toContainText("That's enough for now.");
  await button(page, "Five more").press("Enter");
  await expect(card).toHaveText("spark 1");
});

test("the day in a spark's words takes two taps, and it is back on top after an absence", async ({
  page,
}) => {
  await page.goto("/");
  await capture(page, "dentist friday", "buy milk");
  await button(page, "2 sparks").click();
  await button(page, "Open: dentist").press("Enter");
  await button(page, "Friday").click();
  await expect(shown(page, "spark-row")).toContainText(["buy milk"]);
  await expect(shown(page, "spark-row")).toHaveCount(1);
  await comeBackAt(page, SAMPLE_NOW + 40 * DAY, "/sparks");
  await expect(shown(page, "spark-row")).toContainText(["dentist friday", "buy milk"]);
});

test("a keeper whose words name its interval takes three taps", async ({ page }) => {
  await openWith(page, sparksOf("worm the cat every 3 months"), "/sparks");
  await button(page, "Open").press("Enter");
  await button(page, "Make a keeper").click();
  await expect(page.getByRole("radio", { name: "Months" })).toBeChecked();
  await button(page, "Save").click();
  await expect(text(page, "Nothing waiting.")).toBeVisible();
  expect(await storedRows(page)).toMatchObject({
    keepers: [{ intervalCount: 3, intervalUnit: "month" }],
    sparks: [{ status: "routed" }],
  });
});
