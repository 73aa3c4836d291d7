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
