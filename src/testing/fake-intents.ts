import { Platform } from "react-native";

export type Intent = { url?: string; sharedText?: string };

/** The statics in which expo-linking and expo-sharing hold the latest link and share. */
export const held: Intent = {};

export const ExpoLinking = {
  getLinkingURL: () => held.url ?? null,
  clearInitialURL: () => void (held.url = undefined),
};

export const ExpoSharing = {
  shareAsync: jest.fn<Promise<void>, [uri: string, options: object]>(),
  getSharedPayloads() {
    if (Platform.OS === "ios") throw new Error("The app has no App Group");
    return held.sharedText === undefined ? [] : [{ value: held.sharedText, shareType: "text" }];
  },
  clearSharedPayloads: () => void (held.sharedText = undefined),
};

/** What their lifecycle listeners do with an intent. Gives the URL that React Native then sees. */
export function hold({ url, sharedText }: Intent) {
  held.url = url ?? held.url;
  held.sharedText = sharedText ?? held.sharedText;
  return sharedText === undefined ? url : "dailydo://expo-sharing";
}
