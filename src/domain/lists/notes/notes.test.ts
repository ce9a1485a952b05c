import { expect, it } from 'vitest';

import CASES from '../../../../tests/fixtures/lists.json';
import { homeAfter, itemsOf, previewOf, savedAs } from '../../../../tests/support/lists';

it.each(CASES.lists)('reads the sample of $kind', ({ text, items, leftOut = [] }) => {
  const expected = items.map(({ memoHas = '', ...item }) => ({ ...item, memo: expect.stringContaining(memoHas) }));
  expect(itemsOf(homeAfter(text))).toMatchObject(expected);
  expect(previewOf(text).leftOut.map((entry) => entry.text)).toEqual(expect.arrayContaining(leftOut));
});

it.each([
  [
    'bare rooms',
    'Kitchen\nPan\ngarage\nDrill\nTom’s room\nLego',
    ['Kitchen: Pan', 'garage: Drill', 'Tom’s room: Lego'],
  ],
  ['other names of spaces', 'Lounge:\nRug\nFridge:\nMilk', ['Living room: Rug', 'Refrigerator: Milk']],
  ['two rooms of one sort', 'Family room:\nRug\nLiving room:\nVase', ['Family room: Rug', 'Living room: Vase']],
  [
    'things that could be places',
    'Sofa\nFridge\nWardrobe\nDesk',
    ['Storage: Sofa', 'Storage: Fridge', 'Storage: Wardrobe', 'Storage: Desk'],
  ],
  ['boxes with nothing between', 'Box 1\nBox 2\nBox 3', ['Storage: Box 1', 'Storage: Box 2', 'Storage: Box 3']],
  ['bare boxes', 'Box 1\nPlates\nBox 2\nAtlas', ['Storage/Box 1: Plates', 'Storage/Box 2: Atlas']],
  [
    'boxes on one line each',
    'Box 1 - plates, mugs\nBox 2 - atlas',
    ['Storage/Box 1: plates', 'Storage/Box 1: mugs', 'Storage/Box 2: atlas'],
  ],
  [
    'a line of things under a box',
    'BOX 1\nplates, bowls, mugs\nBlue tote: hats',
    ['Storage/Box 1: plates', 'Storage/Box 1: bowls', 'Storage/Box 1: mugs', 'Storage/Blue tote: hats'],
  ],
  [
    'places with marks of their own',
    '1. Kitchen\n- Pan\n📦 Box 1\nPlates\n🚗 Garage\nOil',
    ['Kitchen: Pan', 'Kitchen/Box 1: Plates', 'Garage: Oil'],
  ],
  [
    'a paragraph that opens like the others',
    'Attic\nFan\n\nShed\nSaw\n\nFreezer\nPeas',
    ['Attic: Fan', 'Shed: Saw', 'Shed/Freezer: Peas'],
  ],
  ['a thing with its details', 'Drill: DeWalt 20V, with charger', ['Storage: Drill: DeWalt 20V, with charger']],
  [
    'a subtitle, struck-out lines and reminders',
    '# Trip list\nPacking list for May\n\n~~Kite~~\nTent\nTODO: Update this.\nand [here](a.pdf)',
    ['Storage: Tent'],
  ],
  [
    'a sentence after a name',
    '* **Laptop:** Desktops do not travel well.',
    ['Storage: Laptop {Desktops do not travel well.}'],
  ],
  ['rooms with one thing each', 'Attic: fan\nShed: saw\n\nTorch', ['Attic: fan', 'Shed: saw', 'Storage: Torch']],
  [
    'a long description with commas',
    'Winter coat, navy, silk scarf inside, brass buttons, cleaned last April',
    ['Storage: Winter coat {navy, silk scarf inside, brass buttons, cleaned last April}'],
  ],
  ['a box with a label', 'Box 3: Books\n- Atlas', ['Storage/Box 3: Books: Atlas']],
  ['paragraphs', 'Top drawer\nPens\n\nBlue bin\nHats', ['Storage/Top drawer: Pens', 'Storage/Blue bin: Hats']],
  ['a list all in capitals', 'GARAGE\nDRILL\nHAMMER', ['Garage: DRILL', 'Garage: HAMMER']],
  [
    'capitals over and in a list',
    'TOOLS\nSaw\nHDMI CABLE\nTorch',
    ['Storage/Tools: Saw', 'Storage/Tools: HDMI CABLE', 'Storage/Tools: Torch'],
  ],
  ['bold and underlined headings', 'Attic\n=====\n**Decorations**\nTinsel', ['Attic/Decorations: Tinsel']],
  [
    'nested bullets',
    '- Garage\n  - Shelf\n    - Bin 2\n      - Hinges\n    - Oil\n  - Bike\n- Torch',
    ['Garage/Shelf › Bin 2: Hinges', 'Garage/Shelf: Oil', 'Garage: Bike', 'Storage: Torch'],
  ],
  ['tabs as indentation', 'Garage\n\tShelf\n\t\tOil\n\tBike', ['Garage/Shelf: Oil', 'Garage: Bike']],
  ['a path in a heading', 'Garage > Shelf:\nOil\nBin 2:\nHinges', ['Garage/Shelf: Oil', 'Garage/Bin 2: Hinges']],
  ['a part of a room', 'KITCHEN\nUnder the sink:\n- Bleach', ['Kitchen/Under the sink: Bleach']],
  [
    'a wider heading after a room',
    '# House\n## Attic\n- Fan\n# Camping\n- Tent',
    ['Attic: Fan', 'Storage/Camping: Tent'],
  ],
  ['a title that names a room', '# Kitchen inventory\n- Pan', ['Kitchen: Pan']],
  ['a title over items', 'Packing list\n\nTent\nTorch', ['Storage: Tent', 'Storage: Torch']],
  ['a first item that is a list', 'Shopping list pad\nTorch', ['Storage: Shopping list pad', 'Storage: Torch']],
  ['an item before the first heading', 'Torch\n\nKitchen:\nPan', ['Storage: Torch', 'Kitchen: Pan']],
  ['a title over boxes', 'MOVING BOXES\nBox 1:\n- Atlas', ['Storage/Box 1: Atlas']],
  [
    'a topic with its things',
    'Toiletries: soap, 2 x razors\nTorch',
    ['Storage/Toiletries: soap', 'Storage/Toiletries: razors ×2', 'Storage: Torch'],
  ],
  ['numbers that count the lines', '(1) Tape\n(2) Pens\n(3) Mugs', ['Storage: Tape', 'Storage: Pens', 'Storage: Mugs']],
  [
    'tips, links, dates and HTML',
    'Last updated: 2026-08-16\n[Back](index.md)\n<br>\n<!--\nold\n-->\n## Bag\n- Comb\n## Tips\n- Pack light',
    ['Storage/Bag: Comb'],
  ],
  ['a chat', '[12/03/2024, 18:02:11] A: *Garage*\n3/12/24, 6:03 PM - B: Saw', ['Garage: Saw']],
  ['an outliner', '- ## Tins\n- [x ] Tuna (8)\n- [ ] [Add others]\n\\newpage', ['Storage/Tins: Tuna ×8']],
  ['a lettered outline', 'II. Attic\nA.\tFan\nJ. Crew hat\nPage 1 of 2', ['Attic: Fan', 'Attic: J. Crew hat']],
  ['bare topics', 'Clothes\nHat\n\nMisc\nComb', ['Storage/Clothes: Hat', 'Storage/Misc: Comb']],
  ['one topic among things', 'My list\n\nShoes\nHat', ['Storage: Shoes', 'Storage: Hat']],
  ['furniture that opens paragraphs', 'Sofa\nTV\n\nBed', ['Storage: Sofa', 'Storage: TV', 'Storage: Bed']],
  ['spacing', '# A\n# B\n\n# Attic\nFan\n\nTrunks\nHat', ['Attic: Fan', 'Attic: Trunks', 'Attic: Hat']],
  ['a bare path and a labelled room', 'Kitchen > Drawer\nPan\nRoom: Attic\nFan', ['Kitchen/Drawer: Pan', 'Attic: Fan']],
  ['a room in full-width letters', 'Ｋｉｔｃｈｅｎ:\nPan\nKitchen:\nPot', ['Kitchen: Pan', 'Kitchen: Pot']],
  ['things that end like a room', '## Tools & utilities\n- Saw', ['Storage/Tools & utilities: Saw']],
  ['another bullet one space in', '- Camping\n + Tent\n- Mop', ['Storage/Camping: Tent', 'Storage: Mop']],
  ['details', '1. Hat\n   - Quantity: 2\n   - Owner: me\n2. Mop', ['Storage: Hat ×2 {Owner: me}', 'Storage: Mop']],
  ['a heading with only details', '### Saw\n- Brand: X\n- Room: Shed', ['Shed: Saw {Brand: X\nRoom: Shed}']],
  ['a box’s label', 'Box 1\nRoom: Attic\nContents: hats, maps', ['Attic/Box 1: hats', 'Attic/Box 1: maps']],
  ['a box and its room', 'Box 1 - Den - hats, maps', ['Den/Box 1 - Den: hats', 'Den/Box 1 - Den: maps']],
  ['items after an aside', '## Notes\n- Pack light\n## Items\n- Tent', ['Storage: Tent']],
  ['things counted off', 'Attic\nfan, hats and maps\nRug,', ['Attic: fan', 'Attic: hats', 'Attic: maps', 'Attic: Rug']],
  ['the subheadings of an aside', '## Bag\n- Comb\n## Important notes\n### Weather\n- Hot days', ['Storage/Bag: Comb']],
  ['remarks', '- Saw\n  - needs a blade\n- Hat\n  - Acme', ['Storage: Saw {needs a blade}', 'Storage: Hat {Acme}']],
  ['things beneath a counted thing', '- Tent (x2)\n  - Pegs', ['Storage: Tent ×2', 'Storage: Pegs']],
  ['a room in a box', 'Box 1\nOffice: pens\n\nAttic: fan', ['Storage/Box 1 › Office: pens', 'Attic: fan']],
  [
    'a thing above what goes with it',
    '- Laptop\n  - charger\n  - mouse\n- Hat',
    ['Storage: Laptop', 'Storage/Laptop: charger', 'Storage/Laptop: mouse', 'Storage: Hat'],
  ],
  ['a thing after a box', 'Shed:\nBin:\nSaw\nTent:\nMallet', ['Shed/Bin: Saw', 'Shed: Tent', 'Shed/Tent: Mallet']],
  ['a thing above its own name', '- Laptop\n  - MacBook', ['Storage/Laptop: MacBook']],
  ['a subject', '## Water\n- Flask\n## Tents\n- Mallet', ['Storage/Water: Flask', 'Storage/Tents: Mallet']],
  ['a caption', '| ![](a.jpg) |\n|-|\n| Our shed |\n\nShed:\n- Saw', ['Shed: Saw']],
  ['an HTML list', '<li><a href="/">Home</a></li>\n<li>Saw</li>', ['Storage: Saw']],
  [
    'an HTML table',
    '<h2>Shed</h2>\n<table>\n<tr><td>Saw, old</td></tr>\n<tr><td>3x hats</td></tr>\n</table>',
    ['Shed: Saw, old', 'Shed: hats ×3'],
  ],
  ['an HTML header', '<tr><th>Qty</th><th>Item</th></tr>\n<tr><td>2</td><td>Saw</td></tr>', ['Storage: Saw ×2']],
  ['hashes on both sides', '###Shed###\n- Saw', ['Shed: Saw']],
  [
    'commas with no spaces',
    'soda,zorb,sugar,bread',
    ['soda', 'zorb', 'sugar', 'bread'].map((name) => `Storage: ${name}`),
  ],
  ['a sum', '- Tent\n\n200+15= 215', ['Storage: Tent']],
  ['tallies', '- Tent\n\n**total cost $62, sold**\n\n**Number of things:** 62', ['Storage: Tent']],
  [
    'the insides of a computer',
    '- Laptop\n  - 2.6 GHz Intel i5\n  - 500 GB hard disk\n- Hat',
    ['Storage: Laptop {2.6 GHz Intel i5\n500 GB hard disk}', 'Storage: Hat'],
  ],
  ['semicolons', 'Ski: hat, red; map; wax', ['Storage/Ski: hat, red', 'Storage/Ski: map', 'Storage/Ski: wax']],
  ['run-on names', 'Shed: maps, etc, tin with nuts and pins', ['Shed: maps, etc', 'Shed: tin with nuts and pins']],
  ['headed prose', '# Shed\n### We do not go out of the house in the rain if we can help it.\n- Hat', ['Shed: Hat']],
  [
    'a room among subheadings',
    '## Kitchen\n### Pantry\n- Rice\n### Cooking\n- Wok',
    ['Pantry: Rice', 'Kitchen/Cooking: Wok'],
  ],
  [
    'a sentence that leads on',
    'Work:\n- Shirt\n\nHere is what we take if it is wet:\n- Parka',
    ['Storage/Work: Shirt', 'Storage: Parka'],
  ],
  ['a lead-in', '## Bag\nIn case the rest goes missing:\n- Socks', ['Storage/Bag: Socks']],
  ['a remark under a heading', '### Red box\n(heavy)\n- Atlas', ['Storage/Red box: Atlas']],
  ['tasks', '## Bag\n- Passport\n## Before leaving\n- Water plants', ['Storage/Bag: Passport']],
  [
    'spaced front matter, a footnote and a note',
    '---\n\nlayout: page\n---\n- Lamp <sup><a href="#1">1</a></sup>\n\n*Copy this list per trip*',
    ['Storage: Lamp'],
  ],
  ['a short sentence after a name', '- Straw hat - For the beach.', ['Storage: Straw hat {For the beach.}']],
  ['a sentence under a box', 'Box 1\n\nThis is what we have put in it so far:\n- hats', ['Storage/Box 1: hats']],
  [
    'one-space indents',
    'Papers\n visa\n will\nWash bag\n soap',
    ['Storage/Papers: visa', 'Storage/Papers: will', 'Storage/Wash bag: soap'],
  ],
  ['a space before all lines but the first', 'Hat\n Mop\n Saw', ['Storage: Hat', 'Storage: Mop', 'Storage: Saw']],
  [
    'a drawn tree',
    '├─TOP POCKET\n│ Map\n├─SIDE POCKET\n│ Flask',
    ['Storage/Top pocket: Map', 'Storage/Side pocket: Flask'],
  ],
  ['a kit', 'Sewing kit: needles, thread', ['Storage/Sewing kit: needles', 'Storage/Sewing kit: thread']],
  ['JSON front matter', '---\n{\n"title": "Tools"\n}\n---\n- Saw', ['Storage: Saw']],
  ['an anchor', '## Tools {#tools}\n- Saw', ['Storage/Tools: Saw']],
  ['comments', '# Keep this file current.\n# Hashed lines are skipped.\nRice', ['Storage: Rice']],
  ['a heading that lists its topics', '## Shed: oils, paints\n- Primer', ['Shed/oils, paints: Primer']],
  ['a box with nothing in it', 'Box 4:\n(empty)\nBox 5:\nEmpty jars\n...', ['Storage/Box 5: Empty jars']],
  ['what is still to buy', 'Shed\n- Saw\n\nTo buy (soon)\n- Nails', ['Shed: Saw']],
  ['a shopping list and nothing else', 'Shopping list:\n- Nails', ['Storage: Nails']],
  [
    'headings with a blank line beneath',
    'Dry goods\n\nRice\nOats\n\nOils and sauces\n\nTahini\nPesto',
    ['Dry goods: Rice', 'Dry goods: Oats', 'Oils and sauces: Tahini', 'Oils and sauces: Pesto'].map(
      (each) => `Storage/${each}`,
    ),
  ],
  [
    'things with a blank line beneath',
    'Mop\n\nSaw\nHat\n\nFan\n\nRug\nPan',
    ['Mop', 'Saw', 'Hat', 'Fan', 'Rug', 'Pan'].map((name) => `Storage: ${name}`),
  ],
  [
    'a label before each line’s things',
    'Carbs: bread, oats, zorb\nCold: milk, butter',
    ['Carbs: bread', 'Carbs: oats', 'Carbs: zorb', 'Cold: milk', 'Cold: butter'].map((each) => `Storage/${each}`),
  ],
  ['a topic level with a room', '## Shed\n- Saw\n## Clothes\n- Hat', ['Shed: Saw', 'Storage/Clothes: Hat']],
  ['the same by indents', 'Shed\n  Saw\nClothes\n  Hat', ['Shed: Saw', 'Storage/Clothes: Hat']],
  ['a drawer level with a room', '## Shed\n- Saw\n## Top drawer\n- Oil', ['Shed: Saw', 'Shed/Top drawer: Oil']],
  ['a topic after a room, with no levels', 'Shed:\nSaw\nPaints:\nPrimer', ['Shed: Saw', 'Shed/Paints: Primer']],
  [
    'a room with nothing but topics',
    '## Shed\n## Tools\n- Saw\n## Paints\n- Primer',
    ['Shed/Tools: Saw', 'Shed/Paints: Primer'],
  ],
  [
    'subjects that end like a room',
    '## Food storage\n- Jar\n## Utilities\n- Tape',
    ['Storage/Food storage: Jar', 'Storage/Utilities: Tape'],
  ],
  ['things after one bullet', '- pans (2), grater, peeler', ['Storage: pans ×2', 'Storage: grater', 'Storage: peeler']],
  [
    'a thing with its sort',
    '- Batteries, hearing aids\n- Charger, laptop',
    ['Storage: Batteries, hearing aids', 'Storage: Charger, laptop'],
  ],
  ['a count of each', '- plates and mugs (6 of each)', ['Storage: plates ×6', 'Storage: mugs ×6']],
  [
    'a maker and a description',
    '- Drill, Bosch, cordless\n- Scarf, wool, green',
    ['Storage: Drill, Bosch, cordless', 'Storage: Scarf, wool, green'],
  ],
  ['tags', '- Hat [cloth, sport, tent, ski]', ['Storage: Hat [cloth, sport, tent, ski]']],
  [
    'a label and its description',
    '- Shorts: running shorts, gray, small\n- Belt: Acme belt, iron buckle',
    ['Storage: Shorts: running shorts, gray, small', 'Storage: Belt: Acme belt, iron buckle'],
  ],
  [
    'a topic’s line inside a box',
    'Tub:\nSpices: cumin, paprika\nRice',
    ['Storage/Tub › Spices: cumin', 'Storage/Tub › Spices: paprika', 'Storage/Tub: Rice'],
  ],
  ['a heading with a verb', 'Keep in the car for winter:\n- Shovel', ['Storage/Keep in the car for winter: Shovel']],
  [
    'short sentences around bullets',
    '## Tub\n\nAssume all frozen.\n\n- Peas\n- Cod\n- Ham\n\nEnjoy!',
    ['Storage/Tub: Peas', 'Storage/Tub: Cod', 'Storage/Tub: Ham'],
  ],
  ['a collection’s title', '# Pen collection\n- Biro', ['Storage: Biro']],
  [
    'a bag that opens a section',
    'Misc\n----\nbag\npad\n\nShed\n----\nSaw',
    ['Storage/Misc: bag', 'Storage/Misc: pad', 'Shed: Saw'],
  ],
  [
    'records',
    'Item: Saw\nLocation: Shed\n\nItem: Pen\nQty: 2',
    ['Shed: Saw {Location: Shed}', 'Storage: Pen ×2 {Qty: 2}'],
  ],
  ['a drawer beneath a thing', '- Pen\n  - Location: Top drawer', ['Storage/Top drawer: Pen {Location: Top drawer}']],
  ['a room with two names', '## Hall/Lobby\n- Mat', ['Entrance: Mat']],
  ['a room in a room', '## Kitchen/Pantry\n- Rice', ['Kitchen/Pantry: Rice']],
  ['counted cupboards', '- 3 cupboards\n  - Iron', ['Storage/3 cupboards: Iron']],
  [
    'a last thing after “and”',
    'Box 1: quilt, blanket & 4 pillows',
    ['quilt', 'blanket', 'pillows ×4'].map((name) => `Storage/Box 1: ${name}`),
  ],
  [
    'one thing with “and” in it',
    'Box 1: jug, salt and pepper set',
    ['Storage/Box 1: jug', 'Storage/Box 1: salt and pepper set'],
  ],
  ['a heading about the note', '## Overview\n- Saw\n## Shed\n- Oil', ['Storage: Saw', 'Shed: Oil']],
  ['a stray line among bullets', `${'- Hat\n'.repeat(12)}\nBudget: about forty`, Array(12).fill('Storage: Hat')],
  [
    'bare rooms with other senses',
    'Hall\nMat\nLounge\nRug\nGarden\nHoe\nHalls',
    ['Entrance: Mat', 'Living room: Rug', 'Garden: Hoe', 'Garden: Halls'],
  ],
  [
    'a room with its floor',
    '## Lower level - Gym\n- Mat\n## Bathroom - guest\n- Soap',
    ['Lower level Gym: Mat', 'Bathroom - guest: Soap'],
  ],
  ['tips that are things', '## Shed\n- Saw\n## Piping tips\n- Star', ['Shed: Saw', 'Storage/Piping tips: Star']],
  ['a detail before the quantity', '## Fuses\n- Rating: 5 A\n- Qty: 9', ['Storage: Fuses ×9 {Rating: 5 A\nQty: 9}']],
  [
    'a statement beneath a thing',
    '- Acme gin\n  - Gin is a spirit.\n  - It keeps well',
    ['Storage: Acme gin {Gin is a spirit.\nIt keeps well}'],
  ],
  ['a bold label above bullets', '**Bag: hats, maps**\n- Cap', ['Storage/Bag: hats, maps: Cap']],
  [
    'rooms above records',
    'Room: Attic\nItem: Fan\nQty: 2\nRoom: Shed\nItem: Saw\nQty: 3',
    ['Attic: Fan ×2 {Qty: 2}', 'Shed: Saw ×3 {Qty: 3}'],
  ],
  ['one record, with its box', 'Item: Saw\nRoom: Shed\nBox: 3', ['Shed/Box 3: Saw {Room: Shed\nBox: 3}']],
  ['brands counted off', 'Shed\nTylenol, Advil, Tums', ['Shed: Tylenol', 'Shed: Advil', 'Shed: Tums']],
  ['a thing among tasks', 'Bag:\nLock the door\nPrint tickets\nPassport', ['Storage/Bag: Passport']],
  ['a title like a task', 'Books:\nLearn to crochet', ['Storage/Books: Learn to crochet']],
  [
    'a sentence that leads on from plain lines',
    'Tub:\nSaw\nThese are what we keep out:\nPiano',
    ['Storage/Tub: Saw', 'Storage: Piano'],
  ],
  ['a record’s box before its room', 'Item: Saw\nBox: 3\nRoom: Shed', ['Shed/Box 3: Saw {Box: 3\nRoom: Shed}']],
  ['things with full stops under a thing', '## Tent\nPegs.\nMallet.', ['Storage/Tent: Pegs.', 'Storage/Tent: Mallet.']],
  ['a thing in brackets', '- Saw\n- (Drill)', ['Storage: Saw', 'Storage: (Drill)']],
  [
    'a thing above where it is',
    '## Shed\n### Hammer\n\nOn the left.\n### Saw\n\nIt hangs where we can see it.',
    ['Shed: Hammer {On the left.}', 'Shed: Saw {It hangs where we can see it.}'],
  ],
  [
    'a task among things',
    '- Tent\n- download offline maps\n- Charge the phone\n- Check valve\n- Wash bag\n- Get Out',
    ['Tent', 'Check valve', 'Wash bag', 'Get Out'].map((name) => `Storage: ${name}`),
  ],
  [
    'a section of tasks',
    'Bag:\nTent\nLast:\ncharge devices\nwash hair\nprep food\ncheck the weather',
    ['Storage/Bag: Tent'],
  ],
  [
    'what is no thing, or not there',
    '## Desk\n- Lamp\n## Apps\n- Maps\n## No longer owned\nOld ones:\n- Fan',
    ['Storage/Desk: Lamp'],
  ],
])('reads %s', (_, text, saved) => expect(savedAs(text)).toEqual(saved));

