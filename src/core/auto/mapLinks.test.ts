import { findLink, parseMapLink } from './mapLinks';

test.each([
  'https://www.google.com/maps/place/Acme/@53.5,-2.3,14z/data=!4m6!3m5!8m2!3d53.481!4d-2.237!16s',
  'https://www.google.com/maps/place/Acme/data=!8m2!3d53.1!4d-2.1!3m5!8m2!3d53.481!4d-2.237',
  'https://www.google.co.uk/maps/@53.481,-2.237,17z',
  'https://www.google.com/maps/search/?api=1&query=53.481%2C-2.237',
  'https://www.google.com/maps/search/53.481,+-2.237?entry=tts',
  'maps.google.com/?q=53.481,-2.237',
  'https://maps.apple.com/?q=55,%202nd%20Street&ll=53.481,-2.237',
  'https://maps.apple.com/place?coordinate=53.481%2C-2.237&name=Marked%20Location',
  'Acme Ltd https://maps.apple.com/?ll=53.481,-2.237 ',
])('reads the place in %s', (text) => {
  expect(parseMapLink(findLink(text))).toEqual({ lat: 53.481, lon: -2.237 });
});

test.each([
  'https://maps.app.goo.gl/Ab12Cd34',
  'https://maps.apple.com/?q=55,+2nd+Street',
  'https://maps.apple.com/?q=5,+12+High+Street',
  'https://maps.apple.com/?ll=91.5,10.2',
  'https://maps.google.com/?q=100%',
])('finds no place in %s', (link) => {
  expect(parseMapLink(link)).toBeNull();
});

test.each(['St. Louis', 'Biel/Bienne', '53.481, -2.237'])('“%s” is no link', (text) => {
  expect(findLink(text)).toBeNull();
});

test('the middle of a route’s view is not taken for a place', () => {
  expect(parseMapLink('https://www.google.com/maps/dir/Home/Work/@51.4,-0.2,12z')).toBeNull();
});
