/** A fault in one cell. The reader adds the row and the column. */
export class CellError extends Error {}

/** `row` counts from 1 as a spreadsheet does, title rows and empty rows included. */
export interface RowMessage {
  row: number;
  column?: string;
  message: string;
}

/** The file is refused, and nothing is imported. */
export class CsvImportError extends Error {
  constructor(
    message: string,
    readonly errors: RowMessage[] = [],
  ) {
    super(message);
  }
}
