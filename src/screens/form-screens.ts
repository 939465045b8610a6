// The screens that need the form and schema libraries, which capture does not wait for.
export { KeeperEditorScreen } from "./KeeperEditorScreen";
export { MedEditorScreen } from "./MedEditorScreen";
export { RecoveryScreen } from "./RecoveryScreen";
export { RoutineEditorScreen } from "./RoutineEditorScreen";
export { SettingsScreen } from "./SettingsScreen";
