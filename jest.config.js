const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@expo",
  "expo",
  "@sentry",
  "@shopify/flash-list",
  "gifted-charts-core",
  "standard-navigation",
  "pretendard",
  "markdown-it-cjk-friendly",
  "get-east-asian-width",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    roots: ["<rootDir>/src", "<rootDir>/testing"],
    testMatch: ["**/*.test.js"],
    setupFilesAfterEnv: ["<rootDir>/testing/setup.js"],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 60_000,
};
