import { readClockState } from '../database/clockState';
import { readDeviceState } from '../database/deviceState';
import { SNAPSHOT_VERSION, type Snapshot } from '../domain/wearables/snapshot';
import { createFormatter } from '../i18n/formatter';
import type { AppContext } from '../services/services';
import { readReferenceData } from './getReferenceData';
import { createTimerCard, readWatchData } from './snapshot/clockCards';
import { createLockedCard } from './snapshot/messageCards';
import { readNextShiftTimeline } from './snapshot/nextShiftTimeline';
import { readWeekTimeline } from './snapshot/weekTimeline';

/** One read, so that the clock state and the acknowledged command ids agree. */
export function getSnapshot({ database, time, locale }: AppContext): Promise<Snapshot> {
  return database.read(async (reader) => {
    const now = time.getNow();
    const formatter = createFormatter(locale.getLocale(), time.getTimezone());
    const input = { now, formatter, referenceData: await readReferenceData(reader) };
    const { proUnlocked: isPro } = await readDeviceState(reader);
    const { activeSession } = await readClockState(reader);
    return {
      version: SNAPSHOT_VERSION,
      publishedAt: now,
      isPro,
      nextShift: await readNextShiftTimeline(reader, input),
      timer: isPro ? createTimerCard(activeSession, formatter) : createLockedCard('timer'),
      week: isPro
        ? await readWeekTimeline(reader, input)
        : [{ fromAt: now, card: createLockedCard('week') }],
      watch: await readWatchData(reader, activeSession, formatter),
    };
  });
}
