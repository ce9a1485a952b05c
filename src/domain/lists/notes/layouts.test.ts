import { describe, expect, it } from 'vitest';

import { homeAfter, itemsOf, savedAs } from '../../../../tests/support/lists';

const OUTLINE = ['Kitchen/Drawer: Spoons', 'Kitchen/Drawer: Forks', 'Garage: Mower'];

it.each([
  ['decimal numbers', '1. Kitchen\n1.1 Drawer\n1.1.1 Spoons\n1.1.2 Forks\n2 Garage\n2.1 Mower'],
  ['Word’s numbers and letters', '1.\tKitchen\na.\tDrawer\ni.\tSpoons\nii.\tForks\n2.\tGarage\na.\tMower'],
  ['capital letters', 'A. Kitchen\n  1. Drawer\n    i) Spoons\n    ii) Forks\nB. Garage\n  1. Mower'],
  ['framed rooms', '*** Kitchen ***\nDrawer:\nSpoons\nForks\n~ Garage ~\nMower'],
  ['dashes after rooms', 'Kitchen -\nDrawer:\nSpoons\nForks\nGarage -\nMower'],
  ['a bare drawer', 'Kitchen\nDrawer\nSpoons\nForks\nGarage\nMower'],
  ['a path before each thing', 'Kitchen / Drawer / Spoons\nKitchen / Drawer / Forks\nGarage / Mower'],
  ['arrows before each thing', 'Kitchen -> Drawer -> Spoons, Forks\nGarage -> Mower'],
  ['an arrow after a label', 'KITCHEN\nDrawer -> Spoons, Forks\nGARAGE\nMower'],
  ['a hyphen hard on a label', 'KITCHEN\nDrawer- Spoons, Forks\nGARAGE\nMower'],
])('reads an outline with %s', (_, text) => expect(savedAs(text)).toEqual(OUTLINE));

it.each([
  [
    'a checklist whose rooms have boxes too',
    'Move\n☐ Kitchen\n☐ Kettle\n☐ Box 2\n☐ Mugs\n☑ Garage\n☐ Saw',
    ['Kitchen: Kettle', 'Kitchen/Box 2: Mugs', 'Garage: Saw'],
  ],
  [
    'fixtures among bare lines',
    'Garage\nWorkbench\ndrill\nclamps\nPegboard\nsaw\naxe',
    ['Garage/Workbench: drill', 'Garage/Workbench: clamps', 'Garage/Pegboard: saw', 'Garage/Pegboard: axe'],
  ],
  [
    'paragraphs that open with their kind',
    'Freezer\n\nBeef\nground beef\nroast beef\n\nChicken\nchicken thighs\nwhole chicken',
    ['Beef: ground beef', 'Beef: roast beef', 'Chicken: chicken thighs', 'Chicken: whole chicken'].map(
      (each) => `Storage/Freezer › ${each}`,
    ),
  ],
  [
    'positions as labels',
    'Shelf 1\nTop - paint, brushes\nBottom - tiles, grout',
    ['Top: paint', 'Top: brushes', 'Bottom: tiles', 'Bottom: grout'].map((each) => `Storage/Shelf 1 › ${each}`),
  ],
  [
    'a closet above its labelled shelves',
    'Linen closet\nTop shelf - towels, sheets\nFloor - mop, bucket',
    ['Top shelf: towels', 'Top shelf: sheets', 'Floor: mop', 'Floor: bucket'].map(
      (each) => `Storage/Linen closet › ${each}`,
    ),
  ],
  [
    'a dash after each box’s number',
    '#1 - tent, tarp\n#2 - pans, mugs',
    ['Storage/Box #1: tent', 'Storage/Box #1: tarp', 'Storage/Box #2: pans', 'Storage/Box #2: mugs'],
  ],
  ['what a box contains', '**Blue box**\n- Contains: saw, rake', ['Storage/Blue box: saw', 'Storage/Blue box: rake']],
  ['a date and time under a room', 'Shed\nJanuary 6, 2025\n10:15 AM\nRake', ['Shed: Rake']],
  ['a labelled room above a box', 'Room: Shed\nBox 3\nsaw', ['Shed/Box 3: saw']],
  [
    'a form for each box',
    'Box: 3\nRoom: Kitchen\nFragile: yes\nContents: plates, bowls\n\nBox: 4\nRoom: Shed\nContents: saw',
    ['Kitchen/Box 3: plates', 'Kitchen/Box 3: bowls', 'Shed/Box 4: saw'],
  ],
  [
    'numbered lines under a title about boxes',
    'Attic tubs\n\n4. hats, maps\n5. pans, mugs',
    ['Attic/Tub 4: hats', 'Attic/Tub 4: maps', 'Attic/Tub 5: pans', 'Attic/Tub 5: mugs'],
  ],
  [
    'boxes with words after their numbers',
    'Box 1\nhats\nBox 2\nmaps\nBox 3 Books\natlas',
    ['Storage/Box 1: hats', 'Storage/Box 2: maps', 'Storage/Box 3 Books: atlas'],
  ],
  [
    'pictures before rooms and one other place',
    '🍳 Kitchen\nWok\n\n🚗 Garage\nSaw\n\n📦 Keepsakes\nMedals',
    ['Kitchen: Wok', 'Garage: Saw', 'Garage/Keepsakes: Medals'],
  ],
  [
    'bare counts after some foods',
    'Flour\nBlack beans 6\nTuna 5\nSalt\nCorn 4\nSpaghetti 3\nOats\nPeaches 2',
    ['Flour', 'Black beans ×6', 'Tuna ×5', 'Salt', 'Corn ×4', 'Spaghetti ×3', 'Oats', 'Peaches ×2'].map(
      (name) => `Storage: ${name}`,
    ),
  ],
])('reads %s', (_, text, saved) => expect(savedAs(text)).toEqual(saved));

