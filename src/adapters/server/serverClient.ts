import { ApiError, errorResponseSchema } from '@shift-planner/protocol';
import type { z } from 'zod';
import type { TokenStore } from './tokenStore';

const DEFAULT_TIMEOUT_MS = 30_000;

interface ServerClientOptions {
  /** Without a trailing slash. While it is undefined, every request is `serverUnavailable`. */
  baseUrl: string | undefined;
  tokenStore: TokenStore;
  timeoutMs?: number;
}

interface ServerRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: object;
}

export interface ServerClient {
  tokenStore: TokenStore;
  /** Sends the stored access token, if any. A refusal or a network failure is an `ApiError`. */
  sendRequest<Body>(request: ServerRequest, responseSchema: z.ZodType<Body>): Promise<Body>;
}

export function createServerClient(options: ServerClientOptions): ServerClient {
  const { baseUrl, tokenStore, timeoutMs = DEFAULT_TIMEOUT_MS } = options;

  async function fetchJson({ method, path, body }: ServerRequest) {
    if (!baseUrl) throw new ApiError('serverUnavailable', 'baseUrl is not configured');
    const accessToken = await tokenStore.readToken();
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(baseUrl + path, {
        method,
        headers: {
          ...(accessToken !== null && { authorization: `Bearer ${accessToken}` }),
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        signal: controller.signal,
      });
      return { isSuccess: response.ok, json: (await response.json()) as unknown };
    } catch (cause) {
      throw new ApiError('serverUnavailable', `${method} received no JSON response`, { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    tokenStore,
    async sendRequest(request, responseSchema) {
      const { isSuccess, json } = await fetchJson(request);
      if (isSuccess) {
        const result = responseSchema.safeParse(json);
        if (result.success) return result.data;
      } else {
        const result = errorResponseSchema.safeParse(json);
        if (result.success) {
          const { code, message, restartCursor } = result.data;
          throw new ApiError(code, message, { restartCursor });
        }
      }
      throw new ApiError('serverUnavailable', 'the response body does not match the protocol');
    },
  };
}
