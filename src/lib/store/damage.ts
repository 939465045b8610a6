import { createStore } from "zustand/vanilla";

import { accept } from "../rules/data";
import type { Damage } from "../rules/records";
import type { Ledger } from "./ledger";

/** What could not be read. It stays on record until the user is there to be told, and is told once. */
export function createDamageNotice(ledger: Ledger) {
  const state = createStore<Damage | null>(() => null);

  async function tell() {
    await ledger.ready;
    const { damage } = ledger.data().settings;
    if (!damage) return;
    state.setState(damage, true);
    await ledger.commit(() => accept({ settings: { damage: undefined } }));
  }

  return { state, tell, dismiss: () => state.setState(null, true) };
}
