import { daysBetween, isoOf } from "./calendar";
import { accept, type Change, type Data, type Moment, type Outcome, type Today } from "./data";
import type { Settings } from "./records";
import { dayAt } from "./zone";

const DAYS_AWAY = 3;

export const isWelcomedBack = (settings: Settings, { today, zone }: Today) =>
  settings.welcomeOn === today ||
  daysBetween(dayAt(Date.parse(settings.lastOpenedAt), zone), today) >= DAYS_AWAY;

/** The only thing that days away change. No other record is touched. */
export const recordOpen = ({ settings }: Data, moment: Moment): Outcome =>
  accept({
    settings: {
      lastOpenedAt: isoOf(moment.now),
      welcomeOn: isWelcomedBack(settings, moment) ? moment.today : null,
    },
  });

export const endWelcome = ({ now }: Moment): Change => ({
  settings: { lastOpenedAt: isoOf(now), welcomeOn: null },
});
