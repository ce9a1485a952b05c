import { isAmong, lexicon, type Phrase, stemsOf } from './lexicon';

/** A known phrase of a name, or one word that the vocabulary lacks. */
export type Part = Pick<Phrase, 'key' | 'written' | 'owner' | 'isBrand' | 'senses'>;

export const MOST_WORDS_IN_PHRASE = 5;

/** Starts words that would otherwise stand before the noun: "Pencil, eyebrow", "Lights (Christmas)". */
const QUALIFIER = /[,;:([]| - /;

export const hasDigit = (word: string) => /\d/.test(word);
export const isNumber = (word: string) => /^\d+$/.test(word);

const unknownWord = (key: string): Part => ({ key, written: key, owner: undefined, isBrand: false, senses: [] });

/** The longest known phrases, found from the end, where English keeps the noun. */
function splitIntoParts(stems: readonly string[]): Part[] {
  const { phrases } = lexicon();
  const parts: Part[] = [];
  for (let end = stems.length; end > 0;) {
    let [key, start, longest]: [string, number, Part?] = ['', end - 1];
    for (let at = end - 1; at >= Math.max(0, end - MOST_WORDS_IN_PHRASE); at--) {
      const phrase = phrases.get((key = stems[at] + key));
      if (!phrase) continue;
      longest = phrase;
      start = at;
    }
    parts.unshift(longest ?? unknownWord(stems[start] ?? ''));
    end = start;
  }
  return parts;
}

/** A name, sorted by what its parts do. "Box of pens for school, red" has "pen", then "school", then "red". */
interface Clauses {
  /** Says what the thing is. */
  subject: Part[];
  /** Says what sort it is or what it is for. */
  qualifiers: Part[];
  /** Says how much there is, where it is, or what came with it. */
  remarks: Part[];
}

/** Whether what looks like a preposition belongs to a number: "2 in 1 shampoo", "10 in skillet". */
function isPartOfMeasure(parts: readonly Part[], at: number): boolean {
  const previous = parts[at - 1]?.key ?? '';
  if (hasDigit(previous) && hasDigit(parts[at + 1]?.key ?? '')) return true;
  const followsThing = parts.slice(0, at).some(({ senses }) => senses.some(({ role }) => !role));
  return parts[at]?.key === 'in' && isNumber(previous) && !followsThing;
}

function splitAtPreposition(parts: Part[]): Clauses {
  const cut = parts.findIndex(({ key }, at) => at > 0 && isAmong('prepositions', key) && !isPartOfMeasure(parts, at));
  if (cut < 0) return { subject: parts, qualifiers: [], remarks: [] };

  const before = parts.slice(0, cut);
  const after = parts.slice(cut + 1);
  if (parts[cut]?.key === 'for') return { subject: before, qualifiers: after, remarks: [] };
  if (parts[cut]?.key === 'of' && isAmong('amounts', before.at(-1)?.key ?? '')) {
    return splitAtPreposition([...before.slice(0, -1), ...after]);
  }
  return { subject: before, qualifiers: [], remarks: parts.slice(cut) };
}

export function splitIntoClauses(folded: string): Clauses {
  const cut = folded.search(QUALIFIER);
  if (cut <= 0) return splitAtPreposition(splitIntoParts(stemsOf(folded)));

  const main = stemsOf(folded.slice(0, cut));
  const afterthought = stemsOf(folded.slice(cut));
  const turnedRound = lexicon().phrases.get([...afterthought, ...main].join(''));
  if (turnedRound?.owner) return splitAtPreposition([turnedRound]);
  const clauses = splitAtPreposition(splitIntoParts(main));
  return { ...clauses, qualifiers: [...clauses.qualifiers, ...splitIntoParts(afterthought)] };
}
