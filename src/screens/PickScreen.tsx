import { useState } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import { Editor, useEditor } from "@/components/forms/Editor";
import { Field } from "@/components/forms/Field";
import { LinkRow } from "@/components/LinkRow";
import { WINDOWED } from "@/components/List";
import { useSurfaces } from "@/components/surfaces";
import { SectionTitle } from "@/components/titles";
import { dueKeepers } from "@/lib/rules/keepers";
import { LIMITS } from "@/lib/rules/limits";
import type { Source } from "@/lib/rules/one-thing";
import type { Keeper, Routine, Spark } from "@/lib/rules/records";
import { findSparks } from "@/lib/rules/sparks";
import { allRows } from "@/lib/rules/table";
import { textFlaw } from "@/lib/rules/text";
import { actions, useDay, useT, useTables } from "@/lib/store";
import { gap } from "@/theme";

type Option = Routine | Keeper | Spark;

const ICONS = {
  routine: "list-outline",
  keeper: "calendar-outline",
  spark: "sparkles-outline",
} as const;

const titleOf = (option: Option) =>
  "name" in option ? option.name : "title" in option ? option.title : option.text;

function useOptions() {
  const { routines, keepers, sparks } = useTables("routines", "keepers", "sparks");
  const day = useDay();
  const sections: { key: keyof typeof ICONS; data: readonly Option[] }[] = [
    { key: "routine", data: allRows(routines) },
    { key: "keeper", data: dueKeepers(keepers, day).map(({ keeper }) => keeper) },
    { key: "spark", data: findSparks(sparks, "inbox") },
  ];
  return sections.filter(({ data }) => data.length);
}

export function PickScreen() {
  const t = useT();
  const surfaces = useSurfaces();
  const sections = useOptions();
  const [text, setText] = useState("");
  const [hasTried, setTried] = useState(false);
  const editing = useEditor("/", text.trim() !== "");
  const pick = (source: Source) => editing.finish(actions.oneThing.pick(source));

  function pickText(words: string) {
    setTried(true);
    return pick({ type: "text", text: words });
  }

  return (
    <Editor editing={editing} title={t("oneThing.pickerTitle")} onSave={() => pickText(text)}>
      <View style={[surfaces.padded, surfaces.ruled]}>
        <Field
          multiline
          autoFocus={sections.length === 0}
          label={t("oneThing.freeText")}
          placeholder={t("oneThing.freeTextHint")}
          value={text}
          onChangeText={setText}
          onEnter={pickText}
          flaw={hasTried || text.trim() ? textFlaw(text, LIMITS.oneThing) : undefined}
          limit={LIMITS.oneThing}
          style={styles.field}
        />
      </View>
      <SectionList
        {...WINDOWED}
        initialNumToRender={14}
        stickySectionHeadersEnabled={false}
        sections={sections}
        renderSectionHeader={({ section }) => (
          <View style={styles.heading}>
            <SectionTitle>{t(`oneThing.from.${section.key}`)}</SectionTitle>
          </View>
        )}
        renderItem={({ item, section: { key } }) => (
          <LinkRow
            icon={ICONS[key]}
            title={titleOf(item)}
            onPress={() => pick({ type: key, id: item.id })}
            style={[surfaces.ruled, styles.option]}
          />
        )}
      />
    </Editor>
  );
}

const styles = StyleSheet.create({
  field: { maxHeight: 160 },
  heading: { paddingHorizontal: gap.l, paddingBottom: gap.s },
  option: { minHeight: 56 },
});
