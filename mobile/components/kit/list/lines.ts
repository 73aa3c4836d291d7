/** What a list draws on one line: as many items as it has columns, all of one heading. */
export interface Line<T> {
  /** Set on the first line under a heading. */
  heading: string | undefined;
  items: [T, ...T[]];
}

export function linesOf<T>(
  items: readonly T[],
  columns: number,
  headingOf?: (item: T) => string
): Line<T>[] {
  const lines: Line<T>[] = [];
  let current: string | undefined;
  for (const item of items) {
    const heading = headingOf?.(item);
    const last = lines.at(-1);
    if (last && heading === current && last.items.length < columns) last.items.push(item);
    else
      lines.push({ heading: heading === current ? undefined : heading, items: [item] });
    current = heading;
  }
  return lines;
}
