import { useRef } from "react";
import { StyleSheet } from "react-native";
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { SWIPE_DISTANCE, SwipeHint, type SwipeRowProps } from "./SwipeHint";

export function SwipeRow({ toRight, toLeft, isLocked, children }: SwipeRowProps) {
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      enabled={!isLocked}
      containerStyle={styles.keepsShadow}
      leftThreshold={SWIPE_DISTANCE}
      rightThreshold={SWIPE_DISTANCE}
      renderLeftActions={toRight && (() => <SwipeHint swipe={toRight} side="left" />)}
      renderRightActions={() => <SwipeHint swipe={toLeft} side="right" />}
      onSwipeableWillOpen={(direction) => {
        // The row closes again, since a failed save or a cancelled chooser leaves it in the list.
        row.current?.close();
        (direction === SwipeDirection.RIGHT ? toRight : toLeft)?.onPress();
      }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({ keepsShadow: { overflow: "visible" } });
