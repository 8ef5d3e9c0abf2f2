import { useState } from 'react';
import type { Rotation } from '../../domain/records/rotation';
import type { PatternName } from '../../domain/roster/rotationPatterns';
import { t } from '../../i18n/translate';
import { useToday } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { StackScreen } from '../../ui/layout/StackScreen';
import { TwoPane } from '../../ui/layout/TwoPane';
import { useLayout } from '../../ui/layout/useLayout';
import { Section } from '../../ui/Section';
import { CycleCard } from './CycleCard';
import { CycleTemplatesSection } from './CycleTemplatesSection';
import { PatternChips } from './PatternChips';
import { RotationDetailsSection } from './RotationDetailsSection';
import { getPatternChanges, listNewTemplates, listTemplateChoices } from './rotationDraft';
import { RotationMenu } from './RotationMenu';
import { RotationPreview } from './RotationPreview';
import { ScheduleCard } from './ScheduleCard';
import { TodaySheet } from './TodaySheet';
import { useRotationForm } from './useRotationForm';

interface RotationEditorProps {
  stored?: Rotation;
  initialPattern?: PatternName;
}

export function RotationEditor({ stored, initialPattern }: RotationEditorProps) {
  const today = useToday();
  const { isTablet } = useLayout();
  const referenceData = useReferenceData();
  const form = useRotationForm(stored, initialPattern);
  const [isAskingToday, setIsAskingToday] = useState(initialPattern !== undefined);
  const { draft, updateDraft, errorCode } = form;
  const choices = listTemplateChoices(draft, referenceData);
  const draftProps = { draft, onChange: updateDraft };
  const templatesSection = <CycleTemplatesSection {...draftProps} templates={choices} />;
  // The times of a new template are a guess, which the user should see before the preview.
  const showsTemplatesFirst = isTablet || listNewTemplates(draft).length > 0;

  function selectPattern(patternName: PatternName | null) {
    updateDraft(
      patternName ? getPatternChanges(draft, patternName, referenceData) : { patternName },
    );
    setIsAskingToday(patternName !== null);
  }

  return (
    <StackScreen
      isWide
      title={t('rotations.editorTitle')}
      action={stored && <RotationMenu rotation={stored} onRemoved={() => form.leaveScreen()} />}
      footer={
        <Button
          label={form.submitLabel}
          isLoading={form.isGenerating}
          onPress={form.submitRotation}
        />
      }
    >
      <PatternChips
        firstPattern={initialPattern}
        value={draft.patternName}
        onChange={selectPattern}
      />
      <TwoPane
        primary={
          <>
            <Section title={isTablet ? t('rotations.cycle.sectionTitle') : undefined}>
              <CycleCard
                {...draftProps}
                templates={choices}
                today={today}
                hasError={form.isSubmitted && errorCode === 'noShifts'}
              />
            </Section>
            <ScheduleCard
              {...draftProps}
              today={today}
              hasEndError={errorCode === 'endsBeforeStart'}
              onAskToday={() => setIsAskingToday(true)}
            />
            {showsTemplatesFirst && templatesSection}
          </>
        }
        secondary={
          <>
            <RotationPreview
              draft={draft}
              templates={choices}
              today={today}
              footnote={form.skippedNote}
            />
            {!showsTemplatesFirst && templatesSection}
            <RotationDetailsSection form={form} today={today} />
          </>
        }
      />
      {isAskingToday && (
        <TodaySheet
          {...draftProps}
          templates={choices}
          today={today}
          onClose={() => setIsAskingToday(false)}
        />
      )}
    </StackScreen>
  );
}
