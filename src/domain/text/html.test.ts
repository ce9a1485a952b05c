import fc from 'fast-check';
import { expect, it } from 'vitest';

import { apply, filled } from '../../../tests/support/homes';
import { NEW_HOME } from '../records/snapshot';
import { savePost } from '../rules/posts';
import { cleanHtml, visibleLength } from './html';

it.each([
  ['<p>Label <b>two</b> sides</p>', '<p>Label <b>two</b> sides</p>'],
  ['a &lt; b, &lt;b&gt;', 'a &lt; b, &lt;b&gt;'],
  ['a < b', 'a &lt; b'],
  ['<p>1 < 2 and 3 > 2</p>', '<p>1 &lt; 2 and 3 &gt; 2</p>'],
  ['<img src="x.png" onerror="run()">kept', 'kept'],
  ['<script>run()</script><style>*{}</style>kept', 'kept'],
  ['<a href="javascript:run()">kept</a>', 'kept'],
  ['<b onclick="run()" style="background:url(x.png)">kept</b>', '<b>kept</b>'],
])('cleans %s', (html, clean) => expect(cleanHtml(html)).toBe(clean));

it('leaves only bare allowed tags, and changes nothing the second time', () => {
  const piece = fc.constantFrom(
    '<',
    '>',
    '/',
    '"',
    "'",
    ' ',
    '=',
    'b',
    'script',
    'img',
    '<!--',
    '-->',
    '&',
    '&lt;',
    '<p>',
    '</script>',
    '<script>',
    '\n',
    '\0',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30, size: 'max' }), (pieces) => {
      const clean = cleanHtml(pieces.join(''));
      expect(clean.replace(/<\/?(?:b|p)(?: \/)?>/g, '')).not.toMatch(/[<>]/);
      expect(cleanHtml(clean)).toBe(clean);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

it('limits a post by its visible characters', () => {
  expect(visibleLength('<p>a&nbsp;<b>🧦</b>&lt;</p>')).toBe(4);
  const save = (count) =>
    apply(NEW_HOME, savePost('p', filled({ title: 'T', tag: ' ', bodyHtml: '<b>&amp;</b>'.repeat(count) })));
  expect(save(10_000).posts[0].tag).toBeNull();
  expect(() => save(10_001)).toThrow('Body must be 10,000 characters or fewer');
});
