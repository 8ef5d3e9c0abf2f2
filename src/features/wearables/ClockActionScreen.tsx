import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { z } from 'zod';
import { findClockRefusal } from '../../domain/wearables/findClockRefusal';
import { CLOCK_ACTIONS, type ClockAction } from '../../domain/wearables/watchCommand';
import { t } from '../../i18n/translate';
import { getClockActionData, type ClockActionData } from '../../queries/getClockActionData';
import { useAppQuery } from '../../state/useAppQuery';
import { useNow } from '../../state/useNow';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { NotFoundScreen } from '../../ui/layout/NotFoundScreen';
import { StackScreen } from '../../ui/layout/StackScreen';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { SessionDial } from '../home/SessionDial';
import { ShiftTitle } from '../home/ShiftTitle';
import { useClockActions } from '../home/useClockActions';

const BUTTONS = {
  clockIn: { variant: 'running', icon: 'play' },
  startBreak: { variant: 'break', icon: 'coffee-outline' },
  endBreak: { variant: 'break', icon: 'play' },
  clockOut: { variant: 'contrast', icon: 'stop' },
} as const;

const goHome = () => router.dismissTo('/');

function CurrentTime() {
  const styles = useStyles();
  const { formatTime } = useFormatter();
  return (
    <View style={styles.ring}>
      <Text variant="display" maxScale={1}>
        {formatTime(useNow())}
      </Text>
    </View>
  );
}

function ConfirmationCard({ action, data }: { action: ClockAction; data: ClockActionData }) {
  const { activeSession, shift } = data;
  const styles = useStyles();
  const { formatTimeRange } = useFormatter();
  const actions = useClockActions();
  const workplaceId = (activeSession ?? shift)?.workplaceId;

  function confirmAction() {
    actions[action]();
    // Home shows the outcome, and Clock Out then opens Session Review above it.
    goHome();
  }

  return (
    <HeroCard style={styles.card}>
      <Text role="heading" variant="title" align="center">
        {t(`wearables.confirm.${action}`)}
      </Text>
      <View style={styles.centered}>
        {activeSession ? <SessionDial session={activeSession} shift={shift} /> : <CurrentTime />}
      </View>
      <View style={styles.centered}>
        {workplaceId && (
          <ShiftTitle workplaceId={workplaceId} templateId={shift?.templateId ?? null} />
        )}
        <Text color="textSecondary" align="center" maxScale={1.5}>
          {shift
            ? t('wearables.confirm.planned', { times: formatTimeRange(shift) })
            : t('wearables.confirm.unplanned')}
        </Text>
      </View>
      <Button
        {...BUTTONS[action]}
        size="large"
        label={t(`wearables.actions.${action}`)}
        onPress={confirmAction}
      />
    </HeroCard>
  );
}

function ClockConfirmation({ action }: { action: ClockAction }) {
  const query = useAppQuery(['clockAction'], getClockActionData);
  const refusalCode = query.data && findClockRefusal(action, query.data.activeSession);

  return (
    <StackScreen exit="close" isCentered>
      <QueryView query={query}>
        {(data) =>
          refusalCode ? (
            <EmptyState
              icon="timer-outline"
              title={t(`home.refusals.${refusalCode}`)}
              message={t('wearables.confirm.unchanged')}
            >
              <Button variant="tonal" label={t('common.errors.goHome')} onPress={goHome} />
            </EmptyState>
          ) : (
            <ConfirmationCard action={action} data={data} />
          )
        }
      </QueryView>
    </StackScreen>
  );
}

/** Any app can open a link, so the `action` parameter changes nothing until the user confirms it. */
export function ClockActionScreen() {
  const { data: action } = z.enum(CLOCK_ACTIONS).safeParse(useLocalSearchParams().action);
  return action ? <ClockConfirmation action={action} /> : <NotFoundScreen />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xxl, paddingTop: SPACING.xxl },
  ring: {
    width: 240,
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 12,
    borderRadius: RADIUS.full,
    borderColor: colors.surfaceVariant,
  },
  centered: { alignItems: 'center', gap: SPACING.xs },
}));
