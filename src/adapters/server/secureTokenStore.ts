import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenStore } from './tokenStore';

const TOKEN_KEY = 'accessToken';

/** A watch command can start a sync while the phone is locked. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureTokenStore: TokenStore = {
  readToken: () => getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (accessToken) => setItemAsync(TOKEN_KEY, accessToken, OPTIONS),
};
