import { splitRemark } from '../itemFields';

const anyOf = (...patterns: string[]) => new RegExp(`^(?:${patterns.join('|')})$`, 'i');

const ABOUT_THE_LIST = anyOf(
  String.raw`(?:\w+ )?(?:tips|reminders)|(?:important |general |other )?notes?|to.?dos?`,
  'links|references|resources|table of contents',
);

const NO_BELONGINGS = anyOf(
  '(?:not in|out of) stock|(?:need |still )?to buy|(?:shopping|wish) ?list|sold|donated|given away',
  'tasks|chores|errands|pre-?departure|(?:travel|trip) prep|before (?:leaving|departure|(?:you|we|I) (?:go|leave))',
  'legend|layout|(?:dis)?advantages|pros|cons',
);

/** Whether the lines under a heading are left out. A note that is all a shopping list was pasted for their sake. */
export const headsAside = (heading: string, isFirstLine: boolean): boolean =>
  ABOUT_THE_LIST.test(heading) || (!isFirstLine && NO_BELONGINGS.test(splitRemark(heading)[0]));
