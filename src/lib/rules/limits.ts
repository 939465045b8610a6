/** Text limits count Unicode code points. */
export const LIMITS = {
  spark: 200,
  sparkCounterFrom: 180,
  link: 2000,
  captureLines: 200,
  captureLength: 40_000,
  oneThing: 200,
  routineName: 40,
  step: 80,
  steps: 20,
  medName: 40,
  medNote: 120,
  medTimes: 6,
  snoozes: 3,
  keeperTitle: 60,
  keeperInterval: 99,
  backupMegabytes: 50,
} as const;

export const DOUBLE_TAP_MS = 300;

export const SCHEMA_VERSION = 2;
