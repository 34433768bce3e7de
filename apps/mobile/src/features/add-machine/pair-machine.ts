import type { Claim, Clock, Machine } from '@scent/core';
import type { RandomBytes, Wifi, WifiStatus } from '@scent/core/provisioning';
import type { Radio, RadioLink } from '@/lib/radio/types';
import { SECOND, sleep } from '@scent/core';
import { openPairingSession } from '@scent/core/provisioning';

const PAIRING_TIMEOUT_MS = 90 * SECOND;
const ASK_EVERY_MS = SECOND / 2;

export const STAGES = ['sending', 'joining', 'registering'] as const;
export type Stage = typeof STAGES[number];

/** A machine with the claim that it was given. Once it has joined, this is all that registering it takes. */
export type ClaimedMachine = { serial: string; claim: string };

export type EarlierAttempt = { claimed: ClaimedMachine; wifi: Wifi };

type Reason
  = | 'wrong_password'
    | 'network_not_found'
    | 'machine_not_found'
    | 'other_machine'
    | 'joined_earlier'
    | 'timeout'
    | 'unconfirmed'
    | 'server';

/**
 * With `server`, the message is the server's own, and with `joined_earlier` the name of the network that an earlier
 * attempt gave it. With `unconfirmed`, the server's answers never came.
 */
export class PairingFailure extends Error {
  constructor(readonly reason: Reason, message: string = reason) {
    super(message);
  }
}

export type PairingParts = {
  radio: Pick<Radio, 'connect'>;
  clock: Clock;
  randomBytes: RandomBytes;
  /** These reject with an error that has the refusal's `code`. */
  server: {
    claim: (identity: { serial: string; secret: string }) => Promise<Claim>;
    register: (machine: ClaimedMachine) => Promise<Machine>;
  };
};

export type PairingRequest = {
  radioId: string;
  wifi: Wifi;
  /** When changing a machine's Wi-Fi, no other may be touched. */
  serials?: string[];
  /** From an earlier attempt. If that got through after all, the machine has left pairing mode. */
  earlier?: EarlierAttempt;
  onClaimed?: (machine: ClaimedMachine) => void;
  onStage: (stage: Stage) => void;
  signal: AbortSignal;
};

type Session = Awaited<ReturnType<typeof openPairingSession>>;

const serverFailure = (error: unknown) => new PairingFailure('server', (error as Error).message);

class Attempt {
  private readonly ended: Promise<never>;
  private stopWaits = () => {};
  private link: Promise<RadioLink> | undefined;
  private serverSilent = false;

  constructor(private readonly parts: PairingParts, private readonly request: PairingRequest) {
    this.ended = new Promise((_resolve, reject) => {
      this.stopWaits = () => reject(new PairingFailure(this.serverSilent ? 'unconfirmed' : 'timeout'));
    });
  }

  async run(): Promise<Machine> {
    const { earlier, wifi, onStage } = this.request;
    onStage('sending');
    const isRepeat = earlier?.wifi.ssid === wifi.ssid && earlier.wifi.password === wifi.password;
    const finished = isRepeat && await this.registerIfJoined(earlier.claimed);
    if (finished)
      return finished;

    const { session, claimed } = await this.provision().catch(async (error: unknown) => {
      const tooLate = earlier && !isRepeat && !(error instanceof PairingFailure)
        && await this.registerIfJoined(earlier.claimed);
      throw tooLate ? new PairingFailure('joined_earlier', earlier.wifi.ssid) : error;
    });
    onStage('joining');
    // Bluetooth often drops as Wi-Fi comes up. Then only the server can tell of a success, and only the machine
    // of a failure, so both are asked.
    if (await this.followJoining(session))
      return this.register(claimed);
    const registered = this.register(claimed);
    return Promise.race([registered, this.followOverNewLinks().then(() => registered)]);
  }

  end(): void {
    this.stopWaits();
    this.closeLink();
  }

  /** Every wait goes through this, so nothing carries on after the timeout or after the user has left. */
  private step<Result>(work: Promise<Result>): Promise<Result> {
    return Promise.race([this.ended, work]);
  }

  private pause(): Promise<void> {
    return this.step(sleep(this.parts.clock, ASK_EVERY_MS));
  }

  private closeLink(): void {
    this.link?.then(link => link.close(), () => {});
    this.link = undefined;
  }

  private async connect(): Promise<Session> {
    this.link = this.parts.radio.connect(this.request.radioId);
    const { exchange } = await this.step(this.link);
    return this.step(openPairingSession(exchange, this.parts.randomBytes));
  }

  private async provision(): Promise<{ session: Session; claimed: ClaimedMachine }> {
    const { serials, wifi, onClaimed } = this.request;
    const session = await this.connect();
    const identity = await this.step(session.identify());
    if (serials && !serials.includes(identity.serial))
      throw new PairingFailure('other_machine');
    // First the claim, so that a machine of another account is refused before anything on it changes.
    const binding = await this.step(this.parts.server.claim(identity).catch((error: unknown) => {
      throw serverFailure(error);
    }));
    await this.step(session.startOver());
    await this.step(session.bind(binding));
    const claimed = { serial: identity.serial, claim: binding.claim };
    onClaimed?.(claimed);
    await this.step(session.sendWifi(wifi));
    return { session, claimed };
  }

  /** True once the machine has joined, and false if the link drops first. */
  private async followJoining(session: Session): Promise<boolean> {
    let status: WifiStatus | undefined = 'joining';
    while (status === 'joining') {
      await this.pause();
      status = await this.step(session.wifiStatus().catch(() => undefined));
    }
    if (status === 'wrong_password' || status === 'network_not_found')
      throw new PairingFailure(status);
    if (status === 'joined')
      this.request.onStage('registering');
    return status === 'joined';
  }

  private async followOverNewLinks(): Promise<void> {
    for (;;) {
      this.closeLink();
      await this.pause();
      const session = await this.connect().catch(() => undefined);
      if (session && await this.followJoining(session))
        return;
    }
  }

  private async register(claimed: ClaimedMachine): Promise<Machine> {
    for (;;) {
      const machine = await this.registerIfJoined(claimed);
      if (machine)
        return machine;
      await this.pause();
    }
  }

  /** Asks until the server answers. Registering twice does no harm, so a lost answer is simply asked for again. */
  private async registerIfJoined(claimed: ClaimedMachine): Promise<Machine | undefined> {
    for (;;) {
      try {
        return await this.step(this.parts.server.register(claimed));
      }
      catch (error) {
        const { code } = error as { code?: string };
        this.serverSilent = code === 'network';
        if (code === 'not_joined')
          return;
        if (!this.serverSilent)
          throw error instanceof PairingFailure ? error : serverFailure(error);
      }
      await this.pause();
    }
  }
}

/** Takes a machine from pairing mode to registered, or rejects with a PairingFailure within 90 seconds. */
export async function pairMachine(parts: PairingParts, request: PairingRequest): Promise<Machine> {
  const attempt = new Attempt(parts, request);
  const cancelTimeout = parts.clock.after(PAIRING_TIMEOUT_MS, () => attempt.end());
  request.signal.addEventListener('abort', () => attempt.end());
  try {
    return await attempt.run();
  }
  catch (error) {
    throw error instanceof PairingFailure ? error : new PairingFailure('machine_not_found');
  }
  finally {
    cancelTimeout();
    attempt.end();
  }
}
