import { useLocalSearchParams } from "expo-router";

import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { MedWeekScreen } from "@/screens/MedWeekScreen";

export default function MedWeekRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WhenLoaded>
      <MedWeekScreen id={id} />
    </WhenLoaded>
  );
}
