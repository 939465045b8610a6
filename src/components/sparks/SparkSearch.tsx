import { useDeferredValue, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import type { Spark } from "@/lib/rules/records";
import { findSparks, sparkLists, type SparkList } from "@/lib/rules/sparks";
import { useData, useT } from "@/lib/store";
import { corner, gap, themed } from "@/theme";

import { RoundButton } from "../Button";
import { Empty } from "../Empty";
import { Input } from "../forms/Input";
import { Icon, type IconName } from "../Icon";
import { List } from "../List";
import { NO_ROW, type RowFocus } from "./row-focus";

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
    applied,
    sparks: findSparks(table, list, applied),
    isOffered: query !== "" || sparkLists[list].count(table) > SHORT_LIST,
    /** A first search folds every text. Run as the field takes focus, it delays no keystroke. */
    prepare: () => void findSparks(table, list, "a"),
  };
}

type Search = ReturnType<typeof useSparkSearch>;

type ListProps = {
  query: string;
  sparks: Spark[];
  focus: RowFocus;
  renderRow(spark: Spark): ReactElement;
  empty: { icon: IconName; title: string };
};

/** Each query starts a list of its own, at the top and with only its first screenful to draw. */
export function FoundSparks({ query, sparks, focus, renderRow, empty }: ListProps) {
  const t = useT();
  const none = query.trim()
    ? ({ icon: "search-outline", title: t("sparks.noMatch") } as const)
    : empty;
  return (
    <List
      key={query}
      data={sparks}
      renderItem={({ item }) => renderRow(item)}
      ListEmptyComponent={<Empty ref={focus.refFor(NO_ROW)} {...none} />}
    />
  );
}

export function SparkSearch({ search, children }: { search: Search; children?: ReactNode }) {
  const { query, setQuery, prepare } = search;
  const t = useT();
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.box}>
        <Icon name="search-outline" size={18} ink="quiet" />
        <Input
          role="searchbox"
          label={t("sparks.search")}
          placeholder={t("sparks.search")}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
          onFocus={prepare}
          style={styles.input}
        />
        {query !== "" && (
          <RoundButton
            look="quiet"
            icon="close-circle"
            label={t("sparks.clearSearch")}
            onPress={() => setQuery("")}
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
