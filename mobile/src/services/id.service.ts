// Random identifiers. Hermes has no global `crypto`, so expo-crypto supplies the bytes.
import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

export function createId(): string {
  return v4({ random: getRandomBytes(16) });
}
