import { TransactionRollbackError } from 'drizzle-orm';
import type { Executor } from '../../../database/connection.js';
import type { ImportScope } from '../batch-upsert.js';
import { analyzeTable } from '../imports.repository.js';
import { CsvImportError, type RowMessage } from './csv-errors.js';
import { inspectCsvFile, readCsvRows, type CsvRow, type ReadProgress } from './csv-file.js';
import { CSV_FORMATS, type CsvFormat, type CsvRecord, type ImportResource } from './csv-formats.js';
import { listIgnoredTitles, mapColumns, scoreHeader, type MappedColumn } from './csv-header.js';
import { createDateParser, type DateOrder } from './date-cells.js';
import { BATCH_SIZE, writeInBatches } from './row-batches.js';
import { createRowParser, type ParsedRow } from './row-parser.js';

const MAX_ERROR_COUNT = 100;

export interface CsvImportOptions {
  dryRun?: boolean;
  dateOrder?: DateOrder;
  encoding?: string;
  /** Receives the estimated fraction of the file that is written, from 0 to 1. */
  onProgress?: (fraction: number) => void;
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
  readProgress: ReadProgress;
  onProgress: CsvImportOptions['onProgress'];
}

async function* parseRows(
  rows: AsyncIterable<CsvRow>,
  parseRow: (row: CsvRow) => ParsedRow | RowMessage[],
  normalizeRecord: (record: CsvRecord) => CsvRecord,
  errors: RowMessage[],
): AsyncGenerator<ParsedRow> {
  for await (const row of rows) {
    const result = parseRow(row);
    if (Array.isArray(result)) errors.push(...result);
    else yield { ...result, record: normalizeRecord(result.record) };
    if (errors.length >= MAX_ERROR_COUNT) return;
  }
}

function compareRowNumbers(left: RowMessage, right: RowMessage): number {
  return left.row - right.row;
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

async function writeRows(scope: ImportScope, run: ImportRun, rows: AsyncIterable<ParsedRow>): Promise<void> {
  const { counts } = run.report;
  let isAnalyzed = false;
  let writtenRowCount = 0;
  await writeInBatches(rows, async (batch) => {
    await writeBatch(scope, run, batch);
    writtenRowCount += batch.length;
    run.onProgress?.((run.readProgress.fileFraction * writtenRowCount) / run.readProgress.rowCount);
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
      ? `The file has ${MAX_ERROR_COUNT} or more errors; the check stopped there.`
      : `The file has ${errors.length} ${errors.length === 1 ? 'error' : 'errors'}.`,
    errors.sort(compareRowNumbers).slice(0, MAX_ERROR_COUNT),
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
  const readProgress = { rowCount: 0, fileFraction: 0 };
  const run = { format, columns, report, errors, readProgress, onProgress: options.onProgress };

  await runTransaction(scope.database, options.dryRun ?? false, async (database) => {
    const normalizeRecord = (record: CsvRecord) => format.normalizeRecord?.(record, scope.tenant) ?? record;
    const rows = parseRows(readCsvRows(file, readProgress), parseRow, normalizeRecord, errors);
    await writeRows({ ...scope, database }, run, rows);
    assertNoErrors(errors);
  });
  report.skippedRows.sort(compareRowNumbers);
  return report;
}
