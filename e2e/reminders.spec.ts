import { MINUTE } from "@/lib/rules/calendar";
import { keeperOf, SAMPLE } from "@/testing/sample";

import { button, shown, tab, text } from "./drive";
import { comeBackAt, expect, exported, failWrites, openWith, test } from "./fixtures";

test("a monthly keeper last done on 31 January is due on the last day of February", async ({
  page,
}) => {
  await comeBackAt(page, Date.parse("2027-02-03T12:00Z"), "/keepers");
  await button(page, "New keeper").click();
  await page.getByLabel("Title").fill("Descale the kettle");
  await page.getByLabel("Repeat every").fill("0");
  await page.getByRole("radio", { name: "Months" }).click();
  await page.getByLabel("Last done", { exact: true }).fill("2027-02-04");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([
    "How often? Any whole number from 1 to 99 works.",
    "That day hasn't come yet. Try today or earlier.",
  ]);
  await page.getByLabel("Repeat every").fill("1");
  await page.getByLabel("Last done", { exact: true }).fill("2027-01-31");
  await button(page, "Save").click();
  await expect(shown(page, "keeper-row")).toContainText("Feb 28, 2027");
});

test("Done moves an overdue keeper to the bottom, says so, and logs it once", async ({ page }) => {
  await openWith(page, { ...SAMPLE, keeperLogs: [] }, "/keepers");
  const rows = shown(page, "keeper-row");
  await expect(rows.first()).toContainText("Trim nailsReady when you are");
  await button(rows.first(), "Done").dblclick({ delay: 40 });
  await expect(rows.last()).toContainText(/Trim nails.*last done today/);
  expect((await exported(page)).keeperLogs).toMatchObject([
    { keeperId: "trim-nails", doneAt: "2027-01-06" },
  ]);
});

test("Home shows three due keepers with no count of the rest, and the picker offers them all", async ({
  page,
}) => {
  await openWith(page, {
    keepers: ["A", "B", "C", "D"].map((title) =>
      keeperOf(`Keeper ${title}`, { lastDoneAt: "2026-12-01" }),
    ),
  });
  await expect(shown(page, "keeper-row")).toHaveCount(3);
  await button(page, "Pick one thing").click();
  await button(page, "Keeper D").click();
  await expect(page.getByTestId("one-thing")).toContainText("Keeper D");
});

test("with permission denied the banner shows, and a med can still be saved", async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(Notification, "permission", { value: "denied" }),
  );
  await page.goto("/meds");
  await expect(button(page.getByTestId("access-banner"), "Open system settings")).toBeVisible();
  await button(page, "New med").click();
  await page.getByLabel("Name").fill("Vitamin D");
  await button(page, "Add time").click();
  await page.getByLabel("Time 2", { exact: true }).fill("");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("What time? Add the hour and the minutes.");
  await page.getByLabel("Time 2", { exact: true }).fill("09:00");
  const mend = await failWrites(page);
  await button(page, "Save").click();
  await expect(text(page, "Couldn't save, try again")).toBeVisible();
  await expect(page.getByLabel("Name")).toHaveValue("Vitamin D");
  await mend();
  await button(page, "Save").press("Enter");
  await expect(text(page, "Next: Tomorrow, 9:00 AM")).toBeVisible();
  expect((await exported(page)).meds).toMatchObject([{ name: "Vitamin D", times: ["09:00"] }]);
});

test("while the page is open a dose notifies at its time, and Taken closes that", async ({
  page,
}) => {
  await page.addInitScript(() => {
    const open = new Set<object>();
    class Recorded {
      static permission = "granted";
      constructor(readonly title: string) {
        open.add(this);
      }
      close = () => open.delete(this);
    }
    Object.assign(window, { Notification: Recorded, openNotifications: open });
  });
  const open = () => page.evaluate<string[]>("[...openNotifications].map(({ title }) => title)");
  await page.goto("/meds/edit");
  await page.getByLabel("Name").fill("Vitamin D");
  await page.getByLabel("Time 1").fill("09:35");
  await button(page, "Save").click();
  await tab(page, "Home").click();
  await page.clock.runFor(1000);
  await page.clock.fastForward(5 * MINUTE);
  await expect(shown(page, "due-dose")).toContainText("Vitamin D");
  await expect.poll(open).toEqual(["Vitamin D"]);
  await page.evaluate("[...openNotifications][0].onclick()");
  await button(page, "Taken").click();
  await expect.poll(open).toEqual([]);
  expect((await exported(page)).doseLogs).toMatchObject([{ status: "taken" }]);
});
