// Every screen but Home: capture waits for none of them.
export { DoseScreen } from "./DoseScreen";
export { InboxScreen } from "./InboxScreen";
export { KeeperEditorScreen } from "./KeeperEditorScreen";
export { KeeperScreen } from "./KeeperScreen";
export { KeepersScreen } from "./KeepersScreen";
export { MedEditorScreen } from "./MedEditorScreen";
export { MedWeekScreen } from "./MedWeekScreen";
export { MedsScreen } from "./MedsScreen";
export { PickScreen } from "./PickScreen";
export { RecoveryScreen } from "./RecoveryScreen";
export { RoutineEditorScreen } from "./RoutineEditorScreen";
export { RoutinesScreen } from "./RoutinesScreen";
export { RunScreen } from "./RunScreen";
export { SettingsScreen } from "./SettingsScreen";
export { SortScreen } from "./SortScreen";
export { SparkListScreen } from "./SparkListScreen";
