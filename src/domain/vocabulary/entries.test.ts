import { describe, expect, it } from 'vitest';

import { TOPICS } from '../../content/vocabulary';
import { groupBy } from '../records/recordLists';
import { fold } from '../text/fold';
import { isBorrowed, parseEntries } from './entries';
import { allKindsOf, stemsOf, thingCalled } from './lexicon';
import { onlyDescribes, readName } from './readName';

const GROUPS = TOPICS.flat();
const ENTRIES = GROUPS.flatMap(parseEntries);
const keyOf = (name) => stemsOf(fold(name)).join('');

it('parses a line, also over two lines, with the kinds of its group', () => {
  const entries = `
    flashlight, torch, lamp?; brands: Maglite;
      kinds: camping gear; for: power cut,
      dark
    lantern`;
  expect(parseEntries({ kinds: 'lighting', entries })).toEqual([
    {
      names: ['flashlight', 'torch', 'lamp?'],
      brands: ['Maglite'],
      kinds: ['camping gear', 'lighting'],
      needs: ['power cut', 'dark'],
    },
    { names: ['lantern'], brands: [], kinds: ['lighting'], needs: [] },
  ]);
});

describe('the vocabulary', () => {
  it('covers a whole home', () => {
    expect(ENTRIES.length).toBeGreaterThanOrEqual(2500);
    expect(ENTRIES.flatMap(({ names }) => names).length).toBeGreaterThanOrEqual(6000);
  });

  it('has only fields that the parser reads', () => {
    expect(GROUPS.flatMap(({ entries }) => entries.match(/;(?!\s+(?:brands|kinds|for):).*/g) ?? [])).toEqual([]);
    expect(
      ENTRIES.flatMap(Object.values)
        .flat()
        .filter((wording) => /[:\n]/.test(wording)),
    ).toEqual([]);
  });

  it('gives each name and brand one owner, and each entry a name of its own', () => {
    const owned = ENTRIES.flatMap(({ names, brands }) => [...names, ...brands]).filter((name) => !isBorrowed(name));
    expect([...groupBy(owned, keyOf).values()].filter(({ length }) => length > 1)).toEqual([]);
    expect(ENTRIES.filter(({ names }) => isBorrowed(names[0]))).toEqual([]);
  });

  it('names only kinds that exist', () => {
    expect(ENTRIES.flatMap(({ kinds }) => kinds).filter((kind) => !thingCalled(kind))).toEqual([]);
  });

  it('makes nothing a sort of itself', () => {
    const things = ENTRIES.map(({ names }) => thingCalled(names[0]));
    const circular = things.filter((thing) => thing.kinds.some((kind) => allKindsOf(kind).has(thing)));
    expect(circular.map(({ name }) => name)).toEqual([]);
  });

  it('gives everything Seasonal a season', () => {
    expect(GROUPS.filter(({ category, season }) => category === 'seasonal' && !season)).toEqual([]);
  });

  it('reads every name as the thing that it is listed under', () => {
    const names = ENTRIES.flatMap((entry) => entry.names).filter(
      (name) => !isBorrowed(name) && !onlyDescribes({ key: keyOf(name), owner: thingCalled(name) }),
    );
    expect(names.filter((name) => readName(name).thing !== thingCalled(name))).toEqual([]);
  });
});
