import { useEffect, useState, type ReactNode } from 'react';
import { useAppContext } from '../../src/state/useAppContext';
import { TextScaleContext } from '../../src/ui/layout/useLayout';
import { fakeServices, localeOverrides } from '../preview/devServices';
import { launchOptions } from '../preview/launchOptions';
import { DevPanel } from './DevPanel';

/** Adds the dev panel, and gives browser tests its controls as `globalThis.devTools`. */
export function DevShell({ children }: { children: ReactNode }) {
  const { database } = useAppContext();
  const [textScale, setTextScale] = useState(1);

  useEffect(() => {
    Object.assign(globalThis, {
      devTools: { ...fakeServices, database, localeOverrides, setTextScale },
    });
  }, [database]);

  return (
    <>
      <TextScaleContext value={textScale}>{children}</TextScaleContext>
      {!launchOptions.isPanelHidden && (
        <DevPanel textScale={textScale} onTextScaleChange={setTextScale} />
      )}
    </>
  );
}
