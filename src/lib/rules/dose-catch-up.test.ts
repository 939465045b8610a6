import { withMed } from "@/testing/dose-user";

describe("a wrong clock that is put right", () => {
  test("leaves no pending log in the future, and every later dose comes", () => {
    const user = withMed("08:00").at("6 07:00").at("10 09:00").snooze("10 08:00").at("6 07:05");
    expect([user.world.rows.doseLogs, user.sees()]).toEqual([
      [],
      "none | 6 08:00, 7 08:00, 8 08:00",
    ]);
  });

  test("revives a med that was saved while it ran ahead", () => {
    const user = withMed("08:00").at("30 12:00").edit("08:00>09:00").at("6 07:00");
    expect(user.at("6 09:00").sees()).toBe("6 09:00 | 7 09:00, 8 09:00, 9 09:00");
  });

  test("lets a dose that was marked while it ran ahead come due on its real day", () => {
    const user = withMed("08:00").at("9 08:05").take("9 08:00").at("6 09:00");
    expect(user.sees()).toBe("6 08:00 | 7 08:00, 8 08:00, 9 08:00");
    expect(user.at("7 09:00").at("9 08:30").sees()).toMatch(/^9 08:00/);
  });

  test("does so too if it ran weeks ahead, unless that time has since been removed", () => {
    const user = () => withMed("08:00 20:00").at("26 08:05").take("26 08:00").at("6 09:00");
    expect(user().at("8 09:00").at("26 08:30").sees()).toMatch(/^26 08:00/);
    expect(user().edit("20:00").at("8 09:00").at("26 07:00").sees()).toBe(
      "25 20:00 | 26 20:00, 27 20:00, 28 20:00",
    );
  });

  test.each([
    ["6 21:00", "9 21:00"],
    ["8 09:00", "11 09:00"],
  ])("after running behind until %s has lost no mark", (wrong, right) => {
    const user = withMed("08:00").at("9 08:05").take("9 08:00").at("6 08:10").at(wrong).at(right);
    expect(user.listed("2027-01-09")).toEqual(["08:00 taken"]);
  });

  test("after running behind keeps every mark, and logs nothing from before the med existed", () => {
    const user = withMed("08:00").at("6 08:05").take("6 08:00").at("2 12:00").at("6 08:30");
    expect([user.world.rows.doseLogs.length, user.sees()]).toEqual([
      1,
      "none | 7 08:00, 8 08:00, 9 08:00",
    ]);
  });
});
