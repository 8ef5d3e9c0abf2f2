import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseTime, type DayPeriod } from '../../domain/input/parseTime';
import { getModulo } from '../../domain/time/localDate';
import { fromMinuteOfDay, toMinuteOfDay, type LocalTime } from '../../domain/time/localTime';
import { MINUTES_PER_DAY } from '../../domain/time/units';
import { t } from '../../i18n/translate';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { SegmentedControl } from '../SegmentedControl';
import { SPACING } from '../theme/metrics';
import { useFormatter } from '../useFormatter';
import { TextField } from './TextField';

const STEPS_MIN = [-15, -5, 5, 15];
const DAY_PERIODS = ['am', 'pm'] as const;

interface TimeEntryProps {
  initialTime: LocalTime;
  /** The caller's reason for refusing the submitted time. */
  error?: string;
  onSubmit: (time: LocalTime) => void;
  onCancel: () => void;
}

/** The content of a time dialog: typed digits, steps, and on a 12-hour clock an AM/PM switch. */
export function TimeEntry({ initialTime, error, onSubmit, onCancel }: TimeEntryProps) {
  const { formatLocalTime, uses24HourClock } = useFormatter();
  const toDraft = (time: LocalTime): { text: string; period: DayPeriod } => ({
    text: formatLocalTime(time).replace(/\s.*/, ''),
    period: time < '12:00' ? 'am' : 'pm',
  });
  const [draft, setDraft] = useState(() => toDraft(initialTime));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseTime(draft.text, uses24HourClock ? undefined : draft.period);

  function submitTime() {
    setIsSubmitted(true);
    if (result.isValid) onSubmit(result.value);
  }

  function stepTime(stepMin: number) {
    const minuteOfDay = toMinuteOfDay(result.isValid ? result.value : initialTime) + stepMin;
    setDraft(toDraft(fromMinuteOfDay(getModulo(minuteOfDay, MINUTES_PER_DAY))));
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        isLarge
        isLabelHidden
        label={t('common.timeEntry.label')}
        hint={t('common.timeEntry.hint')}
        keyboardType="decimal-pad"
        value={draft.text}
        error={isSubmitted && !result.isValid ? result.code : error}
        onChangeText={(text) => setDraft({ ...draft, text })}
        onSubmitEditing={submitTime}
      />
      {!uses24HourClock && (
        <SegmentedControl
          label={t('common.timeEntry.dayPeriod')}
          options={DAY_PERIODS.map((value) => ({ value, label: t(`common.timeEntry.${value}`) }))}
          value={result.isValid ? toDraft(result.value).period : draft.period}
          onChange={(period) =>
            setDraft({ ...(result.isValid ? toDraft(result.value) : draft), period })
          }
        />
      )}
      <View style={styles.steps}>
        {STEPS_MIN.map((stepMin) => (
          <Button
            key={stepMin}
            variant="tonal"
            size="small"
            label={stepMin < 0 ? `−${-stepMin}` : `+${stepMin}`}
            accessibilityLabel={t(`common.timeEntry.${stepMin < 0 ? 'earlier' : 'later'}`, {
              count: Math.abs(stepMin),
            })}
            onPress={() => stepTime(stepMin)}
            style={styles.step}
          />
        ))}
      </View>
      <ButtonRow>
        <Button variant="neutral" label={t('common.cancel')} onPress={onCancel} />
        <Button label={t('common.done')} onPress={submitTime} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  step: { flexGrow: 1, minWidth: '20%', paddingHorizontal: SPACING.xs },
});
