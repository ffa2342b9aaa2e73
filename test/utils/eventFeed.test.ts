import {
  applyPinnedOrder,
  applyPushedEvents,
  buildFeedItems,
  filterFeedEvents,
  mergeCachedEvents,
} from '@/utils/events/eventFeed';
import { formatDuration } from '@/utils/events/formatDuration';

const buildEvent = (day, values = {}) => ({
  id: `id-${day}`,
  groupId: 'harbor',
  occurredAt: `2027-01-${day}T03:00:00.000Z`,
  ...values,
});

it('updates pinned events in place, appends older ones and withholds the others', () => {
  const latestEvents = [
    buildEvent(15),
    buildEvent(14, { cleared: true }),
    buildEvent(13),
    buildEvent(12),
    buildEvent(11),
  ];

  const result = applyPinnedOrder([buildEvent(14), buildEvent(12)], latestEvents);

  expect(result).toEqual({
    events: [buildEvent(14, { cleared: true }), buildEvent(12), buildEvent(11)],
    withheldCount: 2,
  });
});

describe('applyPushedEvents', () => {
  const FILTER = { groupIds: ['harbor'], now: '2027-01-17T00:00:00.000Z' };
  const buildPage = (...days) => ({
    items: days.map((day) => buildEvent(day)),
    cursorEvent: buildEvent(days.at(-1)),
  });
  const buildLastPage = (...days) => ({ ...buildPage(...days), cursorEvent: undefined });
  const listIds = (pages) => pages.map(({ items }) => items.map(({ id }) => id));

  it('inserts each event in order into the page that covers its time', () => {
    const pages = applyPushedEvents(
      [buildPage(15, 14), buildPage(12, 11)],
      [buildEvent(13), buildEvent(16)],
      FILTER,
    );

    expect(listIds(pages)).toEqual([
      ['id-16', 'id-15', 'id-14'],
      ['id-13', 'id-12', 'id-11'],
    ]);
  });

  it('replaces the event at the end of a page', () => {
    const [page] = applyPushedEvents([buildPage(15, 14)], [buildEvent(14, { cleared: true })], FILTER);

    expect(page.items).toEqual([buildEvent(15), buildEvent(14, { cleared: true })]);
  });

  it('moves an event whose time has changed', () => {
    const pages = applyPushedEvents(
      [buildPage(15, 14), buildPage(12, 11)],
      [buildEvent(16, { id: 'id-12' })],
      FILTER,
    );

    expect(listIds(pages)).toEqual([['id-12', 'id-15', 'id-14'], ['id-11']]);
  });

  it('leaves an event that is older than the loaded pages to a later page', () => {
    const pages = applyPushedEvents([buildPage(15, 14)], [buildEvent(13)], FILTER);

    expect(listIds(pages)).toEqual([['id-15', 'id-14']]);
  });

  it('appends an older event when there is no later page', () => {
    const pages = applyPushedEvents([buildLastPage(15, 14)], [buildEvent(13)], FILTER);

    expect(listIds(pages)).toEqual([['id-15', 'id-14', 'id-13']]);
  });

  it("keeps a page's range after its last event has moved", () => {
    const movedPages = applyPushedEvents([buildPage(15, 12)], [buildEvent(16, { id: 'id-12' })], FILTER);

    const pages = applyPushedEvents(movedPages, [buildEvent(13)], FILTER);

    expect(listIds(pages)).toEqual([['id-12', 'id-15', 'id-13']]);
  });

  it.each([
    ['another group', { groupId: 'downtown' }],
    ['a time more than 7 days ago', { occurredAt: '2027-01-09T03:00:00.000Z' }],
  ])('removes an event that has changed to %s', (_, values) => {
    const pages = applyPushedEvents([buildLastPage(15, 14)], [buildEvent(14, values)], FILTER);

    expect(listIds(pages)).toEqual([['id-15']]);
  });
});

it('keeps the cached events of groups that a fetch did not cover', () => {
  const downtownEvent = buildEvent(14, { groupId: 'downtown' });

  const events = mergeCachedEvents([downtownEvent, buildEvent(11)], [buildEvent(12)], ['harbor']);

  expect(events).toEqual([downtownEvent, buildEvent(12)]);
});

it('hides cached events of other groups and those older than 7 days', () => {
  const cachedEvents = [buildEvent(19, { groupId: 'downtown' }), buildEvent(14), buildEvent(12)];

  const events = filterFeedEvents(cachedEvents, ['harbor'], '2027-01-20T00:00:00.000Z');

  expect(events).toEqual([buildEvent(14)]);
});

it("starts a section for each day in the tenant's time zone", () => {
  const items = buildFeedItems([buildEvent(14), buildEvent(14), buildEvent(12)], 'America/Chicago');

  expect(items.map(({ type, date }) => date ?? type)).toEqual([
    '2027-01-13',
    'event',
    'event',
    '2027-01-11',
    'event',
  ]);
});

it.each([
  ['2027-01-09T23:58:00Z', 'Under a minute'],
  ['2027-01-10T00:45:00Z', '45 min'],
  ['2027-01-10T02:05:00Z', '2 h 5 min'],
  ['2027-01-13T04:59:00Z', '3 d 4 h'],
])('formats the duration until %s as "%s"', (endInstant, expected) => {
  expect(formatDuration('2027-01-10T00:00:00Z', endInstant)).toBe(expected);
});
