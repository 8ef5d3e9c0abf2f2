import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { dateField, idField } from '../../domain/records/fields';
import type { Shift } from '../../domain/records/shift';
import type { DateRange } from '../../domain/time/localDate';
import { t } from '../../i18n/translate';
import { getRecordProblems } from '../../queries/getRecordProblems';
import { useAppQuery } from '../../state/useAppQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { CardGrid } from '../../ui/layout/CardGrid';
import { EditorLoader } from '../../ui/layout/EditorLoader';
import { goBack } from '../../ui/layout/goBack';
import { StackScreen } from '../../ui/layout/StackScreen';
import { useLayout } from '../../ui/layout/useLayout';
import { ListCard } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { MissedShiftRow } from './MissedShiftRow';
import { MissedShiftsSummary } from './MissedShiftsSummary';
import { useMissedShifts } from './useMissedShifts';

const MAX_ROW_COUNT = 30;

const paramsSchema = z
  .object({ fromDate: dateField, toDate: dateField, workplaceId: idField.optional() })
  .transform(({ workplaceId, ...range }) => ({ range, workplaceId }));

function MissedShiftList({ openShifts, range }: { openShifts: Shift[]; range: DateRange }) {
  const { isTablet } = useLayout();
  const missed = useMissedShifts(openShifts);
  const count = missed.shifts.length;
  if (count === 0) {
    return (
      <StackScreen isCentered title={t('home.missed.screenTitle')}>
        <EmptyState
          icon="check-all"
          title={t('home.missed.doneTitle')}
          message={t('home.missed.doneMessage')}
        >
          <Button variant="tonal" label={t('common.done')} onPress={goBack} />
        </EmptyState>
      </StackScreen>
    );
  }

  const footer = count > 1 && (
    <Button
      label={t('home.missed.allWorked', { count })}
      onPress={() => missed.markWorked(missed.shifts)}
    />
  );
  const footnote =
    count > MAX_ROW_COUNT ? t('home.missed.moreToCome', { count: MAX_ROW_COUNT }) : undefined;
  return (
    <StackScreen isWide title={t('home.missed.screenTitle')} footer={footer}>
      <MissedShiftsSummary shifts={missed.shifts} range={range} />
      <Section title={t('home.missed.listHint')} footnote={footnote}>
        <CardGrid hasTwoColumns={isTablet}>
          {missed.shifts.slice(0, MAX_ROW_COUNT).map((shift) => (
            <ListCard key={shift.id}>
              <MissedShiftRow shift={shift} missed={missed} />
            </ListCard>
          ))}
        </CardGrid>
      </Section>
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
      {({ openShifts }) =>
        params && <MissedShiftList openShifts={openShifts} range={params.range} />
      }
    </EditorLoader>
  );
}
