import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescriptConfigs } from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"];
const PHONE_FILES = ["index.ts", "src/**", "modules/**/*.ts", "contract/**/*.ts"];

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "Segmenter" },
  { object: "Intl", property: "Locale" },
  { object: "Intl", property: "DisplayNames" },
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "ios", "android", "screenshots", "test-results"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx,mts}"],
    extends: [typescriptConfigs.strict],
    rules: {
      curly: "error",
      eqeqeq: "error",
      // The type checker reports these, and much faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["index.ts", "src", "server", "contract", "modules"], from: "dev" },
            { target: "contract", from: ["src", "server"] },
            { target: "src/lib", from: ["src/store", "src/services", "src/hooks"] },
            { target: ["src/store", "src/services"], from: ["src/hooks", "src/screens"] },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: PHONE_FILES,
    ignores: [...TEST_FILES, "**/*.json"],
    rules: {
      "no-restricted-globals": ["error", "__DEV__", "window", "document"],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "no-restricted-imports": [
        "error",
        {
          name: "expo-sharing",
          importNames: ["useIncomingShare", "getResolvedSharedPayloadsAsync"],
          message: "It sends a GET request to a shared link. Use getSharedPayloads.",
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", jest: "readonly" } },
  },
);
