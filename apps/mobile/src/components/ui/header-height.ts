import { useTextScale } from '@/lib/hooks/use-text-scale';

/** Text in the header, or in a toast over it, grows no more than this. */
export const HEADER_TEXT_SCALE = 1.7;

export function useHeaderHeight(): number {
  return 10 + 50 * Math.min(Math.max(1, useTextScale()), HEADER_TEXT_SCALE);
}
