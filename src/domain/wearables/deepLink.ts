/** `path` is a route, with its leading slash. The scheme is that of app.config.ts. */
export function createDeepLink(path: string): string {
  return `shiftplanner://${path}`;
}
