export {
  chunk as chunksOf,
  partition,
  range,
  sortBy,
  sumBy as sumOf,
  uniqBy as uniqueBy,
} from 'es-toolkit';

/** Keeps the items' order, within each group and among the groups. */
export function groupBy<T, K>(items: readonly T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function idsOf(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}
