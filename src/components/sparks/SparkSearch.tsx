import type { ReactNode } from "react";
import { View } from "react-native";

import { useT } from "@/lib/store";
import { corner, gap, themed } from "@/theme";

import { RoundButton } from "../Button";
import { Input } from "../forms/Input";
import { Icon } from "../Icon";
import type { SparkListState } from "./use-spark-list";

export function SparkSearch({ list, children }: { list: SparkListState; children?: ReactNode }) {
  const t = useT();
  const styles = useStyles();
  const { search, hasTools } = list;
  if (!hasTools) return null;
  return (
    <View style={styles.line}>
      <View style={styles.box}>
        <Icon name="search-outline" size={18} ink="quiet" />
        <Input
          {...search}
          role="searchbox"
          label={t("sparks.search")}
          placeholder={t("sparks.search")}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.input}
        />
        {search.value !== "" && (
          <RoundButton
            look="quiet"
            icon="close-circle"
            label={t("sparks.clearSearch")}
            onPress={() => search.onChangeText("")}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: gap.l,
    paddingRight: gap.s,
    paddingBottom: gap.xs,
  },
  box: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: gap.s,
    marginRight: gap.s,
    paddingLeft: 14,
    borderRadius: corner.pill,
    backgroundColor: palette.well,
  },
  input: { flex: 1, outlineWidth: 0 },
}));
