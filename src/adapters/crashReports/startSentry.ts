import {
  captureException,
  createStackParser,
  createTransport,
  dedupeIntegration,
  flush,
  initAndBind,
  linkedErrorsIntegration,
  nodeStackLineParser,
  ServerRuntimeClient,
  type BaseTransportOptions,
  type ServerRuntimeClientOptions,
} from '@sentry/core';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { sanitizeEvent } from './sanitizeEvent';

const FLUSH_TIMEOUT_MS = 2000;

interface SentryOptions {
  dsn: string;
  sendRequest: typeof fetch;
  isOptedIn: () => boolean;
}

/** The part of the engine's global that React Native's types leave out. */
interface HermesGlobal {
  HermesInternal?: {
    enablePromiseRejectionTracker?(options: {
      allRejections: boolean;
      onUnhandled(id: number, reason: unknown): void;
    }): void;
  };
}

function createFetchTransport(options: BaseTransportOptions, sendRequest: typeof fetch) {
  return createTransport(options, async ({ body }) => {
    const { status, headers } = await sendRequest(options.url, {
      method: 'POST',
      body: body as BodyInit,
    });
    return {
      statusCode: status,
      headers: {
        'x-sentry-rate-limits': headers.get('X-Sentry-Rate-Limits'),
        'retry-after': headers.get('Retry-After'),
      },
    };
  });
}

function captureUncaughtErrors() {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    captureException(error);
    // On a fatal error `defaultHandler` ends the process, so the event is sent first.
    void flush(FLUSH_TIMEOUT_MS).finally(() => defaultHandler(error, isFatal));
  });
  (globalThis as HermesGlobal).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => captureException(reason),
  });
}

/**
 * Starts Sentry's core client and returns the function that reports a handled error.
 * `@sentry/react-native` would add about 1 MB of tracing, replay and feedback code to the bundle.
 */
export function startSentry({ dsn, sendRequest, isOptedIn }: SentryOptions) {
  // `ServerRuntimeClient` is the client that needs no DOM.
  initAndBind<ServerRuntimeClient, ServerRuntimeClientOptions>(ServerRuntimeClient, {
    dsn,
    platform: 'javascript',
    release: Constants.expoConfig?.version,
    initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
    integrations: [dedupeIntegration(), linkedErrorsIntegration()],
    // Hermes prints stack frames in V8's format.
    stackParser: createStackParser(nodeStackLineParser()),
    transport: (options) => createFetchTransport(options, sendRequest),
    beforeSend: (event) => (isOptedIn() ? sanitizeEvent(event) : null),
  });
  captureUncaughtErrors();
  return (error: unknown) => captureException(error);
}
