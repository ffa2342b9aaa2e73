import { foldKeyCase } from '../batch-upsert.js';
import { cleanCell } from './cells.js';
import { CellError, type RowMessage } from './csv-errors.js';
import type { CsvRow } from './csv-file.js';
import type { CsvFormat, CsvRecord } from './csv-formats.js';
import type { MappedColumn } from './csv-header.js';
import type { DateParser } from './date-cells.js';

const MAX_QUOTED_LENGTH = 60;
const TOTAL_LABEL = /^(grand |sub)?totals?:?$/;

export interface ParsedRow {
  rowNumber: number;
  /** The record's key in lower case. */
  key: string;
  record: CsvRecord;
  characterCount: number;
}

function buildCellMessage(
  { rowNumber, cells }: CsvRow,
  column: MappedColumn | undefined,
  cause: string,
): RowMessage {
  const cell = (column && cells[column.index]?.trim()) ?? '';
  const excerpt = cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell;
  const message = cell ? `${cause} (found ${JSON.stringify(excerpt)})` : 'A value is required';
  return { row: rowNumber, column: column?.title, message };
}

/** Creates the parser of one file's rows. It returns a valid record, or the row's errors. */
export function createRowParser(
  format: CsvFormat,
  header: CsvRow,
  columns: MappedColumn[],
  parseDate: DateParser,
): (row: CsvRow) => ParsedRow | RowMessage[] {
  const titleCount = header.cells.findLastIndex((title) => title) + 1;
  const rowNumbersByKey = new Map<string, number>();
  let firstRowCellCount: number | undefined;

  /** An unquoted delimiter shifts the cells after it. A trailing delimiter on every row is harmless. */
  function hasValidCellCount(cells: string[]): boolean {
    firstRowCellCount ??= cells.length;
    if (cells.length <= header.cells.length) return cells.length >= titleCount;
    return cells.length === firstRowCellCount && cells.slice(titleCount).every((cell) => !cell);
  }

  function parseCells(row: CsvRow): CsvRecord | RowMessage[] {
    const values: CsvRecord = {};
    const errors: RowMessage[] = [];
    for (const column of columns) {
      try {
        const text = cleanCell(row.cells[column.index] ?? '');
        if (text) values[column.field] = column.parseCell(text, parseDate);
        else if (column.isNullable) values[column.field] = null;
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        errors.push(buildCellMessage(row, column, error.message));
      }
    }
    return errors.length > 0 ? errors : values;
  }

  function buildFieldMessage(row: CsvRow, field: unknown, cause: string): RowMessage {
    return buildCellMessage(
      row,
      columns.find((column) => column.field === field),
      cause,
    );
  }

  return (row) => {
    const { rowNumber, cells } = row;
    if (!hasValidCellCount(cells)) {
      const message = `Expected ${titleCount} cells, as in the header; found ${cells.length}. A value that contains the delimiter needs quotation marks`;
      return [{ row: rowNumber, message }];
    }
    const values = parseCells(row);
    if (Array.isArray(values)) return values;
    const { data: record, error } = format.schema.safeParse(values);
    if (error) return error.issues.map((issue) => buildFieldMessage(row, issue.path[0], issue.message));

    const key = foldKeyCase(String(record[format.keyField]));
    if (TOTAL_LABEL.test(key))
      return [buildFieldMessage(row, format.keyField, 'Expected a record; remove the row of totals')];
    const firstRowNumber = rowNumbersByKey.get(key);
    if (firstRowNumber)
      return [buildFieldMessage(row, format.keyField, `Duplicate of row ${firstRowNumber}`)];
    rowNumbersByKey.set(key, rowNumber);
    return { rowNumber, key, record, characterCount: cells.reduce((count, cell) => count + cell.length, 0) };
  };
}
