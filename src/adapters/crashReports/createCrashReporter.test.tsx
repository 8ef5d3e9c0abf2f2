import { createCrashReporter } from './createCrashReporter';

/** A reporter on the real SDK, whose transport keeps each envelope as JSON. */
function createRecordedReporter() {
  const envelopes: string[] = [];
  const reporter = createCrashReporter({
    dsn: 'https://key@127.0.0.1/1',
    transport: () => ({
      send: async (envelope) => ({ statusCode: envelopes.push(JSON.stringify(envelope)) && 200 }),
      flush: async () => true,
    }),
  });
  async function reportError(error: Error) {
    reporter.reportError(error);
    await jest.requireActual('@sentry/react-native').flush();
  }
  return { reporter, reportError, envelopes };
}

function buildPrivateError() {
  const error = new TypeError('Failed query\nparams: Riverside Hospital,38.57');
  error.stack = `${error.message}\n    at handover with Ward 9 (Ward 9:1:1)\n    at saveSession (address at main.jsbundle:1:4096)`;
  return error;
}

beforeAll(() => {
  // The SDK starts intervals that would keep the process alive.
  jest.useFakeTimers({ advanceTimers: true });
  // In development the SDK sends each stack to Metro for symbolication.
  globalThis.__DEV__ = false;
});

test('a crash event holds no workplace name, note or rate', async () => {
  const { reporter, reportError, envelopes } = createRecordedReporter();
  await reporter.setEnabled(true);

  await reportError(buildPrivateError());

  expect(envelopes).toEqual([expect.not.stringMatching(/Riverside|Ward 9|38\.57/)]);
});

test('a crash event holds the error type and the position in the bundle', async () => {
  const { reporter, reportError, envelopes } = createRecordedReporter();
  await reporter.setEnabled(true);

  await reportError(buildPrivateError());

  const [, [[, event]]] = JSON.parse(envelopes[0]);
  expect(event.exception.values).toMatchObject([
    {
      type: 'TypeError',
      stacktrace: {
        frames: expect.arrayContaining([
          { filename: 'app:///main.jsbundle', lineno: 1, colno: 4096 },
        ]),
      },
    },
  ]);
});

test('nothing is sent after the user opts out', async () => {
  const { reporter, reportError, envelopes } = createRecordedReporter();
  await reporter.setEnabled(true);
  await reporter.setEnabled(false);

  await reportError(buildPrivateError());

  expect(envelopes).toEqual([]);
});
