import { useState } from "react";

import { useDraftText } from "@/components/forms/draft-text";
import { Editor, EditorScroll, EditorSection } from "@/components/forms/Editor";
import { Field } from "@/components/forms/Field";
import { useLeave } from "@/components/leave";
import { PickOptions, usePickOptions } from "@/components/one-thing/PickOptions";
import { useOnOpening } from "@/components/opening";
import { LIMITS } from "@/lib/rules/limits";
import { wordsToChange, type Source } from "@/lib/rules/one-thing";
import { textFlaw } from "@/lib/rules/text";
import { actions, useData, useDay, useT } from "@/lib/store";

const PLACE = "pick";

export function PickScreen() {
  const t = useT();
  const leave = useLeave("/");
  const day = useDay();
  const ownWords = useData((data) => wordsToChange(data, day.today));
  const saved = useOnOpening(ownWords) ?? ownWords;
  const [text, setText] = useDraftText(PLACE, saved);
  const [hasTried, setTried] = useState(false);
  const kinds = usePickOptions(text === saved ? "" : text.trim());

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
        <PickOptions kinds={kinds} onPick={pick} />
      </EditorScroll>
    </Editor>
  );
}
