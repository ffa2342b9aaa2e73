import assert from 'node:assert';
import { listRecords } from '@/database/recordQueries';
import type { UnsentChange } from '@/types/queue';
import { RECORD_TYPES } from '@/types/records';
import type { WriteLogEntry } from '../support/ServerModel';
import type { Simulation } from '../support/Simulation';
import { listInputs } from './InputLedger';
import type { Scenario } from './Scenario';

function isWriteOfChange(write: WriteLogEntry, change: UnsentChange) {
  return write.actionTime === Date.parse(change.createdAt);
}

/** A note or a text is stored into its record without the record's new version. */
function listItems({ notes = [], texts = [] }) {
  return [...notes, ...texts];
}

/** The properties that hold after every step. It reads SQLite directly, past the app's cache. */
export class SafetyChecker {
  private readonly newestRecords = new Map();

  constructor(
    private readonly app: Simulation,
    private readonly scenario: Scenario,
  ) {}

  async assertProperties() {
    const payloads = await this.selectJson(
      `SELECT payload, sequence_number FROM queued_processes
       UNION ALL SELECT payload, sequence_number FROM unconfirmed_changes ORDER BY sequence_number`,
    );
    const draftInputs = listInputs(await this.selectJson('SELECT data FROM form_drafts'));
    const records = await this.selectJson('SELECT data FROM records ORDER BY type, id');
    const appliedInputs = listInputs(this.app.server.appliedWrites.map((write) => write.body));

    this.assertNoInputLost([...appliedInputs, ...draftInputs, ...listInputs(payloads)]);
    this.assertNothingAppliedTwice(appliedInputs);
    this.assertRemovedChangesNotApplied(appliedInputs, draftInputs);
    this.assertOrderPerRecord();
    this.assertAttemptsAndPrerequisites();
    for (const record of records) {
      this.assertNotOlder(record);
      this.assertSavedChangesShown(record);
    }
    await this.assertCacheEqualsDatabase(payloads, records);
  }

  private async assertCacheEqualsDatabase(payloads: unknown[], records: unknown[]) {
    const { app } = this;
    // These reads must not trigger a planned kill, after which they would never return.
    await app.disk.runWithoutKill(async () => {
      const cachedRecords = [];
      for (const type of RECORD_TYPES)
        cachedRecords.push(...(await app.account.database.read((sql) => listRecords(sql, type))));
      expect(cachedRecords).toEqual(records);
      expect((await app.listChanges()).map(({ payload }) => payload)).toEqual(payloads);
    });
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
    for (const { recordId, actionTime, path } of this.app.server.appliedWrites) {
      assert(
        actionTime > (lastActionTimes.get(recordId) ?? 0),
        `The write to ${path} is repeated or out of order.`,
      );
      lastActionTimes.set(recordId, actionTime);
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
      assert(problem?.code !== 'not_found', `The write to ${path} was sent without its ticket.`);
    }
  }

  private assertNotOlder(record) {
    const previous = this.newestRecords.get(record.id) ?? record;
    const isOlder =
      record.version < previous.version || listItems(record).length < listItems(previous).length;
    assert(!isOlder, `Record ${record.id} returned to an older version.`);
    this.newestRecords.set(record.id, record);
  }

  private assertSavedChangesShown(record) {
    for (const { type, change } of this.app.events) {
      if (change.recordId !== record.id || (type !== 'sent' && type !== 'saved')) continue;
      const write = this.app.server.appliedWrites.find((candidate) => isWriteOfChange(candidate, change));
      assert(write, `Change ${change.id} was reported as saved and was not applied.`);
      const isShown = ['task_note', 'ticket_note', 'text'].includes(change.kind)
        ? listItems(record).some(({ id }) => id === write.body.id)
        : record.version >= write.version;
      assert(isShown, `Change ${change.id} was reported as saved and is not shown.`);
    }
  }
}
