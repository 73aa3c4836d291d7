import { isSigned } from './strokes';

test('taps far apart are no signature, and a short line is', () => {
  expect(isSigned([[{ x: 0, y: 0 }], [{ x: 200, y: 100 }]])).toBe(false);
  expect(
    isSigned([
      [
        { x: 0, y: 0 },
        { x: 30, y: 40 },
      ],
    ])
  ).toBe(true);
});
