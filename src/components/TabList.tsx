import { router, type Href } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { gap } from "@/theme";

import { Button } from "./Button";
import { List } from "./List";
import { Page } from "./Page";
import { TabTitle } from "./titles";

type Props<T> = {
  title: string;
  add: { label: string; editor: Href };
  banner?: ReactNode;
  rows: readonly T[];
  renderRow(row: T): ReactElement;
  empty: ReactElement;
};

/** A tab that lists things and offers to add one. */
export function TabList<T extends { id: string }>({
  title,
  add,
  banner,
  rows,
  renderRow,
  empty,
}: Props<T>) {
  const addButton = (
    <Button
      look="solid"
      icon="add"
      label={add.label}
      onPress={() => router.navigate(add.editor)}
      style={styles.add}
    />
  );
  return (
    <Page inTabs>
      <List
        data={rows}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <>
            <TabTitle title={title} action={addButton} />
            {banner}
          </>
        }
        ListEmptyComponent={empty}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ add: { paddingLeft: gap.m, paddingRight: gap.l } });
