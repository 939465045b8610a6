import { createContext, useContext, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Data, TableName } from "../rules/data";
import type { Formats, t } from "./language";
import type { ReminderStatus } from "./reminder-sync";
import { app } from "./running";
import type { Toast } from "./toasts";
import { whenWords } from "./when-words";

// All that screens see of the store: actions and selectors.

export { actions } from "./running";

/** `select` must give the same value for the same data. */
export const useData = <T>(select: (data: Data) => T) =>
  useStore(app.ledger.state, ({ data }) => select(data));

const UNSEEN_DELAY_MS = 250;

function subscribeLate(notify: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = app.ledger.state.subscribe(() => {
    clearTimeout(timer);
    timer = setTimeout(notify, UNSEEN_DELAY_MS);
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}

/** For a list that is costly to redraw: out of view, it waits until the change has been painted. */
export const useTableInView = <K extends TableName>(name: K, isInView: boolean) =>
  useSyncExternalStore(
    isInView ? app.ledger.state.subscribe : subscribeLate,
    () => app.ledger.data()[name],
  );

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

export const useLatestFormats = () => useStore(app.locale.formats);
export const LocaleContext = createContext<{ t: typeof t; formats: Formats } | null>(null);
export const useT = () => useContext(LocaleContext)!.t;
export const useFormats = () => useContext(LocaleContext)!.formats;
export const useWhenWords = () => whenWords(useFormats(), useDay().today);

export const useToast = <T>(select: (toast: Toast | null) => T) =>
  useStore(app.toasts.state, select);

export const useReminderStatus = <T>(select: (status: ReminderStatus) => T) =>
  useStore(app.reminders.status, select);

export const useTappedLink = () => useStore(app.tappedLink);
export const useCapture = <K extends "wantsFocus" | "justSaved">(key: K) =>
  useStore(app.capture.state, (state) => state[key]);

/** What is typed and unsaved in a place. Each place keeps one type of draft. */
export const useDraft = <T>(place: string) =>
  useStore(app.drafts.state, ({ fields }) => fields[place] as T | undefined);
export const useHasDraft = (place: string) =>
  useStore(app.drafts.state, ({ fields }) => place in fields);
export const draftIn = <T>(place: string) =>
  app.drafts.state.getState().fields[place] as T | undefined;

export const useDamage = () => useStore(app.damage.state);
