// Jest runs the app's source and native adapters under Expo's preset.
const ES_MODULE_PACKAGES = [
  "@?react-native.*",
  "@?expo.*",
  "@react-navigation",
  "@noble",
  "@shopify",
  "p-limit",
  "react-error-boundary",
  "standard-navigation",
  "uuid",
  "yocto-queue",
];

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/setup.ts"],
  testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
  testTimeout: 120_000,
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};
