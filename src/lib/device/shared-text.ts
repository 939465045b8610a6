import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";

/** The text that another app shared to this one, given once. */
export function takeSharedText(): string {
  const text = getSharedPayloads()
    .map((payload) => payload.value)
    .join("\n");
  clearSharedPayloads();
  return text;
}
