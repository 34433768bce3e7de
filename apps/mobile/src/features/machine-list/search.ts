import { foldText } from '@/lib/fold-text';

const BETWEEN_WORDS = /[\s\p{P}]+/gu;
/** Fewer digits than these are in almost every serial. */
const SERIAL_DIGITS = /^[0-9A-F]{4,}$/;

type Findable = { serial: string; searchText: string };

/** Takes folded texts. Each loses its spaces and punctuation, so that "room101" finds Room 101. */
export function searchTextOf(texts: string[]): string {
  return texts.map(text => text.replace(BETWEEN_WORDS, '')).join(' ');
}

/** In a name or place, or else in a serial: "1204" must not bring a stray machine into view beside Room 1204. */
function withWord<Item extends Findable>(items: Item[], word: string): Item[] {
  const named = items.filter(({ searchText }) => searchText.includes(word));
  return named.length > 0 || !SERIAL_DIGITS.test(word) ? named : items.filter(({ serial }) => serial.includes(word));
}

/** Those that have every word. If none has, the words may be one, such as a serial typed in groups. */
export function searchIn<Item extends Findable>(items: Item[], search: string): Item[] {
  const wanted = foldText(search);
  const words = wanted.split(BETWEEN_WORDS).filter(Boolean);
  if (words.length === 0)
    return wanted ? [] : items;
  const found = words.reduce(withWord, items);
  return found.length > 0 ? found : withWord(items, words.join(''));
}
