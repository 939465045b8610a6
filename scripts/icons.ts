import { chromium } from "@playwright/test";

import { path } from "../assets/spark.json";
import { launchOptions } from "./chromium";
import { drawWidgetPreview } from "./widget-preview";

const GREEN = "#2C5745";
const CREAM = "#FFF9EC";

/** `scale` is the share of the picture that the spark fills. */
const ICONS = {
  icon: { size: 1024, scale: 0.62, ground: `<rect width="24" height="24" fill="${GREEN}"/>` },
  "icon-foreground": { size: 1024, scale: 0.42, ground: "" },
  splash: { size: 512, scale: 0.58, ground: `<circle cx="12" cy="12" r="12" fill="${GREEN}"/>` },
  favicon: {
    size: 96,
    scale: 0.72,
    ground: `<rect width="24" height="24" rx="6" fill="${GREEN}"/>`,
  },
};

async function drawIcons() {
  const browser = await chromium.launch(launchOptions());
  for (const [name, { size, scale, ground }] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const spark = `<path d="${path}" fill="${CREAM}" transform="translate(12 12) scale(${scale}) translate(-12 -12)"/>`;
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 24 24">${ground}${spark}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await drawWidgetPreview(browser);
  await browser.close();
}

void drawIcons();
