import { getPlannedBreak } from '../../domain/pay/scheduledTime';
import { LIMITS } from '../../domain/records/limits';
import { suggestBreak } from '../../domain/session/editBreaks';
import { isRangeInside } from '../../domain/session/validateSession';
import { getDurationMin, type InstantRange } from '../../domain/time/instant';
import { formatDurationInWords } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { useAppContext } from '../../state/useAppContext';
import { ListCard } from '../../ui/ListCard';
import { ActionRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { BreakRow } from './BreakRow';
import type { SessionFormState } from './useSessionForm';

export function BreaksSection({ form: { draft, shift, changeDraft } }: { form: SessionFormState }) {
  const { createId } = useAppContext();
  const { breaks } = draft;
  const isAtLimit = breaks.length >= LIMITS.breakCount;
  const plannedBreak = shift && breaks.length === 0 ? getPlannedBreak(shift) : null;
  const plannedMin = plannedBreak ? getDurationMin(plannedBreak) : 0;

  function addBreak(range: InstantRange) {
    changeDraft({ breaks: [...breaks, { ...range, id: createId(), paid: false }] });
  }

  return (
    <Section
      title={t('session.breaks.title')}
      footnote={isAtLimit ? t('session.breaks.limit', { count: LIMITS.breakCount }) : undefined}
    >
      <ListCard>
        {breaks.map((item, index) => (
          <BreakRow
            key={item.id}
            item={item}
            number={index + 1}
            draft={draft}
            onChange={(changedItem) =>
              changeDraft({ breaks: breaks.map((other) => (other === item ? changedItem : other)) })
            }
            onRemove={() => changeDraft({ breaks: breaks.filter((other) => other !== item) })}
          />
        ))}
        {plannedBreak && plannedMin < getDurationMin(draft) && (
          <ActionRow
            icon="coffee-outline"
            label={t('session.breaks.addPlanned', { duration: formatDurationInWords(plannedMin) })}
            onPress={() =>
              addBreak(
                isRangeInside(plannedBreak, draft) ? plannedBreak : suggestBreak(draft, plannedMin),
              )
            }
          />
        )}
        {!isAtLimit && (
          <ActionRow
            label={t('session.breaks.add')}
            onPress={() => addBreak(suggestBreak(draft))}
          />
        )}
      </ListCard>
    </Section>
  );
}
