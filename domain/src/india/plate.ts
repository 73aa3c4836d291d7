/** `mh 12-ab 1234` is `MH12AB1234`. Old and unusual plates have no one shape, so all pass. */
export function tidyPlate(typed: string): string {
  return typed.replace(/[\s.-]/g, '').toUpperCase();
}
