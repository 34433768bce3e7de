import type { Claim, Clock, Machine, MachineRegistration } from '@scent/core';
import type { RandomBytes, Wifi } from '@scent/core/provisioning';
import type { Radio, RadioLink } from '@/lib/radio/types';
import { SECOND, sleep } from '@scent/core';
import { openPairingSession } from '@scent/core/provisioning';

const PAIRING_TIMEOUT_MS = 90 * SECOND;
const ASK_EVERY_MS = SECOND / 2;

export const STAGES = ['sending', 'joining', 'registering'] as const;
export type Stage = typeof STAGES[number];

/** With `server`, the message is the server's own. */
export class PairingFailure extends Error {
  constructor(readonly reason: 'wrong_password' | 'network_not_found' | 'machine_not_found' | 'other_machine' | 'timeout' | 'server', message: string = reason) {
    super(message);
  }
}

export type PairingParts = {
  radio: Pick<Radio, 'connect'>;
  clock: Clock;
  randomBytes: RandomBytes;
  /** These reject with an error that has the refusal's `code`. */
  server: { claim: (identity: { serial: string; secret: string }) => Promise<Claim>; register: (request: MachineRegistration) => Promise<Machine> };
};

export type PairingRequest = {
  radioId: string;
  wifi: Wifi;
  timeZone: string;
  /** When changing a machine's Wi-Fi, no other may be touched. */
  serial?: string;
  onStage: (stage: Stage) => void;
  signal: AbortSignal;
};

type Attempt = PairingParts & PairingRequest & { step: <Result>(work: Promise<Result>) => Promise<Result> };

function serverFailure(error: unknown): never {
  throw error instanceof PairingFailure ? error : new PairingFailure('server', (error as Error).message);
}

async function provision(link: RadioLink, { randomBytes, server, clock, wifi, serial, onStage, step }: Attempt) {
  const session = await step(openPairingSession(link.exchange, randomBytes));
  const identity = await step(session.identify());
  if (serial && identity.serial !== serial)
    throw new PairingFailure('other_machine');
  // First the claim, so that a machine of another account is refused before anything on it changes.
  const claim = await step(server.claim(identity)).catch(serverFailure);
  await step(session.startOver());
  await step(session.bind(claim));
  await step(session.sendWifi(wifi));

  onStage('joining');
  for (let status = 'joining'; status === 'joining';) {
    await step(sleep(clock, ASK_EVERY_MS));
    // Bluetooth often drops as Wi-Fi comes up. From then on the server tells whether it joined.
    const answer = await step(session.wifiStatus().catch(() => 'joined' as const));
    if (answer === 'wrong_password' || answer === 'network_not_found')
      throw new PairingFailure(answer);
    status = answer;
  }
  return { serial: identity.serial, claim: claim.claim };
}

async function register(joined: { serial: string; claim: string }, { server, clock, timeZone, step }: Attempt): Promise<Machine> {
  for (;;) {
    try {
      return await step(server.register({ ...joined, timeZone }));
    }
    catch (error) {
      if (!['not_joined', 'network'].includes((error as { code?: string }).code ?? ''))
        serverFailure(error);
    }
    await step(sleep(clock, ASK_EVERY_MS));
  }
}

/** Takes a machine from pairing mode to registered, or rejects with a PairingFailure within 90 seconds. */
export async function pairMachine(parts: PairingParts, request: PairingRequest): Promise<Machine> {
  let cancelTimeout = () => {};
  const ended = new Promise<never>((_resolve, reject) => {
    const end = () => reject(new PairingFailure('timeout'));
    cancelTimeout = parts.clock.after(PAIRING_TIMEOUT_MS, end);
    request.signal.addEventListener('abort', end);
  });
  // Every wait goes through `step`, so nothing carries on after the timeout or after the user has left.
  const attempt: Attempt = { ...parts, ...request, step: work => Promise.race([ended, work]) };

  request.onStage('sending');
  const connecting = parts.radio.connect(request.radioId);
  try {
    const joined = await provision(await attempt.step(connecting), attempt);
    request.onStage('registering');
    return await register(joined, attempt);
  }
  catch (error) {
    throw error instanceof PairingFailure ? error : new PairingFailure('machine_not_found');
  }
  finally {
    cancelTimeout();
    connecting.then(link => link.close(), () => {});
  }
}
