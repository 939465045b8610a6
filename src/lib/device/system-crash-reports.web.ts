// Bugsnag's Expo integration has no browser build.
export { createLocalCrashReports as createSystemCrashReports } from "./crash-reports";
