import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../domain/records/limits';
import type { Template } from '../../domain/records/template';
import { getCycleIndex } from '../../domain/roster/rotationCycle';
import type { LocalDate } from '../../domain/time/localDate';
import { DEFAULT_SHIFT_ICON } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { useAppContext } from '../../state/useAppContext';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { FieldError } from '../../ui/fields/FieldError';
import { Stepper } from '../../ui/fields/Stepper';
import { Icon, toIconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { useTemplateSelection } from '../templates/useTemplateSelection';
import { CycleGrid } from './CycleGrid';
import { CycleGridCard } from './CycleGridCard';
import { resizeCycle, type DraftProps } from './rotationDraft';
import { WholeNumberDialog } from './WholeNumberDialog';

interface CycleCardProps extends DraftProps {
  templates: readonly Template[];
  today: LocalDate;
  hasError: boolean;
}

/** Tapping a day gives it the chosen template, or makes it a day off when it already has that one. */
export function CycleCard({ draft, onChange, templates, today, hasError }: CycleCardProps) {
  const { haptics } = useAppContext();
  const { template, selectTemplate } = useTemplateSelection(templates);
  const [isTypingLength, setIsTypingLength] = useState(false);
  const { days } = draft;
  const selectedId = template?.id ?? null;
  const title = t('rotations.cycle.title', { count: days.length });

  function setLength(length: number) {
    onChange({ days: resizeCycle(days, length), patternName: null });
  }

  function toggleDay(dayIndex: number) {
    haptics.play('selection');
    const templateId = days[dayIndex] === selectedId ? null : selectedId;
    onChange({
      days: days.map((id, index) => (index === dayIndex ? templateId : id)),
      patternName: null,
    });
  }

  return (
    <CycleGridCard>
      <View style={styles.header}>
        <Touchable label={title} onPress={() => setIsTypingLength(true)} style={styles.title}>
          <Text variant="heading">{title}</Text>
          <Icon name="pencil-outline" size={16} color="textSecondary" />
        </Touchable>
        <Stepper
          label={t('rotations.cycle.length')}
          value={days.length}
          minimum={1}
          maximum={LIMITS.rotationDayCount}
          onChange={setLength}
        />
      </View>
      <CycleGrid
        days={days}
        templates={templates}
        todayIndex={getCycleIndex(draft, today)}
        onPressDay={toggleDay}
      />
      <View style={styles.hintRow}>
        <View style={styles.hint}>
          {hasError ? (
            <FieldError error={t('rotations.errors.noShifts')} />
          ) : (
            <Text variant="caption" color="textSecondary">
              {t('rotations.cycle.hint')}
            </Text>
          )}
        </View>
        <Button
          variant="text"
          size="small"
          icon="plus"
          label={t('rotations.cycle.new')}
          accessibilityLabel={t('rotations.cycle.newTemplate')}
          style={styles.newButton}
          onPress={() => router.navigate('/templates/new')}
        />
      </View>
      <View role="radiogroup" aria-label={t('rotations.cycle.palette')} style={styles.palette}>
        {templates.map(({ id, name, icon, colour }) => (
          <Chip
            key={id}
            isOnSurface
            label={name}
            icon={toIconName(icon ?? DEFAULT_SHIFT_ICON)}
            iconColour={colour}
            isSelected={id === selectedId}
            onPress={() => selectTemplate(id)}
          />
        ))}
      </View>
      {isTypingLength && (
        <WholeNumberDialog
          title={t('rotations.cycle.lengthTitle')}
          value={days.length}
          maximum={LIMITS.rotationDayCount}
          onSubmit={setLength}
          onClose={() => setIsTypingLength(false)}
        />
      )}
    </CycleGridCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.xs,
  },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.small,
  },
  hintRow: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.sm },
  hint: { flex: 1, paddingVertical: SPACING.sm },
  newButton: { gap: SPACING.xs, marginRight: -SPACING.sm, paddingHorizontal: SPACING.sm },
  palette: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
