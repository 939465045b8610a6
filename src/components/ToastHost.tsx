import { useDeferredValue, useEffect, useId, useState } from "react";
import { View } from "react-native";
import Toast from "react-native-toast-message";
import { create } from "zustand";

import { actions, useT, useToast } from "@/lib/store";
import type { Toast as Message } from "@/lib/store/toasts";
import { corner, gap, MOTION_MS, themed } from "@/theme";

import { afterPaint } from "./after-paint";
import { Icon } from "./Icon";
import { useReducedMotion } from "./motion";
import { Tap } from "./Tap";
import { Text } from "./Text";

/** Each screen and sheet has a place for toasts. The one that mounted last shows them. */
const useHosts = create<string[]>(() => []);

/** `quiet` is for a screen that keeps room for its toasts, and `errorsOnly` for one that others would confuse. */
export type ToastMode = "quiet" | "errorsOnly";

const shownIn = (mode: ToastMode | undefined, toast: Message | null) =>
  mode === "errorsOnly" && !toast?.isError ? null : toast;

export function ToastHost({ mode }: { mode?: ToastMode }) {
  const id = useId();
  const styles = useStyles();
  const reduced = useReducedMotion();
  const isOnTop = useHosts((hosts) => hosts.at(-1) === id);
  const hasToast = useToast((toast) => !!shownIn(mode, toast));
  const [isPainted, setPainted] = useState(false);
  // Mounted after its screen, and if there is time before there is a toast to show.
  const isMounted = useDeferredValue(isOnTop && (hasToast || isPainted)) && isOnTop;

  useEffect(() => afterPaint(() => setPainted(true)), []);

  useEffect(() => {
    useHosts.setState((hosts) => [...hosts, id], true);
    return () => useHosts.setState((hosts) => hosts.filter((host) => host !== id), true);
  }, [id]);

  useEffect(() => {
    if (!isMounted) return;
    if (hasToast) Toast.show({});
    else Toast.hide();
  }, [isMounted, hasToast]);

  return (
    <View role="status" style={styles.host}>
      {isMounted && (
        <Toast
          type="current"
          config={{ current: () => <CurrentToast mode={mode} /> }}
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

function CurrentToast({ mode }: { mode?: ToastMode }) {
  const t = useT();
  const styles = useStyles();
  const toast = useToast((current) => shownIn(mode, current));
  if (!toast) return null;
  const { hold, hideLater } = actions.toasts;
  const isQuiet = mode === "quiet" && !toast.isError;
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
