const { mkdir, writeFile } = require("node:fs/promises");
const { dirname, join } = require("node:path");

const { withDangerousMod } = require("expo/config-plugins");

/** Writes XML files, named by their paths under the Android project's `res` folder. */
exports.withAndroidResources = (config, files) =>
  withDangerousMod(config, [
    "android",
    async (modded) => {
      for (const [name, xml] of Object.entries(files)) {
        const path = join(modded.modRequest.platformProjectRoot, "app/src/main/res", name);
        await mkdir(dirname(path), { recursive: true });
        await writeFile(path, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return modded;
    },
  ]);

/** A string that the launcher reads for itself, in the device's language or else in English. */
exports.withAndroidString = (config, name, byLanguage) =>
  exports.withAndroidResources(
    config,
    Object.fromEntries(
      Object.entries(byLanguage).map(([language, text]) => [
        `${language === "en" ? "values" : `values-${language}`}/${name}.xml`,
        `<resources><string name="${name}">${text}</string></resources>`,
      ]),
    ),
  );
