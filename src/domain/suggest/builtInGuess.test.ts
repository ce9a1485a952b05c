import { describe, expect, it } from 'vitest';

import { readName } from '../vocabulary/readName';
import { guessBuiltIn } from './builtInGuess';

describe('guessBuiltIn', () => {
  const examples = (expected: ReturnType<typeof guessBuiltIn>, names: string[]) =>
    it.each(names)(`gives ${expected} for "%s"`, (name) => expect(guessBuiltIn(readName(name))).toBe(expected));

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

  describe('sees through scents, shades, sizes and counts, and knows brands', () => {
    examples('household', ['Dish soap lime zest', 'Large trash bags 30 gallon', 'Bath towels charcoal', 'Advil 200mg']);
    examples('cosmetics', ['Body lotion cocoa butter', 'Blush peach', 'Colgate Total', 'Dyson hair dryer']);
    examples('stationery', ['Printer paper 500 sheets', 'Sharpie fine point']);
    examples('none', ['Microwave popcorn', 'Coffee table', 'Cane sugar', 'Light mayonnaise', 'Grade AA eggs']);
    examples('kitchenware', ['Round containers & lids', 'Double zipper gallon storage bags']);
  });

  describe('suggests nothing when unsure', () => {
    examples(null, ['Brush', 'Case', 'Pad', 'Oil', 'Glasses', 'Blue box', 'Paper tiger', 'Box of', 'constructor']);
    examples(null, ['', ' ', '()', '12', '우산']);
  });
});
