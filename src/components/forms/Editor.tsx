import { router, useNavigation, type Href } from "expo-router";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { Keyboard, ScrollView, View } from "react-native";

import { useT } from "@/lib/store";
import type { SaveResult } from "@/lib/store/ledger";
import { gap } from "@/theme";

import { Button, RoundButton } from "../Button";
import { Confirm } from "../Confirm";
import { useLeave } from "../leave";
import { Page } from "../Page";
import { useSurfaces } from "../surfaces";
import { Text } from "../Text";
import { BackBar } from "../titles";

/** Leaving with unsaved changes asks first, whether by the close button or the system's back. */
export function useEditor(home: Href, isDirty: boolean) {
  const navigation = useNavigation();
  const goBack = useLeave(home);
  const isDone = useRef(false);
  const [leave, setLeave] = useState<(() => void) | null>(null);

  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        if (!isDirty || isDone.current) return;
        event.preventDefault();
        setLeave(() => () => {
          isDone.current = true;
          navigation.dispatch(event.data.action);
        });
      }),
    [navigation, isDirty],
  );

  /** Closes the editor once the change is saved. A failed save leaves it as it is. */
  async function finish(saving: Promise<SaveResult>, close = goBack) {
    if (!(await saving).saved || isDone.current) return;
    isDone.current = true;
    Keyboard.dismiss();
    close();
  }

  return { home, leave, stay: () => setLeave(null), finish };
}

type Editing = ReturnType<typeof useEditor>;
type Props = {
  editing: Editing;
  title: string;
  onSave: () => Promise<unknown>;
  children: ReactNode;
};

export function Editor({ editing: { home, leave, stay }, title, onSave, children }: Props) {
  const t = useT();
  const save = (
    <RoundButton look="solid" icon="checkmark" label={t("common.save")} onPress={onSave} />
  );
  return (
    <Page flat bar={<BackBar closes title={title} backTo={home} action={save} />}>
      {children}
      {leave && (
        <Confirm
          title={t("editor.discardTitle")}
          body={t("editor.discardBody")}
          confirm={t("editor.discard")}
          cancel={t("editor.keepEditing")}
          onConfirm={leave}
          onClosed={stay}
        />
      )}
    </Page>
  );
}

export const EditorScroll = ({ children }: { children: ReactNode }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    automaticallyAdjustKeyboardInsets
    contentContainerStyle={END}
  >
    {children}
  </ScrollView>
);

const END = { paddingBottom: gap.xxl };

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

type DeleteProps = {
  editing: Editing;
  label: string;
  name: string;
  body: string;
  remove: () => Promise<SaveResult>;
};

export function DeleteRow({ editing, label, name, body, remove }: DeleteProps) {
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
          // The screen behind the editor may be the deleted thing's own.
          onConfirm={() => editing.finish(remove(), () => router.dismissTo(editing.home))}
          onClosed={() => setAsking(false)}
        />
      )}
    </EditorSection>
  );
}
