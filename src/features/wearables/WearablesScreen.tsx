import { router } from 'expo-router';
import { Platform } from 'react-native';
import { t } from '../../i18n/translate';
import { useDeviceState } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { LandscapeTwoPane } from '../../ui/layout/LandscapeTwoPane';
import { StackScreen } from '../../ui/layout/StackScreen';
import { useLayout } from '../../ui/layout/useLayout';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { AccessLabel } from './AccessLabel';
import { NumberedSteps } from './NumberedSteps';
import { WearablesIllustration } from './WearablesIllustration';

const WIDGETS = [
  { key: 'nextShift', icon: 'calendar-clock-outline', needsPro: false },
  { key: 'timer', icon: 'timer-outline', needsPro: true },
  { key: 'week', icon: 'calendar-week-outline', needsPro: true },
] as const satisfies { key: string; icon: IconName; needsPro: boolean }[];

export function WearablesScreen() {
  const { proUnlocked } = useDeviceState();
  const { isTabletLandscape } = useLayout();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const texts = t(`wearables.guide.${platform}`, { returnObjects: true });
  const openUpgrade = () =>
    router.navigate({ pathname: '/upgrade', params: { next: '/wearables' } });

  return (
    <StackScreen
      isWide={isTabletLandscape}
      title={t('wearables.guide.title')}
      footer={!proUnlocked && <Button label={t('wearables.guide.unlock')} onPress={openUpgrade} />}
    >
      <WearablesIllustration />
      <LandscapeTwoPane
        primary={
          <>
            <Section title={t('wearables.guide.widgets')}>
              <ListCard>
                {WIDGETS.map(({ key, icon, needsPro }) => (
                  <ListRow
                    key={key}
                    title={t(`wearables.widgets.${key}.title`)}
                    subtitle={t(`wearables.widgets.${key}.description`)}
                    leading={<IconTile icon={icon} />}
                    trailing={!proUnlocked && <AccessLabel needsPro={needsPro} />}
                  />
                ))}
              </ListCard>
            </Section>
            <Section title={t('wearables.guide.addWidget')}>
              <ListCard>
                <NumberedSteps steps={texts.widgetSteps} />
              </ListCard>
            </Section>
          </>
        }
        secondary={
          <Section title={t('wearables.guide.watch')} footnote={t('wearables.guide.watchFootnote')}>
            <ListCard>
              <ListRow
                title={texts.watch}
                subtitle={t('wearables.guide.watchDescription')}
                leading={<IconTile icon="watch" />}
                trailing={!proUnlocked && <AccessLabel needsPro />}
              />
              <NumberedSteps steps={texts.watchSteps} />
            </ListCard>
          </Section>
        }
      />
    </StackScreen>
  );
}
