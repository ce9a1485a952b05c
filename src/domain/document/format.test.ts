import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import { homeWithPosts } from '../../../tests/support/homes';
import { Refusal } from '../records/refusal';
import { findFault } from './faults';
import { fromFile, fromJson, toIndentedJson, toJson } from './format';

const TEXT = readFileSync('tests/fixtures/backup-v1.json', 'utf8');
const CLEAN = fromJson(TEXT);

function changed(change) {
  const backup = JSON.parse(TEXT);
  change(backup);
  return JSON.stringify(backup);
}

const eachObject = (rewrite) =>
  JSON.stringify(
    JSON.parse(TEXT, (_, value) =>
      value?.constructor === Object ? Object.fromEntries(rewrite(Object.entries(value))) : value,
    ),
  );

it.each([
  ['a BOM', `\ufeff${TEXT}`],
  ['CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['tabs', JSON.stringify(JSON.parse(TEXT), null, '\t')],
  ['another key order', eachObject((entries) => entries.reverse())],
  ['unknown keys', eachObject((entries) => [...entries, ['extra', 1]])],
  ['omitted nullable fields', eachObject((entries) => entries.filter(([, value]) => value !== null))],
])('reads a file with %s like the clean one', (_, text) =>
  expect(toIndentedJson(fromFile(Buffer.from(text)))).toBe(TEXT),
);

describe('refuses', () => {
  it.each([
    [' ', 'The file is empty.'],
    [TEXT.slice(0, 900), 'The data is cut off or damaged.'],
    ['name,space\nTape,Kitchen', 'The file is not a backup from this app.'],
    ['[]', 'The file is not a backup from this app.'],
    ['{"name":"a package","version":"1.0.0"}', 'The file is not a backup from this app.'],
    ['{"version":3,"sources":[]}', 'The file is not a backup from this app.'],
    ['{"version":3,"items":[],"categories":[]}', 'The file is not a backup from this app.'],
    [changed((b) => (b.items[0].previousContainerId = 'gone')), 'Its earlier container is missing.'],
    [changed((b) => (b.containers[0].previousSpaceId = 'gone')), 'Its earlier space is missing.'],
    [changed((b) => (b.version = 2)), 'newer version of the app (format 2)'],
    [changed((b) => delete b.version), 'The field “version” is missing.'],
    [changed((b) => delete b.posts), 'The list “posts” is missing.'],
    [changed((b) => delete b.items[1].quantity), 'item 2 (“Tent pegs”). The field “quantity” is missing.'],
    [
      changed((b) => (b.items[1].seasonal = 'yes')),
      'item 2 (“Tent pegs”). The field “seasonal” must be true or false.',
    ],
    [changed((b) => (b.items[1].quantity = 0)), 'Quantity must be a whole number from 1 to 999.'],
    [changed((b) => (b.items[0] = null)), 'item 1. It is not a record.'],
    [
      changed((b) => (b.plans[0].date = '2027-02-29')),
      'plan 1 (“Sort the pantry”). Date must be a real calendar day, written YYYY-MM-DD.',
    ],
    [changed((b) => (b.plans[0].time = '24:00')), 'Time must be between 00:00 and 23:59.'],
    [changed((b) => (b.items[0].updatedAt = '2027-02-30T09:00:00Z')), 'Its timestamp must be a real date and time'],
    [changed((b) => (b.items[1].id = b.items[0].id)), 'item 2 (“Tent pegs”). Another item has the same id.'],
    [changed((b) => (b.items[0].spaceId = 'gone')), 'item 1 (“Rice cooker”). Its space is missing.'],
    [changed((b) => (b.items[0].categoryId = 'gone')), 'Its category is missing.'],
    [changed((b) => (b.items[0].containerId = 'gone')), 'Its container is missing.'],
    [changed((b) => (b.items[0].containerId = b.containers[0].id)), 'Its container is in another space.'],
    [changed((b) => (b.quickSearches[0].spaceId = 'gone')), 'quick search 1 (“tent”). Its space is missing.'],
    [changed((b) => (b.plans = [])), 'checklist 1 (“Sort the pantry”). Its plan is missing.'],
    [changed((b) => (b.checklists = [])), 'task 1 (“Empty one shelf”). Its checklist is missing.'],
    [changed((b) => (b.spaces[1].name = 'KITCHEN')), 'space 2 (“KITCHEN”). Another space has the same name.'],
  ])('%#: $1', (text, message) => expect(() => fromJson(text)).toThrow(message));

  it('a backup of more than the app holds', () => {
    expect(() => fromFile(Buffer.from(toJson(homeWithPosts(533))))).toThrow('The backup is too large');
  });

  it('text in another encoding, which would be misread', () => {
    expect(() => fromFile(Buffer.from(TEXT.replace('Kitchen', 'Café'), 'latin1'))).toThrow('not whole UTF-8 text');
  });
});

it('cleans the HTML of imported posts', () => {
  const text = changed((b) => (b.posts[0].bodyHtml += '<img src="x.png" onerror="run()">'));
  expect(fromJson(text).posts).toEqual(CLEAN.posts);
});

it('imports a mutated backup validly or refuses it, and never crashes', () => {
  const ids = TEXT.match(/[\da-f-]{36}/g);
  const mutateValue = fc
    .tuple(fc.nat(), fc.nat(), fc.nat(), fc.oneof(fc.jsonValue(), fc.constant(undefined), fc.constantFrom(...ids)))
    .map(([list, record, field, value]) =>
      changed((backup) => {
        const pick = (object, at) => Object.keys(object)[at % Object.keys(object).length];
        const records = backup[pick(CLEAN, list)];
        const target = records[record % records.length];
        target[pick(target, field)] = value;
      }),
    );
  const mutateText = fc
    .tuple(fc.nat(TEXT.length), fc.nat(40), fc.string())
    .map(([at, cut, text]) => TEXT.slice(0, at) + text + TEXT.slice(at + cut));
  const seen = new Set();
  fc.assert(
    fc.property(fc.oneof(mutateValue, mutateText, fc.json()), (text) => {
      let home;
      try {
        home = fromFile(Buffer.from(text));
      } catch (error) {
        seen.add('refused');
        return void expect(error).toBeInstanceOf(Refusal);
      }
      seen.add('imported');
      expect(findFault(home)).toBeUndefined();
      expect(fromJson(toJson(home))).toEqual(JSON.parse(JSON.stringify(home)));
    }),
    { seed: 1, numRuns: 3000 },
  );
  expect(seen.size).toBe(2);
});
