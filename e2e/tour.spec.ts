import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { backupOf } from "@/testing/sample";

import { button, doubleTextSize, store, TOUR, TOURED, visit } from "./drive";
import { expect, test } from "./fixtures";

async function expectAccessible(page: Page, screen: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
      screen,
    )
    .toEqual([]);
}

/** Controls that are too small to tap, and text that is cut off or runs off the screen. */
const layoutFaults = (page: Page) =>
  page.evaluate(() => {
    const visible = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        (one) => one.checkVisibility() && !one.closest("[aria-hidden]"),
      );
    const small = visible(
      "button, input, textarea, [role=tab], [role=checkbox], [role=radio], [role=switch]",
    ).filter((one) => Math.min(one.offsetWidth, one.offsetHeight) < 48);
    const cut = visible("[dir=auto]").filter((one) => {
      const { left, right } = one.getBoundingClientRect();
      return (
        left < -1 ||
        right > innerWidth + 1 ||
        (!one.matches("input") && one.scrollWidth > one.clientWidth + 1)
      );
    });
    return [...small, ...cut].map((one) => one.ariaLabel ?? one.textContent);
  });

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, reducedMotion: "reduce" });

    test("axe finds nothing on any screen", async ({ page }) => {
      await store(page, TOURED);
      for (const [name, stop] of Object.entries(TOUR)) {
        await visit(page, stop);
        await expectAccessible(page, name);
      }
    });

    test("nor on an empty screen, a toast or recovery", async ({ page }) => {
      for (const path of [
        "/",
        "/sparks",
        "/sparks/sorted",
        "/sparks/aside",
        "/sparks/sort",
        "/routines",
        "/meds",
        "/keepers",
        "/pick",
      ]) {
        await visit(page, { path });
        await expectAccessible(page, `empty ${path}`);
      }
      await store(page, TOURED);
      await visit(page, { path: "/", press: [() => button(page, "Clear")] });
      await expectAccessible(page, "toast");
      await page.goto("/metadata.json");
      await page.evaluate(() => localStorage.setItem("daily-do:draft", "{"));
      await page.goto("/");
      await expect(page.getByRole("alert")).toHaveText(
        "Some saved data couldn't be read: unsaved words.",
      );
      await expectAccessible(page, "damage");
      await page.goto("/metadata.json");
      await page.evaluate(() => localStorage.setItem("daily-do:root", '{"schemaVersion":99}'));
      await page.goto("/");
      await button(page, "Save raw data").waitFor();
      await expectAccessible(page, "recovery");
    });
  });
}

for (const locale of ["en", "es", "zh"]) {
  test(`in ${locale}, every screen holds 200% text at 320 points, with 48-point targets`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await store(page, { ...TOURED, settings: { ...backupOf().settings, locale } });
    for (const [name, stop] of Object.entries(TOUR)) {
      await visit(page, stop);
      await doubleTextSize(page);
      expect.soft(await layoutFaults(page), name).toEqual([]);
    }
  });
}

test("a tour of every screen asks for nothing beyond the app's own files", async ({
  page,
  baseURL,
}) => {
  const requests: string[] = [];
  page.on("request", (request) =>
    requests.push(`${request.method()} ${new URL(request.url()).origin}`),
  );
  await store(page, TOURED);
  for (const stop of Object.values(TOUR)) await visit(page, stop);
  expect([...new Set(requests)]).toEqual([`GET ${baseURL}`]);
});

test("a sheet rises into place, and under reduced motion it is simply there", async ({ page }) => {
  await store(page, TOURED);
  for (const [reducedMotion, doesMove] of [
    ["no-preference", true],
    ["reduce", false],
  ] as const) {
    await page.emulateMedia({ reducedMotion });
    await visit(page, TOUR.inbox!);
    const offsets = await page.evaluateHandle(() => {
      const seen = new Set<string>();
      new MutationObserver(() => {
        const sheet = document.querySelector<HTMLElement>("[aria-modal] [style*=translateY]");
        if (sheet) seen.add(sheet.style.transform);
      }).observe(document.body, { subtree: true, childList: true, attributes: true });
      return seen;
    });
    await button(page, "Add to routine").first().click();
    await expect.poll(() => offsets.evaluate((seen) => seen.has("translateY(0px)"))).toBe(true);
    expect(await offsets.evaluate((seen) => seen.size > 1)).toBe(doesMove);
  }
});
