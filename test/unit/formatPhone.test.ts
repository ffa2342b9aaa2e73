import { formatPhone } from '@/utils/subscribers/formatPhone';

it.each([
  ['+12025550143', '(202) 555-0143'],
  ['+442079460958', '+44 207 946 0958'],
  ['+61491570006', '+61 491 570 006'],
  ['+4520123456', '+45 2012 3456'],
  ['+3538712345678', '+353 871 234 5678'],
  ['+4915112345678', '+49 151 1234 5678'],
  ['ask at the door', 'ask at the door'],
])('formats the phone number %s as %s', (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText);
});
