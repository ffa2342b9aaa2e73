import { findNextTask } from '@/utils/tasks/findNextTask';
import { listOrphanedDrafts } from '@/utils/tasks/orphanedDrafts';
import {
  buildListItems,
  isDateSynced,
  isListedOnDate,
  isOverdue,
  mergeRemoteTasks,
} from '@/utils/tasks/taskListRules';

const CLOCK = { now: '2027-01-11T16:00:00.000Z', today: '2027-01-11', timeZone: 'America/Chicago' };
const FRIDAY = '2027-01-08T21:30:00Z';
const THIS_EVENING = '2027-01-12T00:30:00Z';
const NEXT_MIDNIGHT = '2027-01-12T06:00:00Z';

function buildTask(values = {}) {
  return {
    id: 'task',
    assigneeId: 'sam',
    status: 'open',
    dueAt: CLOCK.now,
    completedAt: null,
    cancelledAt: null,
    startedAt: null,
    tickets: [],
    ...values,
  };
}

function buildEntry(values, unsentChanges = []) {
  return { record: buildTask(values), unsentChanges };
}

describe('isListedOnDate', () => {
  it.each([
    ['due this evening, which is tomorrow in UTC', { dueAt: THIS_EVENING }],
    ['overdue and open', { dueAt: FRIDAY }],
    [
      'overdue and completed today',
      { dueAt: FRIDAY, status: 'completed', completedAt: '2027-01-11T06:00:00Z' },
    ],
  ])('lists a task today that is %s', (_description, values) => {
    expect(isListedOnDate(buildTask(values), CLOCK.today, CLOCK)).toBe(true);
  });

  it.each([
    ['due at the next midnight', { dueAt: NEXT_MIDNIGHT }],
    [
      'overdue and completed yesterday',
      { dueAt: FRIDAY, status: 'completed', completedAt: '2027-01-11T05:59:00Z' },
    ],
  ])('omits a task today that is %s', (_description, values) => {
    expect(isListedOnDate(buildTask(values), CLOCK.today, CLOCK)).toBe(false);
  });

  it('lists an overdue task on its due date and on no other day but today', () => {
    const task = buildTask({ dueAt: FRIDAY });

    const dates = ['2027-01-08', '2027-01-09', '2027-01-12'].filter((date) =>
      isListedOnDate(task, date, CLOCK),
    );

    expect(dates).toEqual(['2027-01-08']);
  });
});

describe('isOverdue', () => {
  it.each([
    [true, 'an open task past its due time', { dueAt: '2027-01-11T15:59:00Z' }],
    [false, 'a task that is due now', {}],
    [false, 'a completed task', { dueAt: FRIDAY, status: 'completed' }],
    [false, 'a cancelled task', { dueAt: FRIDAY, cancelledAt: FRIDAY }],
  ])('is %s for %s', (expected, _description, values) => {
    expect(isOverdue(buildTask(values), CLOCK.now)).toBe(expected);
  });
});

describe('isDateSynced', () => {
  it.each([
    [false, '2027-01-10', CLOCK.now],
    [true, '2027-01-18', CLOCK.now],
    [false, '2027-01-19', CLOCK.now],
    [false, '2027-01-16', FRIDAY],
    [true, CLOCK.today, '2026-12-01T12:00:00Z'],
  ])('is %s for %s after a sync at %s', (expected, date, lastSyncTime) => {
    expect(isDateSynced(date, lastSyncTime, CLOCK)).toBe(expected);
  });
});

describe('mergeRemoteTasks', () => {
  it('keeps a stored task that has unsent changes', () => {
    const stored = buildEntry({ status: 'completed' }, [{ state: 'pending' }]);

    expect(mergeRemoteTasks([stored], [buildTask()])).toEqual([stored]);
  });

  it('replaces a stored task that has none', () => {
    const remoteTask = buildTask({ status: 'completed' });

    expect(mergeRemoteTasks([buildEntry()], [remoteTask])).toEqual([
      { record: remoteTask, unsentChanges: [] },
    ]);
  });
});

