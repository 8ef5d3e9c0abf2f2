/** Shared by the fakes that stand in for a server, so that one switch takes them all offline. */
export interface FakeNetwork {
  isOnline: boolean;
}
