import { tidyText } from '@scent/core';
import anyAscii from 'any-ascii';

// Only these are transliterated. In other scripts, and among emoji, different words would be spelled alike.
const LATIN_DIGITS_AND_PUNCTUATION = /[\p{Script=Latin}\p{Nd}\p{P}´ʻʼ]+/gu;
// What people leave out: accents (but not the breve that makes й a letter), Hebrew and Arabic vowel marks,
// and characters that take no room.
const OPTIONAL_MARKS = /[\u0300-\u0305\u0307-\u036F\u0591-\u05C7\u064B-\u065F\uFE0F\u00AD\u200B\u200E\u200F]/g;

/** The same for every way of typing a text: `Łazienka` and `lazienka`, `Giriş` and `GİRİŞ`, `Anna’s` and `anna's`. */
export function foldText(text: string): string {
  const plain = text.normalize('NFC').replace(LATIN_DIGITS_AND_PUNCTUATION, anyAscii);
  // Upper case, as lower case has two sigmas.
  return tidyText(plain.normalize('NFKD').replace(OPTIONAL_MARKS, '').toUpperCase());
}
