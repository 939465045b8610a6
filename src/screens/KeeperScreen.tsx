import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, RoundButton } from "@/components/Button";
import { Gone } from "@/components/Empty";
import { Icon } from "@/components/Icon";
import { DidItEarlier } from "@/components/keepers/DidItEarlier";
import { useKeeperWords } from "@/components/keepers/keeper-words";
import { List } from "@/components/List";
import { Page } from "@/components/Page";
import { useSurfaces } from "@/components/surfaces";
import { Text } from "@/components/Text";
import { BackBar, SectionTitle } from "@/components/titles";
import { completionsOf } from "@/lib/rules/completions";
import { dated } from "@/lib/rules/keepers";
import type { Keeper } from "@/lib/rules/records";
import { rowById } from "@/lib/rules/table";
import { actions, useData, useDay, useFormats, useT } from "@/lib/store";
import { capitalized } from "@/lib/store/when-words";

function Summary({ keeper }: { keeper: Keeper }) {
  const t = useT();
  const surfaces = useSurfaces();
  const formats = useFormats();
  const item = dated(keeper, useDay());
  const words = useKeeperWords(item);
  const [isAsking, setAsking] = useState(false);
  const reminder =
    keeper.reminderTime && t("keepers.remindsAt", { time: formats.time(keeper.reminderTime) });
  const facts = [
    words.every,
    words.lastDone,
    t("keepers.dueOn", { date: words.dueDate }),
    reminder,
  ];
  return (
    <View style={[surfaces.card, surfaces.padded]}>
      <Text kind="lead">{capitalized(words.dueIn)}</Text>
      <Text ink="quiet">{facts.filter(Boolean).join("\n")}</Text>
      <View style={surfaces.buttons}>
        {item.stage !== "doneToday" && (
          <Button
            large
            look="solid"
            icon="checkmark"
            label={t("common.done")}
            onPress={() => actions.keepers.done(keeper.id)}
          />
        )}
        <Button label={t("keepers.didItEarlier")} onPress={() => setAsking(true)} />
      </View>
      {isAsking && <DidItEarlier id={keeper.id} onClosed={() => setAsking(false)} />}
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
        data={completionsOf(logs, keeper)}
        keyExtractor={String}
        ListHeaderComponent={
          <>
            <Summary keeper={keeper} />
            <SectionTitle>{t("keepers.history")}</SectionTitle>
          </>
        }
        renderItem={({ item }) => (
          <View testID="completion" style={[surfaces.card, surfaces.row, styles.completion]}>
            <Icon name="checkmark-circle-outline" />
            <Text style={surfaces.fill}>{formats.date(item)}</Text>
            <RoundButton
              look="quiet"
              icon="close"
              label={t("common.remove")}
              about={formats.date(item)}
              onPress={() => actions.keepers.removeCompletion(id, item)}
            />
          </View>
        )}
        ListEmptyComponent={<Text ink="quiet">{t("keepers.noHistory")}</Text>}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ completion: { paddingVertical: 0, paddingRight: 0 } });
