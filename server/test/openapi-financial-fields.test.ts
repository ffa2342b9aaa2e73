import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { subscribers } from '../src/database/schema/index.js';
import { operations } from './support/openapi/operations.js';
import { buildSampleRequest, createSampleTenant, sendRequest } from './support/openapi/samples.js';
import { createClient, database } from './support/test-server.js';

const FINANCIAL_VALUES = { balanceCents: 918_273_645_546, lastPaymentAt: '2011-03-17T04:05:06.000Z' };

/** Matches the values too, in case a response holds one under another name. */
const FINANCIAL_PATTERN = new RegExp(Object.entries(FINANCIAL_VALUES).flat().join('|'));

const sessionOperations = operations.filter(({ securitySchemes }) => securitySchemes.includes('session'));
const declaringOperations = sessionOperations.filter(({ responses }) =>
  FINANCIAL_PATTERN.test(JSON.stringify(responses)),
);

/** Returns the text of the response to a technician, and that of the stored outcome of a write. */
async function readTechnicianResponses(operation, tenantValues) {
  const { tenant, technician } = await createSampleTenant(tenantValues);
  const request = await buildSampleRequest(operation, { tenant, technician });
  await database.update(subscribers).set(FINANCIAL_VALUES).where(eq(subscribers.tenantId, tenant.id));
  const client = await createClient(technician);

  const responses = [await sendRequest(operation, { ...request, token: client.token })];
  if (operation.isIdempotentWrite)
    responses.push(await client.get(`/idempotency-keys/${request.headers['idempotency-key']}`));
  return responses.map((response) => response.text).join('\n');
}

it.each(sessionOperations)(
  '$operationId sends no financial field to a technician by default',
  async (operation) => {
    expect(await readTechnicianResponses(operation, {})).not.toMatch(FINANCIAL_PATTERN);
  },
);

it.each(declaringOperations)(
  '$operationId sends its financial fields if the tenant allows it',
  async (operation) => {
    const text = await readTechnicianResponses(operation, { technicianFinancialAccessEnabled: true });

    expect(text).toContain(String(FINANCIAL_VALUES.balanceCents));
  },
);
