import { expect, it } from 'vitest';

import { homeAfter, itemsOf, previewOf, savedAs } from '../../../../tests/support/lists';

const LINKED_SHED = 'Shed (https://www.notion.so/Shed-0123456789abcdef0123456789abcdef)';

it.each([
  ['a title and empty rows', 'Our things;;\n;;\nQTY;ITEM NAME;ROOM\n2;Pan;kitchen', ['Kitchen: Pan ×2']],
  [
    'section and totals rows',
    'Item,Qty,Value\nKitchen,,\nPan,2,30\nLadle,,\nKitchen total,3,30\nGARAGE,,\nSaw,1,\nTotal,4,30',
    ['Kitchen: Pan ×2 {Value: 30}', 'Kitchen: Ladle', 'Garage: Saw'],
  ],
  [
    'a header under each section',
    'Kitchen\nItem\tQty\nPan\t2\n\nGarage\nItem\tQty\nSaw\t1',
    ['Kitchen: Pan ×2', 'Garage: Saw'],
  ],
  [
    'a header under each box',
    'Box 1,\nItem,Qty\nPan,2\nCamping,\nItem,Qty\nTent,1',
    ['Storage/Box 1: Pan ×2', 'Storage/Camping: Tent'],
  ],
  [
    'blanks that mean "as above"',
    'Room,Box,Item\nGarage,Shelf,Oil\n,,Saw\nAttic,,Fan\n,,Rug',
    ['Garage/Shelf: Oil', 'Garage/Shelf: Saw', 'Attic: Fan', 'Attic: Rug'],
  ],
  ['blanks that mean none', 'Room,Item\nGarage,Oil\nGarage,Saw\n,Fan', ['Garage: Oil', 'Garage: Saw', 'Storage: Fan']],
  [
    'one blank after the names',
    'Item,Room\nOil,Garage\nPan,Kitchen\nFan,',
    ['Garage: Oil', 'Kitchen: Pan', 'Storage: Fan'],
  ],
  ['ditto marks', 'Item\tRoom\nOil\tGarage\nSaw\tditto', ['Garage: Oil', 'Garage: Saw']],
  ['no header', 'Garage\tDrill\t2\tblue\nKitchen\tPan\t1\t', ['Garage: Drill ×2 {blue}', 'Kitchen: Pan']],
  ['no header, with commas', 'Rice,2,1.5\nBeans,5,1.95', ['Storage: Rice ×2 {1.5}', 'Storage: Beans ×5 {1.95}']],
  ['quantities that count up', 'Tape\t1\nPens\t2\nMugs\t3', ['Storage: Tape', 'Storage: Pens ×2', 'Storage: Mugs ×3']],
  [
    'a header in another language',
    'Artikel;Anzahl;Marke\nHammer;2;Acme\nZange;1;',
    ['Storage: Hammer ×2 {Marke: Acme}', 'Storage: Zange'],
  ],
  [
    'no header, with values like labels',
    'Saw\tStorage\tTools\nNotes\tStudy\tPaper',
    ['Storage: Saw {Tools}', 'Study: Notes {Paper}'],
  ],
  ['a form above the header', 'Name:,Jo Smith\nItem,Room\nSaw,Garage', ['Garage: Saw']],
  [
    'weights beside their unit',
    'Item,Qty,Unit\nRice,500,g\nTuna,3,cans',
    ['Storage: Rice {Quantity: 500 g\nUnit: g}', 'Storage: Tuna ×3 {Unit: cans}'],
  ],
  ['unevenly spaced paths', 'Item,Location\nSaw,Cabin /Wall/ Hook 2', ['Cabin/Wall › Hook 2: Saw']],
  ['a fenced sheet with a full stop', '```csv\nItem,Room\nSaw,Shed.\nOil,Shed\n```', ['Shed: Saw', 'Shed: Oil']],
  ['one column', 'Item\nTape\nGlue', ['Storage: Tape', 'Storage: Glue']],
  [
    'numbered boxes with their contents',
    'Box #,Room,Contents\n3,Kitchen,"mugs, 2 x pans"',
    ['Kitchen/Box 3: mugs', 'Kitchen/Box 3: pans ×2'],
  ],
  ['a description for a name', 'Item #,Description,Location\n7,Lamp,Box 2', ['Storage/Box 2: Lamp {Item #: 7}']],
  ['a location beside a room', 'Item,Room,Location\nPan,Kitchen,By the window', ['Kitchen/By the window: Pan']],
  [
    'a location under a room',
    '## Kitchen\n| Item | Location |\n|-|-|\n| **Pan** | Counter |',
    ['Kitchen/Counter: Pan'],
  ],
  [
    'a checklist',
    '| Packed? | Item |\n|---|---|\n| [ ] | 2 x Socks |\n| Yes | Comb |',
    ['Storage: Socks ×2', 'Storage: Comb {Packed: Yes}'],
  ],
  ['a column for each room', 'Kitchen\tGarage\nPan\tSaw\n\tOil x2', ['Kitchen: Pan', 'Garage: Saw', 'Garage: Oil ×2']],
  [
    'a stray quotation mark',
    'Item\tQty\n"Dune" poster\t1\nRuler 12"\t2',
    ['Storage: "Dune" poster', 'Storage: Ruler 12" ×2'],
  ],
  [
    'quantities as sheets write them',
    'Item,Qty\nBuns,11.0\nRice,500 g\nNails,"1,500"',
    ['Storage: Buns ×11', 'Storage: Rice {Quantity: 500 g}', 'Storage: Nails {Quantity: 1,500}'],
  ],
  [
    'Homebox’s unset fields',
    'HB.location,HB.name,HB.insured,HB.purchase_price,HB.serial_number\nShed,Saw,false,0,X1',
    ['Shed: Saw {Serial number: X1}'],
  ],
  ['folders', 'Entry Name,Primary Folder,Subfolder-level1,Quantity\nSaw,Garage,Wall,2', ['Garage/Wall: Saw ×2']],
  ['a note above the cells', 'Attic:\n- Fan\n\nItem\tRoom\nSaw\tGarage', ['Attic: Fan', 'Garage: Saw']],
  [
    'names with commas, which are no table',
    'Scarf, wool, green\nHat, felt, red',
    ['Storage: Scarf, wool, green', 'Storage: Hat, felt, red'],
  ],
  ['names that are also labels', 'Tools, old\nHat, felt', ['Storage: Tools, old', 'Storage: Hat, felt']],
  ['tables side by side', 'Item,Qty,,Item,Qty\nHat,2,,Soap,3', ['Storage: Hat ×2', 'Storage: Soap ×3']],
  [
    'a column for each topic',
    'Clothes\tToiletries\nScarf\tComb',
    ['Storage/Clothes: Scarf', 'Storage/Toiletries: Comb'],
  ],
  ['topics as sections', 'Item,Qty\nClothes,\nHat,1\nTools,\nSaw,1', ['Storage/Clothes: Hat', 'Storage/Tools: Saw']],
  ['a topic after a blank row', 'Item,Qty\nHat,1\n,\nTools,\nSaw,1', ['Storage: Hat', 'Storage/Tools: Saw']],
  ['a topic among things', 'Item,Qty\nHat,1\nBooks,\nSaw,1', ['Storage: Hat', 'Storage: Books', 'Storage: Saw']],
  ['a header of details only', 'Gear,Brand,Price\nTent,Acme,$9', ['Storage: Tent {Brand: Acme\nPrice: $9}']],
  ['German labels', 'Gegenstand;Raum;Anzahl\nTeller;Küche;12\nSumme;;12', ['Küche: Teller ×12']],
  ['decimal commas', 'Reis;2;1,50\nMehl;3;0,99', ['Storage: Reis ×2 {1,50}', 'Storage: Mehl ×3 {0,99}']],
  ['a room that does not apply', 'Room,Item\nShed,Saw\nN/A,Ring', ['Shed: Saw', 'Storage: Ring']],
  ['the unit of a weight column', 'Item,Qty,Weight,Unit\nPegs,6,10,g', ['Storage: Pegs ×6 {Weight: 10\nUnit: g}']],
  ['a quantity in the name beside an empty cell', 'Item,Qty\nSocks x3,', ['Storage: Socks ×3']],
  ['a folder’s own row', 'Entry Name,Entry Type\nShed,Folder\nSaw,Item', ['Storage: Saw {Entry Type: Item}']],
  ['a linked place', `Item,Place\nSaw,${LINKED_SHED}`, [`Shed: Saw {Place: ${LINKED_SHED}}`]],
  ['a shop, which is no place', 'Item,Where bought\nSaw,Acme', ['Storage: Saw {Where bought: Acme}']],
  ['longer labels', 'Item,Current qty,Moving box\nSaw,2,4', ['Storage/Moving box 4: Saw ×2']],
  ['one thing for each quantity', 'Items,Qty,Unit\n"Rice, brown",2,of', ['Storage: Rice, brown ×2 {Unit: of}']],
  ['German contents', 'Kiste,Inhalt\nBox 1,"Briefe, Schach"', ['Storage/Box 1: Briefe', 'Storage/Box 1: Schach']],
  ['a location of some sort', 'Part,Workshop location\nFuse,Shed', ['Shed: Fuse']],
  ['a location of purchase', 'Item,Purchase location\nSaw,Acme', ['Storage: Saw {Purchase location: Acme}']],
  ['a parent container', 'Name,Parent Container\nMap,Red bag', ['Storage/Red bag: Map']],
  ['an empty drawer', 'Drawer,Contents\n1,Fuses\n2,Empty drawer', ['Storage/Drawer 1: Fuses']],
  ['cups as a unit', 'Item,Qty,Unit\nRice,3,cups', ['Storage: Rice {Quantity: 3 cups\nUnit: cups}']],
  ['numbers that count something else', 'Gear,Brand,Size,Blades\nFan,,,3', ['Storage: Fan {Blades: 3}']],
  [
    'a maker and a model for a name',
    'Maker,Model,Nib\nAcme,Safari,M\nAcme,Vista,M',
    ['Storage: Acme Safari {Nib: M}', 'Storage: Acme Vista {Nib: M}'],
  ],
  [
    'a color that tells names apart',
    'Color,Type,Size\nRed,Shirt,\nBlue,Shirt,',
    ['Storage: Red Shirt', 'Storage: Blue Shirt'],
  ],
  [
    'locations that are no rooms',
    'Item,Location\nFuse,A3\nLamp,white_crate_1',
    ['Storage/A3: Fuse', 'Storage/white_crate_1: Lamp'],
  ],
  ['an unknown location among rooms', 'Item,Location\nSaw,Shed\nOar,Lakeside', ['Shed: Saw', 'Lakeside: Oar']],
  ['a title above rows with places', '## Gear\n| Item | Location |\n|-|-|\n| Oar | Locker |', ['Storage/Locker: Oar']],
  [
    'words around a quantity',
    'Item,Qty\nPegs,~20\nTop,9 sound\nOil,2 litres',
    ['Storage: Pegs ×20 {Quantity: ~20}', 'Storage: Top ×9 {Quantity: 9 sound}', 'Storage: Oil {Quantity: 2 litres}'],
  ],
  [
    'a label that names the things',
    'Producer,Wine,Qty,Grapes\nAcme,Unico,2,Merlot',
    ['Storage: Acme Unico ×2 {Grapes: Merlot}'],
  ],
  ['a section’s total', 'Item,Qty\nColgate Total,2\nWash total,2', ['Storage: Colgate Total ×2']],
  ['a number sign over quantities', 'Item,#\nSaw,2\nHat,2', ['Storage: Saw ×2', 'Storage: Hat ×2']],
  [
    'numbers that tell the rows apart',
    'Number,Item\n7,Saw\n9,Hat',
    ['Storage: Saw {Number: 7}', 'Storage: Hat {Number: 9}'],
  ],
  ['a disk’s storage', 'Name,Storage\nLaptop,1TB SSD', ['Storage: Laptop {Storage: 1TB SSD}']],
  [
    'a column of codes',
    'Item id,Type,Notes\nTOP_1,Shirt,\nTOP_2,Shirt,',
    ['Storage: Shirt {Item id: TOP_1}', 'Storage: Shirt {Item id: TOP_2}'],
  ],
  [
    'a name in capitals among bare names',
    'Name,Notes\nChess,\nZORBO,\nLudo,',
    ['Storage: Chess', 'Storage: ZORBO', 'Storage: Ludo'],
  ],
  ['ragged columns', 'Item  Room  Notes\nCordless drill  Shed', ['Shed: Cordless drill']],
  [
    'a number that is a set’s',
    'Name,Number\nCastle,375\nShip,928',
    ['Storage: Castle {Number: 375}', 'Storage: Ship {Number: 928}'],
  ],
  ['things that have gone', 'Item,Status\nSaw,Sold\nHat,', ['Storage: Hat']],
  [
    'one list in columns',
    'pans | ladle | mop\nsieve | whisk | sponge\nmugs | grater | broom',
    ['pans', 'ladle', 'mop', 'sieve', 'whisk', 'sponge', 'mugs', 'grater', 'broom'].map((name) => `Storage: ${name}`),
  ],
  [
    'columns lined up with spaces',
    'Item       Qty  Room\n---------  ---  ----\nHand saw     2  Shed\nFrying pan      Kitchen',
    ['Shed: Hand saw ×2', 'Kitchen: Frying pan'],
  ],
  ['rooms under a label of their own', 'Item,Goes in\nSaw,Shed', ['Shed: Saw']],
  ['rooms that only sort things', 'Item,Used for\nHoe,Garden', ['Storage: Hoe {Used for: Garden}']],
  ['the room that a box leaves and enters', 'Item,From room,To room\nFan,Den,Attic', ['Attic: Fan {From room: Den}']],
  ['a form’s questions', 'Item,Which room is it in?,How many are there?\nSaw,Annex,2', ['Annex: Saw ×2']],
  ['counts in the thing’s own unit', 'Name,Bottles,Rack\nRioja,4,Left', ['Storage/Left: Rioja ×4']],
  ['the pieces of a puzzle', 'Name,Room,Pieces\nAlps,Den,500', ['Den: Alps {Pieces: 500}']],
  ['what is on hand', 'Item,On hand\nRice,3', ['Storage: Rice ×3']],
  [
    'numbers beside contents',
    'No.,What’s in it\n4,"hats, maps"\nK2,pans',
    ['Storage/Box 4: hats', 'Storage/Box 4: maps', 'Storage/K2: pans'],
  ],
  [
    'box numbers with no header',
    '1,Shed,Saw\n1,Shed,Oil\n2,Attic,Fan\n3,Attic,Rug',
    ['Shed: Saw {Column 1: 1}', 'Shed: Oil {Column 1: 1}', 'Attic: Fan {Column 1: 2}', 'Attic: Rug {Column 1: 3}'],
  ],
  [
    'a box and its contents with no header',
    'Box 1\thats, maps\nBox 2\tpans',
    ['Storage/Box 1: hats', 'Storage/Box 1: maps', 'Storage/Box 2: pans'],
  ],
  ['a column for each item', 'Box,Item 1,Item 2\n1,hats,maps', ['Storage/Box 1: hats', 'Storage/Box 1: maps']],
  [
    'a row for each room',
    'Shed,saw,rake,mop\nAttic,fan,rug',
    ['Shed: saw', 'Shed: rake', 'Shed: mop', 'Attic: fan', 'Attic: rug'],
  ],
  [
    'rooms before a dash, which are no rows',
    'Shed - saw, rake, mop\nAttic - fan, rug, cot, tent',
    ['Shed: saw', 'Shed: rake', 'Shed: mop', 'Attic: fan', 'Attic: rug', 'Attic: cot', 'Attic: tent'],
  ],
  ['drawers under a label of their own', 'Item,Room,Find it\nPen,Den,Top drawer', ['Den/Top drawer: Pen']],
  ['“No.” over quantities', 'Item,No.\nHat,3\nSaw,1', ['Storage: Hat ×3', 'Storage: Saw']],
  ['a number beside the quantity', 'Room,No.,Item,Qty\nShed,4,Mugs,8', ['Shed: Mugs ×8 {No.: 4}']],
  [
    'numbering that starts again',
    'No.,Item\n1,Saw\n2,Oil\n1,Pan\n2,Pot',
    ['Storage: Saw {No.: 1}', 'Storage: Oil {No.: 2}', 'Storage: Pan {No.: 1}', 'Storage: Pot {No.: 2}'],
  ],
  ['numbers beside items', '#,Items,Room\n1,Saw,Shed', ['Shed: Saw {#: 1}']],
  ['questions under usual labels', 'Item,On hand,Closet\nRice,Yes,No', ['Storage: Rice {On hand: Yes\nCloset: No}']],
  [
    'one described thing in each box',
    'Box,Description\nBox 1,"Lamp, green"\nBox 2,Mirror',
    ['Storage/Box 1: Lamp, green', 'Storage/Box 2: Mirror'],
  ],
  [
    'sorted quantities',
    '1\tSofa\n2\tRugs\n2\tMops\n3\tMugs',
    ['Storage: Sofa', 'Storage: Rugs ×2', 'Storage: Mops ×2', 'Storage: Mugs ×3'],
  ],
  ['numbered items with no header', 'Item 1,Drill\nItem 2,Saw', ['Storage: Drill {Item 1}', 'Storage: Saw {Item 2}']],
  [
    'a title above a few places',
    '## Gear\n| Item | Location |\n|-|-|\n| Oar | Shed |\n| Hat | |',
    ['Shed: Oar', 'Storage: Hat'],
  ],
  ['a place that is not known', 'Item,Room\nSaw,Shed\nRing,Unknown', ['Shed: Saw', 'Storage: Ring']],
  [
    'a label that ends in “name”',
    'Wine type,Wine name,Notes\nRed wine,Unico,\nRed wine,Alion,',
    ['Storage: Unico {Wine type: Red wine}', 'Storage: Alion {Wine type: Red wine}'],
  ],
  ['a gap among lined-up rows', 'Item  Room\nSaw   Shed\n\nFan   Attic', ['Shed: Saw', 'Attic: Fan']],
  ['rooms lined up with spaces', 'Shed   Attic\nSaw    Fan\n       Rug', ['Shed: Saw', 'Attic: Fan', 'Attic: Rug']],
])('reads %s', (_, text, saved) => expect(savedAs(text)).toEqual(saved));

