import { useState } from "react";
import { ScrollView } from "react-native";

import { shiftDay } from "@/lib/rules/calendar";
import { laterFlaw, type Later } from "@/lib/rules/later";
import type { Spark } from "@/lib/rules/records";
import { useMoment, useT } from "@/lib/store";

import { Button } from "../Button";
import { WhenField } from "../forms/WhenField";
import { Sheet } from "../Sheet";
import { useSurfaces } from "../surfaces";
import { LaterChips } from "./LaterChips";
import { SheetSubject } from "./SheetSubject";

type Props = {
  sparks: Spark[];
  startsOnDay: boolean;
  onChoose(later: Later): void;
  onClosed(): void;
};

function DayForm({ onChoose }: Pick<Props, "onChoose">) {
  const t = useT();
  const moment = useMoment();
  const tomorrow = shiftDay(moment.today, 1);
  const [day, setDay] = useState<string | null>(tomorrow);
  const [time, setTime] = useState<string | null>(null);
  const [hasTried, setTried] = useState(false);
  const later = { day: day ?? "", time: time ?? undefined };
  const flaw = laterFlaw(later, moment);
  const isOfDay = flaw === "notADate" || flaw === "dayPassed";
  return (
    <>
      <WhenField
        mode="date"
        label={t("later.day")}
        value={day}
        suggested={tomorrow}
        earliest={moment.today}
        onChange={setDay}
        flaw={hasTried && isOfDay ? flaw : undefined}
      />
      <WhenField
        optional
        mode="time"
        label={t("later.time")}
        hint={t("later.timeHint")}
        value={time}
        suggested="09:00"
        onChange={setTime}
        flaw={hasTried && !isOfDay ? flaw : undefined}
      />
      <Button
        look="solid"
        label={t("common.save")}
        onPress={() => (flaw ? setTried(true) : onChoose(later))}
      />
    </>
  );
}

export function LaterSheet({ sparks, startsOnDay, onChoose, onClosed }: Props) {
  const t = useT();
  const surfaces = useSurfaces();
  const [isOnDay, setOnDay] = useState(startsOnDay);
  return (
    <Sheet title={t(isOnDay ? "later.pickDay" : "later.title")} onClosed={onClosed}>
      <SheetSubject sparks={sparks} />
      <ScrollView contentContainerStyle={surfaces.inSheet}>
        {isOnDay ? (
          <DayForm onChoose={onChoose} />
        ) : (
          <LaterChips
            spark={sparks.length === 1 ? sparks[0] : undefined}
            onChoose={onChoose}
            onPickDay={() => setOnDay(true)}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}
