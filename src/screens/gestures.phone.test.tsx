import { userEvent } from "@testing-library/react-native";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { DeviceEventEmitter } from "react-native";
import { State, type GestureType } from "react-native-gesture-handler";

import { app } from "@/lib/store/running";
import { inboxOf, withFakeClock } from "@/testing/phone";
import { SAMPLE } from "@/testing/sample";
import { openApp, pass, phoneWith, press, stored } from "@/testing/screens";

// The router's test kit mocks Reanimated, and that mock runs none of the reactions that a drag needs.
jest.mock("react-native-reanimated/mock", () => {
  // A swipe measures the end of its left action, its own edge and the start of its right action.
  const edges = [120, 0, 240];
  let measured = 0;
  return {
    __esModule: true,
    ...jest.requireActual("react-native-reanimated"),
    measure: () => ({ pageX: edges[measured++ % edges.length] }),
  };
});

withFakeClock();

type Element = ReturnType<typeof screen.getByText>;

const FERN = "Water the fern";
const STEPS = ["Gather the clothes", "Start the machine", "Hang them up"];
const ROW = { width: 360, height: 60 };

const handles = () => screen.getAllByTestId("drag-handle", { includeHiddenElements: true });
const aboveOf = (one: Element | null): Element[] => (one ? [one, ...aboveOf(one.parent)] : []);

/** The pan gestures around an element, the innermost first. */
const pansAround = (element: Element) =>
  aboveOf(element)
    .flatMap(({ props }): GestureType[] => props.gesture?.toGestureArray() ?? [])
    .filter(({ handlerName }) => handlerName === "PanGestureHandler");

/** Gesture Handler's native events for one finger. Its own `fireGestureHandler` cannot pause. */
function fingerOn({ handlerTag }: GestureType) {
  let oldState: number = State.UNDETERMINED;
  let event = {
    handlerTag,
    x: 24,
    y: 300,
    translationX: 0,
    translationY: 0,
    velocityX: 0,
    velocityY: 0,
  };
  return async (state: number, moved: Partial<typeof event> = {}) => {
    event = { ...event, ...moved };
    act(() => {
      if (state !== oldState)
        DeviceEventEmitter.emit("onGestureHandlerStateChange", { ...event, state, oldState });
      if (state === State.ACTIVE)
        DeviceEventEmitter.emit("onGestureHandlerEvent", { ...event, state });
    });
    oldState = state;
    await pass(state === State.BEGAN ? 0 : 500);
  };
}

/** Gives a size to the row that holds an element, and to its list. */
function layOut(element: Element, index = 0) {
  for (const view of aboveOf(element).filter(({ type }) => typeof type === "string")) {
    const isList = String(view.type) === "RCTScrollView";
    const layout = {
      ...ROW,
      x: 0,
      ...(isList ? { y: 0, height: 700 } : { y: index * ROW.height }),
    };
    if (view.props.onLayout) fireEvent(view, "layout", { nativeEvent: { layout } });
    if (isList) return;
  }
}

async function swipe(element: Element, translationX: number) {
  layOut(element);
  const finger = fingerOn(pansAround(element)[0]!);
  await finger(State.BEGAN);
  await finger(State.ACTIVE, { translationX });
  await finger(State.END);
}

async function openSteps() {
  await openApp(phoneWith(SAMPLE), "/routines/edit?id=laundry");
  handles().forEach(layOut);
  await pass(100);
  return fingerOn(pansAround(handles()[0]!).at(-1)!);
}

async function dragFirstStepDown(finger: ReturnType<typeof fingerOn>) {
  await finger(State.BEGAN);
  await userEvent.longPress(handles()[0]!);
  await finger(State.ACTIVE, { translationY: ROW.height });
  await finger(State.END);
}

async function savedSteps() {
  await press("Save");
  return stored()
    .routineSteps.filter(({ routineId }) => routineId === "laundry")
    .sort((one, other) => one.order - other.order)
    .map(({ text }) => text);
}

test("a spark swiped left is let go, swiped right asks for a routine, and nudged stays", async () => {
  await openApp(phoneWith(SAMPLE), "/sparks");
  await swipe(screen.getByText(FERN), -20);
  expect(inboxOf(app)).toContain(FERN);
  await swipe(screen.getByText(FERN), -240);
  expect(inboxOf(app)).not.toContain(FERN);
  await press("Undo");
  await swipe(screen.getByText(FERN), 240);
  await press("Laundry");
  expect(stored().routineSteps.filter(({ text }) => text === FERN)).toHaveLength(1);
});

test("a step swiped left is removed, and swiped right stays", async () => {
  await openSteps();
  await swipe(screen.getByLabelText("Step 1"), 240);
  await swipe(screen.getByLabelText("Step 2"), -240);
  expect(await savedSteps()).toEqual([STEPS[0], STEPS[2]]);
});

test("a step held by its handle is dragged to a new place", async () => {
  await dragFirstStepDown(await openSteps());
  expect(await savedSteps()).toEqual([STEPS[1], STEPS[0], STEPS[2]]);
});

test.each(["tap", "hold"])("a %s on a handle with no move leaves no step stuck", async (touch) => {
  const finger = await openSteps();
  await finger(State.BEGAN);
  if (touch === "hold") await userEvent.longPress(handles()[2]!);
  await finger(State.FAILED);
  // JavaScript hears of a quick tap after the gesture has ended.
  if (touch === "tap") await userEvent.press(handles()[2]!);
  await dragFirstStepDown(finger);
  expect(await savedSteps()).toEqual([STEPS[1], STEPS[0], STEPS[2]]);
});
