import { placeholderAds } from "@/lib/device/ads";
import { createLocalCrashReports } from "@/lib/device/crash-reports";
import type { ChosenFile } from "@/lib/device/files";
import { createLocalReminders } from "@/lib/device/local-reminders";
import { otherCopies } from "@/lib/device/other-copies";
import type { Region } from "@/lib/device/region";
import type { Incoming } from "@/lib/rules/incoming";
import { CAPABILITIES } from "@/lib/rules/reminder-plan";
import { topSparks } from "@/lib/rules/spark-lists";
import type { Backup } from "@/lib/storage/backup";
import { createApp, type App } from "@/lib/store/app";
import type { Device } from "@/lib/store/device";

import { FakeDisk, type Platform } from "./fake-disk";
import { backupOf, SAMPLE_NOW, SAMPLE_ZONE } from "./sample";
import { storedValues } from "./stored";

/** A device for tests and the benchmark. It outlives the apps that are started on it. */
export class Phone {
  disk: FakeDisk;
  readonly local;
  readonly crashes = createLocalCrashReports();
  region: Region = { zone: SAMPLE_ZONE, languageTags: ["en-US"], uses24Hours: true };
  isOnline = true;
  screenReaderOn = false;
  readonly haptics: string[] = [];
  readonly announcements: string[] = [];
  readonly copied: string[] = [];
  readonly openedUrls: string[] = [];
  readonly savedFiles: { name: string; text: string }[] = [];
  readonly incoming: Incoming[] = [];
  fileToChoose: ChosenFile | null = null;
  private readonly connectionListeners = new Set<(online: boolean) => void>();
  private ids = 0;

  constructor(
    platform: Platform = "android",
    private readonly overrides: Partial<Device> = {},
  ) {
    this.disk = new FakeDisk(platform);
    this.local = createLocalReminders(CAPABILITIES[platform]);
  }

  /** Fills the disk as if this backup had just been imported. */
  holding(parts: Partial<Backup>) {
    this.disk = new FakeDisk(
      this.disk.platform,
      storedValues(backupOf(parts), Date.now(), this.region.zone),
    );
    return this;
  }

  offerFile(contents: string | Uint8Array) {
    const bytes = typeof contents === "string" ? new TextEncoder().encode(contents) : contents;
    this.fileToChoose = { size: bytes.length, read: async () => bytes };
  }

  setOnline(online: boolean) {
    this.isOnline = online;
    for (const listener of this.connectionListeners) listener(online);
  }

  /** The device as a new process sees it. Any earlier process can no longer write. */
  device(): Device {
    return {
      disk: this.disk.open(),
      reminders: this.local.reminders,
      crashes: this.crashes,
      ads: placeholderAds,
      files: {
        save: async (name, text) => void this.savedFiles.push({ name, text }),
        choose: async () => this.fileToChoose,
        clearCopies: async () => void this.savedFiles.splice(0),
      },
      feedback: {
        haptic: (kind) => void this.haptics.push(kind),
        announce: (words) => void this.announcements.push(words),
        isScreenReaderOn: async () => this.screenReaderOn,
      },
      now: () => Date.now(),
      region: () => this.region,
      newId: () => `00000000-0000-4000-8000-${String(++this.ids).padStart(12, "0")}`,
      otherCopies,
      onBackgroundWake: async () => {},
      takeIncoming: () => this.incoming.shift() ?? {},
      copyText: async (text) => this.copied.push(text) > 0,
      openUrl: async (url) => this.openedUrls.push(url),
      watchConnection: (listener) => {
        this.connectionListeners.add(listener);
        listener(this.isOnline);
        return () => void this.connectionListeners.delete(listener);
      },
      ...this.overrides,
    };
  }

  /** Starts the app with no screens, as a notification event does. */
  async start(): Promise<App> {
    const app = createApp(this.device());
    await app.loaded;
    await settle();
    return app;
  }

  /** Starts the app as the user does. */
  async open(): Promise<App> {
    const app = await this.start();
    await app.enterFront();
    await settle();
    return app;
  }
}

// Kept from before any test fakes the timers.
const { setImmediate: realImmediate } = globalThis;

/** Lets everything finish that waits for no timer. */
export const settle = () => new Promise<void>((resolve) => realImmediate(resolve));

/** The inbox's texts, newest first. */
export const inboxOf = (app: App) =>
  topSparks(app.ledger.data().sparks, "inbox").map(({ text }) => text);

/** A fake clock for each test of the file, standing at the sample's morning. */
export function withFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: SAMPLE_NOW }));
  afterEach(() => jest.useRealTimers());
}

/** As when a process dies. Jest's own call would also wind the clock back. */
export function dropTimers() {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}
