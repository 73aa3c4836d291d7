import { expect, test } from 'vitest';
import { RUPEES } from './cells';
import { refuseMonthFirst } from './days';
import { readTable } from './table';

const RULES = {
  name: { heading: 'Party', also: ['Customer name'], required: true },
  freight: { heading: 'Freight', also: ['Amount'], required: true },
  date: { heading: 'Date' },
};
const read = (text) => readTable(text, RULES, 5);
const values = (text) =>
  read(text).rows.map((row) => [row.text('name'), row.read('freight', RUPEES)]);

const SAVED_AS = {
  clean: 'Party,Freight\n"Shah, Sons",125000\nTotal Cargo,5',
  semicolons: 'sep=;\nParty;Freight\nShah, Sons;1,25,000\nTotal Cargo;5\n',
  tabs: 'Freight\tParty\r125000\tShah, Sons\r5\tTotal Cargo',
  headings:
    '\uFEFFSr., CUSTOMER_NAME* ,Amount (Rs.)\n1,"Shah,  Sons",125000\n2,Total Cargo,5\n3,,',
  title:
    'Freight,,\nJanuary; 2027\n\nParty,Freight\r\n"Shah, Sons",125000\n,\n \nTotal Cargo,5',
  totals:
    'Party,Freight\n"Shah, Sons",125000\nSub Total:,125000\nTotal Cargo,5\n,"₹1,25,005"',
  footer:
    'Party,Freight\n"Shah, Sons",125000\nPage 1 of 2\nTotal Cargo,5\nPrinted on 5/1/27',
  pages: 'Party,Freight\n"Shah, Sons",125000,\nParty,Freight\nTotal Cargo,5,',
  'the likelier heading': 'Amount,Party,Freight\n1,"Shah, Sons",125000\n2,Total Cargo,5',
};

test.each(Object.entries(SAVED_AS))('%s: the same two rows', (_, text) => {
  expect(values(text)).toEqual([
    ['Shah, Sons', 12_500_000],
    ['Total Cargo', 500],
  ]);
});

test('rows are numbered as in a spreadsheet, and what is left out is reported', () => {
  const table = read('Title\n\nParty,Amount,Rate\n"Two\nlines",1,\n\nB,2,\nTotal,3,');
  expect(table.rows.map(({ number }) => number)).toEqual([4, 6]);
  expect(table.totalRows).toEqual([7]);
  expect(table.columns.map(({ readAs }) => readAs)).toEqual(['Party', 'Freight', null]);
});

test('an amount with unquoted commas is never read as its first digits', () => {
  const { rows } = read('Party,Freight,Date\nA,1,500,\nB,5,\nC,6,');
  expect(rows.map(({ faults }) => faults.length)).toEqual([1, 0, 0]);
  expect(rows[0]?.faults[0]?.message).toContain('4 cells for 3 headings');
});

test('a value that the spreadsheet has spoiled is a fault', () => {
  const [row] = read('Party,Freight\n#REF!,1.25E+05').rows;
  row.text('name');
  expect(row.read('freight', RUPEES)).toBeUndefined();
  expect(row.faults).toMatchObject([
    { row: 2, column: 'Party', value: '#REF!' },
    { row: 2, column: 'Freight', message: expect.stringContaining('shortened') },
  ]);
});

test.each([
  [' \n', 'The file is empty'],
  ['a,b\n1,2', 'No row has the headings “Party”, “Freight”'],
  ['Title\nParty,Freight ($ USD)\nA,1', 'Row 2 has no heading for “Freight”'],
  ['Party,Freight,FREIGHT\nA,1,2', 'Row 1 has “Freight” twice'],
  ['Party,Freight\nA,1\n"B,2\nC,3', 'Row 3 has a quote'],
  [`Party,Freight${'\nA,1'.repeat(7)}`, 'at most 5 rows'],
])('%j is refused whole', (text, message) => expect(() => read(text)).toThrow(message));

test('one month-first date refuses the file, whose other dates would be misread', () => {
  const check = (date) =>
    refuseMonthFirst(read(`Party,Freight,Date\nA,1,1/5/2027\nB,1,${date}`).rows, [
      'date',
    ]);
  expect(() => check('1/25/2027')).toThrow(/Row 3 .*“1\/25\/2027”.* like 25\/1\/2027/);
  for (const date of ['25/1/2027', 'Jan 25, 2027', '25/25/2027']) {
    expect(() => check(date)).not.toThrow();
  }
});
