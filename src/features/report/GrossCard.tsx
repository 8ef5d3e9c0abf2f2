import { router } from 'expo-router';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumBy } from '../../domain/collections';
import type { Report } from '../../domain/pay/report';
import { findById } from '../../domain/referenceData';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { useAppContext } from '../../state/useAppContext';
import { useReferenceData } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/Card';
import { Divider } from '../../ui/ListCard';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { GrossBreakdown } from './GrossBreakdown';
import { MissingRateNotices } from './MissingRateNotices';

/** Keeps the caption on one line, and smaller than the figure, which grows less than it does. */
const MAX_CAPTION_SCALE = 1.35;

function NoRateCard({ paidMin, workplaceId }: { paidMin: number; workplaceId: string }) {
  return (
    <HeroCard>
      <View>
        <Text variant="caption" color="textSecondary">
          {t('report.noRate.caption')}
        </Text>
        <Text variant="display">{formatHours(paidMin)}</Text>
      </View>
      <Text color="textSecondary">{t('report.noRate.message')}</Text>
      <Button
        label={t('report.noRate.action')}
        onPress={() => router.navigate(`/workplaces/${workplaceId}`)}
      />
    </HeroCard>
  );
}

interface GrossCardProps {
  report: Report;
  /** Null is all workplaces. */
  workplaceId: string | null;
}

/** The estimated gross of each currency. Where no row has a rate, it shows the hours instead. */
export function GrossCard({ report, workplaceId }: GrossCardProps) {
  const { workplaces, defaultWorkplaceId } = useReferenceData();
  const { locale } = useAppContext();
  const firstUnrated = workplaces.find(({ id }) => report.missingRateWorkplaceIds.includes(id));
  const earnedPay = report.pay.filter(({ lines }) => lines.length > 0);
  if (firstUnrated && earnedPay.length === 0) {
    return <NoRateCard paidMin={report.totals.paidMin} workplaceId={firstUnrated.id} />;
  }

  const { currency } =
    findById(workplaces, workplaceId ?? defaultWorkplaceId) ?? locale.getLocale();
  const shownPay = earnedPay.length > 0 ? earnedPay : [{ currency, gross: '0', lines: [] }];
  const workplaceCount = sumBy(earnedPay, ({ grossByWorkplace }) => grossByWorkplace.length);
  return (
    <>
      <HeroCard style={styles.card}>
        <Text variant="caption" color="textSecondary" maxScale={MAX_CAPTION_SCALE}>
          {t('report.grossCaption')}
        </Text>
        {shownPay.map((pay, index) => (
          <Fragment key={pay.currency}>
            {index > 0 && (
              <View style={styles.divider}>
                <Divider />
              </View>
            )}
            <GrossBreakdown pay={pay} hasWorkplaceNames={workplaceCount > 1} />
          </Fragment>
        ))}
      </HeroCard>
      <MissingRateNotices workplaceIds={report.missingRateWorkplaceIds} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  divider: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
});
