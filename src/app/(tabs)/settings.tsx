import { RouteScreen } from "@/screens/RouteScreen";

export default function SettingsRoute() {
  return <RouteScreen>{({ SettingsScreen }) => <SettingsScreen />}</RouteScreen>;
}
