import type { Radio } from './types';
import { bleRadio } from './ble-radio';

// The bundler drops the first branch, with its module, from a release build.
export const radio: Radio = __DEV__ && process.env.EXPO_PUBLIC_RADIO === 'stand-in'
  // eslint-disable-next-line ts/no-require-imports
  ? (require('./stand-in-radio') as { standInRadio: Radio }).standInRadio
  : bleRadio;
