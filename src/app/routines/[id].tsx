import { useLocalSearchParams } from "expo-router";

import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { RunScreen } from "@/screens/RunScreen";

export default function RunRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WhenLoaded>
      <RunScreen id={id} />
    </WhenLoaded>
  );
}
