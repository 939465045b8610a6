import type { Event, Notification, TimestampTrigger } from "@notifee/react-native";
import { Platform } from "react-native";

import { dayAfter, firstInstantAt, wallOf, weekdayOn } from "./wall-clock";

const EVENT = { dismissed: 0, press: 1, actionPress: 2, delivered: 3, created: 7 };
const EXACT_ALARM_TYPES = [2, 3, 4];
const [ONCE, WEEKLY] = [-1, 2];
const CAPS = { android: { pending: 500, shown: 24 }, ios: { pending: 64, shown: Infinity } };

type Trigger = {
  notification: Notification;
  trigger: TimestampTrigger;
  /** Android's list of triggers can outlive the system's alarms. */
  isArmed: boolean;
  /** iOS keeps the wall-clock reading, not the instant. */
  wall: string;
  after: number;
};

export type Heard = { at: number; notification: Notification };

/**
 * notifee's native side, written from its source and documentation. It shows that the adapter
 * copes with the behaviour described there, and not that a phone behaves so.
 */
export class FakeNotifee {
  zone = "UTC";
  authorizationStatus = 1;
  allowsExactAlarms = true;
  isAppInFront = false;
  /** Drops every post in silence, as Android does past its limits. */
  dropsPosts = false;
  blockedChannels: string[] = [];
  initial: Notification | undefined;
  readonly channels = new Map<string, { sound?: string }>();
  readonly triggers = new Map<string, Trigger>();
  readonly displayed = new Map<string, Notification>();
  readonly heard: Heard[] = [];
  readonly capsPassed: string[] = [];
  readonly calls: string[] = [];
  private readonly events: Event[] = [];

  constructor(readonly platform: "android" | "ios") {}

  private emit(type: number, notification: Notification) {
    // iOS runs no code when a notification arrives, unless the app is in front.
    if (this.platform === "android" || this.isAppInFront || type === EVENT.press)
      this.events.push({ type, detail: { notification } });
  }

  takeEvents = (drops: () => boolean) =>
    this.events.splice(0).filter(({ type }) => type !== EVENT.delivered || !drops());

  /** Before Android 12 a tap's intent is numbered from zero in each process, and replaces its namesake. */
  private nextIntent = 0;
  private readonly intents = new Map<number, Notification>();
  private readonly intentOf = new Map<string, number>();
  private readonly expiries = new Map<string, number>();

  endProcess() {
    if (Number(Platform.Version) < 31 && this.platform === "android") this.nextIntent = 0;
  }

  /** Android takes down a notification whose `timeoutAfter` has run out. */
  expire() {
    for (const id of this.displayed.keys())
      if (this.expiries.get(id)! <= Date.now()) this.displayed.delete(id);
  }

  private post(notification: Notification) {
    const { id = "", android, ios } = notification;
    this.expire();
    const isUpdate = this.displayed.has(id);
    const isFull = !isUpdate && this.displayed.size >= CAPS[this.platform].shown;
    const hasChannel = this.platform === "ios" || this.channels.has(android?.channelId ?? "");
    if (isFull) this.capsPassed.push(`shown ${id}`);
    if (!isFull && hasChannel && !this.dropsPosts && this.authorizationStatus === 1) {
      this.displayed.set(id, notification);
      this.expiries.set(id, Date.now() + (android?.timeoutAfter ?? Infinity));
      this.intents.set(this.nextIntent, notification);
      this.intentOf.set(id, this.nextIntent++);
      const sound =
        this.platform === "ios" ? ios?.sound : this.channels.get(android!.channelId!)?.sound;
      if (sound === "default" && !(isUpdate && android?.onlyAlertOnce))
        this.heard.push({ at: Date.now(), notification });
    }
    this.emit(EVENT.delivered, notification);
  }

  private firesAt({ trigger, isArmed, wall, after }: Trigger) {
    if (this.platform === "android") return isArmed ? trigger.timestamp : Infinity;
    if (trigger.repeatFrequency === ONCE) {
      const at = firstInstantAt(wall, this.zone);
      return at > after ? at : Infinity;
    }
    // A repeat ignores its start date.
    for (let day = wallOf(after, this.zone).slice(0, 10); ; day = dayAfter(day)) {
      const at = firstInstantAt(day + wall.slice(10), this.zone);
      if (
        at > after &&
        (trigger.repeatFrequency !== WEEKLY || weekdayOn(day) === weekdayOn(wall.slice(0, 10)))
      )
        return at;
    }
  }

