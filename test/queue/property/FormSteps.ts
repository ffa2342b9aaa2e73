import { saveDraft } from '@/database/draftQueries';
import { findDraftTicketId } from '@/database/ticketDraftQueries';
import { listRecordViews } from '@/services/queue/recordViews';
import type { Simulation } from '../support/Simulation';
import { InputLedger, listInputs } from './InputLedger';

export const SUBSCRIBER_ID = 'subscriber';
const EMPTY_TASK_DRAFT = { fields: {}, baseFields: {}, devices: [], note: '' };

/** The steps in which the user types into a form, after whatever its draft holds, and submits it. */
export class FormSteps {
  readonly ledger = new InputLedger();
  private readonly lastNoteInputs = new Map<string, string>();

  constructor(protected readonly app: Simulation) {}

  async addTaskNote(recordId: string) {
    if (await this.app.findView(recordId)) await this.submitNote('task_note', recordId);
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
    const task = await this.findWritableTask(recordId);
    if (!task) return;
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
    const { app } = this;
    const status = (await app.findView(recordId))?.record.status;
    if (status === 'open') await app.enqueueProcess('task_start', recordId);
    if (status !== 'in_progress') return;

    const draft = await this.typeText(recordId, 'task', 'note', EMPTY_TASK_DRAFT);
    const note = { id: app.generateId(), body: draft.note };
    await app.enqueueProcess('task_complete', recordId, { ...draft, note }, { formName: 'task' });
  }

  /** The serial is typed too, unless the draft holds one. */
  async swapOnt(recordId: string) {
    const { app, ledger } = this;
    if (!(await this.findWritableTask(recordId))) return;
    const serial = ledger.createInput();
    const emptyDraft = { oldDevice: null, newDevice: { identifiers: [serial] }, note: '' };
    const draft = await this.typeText(recordId, 'ontSwap', 'note', emptyDraft);
    ledger.addInput(draft.newDevice.identifiers[0]);
    const payload = { ...draft, id: app.generateId(), note: { id: app.generateId(), body: draft.note } };
    await app.enqueueProcess('ont_swap', recordId, payload, { formName: 'ontSwap' });
  }

  async escalateTask(recordId: string) {
    const { app } = this;
    if (!(await this.findWritableTask(recordId))) return;
    const { reason, note } = await this.typeText(recordId, 'escalation', 'note', {
      reason: 'other',
      note: '',
    });
    const payload = { ticketId: app.generateId(), reason, notes: [{ id: app.generateId(), body: note }] };
    await app.enqueueProcess('task_escalation', recordId, payload, { formName: 'escalation' });
  }

  /** Resumes the last New ticket draft, as the screen does. */
  async createTicket() {
    const { app } = this;
    const { database, profile } = app.account;
    const id = (await database.read((sql) => findDraftTicketId(sql, undefined))) ?? app.generateId();
    const emptyDraft = { subscriber: { id: SUBSCRIBER_ID }, subject: '', priority: 'normal', note: '' };
    await this.typeText(id, 'newTicket', 'subject', emptyDraft);
    const draft = await this.typeText(id, 'newTicket', 'note', emptyDraft);
    const note = { id: app.generateId(), body: draft.note };
    const payload = { ...draft, id, note, creator: profile.getValue().user };
    await app.enqueueProcess('ticket_create', id, payload, { formName: 'newTicket' });
  }

  async addTicketNote(ticketIndex: number) {
    const ticket = await this.selectTicket(ticketIndex);
    if (ticket) await this.submitNote('ticket_note', ticket.id);
  }

  async changePriority(ticketIndex: number, priority: string) {
    const ticket = await this.selectTicket(ticketIndex);
    if (!ticket) return;
    const payload = { fields: { priority }, baseFields: { priority: ticket.priority } };
    await this.app.enqueueProcess('ticket_update', ticket.id, payload);
  }

  async sendText() {
    const { app } = this;
    if (!(await app.findView(SUBSCRIBER_ID, 'subscriber'))) return;
    const { body } = await this.typeText(SUBSCRIBER_ID, 'text', 'body', { body: '' });
    const payload = { id: app.generateId(), body, channel: 'service', confirmedAt: new Date().toISOString() };
    await app.enqueueProcess('text', SUBSCRIBER_ID, payload, { formName: 'text' });
  }

  private async submitNote(kind: string, recordId: string) {
    const { app } = this;
    const { body } = await this.typeText(recordId, 'note', 'body', { body: '' });
    this.lastNoteInputs.set(recordId, listInputs(body).at(-1));
    await app.enqueueProcess(kind, recordId, { id: app.generateId(), body }, { formName: 'note' });
  }

  /** Appends a new input to a text field of the form's draft, and returns the draft. */
  private async typeText(recordId: string, formName, field: string, emptyDraft) {
    const input = this.ledger.createInput();
    const storedDraft = (await this.app.findDraft(recordId, formName)) ?? emptyDraft;
    const draft = { ...storedDraft, [field]: `${storedDraft[field]}${input}` };
    await this.storeDraft(recordId, formName, draft);
    this.ledger.addInput(input);
    return draft;
  }

  private storeDraft(recordId: string, formName, draft) {
    return this.app.account.database.write('drafts', (sql) => saveDraft(sql, { recordId, formName }, draft));
  }

  private async findWritableTask(recordId: string) {
    const task = (await this.app.findView(recordId))?.record;
    return task?.status === 'completed' || task?.cancelledAt ? undefined : task;
  }

  private async selectTicket(index: number) {
    const { database, profile } = this.app.account;
    const views = await database.read((sql) => listRecordViews(sql, profile.getValue().user, 'ticket'));
    return views.reverse()[index % views.length]?.record;
  }
}
