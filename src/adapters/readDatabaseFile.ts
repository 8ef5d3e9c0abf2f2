import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

export function readDatabaseFile(databaseName: string): Promise<Uint8Array> {
  // `defaultDatabaseDirectory` is a path on both platforms, and expo-file-system takes a URI.
  return new File(`file://${String(defaultDatabaseDirectory)}`, databaseName).bytes();
}
