import { allKindsOf, isAmong } from '../vocabulary/lexicon';
import type { Part } from '../vocabulary/parts';
import { nounOf, subjectOf } from './wording';

const HOLDING_KINDS = [
  'storage box',
  'bags',
  'furniture',
  'drawer',
  'shelf',
  'cubby',
  'locker',
  'safe',
  'freezer',
  'under the sink',
];
const BOX = '(?:box|bin|bag|tub|tote|crate|chest)';
/** Also where the whole is a product of its own: "Vacuum bag". */
const ENDS_IN_BOX = new RegExp(`(?<!sleeping|tea|bean) ${BOX}$`, 'i');
const BOX_AND_NUMBER = new RegExp(`^${BOX} #?\\d+ `, 'i');
const WHICH_DRAWER =
  /^(?:(?:top|bottom|middle|upper|lower|left|right|first|second|third|fourth|\d(?:st|nd|rd|th))[ -]){1,2}(?:drawer|shelf|cupboard)$|^(?:junk drawer|(?:linen|airing|hall|front|coat|broom|guest|master|(?:up|down)stairs|(?:\w+ ?)room) (?:cupboard|closet))$/i;
const BEFORE_LANDMARK = / (?:over|above|below|behind|near|beside|next to|opposite) /i;

export const isWordForHolder = (stem: string): boolean => isAmong('holders', stem) || isAmong('fixtures', stem);

const holdsThings = ({ key, owner }: Part) =>
  isWordForHolder(key) || (!!owner && [...allKindsOf(owner)].some(({ name }) => HOLDING_KINDS.includes(name)));

export function namesContainer(name: string): boolean {
  const noun = nounOf(name.split(BEFORE_LANDMARK, 1)[0] ?? '');
  return noun !== undefined && holdsThings(noun);
}

export const saysWhere = (text: string): boolean =>
  /^(?:in|inside|on|under|behind|above|below|by|next to) /i.test(text);

/** Any part of a room that things are kept in. */
export const namesHolder = (name: string): boolean =>
  namesContainer(name) || saysWhere(name) || subjectOf(name).some(holdsThings);

/** "Top drawer" and "Under the sink" are never things in a list. */
export function namesSpot(name: string): boolean {
  const [, holder] =
    /^(?:under(?:neath)?|behind|above|inside|(?:on )?(?:top|left|right) of) (?:the |my |our )?(\p{L}+(?: \p{L}+)?)$/iu.exec(
      name,
    ) ?? [];
  if (!holder) return WHICH_DRAWER.test(name);
  // Without "the", a bed or a desk may only say what sort of thing follows: "Under bed boxes".
  return (
    /\b(?:sink|stove|oven|fridge)$/i.test(holder) ||
    (namesContainer(holder) && (!holder.includes(' ') || / (?:the|my|our) /i.test(name)))
  );
}

export function namesNumberedContainer(name: string): boolean {
  const [, noun] = /^([\p{L} ]{2,30}) #?(?:[A-Z]?\d{1,3}|[A-Z])(?:$| [-–—(])/u.exec(name) ?? [];
  return !!noun && (namesContainer(name) || ENDS_IN_BOX.test(noun));
}

/** "Bag 2 age 4". */
export const opensWithBoxNumber = (name: string): boolean => BOX_AND_NUMBER.test(name);
