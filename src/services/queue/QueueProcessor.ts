import type { LocalDatabase, Sql } from '@/database/LocalDatabase';
import { listUnsentChanges, saveUnsentChange, updateProcessState } from '@/database/queueQueries';
import type { ApiClient } from '@/services/api/ApiClient';
import type { ConnectionMonitor } from '@/services/api/ConnectionMonitor';
import { ConnectivityError, UnexpectedResponseError } from '@/services/api/errors';
import type { SendGuard } from '@/services/sync/SendGuard';
import type { Schemas } from '@/types/api';
import type { UnsentChange } from '@/types/queue';
import { coalesceRuns } from '@/utils/coalesceRuns';
import { Emitter } from '@/utils/Emitter';
import { findDefinition } from './processDefinitions';
import { findNextProcess } from './queueRules';
import { sendProcess, type SendResult } from './sendProcess';
import { confirmChange, discardChange, failChange, findCurrentChange } from './transitions';

const MAX_INCONCLUSIVE_COUNT = 3;

export interface QueueEvent {
  /** `saved`: an unconfirmed change proved to have been applied. */
  type: 'sent' | 'failed' | 'unconfirmed' | 'saved';
  change: UnsentChange;
}

interface OpenSend {
  controller: AbortController;
  /** True if the app was suspended at any time during the send. */
  isInterrupted: boolean;
}

interface Dependencies {
  api: ApiClient;
  database: LocalDatabase;
  connection: ConnectionMonitor;
  sendGuard: SendGuard;
}

/** Stores the result of a send. Returns no event if the process stays pending. */
async function storeSendResult(
  sql: Sql,
  process: UnsentChange,
  result: SendResult,
  isInterrupted: boolean,
): Promise<QueueEvent | undefined> {
  if (result.type === 'success') {
    await confirmChange(sql, process, result.response);
    return { type: 'sent', change: process };
  }
  if (result.type === 'rejection')
    return { type: 'failed', change: await failChange(sql, process, result.problem) };

  const inconclusiveCount = process.inconclusiveCount + (result.type === 'inconclusive' ? 1 : 0);
  const isConnectivityFailure = result.type === 'connectivity_failure' && !isInterrupted;
  const isUnconfirmed = isConnectivityFailure || inconclusiveCount >= MAX_INCONCLUSIVE_COUNT;
  if (isUnconfirmed && !findDefinition(process)?.staysPendingOffline) {
    const change: UnsentChange = { ...process, state: 'unconfirmed', errorClass: 'connectivity' };
    await saveUnsentChange(sql, change);
    return { type: 'unconfirmed', change };
  }
  await saveUnsentChange(sql, { ...process, state: 'pending', inconclusiveCount });
  return undefined;
}

/** Sends the queued processes one at a time, in sequence, and settles unconfirmed changes. */
export class QueueProcessor {
  readonly events = new Emitter<QueueEvent>();
  private isSuspended = false;
  private openSend: OpenSend | undefined;

  constructor(private readonly dependencies: Dependencies) {}

  /** Checks the connection, then sends until no process can be sent. Resolves with whether the server answered. */
  readonly drainQueue = coalesceRuns(async () => {
    const { connection, database, sendGuard } = this.dependencies;
    const changes = await database.read(listUnsentChanges);
    // Runs never overlap, so only an app kill or a storage failure leaves a process running.
    for (const change of changes.filter(({ state }) => state === 'running'))
      await database.write('records', (sql) => updateProcessState(sql, change.sequenceNumber, 'pending'));
    if (!(await connection.checkHealth())) return false;

    for (const change of changes.filter(({ state }) => state === 'unconfirmed'))
      if (!(await this.lookUpOutcome(change))) return false;
    await sendGuard.runSendSequence(async () => {
      let canContinue = true;
      while (canContinue) canContinue = await this.sendNextProcess();
    });
    return !connection.isOffline.getValue();
  });

