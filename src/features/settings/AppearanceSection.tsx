import { updateDeviceState } from '../../commands/updateDeviceState';
import { APPEARANCES } from '../../domain/deviceState';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { useDeviceState } from '../../state/useSharedData';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';

export function AppearanceSection() {
  const { appearance } = useDeviceState();
  const update = useCommand(updateDeviceState);
  return (
    <Section title={t('settings.appearance.title')}>
      <SegmentedControl
        label={t('settings.appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        value={appearance}
        onChange={(value) => update.run({ appearance: value })}
      />
    </Section>
  );
}
