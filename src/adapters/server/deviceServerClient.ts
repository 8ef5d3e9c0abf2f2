import { secureTokenStore } from './secureTokenStore';
import { createServerClient } from './serverClient';
import { parseServerUrl } from './serverUrl';

export const deviceServerClient = createServerClient({
  baseUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
  tokenStore: secureTokenStore,
});
