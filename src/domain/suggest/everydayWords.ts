import type { BuiltInKey } from '../../content/builtInCategories';
import { type Kind, WORD_LISTS } from '../../content/categoryWords';
import { AMOUNTS, HOLDERS, TELLING_WORDS, TRAILING_WORDS } from '../../content/categoryWords/modifiers';
import { phrasesOf } from '../../content/categoryWords/wordList';
import { fold, singular, wordsOf } from '../text/fold';

const LONGEST_PHRASE = 4;
/** Starts a remark on where a thing is or what came with it, except in "roll on deodorant" or "2 in 1 shampoo". */
const REMARK = / (?:with|from|by|at|under) |(?<!\b(?:roll|press|stick|clip|plug|leave|iron|slip|all|\d)) (?:in|on) /;
/** Starts words that would otherwise stand before the noun: "Brush for hair", "Lights (Christmas)". */
const QUALIFIER = /[,;:([]| (?:-|for) /;
/** In "Scarf light blue", "light" is no lamp. */
const PALE = /\blight (?=blue|green|gr[ae]y|pink|brown|purple|yellow)/;
/** A season makes these seasonal ("Christmas mugs"), but not food, cosmetics or keepsakes ("Christmas cake"). */
const YIELDS_TO_SEASON: readonly Kind[] = ['clothing', 'household', 'kitchenware', 'stationery'];

/** Spaces are dropped, so that "tooth brushes" meets "toothbrush". */
const keyOf = (words: string[]) => words.map(singular).join('');

function tableOf(lists: readonly (readonly [Kind, string])[]) {
  const table = new Map<string, { kind: Kind; noun: string }>();
  for (const [kind, list] of lists) {
    for (const phrase of phrasesOf(list)) {
      const words = wordsOf(fold(phrase));
      const key = keyOf(words);
      if (!table.has(key)) table.set(key, { kind, noun: keyOf(words.slice(-1)) });
    }
  }
  return table;
}

const buildTables = () => ({
  things: tableOf(WORD_LISTS.map(([kind, list]) => [kind, `${list.names},${list.alsoKnown}`])),
  telling: tableOf(TELLING_WORDS),
  trailing: new Set(phrasesOf(TRAILING_WORDS)),
  holders: new Set(phrasesOf(HOLDERS)),
  amounts: new Set(phrasesOf(AMOUNTS)),
});
let built: ReturnType<typeof buildTables> | undefined;
const tables = () => (built ??= buildTables());

/** The longest known phrase that ends with the last word, and the index of its first word. */
function thingAtEnd(words: string[]) {
  for (let start = Math.max(0, words.length - LONGEST_PHRASE); start < words.length; start++) {
    const thing = tables().things.get(keyOf(words.slice(start)));
    if (thing) return { kind: thing.kind, noun: thing.noun, start };
  }
  return undefined;
}

/** True of "set" in "Knife set", but not in "Tea set", where the word makes another kind of thing. */
function endsInTrailingWord(words: string[]): boolean {
  const last = words[words.length - 1] ?? '';
  if (!tables().trailing.has(last) && !/\d/.test(last)) return false;
  const thing = thingAtEnd(words);
  return !thing || thing.start === words.length - 1 || thing.kind === thingAtEnd(words.slice(0, -1))?.kind;
}

/** A name's words, ordered so that the main noun comes last: "Box of pens, red" gives "red", "pens". */
function nounPhrase(name: string): string[] {
  const folded = fold(name).replace(PALE, '');
  const whole = wordsOf(folded);
  const isListed = tables().things.has(keyOf(whole));
  const [head = '', qualifier = ''] = (folded.split(REMARK)[0] ?? '').split(QUALIFIER);
  let words = isListed ? whole : wordsOf(head);
  const of = isListed ? -1 : words.indexOf('of');
  if (of > 0) words = tables().amounts.has(singular(words[of - 1] ?? '')) ? words.slice(of + 1) : words.slice(0, of);
  if (!isListed) words = [...wordsOf(qualifier), ...words];
  while (words.length > 1 && endsInTrailingWord(words)) words.pop();
  return words;
}

function kindOf(words: string[]): Kind | undefined {
  const { telling, holders } = tables();
  const thing = thingAtEnd(words);
  const hints = words.slice(0, thing?.start).map((word, index) => {
    const closed = telling.get(keyOf(words.slice(index, index + 2)));
    return (closed ?? telling.get(singular(word)))?.kind;
  });
  if (hints.includes('seasonal') && (!thing || YIELDS_TO_SEASON.includes(thing.kind))) return 'seasonal';
  // Only right before the thing: "Dog shampoo" is the dog's, "Cat print mug" is still a mug.
  if (thing) return hints[hints.length - 1] === 'none' && thing.kind !== 'storageBox' ? 'none' : thing.kind;
  if (hints.includes('none')) return 'none';
  const held = holders.has(keyOf(words.slice(-1))) ? thingAtEnd(words.slice(0, -1))?.kind : undefined;
  return hints.filter(Boolean).pop() ?? (held === 'none' || held === 'clothing' ? undefined : held);
}

/** The built-in category of a name: 'none' for a known thing that belongs to no built-in, null when unsure. */
export function guessBuiltIn(name: string): BuiltInKey | 'none' | null {
  const kind = kindOf(nounPhrase(name));
  return kind === 'clothing' ? 'none' : (kind ?? null);
}

/** The folded, singular main noun of a name: "Red pens for school" gives "pen". */
export function mainNoun(name: string): string | null {
  const words = nounPhrase(name);
  const noun = thingAtEnd(words)?.noun ?? keyOf(words.slice(-1));
  return /\p{L}/u.test(noun) ? noun : null;
}

/** Common names of things, for completing what is being typed. */
export const EVERYDAY_NAMES: readonly string[] = WORD_LISTS.flatMap(([, list]) => phrasesOf(list.names)).map(
  (name) => name.charAt(0).toUpperCase() + name.slice(1),
);
