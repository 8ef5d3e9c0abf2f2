import { clipBreaks } from '../../domain/session/editBreaks';
import { getPlannedEndAt, isOverrunPlausible } from '../../domain/session/forgottenClockOut';
import { getPartCount, MAX_PART_COUNT } from '../../domain/session/splitLongSession';
import { suggestDateChange, type EdgeChange } from '../../domain/session/suggestDateChange';
import { suggestOverlapFix } from '../../domain/session/suggestOverlapFix';
import { validateRange } from '../../domain/session/validateSession';
import { toLocalDate } from '../../domain/time/zonedTime';
import { t } from '../../i18n/translate';
import { useFormatter } from '../../ui/useFormatter';
import type { QuickFix } from './QuickFixes';
import type { SessionFormState } from './useSessionForm';

/** The fixes for an invalid range, or else for an overlap with a saved session. */
export function useQuickFixes(
  { draft, shift, conflictingSession, changeDraft }: SessionFormState,
  onSplit: () => void,
): QuickFix[] {
  const { formatDate, formatTime, timezone } = useFormatter();

  function shortenDraft({ edge, instant }: EdgeChange) {
    const breaks = clipBreaks(draft.breaks, { ...draft, [edge]: instant });
    changeDraft({ [edge]: instant, breaks });
  }

  function getOverlapFix(): QuickFix | null {
    const change = conflictingSession && suggestOverlapFix(draft, conflictingSession);
    if (!change) return null;
    const time = formatTime(change.instant);
    return {
      label: t(`session.quickFixes.changeTime.${change.edge}`, { time }),
      onPress: () => shortenDraft(change),
    };
  }

  function getDateFix(): QuickFix | null {
    const change = suggestDateChange(draft, timezone);
    if (!change) return null;
    const date = formatDate(toLocalDate(change.instant, timezone));
    return {
      label: t(`session.quickFixes.changeDate.${change.edge}`, { date }),
      onPress: () => changeDraft({ [change.edge]: change.instant }),
    };
  }

  function getPlannedEndFix(): QuickFix | null {
    const endAt = getPlannedEndAt(draft, shift);
    if (endAt === null || validateRange({ startAt: draft.startAt, endAt })) return null;
    return {
      label: t('session.quickFixes.endAsPlanned', { time: formatTime(endAt) }),
      onPress: () => shortenDraft({ edge: 'endAt', instant: endAt }),
    };
  }

  function getSplitFix(): QuickFix | null {
    const count = getPartCount(draft);
    if (count > MAX_PART_COUNT) return null;
    return { label: t('session.quickFixes.split', { count }), onPress: onSplit };
  }

  /** The likeliest comes first. */
  function listCandidates(): (QuickFix | null)[] {
    const rangeCode = validateRange(draft);
    if (rangeCode === null) return [getOverlapFix()];
    if (rangeCode === 'endNotAfterStart') return [getDateFix()];
    return isOverrunPlausible(draft, shift)
      ? [getSplitFix(), getPlannedEndFix(), getDateFix()]
      : [getDateFix(), getPlannedEndFix(), getSplitFix()];
  }

  return listCandidates().filter((quickFix) => quickFix !== null);
}
