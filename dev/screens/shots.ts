import { holdAndDrag, scrollTo, tap, type, type Step } from '../pageActions';

export type Shot = { name: string; query?: string; steps?: Step[] };

const EMPTY = 'data=empty';
const PART_TIME = 'data=part-time';
const NEGLECTED = 'data=neglected';
const FIRST_LAUNCH = [tap('50% a month'), tap('Get started')];
const DETAILED = 'data=detailed';
const RING = /^September: /;

const tool = (name: string): Step[] => [tap('Tools'), tap(new RegExp(`^${name},`))];
const countedOver = (choice: string): Step[] => [
  tap(RING),
  tap(/^Counted over, /),
  tap(choice),
  tap('Days'),
];
const REPORT = [tap('Insights'), tap('Export PDF')];
const HOLIDAYS = [tap('Settings'), tap(/^Public holidays/)];
const ENGLAND = [tap(/^Country’s list/), tap(/^Region/), tap('England')];
const OLD_HOLIDAYS = 'data=old-holidays&now=2027-01-08T09:00Z';
const findCountry = (query: string): Step[] => [
  ...HOLIDAYS,
  tap(/^Country’s list/),
  tap(/^Country,/),
  type('Search', query),
];
const LONG =
  'Regional headquarters, north wing, fourth floor, beside the Donaudampfschifffahrtsgesellschaft';
const IMPORT = [tap('Settings'), tap('Import data')];
const SET_PIN = [type('New PIN', '1234'), type('Repeat the PIN', '1234'), tap('Save PIN')];
const addSecret = (label: string): Step[] => [
  tap('Add a secret'),
  type('Label', label),
  type('Value', '4821#'),
  tap('Save secret'),
];
const NEW_WEEKEND = [tap('Settings'), tap(/^Weekend days/), tap('Friday'), tap('Save weekend')];
const WEEKEND_FROM_NEXT_MONTH = [...NEW_WEEKEND, tap('From next month')];

