import { deleteLeaves } from '../../commands/deleteLeaves';
import { saveLeave } from '../../commands/saveLeave';
import { noteInput } from '../../domain/input/inputSchemas';
import { validateLeaveRange, type LeaveDraft } from '../../domain/leave/leaveDraft';
import { LEAVE_KINDS } from '../../domain/records/leave';
import type { LocalDate } from '../../domain/time/localDate';
import { t } from '../../i18n/translate';
import type { LeaveDetails } from '../../queries/getLeaveDetails';
import { getLeaveOverlap } from '../../queries/getLeaveOverlap';
import { useAppQuery } from '../../state/useAppQuery';
import { useCommand } from '../../state/useCommand';
import { useDraftForm } from '../../state/useDraftForm';
import { useUndoToast } from '../../state/useUndoToast';
import { Button } from '../../ui/Button';
import { NoteCard } from '../../ui/fields/NoteCard';
import { EditorLoader } from '../../ui/layout/EditorLoader';
import { StackScreen } from '../../ui/layout/StackScreen';
import { TwoPane } from '../../ui/layout/TwoPane';
import { useToast } from '../../ui/overlays/ToastProvider';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { RosterCard } from '../calendar/RosterCard';
import { DeleteLeaveButton } from './DeleteLeaveButton';
import { getLeaveErrorMessage, LeaveDateFields, LeavePayFields } from './LeaveFields';
import { resolveLeavePay, type LeaveFormValues } from './leaveFormValues';
import { LeaveNotices } from './LeaveNotices';
import { LeaveSummary } from './LeaveSummary';

interface LeaveEditorProps {
  initialValues: LeaveFormValues;
  /** Null for new leave. */
  details: LeaveDetails | null;
}

export function LeaveEditor({ initialValues, details }: LeaveEditorProps) {
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const form = useDraftForm(noteInput, () => ({
    draft: initialValues,
    text: details?.leave.note ?? '',
  }));
  const { draft: values, updateDraft, leaveScreen } = form;
  const { fromDate, toDate, workplaceId, kind } = values;
  const id = details?.leave.id ?? null;
  const title = t(details ? 'leave.editTitle' : 'leave.newTitle');
  const error = validateLeaveRange(values);

  const overlapParams = { fromDate, toDate: error ? fromDate : toDate, workplaceId };
  const overlapQuery = useAppQuery(['leaveOverlap', overlapParams], (context) =>
    getLeaveOverlap(context, overlapParams),
  );
  const save = useCommand(saveLeave, {
    onSuccess(result) {
      if (result.error) showToast({ isError: true, message: getLeaveErrorMessage(result.error) });
      else leaveScreen();
    },
  });
  const remove = useCommand(deleteLeaves, {
    onSuccess(deletedEntities, ids) {
      leaveScreen();
      showUndoToast(t('leave.deleted', { count: ids.length }), deletedEntities);
    },
  });

  /** Stored leave is one day, and moves. New leave extends to a `date` after its first day. */
  function selectDate(date: LocalDate) {
    updateDraft({ fromDate: details || date < fromDate ? date : fromDate, toDate: date });
  }

  return (
    <EditorLoader title={title} query={overlapQuery}>
      {({ shifts, leaves, workedDayCount }) => {
        const pay = resolveLeavePay(values, shifts);
        const draft: LeaveDraft = { fromDate, toDate, workplaceId, kind, pay, note: '' };
        const existingCount = leaves.filter((leave) => leave.id !== id).length;
        const submitDraft = () =>
          form.submitForm((note) => save.run({ id, draft: { ...draft, note } }));
        return (
          <StackScreen
            isWide
            title={title}
            action={details && <DeleteLeaveButton details={details} onDelete={remove.run} />}
            footer={<Button label={t('leave.save')} onPress={submitDraft} />}
          >
            <TwoPane
              primary={
                <>
                  <LeaveSummary draft={draft} replacedShifts={shifts} isValid={error === null} />
                  <LeaveNotices
                    existingCount={save.isPending ? 0 : existingCount}
                    paidTwiceCount={pay ? workedDayCount : 0}
                  />
                  <SegmentedControl
                    label={t('leave.kind')}
                    options={LEAVE_KINDS.map((value) => ({
                      value,
                      label: t(`leave.shortKinds.${value}`),
                    }))}
                    value={kind}
                    onChange={(value) => updateDraft({ kind: value })}
                  />
                  <LeaveDateFields
                    values={values}
                    isOneDay={details !== null}
                    error={error}
                    onChange={updateDraft}
                  />
                </>
              }
              secondary={
                <>
                  <LeavePayFields values={values} pay={pay} onChange={updateDraft} />
                  <NoteCard control={form.control} placeholder={t('leave.notePlaceholder')} />
                </>
              }
            />
            <RosterCard
              range={values}
              hint={t(details ? 'leave.rosterHint.day' : 'leave.rosterHint.range')}
              onPressDate={selectDate}
            />
          </StackScreen>
        );
      }}
    </EditorLoader>
  );
}
