import { useWatch, type Control } from "react-hook-form";
import * as v from "valibot";

import { medForm, type MedForm } from "@/lib/rules/forms";
import { previewMed } from "@/lib/rules/meds";
import { actions, useMoment, useT, useTables } from "@/lib/store";

import { Text } from "../Text";
import { useDoseWords } from "./dose-words";

/** What Save would lead to, worked out by the rule that saves. */
export function NextDoseLine({ id, control }: { id: string; control: Control<MedForm> }) {
  const t = useT();
  const words = useDoseWords();
  const data = useTables("meds", "doseLogs");
  const moment = useMoment();
  const form = v.safeParse(medForm, { ...useWatch({ control }), name: id.slice(0, 1), note: "" });
  if (!form.success) return null;
  const { due, next } = previewMed(data, id, form.output, { ...moment, newId: actions.newId });
  const lines = [
    due && t("meds.dueNow", { when: words.when(due) }),
    next && t("meds.nextDose", { when: words.when(next) }),
  ];
  return (
    <Text role="status" kind="strong" ink="accent">
      {lines.filter(Boolean).join("\n")}
    </Text>
  );
}
