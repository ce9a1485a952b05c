import { allKindsOf, isAmong, thingCalled } from '../vocabulary/lexicon';
import type { Part } from '../vocabulary/parts';
import { namesAnyKind, nounOf, NUMBER_WORDS, subjectOf } from './wording';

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
/** What people pack things in and number, as a pattern. */
export const PACKING_BOX = '(?:box|bin|tub|tote|crate|carton)';
const BOX = `(?:${PACKING_BOX}|bag|chest)`;
const ENDS_IN_BOX = new RegExp(`(?:^|(?<!sleeping|tea|bean) )${BOX}$`, 'i');
/** "Box 3" or "shelf #2", as a pattern. */
export const NUMBERED_HOLDER = `(?:${BOX}|shelf|drawer) #?\\d+`;
const BOX_AND_NUMBER = new RegExp(`^${NUMBERED_HOLDER}(?:[ ,/]|$)`, 'i');
/** "Mugs are in box 4", "Fan in the attic box 2". */
const THING_IN_NUMBERED_HOLDER = new RegExp(
  `^[\\p{L} ]{1,30} (?:is|are|[io]n the) [\\p{L} ]{0,30}${NUMBERED_HOLDER}`,
  'iu',
);
const NUMBERED_BY_WORD_OR_LETTER = new RegExp(
  `^(?:${BOX}|shelf|drawer|cabinet|cupboard) (?:${NUMBER_WORDS.join('|')}|[a-z])$`,
  'i',
);
const OTHER_HOLDER =
  /^(?:(?!boom|juke)\p{L}{3,8}box|basket|binder|bucket|caddy|cart|case|cooler|file|folder|hamper|organi[sz]er|pocket|pouch|sack|tin|tray|trolley)$/u;
