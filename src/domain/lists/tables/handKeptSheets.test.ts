import { expect, it } from 'vitest';

import { keyOf, previewOf, savedAs } from '../../../../tests/support/lists';

it.each([
  ['Item #,Room/area,Item/description\n1,Office,Sofa\n2,Shed,Saw\n3,,\n4,,\n5,,', 'Item #'],
  ['No.,Item,Room,Packed\n1,Sofa,Office,\n2,Saw,Shed,\n3,,,FALSE\n4,,,FALSE\n5,,,FALSE', 'No.'],
])('passes over the unused rows of the template %j', (text, label) => {
  expect(savedAs(text)).toEqual([`Office: Sofa {${label}: 1}`, `Shed: Saw {${label}: 2}`]);
  expect(previewOf(text).leftOut.map(({ warning }) => warning)).toEqual(Array(3).fill(undefined));
});

it.each([
  [
    'Room\tItems\nKitchen\tKettle\nToaster\nShed\tSaw\nRake',
    ['Kitchen: Kettle', 'Kitchen: Toaster', 'Shed: Saw', 'Shed: Rake'],
  ],
  [
    'Box\tRoom\tContents\n1\tKitchen\tPlates\nBowls\nMugs\n2\tShed\tSaw',
    ['Kitchen/Box 1: Plates', 'Kitchen/Box 1: Bowls', 'Kitchen/Box 1: Mugs', 'Shed/Box 2: Saw'],
  ],
  [
    'Item\tRoom\tNotes\nDrill\tShed\tMakita\ncharger is missing\nRake',
    ['Shed: Drill {Makita\ncharger is missing}', 'Storage: Rake'],
  ],
])('joins the lines of a word processor’s cells in %j', (text, saved) => expect(savedAs(text)).toEqual(saved));

it.each(['Item\n"TV 55"""\n"Scarf, wool"\nDrill', '"Name"\n"TV 55"""\n"Scarf, wool"\n"Drill"'])(
  'takes the quotation marks off the one column of %j',
  (text) => expect(savedAs(text)).toEqual(['Storage: TV 55"', 'Storage: Scarf, wool', 'Storage: Drill']),
);

it('puts a box’s rows in the room that one of them gives, unless two rooms have that box', () =>
  expect(
    savedAs('Item,Room,Box\nOil,Shed,1\nWax,Shed,1\nRag,,1\nHat,Attic,2\nCap,Cellar,2\nTie,,2').filter((line) =>
      /Rag|Tie/.test(line),
    ),
  ).toEqual(['Shed/Box 1: Rag', 'Storage/Box 2: Tie']));

