import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { EventSheet } from '@/components/events/EventSheet';
import '@/locales/i18n';

const NOW = '2027-01-11T09:41:00Z';
const CLOCK = { timeZone: 'UTC', now: NOW, today: '2027-01-11', formatDateTime: () => '9:41 AM' };
const EVENT = {
  id: 'event-1',
  groupId: 'group-1',
  groupName: 'Harbor',
  kind: 'outage',
  severity: 'critical',
  summary: null,
  affectedCount: 412,
  occurredAt: NOW,
  cleared: false,
  clearedAt: null,
} as const;

it.each([1, 2])('shows the severity once at font scale %d', (fontScale) => {
  const dimensions = { width: 320, height: 568, scale: 2, fontScale };
  Dimensions.set({ window: dimensions, screen: dimensions });

  render(<EventSheet visible event={EVENT} clock={CLOCK} onClose={jest.fn()} />);

  expect(screen.getAllByText('Critical')).toHaveLength(1);
});
