import { ScrollView, View } from "react-native";

import { Empty, Gone } from "@/components/Empty";
import { DoseRow } from "@/components/meds/DoseRow";
import { Page } from "@/components/Page";
import { useSurfaces } from "@/components/surfaces";
import { BackBar, ListHeading } from "@/components/titles";
import { daysAround } from "@/lib/rules/calendar";
import { dosesOn, LOOKBACK_DAYS } from "@/lib/rules/doses";
import { groupedBy, rowById } from "@/lib/rules/table";
import { useMoment, useT, useTables, useWhenWords } from "@/lib/store";

/** A plain list, with no count and no colour for what is unmarked. */
export function MedWeekScreen({ id }: { id: string }) {
  const t = useT();
  const surfaces = useSurfaces();
  const when = useWhenWords();
  const moment = useMoment();
  const { meds, doseLogs } = useTables("meds", "doseLogs");
  const med = rowById(meds, id);
  if (!med) return <Gone backTo="/meds" />;
  const doses = dosesOn(doseLogs, med, daysAround(moment.today, -LOOKBACK_DAYS, 0), moment);
  return (
    <Page flat bar={<BackBar title={med.name} backTo="/meds" />}>
      <ScrollView contentContainerStyle={surfaces.flatList}>
        {doses.length === 0 && <Empty icon="medkit-outline" title={t("meds.noWeek")} />}
        {[...groupedBy(doses, ({ date }) => date)].reverse().map(([date, ofTheDay]) => (
          <View key={date} role="group" aria-label={when(date)}>
            <ListHeading>{when(date)}</ListHeading>
            {ofTheDay.map((dose) => (
              <DoseRow key={dose.time} dose={dose} />
            ))}
          </View>
        ))}
      </ScrollView>
    </Page>
  );
}