describe('buildListItems', () => {
  it('groups by status, in order of due time within a group', () => {
    const items = buildListItems([
      buildEntry({ id: 'done', status: 'completed' }),
      buildEntry({ id: 'late', dueAt: THIS_EVENING }),
      buildEntry({ id: 'early', dueAt: FRIDAY }),
      buildEntry({ id: 'started', status: 'in_progress' }),
    ]);

    const labels = items.map((item) => item.record?.id ?? `${item.status} ${item.taskCount}`);
    expect(labels).toEqual(['in_progress 1', 'started', 'open 2', 'early', 'late', 'completed 1', 'done']);
  });

  it('has no header for an empty group', () => {
    expect(buildListItems([buildEntry()]).map(({ type }) => type)).toEqual(['header', 'task']);
  });
});

describe('findNextTask', () => {
  it('prefers a task in progress to an overdue one', () => {
    const started = buildTask({ status: 'in_progress' });

    expect(findNextTask([buildTask({ dueAt: FRIDAY }), started], CLOCK)).toBe(started);
  });

  it('returns the task that was started last of several in progress', () => {
    const startedFirst = buildTask({ status: 'in_progress', dueAt: FRIDAY, startedAt: FRIDAY });
    const startedLast = buildTask({ status: 'in_progress', startedAt: CLOCK.now });

    expect(findNextTask([startedFirst, startedLast], CLOCK)).toBe(startedLast);
  });

  it.each(['open', 'in_progress'])('ranks an escalated task with status %s last', (status) => {
    const escalated = buildTask({ status, dueAt: FRIDAY, tickets: [{ status: 'open' }] });
    const other = buildTask();

    expect(findNextTask([escalated, other], CLOCK)).toBe(other);
  });

  it('returns an escalated task when no other is due', () => {
    const escalated = buildTask({ status: 'in_progress', tickets: [{ status: 'pending' }] });

    expect(findNextTask([escalated], CLOCK)).toBe(escalated);
  });

  it('ignores a resolved ticket', () => {
    const overdue = buildTask({ dueAt: FRIDAY, tickets: [{ status: 'resolved' }] });

    expect(findNextTask([buildTask(), overdue], CLOCK)).toBe(overdue);
  });

  it('returns the earliest open task', () => {
    const overdue = buildTask({ dueAt: FRIDAY });

    expect(findNextTask([buildTask(), overdue], CLOCK)).toBe(overdue);
  });

  it.each([
    ['due tomorrow', { dueAt: NEXT_MIDNIGHT }],
    [
      'escalated and rescheduled',
      { status: 'in_progress', dueAt: NEXT_MIDNIGHT, tickets: [{ status: 'open' }] },
    ],
    ['completed', { status: 'completed' }],
    ['cancelled', { status: 'in_progress', cancelledAt: FRIDAY }],
  ])('skips a task that is %s', (_description, values) => {
    expect(findNextTask([buildTask(values)], CLOCK)).toBeUndefined();
  });
});

describe('listOrphanedDrafts', () => {
  it.each([
    ['cancelled', { cancelledAt: FRIDAY }],
    ['completed', { status: 'completed' }],
    ['reassigned', { assigneeId: 'rosa' }],
  ])('lists the draft of a task that was %s', (reason, values) => {
    const task = buildTask(values);

    expect(listOrphanedDrafts([task], [{ recordId: task.id, formName: 'task' }], 'sam')).toEqual([
      { task, reason },
    ]);
  });

  it.each([
    ["a draft on the user's open task", {}, { recordId: 'task', formName: 'task' }],
    ['a note draft on a completed task', { status: 'completed' }, { recordId: 'task', formName: 'note' }],
    ['a cancelled task with no draft', { cancelledAt: FRIDAY }, { recordId: 'other', formName: 'task' }],
  ])('ignores %s', (_description, values, draftKey) => {
    expect(listOrphanedDrafts([buildTask(values)], [draftKey], 'sam')).toEqual([]);
  });
});
