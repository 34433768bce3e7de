import type * as Native from './back-button';

const takers: (() => void)[] = [];

// A browser's Back is the Escape key. Captured, as a text field keeps its keys to itself.
document.addEventListener('keydown', event => event.key === 'Escape' && takers.at(-1)?.(), { capture: true });

export const takeBackButton: typeof Native.takeBackButton = (onBack) => {
  takers.push(onBack);
  return () => void takers.splice(takers.indexOf(onBack), 1);
};
