import { ScrollView, StyleSheet, View } from "react-native";

import { Glyph } from "@/components/Glyph";
import { DueKeepers } from "@/components/keepers/KeeperRow";
import { DueDoses } from "@/components/meds/DueDoses";
import { OneThingCard } from "@/components/one-thing/OneThingCard";
import { Page } from "@/components/Page";
import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { CaptureDock } from "@/components/sparks/CaptureDock";
import { useSurfaces } from "@/components/surfaces";
import { TabTitle } from "@/components/titles";
import { Words } from "@/components/Words";
import { isWelcomedBack } from "@/lib/rules/days-away";
import { useData, useDay, useFormats, useT } from "@/lib/store";
import { gap } from "@/theme";

function WelcomeBack() {
  const t = useT();
  const day = useDay();
  if (!useData((data) => isWelcomedBack(data.settings, day))) return null;
  return (
    <View style={styles.welcome}>
      <Glyph name="leaf-outline" size={20} />
      <Words kind="strong" ink="accent">
        {t("home.welcome")}
      </Words>
    </View>
  );
}

export function HomeScreen() {
  const t = useT();
  const surfaces = useSurfaces();
  const formats = useFormats();
  const { today } = useDay();
  return (
    <Page inTabs dock={<CaptureDock />}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={surfaces.scrolled}
      >
        <TabTitle title={t("home.title")} under={formats.longDay(today)} />
        <WhenLoaded>
          <WelcomeBack />
          <OneThingCard />
          <DueDoses />
          <DueKeepers />
        </WhenLoaded>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  welcome: { flexDirection: "row", alignItems: "center", gap: gap.s, paddingBottom: gap.s },
});
