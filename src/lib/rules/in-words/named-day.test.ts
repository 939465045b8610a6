import { momentAt } from "../data";
import { instantOf } from "../zone";
import { namedDay } from "./named-day";

const THURSDAY = "2027-01-07 10:00";

function read(
  text: string,
  { written = THURSDAY, now = "", zone = "America/New_York", locale = "en-US" } = {},
) {
  const at = (wall: string) => instantOf(wall.slice(0, 10), wall.slice(11), zone);
  const named = namedDay(text, at(written), momentAt(at(now || written), zone), locale);
  return named && Object.values(named).join(" ");
}

describe.each(["en-US", "en-GB", "es-ES", "zh-Hans-CN"])("with the app in %s", (locale) => {
  test.each([
    ["dentist friday 3pm", "2027-01-08 15:00"],
    ["in 2 weeks", "2027-01-21"],
    ["12 March", "2027-03-12"],
    ["hotel for 2 nights march 25", "2027-03-25"],
    ["tonight at 8", "2027-01-07 20:00"],
    ["pick up Sam at 3", "2027-01-07 15:00"],
    ["call the bank at three", "2027-01-07 15:00"],
    ["call at 8", "2027-01-07 20:00"],
    ["gym 7am", "2027-01-08 07:00"],
    ["flight tomorrow 06:15", "2027-01-08 06:15"],
    ["tomorrow morning at 6", "2027-01-08 06:00"],
    ["tomorrow call the vet at 9", "2027-01-08 09:00"],
    ["bins out thursday", "2027-01-14"],
    ["thursday 3pm", "2027-01-07 15:00"],
    ["next friday", "2027-01-15"],
    ["next week tuesday", "2027-01-12"],
    ["lunch wed 12:30", "2027-01-13 12:30"],
    ["at 3 tues", "2027-01-12 15:00"],
    ["rent on the 1st", "2027-02-01"],
    ["oven in 20 mins", "2027-01-07 10:20"],
    ["essay due friday at midnight", "2027-01-09 00:00"],
    ["parents evening tuesday 7:30", "2027-01-12 19:30"],
    ["renew in march", "2027-03-01"],
    ["llamar a mamá el viernes a las 5 de la tarde", "2027-01-08 17:00"],
    ["a las 5", "2027-01-07 17:00"],
    ["a las cinco y media", "2027-01-07 17:30"],
    ["el viernes por la tarde", "2027-01-08"],
    ["mañana temprano a las 6", "2027-01-08 06:00"],
    ["pasado mañana", "2027-01-09"],
    ["mañana por la mañana", "2027-01-08"],
    ["el lunes por la mañana", "2027-01-11"],
    ["mañana a las 6 de la mañana", "2027-01-08 06:00"],
    ["mañana a las 9 de la noche", "2027-01-08 21:00"],
    ["el martes de la semana que viene", "2027-01-12"],
    ["cita el 15 a las 10", "2027-01-15 10:00"],
    ["en quince días", "2027-01-22"],
    ["el 12 de marzo a las 17h", "2027-03-12 17:00"],
    ["明天下午3点看牙", "2027-01-08 15:00"],
    ["3点", "2027-01-07 15:00"],
    ["明早6点半", "2027-01-08 06:30"],
    ["今晚十一点", "2027-01-07 23:00"],
    ["今晚12点", "2027-01-08 00:00"],
    ["下周", "2027-01-14"],
    ["下周一", "2027-01-11"],
    ["下下周一", "2027-01-18"],
    ["下个月5号交房租", "2027-02-05"],
    ["１５号还信用卡", "2027-01-15"],
    ["这周六下午", "2027-01-09"],
    ["周五晚上吃饭", "2027-01-08"],
    ["下周一上午", "2027-01-11"],
    ["3月12号下午", "2027-03-12"],
    ["周五下午3点", "2027-01-08 15:00"],
    ["周末爬山", "2027-01-09"],
    ["月底交报告", "2027-01-31"],
    ["半小时后关火", "2027-01-07 10:30"],
  ])("%s is %s", (text, expected) => {
    expect(read(text, { locale })).toBe(expected);
  });

  test.each([
    "",
    "sit in the sun",
    "sat down",
    "may",
    "march on",
    "wed",
    "wait a second",
    "for 20 minutes",
    "now",
    "do it at once",
    "look at 3 flats",
    "3/4 cup",
    "1/2 cup",
    "buy 2-3 apples",
    "415-555-0132",
    "612 34 56 78",
    "https://example.com/2027/03/04",
    "today",
    "last friday at 3",
    "invoice from 3 Jan",
    "feb 30",
    "in 9000 years",
    "every 3 months",
    "every monday at 9",
    "ver el mar",
    "por la mañana",
    "una de las 3 maletas",
    "curso de 3 meses",
    "el lunes pasado",
    "cada 2 semanas",
    "todos los lunes a las 5",
    "多喝一点水",
    "有两点建议",
    "坐2号线",
    "每三个月",
    "每周一3点",
    "每月15号",
  ])("%j names no day to come", (text) => {
    expect(read(text, { locale })).toBeUndefined();
  });
});

