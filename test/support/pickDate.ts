import { fireEvent, screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import type { LocalDate } from '../../src/domain/time/localDate';
import { flushUpdates, press } from './renderApp';

/** Picks `date` in the `DateField` whose label is `label`. It must be in the month of the field's value. */
export async function pickDate(label: string, date: LocalDate) {
  await press(new RegExp(`^${label}, `));
  // The picker draws its days only after a layout event, which Jest does not send.
  const layout = { x: 0, y: 0, width: 360, height: 400 };
  for (const view of screen.getByLabelText(label).queryAll(({ props }) => props.onLayout)) {
    await fireEvent(view, 'layout', { nativeEvent: { layout } });
  }
  const { year, month, day } = DateTime.fromISO(date);
  await fireEvent.press(
    screen.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`),
  );
  await flushUpdates();
}
