import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { adoptWatchClockIn } from '../../commands/adoptWatchClockIn';
import { updateWatchCommandStatus } from '../../commands/updateWatchCommandStatus';
import { hasEnded } from '../../domain/pay/payInput';
import { MS_PER_HOUR } from '../../domain/time/units';
import { toLocalDate } from '../../domain/time/zonedTime';
import type { Formatter } from '../../i18n/formatter';
import { t } from '../../i18n/translate';
import type { UnappliedPunch } from '../../queries/getUnappliedPunches';
import { useCommand } from '../../state/useCommand';
import { useToday } from '../../state/useNow';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Divider } from '../../ui/ListCard';
import { useToast } from '../../ui/overlays/ToastProvider';
import { Text } from '../../ui/Text';
import { useFormatter } from '../../ui/useFormatter';

/** The length of the session that "Add hours" proposes, with the punch at one end. */
const PROPOSED_SESSION_MS = 8 * MS_PER_HOUR;

function getReason({ status, session }: UnappliedPunch, formatter: Formatter): string {
  if (status === 'waiting') return t('wearables.unapplied.waiting');
  if (!session) return t('wearables.unapplied.noSession');
  return hasEnded(session)
    ? t('wearables.unapplied.endedSession', { times: formatter.formatTimeRange(session) })
    : t('wearables.unapplied.activeSession', { time: formatter.formatTime(session.startAt) });
}

function openNewSession({ action, tappedAt }: UnappliedPunch) {
  const startAt = action === 'clockOut' ? tappedAt - PROPOSED_SESSION_MS : tappedAt;
  router.navigate({
    pathname: '/session/new',
    params: { startAt, endAt: startAt + PROPOSED_SESSION_MS },
  });
}

/** Null for a punch in the active session, which has no editor until it ends. */
function useFix(punch: UnappliedPunch): { label: string; onPress: () => void } | null {
  const { formatTime } = useFormatter();
  const adopt = useCommand(adoptWatchClockIn);
  const { action, tappedAt, session } = punch;
  if (!session)
    return { label: t('wearables.unapplied.addSession'), onPress: () => openNewSession(punch) };
  if (hasEnded(session)) {
    return {
      label: t('wearables.unapplied.openSession'),
      onPress: () => router.navigate(`/session/${session.id}`),
    };
  }
  if (action !== 'clockIn' || tappedAt >= session.startAt) return null;
  return {
    label: t('wearables.unapplied.useAsStart', { time: formatTime(tappedAt) }),
    onPress: () => adopt.run(punch),
  };
}

export function UnappliedPunchRow({ punch }: { punch: UnappliedPunch }) {
  const formatter = useFormatter();
  const today = useToday();
  const showToast = useToast();
  const fix = useFix(punch);
  const restore = useCommand(updateWatchCommandStatus);
  const dismiss = useCommand(updateWatchCommandStatus, {
    onSuccess: () =>
      showToast({
        message: t('wearables.unapplied.dismissed'),
        action: { label: t('common.undo'), onPress: () => restore.run(punch) },
      }),
  });

  const title = t('wearables.unapplied.punch', {
    action: t(`wearables.actions.${punch.action}`),
    date: formatter.formatRelativeDate(toLocalDate(punch.tappedAt, formatter.timezone), today),
    time: formatter.formatTime(punch.tappedAt),
  });
  const nameButton = (label: string) => t('common.labelWithValue', { label, value: title });
  return (
    <>
      <Divider />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {getReason(punch, formatter)} {!fix && t('wearables.unapplied.fixAtReview')}
        </Text>
      </View>
      <ButtonRow>
        {fix && (
          <Button
            {...fix}
            size="small"
            variant="tonal"
            accessibilityLabel={nameButton(fix.label)}
          />
        )}
        <Button
          size="small"
          variant="neutral"
          label={t('wearables.unapplied.dismiss')}
          accessibilityLabel={nameButton(t('wearables.unapplied.dismiss'))}
          onPress={() => dismiss.run({ id: punch.id, status: 'dismissed' })}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ texts: { gap: 2 } });
