const shared = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    // Jest 29 misreads this package's export map.
    "^chrono-node/(.+)$": "<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1",
  },
  roots: ["<rootDir>/src", "<rootDir>/plugins"],
};

const babel = (platform) => ({
  "\\.[jt]sx?$": [
    "babel-jest",
    { caller: { name: "metro", bundler: "metro", platform, supportsReactCompiler: true } },
  ],
});

/** Flows through the real routes, and the adapters for native libraries. */
const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["**/*.phone.test.ts?(x)", `**/*.${platform}.test.ts?(x)`],
  transform: babel(platform),
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|@notifee|@bugsnag|standard-navigation))",
  ],
  setupFilesAfterEnv: ["<rootDir>/src/testing/native-mocks.ts"],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testMatch: ["**/*.test.ts", "!**/*.{phone,android,ios}.test.ts"],
      transform: babel("android"),
      transformIgnorePatterns: ["/node_modules/(?!expo/)"],
    },
    onPhone("android"),
    onPhone("ios"),
  ],
};
