import { defineConfig } from "@playwright/test";

import { PHONE } from "./e2e/drive";
import { launchOptions } from "./scripts/chromium";

const PORT = process.env.PORT ?? "4179";
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: "100%",
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: { ...PHONE, baseURL, actionTimeout: 15_000, launchOptions: launchOptions() },
  webServer: { command: "node --import tsx scripts/serve.ts", env: { PORT }, url: baseURL },
});
