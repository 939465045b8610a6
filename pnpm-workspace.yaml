# None of these scripts is needed, and Bugsnag's downloads a binary.
ignoredBuiltDependencies:
  - "@bugsnag/cli"
  - esbuild
  - unrs-resolver
# Gradle finds notifee's Maven repository by its path under node_modules.
nodeLinker: hoisted
patchedDependencies:
  "@react-native-async-storage/async-storage@2.2.0": patches/@react-native-async-storage__async-storage@2.2.0.patch
  react-native-android-widget@0.22.1: patches/react-native-android-widget@0.22.1.patch
  react-native-reorderable-list@0.18.2: patches/react-native-reorderable-list@0.18.2.patch
# `pnpm <script>` installs first, so one command works on a fresh clone.
verifyDepsBeforeRun: install
