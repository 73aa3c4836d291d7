export type Stroke = readonly { x: number; y: number }[];

/** In points. Less ink than this is a slip of the thumb. */
const LEAST_INK = 30;

const at = (x: number, y: number): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** An SVG path that curves through the midpoints, so that a quick hand does not look jagged. */
export function pathOf(stroke: Stroke): string {
  return stroke
    .map(({ x, y }, index) => {
      const next = stroke[index + 1] ?? { x, y };
      const curve = `Q${at(x, y)} ${at((x + next.x) / 2, (y + next.y) / 2)}`;
      return index === 0 ? `M${at(x, y)}${curve}` : curve;
    })
    .join('');
}

export function isSigned(strokes: readonly Stroke[]): boolean {
  const steps = strokes.flatMap((stroke) =>
    stroke.map(({ x, y }, index) => {
      const last = stroke[index - 1] ?? { x, y };
      return Math.hypot(x - last.x, y - last.y);
    })
  );
  return steps.reduce((ink, step) => ink + step, 0) >= LEAST_INK;
}
