import { t } from '../../i18n/translate';
import { TabScreen } from '../../ui/layout/TabScreen';

export function HomeScreen() {
  return <TabScreen title={t('common.tabs.home')}>{null}</TabScreen>;
}
