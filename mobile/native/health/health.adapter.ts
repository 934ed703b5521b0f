// Selects the platform's health store.
import { Platform } from "react-native";
import type { HealthReader } from "../../src/services/adapters/health.types";
import { createHealthConnectReader } from "./health-connect.bridge";
import { createHealthKitReader } from "./health-kit.bridge";

export function createHealthReader(): HealthReader {
  return Platform.OS === "ios" ? createHealthKitReader() : createHealthConnectReader();
}
