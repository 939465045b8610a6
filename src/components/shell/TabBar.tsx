import { useIsFocused, usePathname } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useState } from "react";
import { View } from "react-native";

import { useT } from "@/lib/store";
import { COLUMN, corner, gap, themed } from "@/theme";

import { Icon } from "../Icon";
import { Tap } from "../Tap";
import { Text } from "../Text";
import { AdSlot, useAd } from "./AdSlot";
import { Preloader } from "./Preloader";

const TABS = [
  { route: "(home)", name: "home", icon: "home" },
  { route: "routines", name: "routines", icon: "list" },
  { route: "meds", name: "meds", icon: "medkit" },
  { route: "keepers", name: "keepers", icon: "calendar" },
  { route: "settings", name: "settings", icon: "settings" },
] as const;

const PATHS_WITH_AD = ["/", "/routines", "/keepers"];

function AdAboveTabs() {
  const ad = useAd();
  const path = usePathname();
  const isInView = useIsFocused();
  const [pathInTabs, setPathInTabs] = useState(path);
  if (isInView && path !== pathInTabs) setPathInTabs(path);
  return ad && PATHS_WITH_AD.includes(pathInTabs) ? <AdSlot ad={ad} isCovered={!isInView} /> : null;
}

type TabProps = (typeof TABS)[number] &
  Pick<BottomTabBarProps, "navigation"> & { isCurrent: boolean };

function Tab({ route, name, icon, isCurrent, navigation }: TabProps) {
  const t = useT();
  const styles = useStyles();
  const ink = isCurrent ? "accent" : "quiet";

  function open() {
    // Pressing the current tab returns to its first screen.
    const target = navigation.getState().routes.find((one) => one.name === route)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    if (!isCurrent) navigation.navigate(route);
  }

  return (
    <Tap role="tab" aria-selected={isCurrent} onPress={open} style={styles.tab}>
      <View style={[styles.mark, isCurrent && styles.current]}>
        <Icon name={isCurrent ? icon : `${icon}-outline`} ink={ink} />
      </View>
      <Text kind="caption" ink={ink} numberOfLines={1} adjustsFontSizeToFit>
        {t(`tabs.${name}`)}
      </Text>
    </Tap>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const current = state.routes[state.index]?.name;
  return (
    <>
      <AdAboveTabs />
      <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map((tab) => (
            <Tab
              key={tab.name}
              {...tab}
              isCurrent={tab.route === current}
              navigation={navigation}
            />
          ))}
        </View>
      </View>
      <Preloader navigation={navigation} />
    </>
  );
}

const useStyles = themed((palette) => ({
  bar: { backgroundColor: palette.panel, borderTopWidth: 1, borderTopColor: palette.line },
  tabs: { flexDirection: "row", width: "100%", maxWidth: COLUMN, alignSelf: "center" },
  tab: { flex: 1, alignItems: "center", paddingVertical: gap.xs },
  mark: { paddingHorizontal: gap.l, paddingVertical: gap.xs, borderRadius: corner.pill },
  current: { backgroundColor: palette.tint },
}));
