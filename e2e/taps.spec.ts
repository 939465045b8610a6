import type { Page } from "@playwright/test";

import { numbered, routineOf, SAMPLE, SAMPLE_NOW, sparksOf } from "@/testing/sample";

import { button, shown, store, text, TOUR, TOURED, visit } from "./drive";
import { drag, expect, openWith, storedRows, test } from "./fixtures";

type Spot = { name: string; x: number; y: number };

/** The lowest control of each kind in view, since sheets and toasts arrive at the foot of the screen. */
const controlsOn = (page: Page) =>
  page.evaluate(() => {
    const kinds = new Map<string, Spot>();
    const main = document.querySelector("[aria-modal]") ?? document;
    for (const one of main.querySelectorAll<HTMLElement>(
      "button:enabled, [role=checkbox], [role=radio], [role=switch]",
    )) {
      const { left, width, bottom } = one.getBoundingClientRect();
      const spot = { name: one.ariaLabel ?? one.innerText, x: left + width / 2, y: bottom - 14 };
      const kind =
        one.dataset.testid ?? (one.role === "button" ? spot.name.split(":")[0]! : one.role!);
      if (one.contains(document.elementFromPoint(spot.x, spot.y))) kinds.set(kind, spot);
    }
    return [...kinds.values()];
  });

/** The records, the path and any sheet, with what differs from run to run left out. */
async function outcomeOn(page: Page) {
  await page.clock.runFor(400);
  const state = [
    await storedRows(page),
    page.url(),
    await page.getByRole("dialog").count(),
    await page.getByRole("textbox").count(),
  ];
  return JSON.stringify(state, null, 1).replace(/[\da-f-]{36}|2027-01-06T08:\d\d:[\d.]+Z/g, "…");
}

/** Touches that carry their own times, so that a slow machine cannot part a double tap. */
async function touch(page: Page, spots: Omit<Spot, "name">[], apartMs: number) {
  const browser = await page.context().newCDPSession(page);
  const start = Date.now();
  for (const [index, { x, y }] of spots.entries()) {
    const timestamp = (start + index * apartMs) / 1000;
    await browser.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints: [{ x, y }],
      timestamp,
    });
    await browser.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
      timestamp,
    });
    await page.waitForTimeout(apartMs);
  }
  await browser.detach();
}

test.use({ hasTouch: true, reducedMotion: "reduce" });

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
]) {
  for (const [name, stop] of Object.entries(TOUR)) {
    test(`at ${viewport.width} points, a double tap on any control of ${name} does what one tap does`, async ({
      page,
    }) => {
      test.slow();
      await page.setViewportSize(viewport);
      await page.addInitScript(() =>
        Object.defineProperty(Notification, "permission", { value: "denied" }),
      );
      page.on("filechooser", () => {});
      async function afterTaps(spots: Spot[]) {
        await store(page, TOURED);
        await page.clock.setSystemTime(SAMPLE_NOW);
        await visit(page, stop);
        await page.clock.runFor(400);
        await touch(page, spots, 120);
        return outcomeOn(page);
      }
      await afterTaps([]);
      const spots = await controlsOn(page);
      expect(spots.length).toBeGreaterThan(0);
      for (const spot of spots)
        expect.soft(await afterTaps([spot, spot]), spot.name).toBe(await afterTaps([spot]));
    });
  }
}

test("a double tap on Save as 3 sparks does not undo it", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("textbox").fill(numbered("word", 60).join(" "));
  const { x, y, width } = (await button(page, "Save as 3 sparks").boundingBox())!;
  const spot = { x: x + width - 30, y: y + 24 };
  await touch(page, [spot, spot], 250);
  await expect(text(page, "3 sparks saved")).toBeVisible();
});

test("Let go on ten rows, 250 ms apart, lets ten go", async ({ page }) => {
  await openWith(page, sparksOf(...numbered("spark", 20)), "/sparks");
  const boxes = await Promise.all(
    [3, 2, 1, 0].map((row) => button(page, "Let go").nth(row).boundingBox()),
  );
  const spots = Array.from({ length: 10 }, (_, turn) => ({
    x: boxes[turn % 4]!.x + 24,
    y: boxes[turn % 4]!.y + 20,
  }));
  await touch(page, spots, 250);
  await expect(text(page, "10 let go")).toBeVisible();
});

test("a sheet is dragged away, and springs back from a short drag", async ({ page }) => {
  await openWith(page, SAMPLE, "/sparks");
  await button(page, "Add to routine").first().click();
  await drag(page, page.getByTestId("sheet-handle"), { y: 14 });
  await expect(page.getByRole("dialog")).toBeVisible();
  await drag(page, page.getByTestId("sheet-handle"), { y: 120 });
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(shown(page, "spark-row")).toHaveCount(5);
});

test("a deleted routine comes back with Undo", async ({ page }) => {
  await openWith(page, routineOf("Morning", numbered("step", 7)), "/routines/edit?id=morning");
  await button(page, "Delete routine").dblclick({ delay: 60 });
  await button(page.getByRole("dialog"), "Delete").press("Enter");
  await expect(page.getByTestId("toast")).toContainText("Routine deletedMorning");
  await button(page, "Undo").click();
  await expect(shown(page, "routine-card")).toContainText("7 steps");
});
