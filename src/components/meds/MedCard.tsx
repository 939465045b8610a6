import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { comingDoses, dosesOn, dueDose } from "@/lib/rules/doses";
import type { Med } from "@/lib/rules/records";
import { useData, useMoment, useT } from "@/lib/store";
import { gap } from "@/theme";

import { Button } from "../Button";
import { LinkRow } from "../LinkRow";
import { useSurfaces } from "../surfaces";
import { Text } from "../Text";
import { useDoseWords } from "./dose-words";
import { DoseRow } from "./DoseRow";

export function MedCard({ med }: { med: Med }) {
  const t = useT();
  const surfaces = useSurfaces();
  const words = useDoseWords();
  const moment = useMoment();
  const logs = useData((data) => data.doseLogs);
  const [next] = comingDoses(logs, med, moment);
  const doses = dosesOn(logs, med, [moment.today], moment);
  const due = dueDose(logs, med, moment);
  return (
    <View testID="med-card" style={[surfaces.card, styles.card]}>
      <LinkRow
        title={med.name}
        under={next ? t("meds.next", { when: words.when(next) }) : t("meds.paused")}
        accessibilityHint={t("meds.edit")}
        leads
        onPress={() => router.navigate({ pathname: "/meds/edit", params: { id: med.id } })}
      >
        {med.note !== "" && (
          <Text kind="note" ink="quiet">
            {med.note}
          </Text>
        )}
      </LinkRow>
      {doses.map((dose) => (
        <DoseRow key={dose.time} dose={dose} isDue={dose.at === due?.at} />
      ))}
      <View style={[surfaces.ruled, styles.foot]}>
        <Button
          small
          look="quiet"
          icon="time-outline"
          label={t("meds.week")}
          about={med.name}
          onPress={() => router.navigate({ pathname: "/meds/[id]", params: { id: med.id } })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  foot: { alignItems: "flex-start", paddingHorizontal: gap.m },
});
