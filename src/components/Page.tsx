import { router, useIsFocused, type Href } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useT } from "@/lib/store";
import { COLUMN, gap, themed } from "@/theme";

import { RoundButton } from "./Button";
import { KeyboardFrame } from "./platform/KeyboardFrame";
import { ToastHost } from "./ToastHost";
import { Words } from "./Words";

type FrameProps = {
  bar?: ReactNode;
  /** Docked beneath the content and its toast. It rides on the keyboard. */
  dock?: ReactNode;
  /** The tab bar already keeps it clear of the home bar. */
  inTabs?: boolean;
  /** The lighter ground of editors. */
  flat?: boolean;
  children: ReactNode;
};

/** A whole screen that needs no router. */
export function Frame({
  bar,
  dock,
  inTabs,
  flat,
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
        {bar}
        <View style={styles.content}>
          {children}
          {isInView && <ToastHost />}
        </View>
        {dock}
      </View>
    </KeyboardFrame>
  );
}

export function Page(props: FrameProps) {
  return <Frame {...props} isInView={useIsFocused()} />;
}

/** A link may have opened this screen with nothing behind it. */
export const leaveFor = (fallback: Href) =>
  router.canGoBack() ? router.back() : router.replace(fallback);

/** The large title of a tab. */
export function TabTitle({
  title,
  under,
  action,
}: {
  title: string;
  under?: string;
  action?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={styles.tabTitle}>
      <View style={styles.shrinks}>
        <Words kind="title" level={1}>
          {title}
        </Words>
        {under && <Words ink="quiet">{under}</Words>}
      </View>
      {action}
    </View>
  );
}

type BarProps = { title: string; backTo: Href; closes?: boolean; action?: ReactNode };

/** The bar of a screen that was opened from another. */
export function BackBar({ title, backTo, closes, action }: BarProps) {
  const t = useT();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <RoundButton
        label={t(closes ? "common.close" : "common.back")}
        glyph={closes ? "close" : "chevron-back"}
        onPress={() => leaveFor(backTo)}
      />
      <View style={styles.barWords}>
        <Words kind="lead" level={1}>
          {title}
        </Words>
        {!closes && action}
      </View>
      {closes && action}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <Words kind="section" level={2} style={styles.section}>
      {children}
    </Words>
  );
}

const spread = {
  flexDirection: "row",
  flexWrap: "wrap",
  alignItems: "center",
  justifyContent: "space-between",
  columnGap: gap.s,
} as const;

const useStyles = themed((palette) => ({
  ground: { flex: 1, backgroundColor: palette.page },
  flat: { backgroundColor: palette.panel },
  column: { flex: 1, width: "100%", maxWidth: COLUMN, alignSelf: "center" },
  content: { flex: 1, overflow: "hidden" },
  shrinks: { flexShrink: 1 },
  tabTitle: { ...spread, rowGap: gap.s, minHeight: 76, paddingTop: gap.l, paddingBottom: gap.s },
  bar: { flexDirection: "row", alignItems: "center", padding: gap.s, paddingLeft: gap.xs },
  barWords: { ...spread, flex: 1 },
  section: { marginTop: gap.l },
}));
