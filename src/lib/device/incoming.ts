import { clearInitialURL, getLinkingURL } from "expo-linking";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Platform } from "react-native";

import type { Incoming } from "../rules/incoming";

function takeUrl() {
  const url = getLinkingURL() ?? undefined;
  if (url) clearInitialURL();
  return url;
}

function takeSharedText() {
  // On iOS this throws, since the app has no share extension.
  const payloads = Platform.OS === "android" ? getSharedPayloads() : [];
  if (!payloads.length) return undefined;
  clearSharedPayloads();
  return payloads.map(({ value }) => value).join("\n");
}

/**
 * Gives each link and share once. Expo's native modules hold the latest until it is cleared, whereas
 * React Native drops one that comes before JavaScript listens.
 */
export const takeIncoming = (): Incoming => ({ url: takeUrl(), sharedText: takeSharedText() });
