import { LIMITS } from '../../../domain/records/limits';
import { SHIFT_COLOURS } from '../../../domain/shiftColours';
import { t } from '../../../i18n/translate';
import { IconTile } from '../../../ui/IconTile';
import { ListCard } from '../../../ui/ListCard';
import { ActionRow, ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import { useEditorNavigation } from '../useEditorNavigation';
import { useWorkplaceEditor } from '../useWorkplaceEditor';
import { formatPremiumPay, formatPremiumSchedule } from './premiumTexts';

const KIND_TILES = {
  weekday: { icon: 'calendar-weekend-outline', storedColour: SHIFT_COLOURS.orange.light },
  timeWindow: { icon: 'weather-night', storedColour: SHIFT_COLOURS.teal.light },
  dates: { icon: 'calendar-star', storedColour: SHIFT_COLOURS.purple.light },
} as const;

function getFootnote(count: number): string | undefined {
  if (count === 0) return t('workplaces.premiums.emptyFootnote');
  return count < LIMITS.premiumCount
    ? undefined
    : t('workplaces.premiums.limitFootnote', { count });
}

export function PremiumsSection() {
  const { workplace, rules } = useWorkplaceEditor();
  const formatter = useFormatter();
  const openScreen = useEditorNavigation();
  return (
    <Section title={t('workplaces.premiums.title')} footnote={getFootnote(rules.premiums.length)}>
      <ListCard>
        {rules.premiums.map((premium) => {
          const schedule = formatPremiumSchedule(premium, formatter);
          const pay = formatPremiumPay(premium, workplace.currency, formatter);
          return (
            <ListRow
              key={premium.id}
              title={premium.name}
              subtitle={schedule}
              accessibilityLabel={[premium.name, schedule, pay].join(', ')}
              leading={<IconTile {...KIND_TILES[premium.kind]} />}
              trailing={<Text weight="semibold">{pay}</Text>}
              onPress={() => openScreen('premium', { premiumId: premium.id })}
            />
          );
        })}
        {rules.premiums.length < LIMITS.premiumCount && (
          <ActionRow label={t('workplaces.premiums.add')} onPress={() => openScreen('premium')} />
        )}
      </ListCard>
    </Section>
  );
}
