import type { Logger } from 'pino';
import type { Tls } from './network';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { SECOND } from '@scent/core';
import { messageOf } from './base/startup-error';

/** The files are read rather than watched, since renewals swap links and whole folders. */
const LOOK_EVERY_MS = 5 * SECOND;

export type TlsFiles = { certPath: string; keyPath: string };

export type CertificateWatch = { look: () => void; stop: () => void };

type Renewal = { files: TlsFiles; inUse: Tls; log: Logger; use: (tls: Tls) => void };

function readPair({ certPath, keyPath }: TlsFiles): Tls {
  return { cert: readFileSync(certPath, 'utf8'), key: readFileSync(keyPath, 'utf8') };
}

function assertUsable(tls: Tls): X509Certificate {
  createSecureContext(tls);
  const certificate = new X509Certificate(tls.cert);
  // OpenSSL lets a key of another type pass, and then fails every handshake.
  if (!certificate.checkPrivateKey(createPrivateKey(tls.key)))
    throw new Error('The key does not belong to the certificate');
  return certificate;
}

export function readCertificate(files: TlsFiles): Tls {
  const tls = readPair(files);
  assertUsable(tls);
  return tls;
}

/** Hands each good new pair to `use`. A bad one, such as half of a renewal, is logged once and left. */
export function watchCertificate({ files, inUse, log, use }: Renewal): CertificateWatch {
  let loggedProblem: string | undefined;

  function renew(): void {
    const tls = readPair(files);
    if (tls.cert === inUse.cert && tls.key === inUse.key)
      return;
    const { validTo } = assertUsable(tls);
    if (Date.parse(validTo) < Date.now())
      throw new Error(`It expired on ${validTo}`);
    use(tls);
    inUse = tls;
    log.info({ validTo }, 'Took the renewed certificate');
  }

  function look(): void {
    try {
      renew();
      loggedProblem = undefined;
    }
    catch (error) {
      const reason = messageOf(error);
      if (reason !== loggedProblem)
        log.error({ reason }, 'Can\'t use the new TLS_CERT and TLS_KEY, so the old certificate stays');
      loggedProblem = reason;
    }
  }

  const timer = setInterval(look, LOOK_EVERY_MS);
  return { look, stop: () => clearInterval(timer) };
}
