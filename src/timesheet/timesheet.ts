// The text of a timesheet, without its layout.

export interface TableColumn {
  title: string;
  /** The column's share of the table's width, relative to the other columns. */
  weight: number;
  align: 'left' | 'right';
}

export interface TableRow {
  /** One for each column. */
  cells: string[];
  /** Smaller lines under the cells. */
  details?: string[];
  isTotal?: boolean;
}

export interface Table {
  title: string;
  columns: TableColumn[];
  rows: TableRow[];
}

export interface Timesheet {
  /** The workplaces that it covers. */
  subject: string;
  dates: string;
  createdText: string;
  paperSize: 'A4' | 'LETTER';
  figures: { label: string; value: string }[];
  tables: Table[];
  footnotes: string[];
}
