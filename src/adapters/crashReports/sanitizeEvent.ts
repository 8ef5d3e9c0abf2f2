import { SDK_VERSION, type ErrorEvent, type Exception, type StackFrame } from '@sentry/core';

const ERROR_TYPE_PATTERN = /^[A-Za-z]*Error$/;

/** A line of a multi-line message can parse as a frame, so only frames of the app's bundle count. */
const BUNDLE_NAME_PATTERN = /\b(main\.jsbundle|index\.android\.bundle)$/;

function sanitizeFrames(frames: StackFrame[]): StackFrame[] {
  return frames.flatMap(({ filename = '', lineno, colno }) => {
    const bundleName = BUNDLE_NAME_PATTERN.exec(filename)?.[0];
    return bundleName ? [{ filename: `app:///${bundleName}`, lineno, colno }] : [];
  });
}

function sanitizeException({ type = '', stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    stacktrace: { frames: sanitizeFrames(stacktrace?.frames ?? []) },
  };
}

/** Rebuilds `event` from an allow-list. A message is never kept: it can hold query parameters. */
export function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  const os = event.contexts?.os;
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    release: event.release,
    // Without `infer_ip`, Sentry adds the sender's IP address to a JavaScript event.
    sdk: { name: 'sentry.javascript.core', version: SDK_VERSION, settings: { infer_ip: 'never' } },
    contexts: { os: { name: os?.name, version: os?.version } },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}
