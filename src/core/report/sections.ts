import { markup, type Markup } from './markup';

// Two tables of this length fit on a Letter page.
const LINES_A_TABLE = 25;
// A month with a few notes, or half a year of weeks, stays in one piece.
const LINES_KEPT_WHOLE = 34;

/**
 * iOS does not repeat a table's headings on a new page. So a long table is cut into parts that are
 * short enough to stay whole, and each part gets its own headings.
 */
export function cutIntoParts<Row>(rows: Row[], linesOf: (row: Row) => number): Row[][] {
  const sized = rows.map((row) => ({ row, lines: linesOf(row) }));
  const total = sized.reduce((sum, { lines }) => sum + lines, 0);
  const limit = total <= LINES_KEPT_WHOLE ? total : LINES_A_TABLE;

  const parts: { rows: Row[]; lines: number }[] = [];
  for (const { row, lines } of sized) {
    const part = parts.at(-1);
    if (part && part.lines + lines <= limit) {
      part.rows.push(row);
      part.lines += lines;
    } else {
      parts.push({ rows: [row], lines });
    }
  }
  return parts.map((part) => part.rows);
}

/** A section for each part. `subject` says whose report it is, so that a loose page can be placed. */
export function sections(title: string, subject: string, parts: Markup[]): Markup[] {
  return parts.map(
    (part, index) => markup`
      <section>
        <div class="caption">
          <h2>${title}${parts.length > 1 && `, ${index + 1} of ${parts.length}`}</h2>
          <p class="quiet">${subject}</p>
        </div>
        ${part}
      </section>`,
  );
}
