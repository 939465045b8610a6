import type { Locator, Page } from "@playwright/test";

import type { Backup } from "@/lib/storage/backup";
import { SAMPLE_NOW, SAMPLE_ZONE } from "@/testing/sample";
import { storedValues } from "@/testing/stored";

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  timezoneId: SAMPLE_ZONE,
};

export const field = (page: Page) => page.getByRole("textbox", { name: "Capture a spark" });
export const tab = (page: Page, name: string) => page.getByRole("tab", { name });
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

/** A button by its label, with or without what it is about. */
export const button = (within: Page | Locator, label: string) =>
  within.getByRole("button", {
    name: new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}(?![a-z])`),
  });

/** Puts a backup's records in the browser's storage, as if it had been imported at `now`. */
export async function store(page: Page, backup: Backup, now = SAMPLE_NOW) {
  await page.goto("/metadata.json");
  await page.evaluate(
    (values) => {
      localStorage.clear();
      for (const [key, value] of values) localStorage.setItem(key, value);
    },
    storedValues(backup, now, SAMPLE_ZONE),
  );
}

export async function capture(page: Page, ...texts: string[]) {
  for (const words of texts) {
    await field(page).fill(words);
    await field(page).press("Enter");
  }
}

/** Every screen and sheet of the sample, each by its path and the first of a button to press. */
export const TOUR: Record<string, { path: string; press?: (page: Page) => Locator }> = {
  home: { path: "/" },
  inbox: { path: "/sparks" },
  chooser: {
    path: "/sparks",
    press: (page) => shown(page, "spark-row").getByRole("button").nth(1),
  },
  rewording: {
    path: "/sparks",
    press: (page) => shown(page, "spark-row").getByRole("button").first(),
  },
  sorted: { path: "/sparks/sorted" },
  picker: { path: "/pick" },
  routines: { path: "/routines" },
  run: { path: "/routines/morning" },
  "routine-editor": { path: "/routines/edit?id=morning" },
  meds: { path: "/meds" },
  "med-editor": { path: "/meds/edit?id=iron" },
  dose: { path: "/dose?medId=vitamin-d&date=2027-01-06&time=09:00" },
  keepers: { path: "/keepers" },
  keeper: { path: "/keepers/trim-nails" },
  "keeper-editor": { path: "/keepers/edit?id=change-the-sheets" },
  settings: { path: "/settings" },
  confirm: {
    path: "/settings",
    press: (page) => page.getByRole("main").getByRole("button").last(),
  },
  gone: { path: "/keepers/none" },
};

export async function visit(page: Page, { path, press }: (typeof TOUR)[string]) {
  await page.goto(path);
  await page.getByRole("heading", { level: 1 }).waitFor();
  await press?.(page).click();
  await page.evaluate(() => document.fonts.ready);
}

/** Doubles text as a phone's largest setting does, where the tab labels shrink again to fit. */
export const doubleTextSize = (page: Page) =>
  page.evaluate(() => {
    for (const label of document.querySelectorAll<HTMLElement>("[role=tab] > [dir]"))
      label.style.font = getComputedStyle(label).font;
    for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      if (!(rule instanceof CSSStyleRule) || rule.style.fontFamily) continue;
      for (const size of ["fontSize", "lineHeight"] as const) {
        if (rule.style[size].endsWith("px"))
          rule.style[size] = `${2 * parseFloat(rule.style[size])}px`;
      }
    }
  });
