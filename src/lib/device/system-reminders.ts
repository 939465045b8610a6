import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type Notification,
} from "@notifee/react-native";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";

import { PALETTES } from "@/theme";

import { CAPABILITIES } from "../rules/reminder-plan";
import type { Channel, NoticeOptions, Reminders } from "./reminders";

const CHANNELS: Channel[] = ["meds", "keepers"];
const FREQUENCY = { daily: RepeatFrequency.DAILY, weekly: RepeatFrequency.WEEKLY };
const isAndroid = Platform.OS === "android";

/** Android reads a title and a body as HTML. */
const asText = (text: string) =>
  isAndroid ? text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`) : text;

function notificationOf(
  id: string,
  at: number,
  options: NoticeOptions,
  via: "alarm" | "app",
): Notification {
  const { channel, link, stamp, doseAction, until = 0 } = options;
  const lifetime = until - Math.max(at, Date.now());
  const launch = (action: string) => ({ id: action, launchActivity: "default" });
  return {
    id,
    title: asText(options.title),
    body: asText(options.body),
    data: { link, stamp, fireAt: String(at), repeat: options.repeat ?? "", via },
    android: {
      channelId: channel,
      smallIcon: "ic_reminder",
      color: PALETTES.light.accent,
      category: AndroidCategory.REMINDER,
      ongoing: !!doseAction,
      autoCancel: !doseAction,
      onlyAlertOnce: true,
      ...(lifetime > 0 && { timeoutAfter: lifetime }),
      timestamp: at,
      showTimestamp: true,
      pressAction: launch("default"),
      actions: doseAction ? [{ title: asText(doseAction), pressAction: launch("confirm") }] : [],
    },
    ios: { sound: "default", interruptionLevel: channel === "meds" ? "timeSensitive" : "active" },
  };
}

const postedOf = ({ notification: { id = "", data } }: { notification: Notification }) => ({
  id,
  stamp: String(data?.stamp),
  fireAt: Number(data?.fireAt),
  repeat: String(data?.repeat),
});

const linkOf = (notification: Notification | undefined) =>
  notification?.data?.link as string | undefined;

async function permission() {
  const { authorizationStatus: status, android } = await notifee.getNotificationSettings();
  const undecided = status === AuthorizationStatus.NOT_DETERMINED;
  return {
    permission: undecided
      ? "undetermined"
      : status === AuthorizationStatus.DENIED
        ? "denied"
        : "granted",
    exactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  } as const;
}

/** Hundreds of alarms may be set in a row, and each gives way to whatever the user is doing. */
const whenIdle = () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 100 }));

/** The only module that imports notifee. */
export function createSystemReminders(): Reminders {
  let launchWasRead = false;
  // Before Android 12, notifee numbers its tap intents afresh in each process, so a new notification
  // can take over an older one's tap. One with no stamp is posted again, which renews its intent.
  const postedHere = new Set<string>();
  const hasOwnTap = (id: string) =>
    !isAndroid || Number(Platform.Version) >= 31 || postedHere.has(id);

  return {
    capabilities: isAndroid ? CAPABILITIES.android : CAPABILITIES.ios,

    async schedule(id, fireAt, options) {
      await whenIdle();
      if ((await permission()).permission !== "granted") return "denied";
      if (fireAt <= Date.now()) return "past";
      // An exact alarm without access to exact alarms sets nothing and reports nothing.
      const type = options.exact
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(notificationOf(id, fireAt, options, "alarm"), {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt,
        repeatFrequency: options.repeat && FREQUENCY[options.repeat],
        alarmManager: { type },
      });
      return "scheduled";
    },

    cancel: (...ids) => notifee.cancelTriggerNotifications(ids),
    cancelAll: () => notifee.cancelAllNotifications(),
    pending: async () => (await notifee.getTriggerNotifications()).map(postedOf),
    // Android lists the summaries that it makes for a group too, and removing one removes the group.
    showing: async () =>
      (await notifee.getDisplayedNotifications())
        .filter((one) => linkOf(one.notification))
        .map(postedOf)
        .map((posted) => (hasOwnTap(posted.id) ? posted : { ...posted, stamp: "" })),
    async show(id, dueAt, options) {
      await notifee.displayNotification(notificationOf(id, dueAt, options, "app"));
      postedHere.add(id);
    },
    takeDown: (id) => notifee.cancelDisplayedNotification(id),

    async permissionStatus() {
      const blocked = await Promise.all(CHANNELS.map((id) => notifee.isChannelBlocked(id)));
      return {
        ...(await permission()),
        blockedChannels: CHANNELS.filter((_, index) => blocked[index]),
      };
    },

    requestPermission: async () => void (await notifee.requestPermission()),

    async openSettings(page) {
      if (page === "exactAlarms") await notifee.openAlarmPermissionSettings();
      else await (isAndroid ? notifee.openNotificationSettings() : openSettings());
      return true;
    },

    nameChannels: (names) =>
      notifee.createChannels(
        CHANNELS.map((id) => ({
          id,
          name: names[id],
          sound: "default",
          importance: id === "meds" ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
        })),
      ),

    listen({ delivered, dismissed, tapped }) {
      async function handle({ type, detail: { notification } }: Event) {
        const link = linkOf(notification);
        if (link && (type === EventType.PRESS || type === EventType.ACTION_PRESS)) tapped(link);
        // Posting reports a delivery too. Answering that would loop if the system dropped the post.
        const fired = type === EventType.DELIVERED && notification?.data?.via === "alarm";
        if (fired) await delivered(postedOf({ notification }).fireAt);
        if (type === EventType.DISMISSED) await dismissed();
      }
      notifee.onBackgroundEvent(handle);
      notifee.onForegroundEvent(handle);
    },

    async launchLink() {
      // notifee can give the same one again.
      if (launchWasRead) return undefined;
      launchWasRead = true;
      return linkOf((await notifee.getInitialNotification())?.notification);
    },
  };
}
