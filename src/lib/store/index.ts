import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Data } from "../rules/data";
import { createApp, type App } from "./app";
import type { Device } from "./device";
import { t } from "./language";

/** The running app, shared by the screens and by notification events. */
export let app: App;

export function launch(device: Device) {
  app = createApp(device);
}

/** `select` must give the same value for the same data. */
export const useData = <T>(select: (data: Data) => T) =>
  useStore(app.ledger.state, ({ data }) => select(data));

/** These tables, for a screen that derives something from several. */
export const useTables = <K extends keyof Data>(...names: K[]) =>
  useData(
    useShallow(
      (data) => Object.fromEntries(names.map((name) => [name, data[name]])) as Pick<Data, K>,
    ),
  );

export const usePhase = () => useStore(app.ledger.state, ({ phase }) => phase);

/** Changes each minute. */
export const useMoment = () => useStore(app.clock.minute);

/** Changes at midnight, and with the time zone. */
export const useDay = () =>
  useStore(
    app.clock.minute,
    useShallow(({ today, zone }) => ({ today, zone })),
  );

export const TranslateContext = createContext(t);
export const useT = () => useContext(TranslateContext);
export const useFormats = () => useStore(app.locale.formats);
