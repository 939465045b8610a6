import type { Client, Event } from "@bugsnag/expo";
import Constants from "expo-constants";

// Bugsnag watches the network through NetInfo, which this sets up not to ping anything.
import "./connection";
import { createLocalCrashReports, type CrashReports } from "./crash-reports";

const ONE_TRY_MS = 2000;
const ERROR_CLASS = /^\w{0,40}(Error|Exception)$/;
const CODE_FILE = /[^/\\]+\.(bundle|jsbundle|[jt]sx?)\b/;

type Payload = { apiKey: string; notifier: object; events: Event[] };
type Delivery = { sendEvent(payload: Payload, done: () => void): void; sendSession(): void };
/** Private to Bugsnag, so its version is pinned and a test runs the real client. */
type ClientInside = Client & {
  _config: { endpoints: { notify: string } };
  _setDelivery(create: () => Delivery): void;
};

/** A report is built from this short list. Nothing else that Bugsnag gathered is sent. */
function withoutUserText(event: Event) {
  const [{ errorClass, errorMessage, stacktrace }] = event.errors as [Event["errors"][number]];
  const code = event.getMetadata("report", "code") ?? "unhandled";
  const frames = stacktrace.flatMap(({ file = "", method, lineNumber, columnNumber }) => {
    const name = CODE_FILE.exec(file)?.[0];
    // The lines of a message stand in the stack too, and may parse as frames.
    return name && lineNumber && !errorMessage.includes(name)
      ? { file: name, method, lineNumber, columnNumber }
      : [];
  });
  return {
    payloadVersion: "4",
    exceptions: [
      {
        errorClass: ERROR_CLASS.test(errorClass) ? errorClass : "Error",
        message: code,
        type: "expojs",
        stacktrace: frames,
      },
    ],
    severity: event.severity,
    unhandled: event.unhandled,
    severityReason: { type: event.unhandled ? "unhandledException" : "handledException" },
    context: event.context,
    app: { version: event.app.version },
  };
}

async function sendOnce(url: string, { apiKey, notifier, events }: Payload) {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), ONE_TRY_MS);
  try {
    await fetch(url, {
      method: "POST",
      headers: {
        "Content-Type": "application/json",
        "Bugsnag-Api-Key": apiKey,
        "Bugsnag-Payload-Version": "4",
      },
      body: JSON.stringify({ apiKey, notifier, events: events.map(withoutUserText) }),
      signal: abort.signal,
    });
  } catch {
    // Slow, unreachable or malformed: the report is dropped.
  } finally {
    clearTimeout(timer);
  }
}

function startBugsnag(apiKey: string, endpoint: string | undefined): CrashReports {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- with no key it never loads
  const Bugsnag = require("@bugsnag/expo") as typeof import("@bugsnag/expo").default;
  const client = Bugsnag.createClient({
    apiKey,
    appVersion: Constants.expoConfig?.version,
    ...(endpoint && { endpoints: { notify: endpoint, sessions: endpoint } }),
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    logger: null,
  }) as ClientInside;
  // The built-in delivery keeps failed and fatal reports on disk, and sends them later.
  client._setDelivery(() => ({
    sendEvent: (payload, done) =>
      void sendOnce(client._config.endpoints.notify, payload).then(() => done()),
    sendSession() {},
  }));
  return {
    report: (code, error) =>
      client.notify(error as Error, (event) => event.addMetadata("report", { code })),
    setScreen: (name) => client.setContext(name),
  };
}

export function createSystemCrashReports(
  apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
  endpoint = process.env.EXPO_PUBLIC_BUGSNAG_ENDPOINT,
): CrashReports {
  try {
    if (apiKey) return startBugsnag(apiKey, endpoint);
  } catch {
    // The app must start whether or not its crash reports can.
  }
  return createLocalCrashReports();
}
