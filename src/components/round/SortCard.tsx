import { Animated, useWindowDimensions, View } from "react-native";

import type { Spark } from "@/lib/rules/records";
import { isWithin } from "@/lib/rules/text";
import { corner, gap, themed } from "@/theme";

import { Chip } from "../Chip";
import { useRise } from "../motion";
import { SwipeRow } from "../platform/SwipeRow";
import { LinkChips } from "../sparks/LinkChips";
import { useSurfaces } from "../surfaces";
import { Text } from "../Text";
import type { WaysOut } from "./use-ways-out";

const SHORT_SPARK = 60;
/** The height of the bars, the toast and the buttons on a phone. */
const AROUND_THE_CARD = 480;

type Props = { spark: Spark; ways: WaysOut; beneath: number };

/** The top card of the round, with the edges of the next ones showing under it. */
export function SortCard({ spark, ways: { route, letGo, later }, beneath }: Props) {
  const styles = useStyles();
  const surfaces = useSurfaces();
  const { rising } = useRise();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.pile}>
      {beneath > 1 && <View style={[surfaces.card, styles.edge, styles.farEdge]} />}
      {beneath > 0 && <View style={[surfaces.card, styles.edge]} />}
      <Animated.View style={rising}>
        <SwipeRow toRight={route} toLeft={letGo}>
          <View
            style={[
              surfaces.card,
              styles.card,
              { minHeight: Math.min(height - AROUND_THE_CARD, 360) },
            ]}
          >
            <Text
              testID="sort-card"
              kind={isWithin(SHORT_SPARK, spark.text) ? "title" : "lead"}
              style={styles.words}
            >
              {spark.text}
            </Text>
            <View style={[surfaces.chips, styles.offers]}>
              {later.named && <Chip isSuggested {...later.named} />}
              <LinkChips spark={spark} />
            </View>
          </View>
        </SwipeRow>
      </Animated.View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  pile: { marginBottom: gap.l },
  card: { justifyContent: "center", gap: gap.m, padding: gap.xl, borderRadius: corner.xl },
  edge: {
    position: "absolute",
    left: gap.l,
    right: gap.l,
    bottom: -gap.s,
    height: 64,
    borderRadius: corner.xl,
    backgroundColor: palette.panel,
  },
  farEdge: { left: gap.xxl, right: gap.xxl, bottom: -gap.l },
  words: { textAlign: "center", fontWeight: "600" },
  offers: { justifyContent: "center" },
}));
