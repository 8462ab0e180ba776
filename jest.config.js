const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@rn-primitives",
  "@gorhom",
  "standard-navigation",
];

const shared = {
  roots: ["lib", "scripts", "server", "test"].map((directory) => `<rootDir>/${directory}`),
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
};

function createPhoneProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/support/native-mocks.ts"],
    moduleNameMapper: {
      "\\.(db|pack|svg)$": "<rootDir>/test/support/asset-id.ts",
      ...shared.moduleNameMapper,
    },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join("|")})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: "node",
      testEnvironment: "<rootDir>/test/support/time-zone-environment.js",
      transformIgnorePatterns: ["/node_modules/(?!n2words)"],
      testMatch: ["**/*.test.ts"],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
