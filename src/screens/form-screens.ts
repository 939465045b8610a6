// The screens that need the form and schema libraries. `Deferred` loads them together.
export { KeeperEditorScreen } from "./KeeperEditorScreen";
export { MedEditorScreen } from "./MedEditorScreen";
export { RecoveryScreen } from "./RecoveryScreen";
export { RoutineEditorScreen } from "./RoutineEditorScreen";
export { SettingsScreen } from "./SettingsScreen";
