import { ApiError } from '@shift-planner/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, validation, validationContext = '' } = error;
  const [issue] = validation ?? [];
  if (issue) {
    const message = `${validationContext}${issue.instancePath}: ${issue.message ?? issue.keyword}`;
    return new ApiError('invalidRequest', message);
  }
  if (statusCode === 413) {
    const message = `the body exceeds ${request.routeOptions.bodyLimit} bytes`;
    return new ApiError('requestTooLarge', message);
  }
  return statusCode < 500
    ? new ApiError('invalidRequest', error.message)
    : new ApiError('internalError', `request ${request.id} failed`);
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, restartCursor } = toApiError(error, request);
  if (statusCode >= 500) request.log.error({ err: error, code }, 'request failed');
  else request.log.info({ code }, 'request refused');
  void reply.code(statusCode).send({ code, message, restartCursor });
}
