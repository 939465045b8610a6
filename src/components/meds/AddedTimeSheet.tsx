import { ScrollView } from "react-native";

import type { AddedFrom } from "@/lib/rules/meds";
import { useT } from "@/lib/store";

import { Button } from "../Button";
import { closeSheet } from "../close-sheet";
import { Sheet } from "../Sheet";
import { useSurfaces } from "../surfaces";
import { Text } from "../Text";

type Props = { onChoose(from: AddedFrom): void; onClosed(): void };

export function AddedTimeSheet({ onChoose, onClosed }: Props) {
  const t = useT();
  const surfaces = useSurfaces();
  return (
    <Sheet title={t("meds.addedTitle")} onClosed={onClosed}>
      <ScrollView contentContainerStyle={surfaces.inSheet}>
        <Text ink="quiet">{t("meds.addedBody")}</Text>
        {(["today", "tomorrow"] as const).map((from) => (
          <Button
            key={from}
            look="soft"
            label={t(`meds.addedFrom.${from}`)}
            onPress={() => closeSheet(() => onChoose(from))}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
