import { thingCalled } from '../../vocabulary/lexicon';
import { type Entry, isHeading, RANKS } from '../entry';

const ABOUT_THE_LIST = [
  '(?:.* )?(?:tips|reminders|guidelines|thoughts|totals)',
  '(?:(?:important|general|other|additional|final|packing|.* (?:&|and)) )?notes?(?: to self)?',
  'links|references|resources|sources|table of contents|see also|further reading|related(?: .*)?|last updated',
  '(?:emergency|useful) contacts|(?:phone|emergency) numbers|cross.?references',
  'legend(?: for .*(?:list|table))?|abbreviations|glossary|bibliography|backlinks|footnotes|layout|(?:dis)?advantages|pros|cons|conclusions?|change ?log|lessons learned|goals|rules|questions|how to .*',
];
const TASKS = [
  '(?:.* )?to.?dos?(?: list|: .*| (?:before|by|this|next) .*)?|tasks|meal plan|chores|errands|next steps|pre-?departure|(?:travel|trip) prep',
  '(?:prep |(?:things )?to do )?before (?:leaving|departure|(?:you|we|I) (?:go|leave))',
  '(?:the |[1-9] )?(?:month|week|day|night)s? before',
];
const WANTED = [
  '(?:.* )?(?:to (?:buy|order|purchase|restock|acquire)|(?:shopping|wish) ?list|worth (?:getting|buying))',
  'want(?:ed|s)?|desires.*|would like .*|still needed|(?:still |we )?need|buy|(?:need )?to get|(?:next|future|planned) (?:upgrade|purchase)s?|planned(?: / .*)?',
];
const NOT_THERE = [
  'not (?:yet )?(?:bought|purchased)(?: yet)?|(?:currently )?(?:not in|out of) stock|(?:sold|donated|given away)(?:[ ,/].*)?|(?:took|taken) to (?:goodwill|charity|the (?:tip|dump|charity shop))|used up|thrown (?:out|away)|disposed(?: of)?|discarded|tossed|(?:previously|formerly) owned',
  '(?:notably )?(?:missing|absent)(?: items)?|(?:.* )?(?:no longer (?:own|have)|got rid of).*',
  ".*(?:not(?: to)?|n['’]t) (?:bring|have|own).*",
];
/** On a web page. In a household's note, "Software:" is over discs, and "Current notes:" over papers. */
const NOT_THINGS =
  /^(?:(?:[a-z]+ )?(?:software|apps|subscriptions)|services|(?:current|usage|operating) notes|house rules|summary|ideas(?: for .*)?)$/i;

const ASIDE = new RegExp(`^(?:${[ABOUT_THE_LIST, TASKS, WANTED, NOT_THERE].flat().join('|')})$`, 'i');

/** Whether the lines under a heading are no belongings. "Packing tips" is such a heading, and "Piping tips" is not. */
export function headsAside({ text, rank }: Pick<Entry, 'text' | 'rank'>): boolean {
  const [name = ''] = text.slice(0, 100).split(/ [([]| [-–—] /);
  if (rank < RANKS.prominent && NOT_THINGS.test(name)) return true;
  return ASIDE.test(name) && !(/ tips$/i.test(name) && thingCalled(name));
}

/** These head a paragraph with no mark at all, where "Notes" and "References" may be its first thing. */
export const headsErrands = (text: string): boolean =>
  /^(?:(?:to )?buy|to.?do|(?:still |we )?need|(?:currently )?out of stock(?: \(.{1,20}\))?)$/i.test(text);

/** A note that is all a shopping list was pasted for its sake. */
export function withSoleAsideKept(entries: readonly Entry[]): readonly Entry[] {
  const last = entries.findLastIndex((entry) => isHeading(entry) || entry.endsContainer);
  const isSole = entries[last]?.opensAside && entries.findIndex(({ role }) => role === 'item') > last;
  return isSole ? entries.map((entry) => ({ ...entry, opensAside: false })) : entries;
}
