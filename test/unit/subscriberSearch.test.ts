import { describeMatch } from '@/utils/subscribers/describeMatch';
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
  ['020 7946', 'José Álvarez', '00042 · +44 [207 946] 0958'],
  ['jose alv', '[José] [Álv]arez', '00042 · 1000 Mill Road'],
  ["o'brien strasse", 'Siobhán [O’Brien]-Müller', 'AB-77 31 · 5 Große [Straße]'],
  ['ab7731', 'Siobhán O’Brien-Müller', '[AB-77 31] · 5 Große Straße'],
])('highlights what %s matches', (query, expectedName, expectedDetails) => {
  const [subscriber] = rankSubscribers(searchCases.subscribers, query);

  const { name, details } = describeMatch(subscriber, query);

  expect([markRanges(name), markRanges(details)]).toEqual([expectedName, expectedDetails]);
});
