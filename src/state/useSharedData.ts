import { createContext } from 'react';
import type { DeviceState } from '../domain/deviceState';
import type { ReferenceData } from '../domain/referenceData';
import { useRequiredContext } from '../ui/useRequiredContext';

// Both are loaded before the first screen renders, and refreshed after every write.

export const ReferenceDataContext = createContext<ReferenceData | null>(null);
export const DeviceStateContext = createContext<DeviceState | null>(null);

export function useReferenceData(): ReferenceData {
  return useRequiredContext(ReferenceDataContext, 'AppProviders');
}

export function useDeviceState(): DeviceState {
  return useRequiredContext(DeviceStateContext, 'AppProviders');
}
