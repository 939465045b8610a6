export type ReportCode = "load" | "save" | "import" | "export" | "reminders" | "render";

export type CrashReports = {
  /** Never throws and never waits. */
  report(code: ReportCode, error: unknown): void;
  /** A route's pattern, such as `keepers/[id]`, never its parameters. */
  setScreen(name: string): void;
};

/** Keeps reports in memory: for tests, the browser, and builds with no Bugsnag key. */
export function createLocalCrashReports() {
  const reports: { code: ReportCode; error: unknown; screen: string }[] = [];
  let screen = "";
  return {
    reports,
    report: (code: ReportCode, error: unknown) => void reports.push({ code, error, screen }),
    setScreen: (name: string) => void (screen = name),
  };
}
