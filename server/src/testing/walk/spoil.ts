import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import type { RouteFields, Sample } from './specimen';

const nested = (depth: number): unknown =>
  JSON.parse(`${'['.repeat(depth)}${']'.repeat(depth)}`);
const cursor = (key: unknown): string =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

const AWKWARD: unknown[] = [
  ...[
    null,
    true,
    {},
    [],
    [null],
    [[]],
    { a: 1 },
    nested(2000),
    { constructor: 1 },
    { toString: 1 },
  ],
  ...[
    0,
    -1,
    0.5,
    0.0001,
    1e-320,
    2 ** 31,
    2 ** 53,
    1e11,
    1e308,
    -1e308,
    100_000,
    9_999_999,
  ],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '%',
    '_',
    '\\',
    "'",
    '"',
    '{',
    '../..',
    '__proto__',
    'constructor',
  ],
  ...[
    '=1+1',
    '<img src=x>',
    'श्री गणेश',
    '😀'.repeat(40),
    'İ'.repeat(80),
    'a\r\nb',
    'x'.repeat(400),
    'x'.repeat(9000),
  ],
  ...[
    '0000-00-00',
    '2027-02-30',
    '2000-01-01',
    '2099-12-31',
    '9999-12-31',
    '2027-13',
    '0000-01',
    '9999-12',
  ],
  ...[
    '2000-01-01T00:00:00+14:00',
    '2099-12-31T23:59:59-12:00',
    '0000-01-01T00:00:00Z',
    '2027-01-06T25:00:00Z',
  ],
  ...[
    'NaN',
    '1e999',
    '-0',
    'true',
    '00000000-0000-0000-0000-000000000000',
    'PUN-26-999999999',
  ],
  ...[
    [1],
    ['x'],
    ['x', 'y'],
    [1e308, 1e308],
    ['\0', 'x'],
    ['x', 1, 1],
    [1, 'x', 'y', 'z'],
  ].map(cursor),
];

/** One thing to get wrong in a request. Every number is taken modulo what there is to choose from. */
export const faultArbitrary = fc.record({
  route: fc.nat(),
  place: fc.nat(),
  how: fc.nat(99),
  value: fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...AWKWARD) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 3 }) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) }
  ),
  bytes: fc.uint8Array({ maxLength: 200 }),
});
export type Fault = typeof faultArbitrary extends fc.Arbitrary<infer T> ? T : never;

type Slot = [holder: Record<string, unknown>, key: string];

function slotsIn(holder: unknown): Slot[] {
  if (typeof holder !== 'object' || holder === null) return [];
  return Object.entries(holder).flatMap(([key, value]): Slot[] => [
    [holder as Slot[0], key],
    ...slotsIn(value),
  ]);
}

export const pick = <T>(list: readonly T[], turn: number): T =>
  list[turn % list.length] as T;

function spoilFile(file: Uint8Array | string, { place, how, bytes }: Fault): Buffer {
  const whole = Buffer.from(file);
  const cut = place % whole.length;
  const rest = how % 2 === 0 ? whole.subarray(cut + bytes.length) : Buffer.of();
  return Buffer.concat([whole.subarray(0, cut), bytes, rest]);
}

/** A working request with one value missing, of the wrong kind, out of range or of another record. */
export function spoil(
  good: Sample,
  fields: RouteFields,
  knownIds: string[],
  fault: Fault
): Sample {
  const { place, how } = fault;
  const sample = {
    ...good,
    query: { ...good.query },
    body: good.body && structuredClone(good.body),
  };
  if (sample.files && how < 40) {
    const [name, file] = pick(Object.entries(sample.files), place);
    return { ...sample, files: { ...sample.files, [name]: spoilFile(file, fault) } };
  }
  const slots: Slot[] = [
    ...slotsIn(sample.at),
    ...slotsIn(sample.body),
    ...fields.query.map((name): Slot => [sample.query, name]),
    ...fields.body.map((name): Slot => [sample.body ?? {}, name]),
  ];
  const [holder, key] = slots.length > 0 ? pick(slots, place) : [sample.query, 'extra'];
  if (how >= 95) delete holder[key];
  else if (how >= 93) holder[key] = randomUUID();
  else if (how >= 85) holder[key] = pick(knownIds, place >> 8);
  else
    holder[key] = Object.is(holder, sample.at)
      ? String(JSON.stringify(fault.value)).replace(/^"|"$/g, '')
      : fault.value;
  return sample;
}
