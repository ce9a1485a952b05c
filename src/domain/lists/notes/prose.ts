import { isAmong } from '../../vocabulary/lexicon';
import type { Part } from '../../vocabulary/parts';
import { onlyDescribes } from '../../vocabulary/readName';
import { RANKS } from '../entry';
import { splitRemark } from '../itemFields';
import { holdsForMost, isThing, readOpening, subjectOf, wordsIn } from '../wording';
import type { NoteLine } from './noteLines';

const FEWEST_WORDS_IN_SENTENCE = 4;
const MOST_WORDS_IN_NAME = 7;
const SENTENCE_END = /(?:(?<!\betc)[.!?。])["”)]?$/;
const ABOUT_THE_LIST =
  /^(?:(?:last )?(?:created|updated|edited|checked|revised)\b.{0,20}\d|(?:notes?|to.?do|nb|ps|tip|date|source|author|prepared by|purpose|next [\w ]{0,12}update|total[\w ]{0,10}): |(?:see|as of) |in case (?!of).*(?:is|are|gets?|goes) |\[(?:add|list|item|other)\b.*\]$|[\d +]{3,80}= ?\d+$|page \d+ of \d+$|\([^()]{3,}\)$)/i;
const TALLY = /^(?:total (?:cost|weight|value|price)|number of (?:things|items))\b\W{1,4}\d/i;
const CLAUSE_OPENING = /^(?:\S+ (?:an?|the)|(?:\S+ )?(?:for|from|in|to|at|by|with)) /i;
const JOINING_WORDS = ['a', 'an', 'and', 'or', 'other'];

/** "we", "is", "where": the words that sentences have and names lack. */
const isSentenceWord = ({ key, owner }: Part) =>
  isAmong('fillers', key) &&
  !owner &&
  !JOINING_WORDS.includes(key) &&
  !isAmong('prepositions', key) &&
  !isAmong('determiners', key);

/** "Blue blanket that we got from Grandma" is about a thing, however it goes on. */
function opensWithThing(text: string): boolean {
  const opening = subjectOf(text).slice(0, 4);
  const first = opening.find((part) => isThing(part) || isSentenceWord(part));
  return first !== undefined && !isSentenceWord(first);
}

/** "needs a new battery", "Bought in 2019" and "blue" say something of a thing, unlike "All Open Letters". */
export function readsAsRemark({ text }: NoteLine): boolean {
  const [first] = subjectOf(text);
  if (!first || isThing(first) || /^\d+ |^\p{Lu}\S* \p{Lu}/u.test(text)) return false;
  return isSentenceWord(first) || CLAUSE_OPENING.test(text) || readOpening(text).parts.every(onlyDescribes);
}

/** Weighs the signs of a sentence. `doubt` is what the line's surroundings add to them or take away. */
function readsAsSentence({ text, endsInColon }: NoteLine, doubt: number): boolean {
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

/** The lines that talk about the list instead of being part of it. */
export function findProse(lines: readonly NoteLine[]): Set<NoteLine> {
  const isLongSentence = (text: string) => SENTENCE_END.test(text) && wordsIn(text).length > 2 * MOST_WORDS_IN_NAME;
  // Sentences after a hash, line upon line, are a text file's comments.
  const isHashedSentence = (line?: NoteLine) => line?.rank === 1 && SENTENCE_END.test(line.text);
  const comments = lines.filter(
    (line, at) => isHashedSentence(line) && [lines[at - 1], lines[at + 1]].some(isHashedSentence),
  );
  const unheaded = lines.filter((line) => !line.isMarkup && (line.rank >= RANKS.plain || isLongSentence(line.text)));
  const areItemsBulleted = holdsForMost(unheaded, ({ rank }) => rank === RANKS.bulleted);
  const prose = new Set([...comments, ...lines.filter(({ text }) => TALLY.test(text))]);
  unheaded.forEach((line, at) => {
    const previous = line.opensParagraph ? undefined : unheaded[at - 1];
    const followsProse = previous !== undefined && previous.line === line.line - 1 && prose.has(previous);
    const standsApart = line.rank === RANKS.plain && (followsProse || areItemsBulleted) && !line.endsInColon;
    const isListed = line.rank === RANKS.bulleted || !line.opensParagraph || lines.length === 1;
    if (ABOUT_THE_LIST.test(line.text) || readsAsSentence(line, standsApart ? 1 : -Number(isListed))) prose.add(line);
  });
  return prose;
}
