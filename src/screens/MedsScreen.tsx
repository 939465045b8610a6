import { AccessBanner } from "@/components/AccessBanner";
import { Empty } from "@/components/Empty";
import { MedCard } from "@/components/meds/MedCard";
import { TabList } from "@/components/TabList";
import { allRows } from "@/lib/rules/table";
import { useData, useT } from "@/lib/store";

export function MedsScreen() {
  const t = useT();
  const meds = useData((data) => allRows(data.meds));
  const medsLost = useData((data) => data.settings.medsLost);
  return (
    <TabList
      title={t("tabs.meds")}
      add={{ label: t("meds.new"), editor: "/meds/edit" }}
      banner={<AccessBanner channel="meds" hasReminders={meds.some((med) => med.active)} />}
      rows={meds}
      renderRow={(med) => <MedCard med={med} />}
      empty={
        <Empty
          icon="medkit-outline"
          title={t("meds.empty")}
          body={medsLost ? t("damage.meds") : undefined}
        />
      }
    />
  );
}
