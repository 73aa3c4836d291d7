import { headingAbove, linesOf } from './lines';

test('a line holds as many items as there are columns, and never those of two headings', () => {
  const letter = (item: string) => item.charAt(0);
  const lines = linesOf(['a1', 'a2', 'a3', 'b1'], 2, letter);
  expect(
    lines.map((line) => ({ heading: headingAbove(line, letter), items: line.items }))
  ).toEqual([
    { heading: 'a', items: ['a1', 'a2'] },
    { heading: undefined, items: ['a3'] },
    { heading: 'b', items: ['b1'] },
  ]);
  expect(linesOf([1, 2], 1).map(({ items }) => items)).toEqual([[1], [2]]);
});

test('a list of one column is laid out without working out any heading', () => {
  const headingOf = jest.fn(String);
  expect(linesOf([1, 2, 3], 1, headingOf)).toHaveLength(3);
  expect(headingOf).not.toHaveBeenCalled();
});
