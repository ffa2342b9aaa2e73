import { listTimelineSteps } from '@/utils/orders/listTimelineSteps';
import { describeMatch } from '@/utils/subscribers/describeMatch';
import { formatMoney } from '@/utils/subscribers/formatMoney';
import { rankSubscribers } from '@/utils/subscribers/rankSubscribers';
import { splitByRanges } from '@/utils/textRanges';
import searchCases from '../../server/test/subscriber-search-cases.json';

function markRanges({ text, ranges }) {
  return splitByRanges(text, ranges)
    .map((segment) => (segment.isInRange ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each(searchCases.cases)('finds $accountNos for $query, as the server does', ({ query, accountNos }) => {
  const matches = rankSubscribers(searchCases.subscribers, query);

  expect(matches.map(({ accountNo }) => accountNo)).toEqual(accountNos);
});

it.each([
  ['dana alder', '[Dana] Okafor', '100482 · 418 [Alder] Street, Unit 2'],
  ['202.555.0143', 'Dana Okafor', '100482 · ([202) 555-0143]'],
  ['12025550143', 'Dana Okafor', '100482 · ([202) 555-0143]'],
  ['020 7946', 'José Álvarez', '00042 · +44[207946]0958'],
  ['jose alv', '[José] [Álv]arez', '00042 · 1000 Mill Road'],
  ["o'brien strasse", 'Siobhán [O’Brien]-Müller', 'AB-77 31 · 5 Große [Straße]'],
  ['ab7731', 'Siobhán O’Brien-Müller', '[AB-77 31] · 5 Große Straße'],
])('highlights what %s matches', (query, expectedName, expectedDetails) => {
  const [subscriber] = rankSubscribers(searchCases.subscribers, query);

  const { name, details } = describeMatch(subscriber, query);

  expect([markRanges(name), markRanges(details)]).toEqual([expectedName, expectedDetails]);
});

it.each([
  [7900, 'USD', '$79.00'],
  [0, 'EUR', '€0.00'],
  [7900, 'JPY', '¥7,900'],
  [7900, 'KWD', 'KWD\u00a07.900'],
  [7950, 'ALL', 'ALL\u00a079.50'],
])('formats %i minor units of %s as %s', (minorUnits, currency, expectedText) => {
  expect(formatMoney(minorUnits, currency)).toBe(expectedText);
});

it.each([
  [
    'scheduled',
    ['new', 'scheduled'],
    ['past new', 'current scheduled', 'upcoming in_progress', 'upcoming completed'],
  ],
  ['completed', ['new', 'completed'], ['past new', 'current completed']],
  ['cancelled', ['new', 'cancelled'], ['past new', 'current cancelled']],
  ['in_progress', [], ['current in_progress', 'upcoming completed']],
])('lists the timeline of an order with status %s and history %j', (status, statuses, expectedSteps) => {
  const history = statuses.map((entryStatus) => ({ status: entryStatus, at: '2027-01-04T17:20:00.000Z' }));

  const steps = listTimelineSteps({ status, history });

  expect(steps.map((step) => `${step.state} ${step.status}`)).toEqual(expectedSteps);
});
