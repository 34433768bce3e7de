import { describe, expect, it } from 'vitest';
import { assertSafeToServe, readSettings } from './settings';

const check = environment => () => assertSafeToServe(readSettings(environment));

describe('settings', () => {
  it('listens on loopback until told otherwise, and ignores stray spaces and empty values', () => {
    expect(readSettings({ PORT: ' 8080 ', MQTT_PORT: '', LOG_LEVEL: 'WARN' }))
      .toMatchObject({ host: '127.0.0.1', port: 8080, mqttPort: 1883, logLevel: 'warn' });
    for (const HOST of ['localhost', '::1', '127.0.0.2'])
      expect(check({ HOST })).not.toThrow();
    const proxy = { TRUSTED_PROXY: '10.0.0.0/8, ::1', BROKER_URL: 'mqtts://scent.example.com' };
    expect(check({ HOST: '0.0.0.0', ...proxy })).not.toThrow();
  });

  it.each([
    [{ PORT: 'eighty' }, /^PORT must be a port number/],
    [{ MQTT_PORT: '70000' }, /^MQTT_PORT must be a port number/],
    [{ HOST: '0.0.0.0' }, /needs TLS/],
    [{ HOST: '::' }, /needs TLS/],
    [{ HOST: '0.0.0.0', TRUSTED_PROXY: 'true' }, /^TRUSTED_PROXY must list/],
    [{ HOST: '0.0.0.0', TRUSTED_PROXY: '10.0.0.5' }, /set BROKER_URL/],
    [{ BROKER_URL: 'mqtt://scent.example.com' }, /mqtts/],
    [{ SMTP_URL: 'smtp://localhost', MAIL_OUTBOX: 'outbox' }, /not both/],
    [{ TLS_CERT: 'cert.pem' }, /both TLS_CERT and TLS_KEY/],
    [{ TLS_CERT: 'package.json', TLS_KEY: 'package.json' }, /^Can't use TLS_CERT/],
    [{ DATABASE_URL: 'postgres://localhost/scent' }, /both DATABASE_URL and REDIS_URL/],
    [{ DATABASE_URL: 'mysql://user:hunter2@localhost/scent' }, /^DATABASE_URL must be a URL(?!.*hunter2)/],
  ])('refuses %j', (environment, message) => {
    expect(check(environment)).toThrow(message);
  });
});
