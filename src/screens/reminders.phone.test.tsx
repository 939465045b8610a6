import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { MINUTE } from "@/lib/rules/calendar";
import { NotifeePhone, OS } from "@/testing/notifee-phone";
import { withFakeClock } from "@/testing/phone";
import { keeperOf, medOf, numbered, SAMPLE } from "@/testing/sample";
import { button, moveApp, openApp, pass, phoneWith, press, stored, type } from "@/testing/screens";
import { at } from "@/testing/world";

withFakeClock();

/** Answers the system's picker, which works in UTC. */
async function choose(label: string, utc: string) {
  const date = new Date(utc);
  if (OS === "ios")
    return fireEvent(
      screen.UNSAFE_getAllByProps({ accessibilityLabel: label })[0]!,
      "valueChange",
      {},
      date,
    );
  jest
    .spyOn(DateTimePickerAndroid, "open")
    .mockImplementation(({ onValueChange }) => onValueChange!({} as never, date));
  await press(`.*: ${label}`);
}

test("a med is saved with the system's time picker, comes due on Home, and Taken clears it", async () => {
  const phone = phoneWith();
  await openApp(phone, "/meds");
  await press("New med");
  fireEvent.press(screen.getByRole("radio", { name: "Selected weekdays" }));
  await press("Save");
  expect(screen.getAllByText(/still empty|Which days/)).toHaveLength(2);
  await type("Name", "Vitamin D");
  fireEvent.press(screen.getByRole("checkbox", { name: "Wednesday" }));
  await choose("Time 1", "2000-01-01T09:31Z");
  await press("Save");
  expect(screen.getByText("Next: Today, 09:31")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("tab", { name: "Home" }));
  await pass(MINUTE);
  fireEvent.press(screen.getByTestId("due-dose"));
  await press("Taken");
  expect([
    screen.queryByTestId("due-dose"),
    stored().doseLogs[0]?.status,
    phone.local.shown.size,
  ]).toEqual([null, "taken", 0]);
});

test("a tap on a notification opens its dose from a cold start", async () => {
  const phone = new NotifeePhone().holding({
    meds: [medOf("Iron & zinc", ["23:55"], { id: "a/b?c" })],
  });
  await phone.open();
  phone.system.initial = (await phone.sleepUntil(at("2027-01-07 00:05")))[0]!.notification;
  await openApp(phone);
  expect(screen.getByRole("heading", { name: "Iron & zinc" })).toBeOnTheScreen();
  expect(screen.getByText("Wednesday, January 6")).toBeOnTheScreen();
});

test("a tap opens its keeper while the app runs, and a deleted one gets a kind message", async () => {
  const phone = phoneWith(SAMPLE);
  await openApp(phone);
  act(() => void phone.local.tap("/keepers/trim-nails"));
  expect(screen.getAllByTestId("completion")).toHaveLength(2);
  act(() => void phone.local.tap("/dose?medId=deleted&date=2027-01-06&time=09:00"));
  expect(screen.getByText("That's no longer here")).toBeOnTheScreen();
});

test("a marked dose offers corrections only, and Snooze is gone after the third", async () => {
  const phone = phoneWith(SAMPLE);
  await openApp(phone);
  for (let snooze = 0; snooze < 3; snooze++) {
    fireEvent.press(screen.getByTestId("due-dose"));
    await press("Snooze 10 min");
  }
  expect(screen.getByText("Snoozed until 10:00")).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId("due-dose"));
  expect(screen.queryByText("Snooze 10 min")).toBeNull();
  expect(screen.getByText(/That was the third snooze/)).toBeOnTheScreen();
  expect(screen.getByText("Last taken: Yesterday, 09:00")).toBeOnTheScreen();
  await press("Skip");
  await openApp(phone, "/dose?medId=vitamin-d&date=2027-01-06&time=09:00");
  await press("Change to taken");
  expect(stored().doseLogs[1]?.status).toBe("taken");
});

test("the banner follows permission, a blocked channel and exact alarms, and opens the right settings", async () => {
  const phone = phoneWith(SAMPLE);
  const openSettings = jest.spyOn(phone.local.reminders, "openSettings").mockResolvedValue(true);
  await openApp(phone, "/meds");
  expect(screen.queryByTestId("access-banner")).toBeNull();
  for (const [access, words, page] of [
    [{ exactAlarms: false }, /may arrive late/, "exactAlarms"],
    [{ blockedChannels: ["meds"] }, /switched off/, "notifications"],
    [{ permission: "denied" }, /Notifications are off/, "notifications"],
  ] as const) {
    Object.assign(phone.local.access, access);
    await moveApp("active");
    expect(screen.getByTestId("access-banner")).toHaveTextContent(words);
    await press("Open system settings");
    expect(openSettings).toHaveBeenLastCalledWith(page);
  }
});

