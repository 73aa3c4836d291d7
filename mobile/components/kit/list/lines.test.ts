import { linesOf } from './lines';

test('a line holds as many items as there are columns, and never those of two headings', () => {
  expect(linesOf(['a1', 'a2', 'a3', 'b1'], 2, (item) => item[0])).toEqual([
    { heading: 'a', items: ['a1', 'a2'] },
    { heading: undefined, items: ['a3'] },
    { heading: 'b', items: ['b1'] },
  ]);
  expect(linesOf([1, 2], 1).map(({ items }) => items)).toEqual([[1], [2]]);
});
