import type { Report } from '../../domain/pay/report';
import { t } from '../../i18n/translate';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/theme';
import { getPayColor } from '../payExplanation/payColors';
import { PayLineRow } from '../payExplanation/PayLineRow';

/** The hours × rate lines, to hold beside those of the payslip. */
export function EstimateSection({ report }: { report: Report }) {
  const theme = useTheme();
  const [pay] = report.pay;
  return (
    <Section title={t('payslip.estimate.title')}>
      <Card>
        {pay?.lines.map((line, index) => (
          <PayLineRow
            key={index}
            line={line}
            currency={pay.currency}
            color={getPayColor(line, pay.lines, theme)}
          />
        ))}
        {!pay?.lines.length && <Text color="textSecondary">{t('payslip.estimate.empty')}</Text>}
      </Card>
    </Section>
  );
}
