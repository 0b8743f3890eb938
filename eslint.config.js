const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx", "**/*.benchmark.tsx", "__tests__/**"];
const FEATURE_UI_FILES = ["src/features/*/components/**", "src/features/*/hooks/**"];

/** Import specifiers of each layer, from the outermost to the innermost. */
const LAYER_PATTERNS = {
  dev: "(^|/)(dev|e2e|__tests__)/",
  deviceAdapters: "(^|/)device/",
  screens: "^@/(screens/|App$)",
  featureUi: "^(@/features/\\w+|\\.)/(components|hooks)/",
  state: "^@/state/",
  featureLogic: "^@/features/",
};
const REACT_PATTERN = "^(react|@react|expo|@expo|@/(components|navigation)/|@/services/ServicesContext)";

/** Forbids `files` to import the layers from `dev` through `innermostLayer`, and any of `extraPatterns`. */
function restrictImports(files, innermostLayer, extraPatterns = []) {
  const layerCount = Object.keys(LAYER_PATTERNS).indexOf(innermostLayer) + 1;
  const layerRules = [...Object.values(LAYER_PATTERNS).slice(0, layerCount), ...extraPatterns].map((regex) => ({
    regex,
    message: "Imports run in one direction; see docs/architecture.md.",
  }));
  const aliasRule = { regex: "^\\.\\./", message: "Import from another directory with the @/ alias." };
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [...layerRules, aliasRule] }] },
  };
}

module.exports = defineConfig([
  { ignores: ["android/", "ios/", "dist/", "**/.expo/", "**/*.generated.ts"] },
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: true },
      "import/ignore": ["node_modules"],
      "import/internal-regex": "^@/",
    },
    rules: {
      eqeqeq: "error",
      "no-empty": "error",
      "no-nested-ternary": "error",
      "prefer-const": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  // A later entry replaces an earlier one for the files that both match.
  restrictImports(["src/**"], "deviceAdapters"),
  restrictImports(["src/features/**"], "state", [REACT_PATTERN]),
  restrictImports(["src/features/astronomy/**"], "dev", ["^[^.]"]),
  restrictImports(FEATURE_UI_FILES, "screens"),
  restrictImports(["src/state/**"], "featureUi"),
  restrictImports(["src/services/**"], "state"),
  restrictImports(["src/components/**", "src/theme/**"], "featureLogic"),
  restrictImports(["src/utils/**"], "featureLogic", [REACT_PATTERN]),
]);
