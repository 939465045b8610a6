import { View } from "react-native";

import type { Channel } from "@/lib/device/reminders";
import { actions, useReminderStatus, useT } from "@/lib/store";
import type { ReminderStatus } from "@/lib/store/reminder-sync";

import { Button } from "./Button";
import { useSurfaces } from "./surfaces";
import { Text } from "./Text";

type Hindrance = "denied" | "undetermined" | "blocked" | "failed" | "inexact" | "shortOfAWeek";

/** The gravest thing that keeps these channels' reminders from arriving on time. */
export function hindranceOf(
  { access, failed, shortOfAWeek }: ReminderStatus,
  channels: Channel[],
): Hindrance | undefined {
  if (access && access.permission !== "granted") return access.permission;
  if (channels.some((channel) => access?.blockedChannels.includes(channel))) return "blocked";
  if (failed) return "failed";
  if (access?.exactAlarms === false) return "inexact";
  return shortOfAWeek && channels.includes("meds") ? "shortOfAWeek" : undefined;
}

export function RemedyButton({ hindrance }: { hindrance: Hindrance | undefined }) {
  const t = useT();
  if (hindrance === "undetermined")
    return (
      <Button look="soft" label={t("access.allow")} onPress={actions.reminders.askPermission} />
    );
  if (hindrance === "failed")
    return <Button look="soft" label={t("common.tryAgain")} onPress={actions.reminders.retry} />;
  const page = hindrance === "inexact" ? "exactAlarms" : "notifications";
  return (
    <Button
      look="soft"
      label={t("access.openSettings")}
      onPress={() => actions.reminders.openSettings(page)}
    />
  );
}

export function AccessBanner({
  channel,
  hasReminders,
}: {
  channel: Channel;
  hasReminders: boolean;
}) {
  const t = useT();
  const surfaces = useSurfaces();
  const hindrance = useReminderStatus((status) => hindranceOf(status, [channel]));
  if (!hindrance || (!hasReminders && hindrance !== "denied")) return null;
  return (
    <View testID="access-banner" style={[surfaces.card, surfaces.warm, surfaces.padded]}>
      <Text ink="warmInk">{t(`access.${hindrance}`)}</Text>
      {hindrance !== "shortOfAWeek" && (
        <View style={surfaces.buttons}>
          <RemedyButton hindrance={hindrance} />
        </View>
      )}
    </View>
  );
}
