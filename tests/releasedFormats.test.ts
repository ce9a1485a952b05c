// The fixtures were written by the released app. Never regenerate them: add new ones for a new version.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';

import { fromFile } from '../src/domain/document/format';
import { createKeyValueStorage } from '../src/services/storage/keyValueStorage';
import { androidStore } from './support/androidStore';

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const load = (json) => createKeyValueStorage(androidStore(new Map(Object.entries(JSON.parse(json)))), {}).load();

const { version, ...RECORDS } = JSON.parse(fixture('backup-v1.json'));

it('opens a version 1 backup whole', () => {
  expect(version).toBe(1);
  expect(fromFile(fixture('backup-v1.json'))).toEqual(RECORDS);
});

it('opens a version 1 stored value whole', async () => {
  expect(await load(fixture('stored-v1.json'))).toEqual(RECORDS);
});

it('opens a version 1 value stored in parts whole', async () => {
  const home = await load(gunzipSync(fixture('stored-v1-parts.json.gz')));
  expect({ ...home, posts: RECORDS.posts }).toEqual(RECORDS);
  expect(home.posts.map(({ bodyHtml }) => bodyHtml)).toEqual(Array(31).fill('가'.repeat(10_000)));
});
