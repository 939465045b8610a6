import { Page } from "@/components/Page";
import { QuestionSheet } from "@/components/sparks/QuestionSheet";
import { SparkList } from "@/components/sparks/SparkList";
import { SparkSearch } from "@/components/sparks/SparkSearch";
import { useSparkList } from "@/components/sparks/use-spark-list";
import { BackBar } from "@/components/titles";
import { useT } from "@/lib/store";

/** Set aside, or Sorted earlier. */
export function SparkListScreen({ name }: { name: "aside" | "sorted" }) {
  const t = useT();
  const list = useSparkList(name);
  const bar = (
    <>
      <BackBar title={t(`lists.${name}.title`)} backTo="/sparks" />
      <SparkSearch list={list} />
    </>
  );
  return (
    <Page inTabs flat bar={bar}>
      <SparkList list={list} />
      {list.question && (
        <QuestionSheet question={list.question} onSort={list.rows.sort} onClosed={list.answered} />
      )}
    </Page>
  );
}
