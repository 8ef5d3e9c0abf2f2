import { useLocalSearchParams } from 'expo-router';
import { dateField } from '../domain/records/fields';
import { findById } from '../domain/referenceData';
import { useToday } from './useNow';
import { useReferenceData } from './useSharedData';

/** The route's `date`, `workplaceId` and `calendarId`, each with a default if absent or invalid. */
export function useNewRecordParams() {
  const params =
    useLocalSearchParams<Partial<Record<'date' | 'workplaceId' | 'calendarId', string>>>();
  const today = useToday();
  const { workplaces, calendarGroups, defaultWorkplaceId } = useReferenceData();
  return {
    date: dateField.safeParse(params.date).data ?? today,
    workplaceId: findById(workplaces, params.workplaceId)?.id ?? defaultWorkplaceId,
    calendarId: findById(calendarGroups, params.calendarId)?.id ?? null,
  };
}
