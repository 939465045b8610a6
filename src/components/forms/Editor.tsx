import type { Href } from "expo-router";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useT } from "@/lib/store";
import { gap } from "@/theme";

import { Button, RoundButton } from "../Button";
import { Confirm } from "../Confirm";
import { useOnOpening } from "../opening";
import { Page } from "../Page";
import { useSurfaces } from "../surfaces";
import { Text } from "../Text";
import { BackBar } from "../titles";
import { LeaveGuard } from "./LeaveGuard";
import { UnsavedNote } from "./UnsavedNote";

type Props = { place: string; home: Href; title: string; onSave(): void; children: ReactNode };

export function Editor({ place, home, title, onSave, children }: Props) {
  const t = useT();
  const hasOpened = useOnOpening(true);
  const save = (
    <RoundButton look="solid" icon="checkmark" label={t("common.save")} onPress={onSave} />
  );
  return (
    <Page flat bar={<BackBar closes title={title} backTo={home} action={save} />}>
      <UnsavedNote place={place} style={styles.note} />
      {children}
      {hasOpened && <LeaveGuard place={place} />}
    </Page>
  );
}

export const EditorScroll = ({ children }: { children: ReactNode }) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.end}>
    {children}
  </ScrollView>
);

/** A flat part of a form, under a hairline. */
export function EditorSection({ title, children }: { title?: string; children: ReactNode }) {
  const surfaces = useSurfaces();
  return (
    <View style={[surfaces.padded, surfaces.ruled]}>
      {title && (
        <Text kind="section" level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

type DeleteProps = { label: string; name: string; body: string; onDelete(): void };

export function DeleteRow({ label, name, body, onDelete }: DeleteProps) {
  const t = useT();
  const [isAsking, setAsking] = useState(false);
  return (
    <EditorSection>
      <Button look="danger" icon="trash-outline" label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <Confirm
          title={t("editor.deleteTitle", { name })}
          body={body}
          confirm={t("common.delete")}
          onConfirm={onDelete}
          onClosed={() => setAsking(false)}
        />
      )}
    </EditorSection>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: gap.l, paddingBottom: gap.m },
  end: { paddingBottom: gap.xxl },
});
