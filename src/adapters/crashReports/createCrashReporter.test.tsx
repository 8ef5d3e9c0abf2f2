import { flush } from '@sentry/core';
import { createCrashReporter } from './createCrashReporter';

/** A reporter on the real SDK, whose requests are recorded and not sent. */
function createRecordedReporter() {
  const envelopes: string[] = [];
  const reporter = createCrashReporter('https://key@127.0.0.1/1', async (_url, request) => {
    envelopes.push(String(request?.body));
    return new Response();
  });
  async function reportError(error: Error) {
    reporter.reportError(error);
    await flush();
  }
  return { reporter, reportError, envelopes };
}

function buildPrivateError(bundlePath = '/private/var/ShiftPlanner.app/main.jsbundle') {
  const error = new TypeError('Failed query\nparams: Riverside Hospital,38.57');
  error.stack = `${error.message}\n    at handover with Ward 9 (Ward 9:1:1)\n    at saveSession (address at ${bundlePath}:1:4096)`;
  return error;
}

/** An envelope's lines are its header, the item's header and the event. */
function parseEvent(envelope: string) {
  return JSON.parse(envelope.split('\n')[2]);
}

afterEach(() => {
  delete globalThis.HermesInternal;
});

test('a crash event holds no workplace name, note or rate', async () => {
  const { reporter, reportError, envelopes } = createRecordedReporter();
  await reporter.setEnabled(true);

  await reportError(buildPrivateError());

  expect(envelopes).toEqual([expect.not.stringMatching(/Riverside|Ward 9|38\.57/)]);
});

test.each([
  ['/private/var/ShiftPlanner.app/main.jsbundle', 'app:///main.jsbundle'],
  ['index.android.bundle', 'app:///index.android.bundle'],
])('a crash event holds the error type and the position in %s', async (bundlePath, filename) => {
  const { reporter, reportError, envelopes } = createRecordedReporter();
  await reporter.setEnabled(true);

  await reportError(buildPrivateError(bundlePath));

  expect(parseEvent(envelopes[0]).exception.values).toEqual([
    { type: 'TypeError', stacktrace: { frames: [{ filename, lineno: 1, colno: 4096 }] } },
  ]);
});

test('an uncaught error is sent before the default handler ends the app', async () => {
  const { reporter, envelopes } = createRecordedReporter();
  const envelopeCountAtExit = new Promise((resolve) => {
    ErrorUtils.setGlobalHandler(() => resolve(envelopes.length));
  });
  await reporter.setEnabled(true);

  ErrorUtils.getGlobalHandler()(buildPrivateError(), true);

  expect(await envelopeCountAtExit).toBe(1);
});

test('an unhandled promise rejection is sent', async () => {
  const enablePromiseRejectionTracker = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  const { reporter, envelopes } = createRecordedReporter();
  await reporter.setEnabled(true);
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, buildPrivateError());
  await flush();

  expect(parseEvent(envelopes[0]).exception.values).toMatchObject([{ type: 'TypeError' }]);
});

test('nothing is sent after the user opts out', async () => {
  const { reporter, reportError, envelopes } = createRecordedReporter();
  await reporter.setEnabled(true);
  await reporter.setEnabled(false);

  await reportError(buildPrivateError());

  expect(envelopes).toEqual([]);
});
