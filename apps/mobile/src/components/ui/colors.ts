import { createContext, use, useMemo } from 'react';
import { useCSSVariable } from 'uniwind';

/** The tokens of global.css that icons, drawings and third-party views need as values. */
const NAMES = [
  'page',
  'glow-near',
  'glow-far',
  'raised',
  'edge',
  'ink',
  'muted',
  'on-ink',
  'accent',
  'on-accent',
  'accent-ink',
  'accent-bar',
  'good',
  'warn',
  'danger',
  'vase',
  'vase-light',
  'wood',
] as const;
const VARIABLES = NAMES.map(name => `--color-${name}`);

export type ColorName = typeof NAMES[number];
type Colors = Record<ColorName, string>;

export const ColorsContext = createContext({} as Colors);

/** For the root alone: reading the variables is too slow to do in every card. */
export function useThemeColors(): Colors {
  const values = useCSSVariable(VARIABLES).join('|');
  return useMemo(() => {
    const named = values.split('|').map((value, index) => [NAMES[index], value]);
    return Object.fromEntries(named) as Colors;
  }, [values]);
}

export const useColors = (): Colors => use(ColorsContext);
