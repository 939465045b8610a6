import type { Capabilities } from "../rules/reminder-plan";

export type Channel = "meds" | "keepers";

export type NoticeOptions = {
  channel: Channel;
  title: string;
  body: string;
  /** The route that a tap opens. */
  link: string;
  /** A dose's notification cannot be swiped away, and has one button with this label. */
  doseAction?: string;
  repeat?: "daily" | "weekly";
  exact: boolean;
  /** When it takes itself down. */
  until?: number;
  /** Differs whenever the notification has to be made again. */
  stamp: string;
};

export type Posted = { id: string; stamp: string };
export type Pending = Posted & { fireAt: number; repeat?: string };

export type Access = {
  permission: "granted" | "denied" | "undetermined";
  blockedChannels: Channel[];
  exactAlarms: boolean;
};

export type ReminderListener = {
  delivered(fireAt: number): Promise<void>;
  dismissed(): Promise<void>;
  tapped(link: string): void;
};

export type Reminders = {
  capabilities: Capabilities;
  schedule(
    id: string,
    fireAt: number,
    options: NoticeOptions,
  ): Promise<"scheduled" | "denied" | "past">;
  /** Cancels what is pending under these ids, and leaves what is showing. */
  cancel(...ids: string[]): Promise<void>;
  cancelAll(): Promise<void>;
  permissionStatus(): Promise<Access>;
  /** False where the app cannot open them. */
  openSettings(page: "notifications" | "exactAlarms"): Promise<boolean>;
  requestPermission(): Promise<void>;
  nameChannels(names: Record<Channel, string>): Promise<void>;
  pending(): Promise<Pending[]>;
  showing(): Promise<Posted[]>;
  show(id: string, dueAt: number, options: NoticeOptions): Promise<void>;
  takeDown(id: string): Promise<void>;
  listen(listener: ReminderListener): void;
  /** The link of the notification whose tap started the app. */
  launchLink(): Promise<string | undefined>;
};
