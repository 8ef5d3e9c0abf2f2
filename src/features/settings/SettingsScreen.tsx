import { t } from '../../i18n/translate';
import { TabScreen } from '../../ui/layout/TabScreen';
import { TwoPane } from '../../ui/layout/TwoPane';
import { ListCard } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { ReminderSettingsSection } from '../reminders/ReminderSettingsSection';
import { SyncSettingsSection } from '../sync/SyncSettingsSection';
import { ProSettingsCard } from '../upgrade/ProSettingsCard';
import { WearablesSettingsRow } from '../wearables/WearablesSettingsRow';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { PeriodSection } from './PeriodSection';
import { WorkSection } from './WorkSection';

export function SettingsScreen() {
  return (
    <TabScreen title={t('common.tabs.settings')}>
      <TwoPane
        primary={
          <>
            <ProSettingsCard />
            <WorkSection />
            <PeriodSection />
            <ReminderSettingsSection />
          </>
        }
        secondary={
          <>
            <AppearanceSection />
            <Section title={t('settings.devices')}>
              <ListCard>
                <WearablesSettingsRow />
              </ListCard>
            </Section>
            <SyncSettingsSection />
            <DataSection />
          </>
        }
      />
    </TabScreen>
  );
}
