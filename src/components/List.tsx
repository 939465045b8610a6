import { FlatList, type FlatListProps } from "react-native";

import { useSurfaces } from "./surfaces";

/** Only a few screenfuls are ever mounted, and a tap works while the keyboard is up. */
export const WINDOWED = {
  initialNumToRender: 8,
  maxToRenderPerBatch: 6,
  windowSize: 5,
  keyboardShouldPersistTaps: "handled",
  automaticallyAdjustKeyboardInsets: true,
  // Android would otherwise detach a focused field as the keyboard opens.
  removeClippedSubviews: false,
} as const;

export function List<T>(props: FlatListProps<T>) {
  const surfaces = useSurfaces();
  return <FlatList {...WINDOWED} contentContainerStyle={surfaces.scrolled} {...props} />;
}
