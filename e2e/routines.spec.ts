import { routineOf } from "@/testing/sample";

import { button, shown, tab, text } from "./drive";
import { drag, expect, openWith, test } from "./fixtures";

test("a routine is typed with Enter between steps, run, started fresh and finished", async ({
  page,
}) => {
  await page.goto("/routines");
  await button(page, "New routine").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([
    "This is still empty. A word or two will do.",
    "This is still empty. A word or two will do.",
  ]);
  await page.getByRole("textbox", { name: "Name" }).fill("Shower");
  for (const [index, step] of ["towel", "soap", "dry", ""].entries()) {
    await page.keyboard.press("Enter");
    await expect(page.getByRole("textbox", { name: `Step ${index + 1}` })).toBeFocused();
    await page.keyboard.type(step);
  }
  await button(page, "Save").dblclick({ delay: 40 });
  await expect(shown(page, "routine-card")).toContainText(["Shower3 steps"]);
  await shown(page, "routine-card").click();
  await page.getByRole("checkbox", { name: "dry" }).click();
  await page.getByRole("checkbox", { name: "towel" }).click();
  await button(page, "Start fresh").click();
  await expect(text(page, "0 of 3")).toBeVisible();
  await button(page, "Undo").click();
  await expect(text(page, "2 of 3")).toBeVisible();
  await button(page, "Finish").click();
  await expect(shown(page, "routine-card")).not.toContainText("of 3");
});

test("steps move by drag or buttons, go by swipe or button, and keep their ticks", async ({
  page,
}) => {
  await openWith(page, routineOf("Morning", ["a", "b", "c", "d", "e"]), "/routines/morning");
  await page.getByRole("checkbox", { name: "a" }).click();
  await button(page, "Edit").click();
  const rows = shown(page, "step-row");
  await drag(page, rows.first().getByTestId("drag-handle"), { y: 115 });
  await page.getByRole("textbox", { name: "Step 5" }).focus();
  await button(page, "Move up: Step 5").click();
  await drag(page, rows.first(), { x: -150 });
  await button(page, "Remove: Step 1").click();
  await button(page, "Save").click();
  await expect(page.getByRole("checkbox")).toContainText(["a", "e", "d"]);
  await expect(page.getByRole("checkbox", { checked: true })).toHaveAccessibleName("a");
});

test("a routine needs a step, and the browser's back asks before dropping an edit", async ({
  page,
}) => {
  await openWith(page, routineOf("Morning", ["a"]));
  await tab(page, "Routines").click();
  await shown(page, "routine-card").click();
  await button(page, "Edit").click();
  await button(page, "Remove: Step 1").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Add a first step, however small.");
  await page.evaluate(() => history.back());
  await button(page, "Keep editing").click();
  await expect(page).toHaveURL(/routines\/edit/);
  await page.evaluate(() => history.back());
  await button(page, "Discard").click();
  await expect(page.getByRole("checkbox")).toHaveAccessibleName("a");
});
