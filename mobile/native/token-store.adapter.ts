// `TokenStore` on expo-secure-store.
import * as SecureStore from "expo-secure-store";
import type { TokenStore } from "../src/services/adapters/system.types";

const TOKEN_KEY = "kilosnap.session-token";

/** By default the keychain is unreadable while the phone is locked, which is when background work runs. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
