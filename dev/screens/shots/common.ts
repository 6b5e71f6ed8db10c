import { tap, type, type Step } from '../../pageActions';

export type Shot = { name: string; query?: string; steps?: Step[] };

export const EMPTY = 'data=empty';
export const PART_TIME = 'data=part-time';
export const NEGLECTED = 'data=neglected';
export const tool = (name: string): Step[] => [tap('Tools'), tap(new RegExp(`^${name},`))];
export const LONG =
  'Regional headquarters, north wing, fourth floor, beside the Donaudampfschifffahrtsgesellschaft';
export const SET_PIN = [type('New PIN', '1234'), type('Repeat the PIN', '1234'), tap('Save PIN')];
export const addSecret = (label: string): Step[] => [
  tap('Add a secret'),
  type('Label', label),
  type('Value', '4821#'),
  tap('Save secret'),
];
