import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Session } from '../../domain/records/session';
import type { Shift } from '../../domain/records/shift';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { HeroCard } from '../../ui/Card';
import { useLayout } from '../../ui/layout/useLayout';
import { SPACING } from '../../ui/theme/metrics';
import { SessionDial } from './SessionDial';
import { ShiftTitle } from './ShiftTitle';
import { StartTimeButton } from './StartTimeButton';
import { StartTimeDialog } from './StartTimeDialog';
import type { ClockActions } from './useClockActions';

export interface ActiveSessionProps {
  session: Session;
  shift: Shift | null;
  actions: ClockActions;
}

export function ActiveSessionCard({ session, shift, actions }: ActiveSessionProps) {
  const { isNarrow } = useLayout();
  const [isEditingStart, setIsEditingStart] = useState(false);
  const isOnBreak = session.state === 'onBreak';
  const button = { size: 'large', style: styles.button } as const;
  return (
    <>
      <HeroCard style={styles.card}>
        <View style={styles.header}>
          <View style={styles.title}>
            <ShiftTitle workplaceId={session.workplaceId} templateId={shift?.templateId ?? null} />
          </View>
          <StartTimeButton startAt={session.startAt} onPress={() => setIsEditingStart(true)} />
        </View>
        <SessionDial session={session} shift={shift} />
        <ButtonRow>
          <Button
            {...button}
            variant={isOnBreak ? 'break' : 'neutral'}
            icon={isNarrow ? undefined : isOnBreak ? 'play' : 'coffee-outline'}
            label={t(isOnBreak ? 'home.endBreak' : 'home.startBreak')}
            onPress={isOnBreak ? actions.endBreak : actions.startBreak}
          />
          <Button
            {...button}
            variant={isOnBreak ? 'neutral' : 'contrast'}
            icon={isNarrow ? undefined : 'stop'}
            label={t('home.clockOut')}
            onPress={actions.clockOut}
          />
        </ButtonRow>
      </HeroCard>
      {isEditingStart && (
        <StartTimeDialog startAt={session.startAt} onClose={() => setIsEditingStart(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  // The padding aligns the first line with the label of the start button.
  title: { maxWidth: '100%', paddingTop: SPACING.md },
  button: { paddingHorizontal: SPACING.sm },
});
