import NetInfo from "@react-native-community/netinfo";

import { backupActions } from "@/lib/store/backup-actions";
import { OS } from "@/testing/notifee-phone";
import { Phone, settle, withFakeClock } from "@/testing/phone";
import { keeperOf, medFormOf } from "@/testing/sample";

import { createSystemCrashReports } from "./system-crash-reports";

jest.mock("expo-constants", () => ({
  __esModule: true,
  default: { expoConfig: { version: "1.2.3" } },
}));
jest.mock("expo-secure-store", () => ({ getItem: () => null, setItem() {} }));

withFakeClock();

const KEY = "0123456789abcdef0123456789abcdef";
const send = jest.fn<Promise<unknown>, [string, RequestInit]>();
const appsOwnHandler = jest.fn();
const payloads = () => send.mock.calls.map(([, request]) => String(request.body));
const events = () => payloads().map((payload) => JSON.parse(payload).events[0]);

async function flush(ms = 10) {
  await jest.advanceTimersByTimeAsync(ms);
  await settle();
}

beforeEach(() => {
  globalThis.fetch = send.mockReset().mockResolvedValue({ ok: true }) as typeof fetch;
  ErrorUtils.setGlobalHandler(appsOwnHandler.mockReset());
});

test("with no key Bugsnag never starts", async () => {
  createSystemCrashReports("").report("save", new Error("full"));
  await flush();
  expect(ErrorUtils.getGlobalHandler()).toBe(appsOwnHandler);
  expect(send).not.toHaveBeenCalled();
});

test("a report holds the class, frames, code, version and screen, and nothing else", async () => {
  const crashes = createSystemCrashReports(KEY);
  crashes.setScreen("keepers/[id]");
  crashes.report("save", new RangeError("full"));
  await flush();
  expect(events()).toEqual([
    {
      payloadVersion: "4",
      exceptions: [
        {
          errorClass: "RangeError",
          message: "save",
          type: "expojs",
          stacktrace: expect.any(Array),
        },
      ],
      severity: "warning",
      unhandled: false,
      severityReason: { type: "handledException" },
      context: "keepers/[id]",
      app: { version: "1.2.3" },
    },
  ]);
  expect(events()[0].exceptions[0].stacktrace[0].file).toBe("system-crash-reports.phone.test.ts");
  expect(jest.mocked(NetInfo.configure).mock.calls[0]![0].reachabilityShouldRun!()).toBe(false);
});

test("nothing the user wrote is in any payload", async () => {
  const crashes = createSystemCrashReports(KEY);
  const phone = new Phone(OS, { crashes });
  const app = await phone.open();
  const marker = "zebrafish";
  // A native storage error may quote what it was asked to write.
  app.device.disk.multiSet = async (entries) =>
    Promise.reject(new Error(`Cannot write ${entries.join()}`));
  app.capture.submit(`${marker} spark`);
  await app.meds.save("m", medFormOf(`${marker} med`, ["09:00"], { note: `${marker} note` }));
  await app.keepers.save("k", keeperOf(`${marker} keeper`));
  for (const file of [
    `{"sparks": ${marker}`,
    JSON.stringify({ schemaVersion: 1, oneThings: marker }),
  ]) {
    phone.offerFile(file);
    await backupActions(app).chooseBackup();
  }
  const thrown = [
    new Error(marker, { cause: new Error(marker) }),
    new Error(`first line\n    at ${marker} (${marker}.js:10:30)\nat ${marker} 10:30:00`),
    Object.assign(new Error("plain"), { name: marker, spark: marker }),
    { name: marker, message: marker },
    { text: marker },
    marker,
  ];
  for (const error of thrown) {
    crashes.report("render", error);
    ErrorUtils.getGlobalHandler()(error, true);
  }
  await flush();
  expect(payloads()).toHaveLength(5 + 2 * thrown.length);
  expect(payloads().join()).not.toContain(marker);
});

test("a fatal report gets one short try, and then the app's own handler runs", async () => {
  send.mockImplementation(
    (_, { signal }) => new Promise((__, reject) => signal!.addEventListener("abort", reject)),
  );
  createSystemCrashReports(KEY);
  ErrorUtils.getGlobalHandler()(new TypeError("boom"), true);
  await flush(2100);
  expect(appsOwnHandler).toHaveBeenCalledTimes(1);
  await flush(10 * 60_000);
  expect(events()).toMatchObject([{ unhandled: true, exceptions: [{ errorClass: "TypeError" }] }]);
});

test("if Bugsnag cannot start, reports stay on the device and the app goes on", () => {
  jest.isolateModules(() => {
    jest.doMock("@bugsnag/expo", () => JSON.parse("{"));
    const crashes = jest
      .requireActual<typeof import("./system-crash-reports")>("./system-crash-reports")
      .createSystemCrashReports("key");
    crashes.report("save", new Error());
    expect(crashes).toMatchObject({ reports: [{ code: "save" }] });
  });
});
