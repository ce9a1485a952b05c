import type { BuiltInKey } from '../../content/builtInCategories';
import { isAmong, lexicon } from '../vocabulary/lexicon';
import { isOfKind, onlyDescribes, type Reading, themesOf } from '../vocabulary/readName';

/** A season makes these seasonal ("Christmas mugs"), but not food, cosmetics or keepsakes ("Christmas cake"). */
const CATEGORIES_WITH_SEASONS: readonly (BuiltInKey | undefined)[] = ['household', 'kitchenware', 'stationery'];
const KINDS_SWAPPED_BY_SEASON = ['clothes', 'shoes', 'hats', 'bedding', 'home decor', 'lighting'];
/** Right before a noun, these take it out of its category: "Dog shampoo", "Toy hammer". */
const KINDS_WITH_THEIR_OWN = ['dog supplies', 'cat supplies', 'pet supplies', 'toys', 'dolls', 'car supplies'];

export const isSwappedBySeason = (reading: Reading) => KINDS_SWAPPED_BY_SEASON.some((kind) => isOfKind(reading, kind));

/** The one category of all the things that a name's words go with: "acne" is only ever said of cosmetics. */
function guessByAssociation({ parts }: Reading): BuiltInKey | null {
  const words = parts.filter((part) => !onlyDescribes(part));
  const categories = words.flatMap(({ key, senses }) => {
    const [first, ...others] = new Set([...senses, ...(lexicon().thingsByWord.get(key) ?? [])]);
    return others.length > 0 && others.every(({ category }) => category === first?.category) ? [first?.category] : [];
  });
  return new Set(categories).size === 1 ? (categories[0] ?? null) : null;
}

/** The built-in category of a name: 'none' for a known thing that belongs to no built-in, null when unsure. */
export function guessBuiltIn(reading: Reading): BuiltInKey | 'none' | null {
  const { head, modifiers } = reading;
  const isHolder = head !== undefined && isAmong('holders', head.key) && reading.thing === head.owner;
  const thing = isHolder || reading.thing?.role ? undefined : reading.thing;

  const hasSeason = themesOf(reading).some(({ season }) => season);
  if (hasSeason && (!thing || CATEGORIES_WITH_SEASONS.includes(thing.category) || isSwappedBySeason(reading))) {
    return 'seasonal';
  }
  if (thing) {
    const isSetApart = KINDS_WITH_THEIR_OWN.includes(modifiers.at(-1)?.owner?.name ?? '');
    return isSetApart && thing.category !== 'storageBox' ? 'none' : (thing.category ?? 'none');
  }

  const hint = modifiers.findLast(({ owner, key }) => owner && !owner.role && !isAmong('trailing', key))?.owner;
  // A noun of several senses takes a hint only towards one of them: a "Beard brush", but no "Paper tiger".
  const senses = isHolder ? [] : (head?.senses ?? []);
  const suitsNoun = senses.length === 0 || senses.some(({ category }) => category === hint?.category);
  return hint && suitsNoun ? (hint.category ?? 'none') : guessByAssociation(reading);
}
