import { blankValues } from './form-values';
import { mergeBookings } from './stale-edit';

const branch = { id: 'branch', name: 'Pune', city: 'Pune', stateCode: '27' };
const base = {
  ...blankValues({ customFields: [] }, branch, '2027-01-06'),
  destCity: 'Mumbai',
  destStateCode: '27',
  freightPaise: 100_000,
};
const merge = (mine, theirs) =>
  mergeBookings({ base, mine: { ...base, ...mine }, theirs: { ...base, ...theirs } }, []);

test('changes to different things are both kept', () => {
  const { values, changes } = merge({ remark: 'Fragile' }, { freightPaise: 120_000 });
  expect(values).toMatchObject({ remark: 'Fragile', freightPaise: 120_000 });
  expect(changes).toEqual(['Freight: ₹1,000 → ₹1,200']);
});

test('where both changed a thing, the form keeps its own whole, and says so', () => {
  const { values, changes } = merge(
    { destCity: 'Nashik' },
    { destCity: 'Surat', destStateCode: '24' }
  );
  expect(values).toMatchObject({ destCity: 'Nashik', destStateCode: '27' });
  expect(changes).toEqual([
    'Destination: Mumbai → Surat (yours: Nashik)',
    'Destination state: Maharashtra → Gujarat (yours: Maharashtra)',
  ]);
});

test('a changed party comes with its name', () => {
  const consignee = { id: 'other', name: 'Konkan Tools' };
  const { values } = merge(
    {},
    { consigneeId: 'other', named: { ...base.named, consignee } }
  );
  expect(values).toMatchObject({ consigneeId: 'other', named: { consignee } });
});

test('a field that this file never heard of is taken in, and named', () => {
  const { values, changes } = merge({ sealColour: null }, { sealColour: 'Red' });
  expect(values.sealColour).toBe('Red');
  expect(changes).toEqual(['Seal colour: none → Red']);
});
