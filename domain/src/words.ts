import { groupDigits } from './money';

/** `1,20,000`. */
export function formatCount(count: number): string {
  return groupDigits(String(count));
}

/** `1 package`, `1,200 packages`. */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** `1,250.5 kg`. */
export function formatKg(kg: number): string {
  const [whole = '', fraction] = String(Number(kg.toFixed(3))).split('.');
  return `${groupDigits(whole)}${fraction ? `.${fraction}` : ''} kg`;
}

export const MOST_NAMED = 5;

/** `a, b, c, d, e and 3 more`. */
export function someOf(names: readonly string[], total = names.length): string {
  const rest = total - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}
