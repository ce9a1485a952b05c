import { expect, it } from 'vitest';

import { LINKS } from './links';
import { SCHEMAS } from './schemas';

it('declares every field that holds another record’s id', () => {
  const fields = Object.entries(SCHEMAS).flatMap(([name, { shape }]) =>
    Object.keys(shape)
      .filter((field) => field.endsWith('Id'))
      .map((field) => `${name}.${field}`),
  );
  expect(LINKS.map(({ from, field }) => `${from}.${field}`).sort()).toEqual(fields.sort());
});

it('lists a collection’s own links before the links to it', () => {
  expect(LINKS.filter(({ to }, at) => LINKS.slice(at).some(({ from }) => from === to))).toEqual([]);
});
