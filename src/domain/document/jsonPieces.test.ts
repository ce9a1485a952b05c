import fc from 'fast-check';
import { expect, it } from 'vitest';

import { jsonPiecesOfList } from './jsonPieces';

const LIST = fc.sample(fc.noBias(fc.uuid()), { seed: 1, numRuns: 1000 }).map((id) => ({ id }));

it('joins to the list’s own JSON after any run of edits', () => {
  const records = fc.array(fc.record({ id: fc.string(), memo: fc.string({ unit: 'binary' }) }));
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(1000), fc.nat(400), records)), (edits) => {
      let list = LIST;
      for (const [at, removed, added] of edits) {
        list = [...list.slice(0, at), ...added, ...list.slice(at + removed)];
        expect(jsonPiecesOfList(list).join('')).toBe(JSON.stringify(list));
      }
    }),
    { seed: 1 },
  );
  expect(jsonPiecesOfList([]).join('')).toBe('[]');
});

it.each([
  ['added', [...LIST, { id: 'new' }]],
  ['edited', LIST.map((record, at) => (at === 500 ? { ...record, memo: 'new' } : record))],
  ['deleted', LIST.filter((_, at) => at !== 3)],
])('has one new piece after a record is %s', (_, changed) => {
  const before = jsonPiecesOfList(LIST);
  expect(before.length).toBeGreaterThan(10);
  expect(jsonPiecesOfList(changed).filter((piece) => !before.includes(piece))).toHaveLength(1);
});
