import { createHash } from 'node:crypto';

/** Returns a generator whose values depend only on `seed`. */
export function createRandomGenerator(seed) {
  let callCount = 0;
  const getInteger = (upperBound) =>
    createHash('sha256').update(`${seed} ${callCount++}`).digest().readUInt32BE() % upperBound;
  const pickItem = (items) => items[getInteger(items.length)];
  const buildString = (alphabet, minLength, maxLength) =>
    Array.from({ length: minLength + getInteger(maxLength - minLength + 1) }, () =>
      pickItem([...alphabet]),
    ).join('');
  return { pickItem, buildString };
}
