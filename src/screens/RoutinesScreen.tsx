import { Empty } from "@/components/Empty";
import { RoutineCard } from "@/components/routines/RoutineCard";
import { TabList } from "@/components/TabList";
import { allRows } from "@/lib/rules/table";
import { useData, useT } from "@/lib/store";

export function RoutinesScreen() {
  const t = useT();
  const routines = useData((data) => allRows(data.routines));
  return (
    <TabList
      title={t("tabs.routines")}
      add={{ label: t("routines.new"), editor: "/routines/edit" }}
      rows={routines}
      renderRow={(routine) => <RoutineCard routine={routine} />}
      empty={<Empty icon="list-outline" title={t("routines.empty")} />}
    />
  );
}
