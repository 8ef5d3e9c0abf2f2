import { t } from '../../i18n/translate';
import { TabScreen } from '../../ui/layout/TabScreen';

export function InsightsScreen() {
  return <TabScreen title={t('common.tabs.insights')}>{null}</TabScreen>;
}
