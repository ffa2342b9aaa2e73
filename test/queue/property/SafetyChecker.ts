import assert from 'node:assert';
import type { UnsentChange } from '@/types/queue';
import type { VersionedTask, WriteLogEntry } from '../support/ServerModel';
import type { Simulation } from '../support/Simulation';
import { listInputs } from './InputLedger';
import type { Scenario } from './Scenario';

function isWriteOfChange(write: WriteLogEntry, change: UnsentChange) {
  return write.actionTime === Date.parse(change.createdAt);
}

/** The properties that hold after every step. It reads SQLite directly, and shares no query with the app. */
export class SafetyChecker {
  private readonly newestTasks = new Map<string, VersionedTask>();

  constructor(
    private readonly app: Simulation,
    private readonly scenario: Scenario,
  ) {}

  async assertProperties() {
    const payloads = await this.selectJson(
      'SELECT payload FROM queued_processes UNION ALL SELECT payload FROM unconfirmed_changes',
    );
    const draftInputs = listInputs(await this.selectJson('SELECT data FROM form_drafts'));
    const tasks = await this.selectJson('SELECT data FROM records');
    const appliedInputs = listInputs(this.app.server.appliedWrites.map((write) => write.body));

    this.assertNoInputLost([...appliedInputs, ...draftInputs, ...listInputs(payloads)]);
    this.assertNothingAppliedTwice(appliedInputs);
    this.assertRemovedChangesNotApplied(appliedInputs, draftInputs);
    this.assertOrderPerRecord();
    this.assertAttemptsAndPrerequisites();
    for (const task of tasks) {
      this.assertNotOlder(task);
      this.assertSavedChangesShown(task);
    }
  }

  private async selectJson(statement: string) {
    const [database] = this.app.disk.databases.values();
    return (await database.query(statement, [])).map(([json]) => JSON.parse(json as string));
  }

  private assertNoInputLost(existingInputs: string[]) {
    for (const input of this.scenario.ledger.listExpectedInputs())
      assert(existingInputs.includes(input), `${input} is lost.`);
  }

  private assertNothingAppliedTwice(appliedInputs: string[]) {
    for (const [index, input] of appliedInputs.entries())
      assert(appliedInputs.indexOf(input) === index, `${input} was applied twice.`);
  }

  private assertRemovedChangesNotApplied(appliedInputs: string[], draftInputs: string[]) {
    for (const change of this.scenario.removedChanges) {
      const isApplied = this.app.server.appliedWrites.some((write) => isWriteOfChange(write, change));
      assert(!isApplied, `Change ${change.id} was applied although the user removed it.`);
    }
    for (const input of draftInputs)
      assert(!appliedInputs.includes(input), `${input} was applied although it is in a form draft.`);
  }

  private assertOrderPerRecord() {
    const lastActionTimes = new Map<string, number>();
    for (const { taskId, actionTime, path } of this.app.server.appliedWrites) {
      assert(
        actionTime > (lastActionTimes.get(taskId) ?? 0),
        `The write to ${path} is repeated or out of order.`,
      );
      lastActionTimes.set(taskId, actionTime);
    }
  }

  private assertAttemptsAndPrerequisites() {
    const { writeLog } = this.app.server;
    for (const { path, actionTime, problem } of writeLog) {
      const attemptCount = writeLog.filter(
        (write) => write.path === path && write.actionTime === actionTime,
      ).length;
      assert(attemptCount <= 3, `The write to ${path} had ${attemptCount} attempts.`);
      assert(problem?.code !== 'task_not_started', `The write to ${path} was sent without its Start.`);
    }
  }

  private assertNotOlder(task: VersionedTask) {
    const previous = this.newestTasks.get(task.id) ?? task;
    const isOlder = task.version < previous.version || task.notes.length < previous.notes.length;
    assert(!isOlder, `Task ${task.id} returned to an older version.`);
    this.newestTasks.set(task.id, task);
  }

  private assertSavedChangesShown(task: VersionedTask) {
    for (const { type, change } of this.app.events) {
      if (change.recordId !== task.id || (type !== 'sent' && type !== 'saved')) continue;
      const write = this.app.server.appliedWrites.find((candidate) => isWriteOfChange(candidate, change));
      assert(write, `Change ${change.id} was reported as saved and was not applied.`);
      const isShown =
        change.kind === 'task_note'
          ? task.notes.some(({ id }) => id === write.body.id)
          : task.version >= write.version;
      assert(isShown, `Change ${change.id} was reported as saved and is not shown.`);
    }
  }
}
