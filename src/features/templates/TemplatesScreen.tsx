import { router } from 'expo-router';
import type { Template } from '../../domain/records/template';
import { listActiveTemplates } from '../../domain/roster/listActiveTemplates';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { StackScreen } from '../../ui/layout/StackScreen';
import { TwoPane } from '../../ui/layout/TwoPane';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { StarterTemplatesOffer } from './StarterTemplatesOffer';
import { TemplateBadge } from './TemplateBadge';
import { TemplateTimeline } from './TemplateTimeline';
import { useTemplateDescriber } from './useTemplateDescriber';

function openEditor(id: string) {
  router.navigate({ pathname: '/templates/[id]', params: { id } });
}

function TemplateList({ templates }: { templates: readonly Template[] }) {
  const describeTemplate = useTemplateDescriber();
  return (
    <ListCard>
      {templates.map((template) => (
        <ListRow
          key={template.id}
          title={template.name}
          subtitle={describeTemplate(template)}
          leading={<TemplateBadge template={template} />}
          onPress={() => openEditor(template.id)}
        />
      ))}
    </ListCard>
  );
}

export function TemplatesScreen() {
  const referenceData = useReferenceData();
  const activeTemplates = listActiveTemplates(referenceData);
  const archivedTemplates = referenceData.templates.filter(
    (template) => !activeTemplates.includes(template),
  );
  const hasActiveTemplates = activeTemplates.length > 0;
  const archivedSection = archivedTemplates.length > 0 && (
    <Section title={t('templates.archivedTitle')} footnote={t('templates.archivedFootnote')}>
      <TemplateList templates={archivedTemplates} />
    </Section>
  );

  return (
    <StackScreen
      isWide={hasActiveTemplates}
      isCentered={referenceData.templates.length === 0}
      title={t('templates.title')}
      footer={
        <Button
          icon="plus"
          variant={hasActiveTemplates ? 'primary' : 'tonal'}
          label={t('templates.add')}
          onPress={() => openEditor('new')}
        />
      }
    >
      {hasActiveTemplates ? (
        <TwoPane
          primary={
            <Section title={t('templates.listTitle')}>
              <TemplateList templates={activeTemplates} />
            </Section>
          }
          secondary={
            <>
              <TemplateTimeline templates={activeTemplates} />
              {archivedSection}
            </>
          }
        />
      ) : (
        <>
          <EmptyState
            icon="gesture-tap"
            title={t('templates.emptyTitle')}
            message={t('templates.emptyMessage')}
          >
            <StarterTemplatesOffer />
          </EmptyState>
          {archivedSection}
        </>
      )}
    </StackScreen>
  );
}
