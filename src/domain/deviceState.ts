import type { Instant } from './time/instant';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** Values that belong to this device, and are never synced or backed up. */
export interface DeviceState {
  hasCompletedOnboarding: boolean;
  appearance: (typeof APPEARANCES)[number];
  proUnlocked: boolean;
  /** The user has pressed Buy or Restore, so a purchase may complete later. */
  hasStartedPurchase: boolean;
  syncEnabled: boolean;
  crashReportsEnabled: boolean;
  lastBackupAt: Instant | null;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  hasCompletedOnboarding: false,
  appearance: 'system',
  proUnlocked: false,
  hasStartedPurchase: false,
  syncEnabled: false,
  crashReportsEnabled: false,
  lastBackupAt: null,
};
