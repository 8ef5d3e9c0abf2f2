import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useAppContext } from '../../src/state/useAppContext';
import { useDeviceState } from '../../src/state/useSharedData';
import { TextScaleContext } from '../../src/ui/layout/useLayout';
import { fakeServices, localeOverrides } from '../preview/devServices';
import { launchOptions } from '../preview/launchOptions';
import { DevPanel } from './DevPanel';

/** Adds the dev panel, and gives browser tests its controls as `globalThis.devTools`. */
export function DevShell({ children }: { children: ReactNode }) {
  const { database } = useAppContext();
  const queryClient = useQueryClient();
  const [textScale, setTextScale] = useState(1);

  const { showBoundary } = useErrorBoundary();

  // The fake store account is in memory, and would otherwise forget its purchase on a reload.
  const { proUnlocked } = useDeviceState();
  useEffect(() => {
    if (proUnlocked) fakeServices.entitlements.store.state = 'purchased';
  }, [proUnlocked]);

  useEffect(() => {
    Object.assign(globalThis, {
      devTools: {
        ...fakeServices,
        database,
        queryClient,
        localeOverrides,
        setTextScale,
        showBoundary,
      },
    });
  }, [database, queryClient, showBoundary]);

  return (
    <>
      <TextScaleContext value={textScale}>{children}</TextScaleContext>
      {!launchOptions.isPanelHidden && (
        <DevPanel textScale={textScale} onTextScaleChange={setTextScale} />
      )}
    </>
  );
}
