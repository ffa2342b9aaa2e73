import { truncate } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { beforeEach, expect, it } from 'vitest';
import { groups, subscribers } from '../src/database/schema/index.js';
import { importCsvFile } from '../src/modules/imports/csv/csv-import.service.js';
import { createTenant } from './support/factories.js';
import { getImportErrors, importCsv, listTenantRows, writeTemporaryFile } from './support/imports.js';
import { database } from './support/test-server.js';

const CLEAN_FILE = 'accountNo,name,status\n00042,Zoë O’Müller,cancelled\n';

let tenant;
beforeEach(async () => {
  tenant = await createTenant();
});

function buildRows(rowCount) {
  return Array.from(
    { length: rowCount },
    (_, index) => `${index},Subscriber number ${index} of the long file\n`,
  ).join('');
}

it.each([
  ['UTF-8', CLEAN_FILE],
  ['UTF-16LE and tabs', iconv.encode(CLEAN_FILE.replaceAll(',', '\t'), 'utf-16le', { addBOM: true })],
  ['UTF-16BE', iconv.encode(CLEAN_FILE, 'utf-16be', { addBOM: true })],
  ['Windows-1252', iconv.encode(CLEAN_FILE, 'windows-1252')],
  ['decomposed accents', CLEAN_FILE.normalize('NFD')],
  ['CRLF line ends', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['CR line ends', CLEAN_FILE.replaceAll('\n', '\r')],
  ['pipes', CLEAN_FILE.replaceAll(',', '|')],
  ['spaces around cells', CLEAN_FILE.replaceAll(',', ' , ')],
  ['a sep line', `sep=;\n${CLEAN_FILE.replaceAll(',', ';')}`],
  ['title rows', `Subscribers, all regions\nAccount,Cedar Valley\n\n${CLEAN_FILE}`],
  ['empty rows', `${CLEAN_FILE}\n,,\n  \n`],
  ['a trailing delimiter on data rows', 'accountNo,name,status\n00042,Zoë O’Müller,cancelled,\n'],
  ['other header and enum spellings', 'STATUS,Name,Account Number\nCanceled,Zoë O’Müller,00042'],
  ['a text formula', 'account_no,name,status\n="00042","Zoë O’Müller",cancelled'],
])('reads a file with %s', async (_, content) => {
  await importCsv(tenant, 'subscribers', content);

  expect(await listTenantRows(tenant, subscribers)).toMatchObject([
    { accountNo: '00042', name: 'Zoë O’Müller', status: 'cancelled' },
  ]);
});

it('keeps one row, exactly as typed, from a file with a BOM and semicolons that is imported twice', async () => {
  const content = '\uFEFFaccountNo;name\r\n00042;Zoë Müller\r\n';
  await importCsv(tenant, 'subscribers', content);

  const report = await importCsv(tenant, 'subscribers', content);

  expect(report.counts).toEqual({ created: 0, updated: 0, unchanged: 1, skipped: 0 });
  expect(await listTenantRows(tenant, subscribers)).toMatchObject([
    { accountNo: '00042', name: 'Zoë Müller' },
  ]);
});

it('keeps empty cells in position in a tab-separated file', async () => {
  await importCsv(tenant, 'subscribers', 'accountNo\tphone\tplan\tname\n1\t\t"Fiber"\tDana\n2\t""\t\tMei\n');

  const rows = await listTenantRows(tenant, subscribers);

  expect(rows.map((row) => [row.plan, row.name]).sort()).toEqual([
    ['', 'Mei'],
    ['Fiber', 'Dana'],
  ]);
});

it('reads a stated encoding', async () => {
  await importCsv(tenant, 'subscribers', iconv.encode('accountNo,name\n1,Łukasz', 'windows-1250'), {
    encoding: 'windows-1250',
  });

  expect(await listTenantRows(tenant, subscribers)).toMatchObject([{ name: 'Łukasz' }]);
});

it('refuses an undecodable byte far into the file, and writes none of the earlier batches', async () => {
  const content = iconv.encode(`accountNo,name\n${buildRows(4500)}x,Zoë\n`, 'windows-1252');

  const errors = await getImportErrors(tenant, 'subscribers', content);

  expect(errors).toEqual([{ row: 4502, column: 'name', message: expect.stringContaining('--encoding') }]);
  expect(await listTenantRows(tenant, subscribers)).toEqual([]);
});

it('imports every row of a file of several batches', async () => {
  const report = await importCsv(tenant, 'subscribers', `accountNo,name\n${buildRows(4001)}`);

  expect(report.counts.created).toBe(4001);
  expect(await listTenantRows(tenant, subscribers)).toHaveLength(4001);
});

it.each([
  ['a duplicate key', 'A1,Dana\na1,Mei', 'Duplicate of row 2'],
  ['a missing key', '1,Dana\n,Mei', 'A value is required'],
  ['a key exported as a float', '1,Dana\n100482.0,Mei', 'formatted as a number'],
  ['an unquoted delimiter', '1,Dana\n2,Chen, Mei', 'Expected 2 cells'],
  ['a truncated row', '1,Dana\n2', 'Expected 2 cells'],
  ['an unclosed quotation mark', '1,Dana\n2,"Mei\n3,Omar', 'quotation mark is not closed'],
  ['a quotation mark that a later row closes', '1,Dana\n2,"Mei\n3,"Omar"', 'quotation mark is not closed'],
  ['a spreadsheet error', '1,Dana\n2,#N/A', 'spreadsheet error'],
  ['a row of totals', '1,Dana\nTotal,1', 'row of totals'],
  ['U+0000', '1,Dana\n2,M\0ei', 'U+0000'],
])('refuses %s with its row and cause', async (_, rows, cause) => {
  const errors = await getImportErrors(tenant, 'subscribers', `accountNo,name\n${rows}`);

  expect(errors).toMatchObject([{ row: 3, message: expect.stringContaining(cause) }]);
});

it('numbers rows as a spreadsheet does, and names the column as the file does', async () => {
  const content =
    'Export\r\n\r\nAccount No,Name,Address,STATUS\r\n1,Dana,"418 Alder\r\nUnit 2",active\r\n\r\n2,Mei,,gone';

  const errors = await getImportErrors(tenant, 'subscribers', content);

  expect(errors).toEqual([
    { row: 6, column: 'STATUS', message: 'Expected one of: active, suspended, cancelled (found "gone")' },
  ]);
});

it('reports progress by the rows that it has written', async () => {
  const fractions = [];

  await importCsv(tenant, 'subscribers', `accountNo,name\n${buildRows(4000)}`, {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([0.5, 1]);
});

it('reports at most 100 errors', async () => {
  const errors = await getImportErrors(tenant, 'subscribers', `accountNo,status\n${buildRows(300)}`);

  expect(errors).toHaveLength(100);
});

it('refuses two columns for one field', async () => {
  const errors = await getImportErrors(tenant, 'subscribers', 'accountNo,name,NAME\n1,Dana,Mei');

  expect(errors).toMatchObject([{ row: 1, column: 'NAME' }]);
});

it('refuses a file that has no key column', async () => {
  const result = importCsv(tenant, 'devices', CLEAN_FILE);

  await expect(result).rejects.toThrow('no header row with the column serial');
});

it('refuses a file over 200 MB', async () => {
  const path = await writeTemporaryFile(CLEAN_FILE);
  await truncate(path, 200_000_001);

  const result = importCsvFile({ database, tenant }, 'subscribers', path);

  await expect(result).rejects.toThrow('the limit is 200 MB');
});

it('reports the columns that it ignores', async () => {
  const report = await importCsv(tenant, 'subscribers', 'accountNo,name,Balance\n1,Dana,79.00');

  expect(report.ignoredColumns).toEqual(['Balance']);
});

it('counts but writes nothing in a dry run', async () => {
  const report = await importCsv(tenant, 'subscribers', 'accountNo,name,group\n1,Dana,Harbor', {
    dryRun: true,
  });

  expect(report.counts.created).toBe(1);
  expect([await listTenantRows(tenant, subscribers), await listTenantRows(tenant, groups)]).toEqual([[], []]);
});
