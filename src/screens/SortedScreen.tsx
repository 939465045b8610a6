import { Empty } from "@/components/Empty";
import { List } from "@/components/List";
import { BackBar, Page } from "@/components/Page";
import { NO_ROW, useRowFocus } from "@/components/sparks/row-focus";
import { SortedRow } from "@/components/sparks/SortedRow";
import { SparkSearch, useSparkSearch } from "@/components/sparks/SparkSearch";
import { useT } from "@/lib/store";

export function SortedScreen() {
  const t = useT();
  const { sparks, query, setQuery, isOffered, isSearching } = useSparkSearch("sorted");
  const focus = useRowFocus(sparks);
  const bar = (
    <>
      <BackBar title={t("sorted.title")} backTo="/sparks" />
      {isOffered && <SparkSearch query={query} onChange={setQuery} />}
    </>
  );
  return (
    <Page inTabs bar={bar}>
      <List
        data={sparks}
        renderItem={({ item }) => <SortedRow spark={item} focus={focus} />}
        ListEmptyComponent={
          <Empty
            ref={focus.refFor(NO_ROW)}
            glyph={isSearching ? "search-outline" : "archive-outline"}
            title={t(isSearching ? "sparks.noMatch" : "sorted.empty")}
          />
        }
      />
    </Page>
  );
}
