import { router } from 'expo-router';
import { deleteShift } from '../../commands/deleteShift';
import { saveShift } from '../../commands/saveShift';
import { noteInput } from '../../domain/input/inputSchemas';
import { resolveShiftTimes, validateShift, type ShiftDraft } from '../../domain/shifts/shiftDraft';
import { t } from '../../i18n/translate';
import type { ShiftDetails } from '../../queries/getShiftDetails';
import { useCommand } from '../../state/useCommand';
import { useDraftForm } from '../../state/useDraftForm';
import { useUndoToast } from '../../state/useUndoToast';
import { Button } from '../../ui/Button';
import { NoteCard } from '../../ui/fields/NoteCard';
import { IconButton } from '../../ui/IconButton';
import { StackScreen } from '../../ui/layout/StackScreen';
import { TwoPane } from '../../ui/layout/TwoPane';
import { useToast } from '../../ui/overlays/ToastProvider';
import { useFormatter } from '../../ui/useFormatter';
import { RosterCard } from '../calendar/RosterCard';
import { ShiftActions } from './ShiftActions';
import { ShiftConflictNotices, SkippedNotice } from './ShiftNotices';
import { ShiftDetailFields, ShiftTimeFields } from './ShiftFields';
import { ShiftSummary } from './ShiftSummary';
import { TemplateChoice } from './TemplateChoice';

interface ShiftEditorProps {
  initialDraft: ShiftDraft;
  /** Null for a new shift. */
  details: ShiftDetails | null;
}

export function ShiftEditor({ initialDraft, details }: ShiftEditorProps) {
  const { timezone } = useFormatter();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const form = useDraftForm(noteInput, () => ({ draft: initialDraft, text: initialDraft.note }));
  const { draft, updateDraft, leaveScreen } = form;
  const id = details?.shift.id ?? null;
  const times = resolveShiftTimes(draft, timezone, details?.shift ?? null);
  const error = validateShift(times, draft.unpaidBreakMin);

  const save = useCommand(
    (context, input: { draft: ShiftDraft; nextPath?: string }) =>
      saveShift(context, { id, draft: input.draft }),
    {
      onSuccess(result, { nextPath }) {
        if (result.error) showToast({ isError: true, message: t(`shift.errors.${result.error}`) });
        else leaveScreen(nextPath ? () => router.replace(nextPath) : undefined);
      },
    },
  );
  const remove = useCommand(deleteShift, {
    onSuccess(deletedEntities) {
      leaveScreen();
      showUndoToast(t('shift.deleted'), deletedEntities);
    },
  });

  function submitDraft(changes: Partial<ShiftDraft> = {}, nextPath?: string) {
    form.submitForm((note) => save.run({ draft: { ...draft, ...changes, note }, nextPath }));
  }

  return (
    <StackScreen
      isWide
      title={t(details ? 'shift.editTitle' : 'shift.newTitle')}
      action={
        id !== null && (
          <IconButton
            icon="trash-can-outline"
            label={t('shift.delete')}
            onPress={() => remove.run(id)}
          />
        )
      }
      footer={<Button label={t('shift.save')} onPress={() => submitDraft()} />}
    >
      <TwoPane
        primary={
          <>
            <ShiftSummary draft={draft} times={times} />
            {draft.isSkipped && (
              <SkippedNotice
                startAt={times.startAt}
                onRestore={() => submitDraft({ isSkipped: false })}
              />
            )}
            <TemplateChoice templateId={draft.templateId} onChange={updateDraft} />
            <ShiftTimeFields draft={draft} error={error} onChange={updateDraft} />
            <ShiftConflictNotices {...times} id={id} workplaceId={draft.workplaceId} />
          </>
        }
        secondary={
          <>
            <ShiftDetailFields draft={draft} onChange={updateDraft} />
            <NoteCard control={form.control} placeholder={t('shift.notePlaceholder')} />
            {details && (
              <ShiftActions
                details={details}
                onOpenSession={(path) => submitDraft({}, path)}
                onSkip={() => submitDraft({ isSkipped: true })}
              />
            )}
          </>
        }
      />
      <RosterCard
        range={{ fromDate: draft.date, toDate: draft.date }}
        hint={t('shift.rosterHint')}
        onPressDate={(date) => updateDraft({ date })}
      />
    </StackScreen>
  );
}
