import { TransactionRollbackError } from 'drizzle-orm';
import type { Executor } from '../../../database/connection.js';
import type { ImportScope } from '../batch-upsert.js';
import { analyzeTable } from '../imports.repository.js';
import { CsvImportError, type RowMessage } from './csv-errors.js';
import { inspectCsvFile, readCsvRows, type CsvRow } from './csv-file.js';
import { CSV_FORMATS, type CsvFormat, type ImportResource } from './csv-formats.js';
import { listIgnoredTitles, mapColumns, scoreHeader, type MappedColumn } from './csv-header.js';
import { createDateParser, type DateOrder } from './date-cells.js';
import { createRowParser, type ParsedRow } from './row-parser.js';

const BATCH_SIZE = 2_000;
const MAX_ERROR_COUNT = 100;

export interface CsvImportOptions {
  dryRun?: boolean;
  dateOrder?: DateOrder;
  encoding?: string;
  onProgress?: (readBytes: number, sizeBytes: number) => void;
}

export interface CsvImportReport {
  counts: Record<'created' | 'updated' | 'unchanged' | 'skipped', number>;
  skippedRows: RowMessage[];
  ignoredColumns: string[];
}

interface ImportRun {
  format: CsvFormat;
  columns: MappedColumn[];
  report: CsvImportReport;
  errors: RowMessage[];
}

async function* readBatches(
  rows: AsyncIterable<CsvRow>,
  parseRow: (row: CsvRow) => ParsedRow | RowMessage[],
  errors: RowMessage[],
): AsyncGenerator<ParsedRow[]> {
  let batch: ParsedRow[] = [];
  for await (const row of rows) {
    const result = parseRow(row);
    if (Array.isArray(result)) errors.push(...result);
    else batch.push(result);
    if (errors.length >= MAX_ERROR_COUNT) break;
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

async function writeBatch(
  scope: ImportScope,
  { format, columns, report, errors }: ImportRun,
  batch: ParsedRow[],
): Promise<void> {
  const results = await format.upsertRecords(
    scope,
    batch.map((row) => row.record),
  );
  for (const [index, result] of results.entries()) {
    if (result.outcome !== 'invalid') report.counts[result.outcome] += 1;
    if (!('message' in result)) continue;
    (result.outcome === 'invalid' ? errors : report.skippedRows).push({
      row: batch[index]?.rowNumber ?? 0,
      column: columns.find((column) => column.field === result.field)?.title ?? result.field,
      message: result.message,
    });
  }
}

/** Calls `write` for one item at a time, and reads the next item meanwhile. */
async function writeWithReadAhead<Item>(
  items: AsyncIterable<Item>,
  write: (item: Item) => Promise<void>,
): Promise<void> {
  let pendingWrite = Promise.resolve();
  try {
    for await (const item of items) {
      await pendingWrite;
      pendingWrite = write(item);
      // The next `await` rethrows the error; until then it must not count as an unhandled rejection.
      pendingWrite.catch(() => {});
    }
  } finally {
    await pendingWrite;
  }
}

async function writeBatches(
  scope: ImportScope,
  run: ImportRun,
  batches: AsyncIterable<ParsedRow[]>,
): Promise<void> {
  const { counts } = run.report;
  let isAnalyzed = false;
  await writeWithReadAhead(batches, async (batch) => {
    await writeBatch(scope, run, batch);
    // With statistics that predate the tenant's rows, PostgreSQL can choose an index that scans all of them.
    if (!isAnalyzed && counts.created >= BATCH_SIZE) {
      await analyzeTable(scope.database, run.format.table);
      isAnalyzed = true;
    }
  });
  if (counts.created > 0 && run.errors.length === 0) await analyzeTable(scope.database, run.format.table);
}

function assertNoErrors(errors: RowMessage[]): void {
  if (errors.length === 0) return;
  throw new CsvImportError(
    errors.length >= MAX_ERROR_COUNT
      ? `The file has ${MAX_ERROR_COUNT} or more errors; these are the first.`
      : `The file has ${errors.length} ${errors.length === 1 ? 'error' : 'errors'}.`,
    errors.sort((left, right) => left.row - right.row).slice(0, MAX_ERROR_COUNT),
  );
}

async function runTransaction(
  database: Executor,
  isDryRun: boolean,
  write: (transaction: Executor) => Promise<void>,
): Promise<void> {
  try {
    await database.transaction(async (transaction) => {
      await write(transaction);
      if (isDryRun) transaction.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
}

/** Imports the file in one transaction. Throws `CsvImportError`, having written nothing, if a row is invalid. */
export async function importCsvFile(
  scope: ImportScope,
  resource: ImportResource,
  path: string,
  options: CsvImportOptions = {},
): Promise<CsvImportReport> {
  const format: CsvFormat = CSV_FORMATS[resource];
  const file = await inspectCsvFile(path, (cells) => scoreHeader(format, cells), options.encoding);
  if (!file) {
    throw new CsvImportError(
      `${path} has no header row with the column ${format.keyField}. Expected CSV text with the columns ${Object.keys(format.columns).join(', ')}.`,
    );
  }

  const columns = mapColumns(format, file.header);
  const parseRow = createRowParser(
    format,
    file.header,
    columns,
    createDateParser(scope.tenant.timezone, options.dateOrder),
  );
  const report: CsvImportReport = {
    counts: { created: 0, updated: 0, unchanged: 0, skipped: 0 },
    skippedRows: [],
    ignoredColumns: listIgnoredTitles(file.header, columns),
  };
  const errors: RowMessage[] = [];

  await runTransaction(scope.database, options.dryRun ?? false, async (database) => {
    const batches = readBatches(readCsvRows(file, options.onProgress), parseRow, errors);
    await writeBatches({ ...scope, database }, { format, columns, report, errors }, batches);
    assertNoErrors(errors);
  });
  return report;
}
