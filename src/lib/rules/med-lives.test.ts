import { Life, type Subject } from "@/testing/dose-life";
import { viewOf } from "@/testing/dose-view";
import { World } from "@/testing/world";

import { DAY } from "./calendar";
import type { Rule } from "./data";
import { catchUpDoses } from "./dose-catch-up";
import { correctDose, markDose, snoozeDose } from "./dose-marks";
import { saveMed } from "./meds";
import { CAPABILITIES, planReminders } from "./reminder-plan";

/** The rules alone, with a system that sounds exactly what was planned. */
function bareRules({ judge }: Life): Subject {
  const world = new World();
  const clock = () => ({ now: world.now, zone: world.zone });
  function run<T>(rule: Rule<T>) {
    const result = world.run(rule);
    world.run(catchUpDoses);
    return result !== "nothingToDo";
  }
  return {
    clock,
    setClock: (to) => void Object.assign(world, to),
    open: () => world.run(catchUpDoses),
    view: () => viewOf(world.data, world.context),
    save: (id, form, from) => run((data, now) => saveMed(data, id, form, from, now)),
    mark: (dose, as) => run((data, now) => markDose(data, dose, as, now)),
    correct: (dose, to) => run((data, now) => correctDose(data, dose, to, now)),
    snooze: (dose) => run((data, now) => snoozeDose(data, dose, now)),
    sleepUntil(end) {
      const daysAhead = Math.ceil((end - world.now) / DAY) + 1;
      const plan = planReminders(world.data, world.context, {
        ...CAPABILITIES.web,
        budget: 2000,
        daysAhead,
      });
      const heard = plan.schedule.flatMap((alert) =>
        alert.kind === "dose" && alert.at <= end ? [{ ...alert.dose, at: alert.at }] : [],
      );
      for (const alert of heard) judge.hear(alert);
      world.now = end;
      judge.settle(heard, clock());
    },
  };
}

test.each([1, 2, 3])("in restless year %i, the rules give each dose once", async (seed) => {
  const life = new Life(seed, bareRules);
  await life.live(365);
  expect(life.judge.alertsChecked).toBeGreaterThan(500);
  expect(life.met.move).toBeGreaterThan(100);
});