const LAST_WORD_OF_NAME = /^(?:(?!(?:in|on|for|with|of) )[\p{L}\d'’-]+ ){0,3}(\p{L}+)$/u;
const BEFORE_WHERE_IT_IS = / (?:\(|[-–—] |in the )/i;
const SIDE = '(?:top|bottom|middle|upper|lower|left|right)';
const POSITION = new RegExp(`^(?:(?:${SIDE}|front|back)[ -]?){1,2}(?: side| corner)?$|^(?:floor|door)$`, 'i');
const WHICH_DRAWER = new RegExp(
  `^(?:(?:${SIDE}|first|second|third|fourth|\\d(?:st|nd|rd|th))[ -]){1,2}(?:drawer|shelf|cupboard|basket)$|^junk drawer$|` +
    '^(?:linen|airing|hall|front|coat|broom|guest|master|office|(?:up|down)stairs|(?:\\w+ ?)room) (?:cupboard|closet)$',
  'i',
);
const BESIDE_A_LANDMARK =
  /^(?:under(?:neath)?|behind|above|inside|(?:on )?(?:top|left|right) of) (the |my |our )?(\p{L}+(?: \p{L}+)?)$/iu;
const CLOSE_TO = 'over|above|below|behind|near|beside|next to|opposite';
const BEFORE_LANDMARK = new RegExp(` (?:${CLOSE_TO}) `, 'i');
/** What says where something is by a landmark, as a pattern. */
export const NEAR = `${CLOSE_TO}|by|under(?:neath)?|on top of`;
/** A "top floor" is a storey. */
const PART_OF_ROOM = new RegExp(
  `^(?:(?:${SIDE}|front|back|rear|far|north|south|east|west)[ -]){0,2}` +
    '(?:wall|side|end|corner|door|window(?: ?sill)?|counter(?:top)?)$|' +
    '^(?:left|right|floor|ceiling|eaves|stairs|worktop|island|mantel(?:piece)?)$',
  'i',
);

export const isWordForFixture = (stem = ''): boolean => isAmong('fixtures', stem);

export const isWordForHolder = (stem: string): boolean => isAmong('holders', stem) || isWordForFixture(stem);

const holdsThings = ({ key, owner }: Part) =>
  isWordForHolder(key) || (!!owner && [...allKindsOf(owner)].some(({ name }) => HOLDING_KINDS.includes(name)));

/** "Cupboard over the sink" is a cupboard. */
const holderNounOf = (name: string) => nounOf(name.split(BEFORE_LANDMARK, 1)[0] ?? '');

export const namesFixture = (name: string): boolean => isWordForFixture(holderNounOf(name)?.key);

export function namesContainer(name: string): boolean {
  const noun = holderNounOf(name);
  return noun !== undefined && holdsThings(noun);
}

const lastWordOf = (name: string) => LAST_WORD_OF_NAME.exec(name.toLowerCase())?.[1] ?? '';

/** By its last word, even where the whole is a product: "Blue bin", "Filing cabinet", "Shelf 2". */
export const namesBoxOrCupboard = (name: string): boolean =>
  ENDS_IN_BOX.test(name) || isWordForFixture(lastWordOf(name)) || namesNumberedContainer(name);

/** The widest test, for a line that is already shown to have things in it: also "Biscuit tin (attic)" and "Red folder". */
export function mayHoldThings(label: string): boolean {
  const [name = ''] = label.split(BEFORE_WHERE_IT_IS, 1);
  return namesContainer(label) || namesBoxOrCupboard(name) || OTHER_HOLDER.test(lastWordOf(name));
}

/** "Top" and "Back left" say which part of the place above them. */
export const namesPosition = (name: string): boolean => POSITION.test(name);

/** After a room's name, these say where in it: "back wall", "floor". */
export const namesPartOfRoom = (name: string): boolean => PART_OF_ROOM.test(name);

export const saysWhere = (text: string): boolean =>
  /^(?:in|inside|on|under|behind|above|below|by|next to) /i.test(text);

/** Any part of a room that things are kept in, even where another word is the main one: "Shelf contents", "By the door". */
export const mentionsContainerOrSpot = (name: string): boolean =>
  namesContainer(name) || saysWhere(name) || subjectOf(name).some(holdsThings);

/** Also a box that is a product of its own. */
export const mentionsAnyHolder = (name: string): boolean => mentionsContainerOrSpot(name) || mayHoldThings(name);

/** A box, a bag or a cupboard is there to hold things, where a sofa or a bed only may. */
export const namesStorage = (name: string): boolean =>
  namesFixture(name) || namesBoxOrCupboard(name) || (mentionsAnyHolder(name) && !namesAnyKind(name, 'furniture'));

/** "Top drawer" and "Under the sink" are never things in a list. */
export function namesSpot(name: string): boolean {
  const [, article, holder] = BESIDE_A_LANDMARK.exec(name) ?? [];
  if (!holder) return WHICH_DRAWER.test(name);
  if (/\b(?:sink|stove|oven|fridge)$/i.test(holder)) return true;
  // Without "the", a bed or a desk may only say what sort of thing follows: "Under bed boxes". Capitals show a title.
  if (!article) return namesContainer(holder) && !holder.includes(' ');
  return namesContainer(holder) || (/^\p{Ll}+$/u.test(holder) && !!thingCalled(holder));
}

export function namesNumberedContainer(name: string): boolean {
  const [, noun] = /^([\p{L} ]{2,30}) #?(?:[A-Z]?\d{1,3}(?: of \d+|\/\d+)?|[A-Z])(?:$| [-–—(])/u.exec(name) ?? [];
  if (!noun) return NUMBERED_BY_WORD_OR_LETTER.test(name);
  return !THING_IN_NUMBERED_HOLDER.test(name) && (namesContainer(name) || ENDS_IN_BOX.test(noun));
}

/** "Box 2" and "Top drawer" need no mark of a heading. */
export const isSurelyContainer = (name: string): boolean => namesNumberedContainer(name) || namesSpot(name);

/** "Shelf 2" and "Bag 2 age 4". */
export const opensWithBoxNumber = (name: string): boolean => BOX_AND_NUMBER.test(name);
