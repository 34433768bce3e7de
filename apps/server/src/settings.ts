import type { Tls } from './network';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import { messageOf, StartupError } from './base/startup-error';
import { addressSet, isLoopback } from './network';

const PORT_MESSAGE = 'must be a port number from 0 to 65535';
const port = (usual: number) => z.string().regex(/^\d+$/, PORT_MESSAGE).transform(Number).pipe(z.number().max(65535, PORT_MESSAGE)).default(usual);
const url = (protocol: RegExp, example: string) => z.url({ protocol, error: `must be a URL such as ${example}` }).optional();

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
  TRUSTED_PROXY: z.string().transform(list => list.split(/[\s,]+/)).refine(isAddressList, 'must list IP addresses or ranges, such as 10.0.0.5, 10.1.0.0/16').optional(),
  BROKER_URL: url(/^mqtts?$/, 'mqtts://scent.example.com:8883').refine(value => !value || value.length <= 200, 'must be at most 200 characters'),
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host/scent'),
  REDIS_URL: url(/^rediss?$/, 'redis://host:6379'),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().default('Scent Control <no-reply@localhost>'),
  LOG_LEVEL: z.string().toLowerCase().pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')).default('info'),
});

export type Settings = {
  host: string;
  port: number;
  mqttPort: number;
  /** Null keeps everything in memory. */
  dataDir: string | null;
  tls?: Tls;
  trustedProxies?: string[];
  brokerUrl?: string;
  databaseUrl?: string;
  redisUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  logLevel: string;
};

function readTls(certPath?: string, keyPath?: string): Tls | undefined {
  if (!certPath && !keyPath)
    return;
  if (!certPath || !keyPath)
    throw new StartupError('Set both TLS_CERT and TLS_KEY, or neither.');
  try {
    const tls = { cert: readFileSync(certPath), key: readFileSync(keyPath) };
    createSecureContext(tls);
    return tls;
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
    tls: readTls(data.TLS_CERT, data.TLS_KEY),
    trustedProxies: data.TRUSTED_PROXY,
    brokerUrl: data.BROKER_URL,
    databaseUrl: data.DATABASE_URL,
    redisUrl: data.REDIS_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    logLevel: data.LOG_LEVEL,
  };
}

/** Passwords, tokens and claims must never cross a network in clear. */
export function assertSafeToServe({ host, tls, trustedProxies, brokerUrl, databaseUrl, redisUrl }: Settings): void {
  if (!isLoopback(host) && !tls && !trustedProxies)
    throw new StartupError(`Listening on ${host} needs TLS. Set TLS_CERT and TLS_KEY, or TRUSTED_PROXY if a proxy ends TLS for both HTTP and MQTT.`);
  if (trustedProxies && !brokerUrl)
    throw new StartupError('With TRUSTED_PROXY, set BROKER_URL to the proxy\'s mqtts:// address, which is given to machines.');
  if (brokerUrl && !/^mqtts:/i.test(brokerUrl) && !isLoopback(new URL(brokerUrl).hostname))
    throw new StartupError('BROKER_URL must start with mqtts://, as machines send their password over it.');
  if (Boolean(databaseUrl) !== Boolean(redisUrl))
    throw new StartupError('Set both DATABASE_URL and REDIS_URL, or neither.');
}
