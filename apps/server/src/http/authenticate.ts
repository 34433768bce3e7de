import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { ApiError } from '../api-error';
import { findCaller } from '../features/auth/sessions';

export async function authenticate(context: Context, request: FastifyRequest): Promise<void> {
  const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = token && await findCaller(context, token);
  if (!token || !caller)
    throw new ApiError('unauthorized');
  request.token = token;
  request.caller = caller;
}
