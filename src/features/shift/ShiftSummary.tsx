import { getScheduledMin, type ShiftDraft } from '../../domain/shifts/shiftDraft';
import type { InstantRange } from '../../domain/time/instant';
import { formatHours } from '../../i18n/durations';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { ShiftBadge } from '../../ui/ShiftBadge';
import { SummaryCard } from '../../ui/SummaryCard';
import { useFormatter } from '../../ui/useFormatter';

export function ShiftSummary({ draft, times }: { draft: ShiftDraft; times: InstantRange }) {
  const { formatDate, formatTimeRange } = useFormatter();
  const { workplaceId, templateId, unpaidBreakMin } = draft;
  const identity = getShiftIdentity(
    { workplaceId: workplaceId ?? '', templateId },
    useReferenceData(),
  );
  return (
    <SummaryCard
      badge={<ShiftBadge identity={identity} kind="planned" />}
      title={workplaceId === null ? t('common.defaultWorkplaceName') : identity.description}
      subtitle={formatDate(draft.date, 'long')}
      figure={formatTimeRange(times)}
      caption={t('shift.scheduled', {
        hours: formatHours(getScheduledMin({ ...times, unpaidBreakMin })),
      })}
    />
  );
}
