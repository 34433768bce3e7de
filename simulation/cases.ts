import type { Power, Setting } from '@scent/core';
import type { SimMachine } from './sim-machine';
import type { SimPhone } from './sim-phone';
import type { Request } from './sim-server';

// Shorthand for the tests that play one case each.

export const ON: Setting = { type: 'power', payload: { power: 'on' } };
export const OFF: Setting = { type: 'power', payload: { power: 'off' } };

export const level = (intensity: number): Setting => ({ type: 'intensity', payload: { intensity } });
export const running = (length: number) => Array.from({ length }, () => ({ power: 'on' as const }));
export const idsOf = (machines: SimMachine[]): string[] => machines.map(({ id }) => id);
export const powersOf = (machines: SimMachine[]): Power[] => machines.map(({ flash }) => flash.power);
export const isPoll = ({ kind }: Pick<Request, 'kind'>): boolean => kind === 'poll';
export const isSend = ({ kind }: Pick<Request, 'kind'>): boolean => kind === 'send';

export function failedOn(phone: SimPhone): string[] | undefined {
  return phone.result?.failures.map(({ machineId }) => machineId);
}

/** The verdict on a machine's card, or undefined if its power has no mark. */
export function markOn(phone: SimPhone, machine: SimMachine) {
  return phone.entry(machine)?.missed.power?.verdict;
}