  /**
   * The system may freeze a suspended app at any moment, so a send that overlaps a suspension and gets no
   * response stays pending. On resumption that send is aborted, since its socket may be dead.
   */
  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    if (!this.openSend) return;
    if (isSuspended) this.openSend.isInterrupted = true;
    else if (this.openSend.isInterrupted) this.openSend.controller.abort();
  }

  /** Cancels the change's key on the server, then discards it, unless it had been applied. Throws when offline. */
  async dismissChange(change: UnsentChange): Promise<void> {
    const { api, sendGuard } = this.dependencies;
    await sendGuard.runSend(async () => {
      const params = { path: { key: change.idempotencyKey } };
      const outcome = await api.request((client) =>
        client.POST('/idempotency-keys/{key}/cancel', { params }),
      );
      await this.settleChange(change, outcome, async (sql, current) => {
        await discardChange(sql, current);
        return undefined;
      });
    });
  }

  private runInterruptibleSend<Result>(run: (send: OpenSend) => Promise<Result>): Promise<Result> {
    return this.dependencies.sendGuard.runSend(() => {
      this.openSend = { controller: new AbortController(), isInterrupted: this.isSuspended };
      return run(this.openSend);
    });
  }

  /** Returns false if the server did not answer, so that no process is sent on a dead connection. */
  private async lookUpOutcome(change: UnsentChange): Promise<boolean> {
    const { api, connection } = this.dependencies;
    if (!findDefinition(change)) return true;
    return this.runInterruptibleSend(async (send) => {
      try {
        const params = { path: { key: change.idempotencyKey } };
        const outcome = await api.request((client) => client.GET('/idempotency-keys/{key}', { params }), {
          signal: send.controller.signal,
        });
        await this.settleChange(change, outcome, async (sql, current, problem) => ({
          type: 'failed',
          change: await failChange(sql, current, problem),
        }));
        return true;
      } catch (error) {
        // An unknown key or any other failure changes nothing: the next run repeats the lookup.
        if (!(error instanceof ConnectivityError)) return true;
        if (!send.isInterrupted) connection.isOffline.setValue(true);
        return false;
      }
    });
  }

  /** Applies a stored outcome to an unconfirmed change. After a Redo, the resend receives the outcome instead. */
  private async settleChange(
    change: UnsentChange,
    { record, problem }: Schemas['WriteOutcome'],
    storeRejection: (
      sql: Sql,
      current: UnsentChange,
      problem: Schemas['Problem'],
    ) => Promise<QueueEvent | undefined>,
  ): Promise<void> {
    if (!record && !problem)
      throw new UnexpectedResponseError('The write outcome has neither record nor problem.');
    const event = await this.dependencies.database.write(
      'records',
      async (sql): Promise<QueueEvent | undefined> => {
        const current = await findCurrentChange(sql, change, 'unconfirmed');
        if (!current) return undefined;
        if (problem) return storeRejection(sql, current, problem);
        await confirmChange(sql, current, record);
        return { type: 'saved', change: current };
      },
    );
    if (event) this.events.emit(event);
  }

  /** Returns whether the server settled a process, so that the next one can follow without a health check. */
  private async sendNextProcess(): Promise<boolean> {
    const { api, database, connection } = this.dependencies;
    const process = await database.writeAtLowPriority('records', async (sql) => {
      const next = findNextProcess(await listUnsentChanges(sql));
      if (next) await updateProcessState(sql, next.sequenceNumber, 'running');
      return next;
    });
    if (!process) return false;

    return this.runInterruptibleSend(async (send) => {
      const result = await sendProcess(api, process, send.controller.signal);
      const event = await database.writeAtLowPriority('records', (sql) =>
        storeSendResult(sql, process, result, send.isInterrupted),
      );

      const hasLostConnection = result.type === 'connectivity_failure' && !send.isInterrupted;
      if (hasLostConnection || event?.type === 'unconfirmed') connection.isOffline.setValue(true);
      if (event) this.events.emit(event);
      return result.type === 'success' || result.type === 'rejection';
    });
  }
}
