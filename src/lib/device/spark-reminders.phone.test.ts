import { NotifeePhone } from "@/testing/notifee-phone";
import { withFakeClock } from "@/testing/phone";
import { medOf, numbered, sparksOf } from "@/testing/sample";
import { at } from "@/testing/world";

withFakeClock();

const FRIDAY = { day: "2027-01-08", time: "15:00" };

test("a spark's reminder fires once, leads to the spark, and comes down when it is sorted", async () => {
  const phone = new NotifeePhone().holding(sparksOf("dentist"));
  await (await phone.open()).sparks.setAside(["spark-0"], FRIDAY);
  expect(await phone.sleepUntil(at("2027-01-12 08:00"))).toMatchObject([
    {
      at: at("2027-01-08 15:00"),
      notification: { title: "dentist", data: { link: "/sparks?open=spark-0" } },
    },
  ]);
  const app = await phone.open();
  expect(phone.system.displayed.size).toBe(1);
  await app.sparks.release(["spark-0"], "done");
  expect([await phone.sleepUntil(at("2027-02-20 08:00")), phone.system.displayed.size]).toEqual([
    [],
    0,
  ]);
});

test("it still fires for a spark that is back in the inbox, and not for one that was sorted", async () => {
  const phone = new NotifeePhone().holding(sparksOf("dentist", "vet"));
  await (await phone.open()).sparks.setAside(["spark-0", "spark-1"], FRIDAY);
  await phone.sleepUntil(at("2027-01-08 08:00"));
  await (await phone.open()).sparks.release(["spark-1"], "letGo");
  const heard = await phone.sleepUntil(at("2027-01-20 08:00"));
  expect(heard.map(({ notification }) => notification.title)).toEqual(["dentist"]);
});

test("more reminders than the system holds displace no dose's first alert", async () => {
  const { sparks } = sparksOf(...numbered("spark", 450));
  const phone = new NotifeePhone().holding({ sparks, meds: [medOf("Iron", ["08:00", "20:00"])] });
  const app = await phone.open();
  const firstAlerts = () =>
    [...phone.system.triggers].flatMap(([id, { trigger }]) =>
      /^(dose|repeat)\/[^+]*$/.test(id) && trigger.timestamp < at("2027-01-13 09:30") ? id : [],
    );
  const before = firstAlerts();
  await app.sparks.setAside(
    sparks.map(({ id }) => id),
    { day: "2027-01-07", time: "07:00" },
  );
  await phone.handleEvents();
  expect(before.length).toBeGreaterThan(1);
  expect([firstAlerts(), phone.system.capsPassed]).toEqual([before, []]);
});
