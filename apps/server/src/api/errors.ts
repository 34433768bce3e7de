import type { ErrorBody } from '@scent/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, invalid } from '../base/api-error';
import { StorageError } from '../base/storage-error';

function asRefusal(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError)
    return error;
  if (error instanceof StorageError)
    return new ApiError('unavailable', { message: `The server can't store or read data now. ${error.message}` });
  const [issue] = error.validation ?? [];
  if (!issue)
    return;
  const field = issue.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body');
  return invalid(field, issue.message ?? 'Not valid');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  const status = error.statusCode ?? 500;
  const send = (code: number, body: ErrorBody) => void reply.code(code).send(body);
  if (refusal)
    return send(refusal.statusCode, refusal.body);
  if (status === 413) {
    const message = `body: Must be at most ${request.routeOptions.bodyLimit} bytes`;
    return send(status, { code: 'too_large', field: 'body', message });
  }
  if (status < 500)
    return send(status, { code: 'invalid', message: error.message });
  // The stack alone: a database error's other fields can quote stored values.
  request.log.error({ stack: error.stack, route: request.routeOptions.url }, 'Request failed');
  send(500, { code: 'server_error', message: 'Something went wrong on the server. Try again' });
}
