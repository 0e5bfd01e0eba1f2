import fc from 'fast-check';

const DEPTH = 30_000;
const NOBODY = '00000000-0000-4000-8000-000000000000';

// JSON that JSON.stringify cannot write, by the text that stands in for it.
const RAW_JSON = {
  '<deep list>': '['.repeat(DEPTH) + ']'.repeat(DEPTH),
  '<deep record>': `${'{"a":'.repeat(DEPTH / 2)}1${'}'.repeat(DEPTH / 2)}`,
  '<infinity>': '1e999',
  '<long number>': '9'.repeat(400),
  '<prototype>': '{"__proto__":{"role":"curator"}}',
  '<cut off>': '{"a":',
};

export const jsonOf = value =>
  JSON.stringify(value)?.replace(
    /"(<[a-z ]+>)"/g,
    (text, name) => RAW_JSON[name] ?? text,
  );

export const awkwardText = fc.oneof(
  {arbitrary: fc.string({unit: 'binary', maxLength: 40}), weight: 1},
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      ...['', ' ', '\0', '\ud800', '\udfff x', '\ufeff', '\uffff', '\u202e'],
      ...[
        '\r\nBcc: x',
        '%',
        '_',
        '\\',
        "'; --",
        '"',
        '{',
        '{,}',
        '$1',
        '$&',
        '([',
      ],
      ...[
        '../..',
        '<b>',
        '{{code}}',
        '=1+1',
        '__proto__',
        'constructor',
        'NULL',
      ],
      ...['İß', '온기', 'ㅇ', '👩‍👩‍👧'.repeat(12), 'e\u0301'.repeat(30)],
      ...[60, 81, 300, 1001, 9000].map(length => 'a'.repeat(length)),
    ),
  },
);

export const awkwardNumber = fc.constantFrom(
  ...[
    0,
    -1,
    1,
    5,
    0.5,
    5e-324,
    1440,
    2 ** 31,
    -(2 ** 31) - 1,
    2 ** 53,
    1e21,
    1e308,
  ],
);

/** Texts that look like an id, a date, a time or a number. */
export const nearMiss = fc.constantFrom(
  ...[NOBODY, NOBODY.replaceAll('0', 'F'), NOBODY.slice(1)],
  ...[
    '0000-00-00',
    '0000-01-01',
    '2000-01-01',
    '2027-02-30',
    '2099-12-31',
    '9999-12-31',
  ],
  ...['00:00', '23:59', '24:00', '25:61', '10:00:00'],
  ...[
    '0',
    '-1',
    '1',
    '500',
    '1e3',
    '0x10',
    'NaN',
    'Infinity',
    '9'.repeat(19),
    'true',
  ],
);

const sortKey = fc.oneof(
  fc.constantFrom(NOBODY, '0', '9'.repeat(18), true),
  fc
    .constantFrom('0000', '1000', '2999')
    .map(year => `${year}-01-01T00:00:00.000Z`),
  awkwardNumber,
  awkwardText,
);

/** Often of a shape that some list accepts. */
export const forgedCursor = fc
  .tuple(
    fc.array(sortKey, {maxLength: 2}),
    fc.constantFrom(NOBODY, '0', '9'.repeat(18), '9'.repeat(19)),
  )
  .map(keys => Buffer.from(JSON.stringify(keys.flat())).toString('base64url'));

const scalar = fc.oneof(
  awkwardText,
  awkwardNumber,
  nearMiss,
  fc.constantFrom(null, undefined, true, false),
);

export const anything = fc.oneof(
  {arbitrary: scalar, weight: 4},
  fc.array(scalar, {maxLength: 3}),
  fc.dictionary(awkwardText, scalar, {maxKeys: 2}),
  fc.constantFrom(...Object.keys(RAW_JSON), Array(401).fill(0)),
);
