import type { Incoming } from "../rules/incoming";

/** Takes the words out of the page's address, so that a reload does not bring them again. */
export function takeIncoming(): Incoming {
  const address = new URL(location.href);
  const texts = address.searchParams.getAll("capture");
  if (!texts.length) return {};
  address.searchParams.delete("capture");
  history.replaceState(history.state, "", address);
  return { sharedText: texts.join("\n") };
}
