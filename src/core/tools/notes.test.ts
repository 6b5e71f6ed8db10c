import * as fc from 'fast-check';

import { sanitise } from './notes';
import { noteOn } from '../../../dev/sample/tools';

test.each([
  ['a script', 'a<script>run()</script>b', 'ab'],
  ['an event attribute', '<b onmouseover="run()">a</b>', '<b>a</b>'],
  ['an image', 'a<img src="pixel.gif" onerror="run()">', 'a'],
  ['a link', '<a href="javascript:run()">a</a>', 'a'],
  ['a style that loads a picture', '<p style="background: url(pixel.gif)">a</p>', '<p>a</p>'],
  ['a frame', '<iframe src="page.html"></iframe>a', 'a'],
])('%s is removed', (_case, html, clean) => {
  expect(sanitise(html)).toBe(clean);
});

test('what the toolbar makes is kept', () => {
  const html =
    '<div><b>a</b><i>b</i><u>c</u><strike>d</strike><br></div><ol><li>1 &lt; 2</li></ol>';

  expect(sanitise(html)).toBe(html);
});

test('whatever goes in, only bare, allowed tags come out', () => {
  const piece = fc.constantFrom(
    '<',
    '>',
    '</',
    '<b>',
    '</p>',
    'img',
    'script',
    ' on=',
    '"',
    '<!--',
    '-->',
  );

  return fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      expect(sanitise(pieces.join('')).replace(/<\/?[bp]>/g, '')).not.toMatch(/[<>]/);
    }),
  );
});

test('a tag padded to the longest note comes out bare', () => {
  expect(sanitise(`<p a${' '.repeat(199_000)}b>`)).toBe('<p>');
});

test('a letter under the most accents that a note can hold is found without them', () => {
  const bodyHtml = `e${'\u0301'.repeat(99_000)}${'\u0316'.repeat(99_000)}`;

  expect(noteOn('2026-09-01', '', { bodyHtml }).searchText).toBe('e');
});
