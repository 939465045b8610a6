import { useState, type ReactElement, type ReactNode } from "react";
import { Pressable } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList, { useReorderableDrag } from "react-native-reorderable-list";

import { LIMITS } from "@/lib/rules/limits";

import { WINDOWED } from "../List";

const HOLD_MS = 250;

export type DragListProps<T> = {
  rows: T[];
  keyOf(row: T): string;
  renderRow(row: T, index: number): ReactElement;
  onMove(from: number, to: number): void;
  header: ReactElement;
  footer: ReactElement;
};

export function DragList<T>({ rows, keyOf, renderRow, onMove, header, footer }: DragListProps<T>) {
  // Sideways movement is left to the rows' swipe.
  const [upOrDown] = useState(() => Gesture.Pan().activeOffsetY([-8, 8]).failOffsetX([-12, 12]));
  return (
    <ReorderableList
      {...WINDOWED}
      initialNumToRender={LIMITS.steps}
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderRow(item, index)}
      onReorder={({ from, to }) => onMove(from, to)}
      panGesture={upOrDown}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

/**
 * A drag begins with a hold. Begun on touch, it could start after a quick tap had ended, and then
 * nothing would end it. Rows have buttons for moving too, so screen readers skip the handle.
 */
export function DragHandle({ children }: { children: ReactNode }) {
  const drag = useReorderableDrag();
  return (
    <Pressable aria-hidden testID="drag-handle" delayLongPress={HOLD_MS} onLongPress={drag}>
      {children}
    </Pressable>
  );
}
