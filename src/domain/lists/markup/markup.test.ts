import { expect, it } from 'vitest';

import { savedAs } from '../../../../tests/support/lists';

it.each([
  ['entities', '- Caf&eacute; cups &amp; saucers&#8482;', ['Storage: Café cups & saucers™']],
  ['an ampersand that is no entity', 'Cut&copy folder', ['Storage: Cut&copy folder']],
  ['a wiki’s link', '- [[tools/saw|Hand saw]]', ['Storage: Hand saw']],
  ['a link by reference and a footnote', '- [Saw][1]\n- Hat[^2]', ['Storage: Saw', 'Storage: Hat']],
  ['a picture in a link', '- [![](a.jpg)](https://example.com) Saw', ['Storage: Saw {https://example.com}']],
  [
    'Org’s headings',
    '#+TITLE: Ours\n* Shed\n- Saw\n** Bin\n- Oil\n- [[https://a.b][Wax]]',
    ['Shed: Saw', 'Shed/Bin: Oil', 'Shed/Bin: Wax {https://a.b}'],
  ],
  ['Org’s tags', '* Shed\n** Lead   :Cable:Old:\n** Saw', ['Shed: Lead [Cable, Old]', 'Shed: Saw']],
  ['text beneath a thing in Org', '* Shed\n** Saw\nneeds a blade\n** Oil', ['Shed: Saw {needs a blade}', 'Shed: Oil']],
  [
    'stars between boxes',
    'Box 1:\n* Tin\n** Pins\nBox 2:\n* Atlas',
    ['Storage/Box 1 › Tin: Pins', 'Storage/Box 2: Atlas'],
  ],
  ['stars that only mark a line', 'Shed\n- Saw\n** Vase\n- Oil', ['Shed: Saw', 'Shed: Vase', 'Shed: Oil']],
  ['rooms between drawn lines', '---\nShed:\nSaw\n---\nAttic:\nFan', ['Shed: Saw', 'Attic: Fan']],
  ['a date above a room’s line', 'Date: 3 May\nAttic: fan\n\n# Shed\nSaw', ['Attic: fan', 'Shed: Saw']],
  ['Word’s levels', '•\tRed box\no\tLights\n•\tSaw', ['Storage/Red box: Lights', 'Storage: Saw']],
  ['brackets that are no link', 'Hat [red][wool]', ['Storage: Hat [red][wool]']],
  ['a wiki’s bullets', '== Shed ==\n* Bin\n** [https://a.b Oil]\n* Saw', ['Shed/Bin: Oil {https://a.b}', 'Shed: Saw']],
  ['a wiki’s headings', '== Camping ==\n=== Bag ===\n* Map', ['Storage/Bag: Map']],
  ['the same from the other end', '====== Shed ======\n===== Bag =====\n* Map', ['Shed/Bag: Map']],
  ['other underlines', 'Shed\n----\n\nOdds\n~~~~\nSaw', ['Shed/Odds: Saw']],
  [
    'an HTML table with a cell on each line',
    '<tr>\n<th>Item</th>\n<th>Qty</th>\n</tr>\n<tbody>\n\n<tr>\n<td>\nSaw\n</td>\n<td>2</td>\n</tr>\n</table>\n- Hat',
    ['Storage: Saw ×2', 'Storage: Hat'],
  ],
  [
    'nested HTML lists',
    '<ul>\n<li>Bin\n<ul>\n<li><a href="https://a.b">Oil</a></li>\n</ul>\n<li class="a">CO<sub>2</sub> meter</li>',
    ['Storage/Bin: Oil {https://a.b}', 'Storage: CO2 meter'],
  ],
  [
    'a sentence upon a bold name',
    '- **Zorb** The one that we take along.',
    ['Storage: Zorb {The one that we take along.}'],
  ],
  ['a sentence after a line break', '- Zorb<br>\n  It is the one we like.', ['Storage: Zorb {It is the one we like.}']],
  ['a line to tick, and an emoji’s code', '___ Saw\n:tent: Tarp', ['Storage: Saw', 'Storage: Tarp']],
  ['hyphens hard upon numbers', '-tent\n-2 tarps', ['Storage: tent', 'Storage: tarps ×2']],
  ['settings with no fence', 'Title: Ours\nSummary: All\n\n## Shed\n- Saw\n  id:: 7\n* = heavy', ['Shed: Saw']],
  [
    'a list of links',
    ['OM-1', 'OM-2', 'Tripod', 'Home page'].map((name) => `[${name}](https://a.b)`).join('\n'),
    ['OM-1', 'OM-2', 'Tripod'].map((name) => `Storage: ${name} {https://a.b}`),
  ],
  ['a heading with a link in it', 'Tub (with [this](https://a.b)):\n- Jack', ['Storage/Tub (with this): Jack']],
  ['front matter that opens with a comment', '---\n# draft: true\ncover: false\n---\n- Saw', ['Storage: Saw']],
  [
    'struck-out things',
    '- <s>Fan</s>\n- Saw\n\n| Item | Qty |\n|-|-|\n| ~~Hat~~ | 2 |\n| Mop | 3 |',
    ['Storage: Saw', 'Storage: Mop ×3'],
  ],
  ['a table that only lays out lists', '<tr>\n<td>\n## Shed\n* Saw\n</td>\n</tr>', ['Shed: Saw']],
  ['a link in reStructuredText', '- `Saw <saw_>`_', ['Storage: Saw']],
])('reads %s', (_, text, saved) => expect(savedAs(text)).toEqual(saved));

it('takes bare numbers for the lines’ own only where many count up', () => {
  const numbered = (length) => Array.from({ length }, (_, at) => `${at + 1} hats`).join('\n');
  expect(savedAs(numbered(12)).at(-1)).toBe('Storage: hats');
  expect(savedAs(`${numbered(9)}\n12 eggs`).at(-1)).toBe('Storage: eggs ×12');
  expect(savedAs(numbered(4)).at(-1)).toBe('Storage: hats ×4');
});

it.each([
  ['line characters', '┌─────┬─────┐\n│ Item │ Box │\n├─────┼─────┤\n│ Saw │ 1 │\n│ Axe │ 2 │\n└─────┴─────┘'],
  [
    'plus signs',
    '+-----+-----+\n| Item | Box |\n+=====+=====+\n| Saw | 1 |\n+-----+-----+\n| Axe | 2 |\n+-----+-----+',
  ],
])('reads a table that is framed with %s', (_, text) =>
  expect(savedAs(text)).toEqual(['Storage/Box 1: Saw', 'Storage/Box 2: Axe']),
);
