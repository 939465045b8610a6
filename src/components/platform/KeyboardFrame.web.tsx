// A browser resizes the page for its keyboard.
export { View as KeyboardFrame } from "react-native";
