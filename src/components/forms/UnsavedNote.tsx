import { useState } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { useHasDraft, useT } from "@/lib/store";
import { gap } from "@/theme";

import { Icon } from "../Icon";
import { Text } from "../Text";

/** Says that a place has opened on words that were typed earlier and never saved. */
export function UnsavedNote({ place, style }: { place: string; style?: StyleProp<ViewStyle> }) {
  const t = useT();
  const hasDraft = useHasDraft(place);
  const [isFromEarlier, setFromEarlier] = useState(hasDraft);
  if (isFromEarlier && !hasDraft) setFromEarlier(false);
  if (!isFromEarlier) return null;
  return (
    <View style={[LINE, style]}>
      <Icon name="create-outline" size={16} ink="warmInk" />
      <Text kind="label" ink="warmInk">
        {t("editor.unsaved")}
      </Text>
    </View>
  );
}

const LINE = { flexDirection: "row", alignItems: "center", gap: gap.s } as const;
