/**
 * Returns the `baseUrl` for the build setting `serverUrl`. It is undefined unless the scheme is
 * HTTPS, so that no proof, access token or record is ever sent unencrypted.
 */
export function parseServerUrl(serverUrl: string | undefined): string | undefined {
  return serverUrl?.startsWith('https://') ? serverUrl.replace(/\/$/, '') : undefined;
}
