import pluralize from 'pluralize';

const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Length as the limits count it: in code points. */
export const lengthOf = (text: string): number => text.replace(SURROGATE_PAIR, '_').length;

export const byteLengthOf = (text: string): number => new TextEncoder().encode(text).length;

export const cutTo = (text: string, limit: number): string => [...text].slice(0, limit).join('');

/** Characters that draw nothing: direction marks, joiners, fillers, control codes and the blank Braille cell. */
const INVISIBLE = /(?![\t-\r])[\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/gu;

/** Equal for names that look the same but for case and spacing, and empty for a name that shows nothing. */
export const nameKey = (name: string): string =>
  name.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize('NFC').toLowerCase();

// It takes several milliseconds to build, so it is not built at start-up.
let collator: Intl.Collator | undefined;

export const byName = (a: { name: string }, b: { name: string }): number =>
  (collator ??= new Intl.Collator(undefined, { numeric: true, sensitivity: 'accent' })).compare(a.name, b.name);

export const formatNumber = (count: number): string => String(count).replace(/\B(?=(?:\d{3})+$)/g, ',');

/** "1 item", "1,200 items". */
export const counted = (count: number, noun: string): string => `${formatNumber(count)} ${pluralize(noun, count)}`;

export const quoted = (text: string): string => `“${text}”`;

/** "Kitchen, Bureau and Desk", or past `most` of them, "Kitchen, Bureau and 5 more". */
export function inProse(names: readonly string[], most = 3): string {
  const shown =
    names.length > most + 1 ? [...names.slice(0, most), `${formatNumber(names.length - most)} more`] : names;
  return [shown.slice(0, -1).join(', '), shown.at(-1)].filter(Boolean).join(' and ');
}

/** "iPad" keeps its own capital. */
export const capitalized = (name: string) => name.replace(/^[a-z](?![A-Z])/, (initial) => initial.toUpperCase());
