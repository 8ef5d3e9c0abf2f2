import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { Workplace } from '../../domain/records/workplace';
import { DAYS_PER_WEEK } from '../../domain/time/units';
import type { PayRules } from '../../domain/workplaces/payRules';
import { getPolicyHistory, getPolicyOnDate } from '../../domain/workplaces/policyHistory';
import { formatHours } from '../../i18n/durations';
import type { Formatter } from '../../i18n/formatter';
import { t } from '../../i18n/translate';
import { useToday } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { IconTile } from '../../ui/IconTile';
import { useLayout } from '../../ui/layout/useLayout';
import { LinkCard } from '../../ui/LinkCard';
import { Text } from '../../ui/Text';
import { useFormatter } from '../../ui/useFormatter';
import { formatBaseRate } from './payTexts';
import { formatPremiumPay } from './premiums/premiumTexts';
import { Tag } from './Tag';

function listThresholdTexts(rules: PayRules, dayCount: number): string[] {
  const periodKey = dayCount === DAYS_PER_WEEK ? 'weekly' : 'period';
  const thresholds = [
    { key: 'daily', thresholdMin: rules.dailyOTThresholdMin },
    { key: periodKey, thresholdMin: rules.weeklyOTThresholdMin },
  ] as const;
  return thresholds.flatMap(({ key, thresholdMin }) =>
    thresholdMin === null
      ? []
      : t(`workplaces.list.${key}`, { hours: formatHours(thresholdMin), days: dayCount }),
  );
}

function listRuleTexts(rules: PayRules, workplace: Workplace, formatter: Formatter): string[] {
  const thresholds = listThresholdTexts(rules, workplace.otPeriodDays).join(', ');
  const premiumTexts = rules.premiums.map(
    (premium) => `${premium.name} ${formatPremiumPay(premium, workplace.currency, formatter)}`,
  );
  if (thresholds) return [t('workplaces.list.overtime', { thresholds }), ...premiumTexts];
  return rules.otTiers.length > 0
    ? premiumTexts
    : [t('workplaces.list.noOvertime'), ...premiumTexts];
}

export function WorkplaceCard({ workplace }: { workplace: Workplace }) {
  const formatter = useFormatter();
  const { isLargeText } = useLayout();
  const { id, name, colour, currency, archived } = workplace;
  const policy = getPolicyOnDate(getPolicyHistory(useReferenceData().payPolicies, id), useToday());
  const rate = formatBaseRate(policy.baseRate, currency, formatter);
  const hasRate = policy.baseRate !== null;
  const tags = archived ? [] : listRuleTexts(policy, workplace, formatter);

  return (
    <LinkCard
      label={[name, hasRate ? `${rate} ${t('workplaces.perHour')}` : rate, ...tags].join(', ')}
      onPress={() => router.navigate(`/workplaces/${id}`)}
      leading={
        !isLargeText && (
          <IconTile
            icon={archived ? 'archive-outline' : 'briefcase-outline'}
            storedColour={colour}
            size={48}
          />
        )
      }
      titles={
        <>
          <Text weight="semibold">{name}</Text>
          <Text
            variant={hasRate ? 'figure' : 'body'}
            color={hasRate || archived ? 'text' : 'statusBreak'}
          >
            {rate}
            {hasRate && <Text color="textSecondary"> {t('workplaces.perHour')}</Text>}
          </Text>
        </>
      }
    >
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag, index) => (
            <Tag key={index} label={tag} />
          ))}
        </View>
      )}
    </LinkCard>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
