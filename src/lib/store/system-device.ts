import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { placeholderAds } from "../device/ads";
import { watchConnection } from "../device/connection";
import { systemFeedback } from "../device/feedback";
import { systemRegion } from "../device/region";
import { becomeSoleWriter } from "../device/sole-writer";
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
  becomeSoleWriter,
  watchConnection,
});
