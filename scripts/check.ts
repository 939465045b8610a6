import { spawnSync } from "node:child_process";

import { scripts } from "../package.json";

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? " --no-bytecode" : "";

const STEPS = [
  scripts.lint,
  scripts.typecheck,
  scripts["test:unit"],
  scripts["build:web"],
  scripts["test:browser"],
  scripts["build:native"] + bytecode,
  scripts["test:bundles"],
];

const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

for (const step of STEPS) {
  console.log(`\n> ${step}`);
  const { status } = spawnSync(step, { shell: true, stdio: "inherit", env });
  if (status !== 0) process.exit(status ?? 1);
}
