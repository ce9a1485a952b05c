import { describe, expect, it } from 'vitest';

import { WORD_LISTS } from '../../content/categoryWords';
import { phrasesOf } from '../../content/categoryWords/wordList';
import { fold, singular, wordsOf } from '../text/fold';
import { EVERYDAY_NAMES, guessBuiltIn, mainNoun } from './everydayWords';

const LISTED = WORD_LISTS.flatMap(([kind, list]) =>
  phrasesOf(`${list.names},${list.alsoKnown}`).map((phrase) => ({ phrase, kind })),
);

describe('the word lists', () => {
  it('list no phrase under two categories', () => {
    const kinds = new Map<string, string>();
    const clashes = LISTED.filter(({ phrase, kind }) => {
      const key = wordsOf(fold(phrase)).map(singular).join('');
      if (!kinds.has(key)) kinds.set(key, kind);
      return kinds.get(key) !== kind;
    });
    expect(clashes).toEqual([]);
  });

  it('give every phrase the category it is listed under', () => {
    const misses = LISTED.filter(({ phrase, kind }) => guessBuiltIn(phrase) !== (kind === 'clothing' ? 'none' : kind));
    expect(misses).toEqual([]);
  });

  it('offer at least 1,200 distinct, capitalized completions', () => {
    expect(EVERYDAY_NAMES.length).toBeGreaterThanOrEqual(1200);
    expect(new Set(EVERYDAY_NAMES.map(fold)).size).toBe(EVERYDAY_NAMES.length);
    expect(EVERYDAY_NAMES.filter((name) => !/^[A-Z\d][^\n]+$/.test(name))).toEqual([]);
  });
});

describe('guessBuiltIn', () => {
  const examples = (expected: ReturnType<typeof guessBuiltIn>, names: string[]) =>
    it.each(names)(`gives ${expected} for "%s"`, (name) => expect(guessBuiltIn(name)).toBe(expected));

  describe('follows the longest phrase that ends at the main noun', () => {
    examples('cosmetics', ['Brown eyebrow pencil', 'Gel nail polish']);
    examples('stationery', ['Blue pencil case', 'HB pencil']);
    examples('kitchenware', ["Grandma's tea set", 'Coffee mug']);
    examples('none', ['Black pencil skirt', 'Kitchen table']);
  });

  describe('reads names as people type them', () => {
    examples('seasonal', ['Scarf, wool, green', 'Lights (Christmas)', 'Boots for winter', 'Mittens light blue']);
    examples('household', ['Batteries (AA)', 'Box of candles', 'Stick on hooks', 'Bulbs E27 60 W', 'Torch in the car']);
    examples('kitchenware', ['Knife set', 'Mugs 2', 'Large, red mug', 'Set of 6 forks', 'Pan with glass lid']);
    examples('cosmetics', ['Lipstick red', 'tooth brush', 'TOOTHBRUSHES', 'Pencil, eyebrow', '2 in 1 shampoo']);
    examples('storageBox', ['Photos of the cat', 'Manual for blender', 'Camera manual']);
    examples('none', ['Charger for laptop', 'Jar of honey']);
  });

  describe('lets telling words decide', () => {
    examples('seasonal', ['Christmas village', 'Christmas mugs', 'Ski wax', 'Summer dresses']);
    examples('kitchenware', ['Kitchen gadgets', 'Blender attachments']);
    examples('cosmetics', ['Make up organizer', 'Brush for beard', 'Shampoo bottle', 'Winter moisturizer']);
    examples('household', ['Cleaning supplies']);
    examples('none', ['Christmas cake', 'Dog shampoo', 'Toy hammer']);
  });

  describe('suggests nothing when unsure', () => {
    examples(null, ['Brush', 'Case', 'Pad', 'Oil', 'Glasses', 'Blue box', 'Paper tiger', 'Box of', 'constructor']);
    examples(null, ['', ' ', '()', '12', '우산']);
  });
});

describe('mainNoun', () => {
  it.each([
    ['Red pens for school', 'pen'],
    ['Scarves, wool, green', 'scarf'],
    ['Box of candles', 'candle'],
    ['Knife set', 'knife'],
    ['Tooth brushes x2', 'toothbrush'],
    ['Warhammer miniatures (painted)', 'miniature'],
    ['Piñatas', 'pinata'],
    ['우산', fold('우산')],
    ['12', null],
    ['', null],
  ])('of "%s" is %s', (name, noun) => expect(mainNoun(name)).toBe(noun));
});
