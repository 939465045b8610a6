import { Page } from "@/components/Page";
import { useRowFocus } from "@/components/sparks/row-focus";
import { SortedRow } from "@/components/sparks/SortedRow";
import { FoundSparks, SparkSearch, useSparkSearch } from "@/components/sparks/SparkSearch";
import { BackBar } from "@/components/titles";
import { useT } from "@/lib/store";

export function SortedScreen() {
  const t = useT();
  const search = useSparkSearch("sorted");
  const focus = useRowFocus(search.sparks);
  const bar = (
    <>
      <BackBar title={t("sorted.title")} backTo="/sparks" />
      {search.isOffered && <SparkSearch search={search} />}
    </>
  );
  return (
    <Page inTabs bar={bar}>
      <FoundSparks
        query={search.applied}
        sparks={search.sparks}
        focus={focus}
        renderRow={(spark) => <SortedRow spark={spark} focus={focus} />}
        empty={{ icon: "archive-outline", title: t("sorted.empty") }}
      />
    </Page>
  );
}
