const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx", "**/*.benchmark.tsx", "__tests__/**"];

/** The features from the top layer down. A feature imports only from the rows below its own. */
const FEATURE_LAYERS = [
  ["day", "locationList", "locationEditor", "backup", "about"],
  ["sharing", "widget", "reminders"],
  ["planning", "log", "waypoints", "map"],
  ["hunting"],
  ["weather", "tides"],
  ["locations"],
  ["solunar", "selectedDate"],
  ["settings"],
  ["coordinates"],
  ["astronomy"],
];
/** The other directories of `src`, in the same order. */
const UPPER_LAYERS = [["navigation"], ["screens"], ["state"]];
const LOWER_LAYERS = [["components"], ["hooks"], ["storage"], ["services"], ["theme"], ["utils"]];

const LAYERS = [
  ...UPPER_LAYERS,
  ...FEATURE_LAYERS.map((names) => names.map((name) => `features/${name}`)),
  ...LOWER_LAYERS,
];

const PARENT_IMPORT = { regex: "^\\.\\./", message: "Import from another directory with its alias." };
const DEV_IMPORT = { regex: "^@(dev|tests)/", message: "The app must build without dev/ and __tests__/." };
const ADAPTER_IMPORT = { regex: "^@/services/device/", message: "Only an entry point imports the device adapters." };
const REACT_IMPORT = {
  regex: "^(react|@react|expo|@expo)|/(components|hooks)/",
  message: "Logic is plain TypeScript. Put React code in components/ or hooks/.",
};
const TEST_SUPPORT_IMPORT = { regex: "^[./]+/(dev|__tests__|support)/", message: "Use the @dev or @tests alias." };
const PACKAGE_IMPORT = { regex: "^[^.]", message: "The astronomy module has no dependencies." };

/** Limits the imports of `src/<directory>/<glob>`, type imports included, to `directory` and the layers below it. */
function restrictImports(directory, glob, extraPatterns = []) {
  const layerIndex = LAYERS.findIndex((layer) => layer.includes(directory));
  const allowedDirectories = [directory, ...LAYERS.slice(layerIndex + 1).flat()];
  const upwardImport = {
    regex: `^@/(?!(${allowedDirectories.join("|")})/)`,
    message: `${directory} imports only from the layers below it; see docs/architecture.md.`,
  };
  const patterns = [upwardImport, PARENT_IMPORT, DEV_IMPORT, ADAPTER_IMPORT, ...extraPatterns];
  return {
    files: [`src/${directory}/${glob}`],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ["android/", "ios/", "dist/", "**/.expo/", "**/*.generated.ts"] },
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: true },
      "import/ignore": ["node_modules"],
      "import/internal-regex": "^@(dev|tests)?/",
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
  { files: ["src/navigation/*Navigator.tsx"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  { files: TEST_FILES, rules: { "no-restricted-imports": ["error", { patterns: [TEST_SUPPORT_IMPORT] }] } },
  // A later entry replaces an earlier one for the files that both match.
  {
    files: ["src/*/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: [{ regex: "^@/", message: "Add this directory to LAYERS." }] }],
    },
  },
  ...[...UPPER_LAYERS, ...LOWER_LAYERS].flat().map((directory) => restrictImports(directory, "**")),
  ...FEATURE_LAYERS.flat().flatMap((name) => [
    restrictImports(`features/${name}`, "**", [REACT_IMPORT]),
    restrictImports(`features/${name}`, "{components,hooks}/**"),
  ]),
  restrictImports("features/astronomy", "**", [PACKAGE_IMPORT]),
  restrictImports("storage", "**", [REACT_IMPORT]),
  restrictImports("utils", "**", [REACT_IMPORT]),
]);
