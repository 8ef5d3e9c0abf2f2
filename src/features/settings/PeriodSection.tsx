import { updateSettings } from '../../commands/updateSettings';
import { PAY_PERIOD_KINDS, type Settings } from '../../domain/records/settings';
import { getPayPeriodRange } from '../../domain/time/payPeriod';
import { t } from '../../i18n/translate';
import { hasSavedSessions } from '../../queries/hasSavedSessions';
import { useAppQuery } from '../../state/useAppQuery';
import { useCommand } from '../../state/useCommand';
import { useToday } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { DateField } from '../../ui/fields/DateField';
import { FieldRow } from '../../ui/fields/FieldRow';
import { SelectRow } from '../../ui/fields/SelectRow';
import { ListCard } from '../../ui/ListCard';
import { useConfirm } from '../../ui/overlays/ConfirmProvider';
import { Section } from '../../ui/Section';
import { useFormatter } from '../../ui/useFormatter';

const WEEK_STARTS = [1, 7] as const;

export function PeriodSection() {
  const { settings } = useReferenceData();
  const { formatWeekday, formatDateRange } = useFormatter();
  const today = useToday();
  const currentPeriod = getPayPeriodRange(today, settings);
  const confirm = useConfirm();
  const update = useCommand(updateSettings);
  const { data: hasSessions = true } = useAppQuery(['hasSavedSessions'], hasSavedSessions);

  function changeWeekStart(weekStart: Settings['weekStart']) {
    if (weekStart === settings.weekStart) return;
    if (!hasSessions) return update.run({ weekStart });
    confirm({
      title: t('settings.periods.weekStartTitle', { weekday: formatWeekday(weekStart, 'weekday') }),
      message: t('settings.periods.weekStartMessage'),
      confirmLabel: t('settings.periods.weekStartConfirm'),
      onConfirm: () => update.run({ weekStart }),
    });
  }

  return (
    <Section
      title={t('settings.periods.title')}
      footnote={t('settings.periods.currentPeriod', {
        range: formatDateRange(currentPeriod, today),
      })}
    >
      <ListCard>
        <SelectRow
          label={t('settings.periods.weekStart')}
          options={WEEK_STARTS.map((value) => ({ value, label: formatWeekday(value, 'weekday') }))}
          value={settings.weekStart}
          onChange={changeWeekStart}
        />
        <SelectRow
          label={t('settings.periods.payPeriod')}
          options={PAY_PERIOD_KINDS.map((value) => ({
            value,
            label: t(`settings.payPeriods.${value}`),
          }))}
          value={settings.payPeriod}
          onChange={(payPeriod) => update.run({ payPeriod })}
        />
        <FieldRow label={t('settings.periods.anchor')}>
          <DateField
            hasYear
            label={t('settings.periods.anchor')}
            value={currentPeriod.fromDate}
            onChange={(payPeriodAnchor) => update.run({ payPeriodAnchor })}
          />
        </FieldRow>
      </ListCard>
    </Section>
  );
}
