import { screen } from '@testing-library/react-native';
import { createTestContext, readEntities } from '../support/createTestContext';
import { flushUpdates, launchApp, openTab, press, setNow } from '../support/renderApp';

/**
 * Starts the app in airplane mode. Each fake that stands in for a server reads `isOnline` once per
 * request, and any other request would go through `fetch`.
 */
async function launchOffline() {
  const context = await createTestContext({ now: '2027-01-19 08:55' });
  const recordRequest = jest.fn();
  Object.defineProperty(context.network, 'isOnline', {
    get() {
      recordRequest();
      return false;
    },
  });
  jest.spyOn(globalThis, 'fetch').mockImplementation(() => {
    recordRequest();
    return Promise.reject(new TypeError('Network request failed'));
  });
  await launchApp(context, '/calendar?date=2027-01-19');
  await flushUpdates();
  return { context, recordRequest };
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 8: offline, a shift, a clock in and out and a CSV export succeed without a request', async () => {
  const { context, recordRequest } = await launchOffline();

  await press('Add shift');
  await press('Save shift');
  await openTab('Home');
  await press('Clock In');
  await setNow(context, '2027-01-19 17:00');
  await press('Clock Out');
  await press('Save');
  await openTab('Report');
  await press('Export CSV');

  const [shift] = await readEntities(context, 'Shift');
  expect(await readEntities(context, 'Session')).toMatchObject([
    { state: 'saved', shiftId: shift?.id },
  ]);
  expect(screen.getByLabelText('Scheduled, 8:00')).toBeOnTheScreen();
  expect(context.files.sharedFiles[0]?.content).toMatch(
    /2027-01-19 08:55.*2027-01-19 17:00"?,485,/,
  );
  expect(recordRequest).not.toHaveBeenCalled();
});
