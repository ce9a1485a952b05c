import { isAmong } from '../../vocabulary/lexicon';
import type { Part } from '../../vocabulary/parts';
import { onlyDescribes } from '../../vocabulary/readName';
import { splitRemark } from '../itemFields';
import { isThing, namesThing, readOpening, subjectOf, wordsIn } from '../wording';

const FEWEST_WORDS_IN_SENTENCE = 4;
export const MOST_WORDS_IN_NAME = 7;
export const SENTENCE_END = /(?:(?<!\betc)[.!?。])["”)]?$/;
const CLAUSE_OPENING = /^(?:\S+ (?:an?|the)|(?:\S+ )?(?:for|from|in|to|at|by|with)) /i;
const PRONOUN = /^(?:It|They|This|These|There|Also)(?:['’]\p{L}+)? \p{Ll}/u;
const BEFORE_RELATIVE_CLAUSE =
  /^(?:(?!\b(?:I|we|you|it|this|there|here|is|are|was|were)\b).){1,60}?(?= (?:that|which) )/i;
const JOINING_WORDS = ['a', 'an', 'and', 'or', 'other'];

/** "we", "is", "where": the words that sentences have and names lack. */
const isSentenceWord = ({ key, owner }: Part) =>
  isAmong('fillers', key) &&
  !owner &&
  !JOINING_WORDS.includes(key) &&
  !isAmong('prepositions', key) &&
  !isAmong('determiners', key);

export const isLong = (text: string): boolean => wordsIn(text).length > 2 * MOST_WORDS_IN_NAME;

export const hasSentenceWord = (text: string): boolean => readOpening(splitRemark(text)[0]).parts.some(isSentenceWord);

/** "green", "XS", "55 mm" and "with a lid" say what a thing is like. */
export const isDescription = (text: string): boolean =>
  readOpening(text).parts.every(onlyDescribes) || isAmong('prepositions', subjectOf(text)[0]?.key ?? '');

/** "Blue blanket that we got from Grandma" is about a thing, however it goes on. */
export function opensWithThing(text: string): boolean {
  if (PRONOUN.test(text)) return false;
  if (namesThing(BEFORE_RELATIVE_CLAUSE.exec(text)?.[0] ?? '')) return true;
  const opening = subjectOf(text).slice(0, 4);
  const first = opening.find((part) => isThing(part) || isSentenceWord(part));
  return first !== undefined && !isSentenceWord(first);
}

/** "needs a new battery", "Bought in 2019" and "blue" say something of a thing, unlike "All Open Letters". */
export function readsAsRemark(text: string): boolean {
  const [first] = subjectOf(text);
  if (!first || isThing(first) || /^\d+ |^\p{Lu}\S* \p{Lu}/u.test(text)) return false;
  return isSentenceWord(first) || PRONOUN.test(text) || CLAUSE_OPENING.test(text) || isDescription(text);
}

/** Weighs the signs of a sentence. `doubt` is what the line's surroundings add to them or take away. */
export function readsAsSentence(text: string, endsInColon: boolean, doubt: number): boolean {
  if (text.split(' ', FEWEST_WORDS_IN_SENTENCE).length < FEWEST_WORDS_IN_SENTENCE) return false;
  const [lead] = splitRemark(text);
  const { parts } = readOpening(lead);
  const isEnded = SENTENCE_END.test(text);
  const sentenceWords = Math.min(2, parts.filter(isSentenceWord).length);
  const signs = [
    isEnded || (endsInColon && sentenceWords > 0),
    isEnded && !parts.some(isThing),
    wordsIn(lead).length > MOST_WORDS_IN_NAME,
  ];
  return sentenceWords + signs.filter(Boolean).length + doubt - (opensWithThing(lead) ? 2 : 0) >= 2;
}
