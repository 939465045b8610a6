import { View } from "react-native";

import { useT } from "@/lib/store";
import { corner, gap, themed } from "@/theme";

import { Button } from "../Button";
import { useSurfaces } from "../surfaces";
import { Tile, TileRow } from "../Tile";
import type { WaysOut } from "./use-ways-out";

/** The commonest ways out are the largest, and nearest to the thumb. */
export function SortButtons({ ways }: { ways: WaysOut }) {
  const t = useT();
  const styles = useStyles();
  const surfaces = useSurfaces();
  return (
    <View style={styles.all}>
      <View style={styles.tiles}>
        <TileRow label={t("later.title")}>
          {ways.later.usual.map((choice) => (
            <Tile key={choice.icon} {...choice} />
          ))}
        </TileRow>
        <View style={[surfaces.ruled, styles.rule]} />
        <TileRow>
          <Tile {...ways.route} />
          <Tile {...ways.pick} />
          <Tile {...ways.keeper} />
        </TileRow>
      </View>
      <View style={surfaces.buttons}>
        <Button look="soft" {...ways.letGo} large />
        <Button look="quiet" {...ways.skip} />
        <Button look="solid" {...ways.done} large />
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  all: { gap: gap.m, paddingHorizontal: gap.l, paddingBottom: gap.l },
  tiles: { padding: gap.xs, borderRadius: corner.l, backgroundColor: palette.panel },
  rule: { marginHorizontal: gap.m, marginVertical: 2 },
}));
