import type { Page } from "@playwright/test";

import { numbered, sparksOf } from "@/testing/sample";

import { button, shown, text } from "./drive";
import { expect, openWith, storedRows, test } from "./fixtures";

const search = (page: Page) => page.getByRole("searchbox", { name: "Search sparks" });
const editor = (page: Page) => page.getByRole("textbox", { name: "Edit spark" });

test.beforeEach(({ page }) =>
  openWith(page, sparksOf("by milk", "oat milk", "jam", ...numbered("spark", 8)), "/sparks"),
);

test("keys typed in Search go to Search, though a match is open", async ({ page }) => {
  await search(page).fill("milk");
  await text(page, "by milk").click();
  await expect(editor(page)).toBeFocused();
  await search(page).click();
  for (let presses = 0; presses < 3; presses++)
    await page.keyboard.press("Backspace", { delay: 60 });
  await expect(search(page)).toHaveValue("m");
  expect((await storedRows(page)).sparks[0]?.text).toBe("by milk");
});

test("a match that is corrected stays until the search changes, and the edit has Undo", async ({
  page,
}) => {
  await search(page).fill("by");
  await text(page, "by milk").click();
  await editor(page).fill("buy milk");
  await button(page, "Save").click();
  await expect(shown(page, "spark-row")).toContainText(["buy milk"]);
  await search(page).fill("by m");
  await expect(text(page, "No spark has those words.")).toBeVisible();
  await button(page, "Undo").click();
  await expect(shown(page, "spark-row")).toContainText(["by milk"]);
});

test("Select keeps its ticks across searches", async ({ page }) => {
  await button(page, "Select").click();
  await search(page).fill("milk");
  await expect(shown(page, "spark-row")).toHaveCount(2);
  await button(page, "Select all").click();
  await search(page).fill("jam");
  await page.getByRole("checkbox", { name: "jam" }).click();
  await button(page, "Let go").click();
  await expect(text(page, "3 let go")).toBeVisible();
});

test("Select moves no row, sets several aside under one Undo, and stays once few are left", async ({
  page,
}) => {
  const place = () => shown(page, "spark-row").nth(3).boundingBox();
  const before = await place();
  await button(page, "Select").click();
  expect(await place()).toEqual(before);
  await button(page, "Select all").click();
  await button(page, "Later").click();
  await button(page, "Next week").press("Enter");
  await expect(text(page, "11 set aside")).toBeVisible();
  await expect(search(page)).toBeVisible();
  await button(page, "Undo").click();
  expect(await place()).toEqual(before);
});

test("one search finds what waits, what is set aside and what was sorted", async ({ page }) => {
  await search(page).fill("m");
  await button(page, "Done: jam").click();
  await text(page, "oat milk").click();
  await button(page, "Just keep it").click();
  await expect(page.getByRole("heading", { level: 2 })).toHaveText([
    "Waiting",
    "Set aside",
    "Sorted earlier",
  ]);
  await expect(shown(page, "spark-row")).toContainText(["by milk", "oat milk", "jamDone"]);
});
