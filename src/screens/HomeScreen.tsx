import { useDeferredValue } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { DueKeepers } from "@/components/keepers/KeeperRow";
import { DueDoses } from "@/components/meds/DueDoses";
import { OneThingCard } from "@/components/one-thing/OneThingCard";
import { Page } from "@/components/Page";
import { LeftOff } from "@/components/routines/LeftOff";
import { CaptureDock } from "@/components/sparks/CaptureDock";
import { TOAST_ROOM, useSurfaces } from "@/components/surfaces";
import { Text } from "@/components/Text";
import { TabTitle } from "@/components/titles";
import { isWelcomedBack } from "@/lib/rules/days-away";
import { rowCount } from "@/lib/rules/table";
import { useData, useDay, useFormats, usePhase, useT } from "@/lib/store";
import { gap } from "@/theme";

function WelcomeBack() {
  const t = useT();
  const day = useDay();
  if (!useData((data) => isWelcomedBack(data.settings, day))) return null;
  return (
    <View style={styles.welcome}>
      <Icon name="leaf-outline" size={20} />
      <Text kind="strong" ink="accent">
        {t("home.welcome")}
      </Text>
    </View>
  );
}

/** Just above the field, until there is a spark. */
function FirstWords() {
  const t = useT();
  if (useData((data) => rowCount(data.sparks) > 0)) return null;
  return (
    <View style={styles.first}>
      <Text kind="strong" style={styles.centred}>
        {t("home.whatFor")}
      </Text>
      <Text ink="quiet" style={styles.centred}>
        {t("home.noReset")}
      </Text>
    </View>
  );
}

export function HomeScreen() {
  const t = useT();
  const surfaces = useSurfaces();
  const formats = useFormats();
  const { today } = useDay();
  // The field and the count are painted first.
  const showsCards = useDeferredValue(usePhase() === "ready", false);
  return (
    <Page inTabs dock={<CaptureDock />}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={surfaces.scrolled}
      >
        <TabTitle title={t("home.title")} under={formats.longDay(today)} />
        {showsCards && (
          <>
            <WelcomeBack />
            <OneThingCard />
            <DueDoses />
            <LeftOff />
            <DueKeepers />
            <FirstWords />
          </>
        )}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  first: {
    flexGrow: 1,
    justifyContent: "flex-end",
    gap: gap.xs,
    paddingHorizontal: gap.xl,
    paddingTop: gap.xl,
    marginBottom: gap.xl - TOAST_ROOM,
  },
  centred: { textAlign: "center" },
  welcome: { flexDirection: "row", alignItems: "center", gap: gap.s, paddingBottom: gap.s },
});
