/**
 * Text that a spreadsheet would run, which is written with an apostrophe in front. So is such text
 * behind apostrophes of its own, so that reading always takes exactly one off.
 */
export const FORMULA = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
