import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { dated, dueKeepers } from "@/lib/rules/keepers";
import { pickOn } from "@/lib/rules/one-thing";
import type { Keeper } from "@/lib/rules/records";
import { actions, useData, useDay, useT } from "@/lib/store";

import { LinkRow } from "../LinkRow";
import { useSurfaces } from "../surfaces";
import { Tap } from "../Tap";
import { Text } from "../Text";
import { Tick } from "../Tick";
import { SectionTitle } from "../titles";
import { useKeeperWords } from "./keeper-words";

const MOST_ON_HOME = 3;

export const KeeperRow = memo(function KeeperRow({ keeper }: { keeper: Keeper }) {
  const t = useT();
  const surfaces = useSurfaces();
  const { id, title } = keeper;
  const item = dated(keeper, useDay());
  const words = useKeeperWords(item);
  const isNear = item.stage === "ready" || item.stage === "soon";
  return (
    <View testID="keeper-row" style={[surfaces.card, styles.row]}>
      {item.stage === "doneToday" ? (
        <View style={styles.tick}>
          <Tick isOn />
        </View>
      ) : (
        <Tap
          aria-label={`${t("common.done")}: ${title}`}
          onPress={() => actions.keepers.done(id)}
          style={styles.tick}
        >
          <Tick />
        </Tap>
      )}
      <LinkRow
        leads
        title={title}
        onPress={() => router.navigate({ pathname: "/keepers/[id]", params: { id } })}
        style={[surfaces.fill, styles.words]}
      >
        <Text kind={isNear ? "label" : "note"} ink={isNear ? "accent" : "quiet"}>
          {item.stage === "ready" ? words.dueIn : `${words.dueIn} · ${words.dueDate}`}
        </Text>
        <Text kind="note" ink="quiet">
          {words.lastDone ?? words.every}
        </Text>
      </LinkRow>
    </View>
  );
});

export function DueKeepers() {
  const t = useT();
  const table = useData((data) => data.keepers);
  const day = useDay();
  const picked = useData((data) => pickOn(data.oneThings, day.today)?.sourceId);
  const due = dueKeepers(table, day)
    .filter(({ keeper }) => keeper.id !== picked)
    .slice(0, MOST_ON_HOME);
  if (due.length === 0) return null;
  return (
    <>
      <SectionTitle>{t("tabs.keepers")}</SectionTitle>
      {due.map(({ keeper }) => (
        <KeeperRow key={keeper.id} keeper={keeper} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  tick: { width: 56, alignItems: "center", justifyContent: "center" },
  words: { paddingLeft: 0 },
});
