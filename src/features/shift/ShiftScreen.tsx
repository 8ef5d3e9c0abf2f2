import { useLocalSearchParams } from 'expo-router';
import { toShiftDraft } from '../../domain/shifts/shiftDraft';
import { t } from '../../i18n/translate';
import { getShiftDetails } from '../../queries/getShiftDetails';
import { useInitialData } from '../../state/useAppQuery';
import { EditorLoader } from '../../ui/layout/EditorLoader';
import { useFormatter } from '../../ui/useFormatter';
import { ShiftEditor } from './ShiftEditor';

export function ShiftScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { timezone } = useFormatter();
  const query = useInitialData(['shift', id], (context) => getShiftDetails(context, id));
  return (
    <EditorLoader title={t('shift.editTitle')} query={query}>
      {(details) => (
        // The draft holds wall-clock times, which would name other instants in another zone.
        <ShiftEditor
          key={`${id}/${timezone}`}
          initialDraft={toShiftDraft(details.shift, timezone)}
          details={details}
        />
      )}
    </EditorLoader>
  );
}
