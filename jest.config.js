const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@shopify",
  "@gorhom",
  "@noble",
  "victory-native",
  "sonner-native",
  "standard-navigation",
  "d3-",
  "internmap",
  "supercluster",
  "kdbush",
];

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join("|")})`],
};

const appOptions = {
  ...sharedOptions,
  resolver: "react-native-worklets/jest/resolver.js",
  transform: { "\\.mjs$": "babel-jest" },
  testEnvironment: "<rootDir>/test/setup/canvasKitEnvironment.js",
  setupFiles: ["react-native-gesture-handler/jestSetup", "@shopify/react-native-skia/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup/runtime.ts", "<rootDir>/test/setup/screens.ts"],
};

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    {
      ...sharedOptions,
      displayName: "logic",
      testMatch: ["<rootDir>/**/*.test.ts"],
      transform: { "\\.m?[jt]sx?$": ["babel-jest", { caller: { platform: "ios" } }] },
      setupFilesAfterEnv: ["<rootDir>/test/setup/runtime.ts"],
    },
    {
      ...appOptions,
      displayName: "ios",
      preset: "jest-expo/ios",
      testMatch: ["<rootDir>/**/*.test.tsx"],
    },
    {
      ...appOptions,
      displayName: "android",
      preset: "jest-expo/android",
      testMatch: ["<rootDir>/index.test.tsx"],
    },
  ],
};
