import { screen } from '@testing-library/react-native';

import { openApp } from '../helpers/app';
import { control, tap } from '../helpers/user';

const planThreeWeekdaysAhead = () => tap('Calendar', /^Monday 21 September/, 'Plan office day');

test('a planned day shows an outline', async () => {
  await openApp();

  await planThreeWeekdaysAhead();

  const [cell] = control('Monday 21 September, Planned').children;
  expect(cell).toHaveStyle({ borderStyle: 'dashed' });
});

test('a planned day shows on the ring as projected progress', async () => {
  await openApp();
  expect(screen.queryByTestId('projected-arc')).toBeNull();

  await planThreeWeekdaysAhead();
  await tap('Today');

  expect(screen.getByTestId('projected-arc')).toBeOnTheScreen();
  expect(control(/^September: 0 office days, 1 planned/)).toBeOnTheScreen();
});
