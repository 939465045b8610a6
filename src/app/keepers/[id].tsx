import { useLocalSearchParams } from "expo-router";

import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { KeeperScreen } from "@/screens/KeeperScreen";

export default function KeeperRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WhenLoaded>
      <KeeperScreen id={id} />
    </WhenLoaded>
  );
}
