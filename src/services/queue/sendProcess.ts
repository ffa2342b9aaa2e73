import type { ApiClient } from '@/services/api/ApiClient';
import { ApiError, ConnectivityError, UnexpectedResponseError } from '@/services/api/errors';
import type { Problem } from '@/types/api';
import type { UnsentChange } from '@/types/queue';
import { findDefinition } from './processDefinitions';

export type SendResult =
  | { type: 'success'; response: unknown }
  | { type: 'rejection'; problem: Problem }
  /** An answer that holds no stored outcome: a 429, an unstored 5xx, or a page that is not from the API. */
  | { type: 'inconclusive' }
  | { type: 'unauthenticated' }
  | { type: 'connectivity_failure' };

/** True if sending the same request again would be refused again. */
export function isRejection({ code, status }: Problem): boolean {
  return (
    code === 'write_failed' || code === 'storage_full' || (status < 500 && status !== 401 && status !== 429)
  );
}

function classifyError(error: unknown): SendResult {
  if (error instanceof ConnectivityError) return { type: 'connectivity_failure' };
  if (error instanceof UnexpectedResponseError) return { type: 'inconclusive' };
  if (!(error instanceof ApiError)) throw error;

  const { problem } = error;
  if (problem.status === 401) return { type: 'unauthenticated' };
  return isRejection(problem) ? { type: 'rejection', problem } : { type: 'inconclusive' };
}

function isRecord(response: unknown): boolean {
  return typeof response === 'object' && response !== null && 'id' in response;
}

export async function sendProcess(
  api: ApiClient,
  process: UnsentChange,
  signal: AbortSignal,
): Promise<SendResult> {
  const { kind, recordId, payload, idempotencyKey, createdAt } = process;
  const definition = findDefinition(process);
  if (!definition)
    throw new Error(`Process kind "${kind}" has no definition for payloadVersion ${process.payloadVersion}.`);

  const header = {
    'idempotency-key': idempotencyKey,
    'action-age-ms': Math.max(0, Date.now() - Date.parse(createdAt)),
  };
  try {
    const response = await api.request(
      (client) => definition.sendRequest(client, { recordId, payload, header }),
      { signal },
    );
    return isRecord(response) ? { type: 'success', response } : { type: 'inconclusive' };
  } catch (error) {
    return classifyError(error);
  }
}
