import { getServerUrl } from '../testServer';

export type Values = Record<string, unknown>;

/** A row of the server's database, with the property names of its Drizzle schema. */
export interface Row extends Values {
  id: string;
  tenantId: string;
}

/** Runs an operation of server/test/harness/test-data-router.ts. */
export async function runDataOperation<Result>(operation: string, ...parameters: unknown[]): Promise<Result> {
  const response = await fetch(`${getServerUrl()}/test-data/${operation}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(parameters),
  });
  if (!response.ok)
    throw new Error(`Data operation "${operation}" returned ${response.status}: ${await response.text()}`);
  return response.json();
}

function getFirstRow(tableName: string, [row]: Row[]): Row {
  if (!row) throw new Error(`No row of "${tableName}" matches; expected one.`);
  return row;
}

export function insertRows(tableName: string, rows: Values[]): Promise<Row[]> {
  return runDataOperation('insertRows', tableName, rows);
}

export async function insertRow(tableName: string, values: Values): Promise<Row> {
  return getFirstRow(tableName, await insertRows(tableName, [values]));
}

/** Lists the rows whose columns equal `filter`, in no particular order. */
export function listRows(tableName: string, filter: Values): Promise<Row[]> {
  return runDataOperation('listRows', tableName, filter);
}

export async function getRow(tableName: string, filter: Values): Promise<Row> {
  return getFirstRow(tableName, await listRows(tableName, filter));
}

export function updateRows(tableName: string, filter: Values, values: Values): Promise<Row[]> {
  return runDataOperation('updateRows', tableName, filter, values);
}

export async function updateRow(tableName: string, { id }: Row, values: Values): Promise<Row> {
  return getFirstRow(tableName, await updateRows(tableName, { id }, values));
}
