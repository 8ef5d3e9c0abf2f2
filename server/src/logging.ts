function getRootCause(error: Error): Error {
  return error.cause instanceof Error ? getRootCause(error.cause) : error;
}

/**
 * The loggable part of `error`. Messages are omitted: drizzle's hold query parameters, and
 * Google's hold the purchase token.
 */
export function serializeError(error: Error) {
  const cause = getRootCause(error);
  // A library may replace `message` after the stack was captured, so frames are matched by form.
  const frames = (cause.stack ?? '').replace(cause.message, '').match(/^ {4}at .*$/gm) ?? [];
  return {
    type: cause.constructor.name,
    code: 'code' in cause ? cause.code : undefined,
    status: 'status' in cause ? cause.status : undefined,
    message: '',
    stack: frames.join('\n'),
  };
}
