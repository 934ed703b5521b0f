// Generates sign-in codes and session tokens, and the hashes that the database stores in their place.
import { createHash, createHmac, randomBytes, randomInt } from "node:crypto";
import { SIGN_IN_CODE_LENGTH } from "@kilosnap/core/api/auth";

const TOKEN_BYTES = 32;

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString("base64url");
}

export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

// Codes and addresses are few enough to enumerate, so their hashes are keyed.
function computeKeyedHash(secret: string, text: string): string {
  return createHmac("sha256", secret).update(text).digest("hex");
}

export function hashEmail(secret: string, email: string): string {
  return computeKeyedHash(secret, `email:${email}`);
}

export function hashCode(secret: string, email: string, code: string): string {
  return computeKeyedHash(secret, `code:${email}:${code}`);
}
