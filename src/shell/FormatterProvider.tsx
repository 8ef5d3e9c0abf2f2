import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { createFormatter } from '../i18n/formatter';
import { useAppContext } from '../state/useAppContext';
import { FormatterContext } from '../ui/useFormatter';

/** Reads the locale and the time zone again on each return to the foreground. */
export function FormatterProvider({ children }: { children: ReactNode }) {
  const { lifecycle, locale, time } = useAppContext();
  const subscribe = lifecycle.subscribeToForeground;
  const timezone = useSyncExternalStore(subscribe, () => time.getTimezone());
  const languageTag = useSyncExternalStore(subscribe, () => locale.getLocale().languageTag);
  const uses24HourClock = useSyncExternalStore(subscribe, () => locale.getLocale().uses24HourClock);
  const formatter = useMemo(
    () => createFormatter({ languageTag, uses24HourClock }, timezone),
    [languageTag, uses24HourClock, timezone],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
