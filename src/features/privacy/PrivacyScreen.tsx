import { Platform } from 'react-native';
import { updateDeviceState } from '../../commands/updateDeviceState';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { useDeviceState } from '../../state/useSharedData';
import { HeroCard } from '../../ui/Card';
import { SwitchRow } from '../../ui/fields/Switch';
import { IconTile } from '../../ui/IconTile';
import { LandscapeTwoPane } from '../../ui/layout/LandscapeTwoPane';
import { StackScreen } from '../../ui/layout/StackScreen';
import { useLayout } from '../../ui/layout/useLayout';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const TOPIC_ICONS = {
  records: 'cellphone-lock',
  wearables: 'watch-variant',
  androidWearables: 'watch-variant',
  deviceBackup: 'cloud-lock-outline',
  files: 'file-export-outline',
  purchase: 'receipt-text-outline',
  sync: 'cloud-sync-outline',
} as const;

function TopicSection({ title, topics }: { title: string; topics: (keyof typeof TOPIC_ICONS)[] }) {
  return (
    <Section title={title}>
      <ListCard>
        {topics.map((topic) => (
          <ListRow
            key={topic}
            title={t(`privacy.topics.${topic}.title`)}
            subtitle={t(`privacy.topics.${topic}.text`)}
            leading={<IconTile icon={TOPIC_ICONS[topic]} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function CrashReportSection() {
  const { crashReportsEnabled } = useDeviceState();
  const update = useCommand(updateDeviceState);
  return (
    <Section footnote={t('privacy.crashReportsHint')}>
      <ListCard>
        <SwitchRow
          label={t('privacy.crashReports')}
          leading={<IconTile icon="bug-outline" />}
          isOn={crashReportsEnabled}
          onChange={(isOn) => update.run({ crashReportsEnabled: isOn })}
        />
      </ListCard>
    </Section>
  );
}

export function PrivacyScreen() {
  const { isTabletLandscape } = useLayout();
  const wearablesTopic = Platform.OS === 'android' ? 'androidWearables' : 'wearables';
  return (
    <StackScreen title={t('privacy.title')} isWide={isTabletLandscape}>
      <HeroCard>
        <IconTile icon="shield-lock-outline" color="statusRunning" size={56} />
        <Text role="heading" variant="title">
          {t('privacy.headline')}
        </Text>
        <Text color="textSecondary">{t('privacy.summary')}</Text>
      </HeroCard>
      <LandscapeTwoPane
        primary={
          <TopicSection
            title={t('privacy.onDevice')}
            topics={['records', wearablesTopic, 'deviceBackup']}
          />
        }
        secondary={
          <>
            <TopicSection title={t('privacy.offDevice')} topics={['files', 'purchase', 'sync']} />
            <CrashReportSection />
          </>
        }
      />
    </StackScreen>
  );
}
