import { expect, test } from 'vitest';
import { applyEdit, editBetween, mergeEdits } from './edits';

const party = { name: 'Shah', gstin: null, city: 'Pune', stateCode: '27' };

test('an edit holds only what was changed, and a city with its state', () => {
  expect(editBetween(party, { ...party, name: 'Shah & Sons' })).toEqual({
    name: 'Shah & Sons',
    was: { name: 'Shah' },
  });
  expect(editBetween(party, { ...party, city: 'Nashik' })).toEqual({
    city: 'Nashik',
    stateCode: '27',
    was: { city: 'Pune', stateCode: '27' },
  });
});

test('a field that nobody has declared is merged like any other', () => {
  const base = { privateMark: 'A', packing: 'Box' };
  const mine = { ...base, packing: 'Bale' };
  expect(mergeEdits({ base, mine, theirs: { ...base, privateMark: 'B' } })).toEqual({
    values: { privateMark: 'B', packing: 'Bale' },
    clashes: [],
  });
});

test('one person’s city never gets the other’s state', () => {
  const mine = { ...party, city: 'Nashik' };
  const theirs = { ...party, city: 'Surat', stateCode: '24' };
  expect(mergeEdits({ base: party, mine, theirs })).toEqual({
    values: mine,
    clashes: ['city', 'stateCode'],
  });
});

test('lines are merged one by one, and each field by field', () => {
  const [a, b, c] = ['a', 'b', 'c'].map((id) => ({ id, count: 1, weightKg: 10 }));
  const { values, clashes } = mergeEdits({
    base: { lines: [a, b] },
    mine: { lines: [{ ...a, count: 5 }, b, c] },
    theirs: { lines: [{ ...a, weightKg: 12 }] },
  });
  expect(values.lines).toEqual([{ id: 'a', count: 5, weightKg: 12 }, c]);
  expect(clashes).toEqual([]);
});

test('two different records are never blended', () => {
  const { values } = mergeEdits({
    base: { named: { payer: { id: 1, city: 'Pune' } } },
    mine: { named: { payer: { id: 2, city: 'Pune' } } },
    theirs: { named: { payer: { id: 3, city: 'Surat' } } },
  });
  expect(values.named.payer).toEqual({ id: 2, city: 'Pune' });
});

test('an edit whose reply was lost can be sent again, and a stale one cannot', () => {
  const edit = { name: 'Shah & Sons', was: { name: 'Shah' } };
  expect(applyEdit({ name: 'Shah & Sons' }, edit)).toEqual({ name: 'Shah & Sons' });
  expect(() => applyEdit({ name: 'Shah Bros' }, edit)).toThrow('Someone else');
});
