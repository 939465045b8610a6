import { actions, useDraft } from "@/lib/store";

/** A field's text, kept as a draft whenever it differs from `saved`. */
export function useDraftText(place: string, saved = "") {
  const text = useDraft<string>(place) ?? saved;
  const setText = (typed: string) =>
    actions.drafts.keep(place, typed === saved ? undefined : typed);
  return [text, setText] as const;
}
