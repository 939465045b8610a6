import { useEffect, useState, type ReactNode } from "react";
import { Animated, Modal, PanResponder, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useT } from "@/lib/store";
import { COLUMN, corner, gap, themed } from "@/theme";

import { RoundButton } from "./Button";
import { closeSheet, registerSheet } from "./close-sheet";
import { counts } from "./double-tap";
import { useRise } from "./motion";
import { KeyboardFrame } from "./platform/KeyboardFrame";
import { Text } from "./Text";
import { ToastHost } from "./ToastHost";

const AWAY = { distance: 80, speed: 0.8 };

const dragAway = (offset: Animated.Value, settle: () => void) =>
  PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
    onPanResponderRelease: (_, { dy, vy }) =>
      dy > AWAY.distance || (dy > gap.l && vy > AWAY.speed) ? closeSheet() : settle(),
    onPanResponderTerminate: settle,
  }).panHandlers;

type Props = {
  title: string;
  /** Called once it has gone, for the caller to unmount it. To close it, call `closeSheet`. */
  onClosed: () => void;
  /** Leaves out the close button, for a sheet that has its own. */
  hasCancel?: boolean;
  children: ReactNode;
};

export function Sheet({ title, onClosed, hasCancel, children }: Props) {
  const t = useT();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { offset, settle, rising } = useRise();
  const [dragHandlers] = useState(() => dragAway(offset, settle));
  const [isOpen, setOpen] = useState(true);
  const close = () => closeSheet();

  useEffect(() => registerSheet(() => setOpen(false)), []);

  useEffect(() => {
    // Only iOS takes time to remove a modal, and reports when it has.
    if (!isOpen && Platform.OS !== "ios") onClosed();
  }, [isOpen, onClosed]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      aria-label={title}
      onRequestClose={close}
      onDismiss={onClosed}
    >
      <KeyboardFrame style={styles.scrim}>
        <View style={[styles.above, { marginTop: top }]}>
          <View
            testID="sheet-scrim"
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={(event) => counts(event) && close()}
          />
          <ToastHost mode="errorsOnly" />
        </View>
        <Animated.View
          onAccessibilityEscape={close}
          style={[styles.sheet, { paddingBottom: bottom + gap.s }, rising]}
        >
          <View testID="sheet-handle" style={styles.handle} {...dragHandlers}>
            <View style={styles.grabber} />
            <View style={styles.head}>
              <Text kind="lead" level={2}>
                {title}
              </Text>
              {!hasCancel && (
                <RoundButton label={t("common.cancel")} icon="close" onPress={close} />
              )}
            </View>
          </View>
          {children}
        </Animated.View>
      </KeyboardFrame>
    </Modal>
  );
}

const useStyles = themed((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  above: { flexGrow: 1, minHeight: 88, overflow: "hidden" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: COLUMN,
    alignSelf: "center",
    borderTopLeftRadius: corner.l,
    borderTopRightRadius: corner.l,
    backgroundColor: palette.panel,
  },
  handle: { userSelect: "none", touchAction: "none" },
  grabber: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: gap.s,
    borderRadius: corner.pill,
    backgroundColor: palette.strongLine,
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: 52,
    paddingLeft: gap.l,
    paddingRight: gap.s,
  },
}));
