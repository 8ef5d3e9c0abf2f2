import { StyleSheet, View } from 'react-native';
import type { Session } from '../../domain/records/session';
import type { Shift } from '../../domain/records/shift';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { HeroCard } from '../../ui/Card';
import { useLayout } from '../../ui/layout/useLayout';
import { SPACING } from '../../ui/theme/metrics';
import { ActiveSessionTitle } from './ActiveSessionTitle';
import { SessionDial } from './SessionDial';
import { StartTimeButton } from './StartTimeButton';
import type { ClockActions } from './useClockActions';
import type { SessionPrompts } from './useSessionPrompts';

export interface ActiveSessionProps {
  session: Session;
  shift: Shift | null;
  actions: ClockActions;
  prompts: SessionPrompts;
}

function ClockButtons({ isOnBreak, actions }: { isOnBreak: boolean; actions: ClockActions }) {
  const { isNarrow, isLargeText } = useLayout();
  const breakIcon = isOnBreak ? 'play' : 'coffee-outline';
  return (
    <ButtonRow>
      <Button
        size="large"
        variant={isOnBreak ? 'break' : 'neutral'}
        icon={isNarrow ? undefined : breakIcon}
        label={t(isOnBreak ? 'home.endBreak' : 'home.startBreak')}
        onPress={isOnBreak ? actions.endBreak : actions.startBreak}
        style={!isLargeText && styles.compactButton}
      />
      <Button
        size="large"
        variant={isOnBreak ? 'neutral' : 'contrast'}
        icon={isNarrow ? undefined : 'stop'}
        label={t('home.clockOut')}
        onPress={actions.clockOut}
        style={!isLargeText && styles.compactButton}
      />
    </ButtonRow>
  );
}

/** With `isWide`, the title and the buttons stand beside the dial. */
export function ActiveSessionCard({
  session,
  shift,
  actions,
  prompts: { setOverlay },
  isWide,
}: ActiveSessionProps & { isWide: boolean }) {
  const title = (
    <ActiveSessionTitle session={session} shift={shift} onPress={() => setOverlay('workplace')} />
  );
  const dial = (
    <SessionDial session={session} shift={shift}>
      <StartTimeButton startAt={session.startAt} onPress={() => setOverlay('startTime')} />
    </SessionDial>
  );
  const buttons = <ClockButtons isOnBreak={session.state === 'onBreak'} actions={actions} />;

  return isWide ? (
    <HeroCard style={styles.wideCard}>
      {dial}
      <View style={styles.wideControls}>
        {title}
        {buttons}
      </View>
    </HeroCard>
  ) : (
    <HeroCard style={styles.card}>
      {title}
      {dial}
      {buttons}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm },
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxxl, padding: SPACING.xxl },
  wideControls: { flex: 1, gap: SPACING.lg },
  compactButton: { paddingHorizontal: SPACING.sm },
});
