import type { TokenStore } from '../../src/adapters/server/tokenStore';

export function createFakeTokenStore(initialToken: string | null = null): TokenStore {
  let storedToken = initialToken;
  return {
    readToken: () => Promise.resolve(storedToken),
    writeToken(accessToken) {
      storedToken = accessToken;
      return Promise.resolve();
    },
  };
}
