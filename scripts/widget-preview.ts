import { readFileSync } from "node:fs";

import type { Browser } from "@playwright/test";

import { path } from "../assets/spark.json";
import { en } from "../src/locales/en";

const viewport = { width: 320, height: 160 };

const font = (name: string, weight: number) =>
  `@font-face { font-family: Figtree; font-weight: ${weight}; src: url(data:font/ttf;base64,${readFileSync(`public/fonts/Figtree-${name}.ttf`, "base64")}) }`;

/** The picture in the launcher's list of widgets: `SparkWidget` in the light palette. */
export async function drawWidgetPreview(browser: Browser) {
  const page = await browser.newPage({ viewport, deviceScaleFactor: 2 });
  await page.setContent(`<style>${font("Regular", 400)} ${font("Bold", 700)}</style>
<body style="margin:0"><svg style="display:block" viewBox="0 0 320 160" font-family="Figtree" font-weight="700">
  <rect width="320" height="160" rx="28" fill="#F9FAF7"/>
  <text x="20" y="28" font-size="13" fill="#2C5745">${en.oneThing.stage.picked}</text>
  <text x="20" y="69" font-size="18" fill="#161B18">Water the fern</text>
  <rect x="222" y="39" width="86" height="48" rx="24" fill="#2C5745"/>
  <text x="265" y="69" font-size="16" fill="#FFFFFF" text-anchor="middle">${en.oneThing.start}</text>
  <rect x="12.5" y="100.5" width="295" height="47" rx="23.5" fill="#FFFFFF" stroke="#B8C5B9"/>
  <text x="28" y="130" font-size="16" font-weight="400" fill="#586158">${en.capture.label}</text>
  <circle cx="284" cy="124" r="20" fill="#2C5745"/>
  <path d="${path}" fill="#FFFFFF" transform="translate(284 124) scale(0.91) translate(-12 -12)"/>
</svg>`);
  await page.screenshot({ path: "assets/widget-preview.png", omitBackground: true });
}
