import type { Locator, Page } from "@playwright/test";

import type { Backup } from "@/lib/storage/backup";
import { SAMPLE, SAMPLE_NOW, SAMPLE_ZONE, sparksOf } from "@/testing/sample";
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

export async function chooseBackup(page: Page, contents: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, "Import backup").click(),
  ]);
  await chooser.setFiles({
    name: "backup.json",
    mimeType: "application/json",
    buffer: Buffer.from(contents),
  });
}

export async function capture(page: Page, ...texts: string[]) {
  for (const words of texts) {
    await field(page).fill(words);
    await field(page).press("Enter");
  }
}

/** The sample, with enough sparks for search and Select, and some set aside. */
export const TOURED: Backup = {
  ...SAMPLE,
  sparks: [
    ...sparksOf("Film tip: Perfect Days", "Renew the passport", "Floss", "Buy stamps").sparks.map(
      (spark, index) => ({
        ...spark,
        id: `more-${index}`,
        ...[{ asideAt: spark.createdAt }, { asideAt: spark.createdAt, backOn: "2027-01-11" }][
          index
        ],
      }),
    ),
    ...SAMPLE.sparks,
    { ...SAMPLE.sparks.at(-1)!, id: "last", text: "Dentist on Friday at 3pm, (415) 555-0132" },
  ],
};

type Find = (page: Page) => Locator;

// By place and not by name, so that the tour runs in every language.
const inFirstRow =
  (index: number): Find =>
  (page) =>
    shown(page, "spark-row").first().getByRole("button").nth(index);
const inMain =
  (index: number): Find =>
  (page) =>
    page.getByRole("main").getByRole("button").nth(index);
const lastInSheet: Find = (page) => page.getByRole("dialog").getByRole("button").last();
/** In a browser, the code that reads a spark's words is fetched, and its chips come after the rest. */
const readLink: Find = (page) => page.getByRole("link");
const selecting = [inMain(2), (page: Page) => page.getByRole("checkbox").first()];

/** Every screen and sheet, each by its path and the buttons that lead to it. */
export const TOUR: Record<string, { path: string; press?: Find[]; until?: Find }> = {
  home: { path: "/" },
  inbox: { path: "/sparks" },
  opened: { path: "/sparks", press: [inFirstRow(0)], until: readLink },
  "pick-a-day": { path: "/sparks", press: [inFirstRow(0), inFirstRow(-2)] },
  chooser: { path: "/sparks", press: [inFirstRow(2)] },
  "new-routine": { path: "/sparks", press: [inFirstRow(2), lastInSheet] },
  select: { path: "/sparks", press: selecting },
  later: { path: "/sparks", press: [...selecting, inMain(-3)] },
  round: { path: "/sparks/sort", until: readLink },
  aside: { path: "/sparks/aside" },
  sorted: { path: "/sparks/sorted" },
  picker: { path: "/pick" },
  routines: { path: "/routines" },
  run: { path: "/routines/morning" },
  "routine-editor": { path: "/routines/edit?id=morning" },
  meds: { path: "/meds" },
  "med-editor": { path: "/meds/edit?id=iron" },
  "delete-med": { path: "/meds/edit?id=iron", press: [inMain(-1)] },
  "past-week": { path: "/meds/vitamin-d" },
  "marked-dose": { path: "/dose?medId=vitamin-d&date=2027-01-05&time=09:00" },
  dose: { path: "/dose?medId=vitamin-d&date=2027-01-06&time=09:00" },
  keepers: { path: "/keepers" },
  keeper: { path: "/keepers/trim-nails" },
  "did-it-earlier": { path: "/keepers/trim-nails", press: [inMain(3)] },
  "keeper-editor": { path: "/keepers/edit?id=change-the-sheets" },
  settings: { path: "/settings" },
  confirm: { path: "/settings", press: [inMain(-1)] },
  gone: { path: "/keepers/none" },
};

export async function visit(page: Page, { path, press = [], until }: (typeof TOUR)[string]) {
  await page.goto(path);
  await page.getByRole("heading", { level: 1 }).waitFor();
  for (const find of press) await find(page).press("Space");
  await until?.(page).waitFor();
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
