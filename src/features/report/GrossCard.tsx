import { router } from 'expo-router';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Report } from '../../domain/pay/report';
import { findById } from '../../domain/referenceData';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { useAppContext } from '../../state/useAppContext';
import { useReferenceData } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/Card';
import { Divider } from '../../ui/ListCard';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { GrossBreakdown } from './GrossBreakdown';

function openWorkplace(workplaceId: string) {
  router.navigate(`/workplaces/${workplaceId}`);
}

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
      <Button label={t('report.noRate.action')} onPress={() => openWorkplace(workplaceId)} />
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
  const unratedWorkplaces = workplaces.filter(({ id }) =>
    report.missingRateWorkplaceIds.includes(id),
  );
  const earnedPay = report.pay.filter(({ lines }) => lines.length > 0);
  const [firstUnrated] = unratedWorkplaces;
  if (firstUnrated && earnedPay.length === 0) {
    return <NoRateCard paidMin={report.totals.paidMin} workplaceId={firstUnrated.id} />;
  }

  const { currency } =
    findById(workplaces, workplaceId ?? defaultWorkplaceId) ?? locale.getLocale();
  const shownPay = earnedPay.length > 0 ? earnedPay : [{ currency, gross: '0', lines: [] }];
  return (
    <>
      <HeroCard style={styles.card}>
        <Text variant="caption" color="textSecondary">
          {t('report.grossCaption')}
        </Text>
        {shownPay.map((pay, index) => (
          <Fragment key={pay.currency}>
            {index > 0 && (
              <View style={styles.divider}>
                <Divider />
              </View>
            )}
            <GrossBreakdown currency={pay.currency} gross={pay.gross} lines={pay.lines} />
          </Fragment>
        ))}
      </HeroCard>
      {unratedWorkplaces.map(({ id, name }) => (
        <Notice
          key={id}
          tone="warning"
          icon="cash-remove"
          title={t('report.noRate.workplaceTitle', { name })}
          message={t('report.noRate.workplaceMessage')}
        >
          <Button
            variant="tonal"
            size="small"
            label={t('report.noRate.action')}
            accessibilityLabel={t('report.noRate.workplaceAction', { name })}
            onPress={() => openWorkplace(id)}
          />
        </Notice>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  divider: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
});