test.each([
  ["en-US", "2027-03-04"],
  ["en-GB", "2027-04-03"],
  ["es", "2027-04-03"],
  ["es-US", "2027-03-04"],
  ["zh-CN", "2027-03-04"],
])("3/4 in %s is %s", (locale, day) => {
  expect(read("dentist 3/4", { locale })).toBe(day);
  expect(read("dentist on 3/4 at 5pm", { locale })).toBe(`${day} 17:00`);
  expect(read("dentista 3/4 a las 5", { locale })).toBe(`${day} 17:00`);
});

test.each([
  ["tomorrow", undefined],
  ["tomorrow 9am", undefined],
  ["tomorrow 10am", undefined],
  ["tomorrow 3pm", "2027-01-07 15:00"],
  ["at 3", undefined],
  ["in 2 days", "2027-01-08"],
])("%s, written yesterday, is %s", (text, expected) => {
  expect(read(text, { written: "2027-01-06 10:00", now: THURSDAY })).toBe(expected);
});

describe.each(["Pacific/Kiritimati", "Pacific/Pago_Pago", "Asia/Kathmandu"])("in %s", (zone) => {
  test.each([
    ["tomorrow 9am", "2027-01-07 00:05", "2027-01-08 09:00"],
    ["明天", "2027-01-07 23:55", "2027-01-08"],
    ["en 20 minutos", "2027-01-07 23:55", "2027-01-08 00:15"],
    ["5 January", "2027-12-20 10:00", "2028-01-05"],
    ["receipt from 28 December", THURSDAY, undefined],
    ["in a month", "2027-01-31 10:00", "2027-02-28"],
    ["一个月后", "2027-01-31 10:00", "2027-02-28"],
    ["in 2 years", THURSDAY, "2029-01-07"],
  ])("%s, written %s, is %s", (text, written, expected) => {
    expect(read(text, { written, zone })).toBe(expected);
  });
});

test.each([
  ["tomorrow 9am", "America/New_York", "2027-03-13 23:30", "2027-03-14 09:00"],
  ["in 2 hours", "America/New_York", "2027-03-14 01:00", "2027-03-14 04:00"],
  ["in 24 hours", "Asia/Shanghai", "2027-03-13 10:00", "2027-03-14 10:00"],
  ["3小时后", "Europe/Madrid", "2027-10-31 01:00", "2027-10-31 03:00"],
  ["en 2 semanas", "Europe/Madrid", "2027-10-24 00:10", "2027-11-07"],
])("when clocks change, %s in %s at %s is %s", (text, zone, written, expected) => {
  expect(read(text, { written, zone })).toBe(expected);
});
