import type { ZodIssue } from 'zod/v3';

import { CAPACITY, LIMITS, MEGABYTE } from '../records/limits';
import { Refusal } from '../records/refusal';
import { type Collection, SCHEMAS } from '../records/schemas';
import { COLLECTIONS, NOUNS, type Snapshot } from '../records/snapshot';
import { byteLengthOf, cutTo, formatNumber, quoted } from '../text/plainText';
import { findFault, labelOf } from './faults';
import { jsonPiecesOfList } from './jsonPieces';

/** The version of the JSON document that both the stored value and a backup hold. */
export const FORMAT_VERSION = 1;

/** The document's text, in pieces of which a small change alters few. */
export const toJsonPieces = (home: Snapshot): string[] => [
  `{"version":${FORMAT_VERSION}`,
  ...COLLECTIONS.flatMap((name) => [`,"${name}":`, ...jsonPiecesOfList(home[name])]),
  '}',
];

/** Added up and not joined, since an engine then copies the text only if it is read. */
export const toJson = (home: Snapshot): string => toJsonPieces(home).reduce((text, piece) => text + piece);

export const toIndentedJson = (home: Snapshot): string => JSON.stringify({ version: FORMAT_VERSION, ...home }, null, 2);

const NOT_OURS = 'The file is not a backup from this app.';

/** Many other apps' files have a version, items and categories. */
const FEWEST_LISTS_OF_OURS = 4;

const TYPE_NAMES: Partial<Record<string, string>> = { string: 'text', number: 'a number', boolean: 'true or false' };

function describeIssue(issue: ZodIssue, record: unknown): string {
  const [field] = issue.path;
  if (field === undefined) return 'It is not a record';
  if (!(field in Object(record))) return `The field ${quoted(String(field))} is missing`;
  const kind = issue.code === 'invalid_type' && TYPE_NAMES[issue.expected];
  return kind ? `The field ${quoted(String(field))} must be ${kind}` : issue.message;
}

function recordRefusal(collection: Collection, index: number, record: unknown, cause: string): Refusal {
  const label = labelOf(record);
  const named = label ? ` (${quoted(cutTo(label, LIMITS.itemName))})` : '';
  return new Refusal(`There is a problem with ${NOUNS[collection]} ${formatNumber(index + 1)}${named}. ${cause}.`);
}

function parseCollection(collection: Collection, list: unknown) {
  if (!Array.isArray(list)) throw new Refusal(`The list ${quoted(collection)} is missing.`);
  return list.map((record: unknown, index) => {
    const result = SCHEMAS[collection].safeParse(record);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    throw recordRefusal(collection, index, record, issue ? describeIssue(issue, record) : result.error.message);
  });
}

function parseDocument(text: string): Record<string, unknown> {
  // trim() also drops a byte order mark.
  const json = text.trim();
  if (!json) throw new Refusal('The file is empty.');
  if (!json.startsWith('{')) throw new Refusal(NOT_OURS);
  try {
    return JSON.parse(json) as Record<string, unknown>;
  } catch {
    throw new Refusal('The data is cut off or damaged.');
  }
}

/** Reads a whole document, or refuses with the cause and the record in plain words. */
export function fromJson(text: string): Snapshot {
  const document = parseDocument(text);
  if (COLLECTIONS.filter((name) => name in document).length < FEWEST_LISTS_OF_OURS) throw new Refusal(NOT_OURS);
  const { version } = document;
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new Refusal(`The data comes from a newer version of the app (format ${version}). Update the app to open it.`);
  }
  if (version !== FORMAT_VERSION) {
    throw new Refusal(`The field “version” ${version === undefined ? 'is missing' : `must be ${FORMAT_VERSION}`}.`);
  }
  const lists = COLLECTIONS.map((collection) => [collection, parseCollection(collection, document[collection])]);
  const home = Object.fromEntries(lists) as Snapshot;
  const fault = findFault(home);
  if (fault) throw recordRefusal(fault.collection, fault.index, home[fault.collection][fault.index], fault.cause);
  return home;
}

/** Reads the bytes of a backup file. */
export function fromFile(bytes: Uint8Array): Snapshot {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('The file is not whole UTF-8 text: it is cut off, saved in another encoding, or not a backup.');
  }
  const home = fromJson(text);
  if (byteLengthOf(toJson(home)) > CAPACITY) {
    throw new Refusal(`The backup is too large: the app holds up to ${CAPACITY / MEGABYTE} MB of data.`);
  }
  return home;
}
