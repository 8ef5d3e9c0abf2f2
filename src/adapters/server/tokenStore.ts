/** Keeps the access token that the server issued for the purchase. */
export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(accessToken: string): Promise<void>;
}
