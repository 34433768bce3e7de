import type * as Native from './machine-name';
import { memo } from 'react';
import { Text } from '@/components/ui/text';

const SHORT_LAST_WORD = / \S{1,7}$/u;
/** A name of no more letters than this fits the narrowest card. */
const LETTERS_THAT_FIT = 12;
const ENDING_LETTERS = 6;
const START_STYLE = { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'pre' };
const ENDING_STYLE = { flex: 'none', whiteSpace: 'pre' };

const segmenter = new Intl.Segmenter();

function endingAt(name: string): number | undefined {
  const letters = [...segmenter.segment(name)];
  const insideWord = letters.length > LETTERS_THAT_FIT ? letters.at(-ENDING_LETTERS)?.index : undefined;
  return SHORT_LAST_WORD.exec(name)?.index ?? insideWord;
}

/** A browser can only cut text at its end, so the name's ending is set apart and keeps its room. */
export const MachineName: typeof Native.MachineName = memo(({ name }: { name: string }) => {
  const cut = endingAt(name) ?? name.length;
  return (
    <Text variant="name" style={{ display: 'flex' }}>
      <span style={START_STYLE}>{name.slice(0, cut)}</span>
      <span style={ENDING_STYLE}>{name.slice(cut)}</span>
    </Text>
  );
});
