import { readFile } from "node:fs/promises";

import { test as base, expect, type Locator, type Page } from "@playwright/test";

import type { Backup } from "@/lib/storage/backup";
import { FakeDisk } from "@/testing/fake-disk";
import { Phone } from "@/testing/phone";
import { backupOf, SAMPLE_NOW } from "@/testing/sample";
import { rowsOf } from "@/testing/world";

import { button, store } from "./drive";

export { expect };

/** Every test starts on the sample's morning, and fails if the page throws or logs an error. */
export const test = base.extend({
  async page({ page }, run) {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    // The test clock would stamp each event as it is handled, and not as it happened.
    await page
      .context()
      .addInitScript("realStamp = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp')");
    await page.clock.install({ time: SAMPLE_NOW });
    await page.addInitScript("Object.defineProperty(Event.prototype, 'timeStamp', realStamp)");
    await run(page);
    expect(errors).toEqual([]);
  },
});

export async function openWith(page: Page, parts: Partial<Backup>, path = "/") {
  await store(page, backupOf(parts));
  await page.goto(path);
}

/** Closes the app, moves the device's clock, and opens the app again. */
export async function comeBackAt(page: Page, time: number, path = "/") {
  await page.goto("/metadata.json");
  await page.clock.setSystemTime(time);
  await page.goto(path);
}

/** What is stored, as a restart and an export show it. */
export async function exported(page: Page): Promise<Backup> {
  await page.goto("/settings");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Export backup").click(),
  ]);
  return JSON.parse(await readFile(await download.path(), "utf8"));
}

/** What is stored, read without leaving the screen. */
export async function storedRows(page: Page) {
  const phone = new Phone("web");
  phone.disk = new FakeDisk("web", await page.evaluate(() => Object.entries<string>(localStorage)));
  return rowsOf((await phone.start()).ledger.data());
}

/** Until the page next loads, or until the returned function is called. */
export async function failWrites(page: Page) {
  const original = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("full", "QuotaExceededError");
    };
  });
  return () => original.evaluate((setItem) => void (Storage.prototype.setItem = setItem));
}

export async function drag(page: Page, from: Locator, by: { x?: number; y?: number }) {
  await from.hover();
  const box = (await from.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.down();
  await page.mouse.move(x + (by.x ?? 0), y + (by.y ?? 0), { steps: 8 });
  await page.mouse.up();
}
