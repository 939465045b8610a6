import { useEffect, useId } from "react";
import { View } from "react-native";
import Toast from "react-native-toast-message";
import { create } from "zustand";

import { actions, useT, useToast } from "@/lib/store";
import { corner, gap, MOTION_MS, themed } from "@/theme";

import { Icon } from "./Icon";
import { useReducedMotion } from "./motion";
import { Tap } from "./Tap";
import { Text } from "./Text";

/** Each screen and sheet has a place for toasts. The one that mounted last shows them. */
const useHosts = create<string[]>(() => []);

/** `quiet` is for a screen that keeps room for its toasts, and `errorsOnly` for one that others would confuse. */
export type ToastMode = "quiet" | "errorsOnly";

export function ToastHost({ mode }: { mode?: ToastMode }) {
  const id = useId();
  const styles = useStyles();
  const reduced = useReducedMotion();
  const isOnTop = useHosts((hosts) => hosts.at(-1) === id);
  const hasToast =
    useToast((toast) => !!toast && (mode !== "errorsOnly" || !!toast.isError)) && isOnTop;

  useEffect(() => {
    useHosts.setState((hosts) => [...hosts, id], true);
    return () => useHosts.setState((hosts) => hosts.filter((host) => host !== id), true);
  }, [id]);

  useEffect(() => {
    if (hasToast) Toast.show({ type: mode === "quiet" ? "quiet" : "floating" });
  }, [hasToast, mode]);

  return (
    <View role="status" style={styles.host}>
      {hasToast && (
        <Toast
          config={LOOKS}
          position="bottom"
          bottomOffset={gap.s}
          autoHide={false}
          swipeable={false}
          avoidKeyboard={false}
          animationConfig={{ type: "timing", duration: reduced ? 0 : MOTION_MS }}
        />
      )}
    </View>
  );
}

const LOOKS = { floating: () => <CurrentToast />, quiet: () => <CurrentToast quiet /> };

function CurrentToast({ quiet = false }) {
  const t = useT();
  const styles = useStyles();
  const toast = useToast((current) => current);
  if (!toast) return null;
  const { hold, hideLater } = actions.toasts;
  const isQuiet = quiet && !toast.isError;
  return (
    <View testID="toast" style={[styles.toast, !isQuiet && styles.floating]}>
      {toast.isError && <Icon name="alert-circle-outline" ink="onToast" />}
      <View style={styles.words}>
        <Text kind={isQuiet ? "label" : "strong"} ink={isQuiet ? "ink" : "onToast"}>
          {toast.title}
        </Text>
        {toast.detail && (
          <Text
            kind="note"
            ink={isQuiet ? "quiet" : "onToast"}
            numberOfLines={isQuiet ? 1 : toast.isError ? undefined : 3}
          >
            {toast.detail}
          </Text>
        )}
      </View>
      {toast.undo && (
        <Tap onPress={toast.undo} onFocus={hold} onBlur={hideLater} style={styles.undo}>
          <Text kind="section" ink={isQuiet ? "accent" : "toastAction"}>
            {t("toast.undo")}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  host: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: gap.m,
    right: gap.m,
    pointerEvents: "box-none",
  },
  toast: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignContent: "center",
    columnGap: gap.m,
    minHeight: 56,
    paddingHorizontal: gap.l,
  },
  floating: {
    borderRadius: corner.m,
    backgroundColor: palette.toast,
    boxShadow: palette.floatShadow,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, minWidth: 0, paddingVertical: gap.s },
  undo: { alignItems: "center", justifyContent: "center", borderRadius: corner.s },
}));
