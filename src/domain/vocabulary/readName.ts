import { memoizeByObject } from '../memoize';
import { fold } from '../text/fold';
import { allKindsOf, isAmong, type Thing, thingCalled } from './lexicon';
import { hasDigit, isNumber, type Part, splitIntoClauses } from './parts';

/** What a name says, by the vocabulary. */
export interface Reading {
  /** The main noun, known or not. */
  head: Part | undefined;
  /** What it is, where that is certain. */
  thing: Thing | undefined;
  /** The parts that say what sort it is, the one nearest to the head last. */
  modifiers: readonly Part[];
  /** Every part, with the head after its modifiers. */
  parts: readonly Part[];
}

const LIKE_AN_ADJECTIVE = /(?:ed|ing|y|al|ic|ive|ous|ure|less|able|free|proof)$/;

const NOT_NOUNS = ['trailing', 'collective', 'determiners'] as const;

export const isSortOf = (thing: Thing | undefined, kind: Thing | undefined) =>
  thing !== undefined && kind !== undefined && allKindsOf(thing).has(kind);

/** Whether a word only says what a thing is like, how many there are or where they belong. */
export const onlyDescribes = ({ key, owner }: Pick<Part, 'key' | 'owner'>): boolean =>
  owner?.role !== undefined || NOT_NOUNS.some((list) => isAmong(list, key)) || (!owner && hasDigit(key));

const isSeason = ({ owner }: Part) => owner?.isTheme === true && owner.season !== undefined;

/** A brand that is also a plain word ("Dawn", "Finish") is borrowed, but where it heads a name it is the brand. */
const thingNamedBy = ({ owner, isBrand, senses }: Part) =>
  owner ?? (isBrand && senses.length === 1 ? senses[0] : undefined);

/** After these, a food is a scent, flavour or shade. After anything else it is the food: "Cane sugar", "Light mayo". */
const KINDS_WITH_SCENTS = [
  'cleaning supplies',
  'laundry supplies',
  'toiletries',
  'medicine',
  'candles',
  'home fragrance',
  'house paint',
  'linens',
];

const comesInScents = (thing: Thing) =>
  thing.category === 'cosmetics' || KINDS_WITH_SCENTS.some((kind) => isSortOf(thing, thingCalled(kind)));

/** Whether a noun only says how a product comes: "Shampoo bottle", "Dish soap lime", "Muffin pan 12 cup". */
function isVarietyOf(product: Part, noun: Part, subject: readonly Part[]): boolean {
  const thing = thingNamedBy(product);
  if (!thing || thing.isTheme) return false;
  if (!product.isBrand && isNumber(subject[subject.indexOf(noun) - 1]?.key ?? '')) return true;
  return isAmong('varieties', noun.key) || (isSortOf(noun.owner, thingCalled('food')) && comesInScents(thing));
}

/** The last noun decides, and a brand only where there is no noun. */
function findHead(subject: readonly Part[]): Part | undefined {
  const naming = subject.filter((part) => !onlyDescribes(part) && !isSeason(part));
  const last = naming.at(-1) ?? subject.find(({ owner }) => owner && owner.role !== 'description');
  if (naming.length <= 1) return last;

  const known = naming.filter(({ senses }) => senses.length > 0);
  const products = known.filter(
    (part, at) => !known.slice(0, at).some((earlier) => isVarietyOf(earlier, part, subject)),
  );
  const head = products.findLast(({ isBrand }) => !isBrand) ?? products.find(({ owner }) => owner) ?? products[0];
  // A "Guitar strap" is no guitar, though "Tomatoes diced" are tomatoes and a "Dyson Animal" is a Dyson.
  const followsNoun = subject.at(-2) === head && head?.isBrand === false;
  const endsInNewNoun = followsNoun && last?.senses.length === 0 && !LIKE_AN_ADJECTIVE.test(last.key);
  return endsInNewNoun ? last : (head ?? last);
}

const isMoreExactThan = ({ senses }: Part, thing: Thing) =>
  !thing.isTheme && senses.some((sense) => isSortOf(thing, sense));

/** A modifier may name the thing more exactly than the noun does: "Cheddar cheese", "Nurofen tablets". */
function findThing(head: Part, modifiers: readonly Part[]): Thing | undefined {
  for (const { owner, senses, isBrand } of modifiers) {
    const exact = senses.find((thing) => (isBrand || thing === owner) && isMoreExactThan(head, thing));
    if (exact) return exact;
  }
  return thingNamedBy(head);
}

export function readName(name: string): Reading {
  const { subject, qualifiers, remarks } = splitIntoClauses(fold(name));
  const head = findHead(subject) ?? findHead(qualifiers);
  const following = subject.slice(head ? subject.lastIndexOf(head) + 1 : 0);
  const preceding = subject.slice(0, subject.length - following.length);
  const modifiers = [...qualifiers, ...following, ...preceding].filter((part) => part !== head);
  const parts = head ? [...modifiers, head, ...remarks] : [...modifiers, ...remarks];
  return { head, thing: head && findThing(head, modifiers), modifiers, parts };
}

export const readingOf = memoizeByObject((record: { name: string }) => readName(record.name));

const isThemeWord = ({ owner, isBrand }: Part) => owner?.isTheme === true && !isBrand;

/** The themes that a name is marked with: camping, for "Camping mug". */
export const themesOf = ({ modifiers }: Reading): Thing[] =>
  modifiers.filter(isThemeWord).flatMap(({ owner }) => owner ?? []);

/** The kinds of the named thing and of its themes, nearest first. */
export const kindsOf = (reading: Reading): Thing[] =>
  [reading.thing ?? [], themesOf(reading)].flat().flatMap((thing) => [...allKindsOf(thing)]);

/** By its thing, by a theme, or by another thing that it lists: "Hammer and nails" counts as tools. */
export const countsAs = ({ thing, modifiers }: Reading, kind: Thing | undefined): boolean =>
  isSortOf(thing, kind) ||
  modifiers.some((part, at) => (isThemeWord(part) || modifiers[at + 1]?.key === 'and') && isSortOf(part.owner, kind));

/** `kind` is any name from the vocabulary: "food", "tools", "storage box". */
export const isOfKind = (reading: Reading, kind: string): boolean => countsAs(reading, thingCalled(kind));

/** Equal for "Torch" and "Flashlights", or "Red scarf" and "Scarf, red". Colours, sizes, brands and C++ or C# differ. */
export function sameThingKey(name: string): string {
  const { parts, thing } = readName(name);
  const isNamedOutright = parts.some(({ owner }) => owner === thing);
  const goesWithoutSaying = ({ owner, isBrand }: Part) =>
    isNamedOutright && !isBrand && owner !== thing && !owner?.isTheme && isSortOf(thing, owner);
  const keyOfPart = ({ key, owner, isBrand }: Part) =>
    owner && !isBrand ? `[${owner.name}]` : hasDigit(key) ? `[${key}]` : key;
  const distinctive = parts.filter((part) => !goesWithoutSaying(part));
  const signs = name.match(/(?<=\p{L})[+#]+/gu) ?? [];
  return [...distinctive.map(keyOfPart), ...signs].join('') || fold(name);
}
