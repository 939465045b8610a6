import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Clock } from "./clock";
import type { Device } from "./device";
import { formatsFor, i18n, localeFor } from "./language";
import type { Ledger } from "./ledger";
import { whenWords } from "./when-words";

/** Keeps the language and the date formats in line with the user's choice and the device. */
export function createLocale(device: Device, ledger: Ledger, clock: Clock) {
  const read = () => localeFor(ledger.data().settings.locale, device.region());
  let current = read();
  const formats = createStore(() => formatsFor(current));
  void i18n.changeLanguage(current.language);

  function refresh() {
    const next = read();
    if (shallow(next, current)) return;
    current = next;
    void i18n.changeLanguage(current.language);
    formats.setState(formatsFor(current));
  }

  ledger.state.subscribe(({ data }, before) => {
    if (data.settings.locale !== before.data.settings.locale) refresh();
  });

  const when = (day: string, time?: string) =>
    whenWords(formats.getState(), clock.now().today)(day, time);

  return { formats, when, refresh };
}

export type Locale = ReturnType<typeof createLocale>;
