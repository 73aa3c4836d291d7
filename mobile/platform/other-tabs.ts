/** Reports each stored key that another browser tab changes. A phone has no other tabs. */
export function onOtherTabWrite(_listener: (key: string) => void): () => void {
  return () => {};
}

/** Runs work that only one tab may do at a time. */
export function withTabLock<T>(_name: string, work: () => Promise<T>): Promise<T> {
  return work();
}
