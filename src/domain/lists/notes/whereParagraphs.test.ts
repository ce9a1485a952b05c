import { expect, it } from 'vitest';

import { homeAfter, previewOf, savedAmongWhereabouts, savedAs } from '../../../../tests/support/lists';

it.each([
  [
    'The passports are in the desk. The tent is in the attic. Spare keys are in the kitchen drawer.',
    ['Storage/Desk: passports', 'Attic: tent', 'Kitchen/Drawer: Spare keys'],
  ],
  [
    'Shed:\nRake\n\nThe shoebox has chargers, stamps and the camera',
    ['Shed: Rake', 'Shed/Shoebox: chargers', 'Shed/Shoebox: stamps', 'Shed/Shoebox: camera'],
  ],
  [
    'Shed: saw, rake, axe\n\nThe deeds are in the cabinet in the study.',
    ['Shed: saw', 'Shed: rake', 'Shed: axe', 'Study/Cabinet: deeds'],
  ],
])('reads the sentences of %j', (text, saved) => expect(savedAs(text)).toEqual(saved));

it('lists the sentences of a paragraph that place nothing as left out', () => {
  const text = 'Cleared out the house today. The wardrobe has the duvet, yoga mats and my dresses.';
  expect(savedAs(text)).toEqual(['duvet', 'yoga mats', 'dresses'].map((name) => `Storage/Wardrobe: ${name}`));
  expect(previewOf(text).leftOut).toMatchObject([{ text: 'Cleared out the house today.' }]);
});

it('takes no parts of a thing for its contents', () =>
  expect(savedAs('Shed:\nRug\nThe sofa has cushions, a throw and a footstool')).not.toContain('Shed/Sofa: cushions'));

it.each([
  ['Iron and fan are in the attic too', ['Attic: Iron', 'Attic: fan']],
  ['Salt and pepper grinders are in the attic', ['Attic: Salt and pepper grinders']],
  ['Chicken and rice is in the cellar', ['Cellar: Chicken and rice']],
  ['The heater is in the shed if you need it', ['Shed: heater {if you need it}']],
])('reads %j among lines that say where things are', (line, saved) =>
  expect(savedAmongWhereabouts(line)).toEqual(saved),
);

it.each(['All the boxes are in the garage.', 'I think the ladder is in the shed.'])(
  'takes no item from %j above a list',
  (line) => expect(savedAs(`${line}\n\nDen:\n- Rug\n- Lamp`)).toEqual(['Den: Rug', 'Den: Lamp']),
);

it.each(['The lapa has the chairs, a table and the tongs.', 'The bike is in the lapa'])(
  'reads %j the same once the list has made that space',
  (line) => {
    const text = `${line}\n\n| Item | Room |\n|---|---|\n| Saw | Lapa |`;
    const home = homeAfter(text);
    expect(homeAfter(text, {}, home)).toBe(home);
  },
);
