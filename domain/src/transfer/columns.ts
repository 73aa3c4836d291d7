import type { ColumnRule } from '../csv/header';

/** A column with an example is in the template. */
export type Column = ColumnRule & { example?: string };

export const PHONE_WORDS = [
  'Phone',
  'Mobile',
  'Phone no',
  'Mobile no',
  'Contact no',
  'Mob',
  'Mob no',
  'Ph no',
  'Telephone',
  'Tel',
];
export const GSTIN_WORDS = ['GSTIN', 'GST no', 'GSTIN no', 'GSTIN/UIN', 'GST'];

/** `Consignor mobile`, `Sender phone no` and so on. */
export const combine = (owners: string[], words: string[]): string[] =>
  owners.flatMap((owner) => words.map((word) => `${owner} ${word}`));
