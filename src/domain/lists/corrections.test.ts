import { expect, it } from 'vitest';

import { homeAfter, keyOf, previewOf, savedAs, STARTER_HOME } from '../../../tests/support/lists';
import { keyOfPlace, NO_CORRECTIONS } from './corrections';
import { leftOutTextOf, rowsByConcern, rowsOf } from './previewRows';
import { correctionsAfterEdit } from './textEdits';

const making = (text, line, role) => ({ roles: { [keyOf(text, line)]: role } });
const toCheck = (...given) => rowsByConcern(rowsOf(previewOf(...given))).toCheck;

it.each([
  ['Item,Room,Qty\nToolbox,Garage,1\nSaw,,1', 'Garage', 'Toolbox', ['Storage: Saw']],
  ['Item,Shelf\nToolbox,Top shelf\nSaw,Top shelf', 'Storage', 'Top shelf › Toolbox', ['Storage/Top shelf: Saw']],
])('makes a row’s container in the row’s own place: %j', (text, space, name, saved) => {
  const form = making(text, 'Toolbox', 'container');
  const { spaces, containers } = homeAfter(text, form);
  expect(containers).toContainEqual(
    expect.objectContaining({ name, spaceId: spaces.find((each) => each.name === space).id }),
  );
  expect(savedAs(text, form)).toEqual(saved);
  expect(toCheck(text, form)).toEqual([]);
});

it.each(['container', 'space'])('warns of what a row loses as a %s', (role) => {
  const text = 'Item,Room,Qty,Notes\nToolbox,Garage,2,key under the mat';
  expect(toCheck(text, making(text, 'Toolbox', role))).toMatchObject([
    { name: 'Toolbox', unkept: { line: 2, warning: `A ${role} cannot keep this line’s quantity or memo.` } },
  ]);
});

it('shows why a row is left out, and puts it back with its place and quantity', () => {
  const text = 'Item,Room,Qty,Status\nChairs,Kitchen,4,Sold';
  expect(previewOf(text).leftOut.map(leftOutTextOf)).toEqual(['Chairs · Kitchen · Status: Sold']);
  expect(savedAs(text, making(text, 'Chairs', 'item'))).toEqual(['Kitchen: Chairs ×4 {Status: Sold}']);
});

it('parts a line that is made a container into its things, which can be corrected in turn', () => {
  const text = 'Bike\nTorch: zorb, flerb, glim\nSaw';
  const form = making(text, 'Torch: zorb, flerb, glim', 'container');
  form.roles[keyOf(text, 'flerb', form)] = 'leftOut';
  const edited = text.replace('Torch', 'Crate');
  const moved = correctionsAfterEdit(STARTER_HOME.spaces, { ...NO_CORRECTIONS, ...form }, [text, edited]);
  expect(savedAs(edited, moved)).toEqual([
    'Storage: Bike',
    'Storage/Crate: zorb',
    'Storage/Crate: glim',
    'Storage: Saw',
  ]);
});

it('changes a place that stands in cells for all its rows', () => {
  const text = 'Item,Location\nSaw,Lakeside\nAxe,lakeside\nOar,Bay 2\nPot,Kitchen / Drawer';
  const places = rowsOf(previewOf(text)).filter(({ name }) => name);
  expect(places.map(({ name, namesInCells }) => [name, ...namesInCells])).toEqual([
    ['Lakeside', 'Lakeside'],
    ['Storage'],
    ['Bay 2', 'Bay 2'],
    ['Kitchen', 'Kitchen'],
    ['Drawer', 'Drawer'],
  ]);
  const placeRoles = { [keyOfPlace('Lakeside')]: 'container', [keyOfPlace('Bay 2')]: 'space' };
  expect(savedAs(text, { placeRoles })).toEqual([
    'Storage/Lakeside: Saw',
    'Storage/Lakeside: Axe',
    'Bay 2: Oar',
    'Kitchen/Drawer: Pot',
  ]);
});

it.each([
  ['Item,Qty,Notes\nForks,12,', 'It is there as ×6, and stays so.'],
  ['Item,Qty,Notes\nForks,6,from Gran', 'It is there without this memo, and stays so.'],
  ['Item,Qty,Notes\nForks,12,from Gran', 'It is there as ×6 and without this memo, and stays so.'],
  ['Forks x6', undefined],
])('says where %j differs from what is already there', (text, warning) => {
  const home = homeAfter('Item,Qty,Notes\nForks,6,silver');
  expect(toCheck(text, {}, home).map(({ item }) => item.warning)).toEqual(warning ? [warning] : []);
  expect(toCheck(text, { addedAgain: { '1/Forks': true, '1/Forks x6': true } }, home)).toEqual([]);
});

it.each([
  ['space', 'Lapa/Bin 2: Saw'],
  ['container', 'Garage/Lapa › Bin 2: Saw'],
])('makes a place in the middle of a path a %s', (role, saved) =>
  expect(savedAs('Item,Location\nSaw,Garage / Lapa / Bin 2', { placeRoles: { [keyOfPlace('Lapa')]: role } })).toEqual([
    saved,
  ]),
);

it.each(['## Den\n- Pen\n## Shed\n- Saw', 'Den:\nPen\nShed:\nSaw', 'Item,Qty\nDen,\nPen,1\nShed,\nSaw,1'])(
  'does not give the things of a room that is left out to the room before it: %j',
  (text) => expect(savedAs(text, making(text, 'Shed', 'leftOut'))).toEqual(['Den: Pen', 'Storage: Saw']),
);

it('gives the things of an inner room that is left out to the room around it', () => {
  const text = '## Kitchen\n### Pantry\n- Rice';
  expect(savedAs(text, making(text, 'Pantry', 'leftOut'))).toEqual(['Kitchen: Rice']);
});

it('leaves a description in the name of a line that is made a container', () => {
  const text = 'Trunk - black, dented\nSaw';
  expect(savedAs(text, making(text, 'Trunk - black, dented', 'container'))).toEqual([
    'Storage/Trunk - black, dented: Saw',
  ]);
});
