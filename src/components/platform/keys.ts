import type { TextInputProps } from "react-native";

/** Enter hands over the field's own text, which can be ahead of the last change event. */
export const onEnterKey = (submit: (text: string) => void): TextInputProps => ({
  submitBehavior: "submit",
  onSubmitEditing: ({ nativeEvent }) => submit(nativeEvent.text),
});

/** A phone's keyboard support already activates every control with Space. */
export const useSpaceKey = (_press: () => void): object => ({});
