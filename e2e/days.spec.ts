import type { Page } from "@playwright/test";

import { DAY, HOUR } from "@/lib/rules/calendar";
import { SAMPLE, SAMPLE_NOW, sparksOf } from "@/testing/sample";

import { button, field, shown, tab, text } from "./drive";
import { comeBackAt, expect, exported, openWith, test } from "./fixtures";

const WELCOME = "Welcome back. Pick one thing.";

async function expectCalmReturn(page: Page, isWelcomed: boolean) {
  await expect(page.getByTestId("spark-count")).toContainText("5 sparks");
  await expect(text(page, WELCOME)).toHaveCount(Number(isWelcomed));
  await expect(field(page)).toHaveValue("half a thou");
  expect(await shown(page, "due-dose").count()).toBeLessThanOrEqual(SAMPLE.meds.length);
  for (const name of ["Meds", "Keepers", "Routines"]) {
    await tab(page, name).click();
    await expect(page.getByRole("heading", { name, level: 1 })).toBeVisible();
    await expect(page.locator("body")).not.toContainText(/missed|overdue|\blate\b|streak/i);
  }
  await expect(shown(page, "routine-card").first()).toContainText("2 of 4");
}

test("One Thing goes from picked to started to done, with its times", async ({ page }) => {
  await page.goto("/");
  await button(page, "Pick one thing").click();
  await page.getByRole("textbox", { name: "Write your own" }).fill("Laundry");
  await page.keyboard.press("Enter");
  await expect(page.getByTestId("one-thing")).toContainText("Laundry");
  expect((await exported(page)).oneThings).toMatchObject([{ status: "picked", startedAt: null }]);
  await page.goto("/");
  await button(page, "Start").dblclick({ delay: 40 });
  await expect(text(page, "Started. That was the hard part.")).toBeVisible();
  expect((await exported(page)).oneThings).toMatchObject([{ status: "started", doneAt: null }]);
  await page.goto("/");
  await button(page, "Done").click();
  const today = expect.stringMatching(/^2027-01-06T/);
  expect((await exported(page)).oneThings).toMatchObject([
    { title: "Laundry", date: "2027-01-06", status: "done", startedAt: today, doneAt: today },
  ]);
});

for (const days of [2, 3, 4, 90, 400, -5]) {
  test(`${days} days later nothing is reset, and ${days >= 3 ? "the" : "no"} welcome shows`, async ({
    page,
  }) => {
    await openWith(page, SAMPLE);
    await field(page).fill("half a thou");
    await comeBackAt(page, SAMPLE_NOW + days * DAY);
    await expectCalmReturn(page, days >= 3);
  });
}

test("three calendar days across daylight saving count, though they are under 48 hours", async ({
  page,
}) => {
  await openWith(page, SAMPLE);
  await comeBackAt(page, Date.parse("2027-03-26T23:30+01:00"));
  await field(page).fill("half a thou");
  await comeBackAt(page, Date.parse("2027-03-29T00:10+02:00"));
  await expect(text(page, WELCOME)).toBeVisible();
  await page.reload();
  await expectCalmReturn(page, true);
});

test("Home moves on at midnight, offers the carry-over, and Not now returns its spark", async ({
  page,
}) => {
  await openWith(page, sparksOf("post the letter"), "/sparks");
  await button(page, "Make one thing").click();
  await button(page, "Back").click();
  await expect(page.getByTestId("spark-count")).toContainText("0 sparks");
  await page.clock.fastForward(15 * HOUR);
  await expect(text(page, "Thursday, January 7")).toBeVisible();
  await expect(page.getByTestId("one-thing")).toContainText(
    /Carry over\?.*post the letterCarry overPick one thing/,
  );
  await button(page, "Not now").click();
  await expect(page.getByTestId("spark-count")).toContainText("1 spark");
  await page.reload();
  await expect(page.getByTestId("one-thing")).not.toContainText("Carry over");
});
