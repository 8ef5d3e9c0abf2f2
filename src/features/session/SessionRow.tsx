import { router } from 'expo-router';
import type { EndedSession } from '../../domain/pay/payInput';
import type { Shift } from '../../domain/records/shift';
import { findById } from '../../domain/referenceData';
import { DatedRow } from './DatedRow';

interface SessionRowProps {
  session: EndedSession;
  /** The linked shift, if it is among them, gives the row its name and colour. */
  shifts?: readonly Shift[];
  hasChevron?: boolean;
}

/** Opens `session` in the session form. */
export function SessionRow({ session, shifts = [], hasChevron }: SessionRowProps) {
  return (
    <DatedRow
      item={{ ...session, templateId: findById(shifts, session.shiftId)?.templateId ?? null }}
      kind="worked"
      hasChevron={hasChevron}
      onPress={() => router.navigate(`/session/${session.id}`)}
    />
  );
}
