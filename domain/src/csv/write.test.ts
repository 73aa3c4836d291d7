import { expect, test } from 'vitest';
import { plainRupees } from '../money';
import { type CsvColumn, csvFile, csvLines } from './write';

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1', '=A1\nB', '-5\n=1'])(
  'text like %j never starts a cell',
  (text) => expect(csvLines([[text]])).toBe(`"'${text}"\r\n`)
);

test('amounts stay numbers, negative ones too', () => {
  expect(csvLines([[plainRupees(-125050), -3, null, 0]])).toBe('-1250.50,-3,,0\r\n');
});

test('a file starts with the mark that Excel needs, unless a program will read it', () => {
  const columns: CsvColumn<string>[] = [['Name', (name) => name]];
  const names = ['श्री गणेश', 'Shah, "Sons"'];
  const text = 'Name\r\nश्री गणेश\r\n"Shah, ""Sons"""\r\n';
  expect(csvFile(columns, names)).toBe(`\uFEFF${text}`);
  expect(csvFile(columns, names, { byteOrderMark: false })).toBe(text);
  expect(csvFile(columns, [])).toBe('\uFEFFName\r\n');
});
