import { keepRelatedResult } from '@/utils/keepRelatedResult';

const RESULT = { query: 'dana' };

it.each(['dana o', 'da'])('keeps the result of "dana" while "%s" loads', (query) => {
  expect(keepRelatedResult(RESULT, query)).toBe(RESULT);
});

it.each(['mei', 'dane', ''])('drops the result of "dana" while "%s" loads', (query) => {
  expect(keepRelatedResult(RESULT, query)).toBeUndefined();
});
