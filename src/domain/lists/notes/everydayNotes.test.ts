import { expect, it } from 'vitest';

import { savedAs } from '../../../../tests/support/lists';

const inPlace = (place, ...names) => names.map((name) => `${place}: ${name}`);

it.each([
  [
    'bare parts of a room',
    'Kitchen\nTop drawer\nTape\nUnder the sink\nBleach',
    ['Kitchen/Top drawer: Tape', 'Kitchen/Under the sink: Bleach'],
  ],
  [
    'titles that sound like places',
    'Under the Dome\nBehind Her Eyes',
    inPlace('Storage', 'Under the Dome', 'Behind Her Eyes'),
  ],
  [
    'a freezer above its drawers',
    'Freezer\nTop drawer:\nPeas\nBottom drawer:\nCod',
    ['Storage/Freezer › Top drawer: Peas', 'Storage/Freezer › Bottom drawer: Cod'],
  ],
  [
    'paragraphs all in capitals',
    'RED TOOL CHEST\nMALLET\nSAW\n\nPEGBOARD\nRAKE\n\nSHELF\nOIL',
    [...inPlace('Storage/Red tool chest', 'MALLET', 'SAW'), 'Storage/Pegboard: RAKE', 'Storage/Shelf: OIL'],
  ],
  [
    'boxes with no colon',
    'Box 1 hats, maps, pens\nBox 2 pans, lids',
    [...inPlace('Storage/Box 1', 'hats', 'maps', 'pens'), ...inPlace('Storage/Box 2', 'pans', 'lids')],
  ],
  [
    'boxes that are only numbered',
    '#1 hats, maps\n#2 pans, mugs\n#3 atlas',
    [
      ...inPlace('Storage/Box #1', 'hats', 'maps'),
      ...inPlace('Storage/Box #2', 'pans', 'mugs'),
      'Storage/Box #3: atlas',
    ],
  ],
  ['numbers that are sizes', '#2 pencils\n#10 envelopes', inPlace('Storage', '#2 pencils', '#10 envelopes')],
  ['a room between a box and its things', 'Box 1: Den - hats, maps', inPlace('Den/Box 1 - Den', 'hats', 'maps')],
  ['a numbered bag', 'Vacuum bag 1 - duvet, quilt', inPlace('Storage/Vacuum bag 1', 'duvet', 'quilt')],
  [
    'things that are in no box',
    'trunk - boots, parka\n\nloose - fan, rug',
    [...inPlace('Storage/trunk', 'boots', 'parka'), ...inPlace('Storage', 'fan', 'rug')],
  ],
  [
    'a room’s things as a sentence',
    'Attic – wing chair, piano, 2 end tables, mantel clock, old rug.',
    inPlace('Attic', 'wing chair', 'piano', 'end tables ×2', 'mantel clock', 'old rug'),
  ],
  ['a room’s two things above a remark', 'Shed - rake, tent\nthank you!', inPlace('Shed', 'rake', 'tent')],
  [
    'a letter',
    'Subject: Our move\n\nHello both,\n\nShed:\nSaw\n\nPlease ring before noon.\n\nBest regards\nThe tenants',
    ['Shed: Saw'],
  ],
  [
    'names that open like greetings',
    'Hello Kitty mug\nThank you cards',
    inPlace('Storage', 'Hello Kitty mug', 'Thank you cards'),
  ],
  ['a title that mentions things', 'Baby stuff for next time\n\nAttic\nCot', ['Attic: Cot']],
  ['a title with a picture', '🏠 What we have\n\nAttic:\n* Cot', ['Attic: Cot']],
  [
    'a counted thing before the first heading',
    '2 long red garden hoses\n\nAttic:\nCot',
    ['Storage: long red garden hoses ×2', 'Attic: Cot'],
  ],
  ['a last box with nothing in it yet', 'Box 1:\nHat\nBox 2:', ['Storage/Box 1: Hat']],
  [
    'a room after the word “inventory”',
    '# Inventory: Kitchen\n- Pan\n# Pantry stock\n- Rice',
    ['Kitchen: Pan', 'Pantry: Rice'],
  ],
  ['links by reference', '- [Red tent][shop-1] x2', ['Storage: Red tent ×2']],
  [
    'a paragraph beneath a bullet',
    '* Acme phone\n\n    Smallest phone on sale.',
    ['Storage: Acme phone {Smallest phone on sale.}'],
  ],
  ['a line that announces the list', 'Here’s my list\n1. Saw', ['Storage: Saw']],
  [
    'a bare count after each thing',
    'Lounge\nSofa 1\nArmchairs 2\nMugs 8\nKettle 1\nLamps 3\nBedroom 2\nPillows 4',
    [...inPlace('Living room', 'Sofa', 'Armchairs ×2', 'Mugs ×8', 'Kettle', 'Lamps ×3'), 'Bedroom 2: Pillows ×4'],
  ],
  [
    'models that end in numbers',
    'iPhone 12\nHalo 3\nPixel 7\nKindle 4\nMugs 6',
    inPlace('Storage', 'iPhone 12', 'Halo 3', 'Pixel 7', 'Kindle 4', 'Mugs 6'),
  ],
  [
    'a singular among counted lines',
    '3 roasts\n2 chickens\n1 turkey\n4 backstrap\n6 drawer dresser',
    inPlace('Storage', 'roasts ×3', 'chickens ×2', 'turkey', 'backstrap ×4', '6 drawer dresser'),
  ],
  [
    'amounts after a name',
    'Skis 2 pairs\nBuckets - 3 nos\nWine rack 12 bottles',
    inPlace('Storage', 'Skis ×2 {Quantity: 2 pairs}', 'Buckets ×3', 'Wine rack 12 bottles'),
  ],
  [
    'prices',
    'Saw - $40\n2 x Mops (£5 each)\n$5 bills',
    inPlace('Storage', 'Saw {$40}', 'Mops ×2 {£5 each}', '$5 bills'),
  ],
  ['two things, one counted', 'Towels (4), bath mat', inPlace('Storage', 'Towels ×4', 'bath mat')],
  [
    'two things among longer lines',
    'Shed:\nrakes, hoes, spades\nmower, step ladder\nsaws, files, clamps',
    inPlace('Shed', 'rakes', 'hoes', 'spades', 'mower', 'step ladder', 'saws', 'files', 'clamps'),
  ],
  [
    'slashes',
    '- pens/tape/glue\n- Hat/scarf/glove set\n- Washer/dryer',
    inPlace('Storage', 'pens', 'tape', 'glue', 'Hat/scarf/glove set', 'Washer/dryer'),
  ],
  [
    'sentences that say where things are',
    'The deeds and my watch are in the desk in the study.\nIn the attic there is a cot and two lamps.\nThe shed has the mower.',
    [...inPlace('Study/Desk', 'deeds', 'watch'), ...inPlace('Attic', 'cot', 'lamps ×2'), 'Shed: mower'],
  ],
  [
    'a thing’s specifications',
    '- Acme lathe\n  - Travel: 17 in\n  - Phase II QCTP\n  - Bought in 2019\n- Hat',
    ['Storage: Acme lathe {Travel: 17 in\nPhase II QCTP\nBought in 2019}', 'Storage: Hat'],
  ],
  [
    'advice in bullets',
    '## Shed\n- Saw\n## Care\n- Blades should be oiled.\n- Gloves must fit.\n- Go slowly.',
    ['Shed: Saw'],
  ],
  [
    'many boxes that are only numbered',
    Array.from({ length: 9 }, (_, at) => `#${at + 1} hats, maps, pens`).join('\n'),
    Array.from({ length: 9 }, (_, at) => inPlace(`Storage/Box #${at + 1}`, 'hats', 'maps', 'pens')).flat(),
  ],
  ['a spot by its landmark', 'Top of wardrobe - hats, maps', inPlace('Storage/Top of wardrobe', 'hats', 'maps')],
  ['a cabinet by its landmark', 'Shed:\nCabinet over washer:\n- Oil', ['Shed/Cabinet over washer: Oil']],
  [
    'a bare laundry and cupboard',
    'Shed\nSaw\nLaundry\nMop\nLinen cupboard\nQuilt',
    ['Shed: Saw', 'Laundry: Mop', 'Laundry/Linen cupboard: Quilt'],
  ],
  ['loose things after a box', 'Box 1\n- Hat\nNot in boxes\n- Cot', ['Storage/Box 1: Hat', 'Storage: Cot']],
  [
    'a room’s first thing above boxes',
    'Attic\n\nFloor lamp\nRug\n\nBlue tote\nHat\n\nRed tote\nMap',
    ['Attic: Floor lamp', 'Attic: Rug', 'Attic/Blue tote: Hat', 'Attic/Red tote: Map'],
  ],
  ['a date beneath the title', 'Household inventory\nMarch 2026\n\nShed\nSaw', ['Shed: Saw']],
  [
    'one thing that says where it is',
    'Study:\nInk\nPassports - top drawer\nChina (in the hutch)',
    ['Study: Ink', 'Study/Top drawer: Passports', 'Study/Hutch: China'],
  ],
  ['reminders at the end', 'Shed:\nSaw\n\nCheck oil every June\nNeed new blades', ['Shed: Saw']],
  ['pairs counted in words', 'Two pairs of wool socks', ['Storage: pairs of wool socks ×2']],
  ['a title that says what the list is for', 'Stuff to take to college\n- Fan', ['Storage: Fan']],
  [
    'a title above things that say where they are',
    'Music gear\n\nAmp - attic\nCapo - deck box\nDrum - shed',
    ['Attic: Amp', 'Storage/Deck box: Capo', 'Shed: Drum'],
  ],
  [
    'bags with a remark',
    'Bag 1 age 2\nBibs\n\nBag 2 age 4\nHat',
    ['Storage/Bag 1 age 2: Bibs', 'Storage/Bag 2 age 4: Hat'],
  ],
  ['a bare closet', 'Shed\nSaw\nUpstairs closet\nQuilt', ['Shed: Saw', 'Upstairs/Upstairs closet: Quilt']],
  ['a spot above an appliance', 'Kitchen:\nAbove the oven:\nWok', ['Kitchen/Above the oven: Wok']],
  [
    'one more bin among bins',
    'Pink bin - dolls, hats\nBlue bin - pens, maps\nWhite bin - zorbs',
    [
      ...inPlace('Storage/Pink bin', 'dolls', 'hats'),
      ...inPlace('Storage/Blue bin', 'pens', 'maps'),
      'Storage/White bin: zorbs',
    ],
  ],
  [
    'rooms run together on one line',
    'Shed - saw, rake. Attic - fan, rug.',
    [...inPlace('Shed', 'saw', 'rake'), ...inPlace('Attic', 'fan', 'rug')],
  ],
])('reads %s', (_, text, saved) => expect(savedAs(text)).toEqual(saved));

