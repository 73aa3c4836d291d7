/** Drops spacing, and a leading `+91`, `91` or `0` where ten digits follow it. */
export function tidyPhone(typed: string): string {
  return typed.replace(/[\s().-]/g, '').replace(/^(?:(?:\+|00)?910?|0)(?=\d{10}$)/, '');
}

export function formatPhone(phone: string): string {
  return `${phone.slice(0, 5)} ${phone.slice(5)}`.trim();
}