it('takes a category and a flag from their columns, and keeps the text of a category that the home lacks', () => {
  const text = 'Name,Category,Seasonal\nSaw,stationery,yes\nPan,Heirlooms,\nWinter coat,,no\nFan,Seasonal,';
  expect(itemsOf(homeAfter(text))).toMatchObject([
    { category: 'Stationery', seasonal: true, memo: '' },
    { category: 'Kitchenware', seasonal: false, memo: 'Category: Heirlooms' },
    { category: null, seasonal: false },
    { category: 'Seasonal', seasonal: true },
  ]);
});

it.each(['Name,Qty', 'Item,Brand\n', 'Name, Price, Colour', 'id;name;expiry\n;;'])('finds no item in only %j', (text) =>
  expect(previewOf(text).placements).toEqual([]),
);

it('shows a row with no name, by its line', () => {
  expect(previewOf('Name,Memo,Qty\nSaw,"two\nlines",1\n,blue,2').leftOut).toMatchObject([
    { line: 4, text: 'blue · 2', warning: 'This row has no name.' },
  ]);
});

it('lets the user say what a column means', () => {
  const text = 'Name,Kind,Price\nLOMMARP,Bookcase,179';
  const [, kind, price] = previewOf(text).columns;
  const meanings = { [kind.key]: 'name', [price.key]: 'leftOut' };
  expect(savedAs(text, { meanings })).toEqual(['Storage: Bookcase {Name: LOMMARP}']);
});

