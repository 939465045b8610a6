import { AccessBanner } from "@/components/AccessBanner";
import { Empty } from "@/components/Empty";
import { KeeperRow } from "@/components/keepers/KeeperRow";
import { TabList } from "@/components/TabList";
import { keepersInOrder } from "@/lib/rules/keepers";
import { useData, useDay, useT } from "@/lib/store";

export function KeepersScreen() {
  const t = useT();
  const table = useData((data) => data.keepers);
  const keepers = keepersInOrder(table, useDay()).map(({ keeper }) => keeper);
  return (
    <TabList
      title={t("tabs.keepers")}
      add={{ label: t("keepers.new"), editor: "/keepers/edit" }}
      banner={
        <AccessBanner
          channel="keepers"
          hasReminders={keepers.some((keeper) => keeper.reminderTime)}
        />
      }
      rows={keepers}
      renderRow={(keeper) => <KeeperRow keeper={keeper} />}
      empty={<Empty icon="calendar-outline" title={t("keepers.empty")} />}
    />
  );
}
