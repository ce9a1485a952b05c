const POSITION = '(?:in|inside|on|under|underneath|behind)';
/** Without a verb, these are as often part of a name: "Stand by Me". */
const NEARBY = '(?:above|below|beside|next to|by|at)';
const ARTICLE = '(?:the|my|our)';
const KEPT = '(?:kept|stored|located|hidden|stashed)';
const IS = `(?<!that|which) (?:is|are)(?: (?:all|also|always|now|probably|still|usually))?(?: (?:${KEPT}|packed|hanging|sitting))?`;
const LIVES = '(?<!that|which) (?:lives|goes|hangs|sits|belongs|can be found)|(?<=s) (?:live|go|hang|sit|belong)';
const VERB = `(?:${IS}|${LIVES})(?: (?:up|down|out|over|back))?`;
const PUT = `(?:I|we)(?:['’]ve| have| always| usually)? (?:put|keep|left|store|hid|packed|moved|${KEPT})`;
const HAS = "(?:there is|there are|there['’]s|we have|we keep|(?:now |also )?(?:has|holds|contains))";
const THINGS = '(?<things>.{1,120}?)';
const SAID = '(?<said>.{1,80}?)';

const toPattern = (form: string) => new RegExp(`^${form}$`, 'iu');

const SENTENCES = [
  // "The attic has the crib", "Under our bed is the tent"
  String.raw`(?:(?:ok,? )?so )?(?<said>(?:${POSITION}|the) [^,]{1,60}?),? (?:${HAS}|(?<=^${POSITION} .*)(?:is|are)) (?<things>.{1,300}?)\.?`,
  // "We keep the fuses in the hall", "Moved the fan to the loft"
  String.raw`(?:${PUT}|moved) ${THINGS} (?:(?<=moved .*)(?:in)?to |(?=${POSITION} ))${SAID}\.?`,
  // "The keys live in the desk", "The ladder is next to the freezer"
  String.raw`(?<things>[^:(–—|=]{1,120}?)(?<! - .*)${VERB} (?=(?:${POSITION}|${NEARBY}|on top of) (?:${ARTICLE}|an?) )${SAID}\.?`,
].map(toPattern);

const PHRASES = [
  // "Keys - desk", "Keys kept in the desk", "Keys (desk)"
  String.raw`${THINGS}(?: (?:[-–—=|@→]|[-=]>) |: |(?:,|,? ${KEPT}| also)? (?=${POSITION} ${ARTICLE} )| \((?=.*\)$))${SAID}[.)]?`,
  // "keys in desk"
  String.raw`${THINGS}(?:${IS}|,? ${KEPT})? (?:in |on |(?=under ))${SAID}\.?`,
].map(toPattern);

const PHRASE_IN_WORDS = new RegExp(`${IS} ${POSITION} | and .* ${POSITION} the `, 'i');

export interface ThingsAndWhere {
  things: string;
  /** What is said of their place, as written: "in the desk". */
  said: string;
  isSentence: boolean;
}

/** Parts a line by its wording alone. Whether what is said is a place is for the caller to judge. */
export function splitThingsFromWhere(text: string): ThingsAndWhere | undefined {
  for (const form of [...SENTENCES, ...PHRASES]) {
    const { things, said } = form.exec(text)?.groups ?? {};
    if (things && said) return { things, said, isSentence: SENTENCES.includes(form) || PHRASE_IN_WORDS.test(text) };
  }
  return undefined;
}
