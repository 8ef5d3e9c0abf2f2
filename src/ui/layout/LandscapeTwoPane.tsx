import type { ComponentProps } from 'react';
import { TwoPane } from './TwoPane';
import { useLayout } from './useLayout';

/** A `TwoPane` for short content, which stays one column on a tablet in portrait to fill its height. */
export function LandscapeTwoPane({ primary, secondary }: ComponentProps<typeof TwoPane>) {
  const { isTabletLandscape } = useLayout();
  if (isTabletLandscape) return <TwoPane primary={primary} secondary={secondary} />;
  return (
    <>
      {primary}
      {secondary}
    </>
  );
}
