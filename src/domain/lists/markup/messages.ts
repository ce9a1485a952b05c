import { namesThing, wordsIn } from '../wording';

/** WhatsApp's joiners around a bullet and its mark of direction, and what Apple Notes leaves of a picture. */
const UNSEEN = /[\u200b\u2060\ufeff\ufffc]|(?<!\S)\u200e/g;
/** What a chat puts before each copied message: "[12/03/2024, 18:02] Sender: ". */
const CHAT_STAMP = /^\s{0,9}(?:\[[\d\s/.,:apm-]{12,28}\]|[\d/.]{6,10},? \d\d?:\d\d(?:\s[ap]m)? -) [^:]{1,40}: /i;
const EDITED = / <This message was edited>$/;
const MOST_WORDS_IN_THING = 3;
const QUOTE_MARKS = /^(?:> ?){1,9}/;

/** Takes off what a chat or a notes app wraps each line in. */
export const withoutChatMarks = (raws: readonly string[]): readonly string[] =>
  raws.map((raw) => raw.replace(UNSEEN, '').replace(CHAT_STAMP, '').replace(EDITED, ''));

/** Unlike "Sent from my iPhone". */
const isListedThing = (line: string) => wordsIn(line).length <= MOST_WORDS_IN_THING && namesThing(line);

/** A list that comes back in a reply has a mark before each line. Beside another list, such lines are a quotation. */
export function withoutReplyMarks(lines: readonly string[]): readonly string[] {
  const filled = lines.filter((line) => line.trim());
  const unmarked = filled.filter((line) => !/^>(?: |>|$)/.test(line));
  const isQuoted = unmarked.length < filled.length / 2 && !unmarked.some(isListedThing);
  return isQuoted ? lines.map((line) => line.replace(QUOTE_MARKS, '')) : lines;
}
