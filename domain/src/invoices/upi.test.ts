import { expect, test } from 'vitest';
import { upiLink } from './upi';

const request = {
  upiId: 'sahyadri@okbank',
  payeeName: 'Sahyadri Roadlines',
  amountPaise: 157_500,
  note: 'Invoice 12',
};

test('a link has rupees with two decimals, and spaces as %20', () => {
  expect(upiLink(request)).toBe(
    'upi://pay?pa=sahyadri@okbank&pn=Sahyadri%20Roadlines&am=1575.00&cu=INR&tn=Invoice%2012'
  );
});

test('a name stays a name, and a note is cut to 50 characters', () => {
  const { searchParams } = new URL(
    upiLink({ ...request, payeeName: 'R&am=1 श्री', note: '🚚'.repeat(60) })
  );
  expect(searchParams.getAll('am')).toEqual(['1575.00']);
  expect(searchParams.get('pn')).toBe('R&am=1 श्री');
  expect(searchParams.get('tn')).toBe('🚚'.repeat(50));
});
