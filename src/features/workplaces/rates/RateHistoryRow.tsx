import type { PayPolicy } from '../../../domain/records/payPolicy';
import { listChangedRules, type PayRules } from '../../../domain/workplaces/payRules';
import { getPolicyOnDate } from '../../../domain/workplaces/policyHistory';
import { t } from '../../../i18n/translate';
import type { IconName } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { useLayout } from '../../../ui/layout/useLayout';
import { ListRow } from '../../../ui/ListRow';
import { useFormatter } from '../../../ui/useFormatter';
import { formatBaseRate } from '../payTexts';
import { Tag } from '../Tag';
import { useWorkplaceEditor } from '../useWorkplaceEditor';

function describeRuleChange(name: keyof PayRules): string {
  if (name === 'premiums') return t('workplaces.history.premiums');
  if (name === 'roundingIntervalMin') return t('workplaces.history.rounding');
  return t('workplaces.history.overtime');
}

function getIcon(policy: PayPolicy, previous: PayPolicy | undefined): IconName {
  if (!previous) return 'flag-outline';
  if (policy.baseRate === previous.baseRate) return 'tune-variant';
  return Number(policy.baseRate) > Number(previous.baseRate) ? 'trending-up' : 'trending-down';
}

export function RateHistoryRow({ policy, onPress }: { policy: PayPolicy; onPress: () => void }) {
  const { workplace, history, today } = useWorkplaceEditor();
  const formatter = useFormatter();
  const { isNarrow } = useLayout();
  const { effectiveFrom, baseRate } = policy;
  const previous = history[history.indexOf(policy) - 1];
  const isCurrent = policy === getPolicyOnDate(history, today);
  const isUpcoming = (effectiveFrom ?? '') > today;
  const dateText = effectiveFrom
    ? t('workplaces.history.from', { date: formatter.formatDate(effectiveFrom, 'dayMonthYear') })
    : t('workplaces.history.first');
  const changeTexts = listChangedRules(previous ?? policy, policy)
    .filter((name) => name !== 'baseRate')
    .map(describeRuleChange);
  const rules = [...new Set(changeTexts)].join(', ');
  const title = formatBaseRate(baseRate, workplace.currency, formatter);
  const lines = rules ? [dateText, t('workplaces.history.changedRules', { rules })] : [dateText];
  const status =
    (isCurrent || isUpcoming) && t(`workplaces.history.${isCurrent ? 'current' : 'upcoming'}`);

  return (
    <ListRow
      title={title}
      subtitle={lines.join('\n')}
      accessibilityLabel={[title, ...lines, status].filter(Boolean).join(', ')}
      leading={
        !isNarrow && (
          <IconTile
            icon={getIcon(policy, previous)}
            color={isCurrent ? 'primary' : 'textSecondary'}
          />
        )
      }
      trailing={status && <Tag isAccent={isCurrent} label={status} />}
      onPress={onPress}
    />
  );
}
