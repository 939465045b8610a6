# `pnpm <script>` installs first, so one command works on a fresh clone.
verifyDepsBeforeRun: install
# Gradle finds notifee's Maven repository by its path under node_modules.
nodeLinker: hoisted
# None of these scripts is needed, and Bugsnag's downloads a binary.
ignoredBuiltDependencies:
  - "@bugsnag/cli"
  - esbuild
  - unrs-resolver
