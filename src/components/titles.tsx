import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useT } from "@/lib/store";
import { gap } from "@/theme";

import { RoundButton } from "./Button";
import { useLeave } from "./leave";
import { Text } from "./Text";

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
  return (
    <View style={styles.tabTitle}>
      <View style={styles.shrinks}>
        <Text kind="title" level={1}>
          {title}
        </Text>
        {under && <Text ink="quiet">{under}</Text>}
      </View>
      {action}
    </View>
  );
}

type BarProps = { title: string; backTo: Href; closes?: boolean; action?: ReactNode };

/** The bar of a screen that was opened from another. */
export function BackBar({ title, backTo, closes, action }: BarProps) {
  const t = useT();
  const leave = useLeave(backTo);
  return (
    <View style={styles.bar}>
      <RoundButton
        label={t(closes ? "common.close" : "common.back")}
        icon={closes ? "close" : "chevron-back"}
        onPress={leave}
      />
      <View style={styles.barWords}>
        <Text kind="lead" level={1} style={styles.barTitle}>
          {title}
        </Text>
        {!closes && action}
      </View>
      {closes && action}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text kind="section" level={2} style={styles.section}>
      {children}
    </Text>
  );
}

/** The quiet heading over flat rows. */
export function ListHeading({ children }: { children: string }) {
  return (
    <Text kind="label" ink="quiet" level={2} style={styles.listHeading}>
      {children}
    </Text>
  );
}

const spread = {
  flexDirection: "row",
  flexWrap: "wrap",
  alignItems: "center",
  justifyContent: "space-between",
  columnGap: gap.s,
} as const;

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  tabTitle: { ...spread, rowGap: gap.s, minHeight: 76, paddingTop: gap.l, paddingBottom: gap.s },
  bar: { flexDirection: "row", alignItems: "center", padding: gap.s, paddingLeft: gap.xs },
  barWords: { ...spread, flex: 1 },
  barTitle: { flexGrow: 1, flexBasis: 110 },
  listHeading: { paddingHorizontal: gap.l, paddingTop: gap.l, paddingBottom: gap.s },
  section: { marginTop: gap.l },
});
