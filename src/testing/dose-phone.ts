import { isoOf } from "@/lib/rules/calendar";

import type { Heard } from "./fake-notifee";
import { NotifeePhone, OS } from "./notifee-phone";
import { medFormOf } from "./sample";
import { at, rowsOf } from "./world";

export const onAndroid = OS === "android" ? test : test.skip;
export const onIos = OS === "ios" ? test : test.skip;

export const dose = (wall: string) => ({
  medId: "iron",
  date: wall.slice(0, 10),
  time: wall.slice(11),
});
const isFollowUp = ({ notification }: Heard) => notification.id!.includes("/+");
export const firstAlerts = (heard: Heard[]) =>
  heard.filter((one) => !isFollowUp(one)).map((one) => isoOf(one.at).slice(0, 16));
export const logsOf = (phone: NotifeePhone) => rowsOf(phone.app!.ledger.data()).doseLogs;

export async function phoneWithIron(
  wall: string,
  times: string[],
  prepare?: (phone: NotifeePhone) => unknown,
) {
  jest.setSystemTime(at(wall));
  const phone = new NotifeePhone();
  prepare?.(phone);
  await (await phone.open()).meds.save("iron", medFormOf("Iron", times));
  await phone.handleEvents();
  return phone;
}

export async function leaveUntil(phone: NotifeePhone, wall: string, zone?: string) {
  await phone.handleEvents();
  phone.kill();
  return phone.sleepUntil(at(wall, zone));
}
