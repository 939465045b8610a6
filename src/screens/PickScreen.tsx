import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useDraftText } from "@/components/forms/draft-text";
import { Editor, EditorScroll, EditorSection } from "@/components/forms/Editor";
import { Field } from "@/components/forms/Field";
import { useLeave } from "@/components/leave";
import { LinkRow } from "@/components/LinkRow";
import { useOnOpening } from "@/components/opening";
import { useSurfaces } from "@/components/surfaces";
import { ListHeading } from "@/components/titles";
import { LIMITS } from "@/lib/rules/limits";
import { wordsToChange, type Source } from "@/lib/rules/one-thing";
import { pickOptions } from "@/lib/rules/pick-options";
import { textFlaw } from "@/lib/rules/text";
import { actions, useData, useDay, useT, useTables } from "@/lib/store";

const PLACE = "pick";
const ICONS = {
  routine: "list-outline",
  keeper: "calendar-outline",
  spark: "sparkles-outline",
} as const;

export function PickScreen() {
  const t = useT();
  const surfaces = useSurfaces();
  const leave = useLeave("/");
  const day = useDay();
  const ownWords = useData((data) => wordsToChange(data, day.today));
  const saved = useOnOpening(ownWords) ?? ownWords;
  const [text, setText] = useDraftText(PLACE, saved);
  const [hasTried, setTried] = useState(false);
  const kinds = pickOptions(
    useDeferredValue(useTables("routines", "keepers", "sparks")),
    day,
    text === saved ? "" : text.trim(),
  );

  async function pick(source: Source) {
    if (!(await actions.oneThing.pick(source)).saved) return setTried(source.type === "text");
    actions.drafts.discard(PLACE);
    leave();
  }

  const pickText = (words: string) => pick({ type: "text", text: words });

  return (
    <Editor place={PLACE} home="/" title={t("oneThing.pickerTitle")} onSave={() => pickText(text)}>
      <EditorScroll>
        <EditorSection>
          <Field
            multiline
            autoFocus={kinds.length === 0}
            label={t("oneThing.freeText")}
            placeholder={t("oneThing.freeTextHint")}
            value={text}
            onChangeText={setText}
            onEnter={pickText}
            flaw={hasTried || text.trim() ? textFlaw(text, LIMITS.oneThing) : undefined}
            limit={LIMITS.oneThing}
          />
        </EditorSection>
        {kinds.map(({ type, options }) => (
          <View key={type}>
            <ListHeading>{t(`oneThing.from.${type}`)}</ListHeading>
            {options.map(({ id, title }) => (
              <LinkRow
                key={id}
                icon={ICONS[type]}
                title={title}
                onPress={() => pick({ type, id })}
                style={[surfaces.ruled, styles.option]}
              />
            ))}
          </View>
        ))}
      </EditorScroll>
    </Editor>
  );
}

const styles = StyleSheet.create({ option: { minHeight: 52 } });
