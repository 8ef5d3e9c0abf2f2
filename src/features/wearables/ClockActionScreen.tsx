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
import { useLayout } from '../../ui/layout/useLayout';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { MAX_COLUMN_WIDTH, RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { SessionDial } from '../home/SessionDial';
import { ShiftTitle } from '../home/ShiftTitle';
import { useClockActions } from '../home/useClockActions';

const BUTTONS = {
  clockIn: { variant: 'running', icon: 'play' },
  startBreak: { variant: 'break', icon: 'coffee-outline' },
  endBreak: { variant: 'break', icon: 'play' },
  clockOut: { variant: 'primary', icon: 'stop' },
} as const;

const goHome = () => router.dismissTo('/');

/** The card reaches down to the button. */
const CARD_HEIGHT_RATIO = 0.72;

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

function ClockSummary({ action, data }: { action: ClockAction; data: ClockActionData }) {
  const { activeSession, shift } = data;
  const styles = useStyles();
  const { formatTimeRange } = useFormatter();
  const minHeight = Math.min(useLayout().height * CARD_HEIGHT_RATIO, MAX_COLUMN_WIDTH);
  const workplaceId = (activeSession ?? shift)?.workplaceId;
  return (
    <HeroCard style={[styles.card, { minHeight }]}>
      <Text role="heading" variant="title" align="center">
        {t(`wearables.confirm.${action}`)}
      </Text>
      {activeSession ? <SessionDial session={activeSession} shift={shift} /> : <CurrentTime />}
      <View style={styles.shift}>
        {workplaceId && (
          <ShiftTitle workplaceId={workplaceId} templateId={shift?.templateId ?? null} />
        )}
        <Text color="textSecondary" align="center">
          {shift
            ? t('wearables.confirm.planned', { times: formatTimeRange(shift) })
            : t('wearables.confirm.unplanned')}
        </Text>
      </View>
    </HeroCard>
  );
}

function ClockConfirmation({ action }: { action: ClockAction }) {
  const actions = useClockActions();
  const query = useAppQuery(['clockAction'], getClockActionData);
  const refusalCode = query.data && findClockRefusal(action, query.data.activeSession);

  function confirmAction() {
    actions[action]();
    // Home shows the outcome, and Clock Out then opens Session Review above it.
    goHome();
  }

  return (
    <StackScreen
      exit="close"
      footer={
        refusalCode === null && (
          <Button
            {...BUTTONS[action]}
            size="large"
            label={t(`wearables.actions.${action}`)}
            onPress={confirmAction}
          />
        )
      }
    >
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
            <ClockSummary action={action} data={data} />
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
  card: { alignItems: 'center', justifyContent: 'space-evenly', gap: SPACING.xl },
  ring: {
    width: 240,
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 12,
    borderRadius: RADIUS.full,
    borderColor: colors.surfaceVariant,
  },
  shift: { alignItems: 'center', maxWidth: '100%', gap: SPACING.xs },
}));
