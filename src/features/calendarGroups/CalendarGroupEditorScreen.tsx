import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { deleteCalendarGroup } from '../../commands/deleteCalendarGroup';
import { saveCalendarGroup } from '../../commands/saveCalendarGroup';
import { nameInput } from '../../domain/input/inputSchemas';
import type { CalendarGroup } from '../../domain/records/calendarGroup';
import { findById } from '../../domain/referenceData';
import { pickUnusedColour } from '../../domain/roster/pickUnusedColour';
import { t } from '../../i18n/translate';
import { useAppContext } from '../../state/useAppContext';
import { useCommand } from '../../state/useCommand';
import { useReferenceData } from '../../state/useSharedData';
import { useUndoToast } from '../../state/useUndoToast';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ColourPicker } from '../../ui/fields/ColourPicker';
import { FormTextField } from '../../ui/fields/FormTextField';
import { NotFoundScreen } from '../../ui/layout/NotFoundScreen';
import { StackScreen } from '../../ui/layout/StackScreen';
import { useDiscardGuard } from '../../ui/layout/useDiscardGuard';
import { ListCard } from '../../ui/ListCard';
import { ActionRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

const formSchema = z.object({ name: nameInput, colour: z.string() });

function CalendarGroupEditor({ group, isNew }: { group: CalendarGroup; isNew: boolean }) {
  const showUndoToast = useUndoToast();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: group.name, colour: group.colour },
    resolver: zodResolver(formSchema),
  });
  const { value: colour, onChange: setColour } = useController({ control, name: 'colour' }).field;
  const leave = useDiscardGuard(formState.isDirty);
  const save = useCommand(saveCalendarGroup, { onSuccess: () => leave() });
  const remove = useCommand(deleteCalendarGroup, {
    onSuccess(deleted) {
      showUndoToast(t('calendarGroups.deleted', { name: group.name }), deleted);
      leave();
    },
  });
  const submit = handleSubmit((values) => save.run({ ...group, ...values }));

  return (
    <StackScreen
      title={t(isNew ? 'calendarGroups.add' : 'calendarGroups.calendar')}
      footer={<Button label={t('common.save')} onPress={() => void submit()} />}
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('common.name')}
          placeholder={t('calendarGroups.namePlaceholder')}
        />
      </Card>
      <Section title={t('common.colour')}>
        <Card>
          <ColourPicker value={colour} onChange={setColour} />
        </Card>
      </Section>
      {!isNew && (
        <ListCard>
          <ActionRow
            icon="trash-can-outline"
            color="error"
            label={t('calendarGroups.delete')}
            onPress={() => remove.run(group.id)}
          />
        </ListCard>
      )}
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
