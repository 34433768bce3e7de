import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { serialSchema } from '../contracts/machine';

/** A diffuser in pairing mode advertises this service, under the name `SCENT_` and its serial's last digits. */
export const PAIRING_SERVICE_UUID = '5ce27d1f-6c0e-4b5a-9d43-8f0a2b7c1e64';
export const ADVERTISED_NAME_PREFIX = 'SCENT_';

/** Espressif's own 16-bit ids. The first endpoint that firmware adds gets ff54. */
const ENDPOINT_IDS = {
  'prov-ctrl': 'ff4f',
  'prov-session': 'ff51',
  'prov-config': 'ff52',
  'proto-ver': 'ff53',
  'custom-data': 'ff54',
};

export type Endpoint = keyof typeof ENDPOINT_IDS;
export const ENDPOINTS = Object.keys(ENDPOINT_IDS) as [Endpoint, ...Endpoint[]];

/** Writes one request to an endpoint and reads its answer. */
export type Exchange = (endpoint: Endpoint, request: Uint8Array) => Promise<Uint8Array>;

export function characteristicOf(endpoint: Endpoint): string {
  return PAIRING_SERVICE_UUID.slice(0, 4) + ENDPOINT_IDS[endpoint] + PAIRING_SERVICE_UUID.slice(8);
}

// `custom-data` carries JSON, encrypted like the rest.

export const customRequestSchema = z.discriminatedUnion('op', [
  z.object({ op: z.literal('identify') }),
  z.object({ op: z.literal('bind'), broker: z.string().max(200), claim: z.string().max(64) }),
]);
export const identitySchema = z.object({ serial: serialSchema, secret: z.string() });
export const boundSchema = z.object({ ok: z.literal(true) });

export const jsonToBytes = (value: object): Uint8Array => utf8ToBytes(JSON.stringify(value));
export const bytesToJson = (bytes: Uint8Array): unknown => JSON.parse(new TextDecoder().decode(bytes));

const byteLength = (text: string): number => utf8ToBytes(text).length;

/** Neither is trimmed: a space can be part of a network's name or password. */
export const wifiSchema = z.object({
  ssid: z.string()
    .min(1, 'Enter the network\'s name')
    .refine(ssid => byteLength(ssid) <= 32, 'A network name has at most 32 bytes; accents and emoji take several each'),
  password: z.string()
    .refine(
      password => password === '' || byteLength(password) >= 8,
      'A Wi-Fi password has at least 8 characters. Leave it empty for an open network',
    )
    // Espressif's manager keeps a password in 64 bytes, of which the last ends the text.
    .refine(
      password => !/^[\da-f]{64}$/i.test(password),
      'This is a key of 64 hex digits, and a machine takes 63 characters at most. Use the network\'s password instead',
    )
    .refine(password => byteLength(password) <= 63, 'A Wi-Fi password has at most 63 characters'),
});

export type Wifi = z.output<typeof wifiSchema>;
