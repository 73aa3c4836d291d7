/** By each form's `control`, the fields whose typed text gives no value. */
const unreadable = new WeakMap<object, Set<string>>();

export function markUnreadable(control: object, name: string, is: boolean): void {
  const names = unreadable.get(control) ?? new Set();
  unreadable.set(control, names);
  if (is) names.add(name);
  else names.delete(name);
}

/** The schema takes such a field for an empty one, and would let an optional one be lost. */
export function hasUnreadable(control: object): boolean {
  return Boolean(unreadable.get(control)?.size);
}
