import { recordOpen } from "../rules/days-away";
import { catchUpDoses } from "../rules/dose-marks";
import type { Clock } from "./clock";
import type { Ledger } from "./ledger";

/** Starts every change that comes from time passing, or from the app coming and going. */
export function createLifecycle(clock: Clock, ledger: Ledger) {
  let isInFront = false;

  const catchUp = () => ledger.commit(catchUpDoses);

  clock.minute.subscribe(({ today }, before) => {
    if (!isInFront) return;
    if (today !== before.today) void ledger.commit(recordOpen);
    void catchUp();
  });

  return {
    /** Work in the background is not an open. */
    wake() {
      clock.refresh();
      return catchUp();
    },

    enterFront() {
      clock.start();
      isInFront = true;
      return Promise.all([ledger.commit(recordOpen), catchUp()]);
    },

    leaveFront() {
      if (!isInFront) return;
      isInFront = false;
      clock.stop();
      void ledger.commit(recordOpen);
    },
  };
}
