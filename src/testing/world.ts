import { applyChange, momentAt, type Context, type Data, type Rule } from "@/lib/rules/data";
import { followSources } from "@/lib/rules/follow-sources";
import { allRows } from "@/lib/rules/table";
import { instantOf } from "@/lib/rules/zone";
import type { Backup } from "@/lib/storage/backup";

import { backupOf, SAMPLE_ZONE } from "./sample";
import { dataFrom } from "./stored";

/** `2027-01-06 09:30` on the clocks of a zone. */
export const at = (wall: string, zone = SAMPLE_ZONE) =>
  instantOf(wall.slice(0, 10), wall.slice(11), zone);

/** Data and a clock, for running rules with no store around them. */
export class World {
  data: Data;
  now: number;
  zone = SAMPLE_ZONE;
  private ids = 0;

  constructor(parts: Partial<Backup> = {}, wall = "2027-01-06 07:00") {
    this.now = at(wall);
    this.data = dataFrom(backupOf(parts), this.now, this.zone);
  }

  get context(): Context {
    return { ...momentAt(this.now, this.zone), newId: () => `id-${++this.ids}` };
  }

  goTo(wall: string, zone = this.zone) {
    Object.assign(this, { zone, now: at(wall, zone) });
    return this;
  }

  /** Applies the rule's change. Gives its result, or why it refused. */
  run<T>(rule: Rule<T>) {
    const outcome = followSources(rule)(this.data, this.context);
    if ("refused" in outcome) return outcome.refused;
    this.data = applyChange(this.data, outcome.change);
    return outcome.result;
  }

  get rows() {
    return rowsOf(this.data);
  }
}

export const rowsOf = (data: Data) => ({
  oneThings: allRows(data.oneThings),
  sparks: allRows(data.sparks),
  routines: allRows(data.routines),
  routineSteps: allRows(data.routineSteps),
  routineRuns: allRows(data.routineRuns),
  meds: allRows(data.meds),
  doseLogs: allRows(data.doseLogs),
  keepers: allRows(data.keepers),
  keeperLogs: allRows(data.keeperLogs),
});
