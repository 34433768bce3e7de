import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Caller } from '../accounts/caller';
import type { MachineLists } from '../control/machine-list';
import type { Context } from '../fleet/context';
import type { Mailer } from '../mail/mailer';
import type { HeadStarts } from './head-starts';
import type { LimitName, Limits } from './limits';
import { idSchema } from '@scent/core';
import { z } from 'zod';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type ApiContext = Context & {
  mailer: Mailer;
  limits: Limits;
  lists: MachineLists;
  headStarts: HeadStarts;
  /** The broker's address for a machine whose phone reached us under this host name. */
  brokerUrl: (hostname: string) => string;
  /** The stand-in takes every address as confirmed. */
  confirmsByItself: boolean;
};

/* eslint-disable ts/consistent-type-definitions -- only an interface can extend Fastify's */
declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
    token: string;
  }
  interface FastifyContextConfig {
    /** A route needs a token unless it says this. */
    public?: boolean;
    limit?: LimitName;
  }
}

export const idParams = z.object({ id: idSchema });
export const noContent = { 204: z.null().describe('Done') };

export function ownedMachine({ caller, params }: { caller: Caller; params: { id: string } }) {
  return { caller, id: params.id };
}
