import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { dateField } from '../../domain/records/fields';
import { t } from '../../i18n/translate';
import { useToday } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { EditorLoader } from '../../ui/layout/EditorLoader';
import { PayslipEditor } from './PayslipEditor';
import { usePayslipCheck } from './usePayslipCheck';

/** The query is live, so that adding a missing session updates the difference. */
export function PayslipScreen() {
  const params = useLocalSearchParams<{ workplaceId?: string; date?: string }>();
  const { defaultWorkplaceId } = useReferenceData();
  const today = useToday();
  const [date, setDate] = useState(dateField.safeParse(params.date).data ?? today);
  const query = usePayslipCheck(params.workplaceId ?? defaultWorkplaceId ?? '', date);
  return (
    <EditorLoader title={t('payslip.title')} query={query}>
      {(check) => <PayslipEditor key={check.workplace.id} check={check} onDateChange={setDate} />}
    </EditorLoader>
  );
}
