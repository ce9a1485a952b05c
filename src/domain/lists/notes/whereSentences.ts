import { NUMBERED_HOLDER, PACKING_BOX } from '../containerNames';

const WITHIN = '(?:in|inside|on|under|underneath|behind)';
/** Without a verb, these are as often part of a name: "Stand by Me". */
const NEARBY = '(?:above|below|beside|next to|by|on top of|at the (?:back|bottom|front|top) of)';
/** What shows that a place follows: "the desk", "box 3". */
const THE_PLACE = `(?:the |my |our |(?:[a-z]+ )?${NUMBERED_HOLDER}|${PACKING_BOX} [a-z](?:[ ,.]|$))`;
const KEPT = '(?:kept|stored|located|hidden|stashed)';
const IS = `(?<!that|which) (?:is|are)(?: (?:all|also|always|now|probably|still|usually))?(?: (?:${KEPT}|packed|hanging|sitting))?`;
const LIVES = '(?<!that|which) (?:lives|goes|hangs|sits|belongs|can be found)|(?<=s|they) (?:live|go|hang|sit|belong)';
const VERB = `(?:${IS}|${LIVES})(?: (?:up|down|out|over|back))?`;
const PUT = `(?:I|we)(?:['’]ve| have| always| usually)? (?:put|keep|left|store|hid|packed|moved|${KEPT})`;
const HAS = "(?:there is|there are|there['’]s|we have|we keep|(?:now |also )?(?:has|holds|contains))";
export const MARK_BEFORE_PLACE = String.raw`(?:[-–—=|@→]|[-=]>|\.{3,60})`;
const THINGS = '(?<things>.{1,120}?)';
const SAID = '(?<said>.{1,80}?)';

/** With no remark or second clause after it. */
const SAID_TO_THE_END = String.raw`(?!.* (?:[-–—]|is|are|(?<!next )to|into) )${SAID}\.?`;
const OF_IT = `(?:(?:${PUT} (?:it|them)|(?:it|they)${VERB}|${KEPT}) (?=${WITHIN} ))?`;

const toPattern = (form: string) => new RegExp(`^${form}$`, 'iu');

const SENTENCES = [
  // "The attic has the crib", "Under our bed is the tent"
  String.raw`(?:(?:ok,? )?so )?(?<said>(?:${WITHIN}|the) [^,]{1,60}?),? (?:${HAS}|(?<=^${WITHIN} .*)(?:is|are)) (?<things>.{1,300}?)\.?`,
  // "We keep the fuses in the hall", "Moved the fan to the loft"
  String.raw`(?!.* (?:is|are) )(?:${PUT}|moved) ${THINGS} (?:(?<=moved .*)(?:in)?to |(?=${WITHIN} ))${SAID_TO_THE_END}`,
  // "The keys live in the desk", "The ladder is next to the freezer"
  String.raw`(?<things>[^:(–—|=]{1,120}?)(?<! -| - .*)(?:, (?:it|they))?${VERB} (?:in an? |(?=(?:${WITHIN}|${NEARBY}) ${THE_PLACE}))${SAID_TO_THE_END}`,
].map(toPattern);

const PHRASES = [
  // "Keys - desk", "Keys kept in the desk", "Keys (desk)"
  String.raw`${THINGS}(?: ${MARK_BEFORE_PLACE} |: |(?:,|${IS}|,? ${KEPT}| also)? (?=${WITHIN} ${THE_PLACE})| \((?=.*\)$))${OF_IT}${SAID}[.)]?`,
  // "keys in desk"
  String.raw`${THINGS}(?:${IS}|,? ${KEPT})? (?:in(?:side)? |on |(?=under ))${SAID}\.?`,
].map(toPattern);

const PHRASE_IN_WORDS = new RegExp(`${IS} ${WITHIN} | and .* ${WITHIN} the `, 'i');

export interface ThingsAndWhere {
  things: string;
  /** What is said of their place, as written: "in the desk". */
  said: string;
  isSentence: boolean;
}

function splitByFirstOf(forms: readonly RegExp[], text: string) {
  for (const form of forms) {
    const { things, said } = form.exec(text)?.groups ?? {};
    // The last bracket is the place's own if it opened there: "Tent - blue tub (attic)".
    if (things && said) return [{ things, said: /\([^)]*$/.test(said) && text.endsWith(')') ? `${said})` : said }];
  }
  return [];
}

/** A line parted by its wording alone, as a sentence and as a phrase. Whether either gives a place is left to judge. */
export const splitThingsFromWhere = (text: string): ThingsAndWhere[] => [
  ...splitByFirstOf(SENTENCES, text).map((split) => ({ ...split, isSentence: true })),
  ...splitByFirstOf(PHRASES, text).map((split) => ({ ...split, isSentence: PHRASE_IN_WORDS.test(text) })),
];
