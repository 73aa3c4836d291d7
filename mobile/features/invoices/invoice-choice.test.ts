import { type Candidate, mostForOneInvoice } from './invoice-choice';

const candidates = Array.from(
  { length: 700 },
  (_, index) =>
    ({
      id: String(index),
      subtotalPaise: 100,
      treatment: 'forward',
      placeOfSupply: index % 100 === 1 ? '24' : '27',
    }) as Candidate
);

test('an invoice takes the oldest 500 with the first one’s place of supply', () => {
  const ids = mostForOneInvoice(candidates);
  expect(ids).toHaveLength(500);
  expect(ids.slice(0, 3)).toEqual(['0', '2', '3']);
});

test('or those with the place that is already chosen', () => {
  expect(mostForOneInvoice(candidates, candidates[1])).toEqual([
    '1',
    '101',
    '201',
    '301',
    '401',
    '501',
    '601',
  ]);
});

test('and none that is taxed otherwise', () => {
  const wheat = { ...candidates[0], id: 'wheat', treatment: 'exempt' } as Candidate;
  expect(mostForOneInvoice([wheat, ...candidates])).toEqual(['wheat']);
});

test('and none that was booked under another GSTIN', () => {
  const surat = {
    ...candidates[0],
    id: 'surat',
    supplierGstin: '24ZZZFG8008HAZO',
  } as Candidate;
  expect(mostForOneInvoice([surat, ...candidates])).toEqual(['surat']);
});

test('and none that is unpriced', () => {
  const unpriced = { id: 'free', subtotalPaise: 0, placeOfSupply: '29' } as Candidate;
  expect(mostForOneInvoice([unpriced, ...candidates.slice(0, 1)])).toEqual(['0']);
});
