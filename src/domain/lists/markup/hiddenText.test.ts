import { expect, it } from 'vitest';

import { keyOf, previewOf, savedAs } from '../../../../tests/support/lists';

it.each([
  ['- [Drill](https://a.b/drill)', 'Drill {https://a.b/drill}'],
  ['- Mower ([manual](https://a.b/m_(1).pdf))', 'Mower (manual) {https://a.b/m_(1).pdf}'],
  ['- Toaster <!-- lent out -->', 'Toaster {lent out}'],
  ['- Batteries ~~x8~~ x4', 'Batteries ×4 {Struck out: x8}'],
  ['- Key <spare>', 'Key <spare>'],
  ['- Shirt <S>', 'Shirt <S>'],
  ['<li><label>Drill</label></li>', 'Drill'],
  ['- Saw\n- <add more here>', 'Saw'],
  ['- 2 x ~~Toaster~~', 'Toaster ×2'],
  ["- [Saw](www.a.b/Bob's_saw)", "Saw {www.a.b/Bob's_saw}"],
  ['| Item | Link |\n|-|-|\n| Saw | [https://a.b](https://a.b) |', 'Saw {Link: https://a.b}'],
  ['- Key <for the shed>', 'Key <for the shed>'],
  ['- <span class="a">Fan</span><br> ![](https://a.b/fan.jpg)', 'Fan'],
  ['- Drill\n  - Warranty: [form](https://a.b/w)', 'Drill {Warranty: form\nhttps://a.b/w}'],
  ['| Item | Qty |\n|-|-|\n| [Mugs](https://a.b) | ~~8~~ 4 |', 'Mugs ×4 {Struck out: 8\nhttps://a.b}'],
])('loses no text of %j', (text, saved) => expect(savedAs(text)).toEqual([`Storage: ${saved}`]));

const LONG_ADDRESS = `https://a.b/${'x'.repeat(500)}`;

it.each([
  ['several items share its line', 'Box 1: mugs, ~~kettle~~, pans', 'Struck out: kettle'],
  ['it is a heading’s', '## [Shed](https://a.b/shed)\n- Saw', 'https://a.b/shed'],
  ['the memo has no room for it', `- [Saw](${LONG_ADDRESS})`, LONG_ADDRESS],
])('lists hidden text as left out where %s', (_, text, hidden) => {
  expect(previewOf(text).leftOut).toMatchObject([{ line: 1, text: hidden }]);
  expect(savedAs(text).join()).not.toMatch(/kettle|http/);
});

it('keeps the address of a link that is put back', () => {
  const text = 'Saw\n[Our page](https://a.b)';
  expect(savedAs(text, { roles: { [keyOf(text, 'Our page')]: 'item' } })[1]).toBe('Storage: Our page {https://a.b}');
});
