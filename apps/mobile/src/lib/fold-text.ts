import { tidyText } from '@scent/core';
import LOOKALIKES from './fold-text.json';

// Latin letters, digits and punctuation that Unicode doesn't take apart, as any-ascii spells them. Its whole table is
// a fifth of the app. In other scripts, and among emoji, different words would be spelled alike.
const IN_ASCII = new Map(Object.entries(LOOKALIKES).flatMap(([ascii, all]) => Array.from(all, one => [one, ascii])));
// What people leave out: accents (but not the breve that makes й a letter), Hebrew and Arabic vowel marks,
// and characters that take no room.
const OPTIONAL_MARKS = /[\u0300-\u0305\u0307-\u036F\u0591-\u05C7\u064B-\u065F\uFE0F\u00AD\u200B\u200E\u200F]/g;

/** The same for every way of typing a text: `Łazienka` and `lazienka`, `Giriş` and `GİRİŞ`, `Anna’s` and `anna's`. */
export function foldText(text: string): string {
  const plain = text.normalize('NFC').replace(/[^\x20-\x7E]/gu, character => IN_ASCII.get(character) ?? character);
  // Upper case, as lower case has two sigmas.
  return tidyText(plain.normalize('NFKD').replace(OPTIONAL_MARKS, '').toUpperCase());
}
