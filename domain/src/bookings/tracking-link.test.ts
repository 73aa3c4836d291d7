import { expect, test } from 'vitest';
import { packageLink, readLabel, trackingLink } from './tracking-link';

const id = '0b0e4f1c-6a53-4c5e-9d0a-3f1f6f1f2a77';

test.each([
  [trackingLink('https://cargo.example', id), { id }],
  // A USB scanner with Caps Lock on.
  [`${trackingLink('https://cargo.example', id).toUpperCase()}\r`, { id }],
  [packageLink('https://cargo.example', id, 12), { id, packageNo: 12 }],
  [packageLink('https://cargo.example', id, 3).toUpperCase(), { id, packageNo: 3 }],
  [`https://cargo.example/t/${id}/`, { id }],
  [`Track it at https://cargo.example/t/${id}/?utm_source=whatsapp#top.`, { id }],
  [`https://cargo.example/t/${id}?fbclid=x&p=2`, { id, packageNo: 2 }],
  ['https://cargo.example/t/PUN-26-000123/', { number: 'PUN-26-000123' }],
  ['pun-26-123', { number: 'PUN-26-000123' }],
  ['8901030865278', null],
  [`https://cargo.example/pay/${id}`, null],
])('%s', (text, target) => {
  expect(readLabel(text)).toEqual(target);
});
