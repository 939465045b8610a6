import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { MINUTE } from "../rules/calendar";
import { momentAt } from "../rules/data";
import { usableZone } from "../rules/zone";
import type { Device } from "./device";

/** The one source of the time and the zone. */
export function createClock(device: Device) {
  const read = () =>
    momentAt(
      Math.floor(device.now() / MINUTE) * MINUTE,
      usableZone(device.region().zone, device.now()),
    );
  /** To the minute, since midnight and every dose time fall on one. */
  const minute = createStore(read);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refresh() {
    const next = read();
    if (!shallow(next, minute.getState())) minute.setState(next);
  }

  const stop = () => clearTimeout(timer);

  function start() {
    stop();
    refresh();
    timer = setTimeout(start, MINUTE - (device.now() % MINUTE));
  }

  /** Asking the system for the zone is slow, so this uses the one from the last refresh. */
  const now = () => momentAt(device.now(), minute.getState().zone);

  return { minute, now, refresh, start, stop };
}

export type Clock = ReturnType<typeof createClock>;
