import type { ErrorCode } from '@shift-planner/protocol';
import { encodeRecord } from '../../src/domain/records/envelope';
import { SHIFT_COLOURS } from '../../src/domain/shiftColours';
import { fakeServices } from '../preview/devServices';
import { PanelChoice } from './PanelChoice';

const REFUSAL_CODES: Record<string, ErrorCode | null> = {
  Working: null,
  Outage: 'serverUnavailable',
  'Unknown token': 'unauthorized',
  'Account full': 'accountFull',
  Refunded: 'entitlementRevoked',
};

function pushCalendar() {
  const { sync, time, createId } = fakeServices;
  const id = createId();
  const envelope = encodeRecord({
    type: 'CalendarGroup',
    id,
    updatedAt: time.getNow(),
    entity: { id, name: 'From another device', colour: SHIFT_COLOURS.teal.light },
    extraData: null,
  });
  sync.account.push([envelope], sync.account.pull(null).cursor);
}

export function SyncControls() {
  const { sync } = fakeServices;
  return (
    <>
      <PanelChoice
        title="Sync server"
        options={REFUSAL_CODES}
        getValue={() => sync.refusalCode}
        onSelect={(refusalCode) => Object.assign(sync, { refusalCode })}
      />
      <PanelChoice
        title="On another device"
        options={{
          'Add a calendar': pushCalendar,
          'Erase the server’s copy': () => sync.account.erase(),
        }}
        onSelect={(runAction) => runAction()}
      />
    </>
  );
}
