import { memo, type ReactElement } from "react";
import { FlatList } from "react-native";
import { shallow } from "zustand/vanilla/shallow";

import type { Spark } from "@/lib/rules/records";
import { listOf, periodOf } from "@/lib/rules/spark-lists";
import { rowById } from "@/lib/rules/table";
import { useData, useDay, useFormats, useT } from "@/lib/store";
import { capitalized } from "@/lib/store/when-words";

import { Empty } from "../Empty";
import { WINDOWED } from "../List";
import { useSurfaces } from "../surfaces";
import { ListHeading } from "../titles";
import { AsideRow } from "./AsideRow";
import { NO_ROW, type RowProps } from "./row-controls";
import { SelectableRow } from "./SelectableRow";
import { SortedRow } from "./SortedRow";
import { SparkRow } from "./SparkRow";
import type { SparkListState } from "./use-spark-list";

const ROWS = { inbox: SparkRow, aside: AsideRow, sorted: SortedRow };
const EMPTY_ICONS = {
  inbox: "sparkles-outline",
  aside: "bookmark-outline",
  sorted: "archive-outline",
  search: "search-outline",
} as const;

type CellProps = RowProps & {
  heading: string | undefined;
  isSelected: boolean;
  onToggle: ((id: string) => void) | undefined;
};

const Cell = memo(function Cell({
  spark: listed,
  heading,
  isSelected,
  onToggle,
  ...row
}: CellProps) {
  const spark = useData((data) => rowById(data.sparks, listed.id));
  const Row = ROWS[listOf(listed)];
  return (
    <>
      {heading && <ListHeading>{heading}</ListHeading>}
      {spark &&
        listOf(spark) === listOf(listed) &&
        (onToggle && Row === SparkRow ? (
          <SelectableRow spark={spark} isSelected={isSelected} onToggle={onToggle} />
        ) : (
          <Row spark={spark} {...row} />
        ))}
    </>
  );
});

type Props = {
  list: SparkListState;
  header?: ReactElement;
  selection?: { ids: ReadonlySet<string>; toggle(id: string): void };
};

export function SparkList({
  list: { name, sparks, rows, query, openId, showMore },
  header,
  selection,
}: Props) {
  const t = useT();
  const surfaces = useSurfaces();
  const day = useDay();
  const formats = useFormats();

  function groupOf(spark: Spark) {
    if (query) return `lists.${listOf(spark)}.found` as const;
    if (name === "aside") return spark.backOn ? "later.comingBack" : "later.kept";
    const period = periodOf(spark, day);
    return typeof period === "string" ? (`when.${period}` as const) : period;
  }

  function headingOver(spark: Spark, above: Spark | undefined) {
    const group = groupOf(spark);
    if (above && shallow(group, groupOf(above))) return undefined;
    return capitalized(
      typeof group === "string" ? t(group) : formats.month(group.month, day.today),
    );
  }

  const empty = query ? "search" : name;
  // Each query starts a list of its own, at the top and with only its first screenful to draw.
  return (
    <FlatList
      key={query}
      {...WINDOWED}
      data={sparks}
      onEndReached={showMore}
      contentContainerStyle={surfaces.flatList}
      ListHeaderComponent={query ? undefined : header}
      ListEmptyComponent={
        <Empty
          ref={rows.refFor(NO_ROW)}
          icon={EMPTY_ICONS[empty]}
          title={t(`lists.${empty}.empty`)}
        />
      }
      renderItem={({ item, index }) => (
        <Cell
          spark={item}
          rows={rows}
          heading={headingOver(item, sparks[index - 1])}
          isOpen={item.id === openId}
          isSelected={selection?.ids.has(item.id) ?? false}
          onToggle={selection?.toggle}
        />
      )}
    />
  );
}
