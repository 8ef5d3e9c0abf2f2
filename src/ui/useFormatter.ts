import { createContext } from 'react';
import type { Formatter } from '../i18n/formatter';
import { useRequiredContext } from './useRequiredContext';

export const FormatterContext = createContext<Formatter | null>(null);

/** The formatter for the device's current locale and time zone. */
export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterProvider');
}