const placesOf = (text) => savedAs(text).map((saved) => saved.replace(/ \{[^]*/, ''));

it.each([
  'Item\tQty\tValue\nKitchen\t\t$80.00\nPlates\t8\t$80\nGarage\t\t$0.00\nDrill\t1\t$90',
  'Item\tQty\tPrice\nKitchen\t\t$80\nPlates\t8\t$10\nGarage\t\t$90\nDrill\t1\t$90',
  'Item\tQty\tNotes\nKITCHEN\t\tchecked in March\nPlates\t8\t\nGARAGE\t\t\nDrill\t1\t',
  'Row Labels\tSum of Qty\nKitchen\t8\nPlates\t8\nGarage\t1\nDrill\t1\nGrand Total\t9',
  '\tNo.\tDescription\tQty\n\tKitchen\t\t\n\t1\tPlates\t8\n\tGarage\t\t\n\t2\tDrill\t1',
  'HB.location,HB.url,HB.name,HB.quantity\n,/location/a1,Kitchen,1\n,/location/a2,Garage,1\nKitchen,/item/b1,Plates,8\nGarage,/item/b2,Drill,1',
  'Item No.\tRoom/Area of Item (e.g. Hall)\tDescription of Item\tItem Age (years)\tQty. of Item #\n1\tKitchen\tPlates\t3\t8\n2\tGarage\tDrill\t5\t1',
  'Description,Quantity Lost,Room\nPlates,8,Kitchen\nDrill,1,Garage',
  'Item,Have,Need,Room\nPlates,8,12,Kitchen\nDrill,1,1,Garage',
  'Item,Room,Qty\nPlates,Kitchen,8\n,,\nTool,Brand,Room\nDrill,Acme,Garage',
  'Item,Room,Qty\nPlates,Kitchen,8\nDrill,Garage,1\n,,\nRoom,Total value,\nKitchen,$120,\nGarage,$150,',
  'Colour,Room\nRed,Kitchen\nBlue,Garage\n,\nItem,Room,Qty\nPlates,Kitchen,8\nDrill,Garage,1',
  'Item,Description,Qty,Location\nK-001,Plates,8,Kitchen\nG-001,Drill,1,Garage',
  'Entry Name,Quantity,Primary Folder,Subfolder-level1\nPlates,8,Home Inventory,Kitchen\nDrill,1,Home Inventory,Garage',
  `Name,Qty,Room\nPlates,8,Kitchen (Rooms/Kitchen%20${'a1'.repeat(16)}.md)\nDrill,1,../Rooms/Garage%20${'b2'.repeat(16)}.md`,
])('finds plates in the kitchen and a drill in the garage in %j', (text) =>
  expect(placesOf(text)).toEqual(['Kitchen: Plates ×8', 'Garage: Drill']),
);

it.each([
  'Item\tQty\tLocation\nBox 1\t\tShed\nSaw\t1\t\nRake\t1\t\nBox 2\t\tAttic\nTent\t1\t',
  'Name,Items,Room,Item count\nBox 1,"Saw,Rake",Shed,2\nBox 2,Tent,Attic,1',
  'Room\tBox\tItem\nShed\t1\tSaw\n"\t"\tRake\nAttic\t2\tTent',
])('finds the boxes and their rooms in %j', (text) =>
  expect(placesOf(text)).toEqual(['Shed/Box 1: Saw', 'Shed/Box 1: Rake', 'Attic/Box 2: Tent']),
);

it.each([
  ['Room,Item\nDen,Pen\n,Ink\n,Rug\nShed,Saw\nShed,Axe', 'Den: Ink'],
  ['Room,Item\nDen,Pen\nDen,Rug\n,Ink\n,Saw\n,Axe', 'Storage: Ink'],
  ['Item,Location,Room\nPen,Home,Kitchen\nInk,Cottage,Kitchen', 'Cottage/Kitchen: Ink'],
  ['Area,Room,Item\nMain house,Kitchen,Pen\nGuest house,Kitchen,Ink', 'Guest house/Kitchen: Ink'],
  ['Item,Location,Room\nPen,Cottage,Kitchen\nInk,Cottage,', 'Cottage: Ink'],
  ['Item,Qty,Value\nGarden,,\nRake,2,10\nShed,1,500\nMower,1,300', 'Garden: Shed'],
  ['Item,Value\nShed,900\nMower,300\nGreenhouse,500\nHoe,4', 'Storage: Shed'],
  ['Item,Room,Notes\nBox 1,Attic,lights\nCrib,Attic,\nBox 2,Shed,paint\nMower,Shed,', 'Shed: Box 2'],
  ['Item,Qty\nKitchen,\nKettle,1\nGarage,\nDrill,2\nAttic,', 'Garage: Drill ×2'],
  ['Item,Location\nKitchen,\nPlates,Top cupboard\nBowls,same\nShed,\nSaw,Shelf', 'Kitchen/Top cupboard: Bowls'],
  ['Item,Location,Notes\nPan,Kitchen,\n,,\nVase,Shelf,Fragile\nDrill,Garage,', 'Storage/Shelf: Vase'],
  ['Room,Item\nDen,Pen\nDen,Rug\n,Ink\n,Map\nShed,Saw', 'Storage: Ink'],
  ['Box,Item\n1,Plates\n1,Cups\n,Sofa\n,Bed\n2,Books', 'Storage: Sofa'],
  ['Name,Contents,Room\nBox 1,Books,Attic\nBox 2,Toys,Attic\nSofa,,Garage', 'Garage: Sofa'],
  ['Item,Quantity Lost,Quantity owned\nPlates,2,8', 'Storage: Plates ×8'],
  ['Box,Contents,Qty\nBin 1,"Batteries, AA",24', 'Storage/Bin 1: Batteries, AA ×24'],
  ['Item,Description,Qty\nCR2032,Coin battery,10\nCR2025,Coin battery,2', 'Storage: CR2025 ×2'],
])('reads %j with %s', (text, saved) => expect(placesOf(text)).toContain(saved));

it('does not repeat a maker that the name opens with', () =>
  expect(
    placesOf('Vintage,Wine,Producer,Quantity\n2019,Ridge Monte Bello,Ridge,6\n2022,Cloudy Bay Pinot,Cloudy Bay,2'),
  ).toEqual(['Storage: Ridge Monte Bello ×6', 'Storage: Cloudy Bay Pinot ×2']));

it.each([
  ['Quantity\tItem\n2\tKettle\nTotal: 2', ['Storage: Kettle ×2']],
  ['Room\tItem\nShed\tSaw\nElectronics\n\tTV', ['Shed: Saw', 'Electronics: TV']],
  ['Box\tContents\n1\tbooks\n2\n3', ['Storage/Box 1: books']],
  ['Room\tItem\nShed\tSaw\nSent from my iPhone', ['Shed: Saw']],
  [
    'Item,Notes\nKettle,new\nClothes that are too small',
    ['Storage: Kettle {new}', 'Storage: Clothes that are too small'],
  ],
  ['Items\nKitchen:\n"Pans, iron"', ['Kitchen: Pans, iron']],
])('takes no lone line of %j for part of a cell', (text, saved) => expect(savedAs(text)).toEqual(saved));

it('takes the mark before a cell’s first line break for no ditto', () =>
  expect(savedAs('Item\tRoom\tNotes\nSaw\tShed\t"\nsharp"\nAxe\tShed\t')).toEqual(['Shed: Saw {sharp}', 'Shed: Axe']));

it('lists a second table’s header as left out, and keeps the rows under a header that only names their place', () => {
  expect(previewOf('Item,Room,Qty\nPan,Den,1\n,,\nTool,Brand,Room\nSaw,Acme,Shed').leftOut).toMatchObject([
    { text: 'Tool · Brand · Room' },
  ]);
  expect(savedAs('Pantry\tQty\tExpires\nRice\t1\t\n\nFreezer\tQty\tExpires\nPeas\t2\t').at(-1)).toMatch(/: Peas ×2$/);
});

it('lists a room’s subtotal as left out, and gives it back to a row that is made an item', () => {
  const text = 'Item,Qty,Value\nKitchen,8,$80\nPlates,8,$80\nShed,2,$90\nSaw,2,$90';
  expect(previewOf(text).leftOut.map((entry) => entry.text)).toEqual([
    'Kitchen · Qty: 8 · Value: $80',
    'Shed · Qty: 2 · Value: $90',
  ]);
  expect(savedAs(text, { roles: { [keyOf(text, 'Shed')]: 'item' } })).toContain('Kitchen: Shed ×2 {Value: $90}');
});

it.each([
  'Kitchen,,Garage,\nTop drawer,Cupboard,Shelf 1,Blue bin\nForks,Plates,Paint,Rope',
  'Kitchen\tKitchen\tGarage\tGarage\nTop drawer\tCupboard\tShelf 1\tBlue bin\nForks\tPlates\tPaint\tRope',
])('reads the row of containers beneath the rooms of %j', (text) =>
  expect(savedAs(text)).toEqual([
    'Kitchen/Top drawer: Forks',
    'Kitchen/Cupboard: Plates',
    'Garage/Shelf 1: Paint',
    'Garage/Blue bin: Rope',
  ]),
);

it.each(['Office,Attic\nDesk,Trunk\nLamp,Fan', 'Den,,Attic\nDesk,Dresser,Wardrobe\nRug,,'])(
  'keeps the first row of furniture in %j as items',
  (text) => expect(savedAs(text)).toHaveLength(4),
);
