import { stacked } from "./text";

/** What the system has handed to the app: a link, text that another app shared, or both. */
export type Incoming = { url?: string; sharedText?: string };

/** Words for the capture field, which may be none, or else a screen to open. */
type Request = { capture?: string; route?: string };

export const APP_LINK = "dailydo://";

export const isAppLink = (url: string) => url.toLowerCase().startsWith(APP_LINK);

/** The router is not asked, since it decodes a link before splitting it, which cuts text at `&`. */
function readLink(url: string): Request {
  if (!isAppLink(url)) return {};
  const address = url.slice(APP_LINK.length).replace(/^\/+/, "");
  const capture = new URLSearchParams(address.replace(/^[^?]*/, "")).get("capture");
  if (capture !== null) return { capture };
  // Expo signals a share, and starts a development build, with links of its own.
  return address.startsWith("expo-") ? {} : { route: `/${address}` };
}

export function readIncoming({ url = "", sharedText }: Incoming): Request {
  const link = readLink(url);
  return sharedText === undefined ? link : { capture: stacked(link.capture, sharedText) };
}
