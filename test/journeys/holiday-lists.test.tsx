import { awayUntil, openApp } from '../helpers/app';
import { storedDates } from '../helpers/phone';
import { control, holdAndDrag, tap, text, type } from '../helpers/user';

async function openListOf(search, country) {
  const phone = await openApp({}, { now: '2027-01-08T09:00Z', locale: { region: 'FR' } });
  await tap('Settings', /^Public holidays/, /^Country’s list/, /^Country,/);
  await type('Search', search);
  await tap(country);
  return phone;
}

test('a search for a region chooses it with its country', async () => {
  await openListOf('England', 'United Kingdom');

  expect(control('Region, England')).toBeOnTheScreen();
});

test('a list chosen in January keeps Christmas Day out of a drag over December', async () => {
  const phone = await openListOf('England', 'United Kingdom');
  await tap('Save holidays', 'Back', 'Calendar', 'Previous month');

  await holdAndDrag(/^Thursday 24 December/, /^Tuesday 29 December/);
  await tap('Log the selection as WFH');

  expect(storedDates(phone, 'entries')).toEqual(['2026-12-24', '2026-12-29']);
});

test('in the US, federal days start ticked and a state’s own do not', async () => {
  await openListOf('Texas', 'United States');

  expect(control('Veterans Day')).toBeChecked();
  expect(control('San Jacinto Day')).not.toBeChecked();
});

test('a federal day can be ticked in Ontario, and then comes each year', async () => {
  const phone = await openListOf('Ontario', 'Canada');
  await tap('Remembrance Day', 'Save holidays');

  await awayUntil(phone, '2029-02-01T09:00Z');

  expect(storedDates(phone, 'holidays')).toEqual(
    expect.arrayContaining(['2027-11-11', '2030-11-11']),
  );
});

test('an optional substitute day is told apart from its public holiday', async () => {
  await openListOf('Ontario', 'Canada');

  expect(control('Canada Day')).toBeChecked();
  expect(control('Canada Day (observed)')).not.toBeChecked();
});

test('an estimated date says so, in the list and once it is saved', async () => {
  await openListOf('UAE', 'United Arab Emirates');
  expect(control('Eid al-Fitr')).toHaveTextContent(/Tue 9 Mar 2027 \(estimated\)/);

  await tap('Save holidays');

  expect(text('Eid al-Fitr (estimated)')).toBeOnTheScreen();
});

test('a year that the source does not cover says so', async () => {
  await openListOf('Sri Lanka', 'Sri Lanka');

  await tap('Save holidays', 'Next year');

  expect(text(/^This list covers 2020 to 2026/)).toBeOnTheScreen();
});

test('a country that the source does not cover says so', async () => {
  await openListOf('Bangladesh', 'Bangladesh');

  await tap('Save holidays');

  expect(text(/^Lanyard has no list for this country/)).toBeOnTheScreen();
});
