import { t } from '../../../i18n/translate';
import { IconTile } from '../../../ui/IconTile';
import { SummaryCard } from '../../../ui/SummaryCard';
import { useFormatter } from '../../../ui/useFormatter';
import { formatBaseRate } from '../payTexts';
import { useWorkplaceEditor } from '../useWorkplaceEditor';
import { describeCurrentRate } from './describeCurrentRate';

export function RateSummary() {
  const { workplace, history, storedRules, today } = useWorkplaceEditor();
  const formatter = useFormatter();
  const { name, colour, currency } = workplace;
  return (
    <SummaryCard
      badge={<IconTile icon="briefcase-outline" storedColour={colour} />}
      title={name}
      subtitle={t('workplaces.history.currentRate')}
      figure={formatBaseRate(storedRules.baseRate, currency, formatter)}
      caption={describeCurrentRate(history, today, currency, formatter)}
    />
  );
}
