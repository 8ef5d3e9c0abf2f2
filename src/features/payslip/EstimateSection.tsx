import type { Report } from '../../domain/pay/report';
import { t } from '../../i18n/translate';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { PayLines } from '../payExplanation/PayLines';

/** The hours × rate lines, to hold beside those of the payslip. */
export function EstimateSection({ report }: { report: Report }) {
  const [pay] = report.pay;
  return (
    <Section title={t('payslip.estimate.title')}>
      <Card>
        {pay && pay.lines.length > 0 ? (
          <PayLines lines={pay.lines} currency={pay.currency} />
        ) : (
          <Text color="textSecondary">{t('payslip.estimate.empty')}</Text>
        )}
      </Card>
    </Section>
  );
}
