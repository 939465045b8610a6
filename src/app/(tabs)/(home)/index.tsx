import { useNavigation, useRoute } from "expo-router";
import { useEffect } from "react";

import { actions } from "@/lib/store";
import { HomeScreen } from "@/screens/HomeScreen";

export default function HomeRoute() {
  // `useLocalSearchParams` decodes a second time, which would change text that holds a `%`.
  const { capture } = (useRoute().params ?? {}) as { capture?: string | string[] };
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const text = capture === undefined ? undefined : [capture].flat().join("\n");

  useEffect(() => {
    if (text === undefined) return;
    actions.capture.offer(text);
    // Otherwise a reload would add the text again.
    navigation.setParams({ capture: undefined });
  }, [text, navigation]);

  return <HomeScreen />;
}
