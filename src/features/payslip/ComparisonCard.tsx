import { StyleSheet, View } from 'react-native';
import {
  getEstimatedGross,
  type PayslipComparison,
  type PayslipFigures,
} from '../../domain/payslip/comparePayslip';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import type { PayslipCheck } from '../../queries/getPayslipCheck';
import { useToday } from '../../state/useNow';
import { HeroCard } from '../../ui/Card';
import { Divider } from '../../ui/ListCard';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useFormatter } from '../../ui/useFormatter';
import { OUTCOME_STYLES } from './outcomeStyles';

const NO_VALUE = '–';
/** Keeps each outcome on one line. */
const HEADING_MAX_SCALE = 1.5;
const TABLE_MAX_SCALE = 1.2;

interface ComparisonRowProps {
  label: string;
  payslip: string;
  records: string;
}

function ComparisonRow({ label, payslip, records }: ComparisonRowProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={t('payslip.result.row', { label, payslip, records })}
      style={styles.row}
    >
      <Text variant="caption" color="textSecondary" maxScale={TABLE_MAX_SCALE} style={styles.label}>
        {label}
      </Text>
      {[payslip, records].map((value, index) => (
        <Text
          key={index}
          weight="semibold"
          align="right"
          maxScale={TABLE_MAX_SCALE}
          style={styles.cell}
        >
          {value}
        </Text>
      ))}
    </View>
  );
}

interface ComparisonCardProps {
  check: PayslipCheck;
  /** Both are null until a gross is typed. */
  figures: PayslipFigures | null;
  comparison: PayslipComparison | null;
}

/** It has the same rows before and after typing, so the fields under it do not move. */
export function ComparisonCard({ check, figures, comparison }: ComparisonCardProps) {
  const { workplace, report } = check;
  const { formatMoney } = useFormatter();
  const formatAmount = (amount: string) => formatMoney(amount, workplace.currency);
  const formatTyped = (minutes: number | null = null) =>
    minutes === null ? NO_VALUE : formatHours(minutes);
  const estimate = formatAmount(getEstimatedGross(report));
  const estimateKey = useToday() > report.range.toDate ? 'estimate' : 'estimateSoFar';
  const outcome = comparison && OUTCOME_STYLES[comparison.outcome];
  const leaveMin = comparison?.includedLeaveMin ?? 0;
  const isDifferent = outcome && comparison.outcome !== 'equal';
  const mainFigure = isDifferent ? outcome.sign + formatAmount(comparison.difference) : estimate;

  return (
    <HeroCard>
      <View aria-live="polite">
        <Text variant="caption" color="textSecondary" maxScale={HEADING_MAX_SCALE}>
          {workplace.name}
        </Text>
        <Text variant={mainFigure.length > 10 ? 'title' : 'display'} color={outcome?.color}>
          {mainFigure}
        </Text>
        <Text weight="medium" maxScale={HEADING_MAX_SCALE}>
          {t(`payslip.result.${comparison?.outcome ?? estimateKey}`)}
        </Text>
      </View>
      <Divider />
      <View style={styles.table}>
        <View aria-hidden style={styles.row}>
          <View style={styles.label} />
          {(['payslipColumn', 'recordsColumn'] as const).map((key) => (
            <Text
              key={key}
              variant="caption"
              color="textSecondary"
              align="right"
              maxScale={TABLE_MAX_SCALE}
              style={styles.cell}
            >
              {t(`payslip.result.${key}`)}
            </Text>
          ))}
        </View>
        <ComparisonRow
          label={t('payslip.result.gross')}
          payslip={figures ? formatAmount(figures.grossAmount) : NO_VALUE}
          records={estimate}
        />
        <ComparisonRow
          label={t(leaveMin > 0 ? 'payslip.result.paidWithLeave' : 'common.figures.paid')}
          payslip={formatTyped(figures?.paidMin)}
          records={formatHours(report.totals.paidMin + leaveMin)}
        />
        <ComparisonRow
          label={t('common.figures.overtime')}
          payslip={formatTyped(figures?.overtimeMin)}
          records={formatHours(report.totals.overtimeMin)}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  table: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  label: { flex: 2 },
  cell: { flex: 3 },
});
