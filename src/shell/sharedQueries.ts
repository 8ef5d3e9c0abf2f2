import { queryOptions } from '@tanstack/react-query';
import { getDeviceState } from '../queries/getDeviceState';
import { getReferenceData } from '../queries/getReferenceData';
import type { AppContext } from '../services/services';

export function createSharedQueries(context: AppContext) {
  return {
    deviceState: queryOptions({
      queryKey: ['deviceState'],
      queryFn: () => getDeviceState(context),
    }),
    referenceData: queryOptions({
      queryKey: ['referenceData'],
      queryFn: () => getReferenceData(context),
    }),
  };
}
