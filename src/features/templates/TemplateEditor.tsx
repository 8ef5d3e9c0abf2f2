import { t } from '../../i18n/translate';
import type { TemplateDetails } from '../../queries/getTemplate';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ColourPicker } from '../../ui/fields/ColourPicker';
import { FormTextField } from '../../ui/fields/FormTextField';
import { SwitchRow } from '../../ui/fields/Switch';
import { StackScreen } from '../../ui/layout/StackScreen';
import { TwoPane } from '../../ui/layout/TwoPane';
import { useLayout } from '../../ui/layout/useLayout';
import { Divider, ListCard } from '../../ui/ListCard';
import { Dialog } from '../../ui/overlays/Dialog';
import { Section } from '../../ui/Section';
import { IconPicker } from './IconPicker';
import { TemplateMenu } from './TemplateMenu';
import { TemplateSummary } from './TemplateSummary';
import { TemplateTimesCard } from './TemplateTimesCard';
import { useTemplateForm } from './useTemplateForm';

export function TemplateEditor({ stored }: { stored?: TemplateDetails }) {
  const { isTablet } = useLayout();
  const form = useTemplateForm(stored?.template);
  const { control, draft, updateDraft, futureShiftCount, submitTemplate } = form;

  return (
    <StackScreen
      isWide
      title={t(stored ? 'templates.editorTitle' : 'templates.add')}
      action={stored && <TemplateMenu {...stored} onRemoved={() => form.leaveScreen()} />}
      footer={<Button label={t('common.save')} onPress={() => submitTemplate()} />}
    >
      <TwoPane
        primary={
          <>
            <TemplateSummary control={control} draft={draft} />
            {stored?.template.archived && (
              <ListCard>
                <SwitchRow
                  label={t('templates.archivedTitle')}
                  subtitle={t('templates.archivedHint')}
                  isOn={draft.archived}
                  onChange={(archived) => updateDraft({ archived })}
                />
              </ListCard>
            )}
            <Card>
              <FormTextField
                control={control}
                name="text"
                label={t('common.name')}
                placeholder={t('templates.namePlaceholder')}
              />
            </Card>
            <TemplateTimesCard draft={draft} onChange={updateDraft} />
          </>
        }
        secondary={
          <Section title={isTablet ? undefined : t('templates.appearance')}>
            <Card>
              <ColourPicker value={draft.colour} onChange={(colour) => updateDraft({ colour })} />
              <Divider />
              <IconPicker
                colour={draft.colour}
                value={draft.icon}
                onChange={(icon) => updateDraft({ icon })}
              />
            </Card>
          </Section>
        }
      />
      {futureShiftCount !== null && (
        <Dialog
          title={t('templates.futureShifts.title')}
          message={t('templates.futureShifts.message', { count: futureShiftCount })}
          onClose={form.cancelSubmission}
        >
          <Button
            label={t('templates.futureShifts.update', { count: futureShiftCount })}
            onPress={() => submitTemplate('update')}
          />
          <Button
            variant="neutral"
            label={t('templates.futureShifts.keep')}
            onPress={() => submitTemplate('keep')}
          />
          <Button
            variant="text"
            size="small"
            label={t('common.cancel')}
            onPress={form.cancelSubmission}
          />
        </Dialog>
      )}
    </StackScreen>
  );
}
