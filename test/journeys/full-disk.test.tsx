import { SAMPLE } from '../../dev/sample';
import { focusAt } from '../../dev/sample/tools';
import { launch } from '../helpers/app';
import { exportData, tapAndFinish } from '../helpers/backup';
import { breakStatements, phoneWith } from '../helpers/phone';
import { tap, text, type } from '../helpers/user';

let phone;

beforeEach(async () => {
  phone = await phoneWith({
    ...SAMPLE,
    focusSessions: [focusAt('2026-09-16T08:30Z', { state: 'running', actualSec: 0 })],
  });
  breakStatements(phone, /^(insert|update|delete)/);
  await launch(phone);
});

test('the app opens, though a focus session was left open', () => {
  expect(text('Wednesday 16 September')).toBeOnTheScreen();
});

test('a backup is exported', async () => {
  const file = await exportData(phone);

  expect(JSON.parse(file).entries).toHaveLength(SAMPLE.entries.length);
  expect(text(/^Couldn’t export/)).toBeNull();
});

test('a PDF is exported', async () => {
  await tapAndFinish('Insights', 'Export PDF', 'Export');

  expect(phone.files.shared).toMatchObject([{ kind: 'pdf' }]);
});

test('a PDF is exported with a name that can’t be stored', async () => {
  const print = jest.spyOn(phone.printer, 'print');
  await tap('Insights', 'Export PDF');
  await type('What name goes on the report?', 'Zoë Müller');

  await tapAndFinish('Export');

  expect(print.mock.lastCall[0]).toContain('Zoë Müller');
});
