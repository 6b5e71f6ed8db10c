export const TARGET_TYPES = [
  { value: 'days', label: 'Days' },
  { value: 'percent', label: 'Percent' },
] as const;

export const TARGET_INPUTS = {
  days: { label: 'Office days', unit: 'days', inputMode: 'numeric' },
  percent: { label: 'Percent of working days', unit: '%', inputMode: 'decimal' },
} as const;
