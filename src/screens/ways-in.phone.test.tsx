import { act, screen } from "expo-router/testing-library";
import { TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { OS } from "@/testing/notifee-phone";
import { Phone, withFakeClock } from "@/testing/phone";
import { medOf, sparksOf } from "@/testing/sample";
import { openApp, pass, press, stored, type } from "@/testing/screens";
import { SystemPhone } from "@/testing/system-phone";
import { at } from "@/testing/world";

withFakeClock();

const FIELD = "Capture a spark";
const WORDS = "tea & jam, 50% off?";
const TYPED = "half a name";

const linkTo = (words: string) => ({ url: `dailydo://?capture=${encodeURIComponent(words)}` });
const field = () => screen.getByLabelText(FIELD, { includeHiddenElements: true });
const focus = jest.mocked(TextInput.prototype.focus);
const onAndroid = <T,>(...cases: T[]) => (OS === "android" ? cases : []);

type Step = (phone: SystemPhone) => unknown;
type Way = { way: string; arrive: Step; brings?: string; opens?: string };

const WAYS: Way[] = [
  { way: "a link", arrive: (phone) => phone.launch(linkTo(WORDS)), brings: WORDS },
  { way: "a link with no words", arrive: (phone) => phone.launch(linkTo("")) },
  { way: "a notification", arrive: (phone) => phone.tapNotification("Iron"), opens: "/dose" },
  ...onAndroid<Way>(
    { way: "a share", arrive: (phone) => phone.launch({ sharedText: WORDS }), brings: WORDS },
    { way: "the shortcut", arrive: (phone) => phone.launchByShortcut() },
    { way: "the widget's pill", arrive: (phone) => phone.tapWidget(FIELD) },
    { way: "the widget's prompt", arrive: (phone) => phone.tapWidget("Pick one"), opens: "/pick" },
  ),
];

type Place = { route: string; presses: string[]; label: string };
type State = { state: string; afterLeaving?: Step; typingIn?: Place };

const STATES: State[] = [
  { state: "cold", afterLeaving: (phone) => phone.removeFromRecents() },
  { state: "running" },
  { state: "behind", afterLeaving: () => {} },
  { state: "ended but in Recents", afterLeaving: (phone) => phone.endProcess() },
  ...onAndroid<State>({
    state: "ended, and then woken with no screen",
    afterLeaving(phone) {
      phone.endProcess();
      return phone.widgetEvent("WIDGET_UPDATE");
    },
  }),
  {
    state: "in an editor",
    typingIn: { route: "keepers", presses: ["New keeper"], label: "Title" },
  },
  {
    state: "in a sheet",
    typingIn: { route: "sparks", presses: ["Add to routine", "New routine"], label: "Name" },
  },
];

/** The task was started by words from outside, which are still in the field. A dose is due. */
async function phoneInUse() {
  const phone = new SystemPhone().holding({
    ...sparksOf("Fern"),
    meds: [medOf("Iron", ["09:31"])],
  });
  await phone.launch(OS === "android" ? { sharedText: "earlier" } : linkTo("earlier"));
  if (OS === "android") await phone.addWidget();
  await act(() => phone.sleepUntil(at("2027-01-06 09:32")));
  return phone;
}

async function goTo(phone: SystemPhone, { route, presses }: Place) {
  await phone.launch({ url: `dailydo://${route}` });
  for (const label of presses) await press(label);
}

describe.each(STATES)("with the app $state,", ({ afterLeaving, typingIn }) => {
  test.each(WAYS)("$way arrives once, and nothing typed is lost", async (way) => {
    const phone = await phoneInUse();
    if (typingIn) {
      await goTo(phone, typingIn);
      await type(typingIn.label, TYPED);
    }
    if (afterLeaving) {
      await phone.leave();
      await afterLeaving(phone);
    }
    focus.mockClear();

    await way.arrive(phone);
    expect(screen).toHavePathname(way.opens ?? "/");
    expect(screen.queryByTestId("sheet-scrim", { includeHiddenElements: true })).toBeNull();
    if (way.opens) {
      await press("Close");
      expect(screen).not.toHavePathname(way.opens);
    } else {
      expect(focus.mock.contexts.at(-1)).toHaveProperty("props.placeholder", FIELD);
    }
    const draft = way.brings ? `earlier\n${way.brings}` : "earlier";
    expect(field()).toHaveProp("value", draft);

    await phone.leave();
    await phone.launch();
    await phone.leave();
    phone.endProcess();
    await phone.launch();
    expect(screen).toHavePathname("/");
    expect(field()).toHaveProp("value", draft);
    expect(stored().sparks).toHaveLength(1);
    if (typingIn) {
      await goTo(phone, typingIn);
      expect(screen.getByLabelText(typingIn.label)).toHaveDisplayValue(TYPED);
    }
  });
});

test.each([linkTo("milk"), ...onAndroid({ sharedText: "milk" })])(
  "%j sent again on purpose arrives again, also into a task that it started",
  async (intent) => {
    const phone = new SystemPhone();
    await phone.launch(intent);
    await phone.launch(intent);
    phone.endProcess();
    await phone.launch(intent);
    expect(field()).toHaveProp("value", "milk\nmilk\nmilk");
  },
);

test("words that arrive before a slow disk has been read go after the stored draft", async () => {
  const phone = await phoneInUse();
  phone.endProcess();
  phone.disk.delay = () => new Promise((resolve) => setTimeout(resolve, 500));
  await phone.launch(linkTo(WORDS));
  expect(field()).toHaveProp("value", WORDS);
  await pass(10_000);
  expect(field()).toHaveProp("value", `earlier\n${WORDS}`);
});

test("a share that cannot be read is reported, and the open still counts", async () => {
  const phone = new Phone(OS, { takeIncoming: () => JSON.parse("{") });
  await openApp(phone);
  jest.setSystemTime(at("2027-01-10 09:00"));
  await openApp(phone);
  expect(screen.getByText("Welcome back. Pick one thing.")).toBeOnTheScreen();
  expect(phone.crashes.reports[0]?.error).toBeInstanceOf(SyntaxError);
});

test("a link to a tab closes an editor rather than opening a second set of tabs above it", async () => {
  const phone = new SystemPhone();
  await phone.launch({ url: "dailydo://keepers/edit" });
  await phone.launch({ url: "dailydo://" });
  expect(screen).toHavePathname("/keepers/edit");
  await phone.launch({ url: "dailydo://settings" });
  expect(screen).toHavePathname("/settings");
  expect(screen.getAllByRole("tab", { name: "Home", includeHiddenElements: true })).toHaveLength(1);
});

test.each(["no/such/screen", "keepers/%E0%A4%A", "%"])(
  "the link dailydo://%s gets a kind message",
  async (address) => {
    await new SystemPhone().launch({ url: `dailydo://${address}` });
    expect(screen.getByText("That's no longer here")).toBeOnTheScreen();
  },
);

test("Android is asked for the keyboard once its window has focus, and only for a capture", async () => {
  const raise = jest.mocked(KeyboardController.setFocusTo).mockClear();
  const phone = new SystemPhone();
  for (const intent of [{}, linkTo(""), {}]) {
    await phone.launch(intent);
    await phone.leave();
  }
  expect(raise.mock.calls).toEqual(onAndroid(["current"]));
});
