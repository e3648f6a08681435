const { availableParallelism } = require("node:os");

const transformedPackages = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@shopify/flash-list",
  "nativewind",
  "phosphor-react-native",
  "standard-navigation",
  "uuid",
];

const sharedConfig = {
  roots: ["<rootDir>/src", "<rootDir>/test"],
  resolver: "react-native-worklets/jest/resolver",
  transformIgnorePatterns: [
    `/node_modules/(?!${transformedPackages.join("|")})`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/setup/emptyModule.ts",
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@(assets|dev|test)/(.*)$": "<rootDir>/$1/$2",
    // fireGestureHandler and the components must share one handler registry.
    "^react-native-gesture-handler$": "react-native-gesture-handler/src",
    "^react-native-gesture-handler/jest-utils$":
      "react-native-gesture-handler/src/jestUtils",
  },
};

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup/screenTests.ts"],
  };
}

module.exports = {
  // A test may pay for a cold Babel transform of the whole app.
  testTimeout: 300_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: Math.min(8, availableParallelism()),

  // A larger worker takes longer to exit than Jest waits for it.
  workerIdleMemoryLimit: "800MB",
  projects: [
    {
      ...sharedConfig,
      displayName: "unit",
      preset: "jest-expo/ios",
      testMatch: ["**/*.test.ts"],
      setupFilesAfterEnv: ["<rootDir>/test/setup/propertyTests.ts"],
    },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
