import { doseKey, dosesDueNow, isSnoozing } from "@/lib/rules/doses";
import { useMoment, useT, useTables } from "@/lib/store";

import { LinkRow } from "../LinkRow";
import { useSurfaces } from "../surfaces";
import { SectionTitle } from "../titles";
import { openDose, useDoseWords } from "./dose-words";

export function DueDoses() {
  const t = useT();
  const surfaces = useSurfaces();
  const words = useDoseWords();
  const moment = useMoment();
  const doses = dosesDueNow(useTables("meds", "doseLogs"), moment);
  if (doses.length === 0) return null;
  return (
    <>
      <SectionTitle>{t("home.meds")}</SectionTitle>
      {doses.map((dose) => (
        <LinkRow
          key={doseKey(dose)}
          leads
          testID="due-dose"
          icon="medkit-outline"
          ink="warmInk"
          title={dose.med.name}
          under={isSnoozing(dose, moment.now) ? words.state(dose) : words.when(dose)}
          onPress={() => openDose(dose)}
          style={[surfaces.card, surfaces.warm]}
        />
      ))}
    </>
  );
}
