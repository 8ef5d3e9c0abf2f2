import { secureTokenStore } from './secureTokenStore';
import { createServerClient } from './serverClient';

export const deviceServerClient = createServerClient({
  baseUrl: process.env.EXPO_PUBLIC_SERVER_URL,
  tokenStore: secureTokenStore,
});
