import { mentionsThing } from '../wording';
import { isBare, type NoteLine } from './noteLines';

const MAIL_FIELD = /^(?:from|to|cc|sent|date|subject): /i;
const OPENS_OLDER_MAIL = /^-* ?(?:begin )?(?:forwarded|original) message ?-*$|^On .{0,40}\d.{0,120} wrote$/i;
const GREETING = /^(?:(?:hi|hello|hey|dear)(?: [^,]{0,25})?(?:[,!]$|, here(?: is| are|['’]s) [^:]*$)|subject: )/i;
const SIGN_OFF =
  /^(?:(?:best |kind |warm )?regards|best wishes|(?:all the )?best(?=,)|(?:many )?thanks|thank you|yours (?:sincerely|faithfully|truly)|(?:speak|talk) soon|cheers|(?:lots of )?love(?:,? (?:m[ou]m|dad))?|sent from my .*)[\s,.!x]*$/i;
const CHAT_NOTICE =
  /^(?:(?:image|video|audio|sticker|gif|document) omitted|(?:this message was|you) deleted(?: this message)?\.?)$/i;
/** A plain "Thank you" may be a sort of card. */
const CHAT_REPLY =
  /^(?!(?:ok|thanks|thank you)!?$)(?:(?:ok|okay|thanks|thank you|thx|got it|will do|here you go)(?:[\s,.!]+|$)){1,3}x*$/i;
const LINES_OF_GREETING = 4;
const LINES_OF_SIGNATURE = 4;
const LINES_OF_LONG_SIGNATURE = 10;

const isMailField = (line: NoteLine | undefined) => !!line && !line.bullet && MAIL_FIELD.test(line.text);

const findMailHeaders = (lines: readonly NoteLine[]) =>
  lines.filter(
    (line, at) =>
      OPENS_OLDER_MAIL.test(line.text) || (isMailField(line) && [lines[at - 1], lines[at + 1]].some(isMailField)),
  );

const findGreetings = (lines: readonly NoteLine[]) =>
  lines
    .slice(0, LINES_OF_GREETING)
    .filter(({ text }) => GREETING.test(text) && (text.includes(':') || !mentionsThing(text)));

/** A message's last words, with the name and any address beneath them. */
function findSignature(lines: readonly NoteLine[]): NoteLine[] {
  const closing = lines.slice(-LINES_OF_LONG_SIGNATURE);
  const start = closing.findIndex(({ text, opensParagraph }, at) => {
    const rest = closing.slice(at + 1);
    if (!SIGN_OFF.test(text)) return false;
    if (rest.length < LINES_OF_SIGNATURE) return opensParagraph || /[,.!]/.test(text);
    return opensParagraph && text.endsWith(',') && rest.every((line) => isBare(line) && !line.text.endsWith(','));
  });
  return start < 0 ? [] : closing.slice(start).filter(({ text }) => !mentionsThing(text) || SIGN_OFF.test(text));
}

/** What a mail or a chat puts around the list in it. */
export function findCorrespondence(lines: readonly NoteLine[]): NoteLine[] {
  const headers = new Set(findMailHeaders(lines));
  return [
    ...headers,
    ...findGreetings(lines.filter((line) => !headers.has(line))),
    ...findSignature(lines),
    ...lines.filter(({ text, bullet }) => !bullet && (CHAT_NOTICE.test(text) || CHAT_REPLY.test(text))),
  ];
}
