import { ScrollView } from "react-native";

import { useT } from "@/lib/store";

import { Button } from "./Button";
import { closeSheet } from "./close-sheet";
import { Sheet } from "./Sheet";
import { useSurfaces } from "./surfaces";
import { Text } from "./Text";

type Props = {
  title: string;
  body: string;
  confirm: string;
  cancel?: string;
  /** Runs once the sheet has gone. */
  onConfirm: () => void;
  onClosed: () => void;
};

/** Asks before something is destroyed. */
export function Confirm({ title, body, confirm, cancel, onConfirm, onClosed }: Props) {
  const t = useT();
  const surfaces = useSurfaces();
  return (
    <Sheet title={title} onClosed={onClosed} hasCancel>
      <ScrollView contentContainerStyle={surfaces.inSheet}>
        <Text ink="quiet">{body}</Text>
        <Button look="soft" label={cancel ?? t("common.cancel")} onPress={closeSheet} />
        <Button look="destroy" label={confirm} onPress={() => closeSheet(onConfirm)} />
      </ScrollView>
    </Sheet>
  );
}
