import { thingCalled } from '../../vocabulary/lexicon';
import { type Entry, isHeading } from '../entry';

const ABOUT_THE_LIST = [
  '(?:.* )?(?:tips|reminders|guidelines|thoughts|totals)',
  '(?:(?:important|general|other|additional|final|packing|.* (?:&|and)) )?notes?(?: to self)?',
  'links|references|resources|sources|table of contents|see also|further reading|related(?: .*)?|last updated',
  'legend|layout|(?:dis)?advantages|pros|cons|conclusions?|change ?log|lessons learned|goals|rules|questions|how to .*',
];
const TASKS = [
  '(?:.* )?to.?dos?(?: list|: .*)?|tasks|chores|errands|next steps|pre-?departure|(?:travel|trip) prep',
  '(?:prep |(?:things )?to do )?before (?:leaving|departure|(?:you|we|I) (?:go|leave))',
  '(?:the |[1-9] )?(?:month|week|day|night)s? before',
];
const WANTED = [
  '(?:.* )?(?:to (?:buy|order|purchase|restock|acquire)|(?:shopping|wish) ?list|worth (?:getting|buying))',
  'wanted|wants|desires.*|would like .*|still need(?:ed)?|(?:next|future|planned) (?:upgrade|purchase)s?',
];
const NOT_THERE = [
  '(?:not in|out of) stock|(?:sold|donated|given away)(?:[ ,/].*)?|finished|used up|(?:previously|formerly) owned',
  '(?:[a-z]+ )?(?:missing|absent)(?: items)?|(?:.* )?(?:no longer|got rid of).*',
  ".*(?:not(?: to)?|n['’]t) (?:bring|have|own|tak(?:e|ing)).*",
];
const NOT_THINGS = ['(?:[a-z]+ )?(?:software|apps|subscriptions)|services'];

const ASIDE = new RegExp(`^(?:${[ABOUT_THE_LIST, TASKS, WANTED, NOT_THERE, NOT_THINGS].flat().join('|')})$`, 'i');

/** Whether the lines under a heading are no belongings. "Packing tips" is such a heading, and "Piping tips" is not. */
export function headsAside(heading: string): boolean {
  const [name = ''] = heading.slice(0, 100).split(/ [([]| [-–—] /);
  return ASIDE.test(name) && !(/ tips$/i.test(name) && thingCalled(name));
}

/** A note that is all a shopping list was pasted for its sake. */
export function withSoleAsideKept(entries: readonly Entry[]): readonly Entry[] {
  const last = entries.findLastIndex((entry) => isHeading(entry) || entry.endsContainer);
  const isSole = entries[last]?.opensAside && entries.findIndex(({ role }) => role === 'item') > last;
  return isSole ? entries.map((entry) => ({ ...entry, opensAside: false })) : entries;
}
