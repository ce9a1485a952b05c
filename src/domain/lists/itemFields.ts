import { LIMITS } from '../records/limits';
import type { ItemFields } from '../rules/items';
import { cutTo, lengthOf, nameKey, quoted } from '../text/plainText';
import type { Entry } from './entry';
import { readStatedCount } from './quantities/counts';
import { splitQuantity } from './quantities/inLines';
import { namesThing, subjectOf } from './wording';

const REMARK = / [([]| (?:[-–—]|--) |[:;] |\. (?<=\p{L}{4}\. )/u;
const SENTENCE = /^(?:(?:\S+ ){3}|\p{Lu}\S* ).*[.!?]$/u;
/** After a plural or a number, in a short line with no remark, it ends no sentence or abbreviation: "3 bicycles." */
const FULL_STOP = /(?<=^[^.:;(–—]{1,60}(?:\p{Ll}{3}s|\d))(?<! - .*)\.$/u;
const DASH = / (?:[-–—]|--) /;
const LAST_BAR = / \| (?=[^|]*$)/;
const BAR_BEFORE_FIGURES = / \| (?=[^|]{0,200}\| )(?=.{0,200}\d)/;
const COUNT_THEN_REMARK = /\(([x×]\d+|\d+[x×]|\d+ \p{L}+)[,;] ([^()]+)\)$/u;
const REMARK_THEN_COUNT = /\(([^()]{1,100})[,;] ([x×]\d+|\d+[x×]|\d+ \p{L}+)\)$/u;
const COUNT_IN_THE_MIDDLE = /(\((?:[x×]\d+|\d+[x×])\)|s [x×]\d{1,2}),? (?=[\p{L}(]|(?<=\) )\d)/u;
const COMMA_AFTER_COUNT = /(?<=\D [x×] ?\d{1,2}), /;
const ADDRESS_OR_PRICE_AT_END =
  /(?: [-–—@|]|[:,])? [(<]?(https?:\/\/[^\s()<>]+|(?<=[-–—@|:,] |\()~?[$€£]\d[\d,.]{0,9}(?: each)?)[)>]?$/;

/** A text as what stands before a mark and what follows it, without brackets that hold all of the latter. */
function splitAt(text: string, mark: RegExp): [string, string] {
  const found = mark.exec(text);
  if (!found || !nameKey(text.slice(0, found.index))) return [text, ''];
  const rest = text.slice(found.index).replace(/^[-–—:;,.| ]+/, '');
  return [text.slice(0, found.index), rest.replace(/^\(([^()]*)\)$/, '$1')];
}

export const splitRemark = (text: string) => splitAt(text, REMARK);

/** A name within the limit, and the rest: cut at a remark, or else at a comma, or else after the last whole word. */
export function splitOverflow(text: string, limit: number): [string, string] {
  if (lengthOf(text) <= limit) return [text, ''];
  const atMark = [splitRemark(text), splitAt(text, /, /)].find(([name]) => lengthOf(name) <= limit);
  if (atMark) return atMark;
  const most = cutTo(text.slice(0, 2 * limit), limit);
  const lastGap = text.lastIndexOf(' ', most.length);
  const end = lastGap > limit / 2 ? lastGap : most.length;
  return [text.slice(0, end).trim(), text.slice(end).trim()];
}

/** "Rice x2, opened" has a remark, where "Pillow x2, duvet" has a second thing and "ThinkPad x13, old" a model. */
function splitAfterCount(text: string): [string, string] {
  const [counted, remark] = splitAt(text, COMMA_AFTER_COUNT);
  return remark && (namesThing(remark) || subjectOf(counted).some(({ isBrand }) => isBrand))
    ? [text, '']
    : [counted, remark];
}

/** A quantity may also stand before a remark: "Batteries x4 (for the clock)". A sentence is no part of a name. */
function splitLine(text: string): { name: string; count?: string; remark?: string } {
  const [tail, addressOrPrice] = (text.length <= LIMITS.memo && ADDRESS_OR_PRICE_AT_END.exec(text)) || [];
  if (tail) {
    const line = splitLine(text.slice(0, -tail.length));
    return { ...line, remark: [line.remark ?? [], addressOrPrice].flat().join('\n') };
  }
  const whole = splitQuantity(text.replace(FULL_STOP, ''));
  if (whole) return whole;
  // "Chops (3 bags, boneless)" is read as "Chops (3 bags) - boneless". In "Jeans (32, blue)" nothing says that it is a count.
  const unbracketed = text
    .replace(COUNT_THEN_REMARK, '($1) - $2')
    .replace(REMARK_THEN_COUNT, '($2) - $1')
    .replace(COUNT_IN_THE_MIDDLE, '$1 - ');
  for (const [lead, remark] of [
    splitAt(text, DASH),
    splitRemark(text),
    splitAt(unbracketed, DASH),
    splitAfterCount(text),
    splitAt(text, LAST_BAR),
  ]) {
    const counted = remark && splitQuantity(lead);
    if (counted) return { ...counted, remark };
  }
  const [cell, otherCells] = splitAt(text, BAR_BEFORE_FIGURES);
  if (otherCells) return { name: cell, ...splitQuantity(cell), remark: otherCells };
  const [name, remark] = splitRemark(text);
  return SENTENCE.test(remark) ? { name, remark } : { name: text };
}

type ReadFields = Pick<ItemFields, 'name' | 'quantity' | 'memo'> & Pick<Entry, 'warning'>;

/** An entry as an item within the limits. What does not fit joins the `details` in the memo, or is warned of. */
export function readItemFields(entry: Entry, details: string): ReadFields {
  const line = entry.quantity === undefined ? splitLine(entry.text) : { name: entry.text, count: entry.quantity };
  const [name, overflow] = splitOverflow(line.name, LIMITS.itemName);
  const count = line.count || '1';
  const { quantity, hasUnit } = readStatedCount(count);
  const canHoldQuantity = quantity >= 1 && quantity <= LIMITS.quantity;
  const memo = [overflow, line.remark, (hasUnit || !canHoldQuantity) && `Quantity: ${count}`, details, entry.memo]
    .filter(Boolean)
    .join('\n');
  const isMemoCut = lengthOf(memo) > LIMITS.memo;
  const warnings = [
    !canHoldQuantity && `The quantity ${quoted(cutTo(count, 20))} is kept in the memo.`,
    isMemoCut && `The memo is cut at ${LIMITS.memo} characters.`,
  ];
  return {
    name,
    quantity: canHoldQuantity ? quantity : 1,
    memo: isMemoCut ? cutTo(memo, LIMITS.memo) : memo,
    warning: warnings.filter(Boolean).join(' ') || undefined,
  };
}
