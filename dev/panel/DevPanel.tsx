import { useState } from 'react';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/time/units';
import { useAppContext } from '../../src/state/useAppContext';
import { Icon } from '../../src/ui/Icon';
import { Sheet } from '../../src/ui/overlays/Sheet';
import { RADIUS } from '../../src/ui/theme/metrics';
import { createThemedStyles } from '../../src/ui/theme/theme';
import { Touchable } from '../../src/ui/Touchable';
import { fakeServices, localeOverrides } from '../preview/devServices';
import { loadScenario, SCENARIO_NAMES } from '../scenarios/loadScenario';
import { NotificationControls } from './NotificationControls';
import { PanelChoice } from './PanelChoice';
import { PurchaseControls } from './PurchaseControls';
import { SyncControls } from './SyncControls';
import { WatchControls } from './WatchControls';

const CLOCK_STEPS_MS = {
  '−1 h': -MS_PER_HOUR,
  '+5 min': 5 * MS_PER_MINUTE,
  '+30 min': 30 * MS_PER_MINUTE,
  '+1 h': MS_PER_HOUR,
  '+4 h': 4 * MS_PER_HOUR,
  '+1 day': MS_PER_DAY,
};
const TIMEZONES = ['UTC', 'America/New_York', 'Europe/Berlin', 'Asia/Kolkata', 'Pacific/Auckland'];

const toOptions = (values: string[]) => Object.fromEntries(values.map((value) => [value, value]));

interface DevPanelProps {
  textScale: number;
  onTextScaleChange: (textScale: number) => void;
}

export function DevPanel({ textScale, onTextScaleChange }: DevPanelProps) {
  const styles = useStyles();
  const context = useAppContext();
  const [isOpen, setIsOpen] = useState(false);
  const { time, locale, network, disk } = fakeServices;

  if (!isOpen) {
    return (
      <Touchable label="Dev panel" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon name="wrench-outline" size={12} color="textSecondary" />
      </Touchable>
    );
  }
  return (
    <Sheet title="Dev panel" onClose={() => setIsOpen(false)}>
      <PanelChoice
        title="Replace all data with a sample"
        options={toOptions(SCENARIO_NAMES)}
        onSelect={(name) => void loadScenario(context, name)}
      />
      <PanelChoice
        title="Move the clock"
        options={CLOCK_STEPS_MS}
        onSelect={(stepMs) => time.advanceBy(stepMs)}
      />
      <PanelChoice
        title="Time zone"
        options={toOptions(TIMEZONES)}
        getValue={() => time.getTimezone()}
        onSelect={(timezone) => time.setTimezone(timezone)}
      />
      <PanelChoice
        title="Clock format"
        options={{ '12-hour': false, '24-hour': true }}
        getValue={() => locale.getLocale().uses24HourClock}
        onSelect={(uses24HourClock) => Object.assign(localeOverrides, { uses24HourClock })}
      />
      <PanelChoice
        title="Text size"
        options={{ '100%': 1, '150%': 1.5, '200%': 2 }}
        getValue={() => textScale}
        onSelect={onTextScaleChange}
      />
      <PanelChoice
        title="Network"
        options={{ Online: true, Offline: false }}
        getValue={() => network.isOnline}
        onSelect={(isOnline) => Object.assign(network, { isOnline })}
      />
      <PanelChoice
        title="Disk"
        options={{ 'Has space': false, Full: true }}
        getValue={() => disk.isFull}
        onSelect={(isFull) => Object.assign(disk, { isFull })}
      />
      <NotificationControls />
      <PurchaseControls />
      <SyncControls />
      <WatchControls />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    position: 'absolute',
    top: '62%',
    right: 0,
    width: 16,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.small,
    borderBottomLeftRadius: RADIUS.small,
    backgroundColor: colors.surfaceVariant,
  },
}));
