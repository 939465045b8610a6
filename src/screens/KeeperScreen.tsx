import { router } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { Gone } from "@/components/Empty";
import { Glyph } from "@/components/Glyph";
import { useKeeperWords } from "@/components/keepers/keeper-words";
import { List } from "@/components/List";
import { Page } from "@/components/Page";
import { useSurfaces } from "@/components/surfaces";
import { BackBar, SectionTitle } from "@/components/titles";
import { Words } from "@/components/Words";
import { completionsOf, dated } from "@/lib/rules/keepers";
import type { Keeper } from "@/lib/rules/records";
import { rowById } from "@/lib/rules/table";
import { app, useData, useDay, useFormats, useT } from "@/lib/store";

function Summary({ keeper }: { keeper: Keeper }) {
  const t = useT();
  const surfaces = useSurfaces();
  const formats = useFormats();
  const item = dated(keeper, useDay());
  const words = useKeeperWords(item);
  const reminder =
    keeper.reminderTime && t("keepers.remindsAt", { time: formats.time(keeper.reminderTime) });
  return (
    <View style={[surfaces.card, surfaces.padded]}>
      <View>
        <Words kind="label" ink="accent">
          {words.dueIn}
        </Words>
        <Words kind="lead">{words.dueDate}</Words>
      </View>
      <Words ink="quiet">
        {[words.every, words.lastDone, reminder].filter(Boolean).join("\n")}
      </Words>
      {item.stage !== "doneToday" && (
        <Button look="solid" label={t("common.done")} onAct={() => app.keepers.done(keeper.id)} />
      )}
    </View>
  );
}

export function KeeperScreen({ id }: { id: string }) {
  const t = useT();
  const surfaces = useSurfaces();
  const formats = useFormats();
  const keeper = useData((data) => rowById(data.keepers, id));
  const logs = useData((data) => data.keeperLogs);
  if (!keeper) return <Gone backTo="/keepers" />;

  const edit = (
    <Button
      label={t("common.edit")}
      onPress={() => router.navigate({ pathname: "/keepers/edit", params: { id } })}
    />
  );
  return (
    <Page bar={<BackBar title={keeper.title} backTo="/keepers" action={edit} />}>
      <List
        tabIndex={0}
        data={completionsOf(logs, id)}
        ListHeaderComponent={
          <>
            <Summary keeper={keeper} />
            <SectionTitle>{t("keepers.history")}</SectionTitle>
          </>
        }
        renderItem={({ item }) => (
          <View testID="completion" style={[surfaces.card, surfaces.row]}>
            <Glyph name="checkmark-circle-outline" />
            <Words>{formats.date(item.doneAt)}</Words>
          </View>
        )}
        ListEmptyComponent={<Words ink="quiet">{t("keepers.noHistory")}</Words>}
      />
    </Page>
  );
}
