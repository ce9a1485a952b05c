import { disassemble } from 'es-hangul';
import pluralize from 'pluralize';

import { memoizeByString } from '../memoize';

/** One written character: a decomposed Korean syllable, or a code point with its marks. */
export const CHARACTER = /[\u1100-\u115f][\u1160-\u11ff]+|\P{M}[\p{M}\uff9e\uff9f]*|\p{M}+/gu;

const BEYOND_PLAIN = /[^ -_a-~]/;
const ACCENTED = /^[a-zæø\u0370-\u03ff]|^е\u0308/;
const HANGUL = /[\u3131-\u3163\uac00-\ud7a3]/;
const APOSTROPHE = /[‘’‚‛ʼʻ′`´＇]/;
const HYPHEN = /[\u2010-\u2015\u2212]/;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]|\ufe0f/g;

/** Letters that Unicode does not take apart, as people type them on an English keyboard. */
const PLAIN_FORMS = new Map(
  Object.entries({ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', þ: 'th', ı: 'i', ς: 'σ' }),
);
PLAIN_FORMS.set('“', '"').set('”', '"').set('×', 'x');

export const foldCharacter = memoizeByString((character) => {
  if (APOSTROPHE.test(character)) return "'";
  if (HYPHEN.test(character)) return '-';
  const composed = character.normalize('NFC');
  // Korean is compared key by key, so a syllable that is still being typed is a prefix of the finished one.
  if (HANGUL.test(composed)) return disassemble(composed);
  const apart = composed.replace(INVISIBLE, '').normalize('NFKD').toLowerCase();
  const bare = ACCENTED.test(apart) ? apart.replace(/\p{M}/gu, '') : apart.normalize('NFC');
  return PLAIN_FORMS.get(bare) ?? bare.replace(/\s/g, ' ');
});

/**
 * The one form in which search, duplicates and suggestions compare text: lower case, without Latin or Greek accents,
 * with one kind of apostrophe, hyphen and space. Marks that make another letter (パ, й) stay.
 */
export function fold(text: string): string {
  const folded = BEYOND_PLAIN.test(text) ? text.replace(CHARACTER, foldCharacter) : text.toLowerCase();
  return (folded.includes('  ') ? folded.replace(/ +/g, ' ') : folded).trim();
}

/** Folded text without hyphens and apostrophes: "dad's t-shirt" gives "dads tshirt". */
export const withoutJoiners = (folded: string): string => folded.replace(/['-]/g, '');

/** The runs of letters and digits in folded text. */
export const wordsOf = (folded: string): string[] => folded.replace(/'/g, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

// Household words that the library takes apart wrongly, which would split a singular from its plural.
pluralize.addSingularRule(/^(fuse|beanie|hoodie|cookie|onesie|bootie|scrunchie|thermos|canvas|lens)(?:e?s)?$/, '$1');

export const singular = memoizeByString((word) => (word.length > 2 ? pluralize.singular(word) : word));
