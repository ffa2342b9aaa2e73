import { listQuickReplies } from '@/utils/texts/quickReplies';

const PROFILE = { user: { name: 'Sam Rivera', role: 'technician' }, tenant: { name: 'Cedar Valley Fiber' } };

it.each([
  ['Dana Okafor', 'Hi Dana'],
  ['José Álvarez', 'Hi José'],
  ["Siobhan O'Sullivan", 'Hi Siobhan'],
  ['Lakeside Dental Clinic', 'Hi'],
  ['Acme LLC', 'Hi'],
  ["Joe's Garage", 'Hi'],
  ['Mrs Chen', 'Hi'],
  ['Okafor, Dana', 'Hi'],
  ['OKAFOR DANA', 'Hi'],
  ['Okafor', 'Hi'],
])('greets the account %s with "%s"', (accountName, expectedGreeting) => {
  const greetings = listQuickReplies(PROFILE, accountName).map(({ body }) => body.split(', this is Sam')[0]);

  expect(greetings).toEqual(Array(3).fill(expectedGreeting));
});

it('lists the replies about an outage first for office staff', () => {
  const profile = { ...PROFILE, user: { ...PROFILE.user, role: 'office' } };

  const labels = listQuickReplies(profile, 'Dana Okafor').map(({ label }) => label);

  expect(labels).toEqual([
    'Outage',
    'Service restored',
    'Missed you',
    'On my way',
    'Running late',
    'Arrived',
  ]);
});
