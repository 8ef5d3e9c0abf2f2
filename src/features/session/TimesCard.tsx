import { View } from 'react-native';
import { validateRange } from '../../domain/session/validateSession';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { WorkplaceRow } from '../../ui/fields/WorkplaceRow';
import { ListCard } from '../../ui/ListCard';
import { InstantRow } from './InstantRow';
import { QuickFixes } from './QuickFixes';
import { ShiftLinkRow } from './ShiftLinkRow';
import { useDescribeSession } from './useDescribeSession';
import { useQuickFixes } from './useQuickFixes';
import type { SessionFormState } from './useSessionForm';

interface TimesCardProps {
  form: SessionFormState;
  onSplit: () => void;
}

export function TimesCard({ form, onSplit }: TimesCardProps) {
  const { draft, conflictingSession, linkableShifts, changeDraft } = form;
  const { workplaces } = useReferenceData();
  const describeSession = useDescribeSession();
  const quickFixes = useQuickFixes(form, onSplit);

  const rangeCode = validateRange(draft);
  const overlapError =
    conflictingSession && t('session.errors.overlap', describeSession(conflictingSession));
  const isStartOverlapped =
    conflictingSession !== undefined && conflictingSession.startAt <= draft.startAt;
  const endOverlapError = isStartOverlapped ? undefined : overlapError;
  const areFixesForStart = isStartOverlapped && rangeCode === null;

  return (
    <ListCard>
      <View>
        <InstantRow
          edge="start"
          value={draft.startAt}
          punchAt={draft.clockInAt}
          error={isStartOverlapped ? overlapError : undefined}
          onChange={form.changeStart}
        />
        {areFixesForStart && <QuickFixes quickFixes={quickFixes} />}
      </View>
      <View>
        <InstantRow
          edge="end"
          value={draft.endAt}
          punchAt={draft.clockOutAt}
          error={rangeCode ? t(`session.errors.${rangeCode}`) : endOverlapError}
          onChange={(endAt) => changeDraft({ endAt })}
        />
        {!areFixesForStart && <QuickFixes quickFixes={quickFixes} />}
      </View>
      <WorkplaceRow
        workplaces={workplaces}
        value={draft.workplaceId}
        onChange={(workplaceId) => changeDraft({ workplaceId })}
      />
      {linkableShifts.length > 0 && <ShiftLinkRow form={form} />}
    </ListCard>
  );
}
