import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from '../support/renderApp';

/** By label, because a query by role and name takes seconds over three months of days. */
export async function pressLabel(label: string | RegExp) {
  await fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}

export function getDay(dayOfMonth: number, month = 'January') {
  return screen.getByLabelText(new RegExp(`^\\w+day, ${month} ${dayOfMonth}, `));
}
