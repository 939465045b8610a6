import { useDeferredValue, useState, type ReactNode } from "react";
import { View } from "react-native";

import { findSparks, sparkLists, type SparkList } from "@/lib/rules/sparks";
import { useData, useT } from "@/lib/store";
import { corner, gap, themed } from "@/theme";

import { RoundButton } from "../Button";
import { Input } from "../forms/Input";
import { Glyph } from "../Glyph";

/** A list this short is read at a glance, and stays plain. */
const SHORT_LIST = 10;

export function useSparkSearch(list: SparkList) {
  const table = useData((data) => data.sparks);
  const [query, setQuery] = useState("");
  // The field shows each key at once, and the rows follow.
  const applied = useDeferredValue(query);
  return {
    query,
    setQuery,
    sparks: findSparks(table, list, applied),
    isSearching: applied.trim() !== "",
    isOffered: query !== "" || sparkLists[list].count(table) > SHORT_LIST,
  };
}

type Props = { query: string; onChange(query: string): void; children?: ReactNode };

export function SparkSearch({ query, onChange, children }: Props) {
  const t = useT();
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.box}>
        <Glyph name="search-outline" size={18} ink="quiet" />
        <Input
          role="searchbox"
          label={t("sparks.search")}
          placeholder={t("sparks.search")}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          value={query}
          onChangeText={onChange}
          style={styles.input}
        />
        {query !== "" && (
          <RoundButton
            look="quiet"
            glyph="close-circle"
            label={t("sparks.clearSearch")}
            onPress={() => onChange("")}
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
    flexWrap: "wrap",
    alignItems: "center",
    paddingHorizontal: gap.l,
    paddingBottom: gap.s,
  },
  box: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: "row",
    alignItems: "center",
    gap: gap.s,
    paddingLeft: gap.l,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.strongLine,
    backgroundColor: palette.panel,
  },
  input: { flex: 1, outlineWidth: 0 },
}));
