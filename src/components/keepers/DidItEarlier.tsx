import { useState } from "react";
import { ScrollView } from "react-native";

import { isDay, shiftDay } from "@/lib/rules/calendar";
import { actions, useDay, useT } from "@/lib/store";

import { Button } from "../Button";
import { closeSheet } from "../close-sheet";
import { WhenField } from "../forms/WhenField";
import { Sheet } from "../Sheet";
import { useSurfaces } from "../surfaces";

export function DidItEarlier({ id, onClosed }: { id: string; onClosed(): void }) {
  const t = useT();
  const surfaces = useSurfaces();
  const { today } = useDay();
  const yesterday = shiftDay(today, -1);
  const [day, setDay] = useState(yesterday);
  const flaw = !isDay(day) ? "notADate" : day > today ? "inFuture" : undefined;

  async function save() {
    if (flaw) return;
    const outcome = await actions.keepers.done(id, day);
    if (outcome.saved || outcome.why === "nothingToDo") closeSheet();
  }

  return (
    <Sheet title={t("keepers.didItEarlier")} onClosed={onClosed}>
      <ScrollView contentContainerStyle={surfaces.inSheet}>
        <WhenField
          mode="date"
          label={t("later.day")}
          value={day}
          suggested={yesterday}
          latest={today}
          onChange={(value) => setDay(value ?? "")}
          flaw={flaw}
        />
        <Button look="solid" label={t("common.save")} onPress={save} />
      </ScrollView>
    </Sheet>
  );
}
