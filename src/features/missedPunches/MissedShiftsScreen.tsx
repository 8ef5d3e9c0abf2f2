import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { dateField, idField } from '../../domain/records/fields';
import { t } from '../../i18n/translate';
import { getRecordProblems, type RecordProblems } from '../../queries/getRecordProblems';
import { useAppQuery } from '../../state/useAppQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { EditorLoader } from '../../ui/layout/EditorLoader';
import { goBack } from '../../ui/layout/goBack';
import { StackScreen } from '../../ui/layout/StackScreen';
import { ListCard } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { MissedShiftRow } from './MissedShiftRow';
import { useMissedShifts } from './useMissedShifts';

const MAX_ROW_COUNT = 30;

const paramsSchema = z
  .object({ fromDate: dateField, toDate: dateField, workplaceId: idField.optional() })
  .transform(({ workplaceId, ...range }) => ({ range, workplaceId }));

function MissedShiftList({ openShifts }: Pick<RecordProblems, 'openShifts'>) {
  const missed = useMissedShifts(openShifts);
  const count = missed.shifts.length;
  const footer = count > 1 && (
    <Button
      icon="check-all"
      label={t('home.missed.allWorked', { count })}
      onPress={() => missed.markWorked(missed.shifts)}
    />
  );
  return (
    <StackScreen title={t('home.missed.screenTitle')} footer={footer}>
      {count === 0 ? (
        <EmptyState
          icon="check-all"
          title={t('home.missed.doneTitle')}
          message={t('home.missed.doneMessage')}
        >
          <Button variant="tonal" label={t('common.done')} onPress={goBack} />
        </EmptyState>
      ) : (
        <Section
          title={t('home.missed.listHint')}
          footnote={
            count > MAX_ROW_COUNT
              ? t('home.missed.moreToCome', { count: MAX_ROW_COUNT })
              : undefined
          }
        >
          {missed.shifts.slice(0, MAX_ROW_COUNT).map((shift) => (
            <ListCard key={shift.id}>
              <MissedShiftRow shift={shift} missed={missed} />
            </ListCard>
          ))}
        </Section>
      )}
    </StackScreen>
  );
}

/** Takes `fromDate`, `toDate` and optionally `workplaceId`. */
export function MissedShiftsScreen() {
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  const query = useAppQuery(['recordProblems', params ?? null], (context) =>
    params ? getRecordProblems(context, params) : Promise.resolve(null),
  );
  return (
    <EditorLoader title={t('home.missed.screenTitle')} query={query}>
      {({ openShifts }) => <MissedShiftList openShifts={openShifts} />}
    </EditorLoader>
  );
}
