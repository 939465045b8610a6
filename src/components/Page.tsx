import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN, themed } from "@/theme";

import { DamageNotice } from "./DamageNotice";
import { KeyboardFrame } from "./platform/KeyboardFrame";
import { ToastHost, type ToastMode } from "./ToastHost";

type FrameProps = {
  bar?: ReactNode;
  /** Docked beneath the content and its toast. It rides on the keyboard. */
  dock?: ReactNode;
  /** The tab bar already keeps it clear of the home bar. */
  inTabs?: boolean;
  /** The lighter ground of editors and flat lists. */
  flat?: boolean;
  toasts?: ToastMode;
  children: ReactNode;
};

/** A whole screen that needs no router. */
export function Frame({
  bar,
  dock,
  inTabs,
  flat,
  toasts,
  children,
  isInView = true,
}: FrameProps & { isInView?: boolean }) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = {
    paddingTop: top,
    paddingBottom: inTabs ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <KeyboardFrame style={[styles.ground, flat && styles.flat]}>
      <View role="main" style={[styles.column, clear]}>
        {inTabs && isInView && <DamageNotice />}
        {bar}
        <View style={styles.content}>
          {children}
          {isInView && <ToastHost mode={toasts} />}
        </View>
        {dock}
      </View>
    </KeyboardFrame>
  );
}

export function Page(props: FrameProps) {
  return <Frame {...props} isInView={useIsFocused()} />;
}

const useStyles = themed((palette) => ({
  ground: { flex: 1, backgroundColor: palette.page },
  flat: { backgroundColor: palette.panel },
  column: { flex: 1, width: "100%", maxWidth: COLUMN, alignSelf: "center" },
  content: { flex: 1, overflow: "hidden" },
}));
