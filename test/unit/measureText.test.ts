import { measureText } from '@/utils/texts/measureText';
import segmentCases from '../../server/test/sms-segment-cases.json';

it.each(segmentCases)(
  'counts $title as $segmentCount segments, as the server does',
  ({ parts, segmentCount }) => {
    const body = parts.map(([character, count]) => character.repeat(count)).join('');

    expect(measureText(body).segmentCount).toBe(segmentCount);
  },
);

it('counts no segment for a blank body', () => {
  expect(measureText(' ').segmentCount).toBe(0);
});

it('counts code points, without outer white space', () => {
  expect(measureText(' a😀\n').characterCount).toBe(2);
});
