import { recordOpen } from "../rules/days-away";
import { catchUpDoses } from "../rules/dose-catch-up";
import { returnDueSparks } from "../rules/later";
import { returnStrandedWords } from "../rules/one-thing";
import type { Clock } from "./clock";
import type { Ledger } from "./ledger";

/** Starts every change that comes from time passing, or from the app coming and going. */
export function createLifecycle(clock: Clock, ledger: Ledger) {
  let isInFront = false;

  /** Sparks come back only while the user is there, so each is at the top when it is first seen. */
  const catchUp = () =>
    Promise.all([
      isInFront && ledger.commit(returnDueSparks),
      isInFront && ledger.commit(returnStrandedWords),
      ledger.commit(catchUpDoses),
    ]);

  clock.minute.subscribe(({ today }, before) => {
    if (!isInFront) return;
    if (today !== before.today) void ledger.commit(recordOpen);
    void catchUp();
  });

  // An edit can make a dose due at once.
  ledger.state.subscribe(({ data }, before) => {
    if (before.phase === "ready" && data.meds !== before.data.meds) void catchUp();
  });

  return {
    /** This is not an open: it also runs in the background. */
    catchUp() {
      clock.refresh();
      return catchUp();
    },

    enterFront() {
      clock.start();
      isInFront = true;
      return Promise.all([catchUp(), ledger.commit(recordOpen)]);
    },

    leaveFront() {
      if (!isInFront) return;
      isInFront = false;
      clock.stop();
      void ledger.commit(recordOpen);
    },
  };
}
