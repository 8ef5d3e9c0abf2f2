import { useState } from 'react';
import { LIMITS } from '../../../domain/records/limits';
import type { OvertimeTier } from '../../../domain/records/payPolicy';
import { DAYS_PER_WEEK, MINUTES_PER_HOUR } from '../../../domain/time/units';
import { formatHours } from '../../../i18n/durations';
import { t } from '../../../i18n/translate';
import { ListCard } from '../../../ui/ListCard';
import { ActionRow, ListRow } from '../../../ui/ListRow';
import { Dialog } from '../../../ui/overlays/Dialog';
import { Section } from '../../../ui/Section';
import { useFormatter } from '../../../ui/useFormatter';
import { formatMultiplier } from '../payTexts';
import { useWorkplaceEditor } from '../useWorkplaceEditor';
import { getScopeKey, TierForm } from './TierForm';

const NEW_TIER: OvertimeTier = {
  scope: 'day',
  thresholdMin: 12 * MINUTES_PER_HOUR,
  multiplier: '2',
};

function describeTier({ scope, thresholdMin }: OvertimeTier, periodDays: number): string {
  if (scope === 'seventhDay' && thresholdMin === 0) return t('workplaces.tiers.wholeSeventhDay');
  const hours = formatHours(thresholdMin);
  return t(`workplaces.tiers.${getScopeKey(scope, periodDays)}`, { hours });
}

export function TiersSection() {
  const { workplace, rules, updateRules } = useWorkplaceEditor();
  const formatter = useFormatter();
  // The index after the last tier is a new one.
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const closeDialog = () => setOpenIndex(null);
  const { otTiers } = rules;
  const { otPeriodDays } = workplace;

  function replaceTier(index: number, tiers: OvertimeTier[]) {
    closeDialog();
    updateRules({ otTiers: [...otTiers.slice(0, index), ...tiers, ...otTiers.slice(index + 1)] });
  }

  return (
    <Section title={t('workplaces.tiers.title')} footnote={t('workplaces.tiers.footnote')}>
      <ListCard>
        {otTiers.map((tier, index) => (
          <ListRow
            key={index}
            title={describeTier(tier, otPeriodDays)}
            subtitle={
              tier.scope === 'seventhDay' && otPeriodDays !== DAYS_PER_WEEK
                ? t('workplaces.tiers.needsWeek')
                : undefined
            }
            value={formatMultiplier(tier.multiplier, formatter)}
            onPress={() => setOpenIndex(index)}
          />
        ))}
        {otTiers.length < LIMITS.overtimeTierCount && (
          <ActionRow
            label={t('workplaces.tiers.add')}
            onPress={() => setOpenIndex(otTiers.length)}
          />
        )}
      </ListCard>
      {openIndex !== null && (
        <Dialog title={t('workplaces.tiers.dialogTitle')} onClose={closeDialog}>
          <TierForm
            tier={otTiers[openIndex] ?? NEW_TIER}
            periodDays={otPeriodDays}
            onSubmit={(tier) => replaceTier(openIndex, [tier])}
            onRemove={otTiers[openIndex] && (() => replaceTier(openIndex, []))}
            onCancel={closeDialog}
          />
        </Dialog>
      )}
    </Section>
  );
}
