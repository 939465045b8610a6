// A browser keeps the focused field above its keyboard by itself.
export { View as KeyboardFrame } from "react-native";
