import { openApp } from '../helpers/app';
import { text } from '../helpers/user';

function mockTooEarly() {
  throw new Error('Loaded before Today was on screen.');
}

jest.mock('react-native-gifted-charts', () => mockTooEarly());
jest.mock('../../src/core/report/html', () => mockTooEarly());
jest.mock('../../src/components/days/DaySheet', () => mockTooEarly());
jest.mock('valibot', () => mockTooEarly());
jest.mock('../../src/assets/data/holidays.json', () => mockTooEarly());
jest.mock('papaparse', () => mockTooEarly());
jest.mock('ical.js', () => mockTooEarly());
jest.mock('xss', () => mockTooEarly());
jest.mock('../../src/assets/data/places.json', () => mockTooEarly());

test('Today appears without the heavy code and data of other screens', async () => {
  await openApp();

  expect(text('Wednesday 16 September')).toBeOnTheScreen();
});
