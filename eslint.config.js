const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

/** Each layer may import only from the rows below it. */
const LAYERS = [
  ["app"],
  ["screens", "widgets"],
  ["components"],
  ["lib/store"],
  ["lib/storage", "lib/device"],
  ["lib/rules"],
];

const zones = LAYERS.flatMap((row, index) =>
  row.map((layer) => ({
    target: `./src/${layer}`,
    from: [...LAYERS.slice(0, index + 1).flat(), "testing"]
      .filter((other) => other !== layer)
      .map((other) => `./src/${other}`),
    message:
      "Imports run one way: app, screens and widgets, components, store, storage and device, rules.",
  })),
);

module.exports = defineConfig([
  { ignores: [".expo/**", "dist/**", "dist-native/**", "android/**", "ios/**", "expo-env.d.ts"] },
  expo,
  {
    rules: {
      "import/order": [
        "error",
        {
          "newlines-between": "ignore",
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["**/*.test.*"],
    rules: { "import/no-restricted-paths": ["error", { zones }] },
  },
  {
    files: ["src/lib/rules/**"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "@react-native*"] }],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Rules take the time from their context." },
      ],
    },
  },
  {
    files: ["src/{app,screens,widgets,components}/**"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-imports": [
        "error",
        { name: "@/lib/store/running", message: "Screens see only actions and selectors." },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-fA-F]{3}|rgba?\\()/]",
          message: "Colours live in theme.ts.",
        },
        { selector: "JSXText[value=/[A-Za-z]/]", message: "Words live in src/locales." },
      ],
    },
  },
]);
