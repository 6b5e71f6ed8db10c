import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { SAMPLE } from '../../dev/sample';
import { openApp } from '../helpers/app';
import { tap } from '../helpers/user';

test.each([
  [['Today']],
  [['Calendar']],
  [['Calendar', /^Monday 7 September/]],
  [['Insights', 'Export PDF']],
  [['Tools', /^Notes/, /^Planning day/]],
  [['Tools', /^Reminders/, 'New']],
  [['Tools', /^Focus Timer/]],
  [['Settings']],
  [['Settings', /^Target/]],
  [['Settings', /^Office location/]],
  [['Settings', /^Public holidays/]],
])('after %p, every control has a name and is 44 points high', async (path) => {
  await openApp(SAMPLE);

  await tap(...path);

  for (const { props } of screen.getAllByRole(/^(button|tab|radio|checkbox|switch)$/)) {
    expect(props.accessibilityLabel).toMatch(/\w/);
    expect(StyleSheet.flatten(props.style).minHeight).toBeGreaterThanOrEqual(44);
  }
});

test('a snackbar is announced', async () => {
  const announce =
    Platform.OS === 'ios'
      ? AccessibilityInfo.announceForAccessibilityWithOptions
      : AccessibilityInfo.announceForAccessibility;
  await openApp();

  await tap('Office');

  expect(jest.mocked(announce).mock.lastCall[0]).toBe('Today logged as Office');
});