it('reads paragraphs that open with a name in bold', () => {
  const remark = 'Bought on a whim years ago, and we have used it on nearly every trip that we took since.';
  const names = ['Acme Zorb', 'Reef sandals', 'Birddogs'];
  const text = names.map((name) => `**${name}** - ${remark}`).join('\n\n');
  expect(savedAs(text)).toEqual(names.map((name) => `Storage: ${name} {${remark}}`));
});

it.each([
  [
    'things that could hold the others',
    'Shed\n\nFreezer\nMower\n\nKitchen\n\nBread bin\nKettle',
    ['Shed: Freezer', 'Shed: Mower', 'Kitchen: Bread bin', 'Kitchen: Kettle'],
  ],
  [
    'bold headings with a remark',
    '**Box 1** – Toys\n- kite\n**Box 2** – Camping\n- tent\n**Box 3** – Books\n- atlas',
    ['Storage/Box 1 – Toys: kite', 'Storage/Box 2 – Camping: tent', 'Storage/Box 3 – Books: atlas'],
  ],
  [
    'boxes and models among bare counts',
    'Box 1\nMugs 8\nPlates 6\nBowls 4\nBox 2\nTowels 4\nSheets 2\niPhone 12',
    [
      ...inPlace('Storage/Box 1', 'Mugs ×8', 'Plates ×6', 'Bowls ×4'),
      ...inPlace('Storage/Box 2', 'Towels ×4', 'Sheets ×2', 'iPhone 12'),
    ],
  ],
  [
    'a counted thing’s sort',
    '- Batteries x4, AA\n- Glasses (6), wine',
    inPlace('Storage', 'Batteries ×4 {AA}', 'Glasses (6), wine'),
  ],
  [
    'a last name with “and”',
    'Box 1: peas, 2 chicken and leek pies',
    inPlace('Storage/Box 1', 'peas', 'chicken and leek pies ×2'),
  ],
  [
    'names with “and” in sentences',
    'The bike and car keys are in the shed\nSkis are in the attic\nSpare key is with a neighbor\nMaps are in the den',
    ['Shed: bike and car keys', 'Attic: Skis', 'Storage: Spare key is with a neighbor', 'Den: Maps'],
  ],
  [
    'things with sizes beneath a kit',
    '- Photo kit\n  - 64GB SD card\n  - 128GB SD card',
    inPlace('Storage/Photo kit', '64GB SD card', '128GB SD card'),
  ],
  [
    'a first thing above a box',
    'Christmas decorations\nBox 1: mugs',
    ['Storage: Christmas decorations', 'Storage/Box 1: mugs'],
  ],
  [
    'long names beneath a kit',
    '- Travel set\n  - USB C plug to Micro B socket adapter\n  - USB C plug to Mini B socket adapter',
    inPlace('Storage/Travel set', 'USB C plug to Micro B socket adapter', 'USB C plug to Mini B socket adapter'),
  ],
  ['a first heading with a purpose', 'Cables for the TV:\nHDMI', ['Storage/Cables for the TV: HDMI']],
  ['a room with a double space', 'Basement  storage\ntent\nShed\ndrill', ['Basement storage: tent', 'Shed: drill']],
])('keeps %s', (_, text, saved) => expect(savedAs(text)).toEqual(saved));