it.each(['Tool bag', 'Jewelry box', 'Blue bowl', 'Rolling cart', 'Top left'])(
  'takes the location %j for a container',
  (place) => expect(savedAs(`Item,Location\nKeys,${place}`)).toEqual([`Storage/${place}: Keys`]),
);

it.each(["Dad's car", 'Boat', 'Upstairs bath', 'Lakeside'])('takes the location %j for a space', (place) =>
  expect(savedAs(`Item,Location\nKeys,${place}`)).toEqual([`${place}: Keys`]),
);

it.each([
  ['rooms in its headers', 'Shed,Qty\nSaw,2\nAttic,Qty\nFan,1', ['Shed: Saw ×2', 'Attic: Fan']],
  ['its row numbers', ',A,B,C\n1,Item,Room,Qty\n2,Saw,Shed,3', ['Shed: Saw ×3 {1: 2}']],
  ['a template’s examples', 'Item,Room\n(e.g. TV),(e.g. Den)\nExample: Sofa,Den\nSaw,Shed', ['Shed: Saw']],
  ['a quantity in words', 'Item,Qty\nTape,Two', ['Storage: Tape ×2']],
  [
    'signs between a box’s contents',
    'Box,Contents\n1,2x plates + 3 bowls + kettle',
    ['Storage/Box 1: plates ×2', 'Storage/Box 1: bowls ×3', 'Storage/Box 1: kettle'],
  ],
  [
    'an HTML list in a cell',
    '| Box | Contents |\n|-|-|\n| 1 | <ul><li>plates</li><li>bowls</li></ul> |',
    ['Storage/Box 1: plates', 'Storage/Box 1: bowls'],
  ],
  ['a freezer that is a question', 'Item,Freezer\nPeas,Yes', ['Storage: Peas {Freezer: Yes}']],
  ['years among its labels', 'Item,Room,2023\nSaw,Shed,y', ['Shed: Saw {2023: y}']],
  [
    'a question among its labels',
    'Game,Shelf,Complete?\nUno,Top shelf,Yes',
    ['Storage/Top shelf: Uno {Complete: Yes}'],
  ],
  ['a form’s questions', 'Item,Which box?\nSaw,4', ['Storage/Box 4: Saw']],
  ['a count in scientific notation', 'Item,Qty\nMugs,1.2E+01', ['Storage: Mugs ×12']],
  ['a gazebo and a stoep', 'Item,Location\nGrill,Gazebo\nBench,Stoep', ['Gazebo: Grill', 'Veranda: Bench']],
  [
    'a title and no header',
    'Garage inventory\nSaw\t2\nAxe\t1\nFile\t4',
    ['Garage: Saw ×2', 'Garage: Axe', 'Garage: File ×4'],
  ],
  ['numbered locations', 'Item,Location 1,Location 2\nSaw,Shed,Rack', ['Shed/Rack: Saw']],
  [
    'a freezer and its drawers',
    'Food,Drawer,Freezer,Nos\nPeas,Top,Big freezer,2',
    ['Storage/Big freezer › Top: Peas ×2'],
  ],
  ['where things came from', 'Title,Location,Where\nDune,Attic,a gift', ['Attic: Dune {Where: a gift}']],
  ['owners under Name', 'Name,Item\nMum,Skis\nMum,Hat', ['Storage: Skis {Name: Mum}', 'Storage: Hat {Name: Mum}']],
  [
    'box numbers beside descriptions',
    'Box,Description\n1,"Plates, bowls"\n2,Books',
    ['Storage/Box 1: Plates', 'Storage/Box 1: bowls', 'Storage/Box 2: Books'],
  ],
  [
    'a cell of two lines beside a stray quotation mark',
    'Item\tNotes\n"Big" saw\t\nAxe\t"blunt\nheavy"',
    ['Storage: "Big" saw', 'Storage: Axe {blunt\nheavy}'],
  ],
])('reads a sheet with %s', (_, text, saved) => expect(savedAs(text)).toEqual(saved));
