import { EMPTY, NEGLECTED, tool, LONG, SET_PIN, addSecret, type Shot } from './common';
import { scrollTo, tap, type } from '../../pageActions';

export const TOOL_SHOTS: Shot[] = [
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
  { name: 'tools-reminder-error', steps: [...tool('Reminders'), tap('New'), tap('Save reminder')] },
  {
    name: 'tools-focus-history',
    query: NEGLECTED,
    steps: [...tool('Focus Timer'), scrollTo('12 min of 25 min')],
  },
  { name: 'tools-focus-running', steps: [...tool('Focus Timer'), tap('Start')] },
  { name: 'tools-secrets-new-pin', steps: tool('Secrets') },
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
  {
    name: 'tools-reminder-long',
    steps: [...tool('Reminders'), tap('New'), type('Title', LONG), tap('Save reminder')],
  },
  { name: 'tools-secrets-long', steps: [...tool('Secrets'), ...SET_PIN, ...addSecret(LONG)] },
  { name: 'tools-note-date', steps: [...tool('Notes'), tap(/^Planning day/), tap('22 Sep')] },
];