it.each([
  ['shoe sizes', ['Wellies 8', 'Trainers 9', 'Sandals 7', 'Slippers 8', 'Boots 10']],
  ['capacities', ['Wine cabinet 24 bottles', 'Toy organizer 12 bins']],
  ['slashes', ['Printer/scanner/copier', 'Crib/toddler bed/daybed']],
  ['cans and wills', ['Trash can with lid.', 'Gas can for the mower.', 'Last will and testament.']],
  ['values', ['Gift card $25', 'Gift card $50']],
  ['a state', ['The ladder is broken.', 'The drill is borrowed.']],
  ['thanks', ['Birthday', 'Thank you', 'Sympathy']],
  ['closets to own', ['Bed', 'IKEA closet', 'Lamp']],
])('leaves names with %s whole', (_, names) =>
  expect(savedAs(['Shed:', ...names].join('\n'))).toEqual(inPlace('Shed', ...names)),
);

it.each(['Toolbox', 'Jewellery box', 'Cooler', 'Shoebox', 'Pencil case'])(
  'lists what is in %j among plain lines',
  (label) =>
    expect(savedAs(`Garage:\nRake\n${label}: hammer, pliers\nBike`)).toEqual([
      'Garage: Rake',
      `Garage/${label}: hammer`,
      `Garage/${label}: pliers`,
      'Garage: Bike',
    ]),
);