it.each([
  ['sizes that look like an outline', ['1.5 litre jug', '2.5 mm cable', '3.5 inch floppy disks']],
  ['weights that count up', ['1.1 kg mince', '1.2 kg chicken', '1.3 kg pork']],
  ['loose drawers among things', ['Lamp', 'Plastic drawers', 'Mirror', 'Rug']],
  ['shelves and a freezer among things', ['Shelves', 'Freezer', 'Bike', 'Ladder', 'Mower', 'Rake']],
  ['things that look like dates or forms', ['Rake', 'March 2020', '10-10-10', 'Signed baseball: Babe Ruth']],
  ['things named for where they go', ['Under the cabinet lights', 'Two door cabinet with shelves', 'Rug']],
  ['initials', ['A. A. Milne books', 'C. S. Lewis books']],
  ['a cupboard among furniture', ['Bed', 'Cupboard', 'Lamp', 'Mirror']],
  ['a bench and a freezer among tools', ['Workbench', 'Drill', 'Saw', 'Freezer', 'Bike', 'Mower']],
  ['numbers that tell things apart', ['Books 1', 'Books 2', 'Books 3', 'Toys 1', 'Toys 2', 'Clothes 1']],
  ['a hyphen that waits for its noun', ['two- and three-pin plugs']],
])('keeps %s whole', (_, names) =>
  expect(savedAs(['Shed', ...names].join('\n'))).toEqual(names.map((name) => `Shed: ${name}`)),
);

it.each([
  ['a last line set apart', 'Kettle\nToaster\n\nWinnie the Pooh mug'],
  ['things above one of their sorts', 'Flour\nBread flour\n\nSalt\nSea salt'],
  ['a thing above several of its sorts', 'Bread\nBagels\nTortillas\nPita\nMilk\nEggs\nButter'],
  ['a paragraph that opens like an aside', 'Toothbrush\nFloss\n\nPastry tips\nRazor\n\nSocks\nShirts'],
])('keeps every line of %s', (_, text) =>
  expect(savedAs(text)).toEqual(text.split(/\n+/).map((name) => `Storage: ${name}`)),
);

it('takes no maker or color for the end of a path', () =>
  expect(savedAs('Den - Desk - IKEA\nDen - Sofa - grey')).toEqual(['Den: Desk - IKEA', 'Den: Sofa - grey']));

