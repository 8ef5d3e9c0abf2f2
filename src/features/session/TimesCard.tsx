import { View } from 'react-native';
import { clipBreaks } from '../../domain/session/editBreaks';
import { getPlannedEndAt } from '../../domain/session/forgottenClockOut';
import { getPartCount, MAX_PART_COUNT } from '../../domain/session/splitLongSession';
import { validateRange } from '../../domain/session/validateSession';
import { toLocalDate, toLocalTime, toShiftRange } from '../../domain/time/zonedTime';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { WorkplaceRow } from '../../ui/fields/WorkplaceRow';
import { ListCard } from '../../ui/ListCard';
import { useFormatter } from '../../ui/useFormatter';
import { InstantRow } from './InstantRow';
import { Remedies, type Remedy } from './Remedies';
import { ShiftLinkRow } from './ShiftLinkRow';
import { useDescribeSession } from './useDescribeSession';
import type { SessionFormState } from './useSessionForm';

interface TimesCardProps {
  form: SessionFormState;
  onSplit: () => void;
}

function useEndRemedies({
  form: { draft, shift, changeDraft },
  onSplit,
}: TimesCardProps): Remedy[] {
  const { formatDate, formatTime, timezone } = useFormatter();
  const code = validateRange(draft);
  const remedies: Remedy[] = [];

  const startTime = toLocalTime(draft.startAt, timezone);
  const endTime = toLocalTime(draft.endAt, timezone);
  // A Clock Out in the minute of the Clock In is a slip, not a 24-hour session.
  if (code === 'endNotAfterStart' && (endTime !== startTime || draft.source === 'manual')) {
    const { endAt } = toShiftRange(
      toLocalDate(draft.startAt, timezone),
      startTime,
      endTime,
      timezone,
    );
    remedies.push({
      label: t('session.remedies.endNextDay', { date: formatDate(toLocalDate(endAt, timezone)) }),
      onPress: () => changeDraft({ endAt }),
    });
  }
  if (code !== 'tooLong') return remedies;

  const plannedEndAt = getPlannedEndAt(draft, shift);
  const plannedRange = { startAt: draft.startAt, endAt: plannedEndAt ?? draft.endAt };
  if (!validateRange(plannedRange)) {
    const { endAt } = plannedRange;
    remedies.push({
      label: t('session.remedies.endAsPlanned', { time: formatTime(endAt) }),
      onPress: () => changeDraft({ endAt, breaks: clipBreaks(draft.breaks, plannedRange) }),
    });
  }
  const count = getPartCount(draft);
  if (count <= MAX_PART_COUNT)
    remedies.push({ label: t('session.remedies.split', { count }), onPress: onSplit });
  return remedies;
}

export function TimesCard(props: TimesCardProps) {
  const { draft, conflictingSession, linkableShifts, changeDraft } = props.form;
  const { workplaces } = useReferenceData();
  const describeSession = useDescribeSession();
  const remedies = useEndRemedies(props);

  const rangeCode = validateRange(draft);
  const overlapError =
    conflictingSession && t('session.errors.overlap', describeSession(conflictingSession));
  const isStartOverlapped =
    conflictingSession !== undefined && conflictingSession.startAt <= draft.startAt;
  const endOverlapError = isStartOverlapped ? undefined : overlapError;

  return (
    <ListCard>
      <InstantRow
        edge="start"
        value={draft.startAt}
        punchAt={draft.clockInAt}
        error={isStartOverlapped ? overlapError : undefined}
        onChange={(startAt) => changeDraft({ startAt })}
      />
      <View>
        <InstantRow
          edge="end"
          value={draft.endAt}
          punchAt={draft.clockOutAt}
          error={rangeCode ? t(`session.errors.${rangeCode}`) : endOverlapError}
          onChange={(endAt) => changeDraft({ endAt })}
        />
        <Remedies remedies={remedies} />
      </View>
      <WorkplaceRow
        workplaces={workplaces}
        value={draft.workplaceId}
        onChange={(workplaceId) => changeDraft({ workplaceId })}
      />
      {linkableShifts.length > 0 && <ShiftLinkRow form={props.form} />}
    </ListCard>
  );
}
