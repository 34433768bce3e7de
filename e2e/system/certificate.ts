import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '../../apps/server/src/testing/scratch';

const KEYS = { rsa: ['rsa:2048'], ec: ['ec', '-pkeyopt', 'ec_paramgen_curve:prime256v1'] };

/** A self-signed one for this host, with the settings that name its files. */
export function makeCertificate(keyType = 'ec') {
  const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map(name => join(scratchFolder(), name));
  const names = ['-subj', '/CN=localhost', '-addext', 'subjectAltName=DNS:localhost,IP:127.0.0.1,IP:0.0.0.0'];
  const request = ['req', '-x509', '-newkey', ...KEYS[keyType], '-nodes', '-days', '1', ...names];
  execFileSync('openssl', [...request, '-out', TLS_CERT, '-keyout', TLS_KEY], { stdio: 'ignore' });
  return { paths: { TLS_CERT, TLS_KEY }, cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
}
