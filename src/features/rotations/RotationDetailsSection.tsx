import { StyleSheet, View } from 'react-native';
import { getGenerationRange } from '../../domain/roster/rotationCycle';
import type { LocalDate } from '../../domain/time/localDate';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { FormTextField } from '../../ui/fields/FormTextField';
import { SelectRow } from '../../ui/fields/SelectRow';
import { SwitchRow } from '../../ui/fields/Switch';
import { ListCard } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/theme/metrics';
import { useFormatter } from '../../ui/useFormatter';
import { CalendarGroupRow } from '../shift/CalendarGroupRow';
import type { RotationForm } from './useRotationForm';

export function RotationDetailsSection({ form, today }: { form: RotationForm; today: LocalDate }) {
  const { calendarGroups } = useReferenceData();
  const { formatDate, timezone: deviceTimezone } = useFormatter();
  const { draft, updateDraft } = form;
  const { fromDate } = getGenerationRange(draft, today, true);
  return (
    <Section title={t('rotations.details.title')}>
      <ListCard>
        <View style={styles.name}>
          <FormTextField
            control={form.control}
            name="text"
            label={t('common.name')}
            placeholder={form.defaultName}
          />
        </View>
        {calendarGroups.length > 0 && (
          <CalendarGroupRow
            value={draft.calendarId}
            onChange={(calendarId) => updateDraft({ calendarId })}
          />
        )}
        {draft.timezone !== deviceTimezone && (
          <SelectRow
            label={t('rotations.details.timezone')}
            options={[draft.timezone, deviceTimezone].map((value) => ({
              value,
              label: value.replaceAll('_', ' '),
            }))}
            value={draft.timezone}
            onChange={(timezone) => updateDraft({ timezone })}
          />
        )}
        {fromDate < today && !form.isGenerated && (
          <SwitchRow
            label={t('rotations.details.includesPast')}
            subtitle={t('rotations.details.includesPastHint', {
              date: formatDate(fromDate, 'dayMonthYear'),
            })}
            isOn={draft.includesPast}
            onChange={(includesPast) => updateDraft({ includesPast })}
          />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ name: { padding: SPACING.lg } });
