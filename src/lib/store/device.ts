import type { AdSource } from "../device/ads";
import type { CrashReports } from "../device/crash-reports";
import type { Feedback } from "../device/feedback";
import type { Files } from "../device/files";
import type { OtherCopies } from "../device/other-copies";
import type { Region } from "../device/region";
import type { Reminders } from "../device/reminders";
import type { Incoming } from "../rules/incoming";
import type { Disk } from "../storage/disk";

/** All that the store needs from outside. Tests and the benchmark bring their own. */
export type Device = {
  disk: Disk;
  reminders: Reminders;
  crashes: CrashReports;
  files: Files;
  ads: AdSource;
  feedback: Feedback;
  otherCopies: OtherCopies;
  takeIncoming(): Incoming;
  copyText(text: string): Promise<boolean>;
  openUrl(url: string): Promise<unknown>;
  onBackgroundWake(work: () => Promise<void>): Promise<void>;
  now(): number;
  region(): Region;
  newId(): string;
  watchConnection(listener: (online: boolean) => void): () => void;
};
