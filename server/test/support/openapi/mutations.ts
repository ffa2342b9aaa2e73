import { randomUUID } from 'node:crypto';
import { encodeCursor } from '../../../src/http/pagination.js';
import { listLeaves, replaceAtPath } from './json-paths.js';

/** JSON that `JSON.stringify` cannot produce, by the placeholder that stands for it in a body. */
const RAW_JSON_BY_PLACEHOLDER = {
  '<infinity>': '1e999',
  '<nested arrays>': `${'['.repeat(50_000)}${']'.repeat(50_000)}`,
  '<nested objects>': `${'{"a":'.repeat(50_000)}1${'}'.repeat(50_000)}`,
};

const NUL_STRING = 'a\0b';
const UNPAIRED_SURROGATE_STRING = 'a\ud800b';
const UNSTORABLE_STRINGS = [NUL_STRING, UNPAIRED_SURROGATE_STRING];
const UNUSUAL_STRINGS = ['', ' ', `'"\\%_;--`, '😀', '__proto__', 'a'.repeat(3_000)];
const UNUSUAL_DATES = ['0000-01-01', '9999-12-31', '2027-02-30'].flatMap((date) => [
  date,
  `${date}T23:59:59Z`,
]);
const UNUSUAL_NUMBERS = [0, -1, 1.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 2 ** 64, -1e308];
const VALUES_OF_EACH_TYPE = [undefined, null, true, 7, 'text', [], {}];

const markInvalid = (values) => values.map((value) => ({ value, isInvalid: true }));
const markUnusual = (values) => values.map((value) => ({ value, isInvalid: false }));
const hasType = (schema, type) => [schema.type].flat().includes(type);

/** Builds a value for an optional input that the sample leaves out, so that its parts are mutated too. */
function buildExample(schema) {
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'uuid') return randomUUID();
  if (hasType(schema, 'array')) return [buildExample(schema.items)];
  if (hasType(schema, 'object'))
    return Object.fromEntries(
      (schema.required ?? []).map((name) => [name, buildExample(schema.properties[name])]),
    );
  if (hasType(schema, 'boolean')) return true;
  return hasType(schema, 'string') ? 'a' : (schema.minimum ?? 1);
}

function listStringValues({ maxLength, format }) {
  return [
    ...markInvalid([NUL_STRING]),
    // In a URL, an unpaired surrogate arrives as U+FFFD, which is valid text.
    ...markUnusual([UNPAIRED_SURROGATE_STRING, ...UNUSUAL_STRINGS]),
    ...markUnusual(format?.startsWith('date') ? UNUSUAL_DATES : []),
    ...(maxLength
      ? [...markUnusual(['é'.repeat(maxLength)]), ...markInvalid(['a'.repeat(maxLength + 1)])]
      : []),
  ];
}

function listNumberValues({ minimum, maximum }) {
  return [
    ...markUnusual([...UNUSUAL_NUMBERS, minimum, maximum]),
    ...markInvalid([minimum - 1, maximum + 1].filter(Number.isFinite)),
  ];
}

function listArrayValues({ maxItems }, [item]) {
  return [
    ...markUnusual([[item, item]]),
    ...markInvalid([Array(300_000).fill(0), ...(maxItems ? [Array(maxItems + 1).fill(item)] : [])]),
  ];
}

/** Lists replacements for one value of `schema`. `isInvalid` marks those that the server must refuse. */
export function listReplacements(schema, value) {
  const replacements = markUnusual(VALUES_OF_EACH_TYPE);
  if (hasType(schema, 'string')) replacements.push(...listStringValues(schema));
  if (hasType(schema, 'integer') || hasType(schema, 'number')) replacements.push(...listNumberValues(schema));
  if (hasType(schema, 'array')) replacements.push(...listArrayValues(schema, value ?? []));
  if (hasType(schema, 'object'))
    replacements.push(
      ...markUnusual(
        ['constructor', '__proto__', ...UNSTORABLE_STRINGS].map((key) => ({ ...value, [key]: 'a' })),
      ),
    );
  return replacements;
}

function listChildSchemas(schema, value) {
  if (schema.items) return [['0', schema.items]];
  if (schema.properties) return Object.entries(schema.properties);
  return schema.additionalProperties ? [[Object.keys(value)[0] ?? 'a', schema.additionalProperties]] : [];
}

/** Lists `{ path, isInvalid, apply(value) }` for every position in a JSON body of `schema`. */
export function listBodyMutations(schema, sampleValue) {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return variants.flatMap((variant) => listBodyMutations(variant, sampleValue));

  const example = sampleValue ?? buildExample(schema);
  const ownMutations = [
    ...listReplacements(schema, example),
    ...markInvalid(Object.keys(RAW_JSON_BY_PLACEHOLDER)),
  ].map(({ value, isInvalid }) => ({ path: [], value, isInvalid, apply: () => value }));
  const childMutations = listChildSchemas(schema, example).flatMap(([key, childSchema]) =>
    listBodyMutations(childSchema, example[key]).map((mutation) => ({
      ...mutation,
      path: [key, ...mutation.path],
      apply: (parent) => replaceAtPath(parent ?? example, [key], mutation.apply(parent?.[key])),
    })),
  );
  return [...ownMutations, ...childMutations];
}

export function serializeBody(body) {
  return JSON.stringify(body)?.replace(
    /"(<[a-z ]+>)"/,
    (match, placeholder) => RAW_JSON_BY_PLACEHOLDER[placeholder] ?? match,
  );
}

/** Lists cursors that differ from the valid `cursor` in one value. */
export function listMutatedCursors(cursor) {
  const sortKey = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  const values = [
    null,
    [],
    {},
    '9'.repeat(30),
    ...UNSTORABLE_STRINGS,
    ...UNUSUAL_STRINGS,
    ...UNUSUAL_DATES,
    ...UNUSUAL_NUMBERS,
  ];
  const paths = [[], ...listLeaves(sortKey).map(({ path }) => path)];
  return paths.flatMap((path) => values.map((value) => encodeCursor(replaceAtPath(sortKey, path, value))));
}
