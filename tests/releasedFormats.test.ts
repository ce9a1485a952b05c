// The fixtures were written by the released app. Never regenerate them: add new ones for a new version.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';

import { fromFile } from '../src/domain/document/format';
import { newDevice } from './support/devices';

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const load = (kind, json) =>
  newDevice(kind, { rows: new Map(Object.entries(JSON.parse(json))) })
    .start()
    .home.load();

const { version, ...RECORDS } = JSON.parse(fixture('backup-v1.json'));

it('opens a version 1 backup whole', () => {
  expect(version).toBe(1);
  expect(fromFile(fixture('backup-v1.json'))).toEqual(RECORDS);
});

it.each(['phone', 'browser'])('opens a version 1 stored value whole on a %s', async (kind) => {
  expect(await load(kind, fixture('stored-v1.json'))).toEqual(RECORDS);
});

it.each(['phone', 'browser'])('opens a version 1 value stored in parts whole on a %s', async (kind) => {
  const home = await load(kind, gunzipSync(fixture('stored-v1-parts.json.gz')));
  expect({ ...home, posts: RECORDS.posts }).toEqual(RECORDS);
  expect(home.posts.map(({ bodyHtml }) => bodyHtml)).toEqual(Array(31).fill('가'.repeat(10_000)));
});
