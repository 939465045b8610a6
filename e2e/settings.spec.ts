import { SAMPLE } from "@/testing/sample";

import { button, chooseBackup, field, tab, text } from "./drive";
import { expect, exported, openWith, test } from "./fixtures";

const recordsOf = (backup: object) => ({ ...backup, exportedAt: undefined, settings: undefined });

test("the ad is on Home and not on Meds, and offline it leaves no slot and no error", async ({
  page,
  context,
}) => {
  await page.goto("/");
  const ad = page.getByTestId("ad-slot");
  await expect(ad).toBeVisible();
  await tab(page, "Meds").click();
  await expect(ad).toHaveCount(0);
  await tab(page, "Home").click();
  const withAd = (await field(page).boundingBox())!.y;
  await context.setOffline(true);
  await expect(ad).toHaveCount(0);
  expect((await field(page).boundingBox())!.y).toBeGreaterThan(withAd + 50);
  await expect(page.getByTestId("toast").or(page.getByRole("alert"))).toHaveCount(0);
});

test("a malformed backup gets an error and changes nothing", async ({ page }) => {
  await openWith(page, SAMPLE);
  const before = await exported(page);
  await chooseBackup(page, JSON.stringify(before).slice(0, -20));
  await expect(page.getByTestId("toast")).toContainText("not valid JSON");
  expect(recordsOf(await exported(page))).toEqual(recordsOf(before));
});

test("export, delete all and import carry everything over", async ({ page }) => {
  await openWith(page, SAMPLE);
  await field(page).fill("half a thought");
  const before = await exported(page);
  await button(page, "Delete all data").click();
  await button(page, "Delete everything").click();
  await tab(page, "Home").click();
  await expect(page.getByTestId("spark-count")).toContainText("0 sparks");
  await expect(field(page)).toHaveValue("");
  await tab(page, "Settings").click();
  await chooseBackup(page, `\uFEFF${JSON.stringify(before, null, 2)}`);
  await button(page, "Replace my data").click();
  await expect(text(page, "Backup imported")).toBeVisible();
  expect(recordsOf(await exported(page))).toEqual(recordsOf(before));
});

test.describe("on a Spanish device", () => {
  test.use({ locale: "es-ES" });

  test("the app is in Spanish until another language is chosen, which holds at once and after a restart", async ({
    page,
  }) => {
    await openWith(page, SAMPLE);
    await expect(text(page, "miércoles, 6 de enero")).toBeVisible();
    await expect(text(page, "Hoy, 9:00")).toBeVisible();
    await tab(page, "Ajustes").click();
    await page.getByRole("radio", { name: "简体中文" }).click();
    await tab(page, "首页").click();
    await expect(text(page, "1月6日星期三")).toBeVisible();
    await expect(page.getByRole("textbox", { name: "记下一个闪念" })).toBeVisible();
    await page.reload();
    await expect(page.getByTestId("spark-count")).toContainText("5 个闪念");
    await expect(page.locator("html")).toHaveAttribute("lang", "zh-Hans");
  });
});
