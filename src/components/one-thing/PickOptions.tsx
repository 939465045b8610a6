import { useIsFocused } from "expo-router";
import { useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import type { Source } from "@/lib/rules/one-thing";
import { pickOptions } from "@/lib/rules/pick-options";
import { useDay, useT, useTableInView, useTables } from "@/lib/store";

import { LinkRow } from "../LinkRow";
import { useSurfaces } from "../surfaces";
import { ListHeading } from "../titles";

const ICONS = {
  routine: "list-outline",
  keeper: "calendar-outline",
  spark: "sparkles-outline",
} as const;

/** They follow the data and the keys in the background. */
export function usePickOptions(typed: string) {
  const tables = useDeferredValue(useTables("routines", "keepers"));
  const sparks = useDeferredValue(useTableInView("sparks", useIsFocused()));
  const filter = useDeferredValue(typed);
  const day = useDay();
  return useMemo(
    () => pickOptions({ ...tables, sparks }, day, filter),
    [tables, sparks, day, filter],
  );
}

type Props = { kinds: ReturnType<typeof pickOptions>; onPick(source: Source): void };

export function PickOptions({ kinds, onPick }: Props) {
  const t = useT();
  const surfaces = useSurfaces();
  return kinds.map(({ type, options }) => (
    <View key={type}>
      <ListHeading>{t(`oneThing.from.${type}`)}</ListHeading>
      {options.map(({ id, title }) => (
        <LinkRow
          key={id}
          icon={ICONS[type]}
          title={title}
          onPress={() => onPick({ type, id })}
          style={[surfaces.ruled, styles.option]}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({ option: { minHeight: 52 } });
