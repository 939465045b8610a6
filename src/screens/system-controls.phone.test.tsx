import { getDocumentAsync } from "expo-document-picker";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { DeviceEventEmitter, Modal, NativeModules, StyleSheet } from "react-native";

import { t } from "@/lib/store/language";
import { ExpoSharing } from "@/testing/fake-intents";
import { OS } from "@/testing/notifee-phone";
import { withFakeClock } from "@/testing/phone";
import { SAMPLE } from "@/testing/sample";
import { openApp, openLink, pass, phoneWith, press, stored, type } from "@/testing/screens";
import { SystemPhone } from "@/testing/system-phone";

jest.mock("expo-document-picker");

withFakeClock();

/** Android's Back goes to an open modal's own window, or else to JavaScript. iOS has only Close. */
async function goBack() {
  const [modal] = screen.UNSAFE_queryAllByType(Modal);
  if (modal) fireEvent(modal, "requestClose");
  else if (OS === "android") act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  else await press("Close");
  await pass();
}

/** Answers the native picker, or with no `utc` dismisses it. Gives what it was opened with. */
async function answerPicker(label: string, utc?: string) {
  const timestamp = utc && Date.parse(utc);
  if (OS === "ios") {
    const picker = screen.getByLabelText(label);
    const options = { ...picker.props, value: picker.props.date };
    fireEvent(picker, utc ? "change" : "pickerDismiss", { nativeEvent: { timestamp } });
    await pass();
    return options;
  }
  let options;
  const dialog = (action: string) => async (given: object) => {
    options = given;
    return utc ? { action, timestamp, utcOffset: 0 } : { action: "dismissedAction" };
  };
  NativeModules.RNCDatePicker.open = dialog("dateSetAction");
  NativeModules.RNCTimePicker.open = dialog("timeSetAction");
  await press(`.*: ${label}`);
  return options;
}

test.each([
  ["/routines", "New routine", "Name"],
  ["/meds", "New med", "Name"],
  ["/keepers", "New keeper", "Title"],
])(
  "Back leaves an untouched editor on %s, and asks about an unsaved one",
  async (path, opener, label) => {
    await openApp(phoneWith(), path);
    await press(opener);
    await goBack();
    expect(screen).toHavePathname(path);

    await press(opener);
    await type(label, "Half a name");
    await goBack();
    expect(screen.getByText("Keep editing")).toBeOnTheScreen();
    await goBack();
    expect(screen.queryByText("Keep editing")).toBeNull();
    expect(screen.getByLabelText(label)).toHaveDisplayValue("Half a name");
    await goBack();
    await press("Discard");
    expect(screen).toHavePathname(path);
  },
);

test("the pickers open on the saved day and time in UTC, and give back what was chosen", async () => {
  await openApp(phoneWith(SAMPLE), "/keepers/edit?id=change-the-sheets");
  expect(await answerPicker("Last done")).toMatchObject({
    value: Date.parse("2027-01-01T12:00Z"),
    maximumDate: Date.parse("2027-01-06T23:59Z"),
    timeZoneName: "UTC",
  });
  expect(await answerPicker("Last done", "2026-12-31T23:30Z")).toMatchObject({
    value: Date.parse("2027-01-01T12:00Z"),
  });
  expect(await answerPicker("Reminder time", "2000-01-01T00:05Z")).toMatchObject({
    value: Date.parse("2000-01-01T18:00Z"),
    timeZoneName: "UTC",
  });
  await press("Save");
  expect(stored().keepers[1]).toMatchObject({ lastDoneAt: "2026-12-31", reminderTime: "00:05" });
});

test("a backup goes out through the share sheet, and into another phone through the document picker", async () => {
  await openApp(new SystemPhone().holding(SAMPLE), "/settings");
  await press("Export backup");
  const [uri, options] = ExpoSharing.shareAsync.mock.lastCall!;
  expect(uri).toMatch(/daily-do-backup-2027-01-06\.json$/);
  expect(options).toEqual({ mimeType: "application/json", UTI: "public.json" });

  await openApp(new SystemPhone(), "/settings");
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: "backup", lastModified: 0 }] });
  await press("Import backup");
  expect(screen.queryByText("Replace my data")).toBeNull();
  expect(screen.queryByTestId("toast")).toBeNull();
  await press("Import backup");
  await press("Replace my data");
  expect(stored().sparks).toEqual(SAMPLE.sparks);
});

test("a share sheet or a document picker that fails is said to have, and changes nothing", async () => {
  await openApp(new SystemPhone().holding(SAMPLE), "/settings");
  const before = stored();
  ExpoSharing.shareAsync.mockRejectedValueOnce(new Error("Failed to share the file"));
  await press("Export backup");
  expect(screen.getByText(t("backup.notExported"))).toBeOnTheScreen();
  jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error("Failed to read the document"));
  await press("Import backup");
  expect(screen.getByText(t("backup.notImported"))).toBeOnTheScreen();
  expect(stored()).toEqual(before);
});

test("a screen opened above a modal is presented as one, or iOS would put it behind", async () => {
  await openApp(phoneWith(SAMPLE), "/keepers");
  await press("New keeper");
  await openLink("dailydo://keepers/trim-nails");
  const top = screen.UNSAFE_root.findAll(
    ({ props }: { props: object }) => "stackPresentation" in props,
  ).at(-1);
  expect(top?.props.stackPresentation).toMatch(/modal/i);
});

test("an emptied pill goes back to the height of one line", async () => {
  await openApp(phoneWith());
  const height = () =>
    StyleSheet.flatten(screen.getByLabelText("Capture a spark").props.style).maxHeight;
  const oneLine = height();
  await type("Capture a spark", "milk\neggs\nbread");
  expect(height()).toBeGreaterThan(oneLine);
  await press("Save spark");
  expect(height()).toBe(oneLine);
});

test.each(["/", "/sparks", "/pick", "/routines/edit", "/meds/edit", "/keepers/edit"])(
  "no list on %s adds its own keyboard inset to the frame's",
  async (path) => {
    await openApp(phoneWith(SAMPLE), path);
    expect(screen.UNSAFE_queryAllByProps({ automaticallyAdjustKeyboardInsets: true })).toHaveLength(
      0,
    );
  },
);
