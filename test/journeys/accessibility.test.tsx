import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { SAMPLE } from '../../dev/sample';
import { DETAILED } from '../../dev/sample/detailed';
import { SAMPLE_FILES } from '../../dev/sample/files';
import { OLD_HOLIDAYS } from '../../dev/sample/holidays';
import { missedWeek } from '../../dev/sample/missedWeek';
import { PART_TIMER } from '../../dev/sample/partTimer';
import { targetFrom } from '../../dev/sample/targets';
import { install, openApp } from '../helpers/app';
import { chooseFile, exportData } from '../helpers/backup';
import { tap } from '../helpers/user';

const CONTROL = /^(button|tab|radio|checkbox|switch)$/;
const STATE_BY_ROLE = { tab: 'selected', radio: 'checked', checkbox: 'checked', switch: 'checked' };

const RECORDS = {
  sample: SAMPLE,
  detailed: DETAILED,
  'part-time': PART_TIMER,
  'missed week': missedWeek('weekly', false),
  'old holidays': OLD_HOLIDAYS,
  'later target': { targets: [targetFrom('2026-12-01', 'days', 4)] },
};

function faultsOf({ role, accessibilityLabel: name = '', accessibilityState, style }) {
  const state = STATE_BY_ROLE[role];
  return [
    !/\w/.test(name) && `a ${role} has no name`,
    !CONTROL.test(role) && `${name} has no role`,
    state && accessibilityState[state] === undefined && `${name} has no ${state} state`,
    (StyleSheet.flatten(style)?.minHeight ?? 0) < 44 && `${name} is under 44 points high`,
  ].filter(Boolean);
}

/** What is wrong with the fields, and with whatever answers a tap, that a screen reader can reach. */
function accessFaults() {
  const reachable = (matches) =>
    screen.container.queryAll((element) => matches(element) && !isHiddenFromAccessibility(element));
  const tappables = reachable(({ props }) => props.onClick && props.accessible);
  const fields = reachable(({ type }) => type === 'TextInput');
  if (tappables.length === 0) return ['nothing can be tapped'];
  return [
    ...tappables.flatMap(({ props }) => faultsOf(props)),
    ...fields.filter(({ props }) => !props['aria-label']).map(() => 'a field has no name'),
  ];
}

describe('every control has a name, a role, its state and room for a thumb', () => {
  test.each([
    ['sample', ['Today']],
    ['missed week', ['Today']],
    ['missed week', ['Calendar']],
    ['missed week', ['Calendar', /^Thursday 17 September/]],
    ['sample', ['Calendar', /^Monday 7 September/]],
    ['sample', ['Calendar', 'Select', /^Monday 14 September/, /^Friday 18 September/]],
    ['sample', ['Calendar', 'Share plan']],
    ['part-time', ['Calendar', /^Tuesday 15 September/, 'Half day']],
    ['part-time', ['Calendar', /^Friday 18 September/]],
    ['detailed', ['Insights', 'Year']],
    ['sample', ['Insights', 'Export PDF']],
    ['detailed', ['Insights', 'Export PDF', 'Previous month']],
    ['detailed', ['Insights', 'Export PDF', 'Dates']],
    ['sample', ['Tools', /^Notes/, /^Planning day/]],
    ['sample', ['Tools', /^Reminders/, 'New']],
    ['sample', ['Tools', /^Focus Timer/]],
    ['sample', ['Settings']],
    ['sample', ['Settings', /^Target/]],
    ['sample', ['Settings', /^Target/, /^Counted over/]],
    ['sample', ['Settings', /^Target/, /^Counted over/, '2 weeks']],
    ['sample', ['Settings', /^Target/, /^Counted over/, 'Rolling', 'Days', 'Count only the best']],
    ['later target', ['Settings', /^Target/, /^Counted over/, 'Week', '3', 'Save target']],
    ['sample', ['Settings', /^Office location/]],
    ['sample', ['Settings', /^Weekend days/, 'Friday', 'Save weekend']],
    ['sample', ['Settings', /^Usual office days/, 'Tuesday']],
    ['part-time', ['Settings', /^Days off/, 'One day every other week']],
    ['part-time', ['Settings', /^Home hours/]],
    ['old holidays', ['Settings', /^Public holidays/]],
    ['old holidays', ['Settings', /^Public holidays/, 'Review']],
    ['old holidays', ['Settings', /^Public holidays/, 'Add a holiday']],
    ['old holidays', ['Settings', /^Public holidays/, /^Country’s list/]],
    ['sample', ['Settings', /^Public holidays/, /^Country’s list/, /^Country,/]],
    ['sample', ['Settings', 'Import data']],
    ['sample', ['Settings', 'Import data', 'Paste rows']],
  ])('with %s records, after %p', async (records, path) => {
    await openApp(RECORDS[records]);

    await tap(...path);

    expect(accessFaults()).toEqual([]);
  });

  test.each([[[]], [['50% a month', 'Get started']], [['Get started', 'Fill in', 'Tuesday']]])(
    'on the first launch, after %p',
    async (path) => {
      await install();

      await tap(...path);

      expect(accessFaults()).toEqual([]);
    },
  );

  test.each(Object.keys(SAMPLE_FILES))('while importing the %s file', async (name) => {
    const phone = await openApp(SAMPLE);
    await tap('Settings', 'Import data');

    await chooseFile(phone, SAMPLE_FILES[name]);

    expect(accessFaults()).toEqual([]);
  });

  test('while importing a backup', async () => {
    const phone = await openApp(SAMPLE);
    const backup = await exportData(phone);
    await tap('Import data');

    await chooseFile(phone, backup);

    expect(accessFaults()).toEqual([]);
  });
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
