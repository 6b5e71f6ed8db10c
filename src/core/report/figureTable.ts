export type Cell = string | number;

/** A table of figures. Its first column names the row. */
export type FigureTable = {
  title: string;
  headings: string[];
  rows: Cell[][];
  total?: Cell[];
  remarks?: string;
};

/** A heading and how to fill its cells, or false for a column that this report leaves out. */
type Column<Row> = [heading: string, cell: (row: Row) => Cell] | false;

export function tableOf<Row>(
  title: string,
  columns: Column<Row>[],
  rows: Row[],
  total?: Row,
): FigureTable {
  const shown = columns.filter((column) => column !== false);
  const cellsOf = (row: Row): Cell[] => shown.map(([, cell]) => cell(row));
  return {
    title,
    headings: shown.map(([heading]) => heading),
    rows: rows.map(cellsOf),
    total: total && cellsOf(total),
  };
}