describe('around a list', () => {
  const LIST = 'Kitchen:\nKettle\nToaster';
  const SAVED = ['Kitchen: Kettle', 'Kitchen: Toaster'];

  it.each([
    'Household contents for insurance\nInsured: the family\nPolicy no: 4471',
    'Subject: our things\nFrom: the landlord\nTo: the tenants',
    'Tuesday, May 14, 2024\n7:42 PM',
    'To do\nCall plumber\nFix gate',
  ])('leaves out %j above it', (text) => expect(savedAs(`${text}\n\n${LIST}`)).toEqual(SAVED));

  it.each([
    'truck is booked for nine',
    'Speak soon\nMum',
    'Signed (tenant): ________',
    'Total estimated value: $12,880',
    'EMERGENCY CONTACTS\nVet: 555-0142',
    'Want:\nBlender',
    'Took to charity: stroller, scooter',
  ])('leaves out %j below it', (text) => expect(savedAs(`${LIST}\n\n${text}`)).toEqual(SAVED));

  it.each([
    'Music gear\n\nUkulele\nBanjo',
    'Things for college\n\nUkulele\nBanjo',
    'Strings I own\n- Ukulele\n- Banjo',
  ])('finds the title of %j', (text) => expect(savedAs(text)).toEqual(['Storage: Ukulele', 'Storage: Banjo']));

  it('finds a title that only names the kind of the lines beneath it', () => {
    const names = ['Hammer', 'Saw', 'Pliers', 'Drill', 'Chisel', 'Wrench'];
    expect(savedAs(['Tools', ...names].join('\n'))).toEqual(names.map((name) => `Storage: ${name}`));
  });

  it('tells a date under the title from a thing that starts like a month', () => {
    expect(savedAs('Inventory\nSeptember 2024\nKettle')).toEqual(['Storage: Kettle']);
    expect(savedAs('Inventory\nMarkers 12\nKettle')).toEqual(['Storage: Markers 12', 'Storage: Kettle']);
  });

  it('keeps things that stand above the first heading', () =>
    expect(savedAs(`Inventory\nLadder\nZorb\n\n${LIST}`)).toEqual(['Storage: Ladder', 'Storage: Zorb', ...SAVED]));
});

it.each([
  ['wishes after a sentence', 'I would like to buy these at some point:\n- Router'],
  ['what is still needed', 'Things I still need:\n- Router'],
  ['tasks with a date', 'To do before June:\n- Router'],
  ['what is only planned', '## Planned\n- Router'],
  ['what was thrown out', '## Thrown out\n- Router'],
  ['a legend’s section', '## Legend for this list\n- Bold - in use'],
  ['short forms spelled out', '- RF = rangefinder\n- VF = viewfinder'],
  ['what a sign means', '★ = fragile'],
])('leaves out %s', (_, aside) =>
  expect(savedAs(`## Shed\n- Saw\n\n${aside}\n\n## Attic\n- Fan`)).toEqual(['Shed: Saw', 'Attic: Fan']),
);

it.each(['These are what we need to pack:', 'Things I need to buy batteries for:', 'Things I want to get repaired:'])(
  'keeps the things after %j',
  (lead) => expect(savedAs(`## Shed\n- Saw\n\n${lead}\n- Rake`)).toEqual(['Shed: Saw', 'Shed: Rake']),
);

it.each([
  [
    '## Lawn mower\n- Installed: 2020\n- Last serviced: May',
    ['Storage: Lawn mower {Installed: 2020\nLast serviced: May}'],
  ],
  [
    '## Computer\n- Monitor: Dell\n- Keyboard: Keychron',
    ['Storage/Computer: Monitor: Dell', 'Storage/Computer: Keyboard: Keychron'],
  ],
])('tells labels that describe a thing from those that list others: %j', (text, saved) =>
  expect(savedAs(text)).toEqual(saved),
);

it.each([
  ['## First aid kit\nContents: plasters, gauze, tape', ['plasters', 'gauze', 'tape']],
  [
    '## Medicine\nAdults: ibuprofen, aspirin\nKids: plasters, thermometer',
    ['ibuprofen', 'aspirin', 'plasters', 'thermometer'],
  ],
  ['Shed:\n- Saw\n\nI would like to buy these:\n- Router\n\nRake\nHoe', ['Saw', 'Rake', 'Hoe']],
  ['I would like to buy these:\n- Router\n- Lathe', ['Router', 'Lathe']],
  ['Three yards of fabric\n2 yards of ribbon\nPins', ['Three yards of fabric', '2 yards of ribbon', 'Pins']],
  ['XM = Xmas lights\nBC = baby clothes', ['XM = Xmas lights', 'BC = baby clothes']],
  ['## Shed\n- Saw\n## Legend of Zelda\n- Sword', ['Saw', 'Sword']],
])('keeps the things in %j', (text, names) => expect(itemsOf(homeAfter(text)).map(({ name }) => name)).toEqual(names));
