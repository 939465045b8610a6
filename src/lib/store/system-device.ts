import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { Linking } from "react-native";

import { placeholderAds } from "../device/ads";
import { onBackgroundWake } from "../device/background-wake";
import { watchConnection } from "../device/connection";
import { systemFeedback } from "../device/feedback";
import { takeIncoming } from "../device/incoming";
import { otherCopies } from "../device/other-copies";
import { systemRegion } from "../device/region";
import { createSystemCrashReports } from "../device/system-crash-reports";
import { systemFiles } from "../device/system-files";
import { createSystemReminders } from "../device/system-reminders";
import type { Device } from "./device";

export const systemDevice = (): Device => ({
  crashes: createSystemCrashReports(),
  disk: AsyncStorage,
  reminders: createSystemReminders(),
  files: systemFiles,
  ads: placeholderAds,
  feedback: systemFeedback,
  now: () => Date.now(),
  region: systemRegion,
  newId: randomUUID,
  otherCopies,
  onBackgroundWake,
  takeIncoming,
  copyText: (text) => setStringAsync(text),
  openUrl: (url) => Linking.openURL(url),
  watchConnection,
});
