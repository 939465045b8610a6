import { valibotResolver } from "@hookform/resolvers/valibot";
import isEqual from "es-toolkit/compat/isEqual";
import { router } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useForm, type DefaultValues, type FieldValues } from "react-hook-form";
import type { GenericSchema } from "valibot";

import { rebase, type Edit } from "@/lib/rules/rebase";
import { actions, draftIn } from "@/lib/store";
import type { SaveResult } from "@/lib/store/ledger";

import { useLeave } from "../leave";
import type { EditorProps } from "./EditorRoute";

/**
 * A form over a record whose values are `saved`. What the user changes is a draft until it is saved
 * or discarded, and what they leave alone follows the record.
 */
export function useEditor<In extends FieldValues, Out>(
  { id, place, home }: EditorProps<unknown>,
  saved: In,
  schema: GenericSchema<In, Out>,
) {
  const leave = useLeave(home);
  const [defaultValues] = useState(() => {
    const draft = draftIn<Edit<In> & { id: string }>(place);
    return (draft?.id === id ? rebase(draft, saved) : saved) as DefaultValues<In>;
  });
  const form = useForm<In, unknown, Out>({
    defaultValues,
    resolver: valibotResolver(schema),
    // Otherwise a check across fields waits until every field is right.
    criteriaMode: "all",
  });
  const { getValues, reset, subscribe } = form;
  const base = useRef(saved);
  const isFinishing = useRef(false);

  useEffect(() => {
    function keep() {
      if (isFinishing.current) return;
      const edit = { id, base: base.current, values: getValues() };
      actions.drafts.keep(place, isEqual(edit.values, edit.base) ? undefined : edit);
    }
    keep();
    return subscribe({ formState: { values: true }, callback: keep });
  }, [id, place, getValues, subscribe]);

  useEffect(() => {
    if (isFinishing.current || isEqual(saved, base.current)) return;
    const values = rebase({ base: base.current, values: getValues() }, saved);
    base.current = saved;
    reset(values);
  }, [saved, getValues, reset]);

  /** A failed save leaves the editor as it is. */
  async function finish(change: () => Promise<SaveResult>, close: () => void) {
    if (isFinishing.current) return;
    isFinishing.current = true;
    if (!(await change()).saved) return void (isFinishing.current = false);
    actions.drafts.discard(place);
    close();
  }

  return {
    form,
    saveWith: (save: (values: Out) => Promise<SaveResult>) => () =>
      form.handleSubmit((values) => finish(() => save(values), leave))(),
    // The screen behind the editor may be the deleted thing's own.
    deleteWith: (remove: (id: string) => Promise<SaveResult>) => () =>
      finish(
        () => remove(id),
        () => router.dismissTo(home),
      ),
  };
}
