// Lint rules for all code, including the one-way import rule: dev -> mobile -> core <- server <- dev.
import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescriptEslint from "typescript-eslint";

const NATIVE_ONLY_PACKAGES = [
  "@react-native-community/datetimepicker",
  "@react-native-community/netinfo",
  "@react-native-ml-kit/text-recognition",
  "expo-background-task",
  "expo-camera",
  "expo-file-system",
  "expo-image-picker",
  "expo-media-library",
  "expo-notifications",
  "expo-secure-store",
  "expo-sharing",
  "expo-task-manager",
  "expo-video-thumbnails",
  "react-native-compressor",
  "react-native-health",
  "react-native-health-connect",
  "react-native-view-shot",
];

function forbidWorkspaces(...workspaceNames) {
  return {
    regex: `^(@kilosnap/|(\\.\\./)+)(${workspaceNames.join("|")})(/|$)`,
    message: "Imports run one way: dev -> mobile -> core <- server <- dev.",
  };
}

function restrictImports(files, ...patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/.cache",
    "**/*.generated.*",
    "test-results",
    "mobile/{ios,android}",
  ]),
  { files: ["{mobile,dev}/**/*.{ts,tsx}"], extends: [expoConfig] },
  typescriptEslint.configs.strict,
  {
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      // The compiler checks these; the import plugin would parse every dependency again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "import/default": "off",
    },
  },
  restrictImports(["core/**"], forbidWorkspaces("mobile", "server", "dev")),
  restrictImports(["mobile/**"], forbidWorkspaces("server", "dev")),
  restrictImports(["server/**"], forbidWorkspaces("mobile", "dev")),
  restrictImports(["core/src/**"], forbidWorkspaces("mobile", "server", "dev", "test"), {
    regex: "^(node:|react|expo)",
    message: "core is pure TypeScript with no I/O.",
  }),
  restrictImports(["mobile/src/**"], forbidWorkspaces("server", "dev", "test", "native"), {
    group: NATIVE_ONLY_PACKAGES,
    message: "Import native-only packages in mobile/native and hand the adapter to <App>.",
  }),
  restrictImports(["server/src/**"], forbidWorkspaces("mobile", "dev", "test")),
);
