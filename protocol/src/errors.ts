import { z } from 'zod';

const ERROR_STATUS_CODES = {
  invalidRequest: 400,
  invalidCursor: 400,
  invalidNotification: 400,
  unauthorized: 401,
  entitlementRevoked: 403,
  notFound: 404,
  epochChanged: 409,
  cursorBehind: 409,
  cursorExpired: 410,
  requestTooLarge: 413,
  tooManyRecords: 413,
  recordTooLarge: 413,
  accountFull: 422,
  tokenRateLimited: 429,
  addressRateLimited: 429,
  internalError: 500,
  storeUnavailable: 503,
  /** The client also uses this code for a timeout, a network failure or a proxy's response. */
  serverUnavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
  message: z.string(),
  restartCursor: z.string().optional(),
});

interface ApiErrorOptions extends ErrorOptions {
  restartCursor?: string;
}

/** A refusal that the API defines. The server throws it, and the client throws it again. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ErrorCode;
  readonly statusCode: number;
  /** With `cursorExpired`: the cursor that starts a full pull in the same epoch. */
  readonly restartCursor: string | undefined;

  constructor(code: ErrorCode, message: string, options?: ApiErrorOptions) {
    super(message, options);
    this.code = code;
    this.statusCode = ERROR_STATUS_CODES[code];
    this.restartCursor = options?.restartCursor;
  }
}
