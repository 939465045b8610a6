import { FlatList, StyleSheet, View, type FlatListProps } from "react-native";

import { gap } from "@/theme";

import { useSurfaces } from "./surfaces";

/** Only a few screenfuls are ever mounted, and a tap works while the keyboard is up. */
export const WINDOWED = {
  initialNumToRender: 8,
  maxToRenderPerBatch: 6,
  windowSize: 5,
  keyboardShouldPersistTaps: "handled",
  // Android would otherwise detach a focused field as the keyboard opens.
  removeClippedSubviews: false,
} as const;

/** The space belongs to a cell. With a `gap`, the list loses its place and mounts row after row. */
const Between = () => <View style={styles.between} />;

export function List<T>(props: FlatListProps<T>) {
  const surfaces = useSurfaces();
  return (
    <FlatList
      {...WINDOWED}
      contentContainerStyle={[surfaces.scrolled, styles.noGap]}
      ListHeaderComponentStyle={styles.header}
      ItemSeparatorComponent={Between}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  noGap: { gap: 0 },
  between: { height: gap.s },
  header: { marginBottom: gap.s },
});
