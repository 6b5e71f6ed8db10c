import { DARK, LIGHT } from './palette';

function luminance(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a: string, b: string) {
  const levels = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('all text reaches 4.5:1 in the %s theme', (_name, palette) => {
  const { text, muted, onFill, surface, background, sunken } = palette;
  const hues = Object.values(palette).filter((value) => typeof value === 'object');
  const pairs = [
    [onFill, text],
    ...[surface, background, sunken].flatMap((ground) => [
      [text, ground],
      [muted, ground],
    ]),
    ...hues.flatMap(({ ink, tint }) => [
      [ink, surface],
      [ink, background],
      [ink, tint],
      [muted, tint],
      [onFill, ink],
    ]),
  ];

  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});
