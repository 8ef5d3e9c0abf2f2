import { useState } from 'react';
import { t } from '../../../i18n/translate';
import { SwitchRow } from '../../../ui/fields/Switch';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import type { PremiumForm } from './usePremiumForm';

const FLAGS = ['isAdditive', 'replacesOvertime', 'extendsOnMajority'] as const;

/** Collapsed until the user opens it, unless a flag is set. */
export function PremiumFlagsSection({ form: { premium, updateOptions } }: { form: PremiumForm }) {
  const [isExpanded, setIsExpanded] = useState(FLAGS.some((flag) => premium[flag]));
  // Flat premiums always add.
  const flags = FLAGS.filter((flag) => flag !== 'isAdditive' || premium.mode === 'multiplier');

  if (!isExpanded) {
    return (
      <ListCard>
        <ListRow
          title={t('workplaces.rules.title')}
          subtitle={t('workplaces.premiums.flagsHint')}
          onPress={() => setIsExpanded(true)}
        />
      </ListCard>
    );
  }
  return (
    <Section title={t('workplaces.rules.title')}>
      <ListCard>
        {flags.map((flag) => (
          <SwitchRow
            key={flag}
            label={t(`workplaces.premiums.flags.${flag}.label`)}
            subtitle={t(`workplaces.premiums.flags.${flag}.hint`)}
            isOn={premium[flag]}
            onChange={(isOn) => updateOptions({ [flag]: isOn })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
