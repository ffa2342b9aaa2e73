import type { Device, Schemas } from './api';
import type { NewTicketDraft } from './tickets';

/** A scanned or typed label that was not in the stock cache. The server resolves it with the write. */
export interface UnresolvedDevice {
  identifiers: [string, ...string[]];
}

export type DeviceSelection = Device | UnresolvedDevice;

export interface FieldChanges {
  /** The fields that the user changed. An empty string clears a field. */
  fields: Record<string, string>;
  /** The value that the user saw before changing each of them. */
  baseFields: Record<string, string>;
}

export interface TaskFormDraft extends FieldChanges {
  devices: DeviceSelection[];
  note: string;
}

export interface NoteDraft {
  body: string;
}

export interface EscalationDraft {
  reason: Schemas['EscalateTaskRequest']['reason'] | null;
  note: string;
}

export interface OntSwapDraft {
  oldDevice: Device | null;
  newDevice: DeviceSelection | null;
  note: string;
}

/** The stored draft of each form. Drafts outlive app upgrades: change a shape only with a migration. */
export interface FormDrafts {
  task: TaskFormDraft;
  note: NoteDraft;
  escalation: EscalationDraft;
  ontSwap: OntSwapDraft;
  text: { body: string };
  newTicket: NewTicketDraft;
}

export type FormName = keyof FormDrafts;

export interface DraftKey<Name extends FormName = FormName> {
  recordId: string;
  formName: Name;
  /** The sequence number of the failed process that this form edits, if it edits one. */
  editedSequenceNumber?: number;
}
