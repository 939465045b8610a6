import { View } from "react-native";

import { useT } from "@/lib/store";
import { gap, themed } from "@/theme";

import { Button } from "../Button";
import { useSurfaces } from "../surfaces";
import { Text } from "../Text";
import { Tile, TileRow } from "../Tile";

type Props = {
  count: number;
  isAll: boolean;
  onToggleAll(): void;
  onAsk(about: "routine" | "later"): void;
  onRelease(as: "letGo" | "done"): void;
};

export function SelectionDock({ count, isAll, onToggleAll, onAsk, onRelease }: Props) {
  const t = useT();
  const styles = useStyles();
  const surfaces = useSurfaces();
  const ways = [
    { icon: "checkmark-circle-outline", label: t("common.done"), onPress: () => onRelease("done") },
    { icon: "time-outline", label: t("later.title"), onPress: () => onAsk("later") },
    { icon: "list-outline", label: t("sparks.addToRoutine"), onPress: () => onAsk("routine") },
    { icon: "leaf-outline", label: t("sparks.letGo"), onPress: () => onRelease("letGo") },
  ] as const;
  return (
    <View style={[surfaces.ruled, styles.dock]}>
      <View style={surfaces.buttons}>
        <Text role="status" kind="strong" style={styles.count}>
          {t("sparks.selected", { count })}
        </Text>
        <Button
          small
          label={t(isAll ? "sparks.selectNone" : "sparks.selectAll")}
          onPress={onToggleAll}
        />
      </View>
      <TileRow>
        {ways.map((way) => (
          <Tile key={way.icon} disabled={!count} {...way} />
        ))}
      </TileRow>
    </View>
  );
}

const useStyles = themed((palette) => ({
  dock: { paddingHorizontal: gap.s, backgroundColor: palette.card },
  count: { flexGrow: 1, paddingLeft: gap.s },
}));
