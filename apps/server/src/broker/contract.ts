import type { MachineSession } from '../fleet/admission';
import type { ChangeNotice } from '../fleet/change-feed';
import type { Outgoing } from '../machine/change';
import type { Tls } from '../network';
import type { Settings } from '../settings';

// The broker runs on a thread of its own, so only plain data passes between it and the rest of the server.

export type BrokerSettings = Pick<Settings, 'host' | 'mqttPort' | 'tls' | 'trustedProxies' | 'redisUrl'>;

/** A report as it came, or null when the link has closed. */
export type Arrival = { session: MachineSession; report: string | null };

/** What the broker asks of the server. */
export type BrokerHost = {
  admit: (serial: string, claim: string) => Promise<MachineSession | undefined>;
  /** Resolves once they are queued, in order. */
  take: (arrivals: Arrival[]) => Promise<void>;
  /** Another server's news, or null if some may have been missed. */
  hearChanges: (notice: ChangeNotice | null) => void;
  warn: (details: { serial?: string; reason: string }, message: string) => void;
};

export type Broker = {
  /** Resolves with the port. */
  start: (settings: BrokerSettings) => Promise<number>;
  send: (commands: Outgoing[]) => void;
  drop: (session: MachineSession) => void;
  /** For new connections. Those that are up stay up. */
  takeCertificate: (tls: Tls) => void;
  /** Carries this server's news to the others. */
  relayChanges: (notice: ChangeNotice) => void;
  close: () => Promise<void>;
};
