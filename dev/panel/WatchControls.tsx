import { MS_PER_HOUR } from '../../src/domain/time/units';
import { CLOCK_ACTIONS, type ClockAction } from '../../src/domain/wearables/watchCommand';
import { t } from '../../src/i18n/translate';
import { fakeServices } from '../preview/devServices';
import { PanelChoice } from './PanelChoice';

const ACTIONS_BY_LABEL = Object.fromEntries(
  CLOCK_ACTIONS.map((action) => [t(`wearables.actions.${action}`), action]),
);

function deliverCommand(action: ClockAction, delayMs: number) {
  const { watch, time, createId } = fakeServices;
  const command = { version: 1, id: createId(), action, tappedAt: time.getNow() - delayMs };
  watch.deliverCommands([command]);
}

export function WatchControls() {
  return (
    <>
      <PanelChoice
        title="Watch punch"
        options={ACTIONS_BY_LABEL}
        onSelect={(action) => deliverCommand(action, 0)}
      />
      <PanelChoice
        title="Watch punch from an hour ago"
        options={ACTIONS_BY_LABEL}
        onSelect={(action) => deliverCommand(action, MS_PER_HOUR)}
      />
    </>
  );
}
