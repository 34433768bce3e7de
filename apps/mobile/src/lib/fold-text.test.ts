import anyAscii from 'any-ascii';
import { foldText } from './fold-text';

it.each([
  ['Łazienka', 'lazienka'],
  ['Anna’s', 'anna\'s'],
  ['Anna´s', 'Annaʼs'],
  ['Giriş', 'GİRİŞ'],
  ['Kapı', 'KAPI'],
  ['Straße', 'STRASSE'],
  ['Phòng Đen', 'phong den'],
  ['Cafe\u0301', 'Café'],
  [' Lobby \u00A0– east\u200B', 'lobby - EAST'],
  ['Ｒｏｏｍ　１', 'room 1'],
  ['Κήπος', 'ΚΗΠΟΣ'],
  ['Приёмная', 'приемная'],
  ['غُرْفَة ٣', 'غرفة 3'],
  ['ﾛﾋﾞｰ', 'ロビー'],
  ['❤️', '❤'],
])('takes %s and %s for the same', (one, other) => {
  expect(foldText(one)).toBe(foldText(other));
});

it.each([
  ['东厅', '冬厅'],
  ['バー', 'パー'],
  ['ห้อง', 'หอง'],
  ['कमरा', 'कमर'],
  ['Мой', 'Мои'],
  ['Бар', 'Bar'],
  ['🛁', '🛀'],
  ['👍🏻', '👍🏿'],
  ['🌿', ''],
  ['…', ''],
])('tells %s from %s', (one, other) => {
  expect(foldText(one)).not.toBe(foldText(other));
});

it('spells every Latin letter, digit and punctuation mark that any-ascii knows as it does', () => {
  const characters = Array.from({ length: 0x20000 }, (_, codePoint) => String.fromCodePoint(codePoint).normalize())
    .filter(character => /^[\p{Script=Latin}\p{Nd}\p{P}´ʻʼ]$/u.test(character) && anyAscii(character) !== '');
  expect(characters.length).toBeGreaterThan(2000);
  expect(characters.filter(each => foldText(`a${each}b`) !== foldText(`a${anyAscii(each)}b`))).toEqual([]);
});

it('finds the start of a word that ends in a sigma so far', () => {
  expect(foldText('Είσοδος')).toContain(foldText('εις'));
});
