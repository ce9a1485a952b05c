import { describe, expect, it } from 'vitest';

import OTHER_WORDS from '../../../tests/fixtures/other-words.json';
import AS_TYPED from '../../../tests/fixtures/search.json';
import { homeOf } from '../../../tests/support/homes';
import { readQuery } from './query';
import { narrowToSpace, search } from './search';
import { buildIndex } from './searchIndex';

const namesOf = (records) => records.map(({ name }) => name);
const answerIn = (things, query) => search(buildIndex(homeOf(things)), query);
const resultsOf = ({ close, items }) => (close ? [] : namesOf(items));

describe('the labelled cases', () => {
  const home = homeOf(OTHER_WORDS.items);
  home.containers.push(...OTHER_WORDS.emptyContainers.map(({ name, space }) => ({ id: name, name, spaceId: space })));

  it.each(OTHER_WORDS.cases)('$kind: $query', ({ query, space = null, results, topThree, never, first, place }) => {
    const answer = narrowToSpace(search(buildIndex(home), query), space);
    const found = namesOf(answer.items);
    if (results) expect(resultsOf(answer)).toEqual(results.length > 0 ? expect.arrayContaining(results) : []);
    if (topThree) expect(found.slice(0, 3)).toEqual(expect.arrayContaining(topThree));
    if (never) expect(found.filter((name) => never.includes(name))).toEqual([]);
    if (first) expect(found[0]).toBe(first);
    if (place) expect(answer.places[0].name).toBe(place);
  });

  it.each(AS_TYPED.queries)('as typed: $query', ({ query, results, anyOrder, close }) => {
    const answer = answerIn(AS_TYPED.items, query);
    const ordered = (names) => (anyOrder ? [...names].sort() : names);
    expect(ordered(resultsOf(answer))).toEqual(ordered(results));
    if (close !== undefined) expect(answer.items[0]?.name ?? null).toBe(close);
  });
});

