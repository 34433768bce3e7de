import type { TlsFiles } from './certificates';
import type { Tls } from './network';
import { resolve } from 'node:path';
import { z } from 'zod';
import { messageOf, StartupError } from './base/startup-error';
import { readCertificate } from './certificates';
import { addressSet, isLoopback } from './network';

const PORT_MESSAGE = 'must be a port number from 0 to 65535';
const PROXY_MESSAGE = 'must list IP addresses or ranges, such as 10.0.0.5, 10.1.0.0/16';
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const LOG_LEVEL_MESSAGE = 'must be debug, info, warn, error or silent';

function port(usual: number) {
  const digits = z.string().regex(/^\d+$/, PORT_MESSAGE);
  return digits.transform(Number).pipe(z.number().max(65535, PORT_MESSAGE)).default(usual);
}

function url(protocol: RegExp, example: string) {
  return z.url({ protocol, error: `must be a URL such as ${example}` });
}

function isAddressList(ranges: string[]): boolean {
  try {
    return Boolean(addressSet(ranges));
  }
  catch {
    return false;
  }
}

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: port(3000),
  MQTT_PORT: port(1883),
  DATA_DIR: z.string().default('data'),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUSTED_PROXY: z.string().transform(list => list.split(/[\s,]+/)).refine(isAddressList, PROXY_MESSAGE).optional(),
  BROKER_URL: url(/^mqtts?$/, 'mqtts://scent.example.com:8883').max(200, 'must be at most 200 characters').optional(),
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host/scent').optional(),
  REDIS_URL: url(/^rediss?$/, 'redis://host:6379').optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_OUTBOX: z.string().optional(),
  MAIL_FROM: z.string().default('Scent Control <no-reply@localhost>'),
  LOG_LEVEL: z.string().toLowerCase().pipe(z.enum(LOG_LEVELS, LOG_LEVEL_MESSAGE)).default('info'),
});

export type Settings = {
  host: string;
  port: number;
  mqttPort: number;
  /** Null keeps everything in memory. */
  dataDir: string | null;
  /** What `tlsFiles` held at the start. */
  tls?: Tls;
  tlsFiles?: TlsFiles;
  trustedProxies?: string[];
  brokerUrl?: string;
  databaseUrl?: string;
  redisUrl?: string;
  smtpUrl?: string;
  mailOutbox?: string;
  mailFrom: string;
  logLevel: string;
};

function readTls(certPath?: string, keyPath?: string): Pick<Settings, 'tls' | 'tlsFiles'> {
  if (!certPath && !keyPath)
    return {};
  if (!certPath || !keyPath)
    throw new StartupError('Set both TLS_CERT and TLS_KEY, or neither.');
  try {
    const tlsFiles = { certPath, keyPath };
    return { tlsFiles, tls: readCertificate(tlsFiles) };
  }
  catch (error) {
    throw new StartupError(`Can't use TLS_CERT and TLS_KEY: ${messageOf(error)}`);
  }
}

/** Messages name the setting and never its value, which may hold a password. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings & { dataDir: string } {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (!data)
    throw new StartupError(`${error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('; ')}.`);
  return {
    host: data.HOST,
    port: data.PORT,
    mqttPort: data.MQTT_PORT,
    dataDir: resolve(data.DATA_DIR),
    ...readTls(data.TLS_CERT, data.TLS_KEY),
    trustedProxies: data.TRUSTED_PROXY,
    brokerUrl: data.BROKER_URL,
    databaseUrl: data.DATABASE_URL,
    redisUrl: data.REDIS_URL,
    smtpUrl: data.SMTP_URL,
    mailOutbox: data.MAIL_OUTBOX && resolve(data.MAIL_OUTBOX),
    mailFrom: data.MAIL_FROM,
    logLevel: data.LOG_LEVEL,
  };
}

/** Passwords, tokens and claims must never cross a network in clear. */
export function assertSafeToServe(settings: Settings): void {
  const { host, tls, trustedProxies, brokerUrl, databaseUrl, redisUrl, smtpUrl, mailOutbox } = settings;
  if (!isLoopback(host) && !tls && !trustedProxies) {
    const remedy = 'Set TLS_CERT and TLS_KEY, or TRUSTED_PROXY if a proxy ends TLS for both HTTP and MQTT.';
    throw new StartupError(`Listening on ${host} needs TLS. ${remedy}`);
  }
  if (trustedProxies && !brokerUrl)
    throw new StartupError('With TRUSTED_PROXY, set BROKER_URL to the proxy\'s mqtts:// address for machines.');
  if (brokerUrl && !/^mqtts:/i.test(brokerUrl) && !isLoopback(new URL(brokerUrl).hostname))
    throw new StartupError('BROKER_URL must start with mqtts://, as machines send their password over it.');
  if (Boolean(databaseUrl) !== Boolean(redisUrl))
    throw new StartupError('Set both DATABASE_URL and REDIS_URL, or neither.');
  if (smtpUrl && mailOutbox)
    throw new StartupError('Set SMTP_URL or MAIL_OUTBOX, not both.');
}
