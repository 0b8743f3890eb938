/** The packages that ship Flow, JSX or only ES modules. Each entry is a prefix of package names. */
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@exodus/bytes",
  "@neaps",
  "encoding-sniffer",
  "kdbush",
  "supercluster",
  "txml",
];

const commonOptions = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@dev/(.*)$": "<rootDir>/dev/$1",
    "^@tests/(.*)$": "<rootDir>/__tests__/$1",
  },
  // A global lookup in Jest's sandbox calls an interceptor. These names become local variables of each module instead.
  sandboxInjectedGlobals: ["Math", "Object", "Array", "Number", "String", "Reflect", "JSON"],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
  ],
};

/** Returns the project that runs every `*.test.tsx` file under the jest-expo preset for `platform`. */
function createPlatformProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/setupPlatform.ts"],
    moduleNameMapper: {
      ...commonOptions.moduleNameMapper,
      // Metro follows the package's "react-native" field to this source. Its CommonJS build loses a worklet.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...commonOptions, displayName: "logic", testEnvironment: "node", testMatch: ["**/*.test.ts"] },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
