import { parseWholeNumber, valid, type Parsed } from '../input/parsed';

export function parseCoffeeLimit(text: string): Parsed<number | null> {
  if (text.trim() === '') return valid(null);
  return parseWholeNumber(text, { min: 1, max: 99 }, 'Enter 1 to 99 cups, or leave it empty.');
}

export function isOverLimit(count: number, limit: number | null): boolean {
  return limit !== null && count > limit;
}