export const SHOTS: Shot[] = [
  { name: 'onboarding', query: 'data=fresh' },
  { name: 'today' },
  { name: 'today-empty', query: EMPTY },
  { name: 'today-undo', steps: [tap('WFH')] },
  { name: 'today-weekend', query: 'now=2026-08-29T09:00Z' },
  { name: 'today-missed', query: 'data=missed' },
  { name: 'today-as-usual', query: 'data=missed', steps: [tap(/^As usual/)] },
  { name: 'today-auto-monthly', query: 'data=missed-auto' },
  { name: 'today-auto-weekly', query: 'data=missed-auto&target=weekly' },
  { name: 'today-auto-rolling', query: 'data=missed-auto&target=rolling' },
  { name: 'today-auto-weekend', query: 'data=missed-auto&target=rolling&now=2026-09-19T09:00Z' },
  { name: 'today-pdf', query: 'data=missed&target=rolling', steps: [tap('PDF')] },
  { name: 'today-first', query: 'data=fresh', steps: FIRST_LAUNCH },
  { name: 'fill-empty', query: 'data=fresh', steps: [...FIRST_LAUNCH, tap('Fill in')] },
  {
    name: 'fill',
    query: 'data=fresh',
    steps: [...FIRST_LAUNCH, ...['Fill in', 'Tuesday', 'Thursday', /^Friday 4 /].map(tap)],
  },
  { name: 'usual-calendar', query: 'data=missed', steps: [tap('Calendar')] },
  { name: 'usual-day', query: 'data=missed', steps: [tap('Calendar'), tap(/^Thursday 17 /)] },
  { name: 'usual-repeat', query: 'data=missed', steps: [tap('Calendar'), tap(/^Office every/)] },
  { name: 'calendar', steps: [tap('Calendar')] },
  { name: 'calendar-empty', query: EMPTY, steps: [tap('Calendar'), tap('Previous month')] },
  { name: 'calendar-past-day', steps: [tap('Calendar'), tap(/^Monday 7 September/)] },
  { name: 'calendar-future-day', steps: [tap('Calendar'), tap(/^Wednesday 23 September/)] },
  { name: 'targets', steps: [tap(RING)] },
  { name: 'targets-error', query: EMPTY, steps: [tap(RING), type('Office days', '25')] },
  { name: 'targets-counted-over', steps: [tap(RING), tap(/^Counted over, /)] },
  { name: 'targets-week', steps: [...countedOver('Week'), tap('3')] },
  { name: 'targets-quarter', steps: [...countedOver('Quarter'), tap('39')] },
  { name: 'targets-rolling', query: 'target=rolling', steps: [tap(/^Best 8 of 12: /)] },
  {
    name: 'targets-rolling-foot',
    steps: [
      ...countedOver('Rolling'),
      tap('3'),
      tap('Count only the best'),
      scrollTo('Count only the best'),
    ],
  },
  { name: 'today-rolling', query: 'target=rolling' },
  { name: 'calendar-weekly', query: 'target=weekly', steps: [tap('Calendar')] },
  {
    name: 'calendar-quarterly',
    query: 'target=quarterly',
    steps: [tap('Calendar'), scrollTo('Plan it for me')],
  },
  { name: 'insights-weekly', query: 'target=weekly', steps: [tap('Insights'), tap('Year')] },
  {
    name: 'insights-rolling',
    query: 'target=rolling',
    steps: [tap('Insights'), scrollTo('Office days per week')],
  },
  { name: 'settings', steps: [tap('Settings')] },
  { name: 'settings-theme', steps: [tap('Settings'), tap(/^Theme/)] },
  { name: 'settings-weekend', steps: NEW_WEEKEND },
  { name: 'settings-weekend-next-month', steps: WEEKEND_FROM_NEXT_MONTH },
  { name: 'weekend-next-month', steps: [...WEEKEND_FROM_NEXT_MONTH, tap(/^Weekend days/)] },
  { name: 'details-today', query: PART_TIME },
  { name: 'details-calendar', query: PART_TIME, steps: [tap('Calendar')] },
  {
    name: 'details-unlogged',
    query: PART_TIME,
    steps: [tap('Calendar'), tap(/^Monday 14 September/)],
  },
  {
    name: 'details-logged',
    query: PART_TIME,
    steps: [tap('Calendar'), tap(/^Monday 14 September/), tap('Office')],
  },
  {
    name: 'details-next',
    query: 'data=missed',
    steps: [tap('Calendar'), tap(/^Monday 14 September/), tap('Office')],
  },
  {
    name: 'details-half',
    query: PART_TIME,
    steps: [tap('Calendar'), tap(/^Tuesday 15 September/), tap('Half day'), tap('Sick')],
  },
  {
    name: 'details-day-off',
    query: PART_TIME,
    steps: [tap('Calendar'), tap(/^Friday 18 September/)],
  },
  {
    name: 'details-over-limit',
    query: PART_TIME,
    steps: [
      tap('Calendar'),
      tap('Next month'),
      tap('Select Mondays'),
      tap('Select Tuesdays'),
      tap('Select Wednesdays'),
      tap('Select Thursdays'),
      tap('Plan WFH'),
    ],
  },
  { name: 'details-settings', query: PART_TIME, steps: [tap('Settings')] },
  { name: 'details-days-off-empty', query: EMPTY, steps: [tap('Settings'), tap(/^Days off/)] },
  {
    name: 'details-days-off',
    query: PART_TIME,
    steps: [
      tap('Settings'),
      tap(/^Days off/),
      tap('One day every other week'),
      scrollTo('Saved patterns'),
    ],
  },
  { name: 'details-home-empty', query: EMPTY, steps: [tap('Settings'), tap(/^Home hours/)] },
  { name: 'details-home', query: PART_TIME, steps: [tap('Settings'), tap(/^Home hours/)] },
  { name: 'settings-privacy', steps: [tap('Settings'), tap('Privacy')] },
  { name: 'insights', steps: [tap('Insights')] },
  { name: 'insights-foot', steps: [tap('Insights'), scrollTo('Work patterns')] },
  { name: 'insights-empty', query: EMPTY, steps: [tap('Insights')] },
  { name: 'insights-one-entry', query: EMPTY, steps: [tap('Office'), tap('Insights')] },
  {
    name: 'insights-zeros',
    query: 'now=2027-06-16T09:00Z',
    steps: [tap('Insights'), scrollTo('Office days per month')],
  },
  {
    name: 'insights-year',
    query: 'now=2026-12-16T09:00Z',
    steps: [tap('Insights'), tap('Year'), scrollTo('Office days per month')],
  },
  { name: 'report', steps: REPORT },
  { name: 'report-quarter', steps: [tap('Insights'), tap('Quarter'), tap('Export PDF')] },
  { name: 'report-empty', query: EMPTY, steps: REPORT },
  { name: 'report-target', query: DETAILED, steps: [...REPORT, tap('Target')] },
  { name: 'report-plan', query: DETAILED, steps: [...REPORT, tap('Next month')] },
  { name: 'report-dates', query: DETAILED, steps: [...REPORT, tap('Dates')] },
  {
    name: 'report-dates-error',
    query: DETAILED,
    steps: [...REPORT, tap('Dates'), tap(/^First day/), type('First day', '2020-01-01')],
  },
  { name: 'report-year-start', steps: [...REPORT, tap('Year'), tap(/^A year from/)] },
  {
    name: 'report-tax-year',
    query: DETAILED,
    steps: [...REPORT, tap('Dates'), tap(/^A year from/), tap('July to June')],
  },
  {
    name: 'report-notes',
    query: DETAILED,
    steps: [...REPORT, tap('Previous month'), tap(/^Forgot badge/), scrollTo('Name on the report')],
  },
  { name: 'report-days', query: DETAILED, steps: [...REPORT, scrollTo('Day by day')] },
  { name: 'auto-arrived', query: 'data=arrived' },
  { name: 'auto-day', query: 'data=visited', steps: [tap(/^Tuesday 15 September/)] },
  { name: 'auto-on-leave', query: 'data=visited' },
  {
    name: 'auto-unfinished',
    query: EMPTY,
    steps: [tap('Settings'), tap(/^Mode/), tap('Auto'), tap('Back'), tap('Today')],
  },
  { name: 'auto-revoked', query: 'data=revoked' },
  { name: 'auto-mode', query: EMPTY, steps: [tap('Settings'), tap(/^Mode/)] },
  { name: 'auto-setup', steps: [tap('Settings'), tap(/^Mode/), tap('Auto')] },
  { name: 'office', steps: [tap('Settings'), tap(/^Office location/)] },
  {
    name: 'office-search',
    query: EMPTY,
    steps: [tap('Settings'), tap(/^Office location/), type('Search', 'springf')],
  },
  {
    name: 'office-link',
    query: EMPTY,
    steps: [
      tap('Settings'),
      tap(/^Office location/),
      type('Search', 'maps.apple.com/?ll=53.481,-2.237'),
    ],
  },
  {
    name: 'office-address',
    query: EMPTY,
    steps: [tap('Settings'), tap(/^Office location/), type('Search', '55 2nd Street')],
  },
  { name: 'tools', steps: [tap('Tools')] },
  { name: 'tools-empty', query: EMPTY, steps: [tap('Tools')] },
  ...['Notes', 'Reminders', 'Coffee', 'Focus Timer', 'Salary Reminder'].flatMap((title) => {
    const name = `tools-${title.toLowerCase().replace(' ', '-')}`;
    return [
      { name, steps: tool(title) },
      { name: `${name}-empty`, query: EMPTY, steps: tool(title) },
    ];
  }),
  { name: 'tools-note', steps: [...tool('Notes'), tap(/^Planning day/)] },
  { name: 'tools-note-in-calendar', steps: [tap('Calendar'), tap(/^Tuesday 22 September/)] },
  { name: 'tools-reminder-error', steps: [...tool('Reminders'), tap('New'), tap('Save reminder')] },
  { name: 'neglected-today', query: NEGLECTED, steps: [scrollTo('Recent days have no backup.')] },
  {
    name: 'neglected-settings',
    query: NEGLECTED,
    steps: [tap('Settings'), scrollTo('Erase all data')],
  },
  {
    name: 'neglected-tools',
    query: NEGLECTED,
    steps: [tap('Tools'), tap('Add a cup'), tap('Add a cup'), tap('Add a cup')],
  },
  {
    name: 'neglected-focus',
    query: NEGLECTED,
    steps: [...tool('Focus Timer'), scrollTo('12 min of 25 min')],
  },
  { name: 'tools-focus-running', steps: [...tool('Focus Timer'), tap('Start')] },
  { name: 'tools-secrets-new-pin', steps: tool('Secrets') },
  { name: 'tools-secrets-empty', steps: [...tool('Secrets'), ...SET_PIN] },
  {
    name: 'tools-secrets',
    steps: [
      ...tool('Secrets'),
      ...SET_PIN,
      ...addSecret('Door'),
      ...addSecret('Locker'),
      tap('Door, hidden'),
    ],
  },
  {
    name: 'tools-secrets-edit',
    steps: [...tool('Secrets'), ...SET_PIN, ...addSecret('Door'), tap('Edit Door')],
  },
  {
    name: 'tools-secrets-locked',
    steps: [
      ...tool('Secrets'),
      ...SET_PIN,
      tap('Back'),
      ...tool('Secrets'),
      type('PIN', '9999'),
      tap('Unlock'),
    ],
  },
  { name: 'data-export', steps: [tap('Settings'), tap(/^Export data/)] },
  {
    name: 'data-export-secrets',
    steps: [
      ...tool('Secrets'),
      ...SET_PIN,
      ...addSecret('Door'),
      tap('Back'),
      tap('Settings'),
      tap(/^Export data/),
      tap('Export with secrets'),
      type('PIN', '1234'),
      tap('Unlock'),
    ],
  },
  {
    name: 'data-import',
    steps: [
      tap('Settings'),
      tap(/^Export data/),
      tap('Export'),
      tap('Back'),
      tap('Import data'),
      tap('Choose a file'),
    ],
  },
  {
    name: 'data-import-deleted',
    steps: [
      tap('Settings'),
      tap(/^Export data/),
      tap('Export'),
      tap('Back'),
      tap('Calendar'),
      tap(/^Tuesday 8 September/),
      tap('Delete entry'),
      tap('Settings'),
      tap('Import data'),
      tap('Choose a file'),
    ],
  },
  { name: 'data-export-empty', query: EMPTY, steps: [tap('Settings'), tap(/^Export data/)] },
  {
    name: 'data-import-refused',
    steps: [tap('Settings'), tap('Import data'), tap('Choose a file')],
  },
  { name: 'import-start', steps: IMPORT },
  { name: 'import-paste', steps: [...IMPORT, tap('Paste rows')] },
  {
    name: 'import-paste-error',
    steps: [
      ...IMPORT,
      tap('Paste rows'),
      type('Rows', 'Date\tStatus\n16 Mar\tOffice'),
      tap('Preview'),
    ],
  },
  {
    name: 'import-questions',
    query: 'pick=unclear',
    steps: [...IMPORT, tap('Choose a file'), tap('3 August 2026')],
  },
  { name: 'import-preview', query: 'pick=year', steps: [...IMPORT, tap('Choose a file')] },
  {
    name: 'import-calendar',
    query: 'pick=calendar',
    steps: [...IMPORT, tap('Choose a file'), tap('Public holidays')],
  },
  {
    name: 'import-onboarding',
    query: 'data=fresh&pick=year',
    steps: [
      tap(/^Import a/),
      tap('Choose a file'),
      tap(/^Import \d/),
      tap('60% a month'),
      scrollTo('Office target'),
    ],
  },
  { name: 'share-plan-button', steps: [tap('Calendar'), scrollTo('Share plan')] },
  { name: 'share-plan', steps: [tap('Calendar'), tap('Share plan')] },
  { name: 'data-erase', steps: [tap('Settings'), tap('Erase all data')] },
  {
    name: 'calendar-selection',
    steps: [tap('Calendar'), holdAndDrag(/^Monday 14 September/, /^Friday 18 September/)],
  },
  {
    name: 'calendar-leave',
    steps: [
      tap('Calendar'),
      tap('Next month'),
      tap(/^Monday 5 October/),
      tap('Mark as holiday'),
      type('Holiday name', 'Founders’ Day'),
      tap('Save holiday'),
    ],
  },
  { name: 'holidays-empty', query: EMPTY, steps: HOLIDAYS },
  {
    name: 'holidays',
    query: EMPTY,
    steps: [...HOLIDAYS, ...ENGLAND, tap('Save holidays')],
  },
  { name: 'holidays-add', steps: [...HOLIDAYS, tap('Add a holiday')] },
  { name: 'holidays-list', steps: [...HOLIDAYS, ...ENGLAND] },
  {
    name: 'holidays-list-removed-day',
    query: EMPTY,
    steps: [
      ...HOLIDAYS,
      ...ENGLAND,
      tap('Save holidays'),
      tap('Remove Good Friday'),
      tap(/^Country’s list/),
    ],
  },
  {
    name: 'holidays-add-unsaved',
    steps: [...HOLIDAYS, tap('Add a holiday'), type('Holiday name', 'Diwali'), tap('Close')],
  },
  { name: 'holidays-search', steps: findCountry('England') },
  {
    name: 'holidays-optional',
    steps: [...findCountry('Ontario'), tap('Canada'), scrollTo('Remembrance Day')],
  },
  {
    name: 'holidays-list-estimated',
    query: 'now=2027-01-08T09:00Z',
    steps: [...findCountry('UAE'), tap('United Arab Emirates')],
  },
  {
    name: 'holidays-estimated',
    query: `${EMPTY}&now=2027-01-08T09:00Z`,
    steps: [...findCountry('UAE'), tap('United Arab Emirates'), tap('Save holidays')],
  },
  { name: 'holidays-updated', query: OLD_HOLIDAYS, steps: HOLIDAYS },
  {
    name: 'holidays-review',
    query: OLD_HOLIDAYS,
    steps: [...HOLIDAYS, tap('Review'), tap('Add Boxing Day')],
  },
  { name: 'holidays-country', steps: [...HOLIDAYS, tap(/^Country’s list/), tap(/^Country,/)] },
  {
    name: 'settings-usual-days',
    steps: [tap('Settings'), tap(/^Usual office days/), tap('Tuesday')],
  },
  {
    name: 'settings-foot',
    steps: [tap('Settings'), tap('Daily check-in'), scrollTo('Check-in time')],
  },
  {
    name: 'long-office',
    steps: [
      tap('Settings'),
      tap(/^Office location/),
      type('Name', LONG),
      tap('Save office'),
      tap('Not now'),
    ],
  },
  {
    name: 'long-holiday',
    steps: [
      tap(/^Wednesday 16 September/),
      tap('Mark as holiday'),
      type('Holiday name', LONG),
      tap('Save holiday'),
      scrollTo('Office today'),
    ],
  },
  {
    name: 'long-reminder',
    steps: [...tool('Reminders'), tap('New'), type('Title', LONG), tap('Save reminder')],
  },
  { name: 'long-secret', steps: [...tool('Secrets'), ...SET_PIN, ...addSecret(LONG)] },
  { name: 'tools-note-date', steps: [...tool('Notes'), tap(/^Planning day/), tap('22 Sep')] },
];
