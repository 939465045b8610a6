import { takeSharedText } from "@/lib/device/shared-text";
import { actions } from "@/lib/store";

/**
 * Text from a link or from another app waits in the capture field on Home. The link is read here
 * because the router decodes a phone's links before it splits them, which cuts text at `&`.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  const [place = "", ...query] = path.split("?");
  const text = place.includes("://expo-sharing")
    ? takeSharedText()
    : new URLSearchParams(query.join("?")).get("capture");
  if (text === null) return path;
  actions.capture.offer(text);
  // A running app goes back to the Home that it has. The router would open a second.
  return initial ? "/" : null;
}
