import { describe, expect, it } from 'vitest';

import { homeOf } from '../../../tests/support/homes';
import { groupBy } from '../records/recordLists';
import { lexicon } from '../vocabulary/lexicon';
import { suggestCategory } from './category';
import { completions } from './completions';
import { sameThings, thingKeyOf } from './ownItems';

function suggested(things, name, containerId = null) {
  const home = homeOf(things);
  const id = suggestCategory(home, name, containerId);
  return home.categories.find((category) => category.id === id)?.name;
}

describe('category suggestions', () => {
  it('go by the main noun', () => {
    expect(['eyebrow pencil', 'pencil case', 'pencil skirt'].map((name) => suggested([], name))).toEqual([
      'Cosmetics',
      'Stationery',
      undefined,
    ]);
  });

  it('put the user’s own choices first, for the name and for its kind', () => {
    const own = [{ name: 'Red pen', category: 'Household' }];
    expect([suggested(own, 'red pens '), suggested(own, 'Blue pen')]).toEqual(['Household', 'Household']);
  });

  it('do not carry a choice over to another sense of the noun', () => {
    expect(suggested([{ name: 'Eyebrow pencil', category: 'Cosmetics' }], 'Pencil')).toBe('Stationery');
  });

  it('follow the latest choice for a thing, under any of its names', () => {
    const torch = (category, updatedAt) => ({ name: 'Torch', category, updatedAt });
    const own = [
      torch('Kitchenware', '2026-01-01'),
      torch('Stationery', '2026-03-01'),
      torch('Kitchenware', '2026-02-01'),
    ];
    expect(suggested(own, 'Flashlight')).toBe('Stationery');
  });

  it('learn a sort of thing only when three quarters agree', () => {
    const pens = (...categories) => categories.map((category, at) => ({ name: `Pen ${at}`, category }));
    expect(suggested(pens('Household', 'Household', 'Household', 'Cosmetics'), 'Blue pen')).toBe('Household');
    expect(suggested(pens('Household', 'Household', 'Cosmetics'), 'Blue pen')).toBe('Stationery');
  });

  it('never name a deleted category', () => {
    expect(suggestCategory({ items: [], categories: [], containers: [] }, 'Stapler', null)).toBeNull();
  });
});

describe('a guess from a container', () => {
  const boxed = (category, ...names) => names.map((name) => ({ name, container: 'Box', category }));

  it('gives an unknown thing the category that three quarters of the others share', () => {
    const odd = boxed('Stationery', 'Pen');
    expect(suggested([...boxed('Household', 'Mop', 'Broom', 'Bleach'), ...odd], 'Zorblax', 'Box')).toBe('Household');
    expect(suggested([...boxed('Household', 'Mop', 'Broom'), ...odd], 'Zorblax', 'Box')).toBeUndefined();
    expect(suggested(boxed('Household', 'Quux', 'Blorp'), 'Zorblax', 'Box')).toBe('Household');
    expect(suggested(boxed('Household', 'Mop'), 'Zorblax', 'Box')).toBeUndefined();
  });

  it('never overrides a known thing', () => {
    const box = boxed('Household', 'Mop', 'Broom');
    expect(['Stapler', 'Guitar'].map((name) => suggested(box, name, 'Box'))).toEqual(['Stationery', undefined]);
  });

  it.each(['Passports', 'Guitar', 'Violin', 'Zorblax', 'Jumper'])('never makes %s Seasonal', (name) => {
    expect(suggested(boxed('Seasonal', 'Christmas lights', 'Ski gloves'), name, 'Box')).toBeUndefined();
  });

  it('gains no weight from earlier guesses', () => {
    const guessed = boxed('Household', 'Quux', 'Blorp', 'Fnord', 'Xyzzy');
    const chosen = [...boxed('Household', 'Mop', 'Broom'), ...boxed('Stationery', 'Pen')];
    expect(suggested([...chosen, ...guessed], 'Zorblax', 'Box')).toBeUndefined();
    expect(suggested([...boxed('Stationery', 'Plugh'), ...guessed], 'Zorblax', 'Box')).toBeUndefined();
  });

  it.each([
    ['Winter clothes', 'Jumper', 'Seasonal'],
    ['Winter clothes', 'Passports', undefined],
    ['Winter clothes', 'Guitar', undefined],
    ['Winter clothes', 'Zorblax', undefined],
    ['Christmas box', 'Candles', 'Seasonal'],
    ['Make-up bag', 'Zorblax', 'Cosmetics'],
    ['Make-up bag', 'Brush', 'Cosmetics'],
    ['Make-up bag', 'Stapler', 'Stationery'],
  ])('takes the name %s as a hint for %s', (container, name, category) => {
    expect(suggested([{ name: 'Other', container }], name, container)).toBe(category);
  });
});

describe('a renamed built-in', () => {
  function suggestedAfterRename(newName, held, name) {
    const home = homeOf(held.map((thing) => ({ name: thing, category: 'Cosmetics' })));
    const categories = home.categories.map((each) => (each.name === 'Cosmetics' ? { ...each, name: newName } : each));
    return categories.find(({ id }) => id === suggestCategory({ ...home, categories }, name, null))?.name;
  }

  it.each([
    ['Tools', ['Mascara'], 'Lipstick', undefined],
    ['Tools', [], 'Hammer', 'Tools'],
    ['Beauty', [], 'Lipstick', 'Beauty'],
    ['화장품', ['Mascara', 'Shampoo'], 'Lipstick', '화장품'],
    ['공구', ['Hammer', 'Drill'], 'Lipstick', undefined],
  ])('called %s and holding %j, for %s', (newName, held, name, category) => {
    expect(suggestedAfterRename(newName, held, name)).toBe(category);
  });
});

it('completes with the user’s own names first, each once', () => {
  const names = completions(homeOf(['Scented candles', 'Candles', 'candles']).items, 'cand');
  expect(names.slice(0, 2).map((name) => name.toLowerCase())).toEqual(['candles', 'scented candles']);
  expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(5);
});

it('completes with common things before short and rare ones', () => {
  expect(completions([], 'to')).toContain('Toothpaste');
  expect(completions([], 'to')).not.toContain('Togs');
  expect(completions([], 'ipa')).toContain('iPad');
});

it.each([
  ['Candles', 'candles '],
  ['Candles', 'Candle'],
  ['Fuses', 'fuse'],
  ['Torch', 'flashlights'],
  ['Mice', 'mouse'],
  ['Men’s ties', 'mens tie'],
  ['A/C remote', 'AC remote'],
  ['T-shirts', 'tshirt'],
  ['🧦', '🧦'],
])('knows %s when %j is typed', (name, typed) => {
  expect(sameThings(homeOf([name, 'Candle holder', '🧤']).items, typed)).toMatchObject([{ name }]);
});

it('finds the same things as comparing every name would', () => {
  const names = lexicon().everydayNames.flatMap(({ name }, at) => (at % 3 ? name : `Spare ${name}, red`));
  const { items } = homeOf([...names.slice(0, 4000), 'Red', 'Attic', 'Loft', '12']);
  const misses = [...groupBy(items, thingKeyOf).values()].flatMap((same) =>
    same.filter(({ name }) => sameThings(items, name).length !== same.length),
  );
  expect(misses.map(({ name }) => name)).toEqual([]);
});
