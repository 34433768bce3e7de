import { randomUUID } from 'node:crypto';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { DeviceEventEmitter, Platform } from 'react-native';
import { App } from '@/app/app';
import { changeServer } from '@/stores/session/session-store';
import { ble } from '../fake-ble';
import { system } from './system';

const SERVER = process.env.TEST_SERVER_URL;
const PASSWORD = 'correct horse battery';

configure({ asyncUtilTimeout: 20_000 });

export const server = axios.create({ baseURL: SERVER, proxy: false });

export const find = (role, name) => screen.findByRole(role, { name });
export const heading = name => find('heading', name);
export const gone = (role, name) => waitFor(() => expect(screen.queryByRole(role, { name })).toBeNull());

/** Presses the front one of that name. */
export async function tap(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function fill(fields) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

/** Android has a Back button of its own. On an iPhone the user taps this one. */
export async function goBack(button = 'Back') {
  if (Platform.OS === 'android')
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  else
    await tap(button);
}

function handleOf({ serial, machineId }) {
  return {
    id: machineId,
    set: conditions => server.patch(`/sim/machines/${serial}`, conditions),
    state: async () => (await server.get(`/sim/machines/${serial}`)).data,
  };
}

/** Starts the app on a fresh phone, and signs in a new owner of Room 1 and Room 2, which are on. */
export async function signedInOwner(allowed) {
  const email = `${randomUUID()}@example.com`;
  const { token } = (await server.post('/auth/register', { email, password: PASSWORD })).data;
  const { machines } = (await server.post('/sim/machines', { owner: email, name: 'Room', count: 2, power: 'on' })).data;
  changeServer(SERVER);
  system.reset(allowed);
  ble.reset();
  render(<App />);
  await fill({ 'E-mail': email, 'Password': PASSWORD });
  await tap('Sign in');
  await find('switch', 'Room 1 power');
  const asOwner = { headers: { Authorization: `Bearer ${token}` } };
  const read = async path => (await server.get(path, asOwner)).data;
  const removeElsewhere = ({ id }) => server.delete(`/machines/${id}`, asOwner);
  return { rooms: machines.map(handleOf), read, removeElsewhere };
}

export async function openRoom(name = 'Room 1') {
  await tap(new RegExp(`^${name},`));
  await heading(name);
}
