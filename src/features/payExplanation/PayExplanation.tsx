import { StyleSheet, View } from 'react-native';
import type { PayInterval } from '../../domain/pay/estimateSession';
import { findById } from '../../domain/referenceData';
import { getDurationMin, truncateToMinute } from '../../domain/time/instant';
import { DAYS_PER_WEEK } from '../../domain/time/units';
import { t } from '../../i18n/translate';
import { getSessionPay, type SessionPay } from '../../queries/getSessionPay';
import { useAppQuery } from '../../state/useAppQuery';
import { useReferenceData } from '../../state/useSharedData';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/ListCard';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { getPayColor } from './payColors';
import { PayIntervalRow } from './PayIntervalRow';
import { PayLineRow } from './PayLineRow';
import { ProportionBar } from './ProportionBar';

function ExplanationCard({ session, estimate }: SessionPay) {
  const theme = useTheme();
  const { formatMoney, formatTimeRange } = useFormatter();
  const workplace = findById(useReferenceData().workplaces, session.workplaceId);
  const { intervals, lines, currency, gross, isRateMissing } = estimate;
  const isAdjusted =
    estimate.startAt !== truncateToMinute(session.startAt) ||
    estimate.endAt !== truncateToMinute(session.endAt ?? estimate.endAt);
  const footnotes = [
    isAdjusted && t('report.explanation.rounded', { times: formatTimeRange(estimate) }),
    session.rateOverride !== null && t('report.explanation.ownRate'),
    isRateMissing && t('report.explanation.noRate'),
  ];

  function getIntervalColor({ rate, overtimeTier, premiumNames: [name] }: PayInterval): string {
    if (rate === null) return theme.colors.divider;
    const straightKind = name === undefined ? 'base' : 'premium';
    return getPayColor(
      { kind: overtimeTier ? 'overtime' : straightKind, name: name ?? null },
      lines,
      theme,
    );
  }

  return (
    <Section
      title={t('report.explanation.title')}
      footnote={footnotes.filter(Boolean).join(' ') || undefined}
    >
      <Card>
        {intervals.length === 0 && (
          <Text color="textSecondary">{t('report.explanation.noMinutes')}</Text>
        )}
        {intervals.length > 1 && (
          <ProportionBar
            parts={intervals.map((interval) => ({
              weight: getDurationMin(interval),
              color: getIntervalColor(interval),
            }))}
          />
        )}
        {intervals.map((interval) => (
          <PayIntervalRow
            key={interval.startAt}
            interval={interval}
            currency={isRateMissing ? null : currency}
            periodDays={workplace?.otPeriodDays ?? DAYS_PER_WEEK}
            color={getIntervalColor(interval)}
          />
        ))}
        {lines.length > 0 && (
          <>
            <Divider />
            {lines.map((line, index) => (
              <PayLineRow
                key={index}
                line={line}
                currency={currency}
                color={getPayColor(line, lines, theme)}
              />
            ))}
            <View style={styles.total}>
              <Text weight="semibold">{t('report.explanation.total')}</Text>
              <Text variant="figure">{formatMoney(gross, currency)}</Text>
            </View>
          </>
        )}
      </Card>
    </Section>
  );
}

/** How the stored version of a saved session was paid. It renders nothing for any other session. */
export function PayExplanation({ sessionId }: { sessionId: string }) {
  const query = useAppQuery(['sessionPay', sessionId], (context) =>
    getSessionPay(context, sessionId),
  );
  return <QueryView query={query}>{(pay) => pay && <ExplanationCard {...pay} />}</QueryView>;
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
