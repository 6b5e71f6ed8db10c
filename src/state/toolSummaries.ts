import { createQueryHook } from './query';
import { readToolSummaries } from '../actions/toolSummaries';

export type { Tool, ToolSummary } from '../actions/toolSummaries';

/** The live line under each tile of the Tools hub. */
export const useToolSummaries = createQueryHook(
  [
    'notes',
    'reminders',
    'secrets',
    'coffee',
    'focus',
    'salary',
    'settings',
    'scheduling',
    'minute',
  ],
  readToolSummaries,
);
