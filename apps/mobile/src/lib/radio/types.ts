import type { Cancel } from '@scent/core';
import type { Exchange, Wifi } from '@scent/core/provisioning';

/** With `busy`, Bluetooth is on but the system won't start a scan. */
export type RadioState = 'ready' | 'denied' | 'off' | 'busy' | 'unsupported' | 'location_denied' | 'location_off';

export type NearbyMachine = {
  id: string;
  /** The serial's last digits, from its advertised name. */
  ending: string;
  rssi: number;
  /** The network that a simulated machine can join. */
  simulatedWifi?: Wifi;
};

export type RadioLink = { exchange: Exchange; close: () => void };

/** Carries bytes to a diffuser in pairing mode. The protocol on top is the same for every radio. */
export type Radio = {
  /** Asks for what permissions are missing, and says whether a scan can start. */
  prepare: () => Promise<RadioState>;
  scan: (onFound: (machine: NearbyMachine) => void, onBlocked: (state: RadioState) => void) => Cancel;
  connect: (id: string) => Promise<RadioLink>;
};
