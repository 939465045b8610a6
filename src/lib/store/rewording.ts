import { createStore } from "zustand/vanilla";

import type { Spark } from "../rules/records";
import { rewordSpark } from "../rules/sparks";
import { t } from "./language";
import type { Ledger } from "./ledger";
import type { Toasts } from "./toasts";

/** The spark being edited in the inbox. Held here, its words outlive a row that scrolls away. */
export function createRewording(ledger: Ledger, toasts: Toasts) {
  const state = createStore<{ id: string; text: string } | null>(() => null);
  const cancel = () => state.setState(null, true);

  /** False if the words could not be saved, and so are still being edited. */
  async function save() {
    const edit = state.getState();
    if (!edit) return true;
    const result = await ledger.act((data) => rewordSpark(data, edit.id, edit.text));
    if (!result.saved && result.why !== "nothingToDo") return false;
    if (state.getState() === edit) cancel();
    return true;
  }

  return {
    state,
    save,
    cancel,
    type: (text: string) => state.setState({ text }),
    async begin({ id, text }: Spark) {
      if (await save()) state.setState({ id, text }, true);
      else
        toasts.show({
          title: t("sparks.finishEditing"),
          detail: state.getState()?.text,
          isError: true,
        });
    },
  };
}
