import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { MINUTE } from "../rules/calendar";
import { momentAt } from "../rules/data";
import { recordOpen } from "../rules/days-away";
import { catchUpDoses } from "../rules/dose-marks";
import type { Device } from "./device";
import { formatsFor, i18n, localeFor } from "./language";
import type { Ledger } from "./ledger";

/** The one source of "now" and of the locale for screens, kept fresh while the app is in front. */
export function createPresence(device: Device, ledger: Ledger) {
  const toTheMinute = (zone: string) => momentAt(Math.floor(device.now() / MINUTE) * MINUTE, zone);
  const region = device.region();
  const moment = createStore(() => toTheMinute(region.zone));
  let locale = localeFor("system", region);
  const formats = createStore(() => formatsFor(locale));
  void i18n.changeLanguage(locale.language);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refresh() {
    const current = device.region();
    const next = toTheMinute(current.zone);
    if (!shallow(next, moment.getState())) moment.setState(next);
    const wanted = localeFor(ledger.data().settings.locale, current);
    if (shallow(wanted, locale)) return;
    locale = wanted;
    void i18n.changeLanguage(locale.language);
    formats.setState(formatsFor(locale));
  }

  ledger.state.subscribe(({ data }, before) => {
    const { settings, meds, doseLogs } = before.data;
    if (data.settings !== settings || data.meds !== meds || data.doseLogs !== doseLogs) refresh();
  });

  /** Midnight and every dose time fall on a minute. */
  function tickEachMinute(notedDay: string) {
    clearTimeout(timer);
    timer = setTimeout(
      () => {
        refresh();
        const { today } = moment.getState();
        if (today !== notedDay) void ledger.commit(recordOpen);
        void ledger.commit(catchUpDoses);
        tickEachMinute(today);
      },
      MINUTE - (device.now() % MINUTE),
    );
  }

  return {
    moment,
    formats,
    refresh,
    enter() {
      refresh();
      tickEachMinute(moment.getState().today);
      return ledger.commit(recordOpen);
    },
    leave() {
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = undefined;
      void ledger.commit(recordOpen);
    },
  };
}

export type Presence = ReturnType<typeof createPresence>;
