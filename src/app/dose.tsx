import { useLocalSearchParams } from "expo-router";

import { WhenLoaded } from "@/components/shell/WhenLoaded";
import type { DoseLink } from "@/lib/rules/doses";
import { DoseScreen } from "@/screens/DoseScreen";

export default function DoseRoute() {
  const link = useLocalSearchParams<DoseLink>();
  return (
    <WhenLoaded>
      <DoseScreen key={JSON.stringify(link)} link={link} />
    </WhenLoaded>
  );
}
