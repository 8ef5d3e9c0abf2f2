import { removeTemplate } from '../../commands/removeTemplate';
import { t } from '../../i18n/translate';
import type { TemplateDetails } from '../../queries/getTemplate';
import { useCommand } from '../../state/useCommand';
import { useUndoToast } from '../../state/useUndoToast';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ColourPicker } from '../../ui/fields/ColourPicker';
import { FormTextField } from '../../ui/fields/FormTextField';
import { SwitchRow } from '../../ui/fields/Switch';
import { StackScreen } from '../../ui/layout/StackScreen';
import { TwoPane } from '../../ui/layout/TwoPane';
import { ListCard } from '../../ui/ListCard';
import { Dialog } from '../../ui/overlays/Dialog';
import { OverflowMenu } from '../../ui/overlays/OverflowMenu';
import { Section } from '../../ui/Section';
import { IconPicker } from './IconPicker';
import { TemplateSummary } from './TemplateSummary';
import { TemplateTimesCard } from './TemplateTimesCard';
import { useTemplateForm } from './useTemplateForm';

function TemplateMenu({
  template,
  isInUse,
  onRemoved,
}: TemplateDetails & { onRemoved: () => void }) {
  const showUndoToast = useUndoToast();
  const remove = useCommand(removeTemplate, {
    onSuccess({ outcome, previous }) {
      showUndoToast(t(`templates.outcomes.${outcome}`, { name: template.name }), previous);
      onRemoved();
    },
  });
  if (isInUse && template.archived) return null;
  return (
    <OverflowMenu
      actions={[
        {
          label: t(isInUse ? 'templates.archive' : 'templates.delete'),
          description: isInUse ? t('templates.archiveHint') : undefined,
          icon: isInUse ? 'archive-outline' : 'trash-can-outline',
          isDestructive: !isInUse,
          onPress: () => remove.run(template.id),
        },
      ]}
    />
  );
}

export function TemplateEditor({ stored }: { stored?: TemplateDetails }) {
  const { control, name, draft, changeDraft, futureShiftCount, cancelSubmit, submit, leave } =
    useTemplateForm(stored?.template);

  return (
    <StackScreen
      isWide
      title={t(stored ? 'templates.editorTitle' : 'templates.add')}
      action={stored && <TemplateMenu {...stored} onRemoved={() => leave()} />}
      footer={<Button label={t('common.save')} onPress={() => submit()} />}
    >
      <TwoPane
        primary={
          <>
            <TemplateSummary name={name} draft={draft} />
            {stored?.template.archived && (
              <ListCard>
                <SwitchRow
                  label={t('templates.archivedTitle')}
                  subtitle={t('templates.archivedHint')}
                  isOn={draft.archived}
                  onChange={(archived) => changeDraft({ archived })}
                />
              </ListCard>
            )}
            <Card>
              <FormTextField
                control={control}
                name="name"
                label={t('common.name')}
                placeholder={t('templates.namePlaceholder')}
              />
            </Card>
            <TemplateTimesCard draft={draft} onChange={changeDraft} />
          </>
        }
        secondary={
          <>
            <Section title={t('common.colour')}>
              <Card>
                <ColourPicker value={draft.colour} onChange={(colour) => changeDraft({ colour })} />
              </Card>
            </Section>
            <Section title={t('templates.icon')}>
              <Card>
                <IconPicker
                  colour={draft.colour}
                  value={draft.icon}
                  onChange={(icon) => changeDraft({ icon })}
                />
              </Card>
            </Section>
          </>
        }
      />
      {futureShiftCount !== null && (
        <Dialog
          title={t('templates.futureShifts.title')}
          message={t('templates.futureShifts.message', { count: futureShiftCount })}
          onClose={cancelSubmit}
        >
          <Button
            label={t('templates.futureShifts.update', { count: futureShiftCount })}
            onPress={() => submit('update')}
          />
          <Button
            variant="neutral"
            label={t('templates.futureShifts.keep')}
            onPress={() => submit('keep')}
          />
        </Dialog>
      )}
    </StackScreen>
  );
}
