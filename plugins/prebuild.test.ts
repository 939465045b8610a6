import { execFileSync, spawnSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const project = join(__dirname, "..");
const copy = mkdtempSync(join(tmpdir(), "daily-do-prebuild-"));
const read = (path: string) => readFileSync(join(copy, path), "utf8");
const resource = (path: string) => read(`android/app/src/main/res/${path}`);
const source = (path: string) => read(`android/app/src/main/java/app/dailydo/reminder/${path}`);
const manifest = () => read("android/app/src/main/AndroidManifest.xml");

function prebuild(...options: string[]) {
  const template = join(project, "node_modules/expo/template.tgz");
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "prebuild",
      "--no-install",
      "--template",
      template,
      ...options,
    ],
    {
      cwd: copy,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        APPLE_ACCOUNT: undefined,
      },
      stdio: "pipe",
    },
  );
}

// Generating the native projects needs no SDK. It runs in a copy, to leave the checkout alone.
beforeAll(() => {
  for (const name of ["app.json", "package.json", "assets", "public", "plugins"]) {
    cpSync(join(project, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(project, "node_modules"), join(copy, "node_modules"), "junction");
  prebuild();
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
  expect(resource("values/new_spark.xml")).toContain(">New spark<");
  expect(manifest()).toMatch(/android:scheme="dailydo"/);
  expect(manifest()).toMatch(/action\.SEND"[^]*?android:mimeType="text\/plain"/);
});

test("a restored activity drops its old intent before any library reads it", () => {
  expect(source("MainActivity.kt")).toMatch(
    /fun onCreate\(savedInstanceState[^}]*savedInstanceState != null[^}]*LAUNCHED_FROM_HISTORY[^}]*setIntent[^]*super\.onCreate/,
  );
});

test("the widget has its provider, name, preview and fonts, and shrinks to one row", () => {
  expect(manifest()).toMatch(
    /<receiver android:name="\.widget\.SparkWidget" android:exported="false" android:label="@string\/widget_label">[^]*?APPWIDGET_UPDATE[^]*?@xml\/widgetprovider_sparkwidget/,
  );
  expect(source("widget/SparkWidget.java")).toContain("extends RNWidgetProvider");
  for (const setting of [
    'minHeight="40dp"',
    'resizeMode="horizontal|vertical"',
    'updatePeriodMillis="1800000"',
    'previewImage="@drawable/sparkwidget_preview"',
  ])
    expect(resource("xml/widgetprovider_sparkwidget.xml")).toContain(setting);
  expect(resource("drawable/sparkwidget_preview.png")).toMatch(/^.PNG/);
  for (const folder of ["values", "values-es", "values-zh"])
    expect(resource(`${folder}/widget_label.xml`)).toContain('name="widget_label"');
  for (const weight of ["Regular", "Bold"])
    expect(read(`android/app/src/main/assets/fonts/Figtree-${weight}.ttf`)).not.toBe("");
});

// Gradle merges the libraries' manifests later, so these are read where they come from.
test("the widget's library brings no permission, and WorkManager's unused one is removed", () => {
  const library = (path: string) =>
    read(`node_modules/react-native-android-widget/android/${path}`);
  for (const name of ["AndroidManifest", "AndroidManifestNew"])
    expect(library(`src/main/${name}.xml`)).not.toContain("uses-permission");
  expect(library("build.gradle").match(/(?<=implementation ["'])[^:]+:[^:]+/g)).toEqual([
    "com.facebook.react:react-native",
    "androidx.concurrent:concurrent-futures",
    "androidx.work:work-runtime",
    "com.caverock:androidsvg-aar",
  ]);
  expect(manifest()).toContain('android.permission.FOREGROUND_SERVICE" tools:node="remove"');
});

test("iOS has the fonts, and asks for no access", () => {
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
  const java = read(
    "node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java",
  );
  expect(/boolean ensureDatabase\(\)[^]*?setMaximumSize/.exec(java)![0]).not.toContain(
    "deleteDatabase",
  );
  expect(java).toContain("DATABASE_VERSION, corrupt -> {})");
});

test("the widget's library is patched so that other apps cannot guess its picture's name", () => {
  expect(
    read(
      "node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java",
    ),
  ).toMatch(/String fileName = .*getSecret/);
});

describe("time-sensitive alerts on iOS", () => {
  const entitlements = () =>
    read("ios/DailyDoReminder/DailyDoReminder.entitlements").match(/(?<=<key>)[^<]+/g) ?? [];

  /** Runs the project's build phase with the settings that Xcode would give it. */
  function check(CONFIGURATION: string, ACTION: string) {
    const xcode = read("ios/DailyDoReminder.xcodeproj/project.pbxproj");
    const scripts = xcode.match(/(?<=shellScript = ")case \$APPLE_ACCOUNT.*(?=";)/g)!;
    expect(scripts).toHaveLength(1);
    const APPLE_ACCOUNT = /APPLE_ACCOUNT = (\w+);/.exec(xcode)![1];
    const env = { ...process.env, APPLE_ACCOUNT, CONFIGURATION, ACTION };
    const { status, stdout } = spawnSync("sh", ["-c", scripts[0]], { env, encoding: "utf8" });
    return `${status} ${stdout.split(":")[0]}`.trim();
  }

  const builds = () => ({
    debug: check("Debug", "build"),
    release: check("Release", "build"),
    archive: check("Release", "install"),
  });

  function prebuildFor(account: string) {
    writeFileSync(join(copy, ".env"), `APPLE_ACCOUNT=${account}`);
    prebuild("--platform", "ios");
  }

  test("a first build needs no entitlement, and a release stops until the account is named", () => {
    expect(entitlements()).toEqual([]);
    expect(builds()).toEqual({ debug: "0 warning", release: "1 error", archive: "1 error" });
  });

  test("a paid account has them in every build", () => {
    prebuildFor("paid");
    expect(entitlements()).toEqual(["com.apple.developer.usernotifications.time-sensitive"]);
    expect(builds()).toEqual({ debug: "0", release: "0", archive: "0" });
  });

  test("a free account gets a release with a warning, but no archive", () => {
    prebuildFor("free");
    expect(entitlements()).toEqual([]);
    expect(builds()).toEqual({ debug: "0 warning", release: "0 warning", archive: "1 error" });
  });
});