it('reads a note whose lines say where each thing is', () => {
  const cases = [
    ['Passports - top drawer in the study', 'Study/Top drawer: Passports'],
    ['Spare keys: kitchen drawer', 'Kitchen/Drawer: Spare keys'],
    ['Fairy lights are in the attic.', 'Attic: Fairy lights'],
    ['Tent → garage, top shelf', 'Garage/Top shelf: Tent'],
    ['Fuses x4 (Box 3)', 'Storage/Box 3: Fuses ×4'],
    ['Photos | lounge bookcase', 'Living room/Bookcase: Photos'],
    ['Peas - freezer', 'Storage/Freezer: Peas'],
    ['Radio - broken', 'Storage: Radio - broken'],
    ['Onions (bag)', 'Storage: Onions (bag)'],
    ['Jack in the box', 'Storage: Jack in the box'],
  ];
  expect(savedAs(cases.map(([line]) => line).join('\n'))).toEqual(cases.map(([, saved]) => saved));
});

it.each([
  ['under a heading', 'Box 1:\nRug (hall)\nLamp (study)\nTowels (bathroom)', 'Storage/Box 1: Towels (bathroom)'],
  ['among plain lines', 'Rug\nLamp\nTowels (bathroom)', 'Storage: Towels (bathroom)'],
])('leaves a room in the name %s', (_, text, last) => expect(savedAs(text).at(-1)).toBe(last));

