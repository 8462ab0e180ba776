import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import importX from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import tseslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];
const SHARED_LIB = ["./lib/!(features|root)/**/*", "./lib/*.ts"];
const HERMES_MESSAGE = "Hermes does not implement this API.";

function restrictPackages(...exempted) {
  const owners = {
    "expo-audio": "lib/audio",
    axios: "lib/backend",
    "react-native-mmkv": "lib/storage",
  };
  const paths = Object.entries(owners)
    .filter(([name]) => !exempted.includes(name))
    .map(([name, owner]) => ({ name, message: `Only ${owner} imports ${name}.` }));
  return { "no-restricted-imports": ["error", { paths }] };
}

export default defineConfig([
  { ignores: ["**/dist", "generated", "android", "ios", "test-results", "**/.expo"] },
  js.configs.recommended,
  {
    files: ["**/*.js"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [tseslint.configs.recommendedTypeChecked],
    plugins: { "import-x": importX, "react-hooks": reactHooks },
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: "error",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "@typescript-eslint/consistent-type-definitions": ["error", "type"],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["./app", "./lib", "./server", "./scripts", "./index.tsx"], from: "./dev" },
            { target: "./lib", from: ["./app", "./server", "./scripts"] },
            { target: SHARED_LIB, from: "./lib/features" },
          ],
        },
      ],
      ...restrictPackages(),
    },
  },
  { files: ["lib/audio/**"], rules: restrictPackages("expo-audio") },
  { files: ["lib/backend/**"], rules: restrictPackages("axios") },
  { files: ["lib/storage/**"], rules: restrictPackages("react-native-mmkv") },
  {
    files: ["app/**", "lib/**"],
    ignores: TEST_FILES,
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", { name: "crypto", message: HERMES_MESSAGE }],
      "no-restricted-properties": [
        "error",
        { object: "Intl", property: "Segmenter", message: HERMES_MESSAGE },
        { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
        { property: "toSorted", message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-unsafe-assignment": "off",
      "import-x/no-restricted-paths": "off",
      "no-restricted-imports": "off",
    },
  },
]);
