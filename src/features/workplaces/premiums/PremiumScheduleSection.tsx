import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { FieldError } from '../../../ui/fields/FieldError';
import { FieldRow } from '../../../ui/fields/FieldRow';
import { TimeField } from '../../../ui/fields/TimeField';
import { ListCard } from '../../../ui/ListCard';
import { Section } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SPACING } from '../../../ui/theme/metrics';
import { HolidayDates } from './HolidayDates';
import type { PremiumForm } from './usePremiumForm';
import { WeekCoverage } from './WeekCoverage';
import { WeekdayPicker } from './WeekdayPicker';

const KINDS = ['weekday', 'timeWindow', 'dates'] as const;

export function PremiumScheduleSection({ form }: { form: PremiumForm }) {
  const { schedule, updateSchedule, scheduleError, premium } = form;
  const { kind, windowStart, windowEnd } = schedule;
  const isWindow = kind === 'timeWindow';
  const weekdaysField = isWindow ? 'windowWeekdays' : 'weekdays';

  return (
    <Section title={t('workplaces.premiums.when')}>
      <SegmentedControl
        label={t('workplaces.premiums.when')}
        options={KINDS.map((value) => ({ value, label: t(`workplaces.premiums.kinds.${value}`) }))}
        value={kind}
        onChange={(value) => updateSchedule({ kind: value })}
      />
      {kind === 'dates' ? (
        <HolidayDates
          dates={schedule.dates}
          error={scheduleError}
          onChange={(dates) => updateSchedule({ dates })}
        />
      ) : (
        <ListCard>
          {isWindow && (
            <FieldRow label={t('workplaces.premiums.window')}>
              <TimeField
                label={t('workplaces.premiums.windowStart')}
                value={windowStart}
                onChange={(time) => updateSchedule({ windowStart: time })}
              />
              <TimeField
                label={t('workplaces.premiums.windowEnd')}
                value={windowEnd}
                isNextDay={windowEnd <= windowStart}
                onChange={(time) => updateSchedule({ windowEnd: time })}
              />
            </FieldRow>
          )}
          <View style={styles.block}>
            <WeekdayPicker
              label={t(`workplaces.premiums.${weekdaysField}`)}
              value={schedule[weekdaysField]}
              onChange={(weekdays) => updateSchedule({ [weekdaysField]: weekdays })}
            />
            <FieldError error={scheduleError} />
          </View>
          {isWindow && (
            <View style={styles.block}>
              <WeekCoverage premium={premium} />
            </View>
          )}
        </ListCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
