import { resolve } from 'node:path';
import { SingleBar } from 'cli-progress';
import { Argument, InvalidArgumentError, Option, type Command } from 'commander';
import iconv from 'iconv-lite';
import { CSV_FORMATS, type ImportResource } from '../modules/imports/csv/csv-formats.js';
import {
  importCsvFile,
  type CsvImportOptions,
  type CsvImportReport,
} from '../modules/imports/csv/csv-import.service.js';
import { DATE_ORDERS } from '../modules/imports/csv/date-cells.js';
import {
  buildTenantAction,
  createTenantOption,
  type CommandOutput,
  type TenantScope,
} from './command-action.js';
import { formatRowMessage } from './failures.js';
import { formatTable } from './text-output.js';

interface ImportOptions extends CsvImportOptions {
  restock?: boolean;
}

/** npm runs a script in the package's directory, and passes the caller's directory as INIT_CWD. */
function resolveCallerPath(path: string): string {
  const callerDirectory = process.env.npm_lifecycle_event === 'admin' ? process.env.INIT_CWD : undefined;
  return resolve(callerDirectory ?? process.cwd(), path);
}

function parseEncoding(name: string): string {
  if (iconv.encodingExists(name)) return name;
  throw new InvalidArgumentError('Expected an encoding such as utf-8 or windows-1250.');
}

function formatReport(
  resource: string,
  isDryRun: boolean,
  { counts, skippedRows, ignoredColumns }: CsvImportReport,
): string {
  const summary = Object.entries(counts)
    .map(([outcome, count]) => `${count} ${outcome}`)
    .join(', ');
  return [
    isDryRun ? `Dry run of ${resource}, nothing written: ${summary}.` : `Imported ${resource}: ${summary}.`,
    ...skippedRows.map(formatRowMessage),
    ...(ignoredColumns.length > 0 ? [`Ignored columns: ${ignoredColumns.join(', ')}.`] : []),
  ].join('\n');
}

async function runImport(
  { database, tenant }: TenantScope,
  options: ImportOptions,
  operands: string[],
): Promise<CommandOutput> {
  const [resource, path] = operands as [ImportResource, string];
  const { dryRun = false, restock } = options;

  // The bar writes to standard error, and only if that is a terminal.
  const progressBar = new SingleBar({
    format: `${resource} [{bar}] {percentage}% {duration_formatted}`,
    clearOnComplete: true,
    linewrap: true,
  });
  progressBar.start(100, 0);
  try {
    const report = await importCsvFile(
      { database, tenant, allowRestock: restock },
      resource,
      resolveCallerPath(path),
      {
        ...options,
        onProgress: (fraction) => progressBar.update(100 * fraction),
      },
    );
    return {
      result: { tenantId: tenant.id, resource, dryRun, ...report },
      text: formatReport(resource, dryRun, report),
    };
  } finally {
    progressBar.stop();
  }
}

export function addImportCommand(program: Command): void {
  const columnTable = formatTable(
    ['RESOURCE', 'COLUMNS (the first is the key)'],
    Object.entries(CSV_FORMATS).map(([resource, { columns }]) => [resource, Object.keys(columns).join(', ')]),
  );
  program
    .command('import')
    .description('create or update records from a CSV file, all or nothing')
    .addArgument(new Argument('<resource>', 'what the file holds').choices(Object.keys(CSV_FORMATS)))
    .argument('<file>', 'the CSV file')
    .addOption(createTenantOption())
    .option('--dry-run', 'check the file and report the result without saving it')
    .addOption(
      new Option('--date-order <order>', 'how to read a date such as 01/02/2027').choices(DATE_ORDERS),
    )
    .option('--encoding <name>', 'the encoding, if it is not UTF-8, UTF-16 or Windows-1252', parseEncoding)
    .option('--restock', "apply each device's state even where that reverses an installation or a return")
    .addHelpText('after', `\n${columnTable}`)
    .action(buildTenantAction(runImport));
}
