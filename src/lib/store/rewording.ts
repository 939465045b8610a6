import { createStore } from "zustand/vanilla";

import type { Spark } from "../rules/records";
import { rewordSpark } from "../rules/sparks";
import { t } from "./language";
import type { Ledger } from "./ledger";
import type { Toasts } from "./toasts";

type Edit = { id: string; original: string; text: string };

/** The spark being edited in the inbox. Held here, its words outlive a row that scrolls away. */
export function createRewording(ledger: Ledger, toasts: Toasts) {
  const state = createStore<Edit | null>(() => null);

  /** False if the words could not be saved, and so are still being edited. */
  async function endWith(words: "text" | "original") {
    const edit = state.getState();
    if (!edit) return true;
    const result = await ledger.act((data) => rewordSpark(data, edit.id, edit[words]));
    if (!result.saved && result.why !== "nothingToDo") return false;
    if (state.getState() === edit) state.setState(null, true);
    return true;
  }

  const save = () => endWith("text");

  return {
    state,
    save,
    cancel: () => endWith("original"),
    type: (text: string) => state.setState({ text }),

    async begin({ id, text }: Spark) {
      if (await save()) state.setState({ id, text, original: text }, true);
      else
        toasts.show({
          title: t("sparks.finishEditing"),
          detail: state.getState()?.text,
          isError: true,
        });
    },

    /** The app may be killed in the background, so the words so far are saved and stay open. */
    keep() {
      const edit = state.getState();
      if (edit) void ledger.commit((data) => rewordSpark(data, edit.id, edit.text));
    },
  };
}
