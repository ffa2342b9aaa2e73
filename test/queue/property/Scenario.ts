import { canResend } from '@/services/queue/queueRules';
import { canSendToOffice } from '@/services/queue/unsentWork';
import type { UnsentChange } from '@/types/queue';
import { buildProblem } from '../support/buildProblem';
import { advanceTime } from '../support/Simulation';
import { FormSteps } from './FormSteps';
import { listInputs } from './InputLedger';

/** The steps of a scenario: the forms, and what else the user, the office and the environment can do. */
export class Scenario extends FormSteps {
  /** The changes that the user discarded or dismissed. */
  readonly removedChanges: UnsentChange[] = [];
  private isSuspended = false;

  async redoChange(index: number) {
    const change = await this.selectChange(index, ({ state }) => state === 'unconfirmed');
    if (change) await this.app.account.queue.redoChange(change);
  }

  async dismissChange(index: number) {
    const { app } = this;
    const { account } = app;
    const change = await this.selectChange(index, ({ state }) => state === 'unconfirmed');
    if (!change) return;
    const isDismissed = await account.processor.dismissChange(change).then(
      () => true,
      () => false,
    );
    if (!isDismissed || app.account !== account) return;

    const savedChanges = app.events.filter(({ type }) => type === 'saved' || type === 'sent');
    const keptChanges = [...(await app.listChanges()), ...savedChanges.map((event) => event.change)];
    if (!keptChanges.some(({ id }) => id === change.id)) this.removedChanges.push(change);
    await account.sendChanges();
  }

  /** Retries whatever the attempt count, so that the queue has to enforce the limit. */
  async retryProcess(index: number) {
    const process = await this.selectChange(index, ({ state }) => state === 'failed');
    if (process) await this.app.account.queue.retryProcess(process);
  }

  async editProcess(index: number) {
    const { app, ledger } = this;
    const process = await this.selectChange(
      index,
      (change) => canResend(change) && listInputs(change.payload).length > 0,
    );
    if (!process) return;
    const [oldInput] = listInputs(process.payload);
    const newInput = ledger.createInput();
    await app.account.queue.resendProcess(
      process,
      JSON.parse(JSON.stringify(process.payload).replace(oldInput, newInput)),
    );
    ledger.replaceInput(oldInput, newInput);
  }

  async discardProcess(index: number) {
    const process = await this.selectChange(index, ({ state }) => state === 'failed');
    if (!process) return;
    await this.app.account.queue.discardProcess(process);
    this.removedChanges.push(process);
  }

  async sendToOffice(index: number) {
    const process = await this.selectChange(index, canSendToOffice);
    if (process) await this.app.account.queue.sendToOffice(process);
  }

  signOut() {
    return this.app.sessionManager.signOut();
  }

  planFault(requestType, fault, requestCount: number) {
    this.app.network.planFaults(requestType, ...Array(requestCount).fill(fault));
  }

  rejectWrites(writeCount: number) {
    this.app.server.forcedRejections.push(...Array(writeCount).fill(buildProblem(500, 'write_failed')));
  }

  /** Reads one task, or syncs if `id` is null. The response arrives in a later step. */
  async startSlowRead(id: string | null) {
    const { network, account } = this.app;
    network.planFaults(id ? 'task' : 'sync', 'held_response');
    if (!id) return account.refreshRecords();
    await account.synchronizer
      .fetchRecord('task', (client) => client.GET('/tasks/{id}', { params: { path: { id } } }))
      .catch(() => undefined);
  }

  releaseResponses() {
    this.app.network.releaseResponses();
  }

  deliverLateRequests() {
    this.app.network.deliverLateRequests();
  }

  async toggleConnection() {
    if (this.app.network.constantFault) await this.app.goOnline();
    else this.app.goOffline();
  }

  toggleSuspension() {
    this.isSuspended = !this.isSuspended;
    if (this.isSuspended) this.app.account.handleBackground();
    else this.app.account.handleForeground();
  }

  advanceTime(durationMs: number) {
    return advanceTime(durationMs);
  }

  killApp(statementCount: number) {
    if (statementCount === 0) this.app.disk.isAppKilled = true;
    else this.app.disk.killAppAfter(statementCount);
  }

  expireSessions() {
    this.app.server.userIdsByToken.clear();
  }

  editAsOffice(taskId: string, field: string) {
    this.app.server.updateTask(taskId, { fields: { [field]: `office ${Date.now()}` } });
  }

  closeAsOffice(taskId: string, action: 'cancel' | 'complete') {
    const values =
      action === 'cancel' ? { cancelledAt: new Date().toISOString() } : { status: 'completed' as const };
    this.app.server.updateTask(taskId, values);
  }

  reprioritizeAsOffice(ticketIndex: number, priority: string) {
    const { server } = this.app;
    const ticketIds = [...server.tickets.keys()];
    server.updateTicket(ticketIds[ticketIndex % ticketIds.length], { priority });
  }

  private async selectChange(index: number, isEligible: (change: UnsentChange) => boolean) {
    const changes = (await this.app.listChanges()).filter(isEligible);
    return changes[index % changes.length];
  }
}
