import { router } from 'expo-router';
import { SHIFT_COLOURS } from '../../domain/shiftColours';
import { t } from '../../i18n/translate';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

const LINKS = [
  { name: 'workplaces', icon: 'briefcase-outline', colour: SHIFT_COLOURS.indigo },
  { name: 'templates', icon: 'white-balance-sunny', colour: SHIFT_COLOURS.orange },
  { name: 'rotations', icon: 'repeat', colour: SHIFT_COLOURS.teal },
  { name: 'calendars', icon: 'calendar-multiple', colour: SHIFT_COLOURS.purple },
] as const;

export function WorkSection() {
  return (
    <Section title={t('settings.work.title')}>
      <ListCard>
        {LINKS.map(({ name, icon, colour }) => (
          <ListRow
            key={name}
            title={t(`settings.work.${name}`)}
            subtitle={t(`settings.work.${name}Hint`)}
            leading={<IconTile icon={icon} storedColour={colour.light} />}
            onPress={() => router.navigate(`/${name}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
