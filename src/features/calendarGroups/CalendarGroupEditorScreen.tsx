import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { deleteCalendarGroup } from '../../commands/deleteCalendarGroup';
import { saveCalendarGroup } from '../../commands/saveCalendarGroup';
import { nameInput } from '../../domain/input/inputSchemas';
import type { CalendarGroup } from '../../domain/records/calendarGroup';
import { findById } from '../../domain/referenceData';
import { pickUnusedColour } from '../../domain/roster/pickUnusedColour';
import { t } from '../../i18n/translate';
import { useAppContext } from '../../state/useAppContext';
import { useCommand } from '../../state/useCommand';
import { useDraftForm } from '../../state/useDraftForm';
import { useReferenceData } from '../../state/useSharedData';
import { useUndoToast } from '../../state/useUndoToast';
import { Button } from '../../ui/Button';
import { NameAndColourCard } from '../../ui/fields/NameAndColourCard';
import { IconButton } from '../../ui/IconButton';
import { NotFoundScreen } from '../../ui/layout/NotFoundScreen';
import { StackScreen } from '../../ui/layout/StackScreen';
import { Section } from '../../ui/Section';

function CalendarGroupEditor({ group, isNew }: { group: CalendarGroup; isNew: boolean }) {
  const showUndoToast = useUndoToast();
  const { control, draft, updateDraft, submitForm, leaveScreen } = useDraftForm(nameInput, () => ({
    text: group.name,
    draft: group,
  }));
  const save = useCommand(saveCalendarGroup, { onSuccess: () => leaveScreen() });
  const remove = useCommand(deleteCalendarGroup, {
    onSuccess(deleted) {
      showUndoToast(t('calendarGroups.deleted', { name: group.name }), deleted);
      leaveScreen();
    },
  });

  return (
    <StackScreen
      title={t(isNew ? 'calendarGroups.add' : 'calendarGroups.calendar')}
      action={
        !isNew && (
          <IconButton
            icon="trash-can-outline"
            label={t('calendarGroups.delete')}
            onPress={() => remove.run(group.id)}
          />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          onPress={() => submitForm((name) => save.run({ ...draft, name }))}
        />
      }
    >
      <Section footnote={t(`calendarGroups.${isNew ? 'footnote' : 'deleteFootnote'}`)}>
        <NameAndColourCard
          control={control}
          name="text"
          placeholder={t('calendarGroups.namePlaceholder')}
          autoFocus={isNew}
          colour={draft.colour}
          onChangeColour={(colour) => updateDraft({ colour })}
        />
      </Section>
    </StackScreen>
  );
}

export function CalendarGroupEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { createId } = useAppContext();
  const { calendarGroups } = useReferenceData();
  const isNew = id === 'new';
  // Read once, so that neither a sync nor the deletion replaces the editor.
  const [group] = useState(() =>
    isNew
      ? { id: createId(), name: '', colour: pickUnusedColour(calendarGroups) }
      : findById(calendarGroups, id),
  );
  return group ? <CalendarGroupEditor group={group} isNew={isNew} /> : <NotFoundScreen />;
}
