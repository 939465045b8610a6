import { numbered, sparksOf } from "@/testing/sample";

import { button, capture, field, shown, tab, text } from "./drive";
import { expect, exported, failWrites, openWith, test } from "./fixtures";

test("a fresh install offers one thing, an empty field and empty lists", async ({ page }) => {
  await page.goto("/");
  await expect(text(page, "Pick one thing")).toBeVisible();
  await expect(field(page)).toHaveValue("");
  await page.getByTestId("spark-count").click();
  await expect(text(page, "Nothing waiting.")).toBeVisible();
  for (const [name, words] of [
    ["Routines", "Group a few steps into one flow."],
    ["Meds", "Add a reminder."],
    ["Keepers", "Things you do once in a while go here."],
    ["Home", "Pick one thing"],
  ] as const) {
    await tab(page, name).click();
    await expect(text(page, words)).toBeVisible();
  }
});

test("Enter clears the field, counts the spark and lists it in the inbox", async ({ page }) => {
  await page.goto("/");
  await capture(page, "call landlord");
  await expect(field(page)).toHaveValue("");
  await expect(page.getByTestId("spark-count")).toContainText("1 spark");
  await page.getByTestId("spark-count").click();
  await expect(shown(page, "spark-row")).toContainText(["call landlord"]);
  await tab(page, "Home").click();
  await expect(field(page)).toBeVisible();
});

test("50 sparks typed with no pause are 50 sparks, in order, with focus kept", async ({ page }) => {
  await page.goto("/");
  await field(page).click();
  await page.keyboard.type(`${numbered("spark", 50).join("\n")}\n\n\nthr`);
  await expect(page.getByTestId("spark-count")).toContainText("50 sparks");
  await expect(field(page)).toBeFocused();
  await page.reload();
  await expect(field(page)).toHaveValue("thr");
  expect((await exported(page)).sparks.map((spark) => spark.text)).toEqual(numbered("spark", 50));
});

test("a spark pasted at once after one that is almost the same is a second spark", async ({
  page,
}) => {
  await page.goto("/");
  await capture(page, "call Jan", "call Jon");
  await expect(page.getByTestId("spark-count")).toContainText("2 sparks");
});

test("a capture link that opens in a second tab fills the first tab's field, once", async ({
  page,
  context,
}) => {
  await page.goto("/keepers/edit");
  await page.getByLabel("Title").fill("Descale");
  const second = await context.newPage();
  await second.goto("/?capture=milk");
  await expect(text(second, "Your words are waiting in that tab")).toBeVisible();
  await expect(field(page)).toHaveValue("milk");
  await page.close();
  await expect(field(second)).toHaveValue("milk");
  await second.goto("/keepers/edit");
  await expect(second.getByLabel("Title")).toHaveValue("Descale");
});

test("an Enter that confirms a composition does not save", async ({ page }) => {
  await page.goto("/");
  await field(page).fill("买菜");
  await field(page).dispatchEvent("keydown", { key: "Enter", isComposing: true });
  await field(page).dispatchEvent("keydown", { key: "Enter", keyCode: 229 });
  await expect(field(page)).toHaveValue("买菜");
  await button(page, "Save spark").click();
  await expect(page.getByTestId("spark-count")).toContainText("1 spark");
  await expect(field(page)).toBeFocused();
});

test("a failed save returns the words, and its toast covers neither count, field nor ad", async ({
  page,
}) => {
  await page.goto("/");
  await expect(page.getByTestId("spark-count")).toContainText("0 sparks");
  const mend = await failWrites(page);
  await capture(page, "stamps");
  await expect(text(page, "Couldn't save, try again")).toBeVisible();
  await expect(field(page)).toHaveValue("stamps");
  const countTop = (await page.getByTestId("spark-count").boundingBox())!.y;
  await expect
    .poll(() => page.getByTestId("toast").evaluate((toast) => toast.getBoundingClientRect().bottom))
    .toBeLessThan(countTop);
  await mend();
  await field(page).press("Enter");
  await expect(page.getByTestId("spark-count")).toContainText("1 spark");
});

test("the field grows to four lines, a list saves a spark a line, and too much is refused", async ({
  page,
}) => {
  await page.goto("/");
  const list = "- [ ] milk\n- [ ] eggs\n\n1. jam\n2. tea\n3. rice";
  await field(page).fill(list);
  expect((await field(page).boundingBox())!.height).toBe(4 * 24 + 24);
  await field(page).press("Enter");
  await expect(text(page, "5 sparks saved")).toBeVisible();
  await button(page, "Undo").click();
  await expect(field(page)).toHaveValue(list);
  const tooMany = numbered("line", 201).join("\n");
  await capture(page, tooMany);
  await expect(page.getByRole("alert")).toContainText("more than 200 lines");
  await expect(field(page)).toHaveValue(tooMany);
  await expect(page.getByTestId("spark-count")).toContainText("0 sparks");
});

test("the capture link fills the focused field exactly, once, and saves nothing", async ({
  page,
}) => {
  const words = "50% off & more + a%20b #1 买菜";
  await page.goto("/");
  await field(page).fill("draft");
  await page.goto(`/?capture=${encodeURIComponent(words)}`);
  await expect(field(page)).toHaveValue(`draft\n${words}`);
  await expect(field(page)).toBeFocused();
  await expect(page).toHaveURL("/");
  await page.goto("/?capture=a%2520b+c");
  await expect(field(page)).toHaveValue(`draft\n${words}\na%20b c`);
  await page.keyboard.type("!");
  await page.reload();
  await expect(field(page)).toHaveValue(`draft\n${words}\na%20b c!`);
  await expect(page.getByTestId("spark-count")).toContainText("0 sparks");
});

test("sparks show exactly as typed, in rows and toasts", async ({ page }) => {
  const texts = [
    "<img src=x onerror=alert(1)>&amp;",
    "{{count}} {text} $t(tabs.home)",
    "مرحبا بالعالم",
    "👨‍👩‍👧‍👦 买菜  two  spaces",
  ];
  await openWith(page, sparksOf(...texts), "/sparks");
  for (const words of texts.reverse()) {
    const row = shown(page, "spark-row").first();
    expect(await row.getByRole("button").first().innerText()).toBe(words);
    await button(row, "Make one thing").click();
    expect(await page.getByTestId("toast").innerText()).toContain(words);
    await button(page, "Undo").click();
    await button(row, "Let go").click();
    await expect(shown(page, "spark-row").filter({ hasText: words })).toHaveCount(0);
  }
});

test("a second tab waits, and takes over with the first one's sparks", async ({
  page,
  context,
}) => {
  await page.goto("/");
  await capture(page, "first");
  const second = await context.newPage();
  await second.goto("/");
  await expect(text(second, "Already open in another tab")).toBeVisible();
  await capture(page, "second");
  await expect(page.getByTestId("spark-count")).toContainText("2 sparks");
  await page.close();
  await expect(second.getByTestId("spark-count")).toContainText("2 sparks");
});
