import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const project = join(__dirname, "..");
const copy = mkdtempSync(join(tmpdir(), "daily-do-prebuild-"));
const read = (path: string) => readFileSync(join(copy, path), "utf8");
const resource = (path: string) => read(`android/app/src/main/res/${path}`);
const manifest = () => read("android/app/src/main/AndroidManifest.xml");

// Generating the native projects needs no SDK. It runs in a copy, to leave the checkout alone.
beforeAll(() => {
  for (const name of ["app.json", "package.json", "assets", "public", "plugins"]) {
    cpSync(join(project, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(project, "node_modules"), join(copy, "node_modules"), "junction");
  const template = join(project, "node_modules/expo/template.tgz");
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "prebuild", "--no-install", "--template", template],
    {
      cwd: copy,
      env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: "pipe",
    },
  );
});

afterAll(() => rmSync(copy, { recursive: true }));

test("Android asks only for permissions that it uses, and backs nothing up", () => {
  const asked = [
    ...manifest().matchAll(
      /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
    ),
  ];
  expect(asked.map(([, name]) => name).sort()).toEqual([
    "INTERNET",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
  ]);
  expect(manifest()).toContain('android:allowBackup="false"');
});

test("Gradle can find notifee's library, and AsyncStorage has room", () => {
  const properties = read("android/gradle.properties");
  const [{ url }] = JSON.parse(/^android\.extraMavenRepos=(.*)$/m.exec(properties)![1]!);
  expect(existsSync(join(copy, "android/app", url, "app/notifee/core"))).toBe(true);
  expect(properties).toContain("AsyncStorage_db_size_in_MB=256");
});

test("the status-bar icon that notifications name exists", () => {
  expect(resource("drawable/ic_reminder.xml")).toContain("android:pathData");
});

test("the launcher shortcut and the share sheet lead to capture", () => {
  expect(manifest()).toContain('android:resource="@xml/spark_shortcut"');
  expect(resource("xml/spark_shortcut.xml")).toContain('android:data="dailydo://?capture="');
  expect(resource("values/spark_shortcut.xml")).toContain(">New spark<");
  expect(manifest()).toMatch(/android:scheme="dailydo"/);
  expect(manifest()).toMatch(/action\.SEND"[^]*?android:mimeType="text\/plain"/);
});

test("iOS may send time-sensitive notifications, has the fonts, and asks for nothing else", () => {
  expect(read("ios/DailyDoReminder/DailyDoReminder.entitlements")).toContain(
    "usernotifications.time-sensitive",
  );
  expect(read("ios/DailyDoReminder/Info.plist")).toContain("Figtree-Bold.ttf");
  expect(read("ios/DailyDoReminder/Info.plist")).not.toContain("UsageDescription");
});

test("iOS may run the periodic sync in the background", () => {
  expect(read("ios/DailyDoReminder/Info.plist")).toMatch(
    /BGTaskSchedulerPermittedIdentifiers[^]*>processing</,
  );
});

test("iOS starts through the scene lifecycle, without which an Xcode 27 build crashes at launch", () => {
  expect(read("ios/DailyDoReminder/Info.plist")).toMatch(
    /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
  );
  const delegate = read("ios/DailyDoReminder/AppDelegate.swift");
  expect(delegate).toContain("ExpoReactNativeFactoryProvider");
  expect(delegate).not.toContain("UIWindow(frame:");
});

test("AsyncStorage is patched so that failing to open its database never deletes it", () => {
  const source = read(
    "node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java",
  );
  expect(/boolean ensureDatabase\(\)[^]*?setMaximumSize/.exec(source)![0]).not.toContain(
    "deleteDatabase",
  );
  expect(source).toContain("DATABASE_VERSION, corrupt -> {})");
});
