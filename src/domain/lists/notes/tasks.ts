import { isAmong } from '../../vocabulary/lexicon';
import { type Entry, isHeading } from '../entry';
import { holdsForMost, isThing, subjectOf, wordsIn } from '../wording';

/** Only a verb has one of these after it. */
const AFTER_VERB = /^(?:the|a|an|your|all|any|if|that|sure|off|out|everything)$/;
const FEWEST_VERBS_IN_TASK_LIST = 3;

/** A line's first word, unless it is part of a known name ("Wash bag"), a plural, or part of a title ("Get Out"). */
function openingWordOf(text: string): string {
  const [first = '', second] = wordsIn(text);
  const isListed = isAmong('commands', first) || isAmong('possibleCommands', first);
  if (!isListed || !second || !/^\p{L}+ [^\p{Lu}(–—-]/u.test(text)) return '';
  const [opening] = subjectOf(text);
  return opening && opening.key !== first && isThing(opening) ? '' : first;
}

function isSurelyTask(text: string): boolean {
  const verb = openingWordOf(text);
  return verb !== '' && (isAmong('commands', verb) || AFTER_VERB.test(wordsIn(text)[1] ?? ''));
}

function tasksAmong(section: readonly Entry[]): readonly Entry[] {
  const verbs = section.map(({ text }) => openingWordOf(text));
  const areAllTasks = new Set(verbs.filter(Boolean)).size >= FEWEST_VERBS_IN_TASK_LIST && holdsForMost(verbs, Boolean);
  return areAllTasks ? section : section.filter(({ text }, at) => verbs[at] && isSurelyTask(text));
}

/** Leaves out "Charge the phone", and every line under a heading where most are like it. */
export function withTasksLeftOut(entries: readonly Entry[]): readonly Entry[] {
  const sections: Entry[][] = [[]];
  for (const entry of entries) {
    if (isHeading(entry)) sections.push([]);
    if (entry.role === 'item') sections.at(-1)?.push(entry);
  }
  const tasks = new Set(sections.flatMap(tasksAmong));
  return entries.map((entry) => (tasks.has(entry) ? { ...entry, role: 'leftOut' } : entry));
}
