import { describe, expect, it } from 'vitest';

import { homeOf } from '../../../tests/support/homes';
import { suggestCategory } from './category';
import { completions } from './completions';
import { sameThings } from './ownItems';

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

  it('fall back on the category that a container’s items share', () => {
    const box = (...categories) =>
      categories.map((category, at) => ({ name: `Thing${at}`, container: 'Box', category }));
    expect(suggested(box('Seasonal', 'Seasonal'), 'Zorblax', 'Box')).toBe('Seasonal');
    expect(suggested(box('Seasonal', 'Seasonal'), 'Stapler', 'Box')).toBe('Stationery');
    expect(suggested(box('Seasonal', 'Household'), 'Zorblax', 'Box')).toBeUndefined();
    expect(suggested(box('Seasonal'), 'Zorblax', 'Box')).toBeUndefined();
  });

  it('never name a deleted category', () => {
    expect(suggestCategory({ items: [], categories: [] }, 'Stapler', null)).toBeNull();
  });
});

it('completes with the user’s own names first, each once', () => {
  const names = completions(homeOf(['Scented candles', 'Candles', 'candles']).items, 'cand');
  expect(names.slice(0, 2).map((name) => name.toLowerCase())).toEqual(['candles', 'scented candles']);
  expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(5);
});

it.each([
  ['Candles', 'candles '],
  ['Candles', 'Candle'],
  ['Fuses', 'fuse'],
  ['Mice', 'mouse'],
  ['Men’s ties', 'mens tie'],
  ['A/C remote', 'AC remote'],
  ['T-shirts', 'tshirt'],
  ['🧦', '🧦'],
])('knows %s when %j is typed', (name, typed) => {
  expect(sameThings(homeOf([name, 'Candle holder', '🧤']).items, typed)).toMatchObject([{ name }]);
});
