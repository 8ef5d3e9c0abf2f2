import { applyReminderChange, setDefaultReminder } from '../../commands/setDefaultReminder';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { useReferenceData } from '../../state/useSharedData';
import { ListCard } from '../../ui/ListCard';
import { useConfirm } from '../../ui/overlays/ConfirmProvider';
import { Section } from '../../ui/Section';
import { ReminderRow } from './ReminderRow';

export function ReminderSettingsSection() {
  const { settings } = useReferenceData();
  const confirm = useConfirm();
  const applyToShifts = useCommand(applyReminderChange);
  const setDefault = useCommand(setDefaultReminder, {
    onSuccess({ change, shiftCount }) {
      if (shiftCount === 0) return;
      confirm({
        title: t('reminders.applyTitle'),
        message: t('reminders.applyMessage', { count: shiftCount }),
        confirmLabel: t('reminders.applyConfirm'),
        cancelLabel: t('reminders.applyCancel'),
        onConfirm: () => applyToShifts.run(change),
      });
    },
  });

  return (
    <Section title={t('reminders.title')} footnote={t('reminders.defaultFootnote')}>
      <ListCard>
        <ReminderRow
          label={t('reminders.defaultReminder')}
          value={settings.defaultReminderMin}
          onChange={setDefault.run}
        />
      </ListCard>
    </Section>
  );
}
