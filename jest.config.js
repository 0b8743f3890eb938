const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1" };

/** Returns the project that runs every `*.test.tsx` file under the jest-expo preset for `platform`. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/setupPlatform.ts"],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Metro follows the package's "react-native" field to this source. Its CommonJS build loses a worklet.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    { displayName: "logic", testEnvironment: "node", testMatch: ["**/*.test.ts"], moduleNameMapper },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
