import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { idField, instantField } from '../../domain/records/fields';
import { t } from '../../i18n/translate';
import { getNewSessionData } from '../../queries/getSessionEditorData';
import { useInitialData } from '../../state/useAppQuery';
import { useNewRecordParams } from '../../state/useNewRecordParams';
import { EditorLoader } from '../../ui/layout/EditorLoader';
import { SessionForm } from './SessionForm';

const instantParam = z.coerce.number().pipe(instantField.out);
const rangeParams = z.object({ startAt: instantParam, endAt: instantParam });

/** Takes `shiftId`, or `workplaceId` with `date` or with `startAt` and `endAt` in epoch milliseconds. */
export function NewSessionScreen() {
  const routeParams = useLocalSearchParams();
  const { date, workplaceId } = useNewRecordParams();
  const params = {
    date,
    workplaceId,
    shiftId: idField.safeParse(routeParams.shiftId).data,
    range: rangeParams.safeParse(routeParams).data,
  };
  // The default `date` changes at midnight, which must not reset the form.
  const query = useInitialData(['newSession', routeParams], (context) =>
    getNewSessionData(context, params),
  );
  return (
    <EditorLoader title={t('session.titles.new')} exit="close" query={query}>
      {(data) => <SessionForm key={data.draft.id} data={data} />}
    </EditorLoader>
  );
}
