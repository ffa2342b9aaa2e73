import { saveDraft } from '@/database/draftQueries';
import { canResend } from '@/services/queue/queueRules';
import { canSendToOffice } from '@/services/queue/unsentWork';
import type { UnsentChange } from '@/types/queue';
import { buildProblem } from '../support/ServerModel';
import { advanceTime, type Simulation } from '../support/Simulation';
import { InputLedger, listInputs } from './InputLedger';

const EMPTY_TASK_DRAFT = { fields: {}, baseFields: {}, devices: [], note: '' };

/** The steps of a scenario: what the user, the office and the environment can do. */
export class Scenario {
  readonly ledger = new InputLedger();
  /** The changes that the user discarded or dismissed. */
  readonly removedChanges: UnsentChange[] = [];
  private readonly lastNoteInputs = new Map<string, string>();
  private isSuspended = false;

  constructor(private readonly app: Simulation) {}

  async addNote(recordId: string) {
    const { app, ledger } = this;
    if (!(await app.findView(recordId))) return;
    const input = ledger.createInput();
    const body = `${(await app.findDraft(recordId, 'note'))?.body ?? ''}${input}`;
    await this.storeDraft(recordId, 'note', { body });
    ledger.addInput(input);
    this.lastNoteInputs.set(recordId, input);
    await app.enqueueProcess('task_note', recordId, { id: app.generateId(), body }, { formName: 'note' });
  }

  /** Types the last note again if neither the task nor the note form shows it. */
  async retypeNote(recordId: string) {
    const { app, ledger } = this;
    const input = this.lastNoteInputs.get(recordId);
    const view = await app.findView(recordId);
    if (!view || !ledger.listExpectedInputs().includes(input)) return;
    const visibleInputs = listInputs([view.record, await app.findDraft(recordId, 'note')]);
    if (!visibleInputs.includes(input)) await app.addNote(recordId, input);
  }

  async updateField(recordId: string, field: string) {
    const { app, ledger } = this;
    const task = (await app.findView(recordId))?.record;
    if (!task || task.status === 'completed' || task.cancelledAt) return;
    const input = ledger.createInput();
    const draft = (await app.findDraft(recordId, 'task')) ?? EMPTY_TASK_DRAFT;
    const changes = {
      fields: { ...draft.fields, [field]: input },
      baseFields: { [field]: task.fields[field] ?? '', ...draft.baseFields },
    };
    await this.storeDraft(recordId, 'task', { ...draft, ...changes });
    ledger.addInput(input, `${recordId}/${field}`);
    const remainingDraft = { ...EMPTY_TASK_DRAFT, note: draft.note };
    await app.enqueueProcess('task_update', recordId, changes, { formName: 'task', remainingDraft });
  }

  /** Starts an open task, or completes a started one with a note. */
  async advanceTask(recordId: string) {
    const { app, ledger } = this;
    const status = (await app.findView(recordId))?.record.status;
    if (status === 'open') await app.enqueueProcess('task_start', recordId);
    if (status !== 'in_progress') return;

    const input = ledger.createInput();
    const draft = (await app.findDraft(recordId, 'task')) ?? EMPTY_TASK_DRAFT;
    const note = { id: app.generateId(), body: `${draft.note}${input}` };
    await this.storeDraft(recordId, 'task', { ...draft, note: note.body });
    ledger.addInput(input);
    await app.enqueueProcess('task_complete', recordId, { ...draft, note }, { formName: 'task' });
  }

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

  private storeDraft(recordId: string, formName, draft) {
    return this.app.account.database.write('drafts', (sql) => saveDraft(sql, { recordId, formName }, draft));
  }

  private async selectChange(index: number, isEligible: (change: UnsentChange) => boolean) {
    const changes = (await this.app.listChanges()).filter(isEligible);
    return changes[index % changes.length];
  }
}
