import { validateRange } from '../../domain/session/validateSession';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useFormatter } from '../../ui/useFormatter';
import type { SessionFormState } from './useSessionForm';

/**
 * Clock In links to any shift of that date, and a linked shift leaves Home and loses its reminder.
 * A morning's training would otherwise hide that night's shift.
 */
export function EarlyEndNotice({
  form: { draft, shift, changeDraft },
}: {
  form: SessionFormState;
}) {
  const { formatTime } = useFormatter();
  if (!shift || draft.endAt > shift.startAt || validateRange(draft)) return null;
  return (
    <Notice
      tone="warning"
      icon="link-variant"
      title={t('session.earlyEnd.title')}
      message={t('session.earlyEnd.message', { time: formatTime(shift.startAt) })}
    >
      <Button
        variant="tonal"
        size="small"
        label={t('session.earlyEnd.unlink')}
        onPress={() => changeDraft({ shiftId: null })}
      />
    </Notice>
  );
}
