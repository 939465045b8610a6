import { View } from "react-native";

import { useT } from "@/lib/store";
import { gap, themed } from "@/theme";

import { Button } from "../Button";
import { useSurfaces } from "../surfaces";
import { Text } from "../Text";

type Props = {
  count: number;
  isAll: boolean;
  onToggleAll(): void;
  onRoute(): void;
  onLetGo(): Promise<unknown>;
};

export function SelectionDock({ count, isAll, onToggleAll, onRoute, onLetGo }: Props) {
  const t = useT();
  const styles = useStyles();
  const surfaces = useSurfaces();
  return (
    <View style={[surfaces.ruled, styles.dock]}>
      <View style={surfaces.buttons}>
        <Text role="status" kind="strong" style={styles.grows}>
          {t("sparks.selected", { count })}
        </Text>
        <Button
          small
          label={t(isAll ? "sparks.selectNone" : "sparks.selectAll")}
          onPress={onToggleAll}
        />
      </View>
      <View style={surfaces.buttons}>
        <Button
          look="solid"
          label={t("sparks.addToRoutine")}
          disabled={!count}
          onPress={onRoute}
          style={styles.grows}
        />
        <Button
          look="soft"
          label={t("sparks.letGo")}
          disabled={!count}
          onPress={onLetGo}
          style={styles.grows}
        />
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  dock: { paddingHorizontal: gap.l, paddingBottom: gap.m, backgroundColor: palette.panel },
  grows: { flexGrow: 1 },
}));
