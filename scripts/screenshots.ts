import { chromium } from "@playwright/test";

import { SAMPLE_NOW } from "@/testing/sample";

import { button, field, PHONE, store, TOURED } from "../e2e/drive";
import { launchOptions } from "./chromium";
import { serve } from "./serve";

/** Draws the README's pictures of the Sparks flow from the web build. */
async function takeScreenshots() {
  const [server, browser] = await Promise.all([serve(), chromium.launch(launchOptions())]);
  const page = await browser.newPage({
    ...PHONE,
    baseURL: server.url,
    deviceScaleFactor: 2,
    reducedMotion: "reduce",
  });
  async function shoot(name: string) {
    await page.waitForTimeout(500);
    await page.screenshot({ path: `docs/images/${name}.png` });
  }

  await page.clock.install({ time: SAMPLE_NOW });
  await store(page, TOURED);
  await page.goto("/");
  await field(page).fill("Put the keys by the door");
  await shoot("capture");
  await field(page).press("Enter");
  await page.getByTestId("spark-count").click();
  await shoot("inbox");
  await button(page, "Open: Dentist").click();
  await shoot("opened");
  await page.emulateMedia({ colorScheme: "dark" });
  await button(page, "Sort a few").click();
  await page.getByTestId("sort-card").waitFor();
  await button(page, "Done").click();
  await shoot("sort");

  await browser.close();
  server.close();
}

void takeScreenshots();
