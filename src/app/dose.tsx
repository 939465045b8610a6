import { useLocalSearchParams } from "expo-router";

import type { DoseLink } from "@/lib/rules/doses";
import { RouteScreen } from "@/screens/RouteScreen";

export default function DoseRoute() {
  const link = useLocalSearchParams<DoseLink>();
  return (
    <RouteScreen>
      {({ DoseScreen }) => <DoseScreen key={JSON.stringify(link)} link={link} />}
    </RouteScreen>
  );
}
