import { useState } from 'react';
import { View } from 'react-native';
import type { Template } from '../../domain/records/template';
import { STARTER_KINDS } from '../../domain/roster/starterTemplates';
import { changeStartTime, isOvernight } from '../../domain/roster/templateShift';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { FieldRow } from '../../ui/fields/FieldRow';
import { TimeField } from '../../ui/fields/TimeField';
import { WorkplaceRow } from '../../ui/fields/WorkplaceRow';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import { Section } from '../../ui/Section';
import { TemplateBadge } from '../templates/TemplateBadge';
import { useTemplateDescriber } from '../templates/useTemplateDescriber';
import { listNewTemplates, type DraftProps } from './rotationDraft';

interface StarterTimesRowProps {
  starter: Template;
  onChange: (starter: Template) => void;
}

function StarterTimesRow({ starter, onChange }: StarterTimesRowProps) {
  const { name } = starter;
  return (
    <FieldRow label={t('rotations.shifts.times')}>
      <TimeField
        label={t('rotations.shifts.startTime', { name })}
        value={starter.startTime}
        onChange={(startTime) => onChange({ ...starter, ...changeStartTime(starter, startTime) })}
      />
      <TimeField
        label={t('rotations.shifts.endTime', { name })}
        value={starter.endTime}
        isNextDay={isOvernight(starter)}
        onChange={(endTime) => onChange({ ...starter, endTime })}
      />
    </FieldRow>
  );
}

/** The cycle's templates. Each can be replaced on all of its days, and an unsaved one retimed. */
export function CycleTemplatesSection({
  draft,
  onChange,
  templates,
}: DraftProps & { templates: readonly Template[] }) {
  const { workplaces } = useReferenceData();
  const describeTemplate = useTemplateDescriber();
  const [replacedTemplate, setReplacedTemplate] = useState<Template | null>(null);
  const { days, starters } = draft;
  const usedTemplates = templates.filter(({ id }) => days.includes(id));
  if (usedTemplates.length === 0) return null;
  const hasNewTemplates = listNewTemplates(draft).length > 0;
  const hasWorkplaceChoice = workplaces.filter(({ archived }) => !archived).length > 1;

  return (
    <Section
      title={t('rotations.shifts.title')}
      footnote={hasNewTemplates ? t('rotations.shifts.newFootnote') : undefined}
    >
      <ListCard>
        {usedTemplates.map((template) => {
          const kind = STARTER_KINDS.find((candidate) => starters[candidate].id === template.id);
          return (
            <View key={template.id}>
              <ListRow
                title={template.name}
                subtitle={kind ? undefined : describeTemplate(template)}
                leading={<TemplateBadge template={template} />}
                value={t('rotations.shifts.dayCount', {
                  count: days.filter((id) => id === template.id).length,
                })}
                onPress={() => setReplacedTemplate(template)}
              />
              {kind && (
                <StarterTimesRow
                  starter={template}
                  onChange={(starter) => onChange({ starters: { ...starters, [kind]: starter } })}
                />
              )}
            </View>
          );
        })}
        {hasNewTemplates && hasWorkplaceChoice && (
          <WorkplaceRow
            workplaces={workplaces}
            value={draft.starterWorkplaceId}
            onChange={(starterWorkplaceId) => onChange({ starterWorkplaceId })}
          />
        )}
      </ListCard>
      {replacedTemplate && (
        <OptionSheet
          label={t('rotations.shifts.replace', { name: replacedTemplate.name })}
          options={templates.map((template) => ({
            value: template.id,
            label: template.name,
            description: describeTemplate(template),
            leading: <TemplateBadge template={template} />,
          }))}
          value={replacedTemplate.id}
          onChange={(newId) =>
            onChange({ days: days.map((id) => (id === replacedTemplate.id ? newId : id)) })
          }
          onClose={() => setReplacedTemplate(null)}
        />
      )}
    </Section>
  );
}
