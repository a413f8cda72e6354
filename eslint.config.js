const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const TEST_FILES = ["**/*.test.js", "testing/**"];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "server/", "targets/", "**/*.d.ts"]),
  expoConfig,
  { rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }] } },
  {
    files: ["index.js", "app/**", "src/**", "modules/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { name: "date-fns", message: "Import date-fns/<function>: Metro does not tree-shake." },
      ],
      "import/no-restricted-paths": [
        "error",
        { zones: [{ target: ".", from: ["./dev", "./testing", "./e2e"] }] },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ["*.config.js", "dev/*.config.js", "e2e/**", "scripts/**"],
    languageOptions: { globals: globals.node },
  },
  // Playwright's fixture callback is named `use`, which the rule mistakes for React's.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
]);