test("Meds says when a week does not fit, and when a reminder could not be set", async () => {
  const times = ["08:00", "10:00", "12:00", "14:00", "16:00", "18:00"];
  const phone = phoneWith({ meds: numbered("Med", 11).map((name) => medOf(name, times)) });
  jest.spyOn(phone.local.reminders, "schedule").mockRejectedValueOnce(new Error("no alarm"));
  await openApp(phone, "/meds");
  expect(screen.getByText("Some reminders couldn't be set.")).toBeOnTheScreen();
  await press("Try again");
  expect(screen.getByTestId("access-banner")).toHaveTextContent(/can't hold a whole week/);
});

test("a keeper takes its last-done date from the system's picker, and Undo of Done lasts 5 seconds", async () => {
  await openApp(
    phoneWith({ keepers: [keeperOf("Nails", { lastDoneAt: "2027-01-01" })] }),
    "/keepers/edit?id=nails",
  );
  await choose("Last done", "2026-12-01T12:00Z");
  await press("Save");
  expect(screen.getByTestId("keeper-row")).toHaveTextContent(
    /Ready when you arelast done 5 weeks ago/,
  );
  await press("Done");
  await pass(4900);
  expect(button("Undo")).toBeOnTheScreen();
  await pass(200);
  expect(screen.queryByText("Undo")).toBeNull();
});

test("last night's dose, skipped by mistake, is corrected from the med's past week", async () => {
  const phone = phoneWith({ meds: [medOf("Iron", ["23:30"])] });
  jest.setSystemTime(at("2027-01-07 00:05"));
  await openApp(phone);
  fireEvent.press(screen.getByTestId("due-dose"));
  await press("Skip");
  await openApp(phone, "/meds");
  await press("Past week");
  fireEvent.press(screen.getByText("Skipped"));
  await press("Change to taken");
  expect(stored().doseLogs).toMatchObject([{ date: "2027-01-06", status: "taken" }]);
});

test("a mark's toast names its med, and never stands above another dose", async () => {
  const phone = phoneWith({ meds: [medOf("Iron", ["10:00"]), medOf("Zinc", ["10:00"])] });
  jest.setSystemTime(at("2027-01-06 10:00"));
  await openApp(phone);
  await press("Iron");
  await press("Taken");
  expect(screen.getByTestId("toast")).toHaveTextContent(/^Iron marked as takenToday, 10:00/);
  await press("Zinc");
  expect(screen.queryByTestId("toast")).toBeNull();
});

test("Last taken names the dose by its own time, and says when it was marked if that was much later", async () => {
  const phone = phoneWith(SAMPLE);
  jest.setSystemTime(at("2027-01-06 20:50"));
  await openApp(phone, "/meds");
  await press("09:00");
  await press("Taken");
  await press("21:00");
  expect(screen.getByText("Last taken: Today, 09:00 Marked: Today, 20:50")).toBeOnTheScreen();
});

test("the editor shows the next dose before Save, and asks about a time added beside a mark", async () => {
  await openApp(phoneWith({ meds: [medOf("Iron", ["10:00"])] }), "/meds");
  for (const label of ["10:00", "Taken", "Iron"]) await press(label);
  await choose("Time 1", "2000-01-01T11:00Z");
  expect(screen.getByText("Next dose: Tomorrow, 11:00")).toBeOnTheScreen();
  await press("Add time");
  await choose("Time 2", "2000-01-01T18:00Z");
  await press("Save");
  await press("From tomorrow");
  expect(screen.getByText("Next: Tomorrow, 11:00")).toBeOnTheScreen();
  expect(stored().meds[0]?.times).toEqual(["11:00", "18:00"]);
});

test("a keeper done earlier gets that day, and a false completion can be removed", async () => {
  await openApp(phoneWith(SAMPLE), "/keepers/trim-nails");
  await press("Did it earlier");
  await choose("Day", "2027-01-03T12:00Z");
  await press("Save");
  expect(stored().keepers[0]?.lastDoneAt).toBe("2027-01-03");
  await press("Remove: Jan 3");
  expect([stored().keepers, stored().keeperLogs]).toEqual([SAMPLE.keepers, SAMPLE.keeperLogs]);
});
