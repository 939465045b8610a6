import { useState, type PointerEvent } from "react";
import { StyleSheet, View } from "react-native";

import { followPointer } from "./follow-pointer";
import { SWIPE_DISTANCE, SwipeHint, type SwipeRowProps } from "./SwipeHint";

export function SwipeRow({ toRight, toLeft, isLocked, children }: SwipeRowProps) {
  const [offset, setOffset] = useState(0);
  const swipeFor = (distance: number) => (distance > 0 ? toRight : toLeft);
  const uncovered = offset !== 0 && swipeFor(offset);

  function begin(event: PointerEvent) {
    // In a field that has focus, a drag selects text.
    if (event.target instanceof HTMLTextAreaElement && event.target === document.activeElement)
      return;
    followPointer(event, {
      axis: "x",
      onMove: (distance) => setOffset(swipeFor(distance) ? distance : 0),
      onEnd(distance) {
        setOffset(0);
        if (Math.abs(distance) >= SWIPE_DISTANCE) swipeFor(distance)?.onPress();
      },
    });
  }

  return (
    <div data-swipes onPointerDown={isLocked ? undefined : begin} style={{ position: "relative" }}>
      {uncovered && (
        <View style={StyleSheet.absoluteFill}>
          <SwipeHint swipe={uncovered} side={offset > 0 ? "left" : "right"} />
        </View>
      )}
      <View style={offset !== 0 && { transform: [{ translateX: offset }] }}>{children}</View>
    </div>
  );
}
