import { View } from "react-native";

import type { Spark } from "@/lib/rules/records";
import { useT } from "@/lib/store";

import { Chip } from "../Chip";
import { useSurfaces } from "../surfaces";
import { useLaterChoices, type LaterHandlers } from "./later-choices";

export function LaterChips({ spark, ...handlers }: LaterHandlers & { spark: Spark | undefined }) {
  const t = useT();
  const surfaces = useSurfaces();
  const { named, usual } = useLaterChoices(spark, handlers);
  return (
    <View role="group" aria-label={t("later.title")} style={surfaces.chips}>
      {named && <Chip isSuggested {...named} />}
      {usual.map((choice) => (
        <Chip key={choice.icon} {...choice} />
      ))}
    </View>
  );
}
