import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { ProcessClock } from './base/clock';
import type { Broker } from './broker/broker';
import type { Context } from './fleet/context';
import type { Mailer } from './mail/mailer';
import type { Tls } from './network';
import type { Settings } from './settings';
import { createApp } from './api/app';
import { systemClock } from './base/clock';
import { createLog } from './base/log';
import { startBroker } from './broker/broker';
import { watchCertificate } from './certificates';
import { startAlertMail } from './control/alert-mail';
import { openStorage } from './db/storage';
import { keepReadingClock } from './fleet/clock-steps';
import { startPruning } from './fleet/prune';
import { createContext, startFleet } from './fleet/start-fleet';
import { openMailer } from './mail/open-mailer';
import { hostInUrl, listen, serveCertificate } from './network';

export type ServerOptions = {
  clock?: ProcessClock;
  log?: Logger;
  mailer?: Mailer;
  webRoot?: string;
  confirmsByItself?: boolean;
  /** Lets the stand-in add its routes before the server listens. */
  extend?: (app: FastifyInstance) => void;
};

export type RunningServer = {
  url: string;
  brokerUrl: string;
  context: Context;
  /** Takes a renewed certificate now, rather than within seconds. */
  reload: () => void;
  close: () => Promise<void>;
};

/** Connections still open this long after a stop are cut. */
const SHUTDOWN_GRACE_MS = 2000;

async function closeGently(app: FastifyInstance): Promise<void> {
  const closed = new Promise(resolve => app.server.close(resolve));
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), 20);
  const cut = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await Promise.all([closed, app.close()]);
  clearInterval(closeIdle);
  clearTimeout(cut);
}

/** The API, the broker and their database, in one process. */
export async function startServer(settings: Settings, options: ServerOptions): Promise<RunningServer> {
  const { host, tls, tlsFiles, trustedProxies } = settings;
  const { clock = systemClock, log = createLog(settings.logLevel), confirmsByItself = false } = options;
  const cleanUps: (() => unknown)[] = [];
  const close = async () => {
    for (const cleanUp of cleanUps.splice(0).reverse())
      await cleanUp();
  };

  try {
    const storage = await openStorage(settings, log);
    cleanUps.push(storage.close);
    let broker: Broker | undefined;
    const context = createContext({ db: storage.db, clock, log, send: commands => broker?.send(commands) });
    cleanUps.push(await startFleet(context), startPruning(context), keepReadingClock(context));

    broker = await startBroker(context, settings);
    cleanUps.push(broker.close);
    const { server: mqttServer, port: mqttPort } = broker;
    const scheme = tls ? 'mqtts' : 'mqtt';
    const brokerUrl = (hostname: string) => settings.brokerUrl ?? `${scheme}://${hostname}:${mqttPort}`;

    const mailer = options.mailer ?? openMailer(settings, log);
    cleanUps.push(startAlertMail({ ...context, mailer }));
    const apiContext = { ...context, mailer, brokerUrl, confirmsByItself };
    const app = await createApp(apiContext, { tls, trustedProxies, webRoot: options.webRoot });
    options.extend?.(app);
    await app.ready();
    cleanUps.push(async () => {
      context.feed.stop();
      await closeGently(app);
    });
    const port = await listen(app.server, { host, port: settings.port, setting: 'PORT', onlyFrom: trustedProxies });

    const use = (renewed: Tls) => [app.server, mqttServer].forEach(server => serveCertificate(server, renewed));
    const certificate = tls && tlsFiles && watchCertificate({ files: tlsFiles, inUse: tls, log, use });
    cleanUps.push(() => certificate?.stop());

    const ownName = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : hostInUrl(host);
    const url = `${tls ? 'https' : 'http'}://${ownName}:${port}`;
    return { url, brokerUrl: brokerUrl(ownName), context, reload: () => certificate?.look(), close };
  }
  catch (error) {
    await close();
    throw error;
  }
}
