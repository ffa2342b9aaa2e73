import { deleteEditDrafts, saveDraft } from '@/database/draftQueries';
import type { LocalDatabase, Sql } from '@/database/LocalDatabase';
import { insertProcess, listUnsentChanges, saveUnsentChange } from '@/database/queueQueries';
import type { Profile } from '@/types/api';
import type { FormDrafts, FormName } from '@/types/drafts';
import type { UnsentChange } from '@/types/queue';
import type { Observable } from '@/utils/Observable';
import { findDefinition, getDefinition, type ProcessKind, type ProcessPayload } from './processDefinitions';
import { canResend, isBlocking } from './queueRules';
import { findRecordView } from './recordViews';
import { discardChange, findCurrentChange } from './transitions';
import { replaceWithEscalation } from './unsentWork';

interface NewProcess<Kind extends ProcessKind, Name extends FormName = FormName> {
  kind: Kind;
  recordId: string;
  payload: ProcessPayload<Kind>;
  /** The form that held the input. Its draft becomes `remainingDraft`, or is deleted, in the same transaction. */
  formName?: Name;
  remainingDraft?: FormDrafts[Name] | null;
  /** Further forms of the record that held the input. Their drafts are deleted in the same transaction. */
  otherFormNames?: readonly FormName[];
}

/** `duplicate`: the record already shows the change. `blocked`: it has a failed or unconfirmed change. */
export type EnqueueResult = 'enqueued' | 'duplicate' | 'blocked';

interface Dependencies {
  database: LocalDatabase;
  profile: Observable<Profile>;
  generateId(): string;
  onProcessReady(): void;
}

/** The user's actions on the queue. Each is one local transaction and works offline. */
export class ProcessQueue {
  constructor(private readonly dependencies: Dependencies) {}

  /** Unless the result is `enqueued`, nothing is written and the draft stays. */
  enqueueProcess<Kind extends ProcessKind, Name extends FormName>(
    process: NewProcess<Kind, Name>,
  ): Promise<EnqueueResult> {
    const { profile, generateId } = this.dependencies;
    const { kind, recordId, payload, formName, remainingDraft = null, otherFormNames = [] } = process;
    const definition = getDefinition(kind);
    const { recordType, payloadVersion } = definition;
    const createdAt = new Date().toISOString();

    return this.writeAndSend(async (sql) => {
      const changes = await listUnsentChanges(sql);
      const isRecordBlocked = changes.some((change) => change.recordId === recordId && isBlocking(change));
      if (isRecordBlocked && !definition.isAcceptedWhileBlocked) return 'blocked';
      const view = await findRecordView(sql, profile.getValue().user, recordType, recordId);
      if (view && definition.isApplied(view.record, payload)) return 'duplicate';

      const identity = { id: generateId(), idempotencyKey: generateId() };
      await insertProcess(sql, {
        ...identity,
        kind,
        recordType,
        recordId,
        payload,
        payloadVersion,
        state: 'pending',
        createdAt,
      });
      if (formName) await saveDraft(sql, { recordId, formName }, remainingDraft);
      for (const name of otherFormNames) await saveDraft(sql, { recordId, formName: name }, null);
      return 'enqueued';
    });
  }

  /** Enqueues an unconfirmed change again under its key, so that the server applies it at most once. */
  redoChange(change: UnsentChange): Promise<void> {
    return this.writeAndSend(async (sql) => {
      const current = await findCurrentChange(sql, change, 'unconfirmed');
      if (current)
        await saveUnsentChange(sql, { ...current, state: 'pending', inconclusiveCount: 0, errorClass: null });
    });
  }

  /** Sends a failed process again. After a field conflict, the server's values become its base. */
  retryProcess(process: UnsentChange): Promise<void> {
    const { payload, lastError } = process;
    return this.resendProcess(
      process,
      (lastError && findDefinition(process)?.rebasePayload?.(payload, lastError)) ?? payload,
    );
  }

  /** Replaces a failed process's payload and sends it, with a new key and the same sequence number. */
  resendProcess<Payload>(process: UnsentChange<Payload>, payload: NoInfer<Payload>): Promise<void> {
    return this.writeAndSend(async (sql) => {
      const current = await findCurrentChange(sql, process, 'failed');
      if (!current || !canResend(current)) return;
      const idempotencyKey = this.dependencies.generateId();
      await saveUnsentChange(sql, {
        ...current,
        payload,
        idempotencyKey,
        state: 'pending',
        lastError: null,
        errorClass: null,
      });
      await deleteEditDrafts(sql, current.sequenceNumber);
    });
  }

  discardProcess(process: UnsentChange): Promise<void> {
    return this.writeAndSend(async (sql) => {
      const current = await findCurrentChange(sql, process, 'failed');
      if (current) await discardChange(sql, current);
    });
  }

  /** Replaces a process that its task refused, and the later ones that it would refuse, with a ticket. */
  sendToOffice(process: UnsentChange): Promise<void> {
    const { profile, generateId } = this.dependencies;
    return this.writeAndSend(async (sql) => {
      const current = await findCurrentChange(sql, process, 'failed');
      if (current)
        await replaceWithEscalation(sql, current, profile.getValue().tenant.limits.noteLength, generateId);
    });
  }

  private async writeAndSend<Result>(update: (sql: Sql) => Promise<Result>): Promise<Result> {
    const result = await this.dependencies.database.write('records', update);
    this.dependencies.onProcessReady();
    return result;
  }
}
