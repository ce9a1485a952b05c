import { isAmong } from '../../vocabulary/lexicon';
import { type Entry, withLeftOut } from '../entry';
import { splitRemark } from '../itemFields';
import { isThing, namesThing, subjectOf, wordsIn } from '../wording';
import { splitAtHeadings } from './sections';
import { SENTENCE_END } from './sentences';

/** Only a verb has these right after it, and only a task says when. */
const AFTER_VERB =
  /^\S+ (?:(?:off|out|up) )?(?:the|an?|all|any|if|that|sure|everything|me) |(?<!for) (?:every|tomorrow)\b/;
/** Capitals after the first word show a title: "Call the Midwife". */
const LIKE_A_TASK = /^\p{L}+ \p{Ll}\S*(?: \P{Lu}|$)/u;
const SAYS_WHAT_HOLDS =
  /(?<!that|which|\bit) (?:should|must|cannot|(?:is|are) (?:not|best|\w+ (?:when|if|for))) |^(?:do not|don['’]t|never|always) /i;
const HEADS_TITLES = /\b(?:book\w*|dvds|films|movies|cds|records|games|toys)\b/i;

/** A line's first word, if that may be a verb and is not part of a known name ("Wash bag"). */
function verbOf(text: string): string | undefined {
  const [first = ''] = wordsIn(text);
  const isListed = isAmong('commands', first) || isAmong('possibleCommands', first);
  if (!isListed || !LIKE_A_TASK.test(text)) return undefined;
  const [opening] = subjectOf(text);
  return opening && opening.key !== first && isThing(opening) ? undefined : first;
}

const isSurelyTask = ({ text }: Entry) => isAmong('commands', verbOf(text) ?? '') || AFTER_VERB.test(text);

/** "Long cooking is not allowed." is a rule, where "The deeds are in the safe." records a thing. */
const isAdvice = ({ text }: Entry) => SENTENCE_END.test(text) && SAYS_WHAT_HOLDS.test(splitRemark(text)[0]);

function tasksAmong(section: readonly Entry[]): readonly Entry[] {
  const advice = section.filter(isAdvice);
  if (advice.length > Math.max(1, section.length / 2))
    return section.filter((entry) => isAdvice(entry) || (SENTENCE_END.test(entry.text) && !namesThing(entry.text)));
  const possible = section.filter(({ text }) => verbOf(text));
  const sure = possible.filter(isSurelyTask);
  return sure.length > 0 && possible.length > section.length / 2 ? possible : sure;
}

/** Leaves out "Charge the phone", and with it "Print tickets" under a heading where most lines are like them. */
export function withTasksLeftOut(entries: readonly Entry[]): readonly Entry[] {
  const tasks = splitAtHeadings(entries).flatMap(({ heading, lines }) =>
    HEADS_TITLES.test(heading?.text ?? '') ? [] : tasksAmong(lines.filter(({ role }) => role === 'item')),
  );
  return withLeftOut(entries, tasks);
}
