import { normalizeName, type CellParser } from './cells.js';
import { CsvImportError } from './csv-errors.js';
import type { CsvRow } from './csv-file.js';
import type { CsvFormat } from './csv-formats.js';

export interface MappedColumn {
  index: number;
  /** The header as the file spells it. */
  title: string;
  field: string;
  parseCell: CellParser;
  isNullable: boolean;
}

function matchColumns(format: CsvFormat, titles: string[]): MappedColumn[] {
  const names = titles.map(normalizeName);
  return Object.entries(format.columns).flatMap(([field, { parseCell, aliases = [] }]) => {
    // An alias counts only if the field's own name is absent: a file may have both "Account" and "accountNo".
    const acceptedNames = (names.includes(normalizeName(field)) ? [field] : aliases).map(normalizeName);
    return titles.flatMap((title, index) =>
      acceptedNames.includes(normalizeName(title))
        ? {
            index,
            title,
            field,
            parseCell,
            isNullable: format.schema.shape[field]?.safeParse(null).success ?? false,
          }
        : [],
    );
  });
}

/** Returns the number of known columns in a row that has the key column, otherwise 0. */
export function scoreHeader(format: CsvFormat, cells: string[]): number {
  const fields = new Set(matchColumns(format, cells).map((column) => column.field));
  return fields.has(format.keyField) ? fields.size : 0;
}

export function mapColumns(format: CsvFormat, header: CsvRow): MappedColumn[] {
  const columns = matchColumns(format, header.cells);
  const duplicates = columns.filter((column, index) => column.field === columns[index - 1]?.field);
  if (duplicates.length === 0) return columns;
  throw new CsvImportError(
    'The header is ambiguous.',
    duplicates.map(({ title, field }) => ({
      row: header.rowNumber,
      column: title,
      message: `Another column also holds ${field}`,
    })),
  );
}

export function listIgnoredTitles(header: CsvRow, columns: MappedColumn[]): string[] {
  return header.cells.filter((title, index) => title && !columns.some((column) => column.index === index));
}
