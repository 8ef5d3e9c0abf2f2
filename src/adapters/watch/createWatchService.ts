import { requireNativeModule, type NativeModule } from 'expo';
import type { WatchService } from '../../services/watchService';

/** The local Expo module in watch/bridge. */
declare class WatchBridgeModule extends NativeModule<{ onCommandStored: () => void }> {
  publishSnapshot(json: string): Promise<void>;
  readPendingCommands(): Promise<string[]>;
  acknowledgeCommands(ids: string[]): Promise<void>;
}

export function createWatchService(): WatchService {
  const bridge = requireNativeModule<WatchBridgeModule>('WatchBridge');
  return {
    publishSnapshot: (snapshot) => bridge.publishSnapshot(JSON.stringify(snapshot)),
    readPendingCommands: () => bridge.readPendingCommands(),
    acknowledgeCommands: (ids) => bridge.acknowledgeCommands(ids),
    subscribeToCommands(listener) {
      const subscription = bridge.addListener('onCommandStored', listener);
      return () => subscription.remove();
    },
  };
}
