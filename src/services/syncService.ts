export type SyncService = object;
