import { StyleSheet, View } from 'react-native';
import type { PayInterval, SessionEstimate } from '../../domain/pay/estimateSession';
import { findById } from '../../domain/referenceData';
import type { SessionDraft } from '../../domain/session/sessionDraft';
import { DAYS_PER_WEEK } from '../../domain/time/units';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { getPayColor } from './payColors';
import { PayIntervalRow } from './PayIntervalRow';
import { PayLines } from './PayLines';

interface PayExplanationProps {
  session: SessionDraft;
  estimate: SessionEstimate;
}

/** Which hours earn which rate, and why. It renders nothing without a rate or overtime to explain. */
export function PayExplanation({ session, estimate }: PayExplanationProps) {
  const theme = useTheme();
  const { formatMoney } = useFormatter();
  const workplace = findById(useReferenceData().workplaces, session.workplaceId);
  const { intervals, lines, currency, gross, isRateMissing } = estimate;
  if (lines.length === 0 && estimate.minutes.overtimeMin === 0) return null;

  const footnotes = [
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
            <PayLines lines={lines} currency={currency} />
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

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
