import { useLocalSearchParams } from "expo-router";

import { RouteScreen } from "@/screens/RouteScreen";

export default function MedWeekRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RouteScreen>{({ MedWeekScreen }) => <MedWeekScreen id={id} />}</RouteScreen>;
}
