import { describe, expect, it } from 'vitest';

import { fold } from '../text/fold';
import { isOfKind, readName, sameThingKey } from './readName';

describe('readName', () => {
  it.each([
    ['Red pens for school', 'pen'],
    ['Scarves, wool, green', 'scarf'],
    ['Box of candles', 'candle'],
    ['Spoon set', 'spoon'],
    ['10 in skillet', 'skillet'],
    ['iPhone 12 in case', 'iphone'],
    ['Jacket zipper', 'zipper'],
    ['Tooth brushes x2', 'toothbrush'],
    ['Zorblax widgets (painted)', 'widget'],
    ['Piñatas', 'pinata'],
    ['우산', fold('우산')],
    ['12', undefined],
    ['', undefined],
  ])('finds the main noun of "%s"', (name, noun) => expect(readName(name).head?.key).toBe(noun));

  it.each([
    ['Dyson V8', 'vacuum cleaner'],
    ['Dyson hair dryer', 'hair dryer'],
    ['Hair dryer Dyson', 'hair dryer'],
    ['Battery charger', 'battery charger'],
    ['Nurofen tablets', 'ibuprofen'],
    ['Batteries (AA)', 'AA batteries'],
    ['Oranges', 'oranges'],
    ['Lamp bedroom', 'lamp'],
    ['Coffee whizzer', undefined],
  ])('knows what "%s" is', (name, thing) => expect(readName(name).thing?.name).toBe(thing));

  it('knows rooms, seasons and kinds', () => {
    expect(readName('The loft').thing.role).toBe('room');
    expect(readName('Kids’ mittens').thing.season).toBe('winter');
    expect(['Cheddar', 'Cheese grater'].map((name) => isOfKind(readName(name), 'food'))).toEqual([true, false]);
    expect(isOfKind(readName('Blue crate 3'), 'storage box')).toBe(true);
    expect(isOfKind(readName('Camping mug'), 'camping gear')).toBe(true);
  });
});

describe('sameThingKey', () => {
  it.each([
    ['Torch', 'Flashlights'],
    ['Grey jumper', 'Sweater, gray'],
    ['Cheddar cheese', 'Cheddar'],
    ['Box of candles', 'Candles'],
    ['Batteries (AA)', 'AA battery'],
  ])('is equal for %s and %s', (a, b) => expect(sameThingKey(a)).toBe(sameThingKey(b)));

  it.each([
    ['AA batteries', 'AAA batteries'],
    ['Red scarf', 'Blue scarf'],
    ['Nurofen', 'Calpol'],
    ['Nike trainers', 'Adidas trainers'],
    ['Hook 1.5', 'Hook 15'],
    ['C++ book', 'C# book'],
    ['Key for shed', 'Key for garage'],
    ['🧦', '🧤'],
  ])('differs for %s and %s', (a, b) => expect(sameThingKey(a)).not.toBe(sameThingKey(b)));
});
