import notifee, { type Event } from "@notifee/react-native";
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

import { onBackgroundWake } from "@/lib/device/background-wake";
import { createSystemReminders } from "@/lib/device/system-reminders";
import type { App } from "@/lib/store/app";

import { FakeNotifee } from "./fake-notifee";
import { headlessTasks, mockTasks } from "./native-mocks";
import { dropTimers, Phone, settle } from "./phone";

export const OS = Platform.OS as "android" | "ios";

const EVENT = "app.notifee.notification-event";

/** A phone that runs the real adapter and notifee's own JavaScript against the native double. */
export class NotifeePhone extends Phone {
  readonly system = new FakeNotifee(OS);
  app: App | undefined;
  /** Android may end the process before a delivery's event has run. */
  dropsEvent = () => false;

  constructor() {
    super(OS);
    this.system.zone = this.region.zone;
    Object.assign(NativeModules.NotifeeApiModule, this.system.native);
  }

  override device() {
    this.kill();
    return { ...super.device(), reminders: createSystemReminders(), onBackgroundWake };
  }

  override async start() {
    return (this.app = await super.start());
  }

  override async open() {
    const app = await super.open();
    await this.handleEvents();
    return app;
  }

  kill() {
    dropTimers();
    (
      notifee as unknown as { emitter: { removeAllListeners(name: string): void } }
    ).emitter.removeAllListeners(EVENT);
    if (this.app) this.system.endProcess();
    this.app = undefined;
  }

  travelTo(zone: string) {
    this.region = { ...this.region, zone };
    this.system.travelTo(zone);
  }

  /** Android's alarms keep their instants, and iOS's triggers their wall-clock readings. */
  setClock(now: number) {
    jest.setSystemTime(now);
    this.system.travelTo(this.region.zone);
  }

  /** Hands notifee's events to its background handler, starting the app with no screens if need be. */
  async handleEvents() {
    await settle();
    for (
      let round = 0, events: Event[];
      (events = this.system.takeEvents(this.dropsEvent)).length;
      round++
    ) {
      if (round > 10) throw new Error("Notification events are feeding each other");
      if (!this.app) await this.start();
      for (const event of events) {
        if (OS === "android") await headlessTasks.get(EVENT)!()(event);
        else DeviceEventEmitter.emit(`${EVENT}-background`, event);
      }
      await settle();
    }
  }

  /** The system runs the periodic background task. */
  async wake() {
    if (!this.app) await this.start();
    for (const name of mockTasks.registered.keys()) await mockTasks.defined.get(name)!();
    await this.handleEvents();
  }

  /** Lets time pass with no one at the phone, and gives what was heard. */
  async sleepUntil(end: number) {
    const before = this.system.heard.length;
    await this.handleEvents();
    for (let next; (next = this.system.nextFireAt()) <= end;) {
      jest.setSystemTime(Math.max(next, Date.now()));
      this.system.fireNext();
      await this.handleEvents();
    }
    jest.setSystemTime(end);
    this.system.expire();
    return this.system.heard.slice(before);
  }
}
