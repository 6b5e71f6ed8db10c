import type { Part } from '../backup/preview';

export const PART_LABELS: Record<Part, string> = {
  entries: 'Logged days',
  plans: 'Plans',
  targets: 'Targets',
  holidays: 'Holidays',
  singleDaysOff: 'Single days off',
  daysOff: 'Patterns of days off',
  pastWeekends: 'Months with an earlier weekend',
  notes: 'Notes',
  reminders: 'Reminders',
  coffeeDays: 'Coffee days',
  focusSessions: 'Focus sessions',
  secrets: 'Secrets',
  officeLocation: 'Office location',
  salaryReminder: 'Payday',
  settings: 'Settings',
};
