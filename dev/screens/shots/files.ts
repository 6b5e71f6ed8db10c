import { tool, SET_PIN, addSecret, type Shot } from './common';
import { scrollTo, tap, type } from '../../pageActions';

const IMPORT = [tap('Settings'), tap('Import data')];

export const FILE_SHOTS: Shot[] = [
  { name: 'export', steps: [tap('Settings'), tap(/^Export data/)] },
  {
    name: 'export-secrets',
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
    name: 'import-backup',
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
  {
    name: 'import-refused',
    steps: [tap('Settings'), tap('Import data'), tap('Choose a file')],
  },
  { name: 'import-start', steps: IMPORT },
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
];