describe('other words', () => {
  it.each([
    ['torch', ['Torch', 'Red torch', 'Flashlight', 'Headlamp', 'Torch strap', 'Blowtorch'], []],
    ['vacuum', ['Dyson V8'], ['Dyson hair dryer']],
    ['drinks', ['Merlot'], ['Coffee table', 'Wine glasses']],
    ['shoes', ['Wellies', 'Shoe polish'], ['Socks']],
    ['tools', ['Hammer + nails'], ['Nails']],
    ['sofa', ['Couch cushions'], ['Armchair']],
    ['grey jumper', ['Gray sweater'], ['Blue sweater']],
    ['laptop stickers', ['MacBook stickers'], ['Stickers']],
    ['can opener', ['Tin opener'], ['Bottle opener']],
    ['something for a headache', ['Aspirin'], ['Plasters']],
    ['hair stuff', ['GHDs'], ['Stuffing']],
    ['where did we shove the tent?', ['Tent'], ['Shovel']],
    ['have we run out of batteries', ['AA batteries'], ['Marble run']],
    ['where does dad keep the ladder', ['Stepladder'], ["Dad's watch"]],
    ['has anyone seen where the kids put glue', ['Glue'], ['Kids books']],
    ['where has the Zorb been left', ['Zorb'], ['Beans']],
    ['do we have batteries left in the drawer', [{ name: 'Batteries', container: 'Drawer' }], ['Drawer liner']],
    ['which box are the baubles in', ['Baubles'], ['Box cutter']],
    ['where is the will', ['Will'], ['Thermos']],
    ['tent', [], [{ name: 'Photos', category: 'Storage-box contents' }]],
    ['adidas', [], ['Nike trainers']],
  ])('%s', (query, results, others) =>
    expect(resultsOf(answerIn([...others, ...results], query))).toEqual(results.map((each) => each.name ?? each)),
  );

  it('ranks another word in a name above the very word in a memo', () => {
    const things = [{ name: 'Batteries', memo: 'for the flashlight' }, 'Torch'];
    expect(resultsOf(answerIn(things, 'flashlight'))).toEqual(['Torch', 'Batteries']);
  });

  it.each([
    ['batter', 'needs a charger', 'takes a battery'],
    ['flashl', 'has the torch', 'has the flashlight'],
  ])('ranks the memo that has %s as typed above one with another word', (query, other, typed) => {
    const things = [
      { name: 'Bag', memo: other },
      { name: 'Remote', memo: typed },
    ];
    expect(resultsOf(answerIn(things, query))).toEqual(['Remote', 'Bag']);
  });

  it.each([
    ['flashlight', 'Torch', 'Also called flashlight'],
    ['vacuum', 'Dyson V8', 'A brand of vacuum'],
    ['tools', 'Hammer', 'Counts as tools'],
    ['headache', 'Aspirin', 'For “headache”'],
    ['attic', { name: 'Skis', space: 'Loft' }, 'Loft is also called attic'],
    ['flashlihgt', 'Torch', 'Also called flashlight'],
    ['torch', 'Red torch', undefined],
    ['flashlight', { name: 'Bag', memo: 'has the torch' }, 'Memo: another word for flashlight'],
    ['flashl', { name: 'Bag', memo: 'has the torch' }, 'Memo: another word for flashlight'],
    ['batter', { name: 'Remote', memo: 'takes a battery' }, undefined],
    ['batterie', { name: 'Remote', memo: 'takes a battery' }, undefined],
    ['scisors', { name: 'Bag', memo: 'has the scissors' }, undefined],
    ['box #4', { name: 'Skis', container: 'Box 4' }, undefined],
    ['scisors', 'Scissors', undefined],
  ])('says why %s finds %j', (query, thing, reason) => {
    const { items, reasonFor } = answerIn([thing], query);
    expect(items.map(reasonFor)).toEqual([reason]);
  });

  it.each([
    ['sweeping', 'Dustpan'],
    ['sharpen pencils', 'Sharpener'],
    ['dehumidifier', 'Dehumid'],
    ['school bag', 'JanSport backpack'],
  ])('offers what is close to %s', (query, name) => {
    const { close, items } = answerIn([name, 'Other'], query);
    expect([close, namesOf(items)]).toEqual([true, [name]]);
  });

  it.each([
    ['air fryer', ['Deep fryer'], ['Air mattress']],
    ['ironing board', [], ['Chopping boards']],
    ['dog food', [], ['Cumin']],
    ['sewing machine', ['Sewing kit'], []],
    ['chopping board', ['Maple board'], []],
  ])('offers nothing for %s that is surely something else', (query, close, others) =>
    expect(namesOf(answerIn([...others, ...close], query).items)).toEqual(close),
  );

  it('offers the items with the most telling words when none has them all', () => {
    const answer = answerIn(['Spare bulbs', 'Boat paint', 'Spare shed key'], 'spare boat key');
    expect([answer.close, namesOf(answer.items)]).toEqual([true, ['Spare shed key']]);
  });
});

describe('places', () => {
  const things = [
    { name: 'Storage bags', space: 'Kitchen' },
    { name: 'Box cutter 18mm', space: 'Kitchen' },
    { name: 'Cereal box 12 pack', space: 'Kitchen' },
    { name: 'Albums', space: 'Storage', container: 'Blue box 12' },
    { name: 'Skis', space: 'Storage', container: 'Blue box 1' },
  ];

  it.each([
    ['storage', ['Storage'], ['Albums', 'Skis', 'Storage bags']],
    ['box one', ['Blue box 1'], ['Skis']],
    ['box twelve', ['Blue box 12'], ['Albums', 'Cereal box 12 pack']],
    ['box 1', ['Blue box 1'], ['Skis', 'Albums', 'Box cutter 18mm', 'Cereal box 12 pack']],
  ])('%s leads with the place and what is in it', (query, places, items) => {
    const answer = answerIn(things, query);
    expect([namesOf(answer.places), namesOf(answer.items)]).toEqual([places, items]);
  });
});

it('reads a repeated word once, and only the start of a very long query', () => {
  expect(readQuery('bolt '.repeat(2000)).words).toHaveLength(1);
  expect(readQuery(Array.from({ length: 2000 }, (_, n) => `w${n}`).join(' ')).words).toHaveLength(16);
});
