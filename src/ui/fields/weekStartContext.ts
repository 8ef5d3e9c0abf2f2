import { createContext } from 'react';
import type { Weekday } from '../../domain/time/localDate';

/** The first column of every date picker. */
export const WeekStartContext = createContext<Weekday>(1);
