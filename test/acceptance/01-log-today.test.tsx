import { install } from '../helpers/app';
import { control, labelled, tap } from '../helpers/user';

test('tapping Office on a fresh install marks today as office in the Calendar', async () => {
  await install();

  await tap('Skip', 'Office', 'Calendar');

  expect(control('Wednesday 16 September, today, Office')).toBeOnTheScreen();
});

test('tapping Office on a fresh install shows 1 office day in Insights', async () => {
  await install();

  await tap('Skip', 'Office', 'Insights');

  expect(labelled('Office 1 day, WFH 0 days, Leave 0 days')).toBeOnTheScreen();
});