it('finds no heading in the midst of a plain list', () => {
  const names = ['Mop', 'Saw', 'Hat', 'Fan', 'Rug', 'IKEA KALLAX', 'Pan', 'Total Gym', 'Tent'];
  expect(savedAs(names.join('\n'))).toEqual(names.map((name) => `Storage: ${name}`));
});

it('reads many empty headings that name things as items', () => {
  const names = ['Kettle', 'Wok', 'Zorb', 'Grater', 'Spatula', 'Colander', 'Ladle'];
  expect(savedAs(['# Kitchen', ...names].join('\n## '))).toEqual(names.map((name) => `Kitchen: ${name}`));
});

it('keeps a place that is too long for a name in the memo', () => {
  const heading = 'The big blue box with the broken lid (from the old flat)';
  expect(savedAs(`${heading}:\nHat`)).toEqual([
    `Storage/The big blue box with the broken lid: Hat {Place: ${heading}}`,
  ]);
});

it.each([
  ['open like tasks', ['Test leads', 'Switch plates', 'Lock washers', 'Cut off saw', 'Call the Midwife']],
  ['have commas', ['Soup, leek and potato', 'Table, coffee, oak', 'Planes, Trains and Automobiles']],
  ['have numbers', ['Three wick candles', 'Two hundred envelopes', 'Jeans (32) blue']],
])('keeps the things that only %s', (_, names) =>
  expect(savedAs(['Shed:', ...names].join('\n- '))).toEqual(names.map((name) => `Shed: ${name}`)),
);

it.each(['Finished', 'Clothes that no longer fit', 'Pieces missing', 'Software'])('keeps what is under %j', (heading) =>
  expect(savedAs(`Tub:\nSaw\n${heading}:\nHat`).at(-1)).toBe(`Storage/${heading}: Hat`),
);
