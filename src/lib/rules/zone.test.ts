import { afterInterval, isDay, isInstant, isoOf, roughSpan } from "./calendar";
import { dayAt, instantOf, timeAt } from "./zone";

test.each([
  ["2027-03-27", "09:00", "Europe/Berlin", "2027-03-27T08:00"],
  ["2027-03-28", "09:00", "Europe/Berlin", "2027-03-28T07:00"],
  ["2027-03-28", "02:30", "Europe/Berlin", "2027-03-28T01:00"],
  ["2027-10-31", "02:30", "Europe/Berlin", "2027-10-31T00:30"],
  ["2027-11-07", "01:30", "America/New_York", "2027-11-07T05:30"],
  ["2027-09-05", "00:00", "America/Santiago", "2027-09-05T04:00"],
  ["2027-10-03", "02:15", "Australia/Lord_Howe", "2027-10-02T15:30"],
  ["2027-01-06", "00:00", "Asia/Kathmandu", "2027-01-05T18:15"],
])("%s %s in %s is %sZ", (day, time, zone, utc) => {
  expect(isoOf(instantOf(day, time, zone)).slice(0, 16)).toBe(utc);
});

test("an instant reads as the named zone's day and time", () => {
  const instant = Date.parse("2027-01-06T23:00:30Z");
  expect([dayAt(instant, "Europe/Berlin"), timeAt(instant, "Europe/Berlin")]).toEqual([
    "2027-01-07",
    "00:00",
  ]);
  expect([dayAt(instant, "America/New_York"), timeAt(instant, "America/New_York")]).toEqual([
    "2027-01-06",
    "18:00",
  ]);
});

test.each([
  ["2027-01-31", 1, "month", "2027-02-28"],
  ["2026-11-29", 3, "month", "2027-02-28"],
  ["2028-01-31", 1, "month", "2028-02-29"],
  ["2028-02-29", 1, "year", "2029-02-28"],
  ["2027-03-25", 1, "week", "2027-04-01"],
] as const)("%s plus %i %s is %s", (day, count, unit, due) => {
  expect(afterInterval(day, count, unit)).toBe(due);
});

test("impossible dates are not dates", () => {
  expect(
    ["2028-02-29", "2027-02-29", "2027-04-31", "2027-13-01", "06/01/2027"].filter(isDay),
  ).toEqual(["2028-02-29"]);
  const instants = [
    "2027-01-06T09:00Z",
    "2027-01-06T09:00:00.5+01:00",
    "2027-02-30T09:00:00Z",
    "2027-01-06T09:00:00",
  ];
  expect(instants.filter(isInstant)).toEqual(instants.slice(0, 2));
});

test("spans are said in the unit people would use", () => {
  expect([1, 13, 14, 61, 365, 731].map((days) => Object.values(roughSpan(days)).join(" "))).toEqual(
    ["day 1", "day 13", "week 2", "month 2", "month 12", "year 2"],
  );
});
