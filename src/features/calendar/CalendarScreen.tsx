import { t } from '../../i18n/translate';
import { TabScreen } from '../../ui/layout/TabScreen';

export function CalendarScreen() {
  return <TabScreen title={t('common.tabs.calendar')}>{null}</TabScreen>;
}
