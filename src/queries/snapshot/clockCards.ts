import type { Reader } from '../../database/database';
import { findEntity } from '../../database/entities';
import { listAcknowledgedCommandIds, listWatchCommands } from '../../database/watchCommands';
import type { Session } from '../../domain/records/session';
import { findOpenBreak } from '../../domain/session/clockState';
import { getPlannedEndAt } from '../../domain/session/forgottenClockOut';
import { createDeepLink } from '../../domain/wearables/deepLink';
import type { TimerCard, WatchData } from '../../domain/wearables/snapshot';
import type { ClockAction } from '../../domain/wearables/watchCommand';
import type { Formatter } from '../../i18n/formatter';
import { t } from '../../i18n/translate';

const BUTTON_ACTIONS: Record<TimerCard['kind'], ClockAction> = {
  idle: 'clockIn',
  running: 'clockOut',
  onBreak: 'endBreak',
};

function getClockKind(activeSession: Session | null): TimerCard['kind'] {
  if (!activeSession) return 'idle';
  return findOpenBreak(activeSession) ? 'onBreak' : 'running';
}

export function createTimerCard(activeSession: Session | null, formatter: Formatter): TimerCard {
  const kind = getClockKind(activeSession);
  const action = BUTTON_ACTIONS[kind];
  const card = {
    kind,
    title: t(`wearables.clock.${kind}`),
    url: createDeepLink('/'),
    button: {
      label: t(`wearables.actions.${action}`),
      url: createDeepLink(`/clock-action?action=${action}`),
    },
  };
  if (!activeSession) return { ...card, message: t('wearables.clock.idleHint') };
  const { startAt } = findOpenBreak(activeSession) ?? activeSession;
  return { ...card, startAt, message: t('home.since', { time: formatter.formatTime(startAt) }) };
}

async function readWatchClock(
  reader: Reader,
  session: Session,
  formatter: Formatter,
): Promise<WatchData['clock']> {
  const openBreak = findOpenBreak(session);
  const shift =
    session.shiftId === null ? null : await findEntity(reader, 'Shift', session.shiftId);
  const plannedEndAt = getPlannedEndAt(session, shift);
  return {
    state: getClockKind(session),
    startAt: session.startAt,
    ...(openBreak && { breakStartAt: openBreak.startAt }),
    ...(plannedEndAt !== null && {
      endsText: t('wearables.clock.ends', { time: formatter.formatTime(plannedEndAt) }),
    }),
  };
}

export async function readWatchData(
  reader: Reader,
  activeSession: Session | null,
  formatter: Formatter,
): Promise<WatchData> {
  const rejectedCommands = await listWatchCommands(reader, ['rejected']);
  return {
    clock: activeSession
      ? await readWatchClock(reader, activeSession, formatter)
      : { state: 'idle' },
    acknowledgedCommandIds: await listAcknowledgedCommandIds(reader),
    ...(rejectedCommands.length > 0 && { noticeText: t('wearables.watch.notice') }),
    labels: {
      actions: t('wearables.actions', { returnObjects: true }),
      idle: t('wearables.clock.idle'),
      running: t('wearables.clock.running'),
      onBreak: t('wearables.clock.onBreak'),
      ...t('wearables.watch.labels', { returnObjects: true }),
    },
  };
}
