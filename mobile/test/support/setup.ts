// Replaces the native modules that the app's own source imports.
import { jest } from "@jest/globals";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("expo-crypto", () => ({
  getRandomBytes: (byteCount) => new Uint8Array(jest.requireActual("node:crypto").randomBytes(byteCount)),
}));
