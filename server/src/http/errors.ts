import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {hasZodFastifySchemaValidationErrors} from 'fastify-type-provider-zod';
import {isWriteConflict} from '../database/conflicts';

/** An expected failure. The app shows `message` to the user; `details` are added to the body. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: object = {},
  ) {
    super(message);
  }
}

function toApiError(error: FastifyError | ApiError): ApiError | undefined {
  if (error instanceof ApiError) {
    return error;
  }
  if (isWriteConflict(error)) {
    return new ApiError(409, 'conflict', 'Something changed at the same moment. Try again.');
  }
  const {statusCode = 500, message} = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    const field = issue?.instancePath.slice(1);
    return new ApiError(
      400,
      'invalid_request',
      `Invalid ${field || 'request'}. ${issue?.message}`,
      {field},
    );
  }
  if (statusCode < 500) {
    return new ApiError(statusCode, statusCode === 413 ? 'too_large' : 'invalid_request', message);
  }
  return undefined;
}

/** Replies to every failure with {code, message}. Unexpected errors are logged, not exposed. */
export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error);
  if (!apiError) {
    request.log.error({err: error}, 'Request failed');
    reply
      .code(500)
      .send({code: 'internal_error', message: 'Something went wrong on our side. Try again.'});
    return;
  }
  reply
    .code(apiError.statusCode)
    .send({code: apiError.code, message: apiError.message, ...apiError.details});
}
