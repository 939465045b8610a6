import type { ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useT } from "@/lib/store";
import { COLUMN, corner, gap, themed } from "@/theme";

import { Button, RoundButton } from "./Button";
import { Rise } from "./motion";
import { KeyboardFrame } from "./platform/KeyboardFrame";
import { useSurfaces } from "./surfaces";
import { Text } from "./Text";
import { ToastHost } from "./ToastHost";

type Props = {
  title: string;
  onClose: () => void;
  /** With typed words in it, a stray tap outside must not close it. */
  holdsText?: boolean;
  /** Leaves out the close button, for a sheet that has its own. */
  hasCancel?: boolean;
  children: ReactNode;
};

export function Sheet({ title, onClose, holdsText, hasCancel, children }: Props) {
  const t = useT();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardFrame style={styles.scrim}>
        <View style={[styles.above, { marginTop: top }]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => !holdsText}
            onResponderRelease={onClose}
          />
          <ToastHost errorsOnly />
        </View>
        <Rise style={[styles.sheet, { paddingBottom: bottom + gap.s }]}>
          <View style={styles.head}>
            <Text kind="lead" level={2}>
              {title}
            </Text>
            {!hasCancel && (
              <RoundButton label={t("common.cancel")} icon="close" onPress={onClose} />
            )}
          </View>
          {children}
        </Rise>
      </KeyboardFrame>
    </Modal>
  );
}

type ConfirmProps = {
  title: string;
  body: string;
  confirm: string;
  cancel?: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
};

/** Asks before something is destroyed. */
export function Confirm({ title, body, confirm, cancel, onConfirm, onClose }: ConfirmProps) {
  const t = useT();
  const surfaces = useSurfaces();
  return (
    <Sheet title={title} onClose={onClose} hasCancel>
      <ScrollView contentContainerStyle={surfaces.padded}>
        <Text ink="quiet">{body}</Text>
        <Button look="soft" label={cancel ?? t("common.cancel")} onPress={onClose} />
        <Button look="destroy" label={confirm} onPress={() => onConfirm().finally(onClose)} />
      </ScrollView>
    </Sheet>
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
  head: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: 56,
    paddingTop: gap.m,
    paddingLeft: gap.l,
    paddingRight: gap.s,
  },
}));