  private readonly knownTimes = new WeakMap<Trigger, number>();

  private timeOf(trigger: Trigger) {
    if (!this.knownTimes.has(trigger)) this.knownTimes.set(trigger, this.firesAt(trigger));
    return this.knownTimes.get(trigger)!;
  }

  nextFireAt = () =>
    Math.min(...[...this.triggers.values()].map((trigger) => this.timeOf(trigger)));

  /** Android's alarms go off one at a time, and the app's handler may run in between. */
  fireNext() {
    const next = this.nextFireAt();
    const [id, due] = [...this.triggers].find(([, trigger]) => this.timeOf(trigger) === next)!;
    this.post(due.notification);
    if (due.trigger.repeatFrequency === ONCE) this.triggers.delete(id);
    else this.triggers.set(id, { ...due, after: Date.now() });
  }

  private changeTriggers(change: Partial<Trigger>) {
    for (const [id, trigger] of this.triggers) this.triggers.set(id, { ...trigger, ...change });
  }

  travelTo(zone: string) {
    this.zone = zone;
    this.changeTriggers({ after: Date.now() });
  }

  /** Android 14 lets even an ongoing notification be swiped away. */
  swipe(id: string) {
    this.emit(EVENT.dismissed, this.displayed.get(id)!);
    this.displayed.delete(id);
  }

  tap(id: string, on: "press" | "actionPress" = "press") {
    const notification = this.displayed.get(id)!;
    if (this.platform === "ios" || notification.android?.autoCancel) this.displayed.delete(id);
    this.emit(EVENT[on], this.intents.get(this.intentOf.get(id)!)!);
  }

  reboot() {
    if (this.platform === "android") this.displayed.clear();
    this.changeTriggers({ isArmed: true });
  }

  forceStop() {
    if (this.platform === "android") this.displayed.clear();
    this.changeTriggers({ isArmed: false });
  }

  private settings = async () => ({
    authorizationStatus: this.authorizationStatus,
    android: { alarm: Number(this.allowsExactAlarms) },
    ios: {},
  });

  private cancel(ids: string[], { shown = true, pending = true }) {
    for (const id of ids) {
      this.calls.push(`cancel ${id}`);
      if (shown) this.displayed.delete(id);
      if (pending) this.triggers.delete(id);
    }
  }

  /** What notifee's JavaScript calls. */
  readonly native = {
    getNotificationSettings: this.settings,
    requestPermission: this.settings,
    isChannelBlocked: async (id: string) => this.blockedChannels.includes(id),
    createChannels: async (channels: { id: string; sound?: string }[]) =>
      channels.forEach((one) => this.channels.set(one.id, one)),
    getTriggerNotifications: async () => [...this.triggers.values()],
    getDisplayedNotifications: async () =>
      [...this.displayed].map(([id, notification]) => ({ id, notification })),
    getInitialNotification: async () => this.initial && { notification: this.initial },
    displayNotification: async (notification: Notification) => {
      this.calls.push(`display ${notification.id}`);
      this.post(notification);
    },
    createTriggerNotification: async (notification: Notification, trigger: TimestampTrigger) => {
      const id = notification.id!;
      this.calls.push(`create ${id}`);
      if (!this.triggers.has(id) && this.triggers.size >= CAPS[this.platform].pending)
        return void this.capsPassed.push(`pending ${id}`);
      const type = (trigger.alarmManager as { type: number } | undefined)?.type;
      const isArmed =
        type !== undefined && (this.allowsExactAlarms || !EXACT_ALARM_TYPES.includes(type));
      this.triggers.set(id, {
        notification,
        trigger,
        isArmed,
        wall: wallOf(trigger.timestamp, this.zone),
        after: Date.now(),
      });
      this.emit(EVENT.created, notification);
    },
    cancelAllNotifications: async () =>
      this.cancel([...this.displayed.keys(), ...this.triggers.keys()], {}),
    cancelAllNotificationsWithIds: async (ids: string[], type: number) =>
      this.cancel(ids, { shown: type !== 2, pending: type !== 1 }),
    cancelDisplayedNotification: async (id: string) => this.cancel([id], { pending: false }),
    cancelTriggerNotificationsWithIds: async (ids: string[]) => this.cancel(ids, { shown: false }),
    openNotificationSettings: async () => void this.calls.push("open notification settings"),
    openAlarmPermissionSettings: async () => void this.calls.push("open alarm settings"),
  };
}
