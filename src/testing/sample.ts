import type { Backup } from "@/lib/storage/backup";

/** A Wednesday morning in Berlin, just after the sample's first dose. */
export const SAMPLE_NOW = Date.parse("2027-01-06T09:30:00+01:00");
export const SAMPLE_ZONE = "Europe/Berlin";

const EARLIER = "2027-01-02T10:00:00.000Z";

const spark = (text: string, index: number) => ({
  id: `spark-${index}`,
  text,
  createdAt: EARLIER,
  status: "inbox" as const,
  routedTo: null,
});

export const routineOf = (name: string, steps: string[]) => ({
  routines: [{ id: name.toLowerCase(), name, createdAt: EARLIER, updatedAt: EARLIER }],
  routineSteps: steps.map((text, order) => ({
    id: `${name.toLowerCase()}-${order}`,
    routineId: name.toLowerCase(),
    text,
    order,
  })),
});

export const medOf = (
  name: string,
  times: string[],
  more: Partial<Backup["meds"][number]> = {},
) => ({
  id: name.toLowerCase().replace(/\W/g, "-"),
  name,
  note: "",
  scheduleType: "daily" as const,
  times,
  weekdays: [],
  active: true,
  ...more,
});

/** A med as its editor saves it. `08:00>09:00` moves the time that an import gave as 08:00. */
export const medFormOf = (
  name: string,
  times: string[],
  more: Parameters<typeof medOf>[2] = {},
) => ({
  ...medOf(name, times, more),
  times: times.map((row) => ({ id: row.slice(0, 5), time: row.slice(-5) })),
});

export const keeperOf = (title: string, more: Partial<Backup["keepers"][number]> = {}) => ({
  id: title.toLowerCase().replace(/\W/g, "-"),
  title,
  intervalCount: 1,
  intervalUnit: "week" as const,
  lastDoneAt: null,
  reminderTime: null,
  createdAt: EARLIER,
  ...more,
});

/** Oldest first. */
export const sparksOf = (...texts: string[]) => ({ sparks: texts.map(spark) });

export const numbered = (word: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${word} ${index + 1}`);

export const backupOf = (parts: Partial<Backup> = {}): Backup => ({
  schemaVersion: 1,
  oneThings: [],
  sparks: [],
  routines: [],
  routineSteps: [],
  routineRuns: [],
  meds: [],
  doseLogs: [],
  keepers: [],
  keeperLogs: [],
  settings: {
    lastOpenedAt: EARLIER,
    locale: "system",
    notificationsGranted: false,
    schemaVersion: 1,
    welcomeOn: null,
  },
  ...parts,
});

const morning = routineOf("Morning", [
  "Open the curtains",
  "Drink a glass of water",
  "Shower",
  "Pack the bag",
]);
const laundry = routineOf("Laundry", ["Gather the clothes", "Start the machine", "Hang them up"]);

const doseLog = (medId: string, date: string, actedAt: string | null) => ({
  id: `${medId}-${date}`,
  medId,
  scheduledFor: `${date}T08:00:00.000Z`,
  status: actedAt ? ("taken" as const) : ("pending" as const),
  actedAt,
  notificationId: null,
});

/** A little of everything, for screenshots and tours. */
export const SAMPLE = backupOf({
  sparks: [
    { ...spark("Learn the accordion", 10), status: "released" },
    { ...spark("Pack the bag", 11), status: "routed", routedTo: "morning" },
    ...sparksOf(
      "Look up the evening pottery class",
      "Stretch for two minutes",
      "Ask the library whether they can order the sequel",
      "Water the fern",
      "Call the landlord about the tap",
    ).sparks,
  ],
  routines: [...morning.routines, ...laundry.routines],
  routineSteps: [...morning.routineSteps, ...laundry.routineSteps],
  routineRuns: [
    {
      id: "run",
      routineId: "morning",
      startedAt: EARLIER,
      checkedStepIds: ["morning-0", "morning-1"],
      finishedAt: null,
    },
  ],
  oneThings: [
    {
      id: "pick",
      date: "2027-01-06",
      sourceType: "text",
      sourceId: null,
      title: "Open the tax letter",
      status: "picked",
      startedAt: null,
      doneAt: null,
    },
  ],
  meds: [
    medOf("Vitamin D", ["09:00", "21:00"], { note: "With food" }),
    medOf("Iron", ["13:00"], { scheduleType: "weekdays", weekdays: [1, 3, 5] }),
  ],
  doseLogs: [
    doseLog("vitamin-d", "2027-01-05", "2027-01-05T08:04:00.000Z"),
    doseLog("vitamin-d", "2027-01-06", null),
  ],
  keepers: [
    keeperOf("Trim nails", { intervalCount: 2, lastDoneAt: "2026-12-18" }),
    keeperOf("Change the sheets", { lastDoneAt: "2027-01-01", reminderTime: "18:00" }),
    keeperOf("Book the dentist", {
      intervalCount: 6,
      intervalUnit: "month",
      lastDoneAt: "2026-09-14",
    }),
  ],
  keeperLogs: ["2026-12-02", "2026-12-18"].map((doneAt) => ({
    id: `log-${doneAt}`,
    keeperId: "trim-nails",
    doneAt,
  })),
});
