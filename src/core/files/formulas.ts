/**
 * Text that a spreadsheet would run as a formula. Export puts an apostrophe in front, and import
 * takes one off. It matches behind apostrophes too, so that a user's own `'=` comes back whole.
 */
export const FORMULA = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
