import { LIMITS } from '../../records/limits';
import type { Space } from '../../records/schemas';
import { RANKS } from '../entry';
import { splitRemark } from '../itemFields';
import { holdsForMost, mentionsThing, splitEnumeration, wordsIn } from '../wording';
import { findCorrespondence } from './correspondence';
import { listsContents } from './enumerations';
import { findLegend } from './legends';
import type { NoteLine } from './noteLines';
import {
  hasSentenceWord,
  isLong,
  MOST_WORDS_IN_NAME,
  opensWithThing,
  readsAsSentence,
  SENTENCE_END,
} from './sentences';
import { findWishes } from './wishes';

const ABOUT_THE_LIST =
  /^\**(?:(?:last )?(?:created|updated|edited|checked|revised)\b.{0,20}\d|(?:notes?|to.?do|nb|ps|tip|date|source|author|prepared by|purpose|next [\w ]{0,12}update|total[\w ]{0,10}): |(?:see|as of) |in case (?!of).*(?:is|are|gets?|goes) |\[(?:add|list|item|other)\b.*\]$|[\d +]{3,80}= ?\d+$|prepared (?:by|for) [^:]{1,80} \d{4}$|page \d+ of \d+$|(?:copyright )?© ?\d{4})/i;
const SAYS_WHERE_ALL_IS = /^(?:[Aa]ll|[Ee]verything)(?: is| kept)? in the \p{Ll}/u;
const TALLY =
  /^(?:total (?:estimated )?(?:cost|weight|value|price)|number of (?:things|items))\b\W{1,4}\d|^total [$€£R][\d ,.]+$|^(?:sub|grand )?total: ~?[$€£]?\d/i;

/** "The water is off", unlike "The deeds are in the safe" and "Coat that is too small". */
const STATES_A_FACT = /(?<!that|which|\bit) (?:is|are) (?!(?:\w+ )?(?:in|inside|on|under|behind|at|by|with) )/;
/** Five or more, with no comma and no capitals of a title. */
const PLAIN_WORDS = /^\S+(?: [\p{Ll}\d][^\s,]*){4,}$/u;
const IN_BRACKETS = /^\([^()]{3,}\)$/;
const SPEAKS = /\b(?:I|we|you|it|is|are|here|this|these|following|follows)\b/i;

/** Sentences after a hash, line upon line, are a text file's comments. */
const isHashedSentence = (line?: NoteLine) => line?.rank === 1 && SENTENCE_END.test(line.text);

/** Where the things have bullets or rows, a line without needs less to be a sentence. */
function isCommentary({ text }: NoteLine): boolean {
  if (splitEnumeration(text.slice(0, LIMITS.memo)).length > wordsIn(text).length / 3 + 1) return false;
  const isShort = wordsIn(splitRemark(text)[0]).length <= MOST_WORDS_IN_NAME;
  return (SENTENCE_END.test(text) || isLong(text)) && !(isShort && opensWithThing(text) && !hasSentenceWord(text));
}

const breaksOff = (line: NoteLine | undefined) =>
  !!line && line.text.length > LIMITS.itemName && !line.endsInColon && !SENTENCE_END.test(line.text);

function isProse(
  line: NoteLine,
  proseAbove: NoteLine | undefined,
  areThingsMarked: boolean,
  isAlone: boolean,
): boolean {
  const { text, rank, endsInColon } = line;
  if (ABOUT_THE_LIST.test(text) || SAYS_WHERE_ALL_IS.test(text)) return true;
  if (IN_BRACKETS.test(text)) return rank !== RANKS.bulleted || !mentionsThing(text);
  const [lead] = splitRemark(text);
  if (endsInColon && !SPEAKS.test(lead) && lead.length <= LIMITS.itemName) return false;
  if (rank === RANKS.plain) {
    if (endsInColon && wordsIn(lead).length > MOST_WORDS_IN_NAME && SPEAKS.test(lead)) return true;
    if (areThingsMarked && (breaksOff(proseAbove) || isCommentary(line))) return true;
  }
  const standsApart = rank === RANKS.plain && (!!proseAbove || areThingsMarked) && !endsInColon;
  const isListed = rank === RANKS.bulleted || !line.opensParagraph || isAlone;
  return readsAsSentence(text, endsInColon, standsApart ? 1 : -Number(isListed));
}

/** Set apart below a list, "truck is booked for nine" needs no full stop to be a sentence. */
function findAfterword(lines: readonly NoteLine[]): NoteLine[] {
  const [above, last] = lines.slice(-2);
  const isSetApart = above?.opensParagraph === false && last?.opensParagraph && last.rank === RANKS.plain;
  const [lead] = splitRemark(last?.text ?? '');
  return isSetApart && PLAIN_WORDS.test(lead.slice(0, LIMITS.memo)) && STATES_A_FACT.test(lead) ? [last] : [];
}

/** The lines that talk about the list instead of being part of it. */
export function findProse(spaces: readonly Space[], lines: readonly NoteLine[], isBesideTable: boolean): Set<NoteLine> {
  const comments = lines.filter(
    (line, at) => isHashedSentence(line) && [lines[at - 1], lines[at + 1]].some(isHashedSentence),
  );
  const unheaded = lines.filter(
    ({ isMarkup, rank, text }) =>
      !isMarkup && !listsContents(spaces, text) && (rank >= RANKS.plain || (SENTENCE_END.test(text) && isLong(text))),
  );
  const possibleThings = unheaded.filter(({ rank, text }) => rank === RANKS.bulleted || !isLong(text));
  const areThingsMarked = isBesideTable || holdsForMost(possibleThings, ({ rank }) => rank === RANKS.bulleted);
  const prose = new Set([
    ...comments,
    ...lines.filter(({ text }) => TALLY.test(text)),
    ...findLegend(spaces, lines),
    ...findWishes(lines),
    ...findCorrespondence(lines),
    ...findAfterword(lines),
  ]);
  const afterHeading = new Set(lines.filter((_, at) => (lines[at - 1]?.rank ?? 0) < RANKS.plain));
  unheaded.forEach((line, at) => {
    const previous = unheaded[at - 1];
    const followsProse =
      !line.opensParagraph && previous?.rank === RANKS.plain && prose.has(previous) && !afterHeading.has(line);
    if (isProse(line, followsProse ? previous : undefined, areThingsMarked, lines.length === 1)) prose.add(line);
  });
  return prose;
}
