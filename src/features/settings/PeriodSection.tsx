import { updateSettings } from '../../commands/updateSettings';
import type { Settings } from '../../domain/records/settings';
import { getPayPeriodRange } from '../../domain/time/payPeriod';
import { t } from '../../i18n/translate';
import { hasSavedSessions } from '../../queries/hasSavedSessions';
import { useAppQuery } from '../../state/useAppQuery';
import { useCommand } from '../../state/useCommand';
import { useToday } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { SelectRow } from '../../ui/fields/SelectRow';
import { useConfirm } from '../../ui/overlays/ConfirmProvider';
import { Section } from '../../ui/Section';
import { useFormatter } from '../../ui/useFormatter';
import { PayPeriodCard } from './PayPeriodCard';

const WEEK_STARTS = [1, 7] as const;

export function PeriodSection() {
  const { settings, workplaces } = useReferenceData();
  const { formatWeekday, formatDateRange } = useFormatter();
  const today = useToday();
  const range = formatDateRange(getPayPeriodRange(today, settings), today);
  const footnotes = [
    t('settings.periods.currentPeriod', { range }),
    ...workplaces
      .filter(({ payPeriod, archived }) => payPeriod && !archived)
      .map(({ name }) => t('settings.periods.ownPeriod', { name })),
  ];
  const confirm = useConfirm();
  const update = useCommand(updateSettings);
  const { data: hasSessions = true } = useAppQuery(['hasSavedSessions'], hasSavedSessions);

  function changeWeekStart(weekStart: Settings['weekStart']) {
    if (weekStart === settings.weekStart) return;
    if (!hasSessions) {
      update.run({ weekStart });
      return;
    }
    confirm({
      title: t('settings.periods.weekStartTitle', { weekday: formatWeekday(weekStart, 'weekday') }),
      message: t('settings.periods.weekStartMessage'),
      confirmLabel: t('settings.periods.weekStartConfirm'),
      onConfirm: () => update.run({ weekStart }),
    });
  }

  return (
    <Section title={t('settings.periods.title')} footnote={footnotes.join(' ')}>
      <PayPeriodCard rule={settings} date={today} onChange={update.run}>
        <SelectRow
          label={t('settings.periods.weekStart')}
          options={WEEK_STARTS.map((value) => ({ value, label: formatWeekday(value, 'weekday') }))}
          value={settings.weekStart}
          onChange={changeWeekStart}
        />
      </PayPeriodCard>
    </Section>
  );
}
