import { takeSharedText } from "@/lib/device/shared-text";
import { app } from "@/lib/store";

/** Text shared from another app waits in the capture field on Home. */
export function redirectSystemPath({ path }: { path: string }) {
  if (!/^\w+:\/\/expo-sharing/.test(path)) return path;
  app.capture.offer(takeSharedText());
  return "/";
}
