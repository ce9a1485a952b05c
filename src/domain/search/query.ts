import { LIMITS } from '../records/limits';
import { fold, withoutJoiners } from '../text/fold';
import { isAmong, isKnownWord, lexicon, type Phrase, stemsOf, type Thing, thingOfKey } from '../vocabulary/lexicon';
import { MOST_WORDS_IN_PHRASE } from '../vocabulary/parts';

/** More than anyone types. What is pasted beyond these is not read. */
const MOST_CHARACTERS = 2 * LIMITS.query;
const MOST_WORDS = 16;

const SENTENCE_PUNCTUATION = /^"+|^#(?=\d)|[?!,.:;"]+$/g;

export interface Word {
  /** As typed, and folded. */
  text: string;
  /** Its letters and digits, in the singular. */
  key: string;
  /** Whether it says what sort of a later word is meant: "car" in "car key" and in "car stuff". */
  isModifier: boolean;
}

/** One word, or several in a row, which may be one name. */
export interface Span {
  words: readonly Word[];
  key: string;
  phrase: Phrase | undefined;
  isAtEnd: boolean;
}

export interface Query {
  /** All that was typed, without spaces, hyphens and apostrophes. */
  compact: string;
  /** The words that a result must have, which leaves out those of a question. */
  words: readonly Word[];
  spans: readonly Span[];
  /** Whether it asks for all that goes with something: "hair stuff". */
  isAfterTheme: boolean;
  /** What it asks for, if all of it is one name in the vocabulary. */
  namedThing: Thing | undefined;
}

function splitIntoWords(folded: string): Word[] {
  const all = folded.split(' ').filter(Boolean);
  // A stray dash or question mark among real words is punctuation, not something to find.
  const real = all.map((text) => text.replace(SENTENCE_PUNCTUATION, '')).filter(withoutJoiners);
  const texts = (real.length > 0 ? real : all).slice(0, MOST_WORDS);
  return texts.map((text) => ({ text, key: stemsOf(text).join(''), isModifier: false }));
}

function spansOf(words: readonly Word[]): Span[] {
  const spans: Span[] = [];
  for (let start = 0; start < words.length; start++) {
    let key = '';
    for (let end = start; end < Math.min(words.length, start + MOST_WORDS_IN_PHRASE) && words[end]?.key; end++) {
      key += words[end]?.key;
      const isAtEnd = end === words.length - 1;
      spans.push({ words: words.slice(start, end + 1), key, phrase: lexicon().phrases.get(key), isAtEnd });
    }
  }
  return spans;
}

/** A first word closes nothing ("left glove"), and "box one" has a number where "the blue one" has none. */
function isClosingFiller({ key }: Word, previous: Word | undefined): boolean {
  if (!previous || (key === 'one' && isAmong('holders', previous.key))) return false;
  return isAmong('closingFillers', key);
}

const namesThing = ({ key }: Word) => {
  const owner = thingOfKey(key);
  return owner !== undefined && !owner.role && !owner.isTheme;
};

/** "the kids" in "where did the kids put the glue", but not "Skoda" in "where has the Skoda been left". */
function whoHandledIt(words: readonly Word[]): readonly Word[] {
  const auxiliaryAt = words.findIndex(({ key }) => isAmong('auxiliaries', key));
  if (auxiliaryAt < 0) return [];
  const clause = words.slice(Math.max(auxiliaryAt, words.map(({ key }) => key).lastIndexOf('where')) + 1);
  const verbAt = clause.findIndex(({ key }) => isAmong('verbsOfHandling', key));
  const object = clause[verbAt + 1]?.key;
  if (!object || isAmong('prepositions', object) || isAmong('closingFillers', object)) return [];
  return clause.slice(0, verbAt).some(namesThing) ? [] : clause.slice(0, verbAt + 1);
}

function placeAskedFor([opener, place, verb]: readonly Word[]): Word | undefined {
  const isAsked = /^(?:which|what)$/.test(opener?.key ?? '') && isAmong('fillers', verb?.key ?? '');
  return isAsked && isAmong('askedPlaces', place?.key ?? '') ? place : undefined;
}

function withoutFillers(words: readonly Word[], spans: readonly Span[]): Word[] {
  // "Can opener" and "post it" need theirs.
  const inLongerName = spans.flatMap((span) => (span.words.length > 1 && span.phrase?.senses.length ? span.words : []));
  // No list has every verb, but in a question an unknown word before "the" is one: "where did we shove the tent".
  const isVerb = ({ key }: Word, at: number) =>
    isAmong('fillers', words[0]?.key ?? '') && isAmong('determiners', words[at + 1]?.key ?? '') && !isKnownWord(key);
  const framing = [...whoHandledIt(words), placeAskedFor(words)];
  const isAside = (word: Word, at: number) =>
    isClosingFiller(word, words[at - 1]) || isVerb(word, at) || framing.includes(word);
  const said = words.filter((word, at) => inLongerName.includes(word) || !isAside(word, at));
  return said.filter((word) => inLongerName.includes(word) || word === said.at(-1) || !isAmong('fillers', word.key));
}

export function readQuery(text: string): Query {
  const folded = fold(text.slice(0, MOST_CHARACTERS));
  const typed = splitIntoWords(folded);
  const spans = spansOf(typed);
  const meant = typed.length > 1 ? withoutFillers(typed, spans) : typed;
  for (const word of meant.slice(0, -1)) word.isModifier = true;
  const specific = meant.filter(({ key }) => !isAmong('collective', key));
  const words = [specific, meant].find(({ length }) => length > 0) ?? typed;
  const meantSpans = spans.filter((span) => span.words.some((word) => words.includes(word)));
  return {
    compact: withoutJoiners(folded).replace(/ /g, ''),
    words: words.filter((word) => word === words.find((first) => first.text === word.text)),
    spans: meantSpans,
    isAfterTheme: words.length < meant.length,
    namedThing: meantSpans.find((span) => span.phrase?.owner && span.words.length >= words.length)?.phrase?.owner,
  };
}
