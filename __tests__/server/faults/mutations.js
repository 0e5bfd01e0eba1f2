import fc from 'fast-check';
import {
  anything,
  awkwardNumber,
  awkwardText,
  forgedCursor,
  nearMiss,
} from './hostileValues.js';

const awkwardHeader = fc.constantFrom(
  ['content-type', 'text/plain'],
  ['content-type', 'application/json; charset=utf-16'],
  ['content-type', 'application/x-www-form-urlencoded'],
  ['content-type', 'multipart/form-data'],
  ['content-type', 'multipart/form-data; boundary=none'],
  ['content-type', ';'],
  ['content-encoding', 'gzip'],
  ['authorization', 'Bearer \xff'],
  ['idempotency-key', ''],
  ['idempotency-key', '\xff\x80'],
  ['idempotency-key', 'k'.repeat(5000)],
  ['ongi-token-store', 'cookie'],
  ['cookie', 'ongi_refresh=%00%; =;'],
  ['range', 'bytes=999999999-'],
  ['if-match', '"other"'],
  ['if-modified-since', 'never'],
  ['accept-encoding', 'gzip;q=x,,'],
  ['x-forwarded-for', 'unknown'],
);

const isBranch = value =>
  typeof value === 'object' && value !== null && !Buffer.isBuffer(value);

const partsOf = (value, path) => [
  {path, value},
  ...(isBranch(value) ? Object.entries(value) : []).flatMap(([key, part]) =>
    partsOf(part, [...path, key]),
  ),
];

/** Every part of a valid input, and every field that the route takes besides. */
export function targetsOf({schema}, input) {
  const fieldsOf = (name, shape) =>
    Object.keys({...shape, ...input[name]}).flatMap(key =>
      partsOf(input[name]?.[key], [name, key]),
    );
  return [
    ...fieldsOf('params'),
    ...fieldsOf('form'),
    ...fieldsOf('query', schema.querystring?.shape),
    ...fieldsOf('body', schema.body?.shape),
  ];
}

function damaged(bytes) {
  const position = fc.nat(bytes.length - 1);
  return fc.oneof(
    position.map(end => bytes.subarray(0, end)),
    fc
      .tuple(position, fc.nat(255))
      .map(([at, byte]) => Buffer.from(bytes).fill(byte, at, at + 1)),
  );
}

/** Mostly near the valid value, since what validation lets through matters most. */
function replacementFor({path, value}, ids) {
  if (Buffer.isBuffer(value)) {
    return fc.oneof(damaged(value), damaged(value), awkwardText);
  }
  if (path.at(-1) === 'cursor') {
    return forgedCursor;
  }
  if (/(^i|I)d$/.test(path.at(-1))) {
    return fc.oneof(fc.constantFrom(...ids), nearMiss, anything);
  }
  if (typeof value === 'string') {
    return fc.oneof(
      awkwardText.map(text => value + text),
      nearMiss,
      anything,
    );
  }
  if (Array.isArray(value)) {
    return fc.oneof(fc.constantFrom([], [...value, ...value]), anything);
  }
  return fc.oneof(
    typeof value === 'number' ? awkwardNumber : awkwardText,
    anything,
  );
}

/** One or two `[path, value]` changes to a route's valid input. `ids` are of real records. */
export function changesTo(route, input, ids) {
  const toEnvelope = fc.oneof(
    awkwardHeader.map(([name, value]) => [['headers', name], value]),
    fc.tuple(
      fc.constant(route.method === 'GET' ? ['query', 'extra'] : ['body']),
      anything,
    ),
  );
  const toFields = targetsOf(route, input).map(target => ({
    weight: 3,
    arbitrary: fc.tuple(fc.constant(target.path), replacementFor(target, ids)),
  }));
  const change = fc.oneof(toEnvelope, ...toFields);
  return fc.noBias(
    fc.oneof(
      {arbitrary: fc.tuple(change), weight: 4},
      fc.tuple(change, change),
    ),
  );
}

export function withChange(whole, [[key, ...deeper], value]) {
  const copy = Array.isArray(whole)
    ? [...whole]
    : {...(isBranch(whole) && whole)};
  copy[key] =
    deeper.length > 0 ? withChange(copy[key], [deeper, value]) : value;
  return copy;
}
