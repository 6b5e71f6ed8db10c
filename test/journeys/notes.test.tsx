import { fireEvent } from '@testing-library/react-native';

import { noteOn } from '../../dev/sample/tools';
import { consecutiveDays } from '../../src/core/time/days';
import { openApp, relaunch, wait } from '../helpers/app';
import { breakStatements, rowsOf } from '../helpers/phone';
import { control, controls, labelled, openTool, pick, tap, text, type } from '../helpers/user';

const NOTES = [
  noteOn('2026-09-01', 'Café list', { bodyHtml: '<p>50% off at <b>Zür</b>ich &amp; Co</p>' }),
  noteOn('2026-09-10', 'Code', { bodyHtml: '<div>snake_case</div><div>names</div>' }),
];

async function openNotes(notes = NOTES) {
  const phone = await openApp({ notes });
  await openTool('Notes');
  return phone;
}

async function goBack() {
  await tap('Back');
  await wait(100);
}

const titles = () =>
  controls(/, edited /).map(({ props }) => props.accessibilityLabel.split(',')[0]);

test('the note edited last comes first', async () => {
  await openNotes();
  await tap(/^Café list/);

  await type('Title', 'Cafés');
  await goBack();

  expect(titles()).toEqual(['Cafés', 'Code']);
});

test.each([
  [' CAFE ', ['Café list']],
  ['zurich & co', ['Café list']],
  ['%', ['Café list']],
  ['_', ['Code']],
  ['div', []],
  ['amp', []],
  ['casenames', []],
])('a search for “%s” finds %j', async (query, found) => {
  await openNotes();

  await type('Search', query);

  expect(titles()).toEqual(found);
});

test('text typed an instant before going back is kept', async () => {
  await openNotes([]);
  await tap('New note');

  await type('Text', '<p>Last words</p>');
  await fireEvent.press(control('Back'));
  await wait(100);

  expect(text('Last words')).toBeOnTheScreen();
});

test('text survives the app being killed in the background', async () => {
  const phone = await openNotes([]);
  await tap('New note');
  await type('Text', 'Half a thought');
  await wait(50);

  await relaunch(phone);
  await openTool('Notes');

  expect(text('Half a thought')).toBeOnTheScreen();
});

test('a new note left untouched is not stored', async () => {
  const phone = await openNotes([]);

  await tap('New note');
  await goBack();

  expect(rowsOf(phone, 'notes')).toEqual([]);
});

test('a note that could not be saved is not left without a question', async () => {
  const phone = await openNotes();
  await tap(/^Code/);
  breakStatements(phone, /^insert/);

  await type('Title', 'Style');
  await goBack();

  expect(text('Discard your changes?')).toBeOnTheScreen();
});

test('stored HTML is sanitised again before the editor sees it', async () => {
  await openNotes([{ ...NOTES[1], bodyHtml: '<p onclick="run()">Hi</p><img src="pixel.gif">' }]);

  await tap(/^Code/);

  expect(labelled('Text')).toHaveDisplayValue('<p>Hi</p>');
});

test('deleting asks first', async () => {
  await openNotes();

  await tap(/^Code/, 'Delete');
  expect(text('Delete this note?')).toBeOnTheScreen();

  await tap('Delete');
  expect(titles()).toEqual(['Café list']);
});

test('a note linked to a date opens from that day’s Calendar sheet', async () => {
  await openNotes();
  await tap(/^Code/, 'Date');
  await pick('Date', '2026-09-22');
  await tap('Link');
  await goBack();

  await tap('Back', 'Calendar', /^Tuesday 22 September/, 'Code');

  expect(labelled('Title')).toHaveDisplayValue('Code');
});

test('an overlong title doesn’t stop the text from being saved', async () => {
  const phone = await openNotes([]);
  await tap('New note');

  await type('Title', 'x'.repeat(121));
  await type('Text', 'Keep this');
  await wait(50);

  expect(rowsOf(phone, 'notes')).toMatchObject([{ title: '', bodyHtml: 'Keep this' }]);
});

test('a toolbar button shows that its format is on', async () => {
  await openNotes();

  await tap(/^Code/, 'Bold');

  expect(control('Bold')).toBeSelected();
});

test('older notes are read only when the list is scrolled to its end', async () => {
  const phone = await openNotes(consecutiveDays('2026-01-01', 40).map((day) => noteOn(day, day)));
  phone.sqlite.rowsRead = 0;

  await fireEvent(control(/^2026-02-09/), 'endReached');

  expect(phone.sqlite.rowsRead).toBe(40);
});
