import { useState } from 'react';
import { View } from 'react-native';
import type { Template } from '../../domain/records/template';
import { STARTER_KINDS } from '../../domain/roster/starterTemplates';
import { changeStartTime, isOvernight } from '../../domain/roster/templateShift';
import { formatTemplateTimes } from '../../i18n/templateText';
import { t } from '../../i18n/translate';
import { FieldRow } from '../../ui/fields/FieldRow';
import { TimeField } from '../../ui/fields/TimeField';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import { Section } from '../../ui/Section';
import { useFormatter } from '../../ui/useFormatter';
import { TemplateBadge } from '../templates/TemplateBadge';
import { toGenerationRequest, type DraftProps } from './rotationDraft';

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
  const formatter = useFormatter();
  const [replaced, setReplaced] = useState<Template | null>(null);
  const { days, starters } = draft;
  const usedTemplates = templates.filter(({ id }) => days.includes(id));
  if (usedTemplates.length === 0) return null;
  const hasNewTemplates = toGenerationRequest(draft).newTemplates.length > 0;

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
                subtitle={kind ? undefined : formatTemplateTimes(template, formatter)}
                leading={<TemplateBadge template={template} />}
                value={t('rotations.shifts.dayCount', {
                  count: days.filter((id) => id === template.id).length,
                })}
                onPress={() => setReplaced(template)}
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
      </ListCard>
      {replaced && (
        <OptionSheet
          label={t('rotations.shifts.replace', { name: replaced.name })}
          options={templates.map((template) => ({
            value: template.id,
            label: template.name,
            description: formatTemplateTimes(template, formatter),
            leading: <TemplateBadge template={template} />,
          }))}
          value={replaced.id}
          onChange={(newId) =>
            onChange({ days: days.map((id) => (id === replaced.id ? newId : id)) })
          }
          onClose={() => setReplaced(null)}
        />
      )}
    </Section>
  );
}
