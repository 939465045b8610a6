import { router } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { Gone } from "@/components/Empty";
import { Icon } from "@/components/Icon";
import { useKeeperWords } from "@/components/keepers/keeper-words";
import { List } from "@/components/List";
import { Page } from "@/components/Page";
import { useSurfaces } from "@/components/surfaces";
import { Text } from "@/components/Text";
import { BackBar, SectionTitle } from "@/components/titles";
import { completionsOf, dated } from "@/lib/rules/keepers";
import type { Keeper } from "@/lib/rules/records";
import { rowById } from "@/lib/rules/table";
import { actions, useData, useDay, useFormats, useT } from "@/lib/store";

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
        <Text kind="label" ink="accent">
          {words.dueIn}
        </Text>
        <Text kind="lead">{words.dueDate}</Text>
      </View>
      <Text ink="quiet">{[words.every, words.lastDone, reminder].filter(Boolean).join("\n")}</Text>
      {item.stage !== "doneToday" && (
        <Button
          look="solid"
          label={t("common.done")}
          onPress={() => actions.keepers.done(keeper.id)}
        />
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
            <Icon name="checkmark-circle-outline" />
            <Text>{formats.date(item.doneAt)}</Text>
          </View>
        )}
        ListEmptyComponent={<Text ink="quiet">{t("keepers.noHistory")}</Text>}
      />
    </Page>
  );
}
