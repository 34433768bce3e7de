import type { FastifyRequest } from 'fastify';
import type { Context } from '../fleet/context';
import { findCaller } from '../accounts/sessions';
import { ApiError } from '../base/api-error';

export async function authenticate(context: Context, request: FastifyRequest): Promise<void> {
  const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = token && await findCaller(context, token);
  if (!token || !caller)
    throw new ApiError('unauthorized');
  context.pacer.noteRequest(caller.id);
  request.token = token;
  request.caller = caller;
}
