import { type Entry, isHeading } from '../entry';
import { splitRemark } from '../itemFields';

const ABOUT_THE_LIST = [
  String.raw`(?:\w+ ){0,2}(?:tips|reminders|guidelines|thoughts)|(?:important|general|other|additional|final|packing|\w+ (?:&|and))? ?notes?(?: to self)?`,
  '(?:.* )?to.?dos?(?: list)?|links|references?|resources|sources|table of contents|see also|further reading|related(?: \\w+)?',
  'legend|layout|(?:dis)?advantages|pros|cons|conclusions?|change ?log|lessons learned|goals|rules|questions|how to .*',
];
const TASKS = [
  'tasks|chores|errands|pre-?departure|(?:travel|trip) prep|(?:prep |to do )?before (?:leaving|departure|(?:you|we|I) (?:go|leave))',
  String.raw`(?:the |\d )?(?:month|week|day|night)s? before|things to do before .*|next steps`,
];
const NOT_OWNED = [
  '(?:not in|out of) stock|(?:.* )?to (?:buy|order|purchase|restock|acquire)|(?:.* )?(?:shopping|wish) ?list|wanted|wants|desires.*|(?:.* )?worth (?:getting|buying)|still need(?:ed)?|(?:next|future|planned) (?:upgrade|purchase)s?',
  String.raw`(?:sold|donated|given away)\b.*|finished|used up|(?:\w+ )?(?:missing|absent)|(?:previously|formerly) owned`,
  String.raw`(?:.* )?(?:no longer|got rid of|(?:do not|did not|don.?t|didn.?t|not to|not) (?:bring|have|own)\w*)\b.*`,
];
const NOT_THINGS = [String.raw`(?:\w+ )?(?:software|apps|subscriptions)|services`];

const ASIDE = new RegExp(`^(?:${[ABOUT_THE_LIST, TASKS, NOT_OWNED, NOT_THINGS].flat().join('|')})$`, 'i');

/** Whether the lines under a heading are no belongings. */
export const headsAside = (heading: string): boolean => ASIDE.test(splitRemark(heading.slice(0, 100))[0]);

/** A note that is all a shopping list was pasted for its sake. */
export function withSoleAsideKept(entries: readonly Entry[]): readonly Entry[] {
  const last = entries.findLastIndex((entry) => isHeading(entry) || entry.endsContainer);
  const isSole = entries[last]?.opensAside && entries.findIndex(({ role }) => role === 'item') > last;
  return isSole ? entries.map((entry) => ({ ...entry, opensAside: false })) : entries;
}
