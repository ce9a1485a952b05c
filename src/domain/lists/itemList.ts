import { LIMITS } from '../records/limits';
import { SCHEMAS } from '../records/schemas';
import { readQuantity } from '../rules/items';
import { formatNumber } from '../text/plainText';

export interface ListLine {
  /** Counted from 1, blank lines included, as the user sees them. */
  line: number;
  name: string;
  quantity: number;
  error?: string;
}

const BULLET = /^(?:[-*+–—](?:\s+|$|(?=\p{L}))|[•◦▪▫‣⁃·●○■□☐☑✓✔]\ufe0f?\s*)/u;
const LIST_NUMBER = /^(?:\(?\d{1,4}\)\s*|\d{1,4}\.(?:\s+|$|(?=\p{L})))/u;
/** Nothing, or a line drawn across the list. */
const RULE = /^[-–—_=*\s]*$/;
const CHECKBOX = /^\[[ xX]?\]\s*/;
const COLUMN = /^(.*\S) *\t\s*[x×]?(-?[\d０-９][\d０-９.,]*)$/i;
const TIMES = /^(.*\S)(?:\s+[xｘ]|\s*×)([\d０-９]+)$/;
/** A capital X is a model name ("Laptop X1") unless it follows a plural. */
const CAPITAL_TIMES = /^(.*[sS])\s+X(\d+)$/;
/** With a gap before the number, a digit before the sign makes it a size: "Photo frame 5 x 7". */
const TIMES_APART = /^(.*[^\d\s])(?:\s+x|\s*×)\s+(\d+)$/i;
const SIZE = /\d×\d+$/;

const lineSchema = SCHEMAS.items.pick({ name: true, quantity: true });

function readLine(raw: string, line: number): ListLine[] {
  const text = raw.trim().replace(BULLET, '').replace(LIST_NUMBER, '').replace(CHECKBOX, '');
  if (RULE.test(text)) return [];
  const forms = SIZE.test(text) ? [COLUMN] : [COLUMN, TIMES, CAPITAL_TIMES, TIMES_APART];
  const match = forms.find((form) => form.test(text))?.exec(text);
  const fields = { name: (match?.[1] ?? text).replace(/\s+/g, ' '), quantity: readQuantity(match?.[2] ?? '1') };
  const error = (match?.[1] ?? text).includes('\t')
    ? 'Paste one column of names, or a name and a quantity'
    : lineSchema.safeParse(fields).error?.issues[0]?.message;
  return [{ line, ...fields, error }];
}

export const readList = (text: string): ListLine[] =>
  text.split(/\r\n|[\n\r\u2028]/).flatMap((raw, index) => readLine(raw, index + 1));

/** Why a list cannot be saved, if it cannot. */
export function listProblem(lines: readonly ListLine[]): string | undefined {
  if (lines.length === 0) return 'Type at least one item';
  if (lines.length > LIMITS.listLines) return `Add at most ${formatNumber(LIMITS.listLines)} items at a time`;
  const bad = lines.find(({ error }) => error);
  return bad && `Line ${bad.line}: ${bad.error}`;
}
