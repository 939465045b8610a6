import { router } from "expo-router";
import { View } from "react-native";

import { dosesOn, isMarked, nextDose, type Dose } from "@/lib/rules/doses";
import type { Med } from "@/lib/rules/records";
import { useData, useFormats, useMoment, useT } from "@/lib/store";
import { gap, themed } from "@/theme";

import { Icon } from "../Icon";
import { LinkRow } from "../LinkRow";
import { useSurfaces } from "../surfaces";
import { Tap } from "../Tap";
import { Text } from "../Text";
import { openDose, useDoseWords } from "./dose-words";

function iconOf({ log }: Dose) {
  if (log?.status === "taken") return "checkmark-circle";
  return log?.status === "skipped" ? "remove-circle-outline" : "ellipse-outline";
}

export function MedCard({ med }: { med: Med }) {
  const t = useT();
  const styles = useStyles();
  const surfaces = useSurfaces();
  const formats = useFormats();
  const words = useDoseWords();
  const moment = useMoment();
  const logs = useData((data) => data.doseLogs);
  const next = nextDose(logs, med, moment);
  const doses = dosesOn(logs, med, [moment.today], moment);
  // As on Home, a dose that a later one has followed no longer calls for attention.
  const latest = doses.findLast((dose) => dose.at <= moment.now);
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
      {doses.map((dose) => {
        const isDue = dose === latest && !isMarked(dose.log);
        return (
          <Tap
            key={dose.time}
            testID="dose-row"
            onPress={() => openDose(dose)}
            style={[surfaces.row, surfaces.ruled, styles.dose, isDue && styles.due]}
          >
            <Icon name={iconOf(dose)} ink={isDue ? "warmInk" : "accent"} />
            <Text style={styles.time}>{formats.time(dose.time)}</Text>
            <Text kind="label" ink={isDue ? "warmInk" : "quiet"}>
              {words.state(dose)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) => ({
  card: { overflow: "hidden" },
  dose: { flexWrap: "wrap", rowGap: 0, paddingVertical: gap.m },
  due: { backgroundColor: palette.warm },
  time: { flexGrow: 1 },
}));
