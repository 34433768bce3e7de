import type * as Native from './machine-name';
import { memo } from 'react';
import { Text } from '@/components/ui/text';

const SHORT_LAST_WORD = / \S{1,7}$/u;
const ENDING_LETTERS = 6;
const letters = new Intl.Segmenter();
const START_STYLE = { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'pre' };
const ENDING_STYLE = { flex: 'none', whiteSpace: 'pre' };

/** A browser can only cut text at its end, so the name's ending is set apart and keeps its room. */
export const MachineName: typeof Native.MachineName = memo(({ name }: { name: string }) => {
  const cut = SHORT_LAST_WORD.exec(name)?.index ?? [...letters.segment(name)].at(-ENDING_LETTERS)?.index ?? 0;
  return (
    <Text variant="name" style={{ display: 'flex' }}>
      <span style={START_STYLE}>{name.slice(0, cut)}</span>
      <span style={ENDING_STYLE}>{name.slice(cut)}</span>
    </Text>
  );
});
