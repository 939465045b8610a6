import { isAppLink } from "@/lib/rules/incoming";
import { actions } from "@/lib/store";

/**
 * The store takes the app's links from the device, here and on coming to the front, and
 * `RouteWatcher` opens them. The router would follow one twice, or with a sheet in the way.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!isAppLink(path)) return path;
  if (initial) return "/";
  actions.shell.receive();
  return null;
}
