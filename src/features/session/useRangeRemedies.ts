import { clipBreaks } from '../../domain/session/editBreaks';
import { getPlannedEndAt } from '../../domain/session/forgottenClockOut';
import { getPartCount, MAX_PART_COUNT } from '../../domain/session/splitLongSession';
import { suggestDateChange } from '../../domain/session/suggestDateChange';
import { validateRange } from '../../domain/session/validateSession';
import { toLocalDate } from '../../domain/time/zonedTime';
import { t } from '../../i18n/translate';
import { useFormatter } from '../../ui/useFormatter';
import type { Remedy } from './Remedies';
import type { SessionFormState } from './useSessionForm';

/** The fixes for an end that is not after the start, or is over 24 hours after it. */
export function useRangeRemedies(
  { draft, shift, changeDraft }: SessionFormState,
  onSplit: () => void,
): Remedy[] {
  const { formatDate, formatTime, timezone } = useFormatter();
  const remedies: Remedy[] = [];

  const dateChange = suggestDateChange(draft, timezone);
  if (dateChange) {
    const { edge, instant } = dateChange;
    remedies.push({
      label: t(`session.remedies.changeDate.${edge}`, {
        date: formatDate(toLocalDate(instant, timezone)),
      }),
      onPress: () => changeDraft({ [edge]: instant }),
    });
  }
  if (validateRange(draft) !== 'tooLong') return remedies;

  const endAt = getPlannedEndAt(draft, shift) ?? draft.endAt;
  const plannedRange = { startAt: draft.startAt, endAt };
  if (!validateRange(plannedRange)) {
    remedies.push({
      label: t('session.remedies.endAsPlanned', { time: formatTime(endAt) }),
      onPress: () => changeDraft({ endAt, breaks: clipBreaks(draft.breaks, plannedRange) }),
    });
  }
  const count = getPartCount(draft);
  if (count <= MAX_PART_COUNT) {
    remedies.push({ label: t('session.remedies.split', { count }), onPress: onSplit });
  }
  return remedies;
}