it.each(['Need', 'We need', 'Buy'])('leaves out a last paragraph that opens with %j', (heading) =>
  expect(savedAs(`Fridge\neggs\nfeta\n\nFreezer\npeas\nbread\n\n${heading}\nonions\nrice`)).toEqual([
    'Refrigerator: eggs',
    'Refrigerator: feta',
    'Refrigerator/Freezer: peas',
    'Refrigerator/Freezer: bread',
  ]),
);

it.each([
  [
    '## Bags\n\n- 3 [Silva Dry Bag 6L](https://example.com/a)',
    'Storage/Bags: Silva Dry Bag 6L ×3 {https://example.com/a}',
  ],
  ['Pantry:\n- Rice\n\nCurrently out of stock (3 items)\nBeans, Flour, Sugar', 'Pantry: Rice'],
  ['Pantry:\nRice\n\nCopyright © 2008', 'Pantry: Rice'],
])('saves one item of the page %j', (text, saved) => expect(savedAs(text)).toEqual([saved]));

it.each([
  ['Shed:\nJars, quart ....... 24\nFilters 16x25x1 ... 4', ['Shed: Jars, quart ×24', 'Shed: Filters 16x25x1 ×4']],
  ['Shed:\nBox 1:\nSaw\nWithout box:\nSledge', ['Shed/Box 1: Saw', 'Shed: Sledge']],
  ['Shed:\nSaw\n\nBest,\nAunt', ['Shed: Saw']],
  [
    'couch\nmattress\n\ngrey tote\n- hats\n\nblack tote\n- maps',
    ['Storage: couch', 'Storage: mattress', 'Storage/grey tote: hats', 'Storage/black tote: maps'],
  ],
])('reads the note %j', (text, saved) => expect(savedAs(text)).toEqual(saved));

it.each([
  ['Laundry: iron, pegs\nBedroom wardrobe: coats, hats', 'Bedroom/Bedroom wardrobe: hats'],
  ['Box list\n\n1. Kitchen - mugs, pans, scales\n2. Study - printer, files, globe', 'Study/Box 2 - Study: globe'],
  ['Toy box list:\n1. Cars, trucks\n2. Dolls, teddies', 'Storage: Dolls, teddies'],
])('ends %j with %s', (text, saved) => expect(savedAs(text).at(-1)).toBe(saved));

it('leaves out whom a list was prepared for', () =>
  expect(savedAs('Contents\nPrepared for the insurers, March 2024\n\nShed:\nSaw')).toEqual(['Shed: Saw']));
