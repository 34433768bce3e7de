import type { Cancel, Claim, Clock, Report } from '@scent/core';
import type { Endpoint, Wifi, WifiStatus } from '@scent/core/provisioning';
import type { Flash } from './flash';
import type { Link, LinkOptions } from './mqtt-link';
import { MINUTE } from '@scent/core';
import { Diffuser } from './diffuser';
import { openLink } from './mqtt-link';
import { PairingPeer } from './pairing-peer';

/** The network that simulated machines can see, unless they are given another. */
export const DEMO_WIFI: Wifi = { ssid: 'Demo', password: 'demo-wifi' };

/** If nobody pairs it in this time, a machine goes back to the network that it had. */
const PAIRING_GIVEN_UP_MS = 10 * MINUTE;

export const PAIRING_SCRIPTS = ['none', 'wrong_password', 'not_found', 'timeout'] as const;

const SCRIPTED_STATUS = {
  wrong_password: 'wrong_password',
  not_found: 'network_not_found',
  timeout: 'joining',
} as const;

/** What is wrong with the world around a machine. */
export type Conditions = {
  /** Commands never reach it. */
  withholdAcks: boolean;
  /** It acts on commands, and its answers are lost. */
  loseAcks: boolean;
  /** Added to each message, in both directions. */
  delayMs: number;
  wifi: Wifi;
  /** Makes pairing end this way, whatever is typed. */
  pairingScript: typeof PAIRING_SCRIPTS[number];
};

export type MachineOptions = LinkOptions & {
  flash: Flash;
  clock: Clock;
  store?: () => void;
  /** Connects here instead of to the stored address. */
  broker?: () => string;
};

/** A diffuser with its plug, its radios and their faults. */
export class SimulatedMachine {
  readonly conditions: Conditions = {
    withholdAcks: false,
    loseAcks: false,
    delayMs: 0,
    wifi: DEMO_WIFI,
    pairingScript: 'none',
  };

  readonly flash: Flash;
  readonly serial: string;
  /** Undefined while it is unplugged. */
  diffuser: Diffuser | undefined;
  connected = false;

  private link: Link | undefined;
  private peer: PairingPeer | undefined;
  private cancelGivingUp: Cancel | undefined;

  constructor(private readonly options: MachineOptions) {
    this.flash = options.flash;
    this.serial = this.plugIn().serial;
  }

  get advertising(): boolean {
    return this.diffuser !== undefined && this.flash.pairing;
  }

  plugIn(): Diffuser {
    if (!this.diffuser) {
      this.diffuser = new Diffuser(this.options);
      this.connect();
    }
    return this.diffuser;
  }

  unplug(): void {
    this.disconnect();
    this.endPairingSession();
    this.diffuser?.unplugged();
    this.diffuser = undefined;
  }

  reboot(): void {
    this.unplug();
    this.plugIn();
  }

  /** Holding the button starts pairing mode. It leaves its network, or the server's next `time` would end it. */
  holdButton(): void {
    this.disconnect();
    this.endPairingSession();
    this.flash.pairing = true;
    this.options.store?.();
    this.cancelGivingUp = this.options.clock.after(PAIRING_GIVEN_UP_MS, () => this.connect());
  }

  bind(binding: Claim): void {
    this.flash.binding = binding;
    this.flash.done = {};
    this.options.store?.();
    this.connect();
  }

  /** One Bluetooth write and the read of its answer. */
  exchange(endpoint: Endpoint, request: Uint8Array): Uint8Array {
    if (!this.advertising)
      throw new Error('The machine is not in pairing mode');
    this.peer ??= new PairingPeer({
      secret: this.flash.secret,
      clock: this.options.clock,
      tryWifi: wifi => this.tryWifi(wifi),
      onJoined: binding => (binding ? this.bind(binding) : this.connect()),
    });
    return this.peer.exchange(endpoint, request);
  }

  connect(): void {
    this.disconnect();
    const { diffuser, conditions, flash: { binding } } = this;
    if (!diffuser || !binding)
      return;
    const { broker = () => binding.broker, ca, qos } = this.options;
    const link = this.link = openLink({ serial: diffuser.serial, broker: broker(), claim: binding.claim, ca, qos }, {
      onUp: (send) => {
        this.connected = true;
        diffuser.connected(report => this.sendOver(send, report));
      },
      onDown: () => {
        this.connected = false;
        diffuser.disconnected();
      },
      onCommand: (command) => {
        if (!conditions.withholdAcks)
          this.delayed(() => this.link === link && diffuser.receive(command));
      },
    });
  }

  disconnect(): void {
    this.cancelGivingUp?.();
    this.link?.close();
    this.link = undefined;
  }

  private sendOver(send: (report: Report) => void, report: Report): void {
    const wasReset = this.flash.binding === null;
    this.delayed(() => {
      if (!(report.ack && this.conditions.loseAcks))
        send(report);
      // A moment later, so that its last acknowledgement gets out.
      if (wasReset)
        this.options.clock.after(100, () => this.flash.binding ?? this.disconnect());
    });
  }

  private delayed(run: () => unknown): void {
    if (this.conditions.delayMs > 0)
      this.options.clock.after(this.conditions.delayMs, run);
    else
      run();
  }

  private tryWifi({ ssid, password }: Wifi): WifiStatus {
    const { wifi, pairingScript } = this.conditions;
    if (pairingScript !== 'none')
      return SCRIPTED_STATUS[pairingScript];
    if (ssid !== wifi.ssid)
      return 'network_not_found';
    return password === wifi.password ? 'joined' : 'wrong_password';
  }

  private endPairingSession(): void {
    this.peer?.stop();
    this.peer = undefined;
  }
}
