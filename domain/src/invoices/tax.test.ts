import fc from 'fast-check';
import { expect, test } from 'vitest';
import { STATES } from '../india/states';
import { sumOf } from '../lists';
import { creditAmounts, type Supply, taxAmounts, taxBasis } from './tax';
import { invoiceTitle, recipientTaxRows, taxReason, taxRows } from './tax-wording';

const company = {
  gstin: '27ZZZCR1001A1ZL',
  taxRatePct: 5,
  taxTreatment: 'forward',
} as const;
const unregistered = { name: 'Asha Stores', gstin: null, taxTreatment: null };
const inKarnataka = {
  name: 'Kaveri Mills',
  gstin: '29ZZZCK3003C1ZE',
  taxTreatment: null,
};
const basis = (supply: Partial<Supply> = {}) =>
  taxBasis({ company, payer: unregistered, pickupStateCode: '27', ...supply });

test.each([
  [150_000, 5, 7500, 3750, 0],
  [100_100, 5, 5005, 2503, -1],
  [100_010, 5, 5001, 2500, 1],
  [100_300, 5, 5015, 2508, -1],
  [4 * 77, 18, 55, 28, -1],
])(
  '%i paise at %i%% is taxed %i, with halves of %i and %i to round off',
  (subtotal, taxRatePct, tax, half, roundOff) => {
    const whole = { subtotalPaise: subtotal, taxPaise: tax, totalPaise: subtotal + tax };
    expect(taxAmounts(subtotal, { ...basis(), taxRatePct })).toEqual({
      ...whole,
      cgstPaise: half,
      sgstPaise: half,
      igstPaise: 0,
      roundOffPaise: roundOff,
    });
    expect(
      taxAmounts(subtotal, { ...basis({ payer: inKarnataka }), taxRatePct })
    ).toEqual({
      ...whole,
      cgstPaise: 0,
      sgstPaise: 0,
      igstPaise: tax,
      roundOffPaise: 0,
    });
  }
);

test('tax is the nearest paisa, half up, at every rate and up to the largest invoice', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1.5e14 }),
      fc.integer({ min: 0, max: 2800 }),
      (subtotal, points) => {
        const amounts = taxAmounts(subtotal, { ...basis(), taxRatePct: points / 100 });
        const error =
          BigInt(amounts.taxPaise) * 10_000n - BigInt(subtotal) * BigInt(points);
        expect(error > -5000n && error <= 5000n).toBe(true);
        expect(2 * amounts.cgstPaise + amounts.roundOffPaise).toBe(amounts.taxPaise);
        expect(Math.abs(amounts.roundOffPaise)).toBeLessThanOrEqual(1);
      }
    ),
    { seed: 46, numRuns: 2000 }
  );
});

test("the place of supply is a registered payer's state, and else where the goods were handed over", () => {
  expect(basis({ payer: inKarnataka })).toMatchObject({
    placeOfSupply: '29',
    taxKind: 'igst',
  });
  expect(basis({ pickupStateCode: '24' })).toMatchObject({
    placeOfSupply: '24',
    taxKind: 'igst',
  });
  const local = { gstin: '27PNEZ09009J1DM', taxTreatment: null };
  expect(basis({ payer: local, pickupStateCode: '24' })).toMatchObject({
    placeOfSupply: '27',
    taxKind: 'cgst_sgst',
  });
});

test('only union territories without a legislature charge UTGST', () => {
  const withUtgst = STATES.map(({ code }) => code).filter(
    (code) =>
      basis({
        company: { ...company, gstin: `${code}ZZZCC5005E1ZO` },
        pickupStateCode: code,
      }).taxKind === 'cgst_utgst'
  );
  expect(withUtgst).toEqual(['04', '26', '31', '35', '38', '97']);
  const chandigarh = { ...basis(), taxKind: 'cgst_utgst' } as const;
  expect(taxRows(chandigarh, taxAmounts(100_100, chandigarh))).toEqual([
    { label: 'CGST 2.5%', paise: 2503 },
    { label: 'UTGST 2.5%', paise: 2503 },
    { label: 'Round off', paise: -1 },
  ]);
});

test("an invoice's treatment comes before its party's, and that before the company's", () => {
  const payer = { ...inKarnataka, taxTreatment: 'reverse' } as const;
  expect(basis().treatment).toBe('forward');
  expect(basis({ payer }).treatment).toBe('reverse');
  expect(basis({ payer, treatment: 'exempt' }).treatment).toBe('exempt');
});

test("reverse charge adds nothing, and shows the recipient 5% whatever the company's rate", () => {
  const reverse = basis({
    company: { ...company, taxRatePct: 18 },
    payer: inKarnataka,
    treatment: 'reverse',
  });
  expect(taxAmounts(150_000, reverse)).toMatchObject({
    taxPaise: 0,
    igstPaise: 0,
    totalPaise: 150_000,
  });
  expect(recipientTaxRows(reverse, 150_000)).toEqual([{ label: 'IGST 5%', paise: 7500 }]);
});

test('exempt freight goes on a Bill of Supply with no tax', () => {
  const exempt = basis({ treatment: 'exempt' });
  const amounts = taxAmounts(150_000, exempt);
  expect([amounts.totalPaise, exempt.taxRatePct, taxRows(exempt, amounts)]).toEqual([
    150_000,
    0,
    [],
  ]);
  expect(invoiceTitle('exempt')).toBe('Bill of Supply');
});

test('the reason names the fact that decided the tax', () => {
  expect(taxReason(basis({ payer: inKarnataka }), inKarnataka)).toBe(
    'Kaveri Mills is registered in Karnataka, outside your state, so the tax is IGST.'
  );
  expect(taxReason(basis(), unregistered)).toBe(
    'Asha Stores has no GSTIN and the goods were handed over in Maharashtra, your own state, so the tax is CGST + SGST.'
  );
});

test('credit notes for the whole subtotal cancel each tax to the paisa', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 99_999 }), { minLength: 1 }),
      (values) => {
        const notes = values.map((value, index) =>
          creditAmounts(value, sumOf(values.slice(0, index), Number), basis())
        );
        const invoice = taxAmounts(sumOf(values, Number), basis());
        for (const amount of [
          'cgstPaise',
          'sgstPaise',
          'roundOffPaise',
          'totalPaise',
        ] as const) {
          expect(sumOf(notes, (note) => note[amount])).toBe(invoice[amount]);
        }
      }
    ),
    { seed: 34 }
  );
});
