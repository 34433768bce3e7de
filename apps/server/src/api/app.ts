import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Tls } from '../network';
import type { ApiContext } from './api';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import { SECOND } from '@scent/core';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { ApiError } from '../base/api-error';
import { nameOfSetting } from '../base/clock-watch';
import { VERSION } from '../base/product';
import { MachineLists } from '../control/machine-list';
import { authenticate } from './authenticate';
import { sendError } from './errors';
import { Limits, MAX_BODY_BYTES } from './limits';
import { accountRoutes } from './routes/account';
import { actionRoutes } from './routes/actions';
import { alertRoutes } from './routes/alerts';
import { authRoutes } from './routes/auth';
import { commandRoutes } from './routes/commands';
import { grantRoutes } from './routes/grants';
import { healthRoutes } from './routes/health';
import { machineRoutes } from './routes/machines';
import { missRoutes } from './routes/misses';
import { oilRoutes } from './routes/oil';
import { pairingRoutes } from './routes/pairing';
import { scheduleRoutes } from './routes/schedule';
import { addWebApp } from './web-app';

export type AppOptions = { tls?: Tls; trustedProxies?: string[]; webRoot?: string };
type AppContext = Omit<ApiContext, 'limits' | 'lists'>;

const DESCRIPTION = 'Errors are `{code, message, field?}`. Every answer has a `Server-Time` header, in Unix ms.';

const FEATURES = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  pairingRoutes,
  machineRoutes,
  actionRoutes,
  commandRoutes,
  missRoutes,
  scheduleRoutes,
  oilRoutes,
  grantRoutes,
  alertRoutes,
];

function addApi(scope: FastifyInstance, context: ApiContext): void {
  // Before the body is read, so that a stranger's upload costs nothing.
  scope.addHook('onRequest', async (request, reply) => {
    const { config } = request.routeOptions;
    if (!config.public)
      await authenticate(context, request);
    const limit = config.limit ?? (config.public ? undefined : 'other');
    if (limit)
      await context.limits.admit(limit, config.public ? request.ip : request.caller.id, reply);
    reply.header('Cache-Control', 'no-store');
  });

  const api = scope.withTypeProvider<ZodTypeProvider>();
  api.get('/openapi.json', {
    config: { public: true },
    schema: { summary: 'This description', security: [] },
  }, () => scope.swagger());
  FEATURES.forEach(addRoutes => addRoutes(api, context));
}

export async function createApp(context: AppContext, options: AppOptions): Promise<FastifyInstance> {
  const { tls, trustedProxies, webRoot } = options;
  const app = Fastify({
    ...(tls && { https: tls }),
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30 * SECOND,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Answers are typed where they are made and checked against their schemas in tests, not on each request.
  app.setSerializerCompiler(() => data => JSON.stringify(data));
  app.setErrorHandler(sendError);
  app.addHook('onError', async (_request, _reply, error) => context.fleet.health.note(error));
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  // A call without a body is fine, whatever its Content-Type says.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    return body ? parseJson(request, body, done) : done(null);
  });
  app.addHook('onSend', async (_request, reply) => {
    const { now, setting } = context.clockWatch.read();
    reply.header('Server-Time', now).header('Server-Clock', nameOfSetting(setting));
  });

  await app.register(swagger, {
    openapi: {
      info: { title: 'Scent Control', version: VERSION, description: DESCRIPTION },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform: jsonSchemaTransform,
  });
  await app.register(async (scope) => {
    // Any origin may call: a token is sent by the app's own code, never by the browser unasked.
    await scope.register(cors, {
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['ETag', 'Server-Time', 'Server-Clock', 'Retry-After'],
      maxAge: 7200,
    });
    // Every phone takes gzip, and the other encodings cost a server more than they save a link.
    await scope.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip', 'deflate', 'br'] });
    const apiContext = { ...context, limits: new Limits(), lists: new MachineLists(context) };
    await scope.register(async api => addApi(api, apiContext));
  });
  if (webRoot)
    await app.register(scope => addWebApp(scope, webRoot));
  return app;
}
