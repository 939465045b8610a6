// The screens that capture does not wait for. Most need the form and schema libraries.
export { KeeperEditorScreen } from "./KeeperEditorScreen";
export { MedEditorScreen } from "./MedEditorScreen";
export { RecoveryScreen } from "./RecoveryScreen";
export { RoutineEditorScreen } from "./RoutineEditorScreen";
export { SettingsScreen } from "./SettingsScreen";
export { SortScreen } from "./SortScreen";
