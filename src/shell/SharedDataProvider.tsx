import { useSuspenseQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAppContext } from '../state/useAppContext';
import { DeviceStateContext, ReferenceDataContext } from '../state/useSharedData';
import { WeekStartContext } from '../ui/fields/weekStartContext';
import { ThemeProvider } from '../ui/theme/ThemeProvider';
import { createSharedQueries } from './sharedQueries';

/** It never suspends, because start-up has fetched both queries. */
export function SharedDataProvider({ children }: { children: ReactNode }) {
  const queries = createSharedQueries(useAppContext());
  const { data: deviceState } = useSuspenseQuery(queries.deviceState);
  const { data: referenceData } = useSuspenseQuery(queries.referenceData);
  return (
    <DeviceStateContext value={deviceState}>
      <ReferenceDataContext value={referenceData}>
        <WeekStartContext value={referenceData.settings.weekStart}>
          <ThemeProvider appearance={deviceState.appearance}>{children}</ThemeProvider>
        </WeekStartContext>
      </ReferenceDataContext>
    </DeviceStateContext>
  );
}
