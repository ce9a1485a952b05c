import { disassemble } from 'es-hangul';
import pluralize from 'pluralize';

import { memoizeByObject, memoizeByString } from '../memoize';

/** One written character: a decomposed Korean syllable, or a code point with its marks. */
export const CHARACTER = /[\u1100-\u115f][\u1160-\u11ff]+|\P{M}[\p{M}\uff9e\uff9f]*|\p{M}+/gu;

const BEYOND_PLAIN = /[^ -_a-~]/;
/** Latin, Greek, Hebrew and Arabic letters, and ё: people leave out their marks when they type. */
const ACCENTED = /^[a-zæø\u0370-\u03ff\u05d0-\u05f2\u0620-\u064a]|^е\u0308/;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
const HANGUL = /[\u3131-\u3163\uac00-\ud7a3]/;
const APOSTROPHE = /[‘’‚‛ʼʻ′`´＇]/;
const HYPHEN = /[\u2010-\u2015\u2212]/;
const INVISIBLE = /[\u00ad\u0640\u200b\u200e\u200f\u2060\ufeff]|\ufe0f/g;

/** Letters that Unicode does not take apart, as people type them on an English keyboard. */
const PLAIN_FORMS = new Map(
  Object.entries({ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', þ: 'th', ı: 'i', ς: 'σ' }),
);
PLAIN_FORMS.set('“', '"').set('”', '"').set('×', 'x').set('\u0671', '\u0627');

const toHiragana = (kana: string) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA);

export const foldCharacter = memoizeByString((character) => {
  if (APOSTROPHE.test(character)) return "'";
  if (HYPHEN.test(character)) return '-';
  const composed = character.normalize('NFC');
  // Korean is compared key by key, so a syllable that is still being typed is a prefix of the finished one.
  if (HANGUL.test(composed)) return disassemble(composed);
  const apart = composed.replace(INVISIBLE, '').normalize('NFKD').toLowerCase();
  const bare = ACCENTED.test(apart) ? apart.replace(/\p{M}/gu, '') : apart.normalize('NFC');
  return PLAIN_FORMS.get(bare) ?? bare.replace(/\s/g, ' ').replace(KATAKANA, toHiragana);
});

/**
 * The one form in which search, duplicates and suggestions compare text: lower case, without accents or vowel points,
 * with one kind of kana, apostrophe, hyphen and space. Marks that make another letter (パ, й) stay.
 */
export function fold(text: string): string {
  const folded = BEYOND_PLAIN.test(text) ? text.replace(CHARACTER, foldCharacter) : text.toLowerCase();
  return (folded.includes('  ') ? folded.replace(/ +/g, ' ') : folded).trim();
}

export const foldedName = memoizeByObject((record: { name: string }) => fold(record.name));

/** Folded text without hyphens and apostrophes: "dad's t-shirt" gives "dads tshirt". */
export const withoutJoiners = (folded: string): string => folded.replace(/['-]/g, '');

const PLAIN_WORDS = /^[a-z\d]+(?: [a-z\d]+)*$/;

/** The runs of letters and digits in folded text, with "and" for a lone "&" or "+". */
export function wordsOf(folded: string): string[] {
  // Most names are plain, and the Unicode classes are slow.
  if (PLAIN_WORDS.test(folded)) return folded.split(' ');
  const spelledOut = folded.replace(/'/g, '').replace(/(?<!\S)[&+](?!\S)/g, 'and');
  return spelledOut.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** A 32-bit sketch of which letters a text has, to rule most texts out without comparing strings. */
export function letterMaskOf(text: string): number {
  let letters = 0;
  for (let at = 0; at < text.length; at++) letters |= 1 << text.charCodeAt(at);
  return letters;
}

// Household words that the library takes apart wrongly, which would split a singular from its plural.
const OWN_SINGULARS = `
  auntie baggie barbie beanie birdie blankie bootie brownie cookie cossie cozzie floatie hankie hoodie hottie kiddie
  koozie lippie mozzie nightie onesie plushie pressie rashie sarnie scrunchie selfie sharpie smoothie sweetie toastie
  trackie veggie ache headache brioche cloche quiche mousse salve fuse sari tutu domino memento mosquito canvas lens
  thermos trellis`;
pluralize.addSingularRule(new RegExp(`^(${wordsOf(OWN_SINGULARS).join('|')})(?:e?s)?$`), '$1');

/** The library tries dozens of patterns on a word, so it only gets those that could be plurals. */
const MAYBE_PLURAL = /..s$|(?:men|children|feet|teeth|geese|mice|cacti)$/;

export const singular = memoizeByString((word) => (MAYBE_PLURAL.test(word) ? pluralize.singular(word) : word));
