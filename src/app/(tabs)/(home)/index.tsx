import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect } from "react";

import { app } from "@/lib/store";
import { HomeScreen } from "@/screens/HomeScreen";

export default function HomeRoute() {
  const { capture } = useLocalSearchParams<{ capture?: string | string[] }>();
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const text = capture === undefined ? undefined : [capture].flat().join("\n");

  useEffect(() => {
    if (text === undefined) return;
    app.capture.offer(text);
    // Otherwise a reload would add the text again.
    navigation.setParams({ capture: undefined });
  }, [text, navigation]);

  return <HomeScreen />;
}
