import { listTimelineSteps } from '@/utils/orders/listTimelineSteps';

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
