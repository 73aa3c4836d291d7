/** What a list draws on one line: as many items as it has columns, all of one heading. */
export interface Line<T> {
  items: [T, ...T[]];
  /** The item that ends the line above. */
  previous: T | undefined;
}

type HeadingOf<T> = ((item: T) => string) | undefined;

/** Runs over every loaded row, so it asks for a heading only where two could share a line. */
export function linesOf<T>(
  items: readonly T[],
  columns: number,
  headingOf?: HeadingOf<T>
): Line<T>[] {
  const lines: Line<T>[] = [];
  for (const item of items) {
    const last = lines.at(-1)?.items;
    if (last && last.length < columns && headingOf?.(item) === headingOf?.(last[0]))
      last.push(item);
    else lines.push({ items: [item], previous: last?.at(-1) });
  }
  return lines;
}

/** Set for the first line under a heading. */
export function headingAbove<T>(
  { items, previous }: Line<T>,
  headingOf: HeadingOf<T>
): string | undefined {
  const heading = headingOf?.(items[0]);
  return previous !== undefined && headingOf?.(previous) === heading
    ? undefined
    : heading;
}
