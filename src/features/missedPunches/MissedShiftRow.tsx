import { router } from 'expo-router';
import { View } from 'react-native';
import type { Shift } from '../../domain/records/shift';
import { DatedRow } from '../session/DatedRow';
import { MissedShiftButtons } from './MissedShiftButtons';
import type { MissedShifts } from './useMissedShifts';

/** Pressing the shift itself opens the session form, for other times than the planned ones. */
export function MissedShiftRow({ shift, missed }: { shift: Shift; missed: MissedShifts }) {
  return (
    <View>
      <DatedRow
        hasChevron
        item={shift}
        kind="planned"
        onPress={() => router.navigate({ pathname: '/session/new', params: { shiftId: shift.id } })}
      />
      <MissedShiftButtons shift={shift} missed={missed} />
    </View>
  );
}
