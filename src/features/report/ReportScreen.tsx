import { t } from '../../i18n/translate';
import { TabScreen } from '../../ui/layout/TabScreen';

export function ReportScreen() {
  return <TabScreen title={t('common.tabs.report')}>{null}</TabScreen>;
}
