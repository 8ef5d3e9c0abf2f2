import { Platform } from 'react-native';
import type { DeviceState } from '../../src/domain/deviceState';
import type { EntitySet } from '../../src/domain/records/recordTypes';
import type { FakeServices } from '../fakes/createFakeServices';

/** What a browser test sets as `globalThis.launchOptions` before the page loads. */
export interface LaunchOptions {
  /** Replaces the stored data with a sample data set. The URL parameter `scenario` sets it too. */
  scenario?: string;
  /** Stored after the scenario. */
  entities?: EntitySet;
  deviceState?: Partial<DeviceState>;
  /** Stops the clock at this epoch millisecond. */
  now?: number;
  isPanelHidden?: boolean;
  /** Sets up the fakes before the app starts. */
  configure?: (services: FakeServices) => void;
}

/** Removes the parameter, so that reloading the page keeps the data. */
function takeScenarioParameter(): string | undefined {
  const url = new URL(window.location.href);
  const scenario = url.searchParams.get('scenario') ?? undefined;
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);
  return scenario;
}

export const launchOptions: LaunchOptions =
  Platform.OS === 'web'
    ? {
        scenario: takeScenarioParameter(),
        ...(globalThis as { launchOptions?: LaunchOptions }).launchOptions,
      }
    : {};
