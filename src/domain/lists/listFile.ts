import { Refusal } from '../records/refusal';

const WORKBOOK = /\.(?:xls[xmb]?|ods|numbers)$/i;
const DOCUMENT = /\.(?:docx?|odt|pages|rtf|pdf)$/i;
const BACKUP = /\.json$/i;

const NOT_UTF_8 = 'The file is not UTF-8 text. Save it as “CSV UTF-8” or UTF-8 text, or paste what it holds.';

/** The text of a chosen file, or a refusal that names the cause and the fix. */
export function textOfListFile(name: string, bytes: Uint8Array): string {
  if (WORKBOOK.test(name)) throw new Refusal('The file is a workbook. Paste its cells here, or save it as CSV.');
  if (DOCUMENT.test(name)) throw new Refusal('The file is a formatted document. Paste its text here.');
  if (BACKUP.test(name)) throw new Refusal('The file is not a list. To restore a backup, go to More, then Backup.');
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(NOT_UTF_8);
  }
  if (text.includes('\0')) throw new Refusal(NOT_UTF_8);
  if (!text.trim()) throw new Refusal('The file is empty.');
  return text;
}
