import { expect, it } from 'vitest';
import { splitIntoSegments } from '../src/integrations/sms/sms-segments.js';
// The app's segment counter is tested against the same cases.
import segmentCases from './sms-segment-cases.json' with { type: 'json' };

it.each(segmentCases)('splits $title into $segmentCount whole segments', ({ parts, segmentCount }) => {
  const body = parts.map(([character, count]) => character.repeat(count)).join('');

  const { segments } = splitIntoSegments(body);

  expect(segments).toHaveLength(segmentCount);
  expect(segments.map((segment) => segment.toWellFormed()).join('')).toBe(body);
});
