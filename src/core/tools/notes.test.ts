import { sanitise } from './notes';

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
