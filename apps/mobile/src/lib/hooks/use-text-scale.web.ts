import { useState } from 'react';

/** react-native-web always says 1. The browser's text size is the root font size. */
export function useTextScale(): number {
  const [scale] = useState(() => Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);
  return scale;
}
