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
import { secureOptions } from '../network';
import { authenticate } from './authenticate';
import { addressOf, proxyTest } from './caller-address';
import { closeSilentConnections, serveConnectionsInTurn } from './connections';
import { sendError } from './errors';
import { HeadStarts } from './head-starts';
import { Limits, MAX_BODY_BYTES } from './limits';
import { accountRoutes } from './routes/account';
import { actionRoutes } from './routes/actions';
import { alertRoutes } from './routes/alerts';
import { authRoutes } from './routes/auth';
import { commandRoutes } from './routes/commands';
import { descriptionRoutes } from './routes/description';
import { grantRoutes } from './routes/grants';
import { healthRoutes } from './routes/health';
import { machineRoutes } from './routes/machines';
import { missRoutes } from './routes/misses';
import { oilRoutes } from './routes/oil';
import { pairingRoutes } from './routes/pairing';
import { scheduleRoutes } from './routes/schedule';
import { addWebApp } from './web-app';

export type AppOptions = { tls?: Tls; trustedProxies?: string[]; webRoot?: string };
type AppContext = Omit<ApiContext, 'limits' | 'lists' | 'headStarts'>;

const DESCRIPTION = 'Errors are `{code, message, field?}`. Every answer has a `Server-Time` header, in Unix ms.';

const FEATURES = [
  descriptionRoutes,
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
  scope.addHook('onRequest', async (request, reply) => {
    reply.header('Cache-Control', 'no-store');
    if (request.routeOptions.config.public)
      return;
    await authenticate(context, request).catch(async (error: unknown) => {
      await context.limits.count('anyone', addressOf(request), reply);
      throw error;
    });
  });
  FEATURES.forEach(addFeature => addFeature(scope.withTypeProvider<ZodTypeProvider>(), context));
}

/** Every route that is added here has a limit, whether it names one or not. */
async function addRoutes(scope: FastifyInstance, context: ApiContext, webRoot: string | undefined): Promise<void> {
  // Once the caller is known and before the body is read, so that an upload that is refused costs nothing.
  scope.addHook('preParsing', async (request, reply) => {
    const { limit } = request.routeOptions.config;
    await (request.caller
      ? context.limits.admit(limit ?? 'other', request.caller.id, reply)
      : context.limits.admit(limit ?? 'anyone', addressOf(request), reply));
  });
  scope.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });

  await scope.register(async (forPrograms) => {
    // Any origin may call: a token is sent by the app's own code, never by the browser unasked.
    await forPrograms.register(cors, {
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['ETag', 'Server-Time', 'Server-Clock', 'Retry-After'],
      maxAge: 7200,
      // Or a preflight would be answered before it is counted.
      preflightContinue: true,
    });
    // Every phone takes gzip, and the other encodings cost a server more than they save a link.
    await forPrograms.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip', 'deflate', 'br'] });
    await forPrograms.register(async api => addApi(api, context));
  });
  if (webRoot)
    await scope.register(forBrowsers => addWebApp(forBrowsers, webRoot));
}

export async function createApp(context: AppContext, options: AppOptions): Promise<FastifyInstance> {
  const { tls, trustedProxies, webRoot } = options;
  const app = Fastify({
    ...(tls && { https: secureOptions(tls) }),
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies && proxyTest(trustedProxies),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30 * SECOND,
    frameworkErrors: sendError,
  });
  serveConnectionsInTurn(app);
  closeSilentConnections(app);
  app.setValidatorCompiler(validatorCompiler);
  // Answers are typed where they are made and checked against their schemas in tests, not on each request.
  app.setSerializerCompiler(() => data => JSON.stringify(data));
  app.setErrorHandler(sendError);
  app.addHook('onError', async (_request, _reply, error) => context.fleet.health.note(error));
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
  const [lists, headStarts] = [new MachineLists(context), new HeadStarts(context.clock)];
  const apiContext = { ...context, limits: new Limits(), lists, headStarts };
  await app.register(scope => addRoutes(scope, apiContext, webRoot));
  return app;
}
